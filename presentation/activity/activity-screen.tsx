import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HistoryNotice, useIsHistoryIncomplete } from '@/presentation/backup';
import { EmptyState, GUTTER, Screen, useTheme, VirtualList } from '@/presentation/theme';

import { ActivityRow } from './activity-row';
import { useActivityEntries } from './use-activity-entries';

export function ActivityScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('activity');
  const { entries, loadNextPage } = useActivityEntries();
  const isIncomplete = useIsHistoryIncomplete();
  const isEmpty = entries.length === 0;

  return (
    <Screen
      title={t('title')}
      subtitle={isEmpty ? undefined : t('subtitle')}
      isScrollable={isEmpty}
      isPadded={false}
    >
      {isIncomplete && (
        <View style={tw`px-4 pt-2`}>
          <HistoryNotice />
        </View>
      )}
      {isEmpty ? (
        <EmptyState icon="history" title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <VirtualList
          tabIndex={0}
          data={entries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item, index }) => <ActivityRow entry={item} newerEntry={entries[index - 1]} />}
          onEndReached={loadNextPage}
          contentContainerStyle={{ paddingBottom: GUTTER }}
        />
      )}
    </Screen>
  );
}

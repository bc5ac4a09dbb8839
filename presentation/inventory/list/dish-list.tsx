import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { listDishesByMargin } from '@/core/inventory/dishes';
import { getMenuSearchIndex, searchMenu } from '@/core/menu/search-menu';
import { HistoryNotice } from '@/presentation/backup';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import {
  Chip,
  ChipRow,
  EmptyState,
  getGroupPosition,
  GroupedRow,
  GUTTER,
  SearchField,
  Text,
  useTheme,
  VirtualList,
} from '@/presentation/theme';

import { openRecipe } from '../inventory-routes';
import { DishRow } from './dish-row';
import { NoMatches } from './no-matches';

const VIEWS = ['lowest', 'highest', 'missing'] as const;

export function DishList(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('inventory');
  const [searchText, setSearchText] = useState('');
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('lowest');
  const dishes = useLiveQuery(listDishesByMargin);
  const costedDishes = dishes.filter(({ ingredients }) => ingredients.length > 0);
  const dishesByView = {
    lowest: costedDishes,
    highest: [...costedDishes].reverse(),
    missing: dishes.filter(({ ingredients }) => ingredients.length === 0),
  };
  const views = VIEWS.filter((name) => dishesByView[name].length > 0);
  const view = views.includes(selectedView) ? selectedView : views[0];

  if (!view) {
    return (
      <ScrollView contentContainerStyle={tw`grow`}>
        <EmptyState
          icon="chef-hat"
          title={t('dishes.emptyTitle')}
          message={t('dishes.emptyMessage')}
          action={{ label: t('dishes.openMenu'), onPress: () => router.dismissTo('/menu') }}
        />
      </ScrollView>
    );
  }

  const isSearching = searchText.trim() !== '';
  const rows = isSearching ? searchMenu(getMenuSearchIndex(dishes), searchText) : dishesByView[view];
  return (
    <VirtualList
      data={rows}
      keyExtractor={({ itemId, variationId }) => `${itemId}:${variationId}`}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: GUTTER }}
      ListHeaderComponent={
        <View style={tw`gap-1 px-4 pb-3 pt-1`}>
          <HistoryNotice />
          <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('dishes.search')} />
          {!isSearching && (
            <>
              <ChipRow>
                {views.map((name) => (
                  <Chip
                    key={name}
                    label={t(`dishes.views.${name}`, { dishCount: dishesByView[name].length })}
                    isSelected={name === view}
                    onPress={() => setSelectedView(name)}
                  />
                ))}
              </ChipRow>
              <Text variant="secondary" color="muted" style={tw`px-1`}>
                {t(view === 'missing' ? 'dishes.missingHint' : 'dishes.marginHint')}
              </Text>
            </>
          )}
        </View>
      }
      ListEmptyComponent={NoMatches}
      renderItem={({ item, index }) => (
        <GroupedRow {...getGroupPosition(index, rows.length)}>
          <DishRow dish={item} onPress={() => openRecipe(item)} />
        </GroupedRow>
      )}
    />
  );
}

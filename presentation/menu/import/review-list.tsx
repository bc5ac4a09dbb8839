import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LineError } from '@/core/menu/import/imported-menu';
import { countPlannedItems, type PlannedItem } from '@/core/menu/import/plan-import';
import { formatCount } from '@/core/money/format-money';
import { EmptyState, GroupedRow, GUTTER, Text, useTheme, VirtualList } from '@/presentation/theme';

import { SectionHeader } from '../section-header';
import { LineErrorRow } from './line-error-row';
import { PlannedItemRow } from './planned-item-row';
import { createReviewRows, type ReviewRow } from './review-rows';

interface ReviewListProps {
  plan: PlannedItem[];
  errors: LineError[];
  onFixLine?: (error: LineError) => void;
}

function PlanSummary({ plan }: { plan: PlannedItem[] }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('menuImport');
  const counts = countPlannedItems(plan);
  return (
    <View style={tw`mx-4 mt-2 flex-row rounded-2xl bg-selected px-2 py-3`}>
      {(['addedCount', 'updatedCount', 'unchangedCount'] as const).map((name) => (
        <View key={name} accessible style={tw`flex-1 items-center`}>
          <Text variant="title" color="primary" isNumeric>
            {formatCount(counts[name])}
          </Text>
          <Text variant="label" color="primary" align="center">
            {t(`review.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ReviewList({ plan, errors, onFixLine }: ReviewListProps): ReactElement {
  const { t } = useTranslation(['menuImport', 'menu']);
  const rows = useMemo(() => createReviewRows(plan, errors), [plan, errors]);

  function renderRow({ item: row }: { item: ReviewRow }): ReactElement {
    if (row.type === 'errorHeader')
      return <SectionHeader title={t('review.notRead')} count={row.count} tone="warning" />;
    if (row.type === 'categoryHeader') {
      return <SectionHeader title={row.categoryName ?? t('menu:category.missing')} count={row.count} />;
    }
    return (
      <GroupedRow {...row.position}>
        {row.type === 'error' ? (
          <LineErrorRow error={row.error} onFix={onFixLine} />
        ) : (
          <PlannedItemRow item={row.item} />
        )}
      </GroupedRow>
    );
  }

  if (rows.length === 0) {
    return plan.length > 0 ? (
      <EmptyState
        icon="circle-check"
        title={t('review.upToDateTitle')}
        message={t('review.upToDateMessage')}
      />
    ) : (
      <EmptyState
        icon="search-x"
        tone="neutral"
        title={t('review.noItemsTitle')}
        message={t('review.noItemsMessage')}
      />
    );
  }
  return (
    <VirtualList
      // Lets a hardware keyboard scroll rows that hold no control.
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      ListHeaderComponent={plan.length > 0 ? <PlanSummary plan={plan} /> : null}
      contentContainerStyle={{ paddingBottom: GUTTER }}
    />
  );
}

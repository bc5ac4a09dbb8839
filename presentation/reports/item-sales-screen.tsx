import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { dateRangeSchema } from '@/core/reports/figure-bills';
import { listSales } from '@/core/sales/sales-queries';
import type { DateRange } from '@/core/time/india-time';
import { HistoryNotice } from '@/presentation/backup';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { PinGate } from '@/presentation/pin';
import {
  Chip,
  ChipRow,
  EmptyState,
  NotFoundScreen,
  RankedBar,
  Screen,
  useTheme,
  VirtualList,
} from '@/presentation/theme';

import { ITEM_DIMENSIONS, type ItemDimension, ItemDimensionControl } from './item-dimension-control';
import { useItemBar } from './use-item-bar';

const SORT_MEASURES = ['amountPaise', 'count'] as const;

const parametersSchema = dateRangeSchema.extend({ dimension: z.enum(ITEM_DIMENSIONS) });

function ItemSalesList({
  range,
  initialDimension,
}: {
  range: DateRange;
  initialDimension: ItemDimension;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('reports');
  const [dimension, setDimension] = useState(initialDimension);
  const [measure, setMeasure] = useState<(typeof SORT_MEASURES)[number]>('amountPaise');
  const createBar = useItemBar(range, dimension);
  const rows = [...useLiveQuery(listSales, dimension, range)].sort((a, b) => b[measure] - a[measure]);
  const maxValue = rows[0]?.[measure] || 1;

  return (
    <>
      <View style={tw`gap-1 px-4 pt-1`}>
        <HistoryNotice />
        <ItemDimensionControl value={dimension} onChange={setDimension} />
        <ChipRow>
          {SORT_MEASURES.map((name) => (
            <Chip
              key={name}
              label={t(`items.sort.${name}`)}
              isSelected={name === measure}
              onPress={() => setMeasure(name)}
            />
          ))}
        </ChipRow>
      </View>
      <VirtualList
        key={`${dimension}:${measure}`}
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) => (
          <View style={tw`py-2.5`}>
            <RankedBar row={createBar(item)} progress={item[measure] / maxValue} />
          </View>
        )}
        contentContainerStyle={tw`px-4 pb-4`}
        ListEmptyComponent={<EmptyState icon="chart-column" title={t('empty.title')} />}
      />
    </>
  );
}

export function ItemSalesScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDateRange } = useDateFormat();
  const parameters = parametersSchema.safeParse(useLocalSearchParams());
  if (!parameters.success) return <NotFoundScreen />;
  const { dimension, ...range } = parameters.data;

  return (
    <PinGate area="reports">
      <Screen
        title={t('items.title')}
        subtitle={formatDateRange(range)}
        isScrollable={false}
        isPadded={false}
      >
        <ItemSalesList range={range} initialDimension={dimension} />
      </Screen>
    </PinGate>
  );
}

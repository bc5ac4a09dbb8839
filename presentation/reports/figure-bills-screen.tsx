import { router } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { formatRupees } from '@/core/money/format-money';
import { type Figure, figureSchema, getFigureTotal, listFigureBills } from '@/core/reports/figure-bills';
import { HistoryNotice } from '@/presentation/backup';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { BillRow } from '@/presentation/orders/bill-row';
import { useBillPages } from '@/presentation/orders/use-bill-pages';
import { PinGate } from '@/presentation/pin';
import { Card, EmptyState, NotFoundScreen, Screen, Text, useTheme, VirtualList } from '@/presentation/theme';

import { useReportLabels } from './use-report-labels';

const parametersSchema = figureSchema.extend({ title: z.string() });

function openBill(id: string): void {
  router.push({ pathname: '/bill/[id]', params: { id } });
}

function FigureTotalCard({ figure }: { figure: Figure }): ReactElement {
  const { tw } = useTheme();
  const { formatBillCount, formatSoldCount } = useReportLabels();
  const { amountPaise, count } = useLiveQuery(getFigureTotal, figure);
  const isQuantity = figure.dimension === 'item' || figure.dimension === 'category';

  return (
    <Card style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}>
      <Text variant="headline" isNumeric>
        {formatRupees(amountPaise)}
      </Text>
      {count !== null && (
        <Text variant="secondary" color="muted">
          {isQuantity ? formatSoldCount(count) : formatBillCount(count)}
        </Text>
      )}
    </Card>
  );
}

function FigureBillList({ figure }: { figure: Figure }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('reports');
  const { bills, loadMore } = useBillPages(listFigureBills, figure);

  return (
    <VirtualList
      data={bills}
      keyExtractor={(bill) => bill.id}
      renderItem={({ item }) => (
        <BillRow bill={item} showsDate={figure.startDate !== figure.endDate} onPress={openBill} />
      )}
      onEndReached={loadMore}
      ListHeaderComponent={
        <View style={tw`gap-3 px-4 py-2`}>
          <HistoryNotice />
          {bills.length > 0 && <FigureTotalCard figure={figure} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="receipt-indian-rupee"
          title={t('bills.emptyTitle')}
          message={t('bills.emptyMessage')}
        />
      }
    />
  );
}

/** The bills behind one figure of the report. */
export function FigureBillsScreen(): ReactElement {
  const { formatDateRange } = useDateFormat();
  // useLocalSearchParams decodes a second time, which would change a reason that contains "%20".
  const parameters = parametersSchema.safeParse(useRoute().params);
  if (!parameters.success) return <NotFoundScreen />;
  const { title, ...figure } = parameters.data;

  return (
    <PinGate area="reports">
      <Screen title={title} subtitle={formatDateRange(figure)} isScrollable={false} isPadded={false}>
        <FigureBillList figure={figure} />
      </Screen>
    </PinGate>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCount, formatRupees } from '@/core/money/format-money';
import type { ReportPeriod } from '@/core/reports/report-period';
import { getAverageBillPaise, getChangePercent, getComparison } from '@/core/reports/sales-figures';
import { MINUTE_MS } from '@/core/time/india-time';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useCurrentMinute } from '@/presentation/database/use-current-minute';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { Card, ChangeIndicator, FigureCard, Text, Touchable, useTheme } from '@/presentation/theme';

import { openFigureBills } from '../open-figure-bills';
import { useReportLabels } from '../use-report-labels';
import type { SectionProps } from './report-section';
import { SalesChart } from './sales-chart';

export function OverviewSection({ report, period }: SectionProps & { period: ReportPeriod }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('reports');
  const { formatDateRange } = useDateFormat();
  const { formatBillCount } = useReportLabels();
  const comparison = useLiveQuery(getComparison, period, useBusinessDate(), useCurrentMinute() + MINUTE_MS);
  const { range, figures } = report;
  const previous = comparison.figures;
  const salesChange = getChangePercent(figures.salesPaise, previous.salesPaise);
  const comparisonKey =
    period.preset === 'today' ? 'yesterday' : comparison.isUpToCurrentTime ? 'running' : 'range';
  const openPaidBills = (): void => openFigureBills(t('figures.sales'), range, 'total');

  return (
    <View style={tw`gap-3`}>
      <Card style={tw`gap-3`}>
        <Touchable testID="sales-figure" onPress={openPaidBills}>
          <Text variant="secondary" color="muted">
            {t('figures.sales')}
          </Text>
          <View style={tw`flex-row flex-wrap items-center gap-x-3`}>
            <Text variant="display" isNumeric>
              {formatRupees(figures.salesPaise)}
            </Text>
            {salesChange !== null && <ChangeIndicator changePercent={salesChange} />}
          </View>
          {salesChange !== null && (
            <Text variant="label" weight="regular" color="muted">
              {t(`comparison.${comparisonKey}`, {
                amount: formatRupees(previous.salesPaise),
                range: formatDateRange(comparison.range),
              })}
            </Text>
          )}
        </Touchable>
        <SalesChart report={report} />
      </Card>
      <View style={tw`flex-row gap-3`}>
        <FigureCard
          label={t('figures.bills')}
          value={formatCount(figures.billCount)}
          changePercent={getChangePercent(figures.billCount, previous.billCount)}
          onPress={openPaidBills}
          style={tw`flex-1`}
        />
        <FigureCard
          label={t('figures.averageBill')}
          value={formatRupees(getAverageBillPaise(figures))}
          changePercent={getChangePercent(getAverageBillPaise(figures), getAverageBillPaise(previous))}
          onPress={openPaidBills}
          style={tw`flex-1`}
        />
      </View>
      <View style={tw`flex-row gap-3`}>
        <FigureCard
          label={t('figures.discounts')}
          value={formatRupees(figures.discountPaise)}
          changePercent={getChangePercent(figures.discountPaise, previous.discountPaise)}
          isIncreaseAdverse
          onPress={() => openFigureBills(t('figures.discounts'), range, 'discount')}
          style={tw`flex-1`}
        />
        <FigureCard
          label={t('figures.cancelled')}
          value={formatRupees(figures.cancelledPaise)}
          caption={formatBillCount(figures.cancelledCount)}
          changePercent={getChangePercent(figures.cancelledPaise, previous.cancelledPaise)}
          isIncreaseAdverse
          onPress={() => openFigureBills(t('figures.cancelled'), range, 'cancelled')}
          style={tw`flex-1`}
        />
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getClosingReport } from '@/core/cash/cash-history';
import type { ReportPeriod } from '@/core/reports/report-period';
import { getSalesReport } from '@/core/reports/sales-report';
import type { DateRange } from '@/core/time/india-time';
import { ClosingSection } from '@/presentation/cash/closing-section';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { EmptyState, useIsWide, useTheme } from '@/presentation/theme';

import { HourSection, MealTimeSection, PaymentModeSection } from './sections/breakdown-sections';
import { CancellationSection } from './sections/cancellation-section';
import { ItemSection } from './sections/item-section';
import { MarginSection } from './sections/margin-section';
import { OrderTypeSection } from './sections/order-type-section';
import { OverviewSection } from './sections/overview-section';
import { TaxSection } from './sections/tax-section';

interface ReportContentProps {
  period: ReportPeriod;
  range: DateRange;
  onPickDates: () => void;
}

export function ReportContent({ period, range, onPickDates }: ReportContentProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('reports');
  const isWide = useIsWide();
  const report = useLiveQuery(getSalesReport, range);
  const { closingCount } = useLiveQuery(getClosingReport, range, 1);
  const { billCount, cancelledCount } = report.figures;
  const hasSales = billCount > 0;
  const columnStyle = tw.style('gap-4', isWide && 'flex-1');

  if (billCount + cancelledCount === 0) {
    return (
      <>
        <EmptyState
          icon="chart-column"
          title={t(period.preset === 'today' ? 'empty.todayTitle' : 'empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.pickDates'), icon: 'calendar', onPress: onPickDates }}
        />
        {closingCount > 0 && <ClosingSection range={range} />}
      </>
    );
  }

  return (
    <View style={tw.style('gap-4', isWide && 'flex-row gap-6')}>
      <View style={columnStyle}>
        <OverviewSection report={report} period={period} />
        {hasSales && (
          <>
            <PaymentModeSection report={report} />
            <ItemSection report={report} />
            <OrderTypeSection report={report} />
            <MarginSection report={report} />
          </>
        )}
      </View>
      <View style={columnStyle}>
        {hasSales && (
          <>
            <HourSection report={report} />
            <MealTimeSection report={report} />
            <TaxSection report={report} />
          </>
        )}
        <CancellationSection report={report} />
        <ClosingSection range={range} />
      </View>
    </View>
  );
}

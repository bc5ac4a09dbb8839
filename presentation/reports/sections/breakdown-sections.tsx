import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentMode } from '@/core/billing/bill-tables';
import type { MealTime } from '@/core/meal-times/meal-time-tables';
import { formatRupees } from '@/core/money/format-money';
import { getPercent } from '@/core/reports/sales-figures';
import type { SalesRow } from '@/core/sales/sales-queries';
import { RankedBars } from '@/presentation/theme';

import { BarChart } from '../charts/bar-chart';
import { openFigureBills } from '../open-figure-bills';
import { useReportLabels } from '../use-report-labels';
import { ReportSection, type SectionProps } from './report-section';

const HOUR_LABEL_WIDTH = 56;

interface SalesBarsProps extends SectionProps {
  dimension: 'paymentMode' | 'mealTime';
  rows: SalesRow[];
  getLabel: (key: string) => string;
}

function SalesBars({ report, dimension, rows, getLabel }: SalesBarsProps): ReactElement {
  const { formatBillCount } = useReportLabels();
  return (
    <RankedBars
      rows={rows.map(({ key, count, amountPaise }) => ({
        key,
        label: getLabel(key),
        caption: `${Math.round(getPercent(amountPaise, report.total.amountPaise))}% · ${formatBillCount(count)}`,
        value: amountPaise,
        valueText: formatRupees(amountPaise),
        onPress: () => openFigureBills(getLabel(key), report.range, dimension, key),
      }))}
    />
  );
}

export function PaymentModeSection({ report }: SectionProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const getLabel = (key: string): string => t(`common:paymentModes.${key as PaymentMode}`);
  return (
    <ReportSection title={t('sections.paymentModes')}>
      <SalesBars report={report} dimension="paymentMode" rows={report.paymentModes} getLabel={getLabel} />
    </ReportSection>
  );
}

export function MealTimeSection({ report }: SectionProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const getLabel = (key: string): string => t(`common:mealTimes.${key as MealTime}`);
  return (
    <ReportSection title={t('sections.mealTimes')}>
      <SalesBars report={report} dimension="mealTime" rows={report.mealTimes} getLabel={getLabel} />
    </ReportSection>
  );
}

export function HourSection({ report }: SectionProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatHour } = useReportLabels();
  const bars = report.hours.map(({ hour, ...totals }) => {
    const title = `${formatHour(hour)} – ${formatHour(hour + 1)}`;
    const onOpen = (): void => openFigureBills(title, report.range, 'hour', String(hour));
    return { ...totals, title, axisLabel: formatHour(hour), onOpen };
  });
  return (
    <ReportSection title={t('sections.busiestHours')}>
      <BarChart testID="hour-chart" bars={bars} labelWidth={HOUR_LABEL_WIDTH} />
    </ReportSection>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalizedName } from '@/core/locale/language';
import { MEAL_TIMES } from '@/core/meal-times/meal-time-tables';
import { roundToRupee } from '@/core/reports/sales-figures';
import type { Dashboard } from '@/core/sales/dashboard';
import { useLanguage } from '@/presentation/i18n';
import { useReportLabels } from '@/presentation/reports/use-report-labels';
import { Card, type RankedBarRow, RankedBars, SectionTitle, useTheme } from '@/presentation/theme';

import { useSalesMask } from './use-sales-mask';

function BarSection({ title, rows }: { title: string; rows: RankedBarRow[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <SectionTitle title={title} />
      <Card aria-label={title}>
        <RankedBars rows={rows} />
      </Card>
    </View>
  );
}

export function SalesBreakdown({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const language = useLanguage();
  const { formatBillCount, formatSoldCount } = useReportLabels();
  const { formatSales } = useSalesMask();
  if (dashboard.billCount === 0) return null;

  const mealTimeRows = MEAL_TIMES.map((key) => {
    const { amountPaise = 0, count = 0 } = dashboard.mealTimes.find((row) => row.key === key) ?? {};
    return {
      key,
      label: t(`common:mealTimes.${key}`),
      caption: formatBillCount(count),
      value: amountPaise,
      valueText: formatSales(amountPaise),
    };
  });
  const itemRows = dashboard.topItems.map(({ key, names, count, amountPaise }) => ({
    key,
    label: names ? getLocalizedName(names, language) : '',
    caption: t('itemTotal', { amount: formatSales(roundToRupee(amountPaise)) }),
    value: count,
    valueText: formatSoldCount(count),
  }));

  return (
    <>
      <BarSection title={t('byMealTime')} rows={mealTimeRows} />
      <BarSection title={t('topItems')} rows={itemRows} />
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { getGrossMargin } from '@/core/reports/gross-margin';
import { Divider, Text, useTheme } from '@/presentation/theme';

import { LegendRow } from './legend-row';
import { ReportSection, type SectionProps } from './report-section';
import { RingChart } from '../charts/ring-chart';

export function MarginSection({ report }: SectionProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('reports');
  const margin = getGrossMargin(report.total);
  const note = margin
    ? t('margin.recipeShare', {
        // Rounded down, so that 100% means every sale.
        percent: Math.floor(margin.recipeSharePercent),
        amount: formatRupees(margin.costedSalesPaise),
      })
    : t('margin.noRecipes');

  return (
    <ReportSection
      title={t('sections.margin')}
      action={{ label: t('margin.recipes'), onPress: () => router.push('/inventory/recipes') }}
    >
      {margin && (
        <>
          <View style={tw`flex-row items-center gap-5`}>
            <RingChart percent={margin.marginPercent} />
            <View style={tw`flex-1`}>
              <LegendRow label={t('margin.grossMargin')} amountPaise={margin.marginPaise} />
              <LegendRow label={t('margin.foodCost')} amountPaise={margin.foodCostPaise} isRemainder />
            </View>
          </View>
          <Divider />
        </>
      )}
      <Text variant="secondary" color="muted">
        {note}
      </Text>
    </ReportSection>
  );
}

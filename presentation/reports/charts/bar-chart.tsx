import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { IconButton, Text, Touchable, useTheme } from '@/presentation/theme';

import { useReportLabels } from '../use-report-labels';
import { BarPlot, type ChartBar } from './bar-plot';

interface BarChartProps {
  bars: (ChartBar & { onOpen: () => void })[];
  /** Selected until the user selects another. The default is the largest bar. */
  initialIndex?: number;
  labelWidth: number;
  testID: string;
}

function findLargestIndex(bars: { amountPaise: number }[]): number {
  const amounts = bars.map((bar) => bar.amountPaise);
  return amounts.indexOf(Math.max(...amounts));
}

/** A plot above the selected bar's value. The arrows reach bars that are too narrow to tap. */
export function BarChart({
  bars,
  initialIndex = findLargestIndex(bars),
  labelWidth,
  testID,
}: BarChartProps): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation('reports');
  const { formatBillCount } = useReportLabels();
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const selectedIndex = Math.min(pressedIndex ?? initialIndex, bars.length - 1);
  const bar = bars[selectedIndex];
  if (!bar) return null;

  return (
    <View testID={testID} style={tw`gap-2`}>
      <BarPlot bars={bars} selectedIndex={selectedIndex} onSelect={setPressedIndex} labelWidth={labelWidth} />
      <View style={tw`flex-row items-center rounded-xl bg-background`}>
        <IconButton
          icon="chevron-left"
          label={t('chart.previous')}
          isDisabled={selectedIndex === 0}
          onPress={() => setPressedIndex(selectedIndex - 1)}
        />
        <Touchable aria-live="polite" onPress={bar.onOpen} style={tw`min-h-14 flex-1 justify-center py-1.5`}>
          <Text variant="label" color="muted" align="center">
            {bar.title}
          </Text>
          <View style={tw`flex-row flex-wrap items-baseline justify-center gap-x-2`}>
            <Text weight="semibold" isNumeric>
              {formatRupees(bar.amountPaise)}
            </Text>
            <Text variant="secondary" weight="medium" color="primary" style={tw`underline`}>
              {formatBillCount(bar.billCount)}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={t('chart.next')}
          isDisabled={selectedIndex === bars.length - 1}
          onPress={() => setPressedIndex(selectedIndex + 1)}
        />
      </View>
    </View>
  );
}

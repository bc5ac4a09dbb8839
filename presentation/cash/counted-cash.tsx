import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { Text, useTheme } from '@/presentation/theme';

import { DifferenceLabel } from './difference-label';

interface CountedCashProps {
  /** Undefined while the count is blank or invalid. */
  countedPaise: number | undefined;
  expectedPaise: number;
}

export function CountedCash({ countedPaise, expectedPaise }: CountedCashProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  const isCounted = countedPaise !== undefined;
  return (
    <View accessible aria-live="polite" style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
      <View>
        <Text variant="label" color="muted">
          {t('figures.counted')}
        </Text>
        <Text variant="title" color={isCounted ? 'text' : 'muted'} isNumeric>
          {isCounted ? formatRupees(countedPaise) : '–'}
        </Text>
      </View>
      {isCounted && <DifferenceLabel differencePaise={countedPaise - expectedPaise} />}
    </View>
  );
}

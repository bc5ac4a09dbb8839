import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';

import type { ColorRole } from '../colors';
import { useTheme } from '../theme-context';
import { Text, type TextProps } from './text';

type Emphasis = 'regular' | 'muted' | 'strong' | 'total';

interface AmountRowProps {
  label: string;
  description?: string;
  amountPaise: number;
  emphasis?: Emphasis;
  color?: ColorRole;
  testID?: string;
}

const EMPHASIS_STYLES: Record<Emphasis, { label: TextProps; value: TextProps }> = {
  regular: { label: { weight: 'regular' }, value: {} },
  muted: { label: { variant: 'secondary', color: 'muted' }, value: { variant: 'secondary', color: 'muted' } },
  strong: { label: { weight: 'semibold' }, value: { weight: 'semibold' } },
  total: { label: { variant: 'subtitle' }, value: { variant: 'headline' } },
};

export function AmountRow({
  label,
  description,
  amountPaise,
  emphasis = 'regular',
  color,
  testID,
}: AmountRowProps): ReactElement {
  const { tw } = useTheme();
  const styles = EMPHASIS_STYLES[emphasis];
  return (
    <View accessible testID={testID} style={tw`flex-row flex-wrap items-center gap-x-4 py-1`}>
      {/* An amount that would leave the label too narrow for a word moves below it. */}
      <View style={tw`min-w-[38%] flex-1`}>
        <Text {...styles.label}>{label}</Text>
        {description ? (
          <Text variant="label" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <Text {...styles.value} color={color ?? styles.value.color} isNumeric style={tw`ml-auto`}>
        {formatRupees(amountPaise)}
      </Text>
    </View>
  );
}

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
  amountPaise?: number;
  /** Preformatted text, shown when there is no `amountPaise`. */
  value?: string;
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
  value,
  emphasis = 'regular',
  color,
  testID,
}: AmountRowProps): ReactElement {
  const { tw } = useTheme();
  const styles = EMPHASIS_STYLES[emphasis];
  const isAmount = amountPaise !== undefined;
  return (
    <View accessible testID={testID} style={tw`flex-row items-center gap-4 py-1`}>
      <View style={tw`flex-1`}>
        <Text {...styles.label}>{label}</Text>
        {description ? (
          <Text variant="label" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <Text
        {...styles.value}
        color={color ?? styles.value.color}
        align="right"
        isNumeric={isAmount}
        style={tw`max-w-[70%]`}
      >
        {isAmount ? formatRupees(amountPaise) : value}
      </Text>
    </View>
  );
}

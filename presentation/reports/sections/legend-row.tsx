import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { Icon, Text, Touchable, useTheme } from '@/presentation/theme';

import { REMAINDER_OPACITY } from '../charts/ring-chart';

interface LegendRowProps {
  label: string;
  amountPaise: number;
  /** Whether it stands for the pale part of the ring. */
  isRemainder?: boolean;
  onPress?: () => void;
}

export function LegendRow({
  label,
  amountPaise,
  isRemainder = false,
  onPress,
}: LegendRowProps): ReactElement {
  const { tw } = useTheme();
  const rowStyle = tw`min-h-12 flex-row items-center gap-2.5 py-1.5`;
  const content = (
    <>
      <View
        style={[tw`h-2.5 w-2.5 rounded-full bg-primary`, isRemainder && { opacity: REMAINDER_OPACITY }]}
      />
      <View style={tw`flex-1`}>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text weight="semibold" isNumeric>
          {formatRupees(amountPaise)}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );
}

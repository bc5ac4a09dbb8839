import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountRow, Icon, Touchable, useTheme } from '@/presentation/theme';

interface FigureRowProps {
  label: string;
  description: string;
  amountPaise: number;
  onPress: () => void;
}

/** An amount that opens its bills. */
export function FigureRow({ onPress, ...amountProps }: FigureRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable onPress={onPress} style={tw`min-h-12 flex-row items-center gap-1 py-0.5`}>
      <View style={tw`flex-1`}>
        <AmountRow {...amountProps} />
      </View>
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
}

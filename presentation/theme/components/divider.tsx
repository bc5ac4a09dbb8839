import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../theme-context';

interface DividerProps {
  isDashed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ isDashed = false, style }: DividerProps): ReactElement {
  const { tw, colors } = useTheme();
  if (!isDashed) return <View style={[tw`h-px bg-border`, style]} />;
  // iOS draws a dashed border only when all four sides have one.
  return (
    <View aria-hidden style={[tw`h-px`, style]}>
      <Svg width="100%" height={1}>
        <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={colors.outline} strokeDasharray="4 4" />
      </Svg>
    </View>
  );
}

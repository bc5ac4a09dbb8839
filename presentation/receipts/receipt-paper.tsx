import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LIGHT_COLORS, useTheme } from '@/presentation/theme';

const TOOTH_COUNT = 28;
const EDGE_HEIGHT = 8;
// In a view box of 2 × TOOTH_COUNT by EDGE_HEIGHT units, which is stretched to the paper's width.
const EDGE_PATH = `M0 0${'l1 6l1 -6'.repeat(TOOTH_COUNT)}`;

/** A white sheet with a serrated bottom edge, in both themes. */
export function ReceiptPaper({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const { tw } = useTheme();
  const { background, border } = LIGHT_COLORS;
  return (
    <View testID="receipt" style={[tw`w-full max-w-100 self-center`, style]}>
      <View
        style={[
          tw`gap-0.5 rounded-t-lg border border-b-0 px-4 py-5`,
          { backgroundColor: background, borderColor: border },
        ]}
      >
        {children}
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={EDGE_HEIGHT}
        viewBox={`0 0 ${2 * TOOTH_COUNT} ${EDGE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={EDGE_PATH} fill={background} stroke={border} vectorEffect="non-scaling-stroke" />
      </Svg>
    </View>
  );
}

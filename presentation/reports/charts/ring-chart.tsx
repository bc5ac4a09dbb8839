import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text, useTheme } from '@/presentation/theme';

const SIZE = 92;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** The opacity of the ring's remainder, which a legend repeats. */
export const REMAINDER_OPACITY = 0.25;

/** One share of a whole. It is decorative: the rows beside it give the same figure in words. */
export function RingChart({ percent }: { percent: number }): ReactElement {
  const { tw, colors } = useTheme();
  const arcLength = (CIRCUMFERENCE * Math.min(Math.max(percent, 0), 100)) / 100;
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', stroke: colors.primary };

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...ring} strokeWidth={STROKE_WIDTH} strokeOpacity={REMAINDER_OPACITY} />
        <Circle
          {...ring}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={`${arcLength} ${CIRCUMFERENCE}`}
          transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
        />
      </Svg>
      <View style={tw`absolute inset-0 items-center justify-center`}>
        <Text weight="semibold" isNumeric maxFontSizeMultiplier={1.3}>{`${Math.round(percent)}%`}</Text>
      </View>
    </View>
  );
}

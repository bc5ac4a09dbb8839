import { type ReactElement, useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text, type TextProps } from './text';

/** A number that pulses when it changes. Reanimated skips the pulse when the system reduces motion. */
export function PulsingCount({ count, ...textProps }: { count: number } & TextProps): ReactElement {
  const scale = useSharedValue(1);
  const previousCount = useRef(count);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousCount.current === count) return;
    previousCount.current = count;
    scale.set(withSequence(withTiming(1.3, { duration: 80 }), withTiming(1, { duration: 140 })));
  }, [count, scale]);

  return (
    <Animated.View style={animatedStyle}>
      <Text weight="semibold" align="center" isNumeric {...textProps}>
        {count}
      </Text>
    </Animated.View>
  );
}

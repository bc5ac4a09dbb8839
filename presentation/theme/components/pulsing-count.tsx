import { type ReactElement, useEffect, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text, type TextProps } from './text';

interface PulsingCountProps extends TextProps {
  count: number;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A number that pulses when it changes. Reanimated skips the pulse when the system reduces motion. */
export function PulsingCount({ count, containerStyle, ...textProps }: PulsingCountProps): ReactElement {
  const scale = useSharedValue(1);
  const previousCount = useRef(count);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousCount.current === count) return;
    previousCount.current = count;
    scale.set(withSequence(withTiming(1.2, { duration: 80 }), withTiming(1, { duration: 140 })));
  }, [count, scale]);

  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Text weight="semibold" align="center" isNumeric {...textProps}>
        {count}
      </Text>
    </Animated.View>
  );
}

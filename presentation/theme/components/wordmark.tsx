import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme-context';
import { getTextStyle } from '../typography';
import { Text } from './text';

/** A receipt with a torn edge and the rupee sign, as in assets/mark.svg. */
const RECEIPT_PATH =
  'M16 4h32a6 6 0 0 1 6 6v50l-7.333-5-7.334 5L32 55l-7.333 5-7.334-5L10 60V10a6 6 0 0 1 6-6Z';
const RUPEE_PATH = 'M22 15h20M22 23h20M26 15c13 0 13 16.5 0 16.500h-3L37 44';

export function Wordmark({ size = 32 }: { size?: number }): ReactElement {
  const { tw, colors } = useTheme();
  const textStyle = {
    ...getTextStyle('en', 'title'),
    fontSize: size * 0.75,
    lineHeight: size,
    letterSpacing: -0.5,
  };
  return (
    <View accessible role="img" aria-label="Raseed" style={tw`flex-row items-center gap-1.5`}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={RECEIPT_PATH} fill={colors.primary} />
        <Path
          d={RUPEE_PATH}
          fill="none"
          stroke={colors['on-primary']}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text color="primary" allowFontScaling={false} style={textStyle}>
        Raseed
      </Text>
    </View>
  );
}

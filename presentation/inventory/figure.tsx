import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps, useTheme } from '@/presentation/theme';

interface FigureProps extends Pick<TextProps, 'color'> {
  label: string;
  value: string;
  testID?: string;
}

/** A labelled value that shares a wrapping row with others. */
export function Figure({ label, value, color, testID }: FigureProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View accessible testID={testID} style={tw`grow`}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="subtitle" color={color}>
        {value}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName, useTheme } from '@/presentation/theme';

/** Below this window height the icon leaves no room for the number pad or the keyboard. */
const MIN_WINDOW_HEIGHT = 740;

/** The icon above a code or PIN entry. Renders nothing in a short window. */
export function HeadingIcon({ name }: { name: IconName }): ReactElement | null {
  const { tw } = useTheme();
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View style={tw`h-18 w-18 items-center justify-center self-center rounded-3xl bg-selected`}>
      <Icon name={name} size={32} color="primary" />
    </View>
  );
}

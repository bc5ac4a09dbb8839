import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text, useTheme } from '@/presentation/theme';

/** Below this window height the icon would push the number pad off the screen. */
const MIN_HEIGHT_FOR_ICON = 740;

export function PinHeading({ title }: { title: string }): ReactElement {
  const { tw } = useTheme();
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <View style={tw`grow items-center justify-end gap-4`}>
      {hasIcon && (
        <View style={tw`h-18 w-18 items-center justify-center rounded-3xl bg-selected`}>
          <Icon name="lock-keyhole" size={32} color="primary" />
        </View>
      )}
      <Text role="heading" aria-level={2} aria-live="polite" variant="subtitle" align="center">
        {title}
      </Text>
    </View>
  );
}

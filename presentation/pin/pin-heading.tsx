import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeadingIcon } from '@/presentation/auth/heading-icon';
import { Text, useTheme } from '@/presentation/theme';

export function PinHeading({ title }: { title: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-end gap-4`}>
      <HeadingIcon name="lock-keyhole" />
      <Text role="heading" aria-level={2} aria-live="polite" variant="subtitle" align="center">
        {title}
      </Text>
    </View>
  );
}

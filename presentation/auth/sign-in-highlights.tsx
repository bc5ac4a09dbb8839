import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, useTheme } from '@/presentation/theme';

const HIGHLIGHTS = [
  { key: 'offline', icon: 'wifi-off' },
  { key: 'gst', icon: 'printer' },
  { key: 'backup', icon: 'cloud-upload' },
] as const;

export function SignInHighlights(): ReactElement {
  const { t } = useTranslation('auth');
  const { tw } = useTheme();
  return (
    <View style={tw`grow justify-end gap-2.5`}>
      {HIGHLIGHTS.map(({ key, icon }) => (
        <View key={key} style={tw`flex-row items-center gap-3`}>
          <View style={tw`h-9 w-9 items-center justify-center rounded-full bg-selected`}>
            <Icon name={icon} size={18} color="primary" />
          </View>
          <Text variant="secondary" style={tw`flex-1`}>
            {t(`signIn.highlights.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

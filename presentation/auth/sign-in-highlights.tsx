import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, useTheme } from '@/presentation/theme';

import { ReceiptIllustration } from './receipt-illustration';

const HIGHLIGHTS = [
  { key: 'offline', icon: 'wifi-off' },
  { key: 'gst', icon: 'printer' },
  { key: 'backup', icon: 'cloud-upload' },
] as const;

export function SignInHighlights(): ReactElement {
  const { t } = useTranslation('auth');
  const { tw } = useTheme();
  return (
    <View style={tw`grow justify-center gap-2 rounded-2xl bg-selected p-4`}>
      <ReceiptIllustration />
      <View style={tw`max-w-full gap-2 self-center`}>
        {HIGHLIGHTS.map(({ key, icon }) => (
          <View key={key} style={tw`flex-row items-center gap-3`}>
            <Icon name={icon} size={18} color="primary" />
            <Text variant="secondary" style={tw`shrink`}>
              {t(`signIn.highlights.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

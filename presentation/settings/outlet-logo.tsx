import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, useTheme } from '@/presentation/theme';

interface OutletLogoProps {
  logoBase64: string | null;
  placeholderIcon: IconName;
}

export function OutletLogo({ logoBase64, placeholderIcon }: OutletLogoProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');
  // A logo is made for paper, so its ground is white in the dark theme too.
  const backgroundStyle = logoBase64 ? 'border border-border bg-white' : 'bg-selected';
  return (
    <View
      style={tw.style('h-14 w-14 items-center justify-center overflow-hidden rounded-2xl', backgroundStyle)}
    >
      {logoBase64 ? (
        <Image
          source={{ uri: `data:image/png;base64,${logoBase64}` }}
          contentFit="contain"
          accessibilityLabel={t('logo.label')}
          style={tw`h-12 w-12`}
        />
      ) : (
        <Icon name={placeholderIcon} size={26} color="primary" />
      )}
    </View>
  );
}

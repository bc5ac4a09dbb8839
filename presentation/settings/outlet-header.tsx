import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findLogoBase64, getOutlet } from '@/core/outlet/outlet';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Card, Icon, Text, useTheme } from '@/presentation/theme';

import { OutletLogo } from './outlet-logo';
import { useStateName } from './use-state-name';

export function OutletHeader(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');
  const router = useRouter();
  const getStateName = useStateName();
  const outlet = useLiveQuery(getOutlet);
  const logoBase64 = useLiveQuery(findLogoBase64, outlet.logoId);

  return (
    <Card onPress={() => router.push('/more/outlet')} style={tw`flex-row items-center gap-3`}>
      <OutletLogo logoBase64={logoBase64} placeholderIcon="store" />
      <View style={tw`flex-1`}>
        <Text variant="subtitle" numberOfLines={2}>
          {outlet.name}
        </Text>
        <Text variant="secondary" color="muted">
          {outlet.gstin ?? `${getStateName(outlet.stateCode)} · ${t('more.noGstin')}`}
        </Text>
        <Text variant="secondary" weight="semibold" color="primary">
          {t('outlet.title')}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} />
    </Card>
  );
}

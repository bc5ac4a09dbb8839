import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen, useIsWide, useTheme } from '@/presentation/theme';

import { AppGroup, BusinessGroup, OutletGroup, PinGroup } from './more-groups';
import { OutletHeader } from './outlet-header';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation('common');
  const { tw } = useTheme();
  const isWide = useIsWide();
  const columnStyle = tw.style('gap-4', isWide && 'flex-1');
  return (
    <Screen isTab title={t('tabs.more')} isFullWidth={isWide}>
      <OutletHeader />
      <View style={tw.style('gap-4', isWide && 'flex-row')}>
        <View style={columnStyle}>
          <OutletGroup />
          <BusinessGroup />
        </View>
        <View style={columnStyle}>
          <PinGroup />
          <AppGroup />
        </View>
      </View>
    </Screen>
  );
}

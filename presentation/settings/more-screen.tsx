import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/presentation/theme';

import { AppGroup, BusinessGroup, OutletGroup, PinGroup } from './more-groups';
import { OutletHeader } from './outlet-header';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Screen isTab title={t('tabs.more')}>
      <OutletHeader />
      <OutletGroup />
      <BusinessGroup />
      <PinGroup />
      <AppGroup />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSyncProgress } from '@/core/sync/sync-progress';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Banner, Screen } from '@/presentation/theme';

import { AccountBanners } from './account-banners';
import { BackupStatusCard } from './backup-status-card';
import { DeviceList } from './device-list';
import { HistoryNotice } from './history-notice';
import { RejectedRecordList } from './rejected-record-list';
import { SignOutButton } from './sign-out-button';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const { malformedCount } = useLiveQuery(getSyncProgress);
  return (
    <Screen title={t('title')}>
      <AccountBanners />
      <HistoryNotice />
      <BackupStatusCard />
      {malformedCount > 0 && <Banner tone="warning" message={t('unreadable', { count: malformedCount })} />}
      <RejectedRecordList />
      <DeviceList />
      <SignOutButton />
    </Screen>
  );
}

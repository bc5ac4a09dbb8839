import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clearRejections, countPendingRecords } from '@/core/sync/pending-records';
import { getSyncProgress } from '@/core/sync/sync-progress';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Button, Card, Icon, Text, TONE_ROLES, useCommand, useTheme } from '@/presentation/theme';

import { useSyncScheduler, useSyncStatus } from './sync-provider';
import { useSyncFailure } from './use-sync-failure';
import { useSyncTimeFormat } from './use-sync-time-format';

const APPEARANCES = {
  upToDate: { tone: 'success', icon: 'cloud-check' },
  running: { tone: 'info', icon: 'cloud-upload' },
  pending: { tone: 'warning', icon: 'cloud-off' },
} as const;

export function BackupStatusCard(): ReactElement {
  const { t } = useTranslation('backup');
  const { tw } = useTheme();
  const formatSyncTime = useSyncTimeFormat();
  const { database } = useAccountContext();
  const scheduler = useSyncScheduler();
  const failure = useSyncFailure();
  const isRunning = useSyncStatus((status) => status.isRunning);
  const pendingCount = useLiveQuery(countPendingRecords);
  const { lastSyncedAt } = useLiveQuery(getSyncProgress);
  const backUp = useCommand(() => {
    clearRejections(database);
    scheduler.syncNow();
  });

  const isFirstRun = isRunning && lastSyncedAt === null;
  const status = pendingCount === 0 && !isFirstRun ? 'upToDate' : isRunning ? 'running' : 'pending';
  const { tone, icon } = APPEARANCES[status];
  const { fill, foreground } = TONE_ROLES[tone];

  return (
    <Card style={tw`gap-4`}>
      <View style={tw`items-center gap-1`}>
        <View style={tw.style('mb-1 h-14 w-14 items-center justify-center rounded-full', `bg-${fill}`)}>
          <Icon name={icon} size={28} color={foreground} />
        </View>
        <Text role="heading" aria-level={2} aria-live="polite" variant="subtitle" align="center">
          {t(`status.${status}`)}
        </Text>
        {pendingCount > 0 && (
          <Text variant="secondary" weight="medium" align="center">
            {t('status.pendingCount', { count: pendingCount })}
          </Text>
        )}
        <Text variant="secondary" color="muted" align="center">
          {lastSyncedAt === null
            ? t('status.noBackupYet')
            : t('status.lastBackup', { time: formatSyncTime(lastSyncedAt) })}
        </Text>
        {failure && failure !== 'signedOut' && (
          <Text variant="secondary" weight="medium" color="warning" align="center" style={tw`mt-1`}>
            {t(`failures.${failure}`)}
          </Text>
        )}
      </View>
      <Button label={t('status.backUpNow')} icon="refresh-cw" isLoading={isRunning} onPress={backUp.run} />
      <Text variant="label" color="muted" align="center">
        {t('status.automatic')}
      </Text>
    </Card>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '@/presentation/theme';

import { useIsBackupPending } from './use-backup-summary';

/** Renders nothing unless a push has failed or was rejected. */
export function BackupPendingBadge(): ReactElement | null {
  const { t } = useTranslation('backup');
  const router = useRouter();
  if (!useIsBackupPending()) return null;
  return (
    <StatusLabel
      label={t('status.pending')}
      tone="warning"
      icon="cloud-off"
      onPress={() => router.push('/more/backup')}
    />
  );
}

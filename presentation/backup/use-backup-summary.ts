import { useTranslation } from 'react-i18next';

import type { Database } from '@/core/database/database';
import { hasPendingRecords, listRejectedVersions } from '@/core/sync/pending-records';
import { useLiveQuery } from '@/presentation/database/use-live-query';

import { useSyncFailure } from './use-sync-failure';

function isBackupBlocked(database: Database, hasFailed: boolean): boolean {
  return hasFailed ? hasPendingRecords(database) : listRejectedVersions(database, 1).length > 0;
}

/** False during the seconds that an ordinary push takes, so that the badge does not flicker with every bill. */
export function useIsBackupPending(): boolean {
  return useLiveQuery(isBackupBlocked, useSyncFailure() !== null);
}

/** The value of the Backup row in More. */
export function useBackupSummary(): string {
  const { t } = useTranslation('backup');
  return t(useIsBackupPending() ? 'summary.pending' : 'summary.upToDate');
}

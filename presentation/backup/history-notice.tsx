import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '@/core/database/database';
import { getSyncProgress, isHistoryIncomplete } from '@/core/sync/sync-progress';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Banner } from '@/presentation/theme';

/** Null while the number of records to restore is unknown. */
function getRestorePercent(database: Database): number | null {
  const { backfilledCount, backfillTotalCount } = getSyncProgress(database);
  return backfillTotalCount ? Math.min(99, Math.floor((100 * backfilledCount) / backfillTotalCount)) : null;
}

/** Whether older bills and other history are still being restored. */
export function useIsHistoryIncomplete(): boolean {
  return useLiveQuery(isHistoryIncomplete);
}

/** Put it above every figure that depends on history. Renders nothing once the restore has ended. */
export function HistoryNotice(): ReactElement | null {
  const { t } = useTranslation('backup');
  const isIncomplete = useIsHistoryIncomplete();
  const percent = useLiveQuery(getRestorePercent);
  if (!isIncomplete) return null;
  return (
    <Banner
      icon="cloud-download"
      title={percent === null ? t('history.title') : t('history.titleWithPercent', { percent })}
      message={t('history.incomplete')}
    />
  );
}

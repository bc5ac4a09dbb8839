import { CommandError } from '@/core/database/command-error';
import { rebuildStaleStock } from '@/core/inventory/stale-stock';
import { findOutlet } from '@/core/outlet/outlet';

import { rebuildStaleDates } from './derived-data';
import { pullBackfillPage, pullStatePage } from './pull-records';
import { getSyncProgress, updateSyncProgress } from './sync-progress';
import { sendPull, type SyncRun } from './sync-requests';

export const INITIAL_HISTORY_RECORD_COUNT = 2000;

// Nothing can be tapped during this stage, so pages are large. 500 bills stay below SQLite's 32,766 parameters.
const PAGE_SIZE = 500;

/** Splits the history at the server's latest cursor: older records are backfilled, newer ones pulled forward. */
async function beginRestore(run: SyncRun): Promise<void> {
  const { databaseEpoch, latestCursor } = await sendPull(run, { limit: 1 });
  updateSyncProgress(run.context.database, {
    databaseEpoch,
    restoreStartCursor: latestCursor,
    historyCursor: latestCursor,
    backfillCursor: latestCursor + 1,
  });
}

/** Pulls the current state and the newest history, or what an interrupted call left of them. */
export async function runInitialRestore(run: SyncRun): Promise<void> {
  const { database } = run.context;
  if (getSyncProgress(database).databaseEpoch === null) await beginRestore(run);

  let hasMore = true;
  while (hasMore) hasMore = await pullStatePage(run, PAGE_SIZE);

  // Setup would replace the outlet that this version of the app could not read.
  if (getSyncProgress(database).isUpdateRequired && !findOutlet(database)) {
    throw new CommandError('updateRequired', 'the backup has no outlet in a format that this app can read');
  }

  hasMore = true;
  while (hasMore && getSyncProgress(database).backfilledCount < INITIAL_HISTORY_RECORD_COUNT) {
    hasMore = await pullBackfillPage(run, PAGE_SIZE);
  }

  rebuildStaleDates(database);
  await rebuildStaleStock(database, run.signal);
  const { backfillCursor, historyCursor, stateCursor } = getSyncProgress(database);
  const isComplete = backfillCursor === null && historyCursor === stateCursor;
  updateSyncProgress(database, { restoreStage: isComplete ? 'complete' : 'history' });
}

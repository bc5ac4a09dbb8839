import { rebuildStaleStock } from '@/core/inventory/stale-stock';

import { rebuildStaleDates } from './derived-data';
import { runInitialRestore } from './initial-restore';
import { pullBackfillPage, pullHistoryPage, type PullPage, pullStatePage } from './pull-records';
import { pushDirtyRecords } from './push-records';
import { REGISTRY_SIGNATURE } from './record-format';
import { getSyncProgress, isHistoryIncomplete, resetCursors, updateSyncProgress } from './sync-progress';
import { EpochChangedError, type SyncRun } from './sync-requests';

// A page is applied on the thread that handles taps, so it is small.
const PAGE_SIZE = 100;
// New bills are pushed between rounds, so a long restore does not delay their backup.
const PAGES_PER_ROUND = 20;

/** Resolves to whether more pages remain. */
async function pullPages(run: SyncRun, pullPage: PullPage): Promise<boolean> {
  for (let pageCount = 0; pageCount < PAGES_PER_ROUND; pageCount += 1) {
    if (!(await pullPage(run, PAGE_SIZE))) return false;
  }
  return true;
}

async function exchangeRecords(run: SyncRun): Promise<void> {
  const { database, services } = run.context;
  if (getSyncProgress(database).restoreStage === 'initial') await runInitialRestore(run);

  let hasMore = true;
  while (hasMore) {
    await pushDirtyRecords(run);
    hasMore =
      (await pullPages(run, pullStatePage)) ||
      (await pullPages(run, pullHistoryPage)) ||
      (await pullPages(run, pullBackfillPage));
  }
  await rebuildStaleStock(database, run.signal);
  updateSyncProgress(database, { restoreStage: 'complete', lastSyncedAt: services.clock.getTimeMs() });
}

/** Restores, pushes and pulls until this phone and the server agree. A failed run can simply be repeated. */
export async function runSync(run: SyncRun): Promise<void> {
  const { database } = run.context;
  const { skippedBySignature } = getSyncProgress(database);
  if (skippedBySignature !== null && skippedBySignature !== REGISTRY_SIGNATURE) resetCursors(database);
  // What an interrupted run left stale is rebuilt before any request, so also offline.
  rebuildStaleDates(database);
  if (!isHistoryIncomplete(database)) await rebuildStaleStock(database, run.signal);

  try {
    await exchangeRecords(run);
  } catch (error) {
    if (!(error instanceof EpochChangedError)) throw error;
    await exchangeRecords(run);
  }
}

import { CommandError } from '@/core/database/command-error';
import type { Database } from '@/core/database/database';
import type { IsoDate } from '@/core/time/india-time';

import { syncProgress } from './sync-tables';

export interface SyncProgress {
  /** `initial` blocks the app. In `history` the app is usable, and older records are still arriving. */
  restoreStage: 'initial' | 'history' | 'complete';
  /** The server's `databaseEpoch`, to which every cursor belongs. Null before the first response. */
  databaseEpoch: string | null;
  stateCursor: number;
  historyCursor: number;
  /** The server's latest cursor when the restore began. Older tombstones of the state group are skipped. */
  restoreStartCursor: number;
  /** The next `before` of the newest-first history pull, or null when no older history remains. */
  backfillCursor: number | null;
  backfilledCount: number;
  /** Null until the `history` stage has asked for it. */
  backfillTotalCount: number | null;
  /** Business dates that a pull changed and whose derived data is not rebuilt yet. */
  staleDates: IsoDate[];
  /** The registry signature of the app version that skipped a pulled record or table. */
  skippedBySignature: string | null;
  malformedCount: number;
  isUpdateRequired: boolean;
  /** The phone's time at the end of the last run that succeeded. */
  lastSyncedAt: number | null;
}

const ROW_ID = 1;

const INITIAL_PROGRESS: SyncProgress = {
  restoreStage: 'initial',
  databaseEpoch: null,
  stateCursor: 0,
  historyCursor: 0,
  restoreStartCursor: 0,
  backfillCursor: null,
  backfilledCount: 0,
  backfillTotalCount: null,
  staleDates: [],
  skippedBySignature: null,
  malformedCount: 0,
  isUpdateRequired: false,
  lastSyncedAt: null,
};

export function getSyncProgress({ orm }: Database): SyncProgress {
  const row = orm.select().from(syncProgress).get();
  return row ? (JSON.parse(row.json) as SyncProgress) : INITIAL_PROGRESS;
}

/** Writes nothing when `changes` equal the stored values. */
export function updateSyncProgress(database: Database, changes: Partial<SyncProgress>): void {
  const progress = getSyncProgress(database);
  const json = JSON.stringify({ ...progress, ...changes });
  if (json === JSON.stringify(progress)) return;
  database.orm
    .insert(syncProgress)
    .values({ id: ROW_ID, json })
    .onConflictDoUpdate({ target: syncProgress.id, set: { json } })
    .run();
}

/** Makes the next pulls read the whole backup again, oldest first and with every tombstone. */
export function resetCursors(database: Database): void {
  const { restoreStage, databaseEpoch, staleDates, lastSyncedAt } = getSyncProgress(database);
  updateSyncProgress(database, {
    ...INITIAL_PROGRESS,
    restoreStage,
    databaseEpoch,
    staleDates,
    lastSyncedAt,
  });
}

export function isInitialRestorePending(database: Database): boolean {
  return getSyncProgress(database).restoreStage === 'initial';
}

/** Whether figures that depend on older bills may still be too low. */
export function isHistoryIncomplete(database: Database): boolean {
  return getSyncProgress(database).restoreStage !== 'complete';
}

/** Guards a command whose result would be wrong while older records are missing. */
export function assertHistoryComplete(database: Database): void {
  const { restoreStage } = getSyncProgress(database);
  if (restoreStage !== 'complete') {
    throw new CommandError('historyIncomplete', `restoreStage must be "complete", got "${restoreStage}"`);
  }
}

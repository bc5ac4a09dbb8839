import { applyPage } from './apply-page';
import { HISTORY_TABLES, joinTableNames, STATE_TABLES } from './record-registry';
import { getSyncProgress } from './sync-progress';
import { sendPull, type SyncRun } from './sync-requests';

/** Pulls and applies up to `limit` records. Resolves to whether more remain. */
export type PullPage = (run: SyncRun, limit: number) => Promise<boolean>;

export async function pullStatePage(run: SyncRun, limit: number): Promise<boolean> {
  const { stateCursor, restoreStartCursor } = getSyncProgress(run.context.database);
  const page = await sendPull(run, {
    tables: joinTableNames(STATE_TABLES),
    since: stateCursor,
    tombstonesSince: restoreStartCursor,
    limit,
  });
  applyPage(run.context, page, { stateCursor: page.nextCursor });
  return page.hasMore;
}

export async function pullHistoryPage(run: SyncRun, limit: number): Promise<boolean> {
  const { historyCursor } = getSyncProgress(run.context.database);
  const page = await sendPull(run, { tables: joinTableNames(HISTORY_TABLES), since: historyCursor, limit });
  applyPage(run.context, page, { historyCursor: page.nextCursor });
  return page.hasMore;
}

/** Pulls the history from before the restore began, newest first. */
export async function pullBackfillPage(run: SyncRun, limit: number): Promise<boolean> {
  const progress = getSyncProgress(run.context.database);
  if (progress.backfillCursor === null) return false;

  const page = await sendPull(run, {
    tables: joinTableNames(HISTORY_TABLES),
    before: progress.backfillCursor,
    limit,
    // Counting takes longer as the history grows, so the stage that the user waits for does without it.
    includeCount: progress.restoreStage === 'history' && progress.backfillTotalCount === null,
  });
  const backfilledCount = progress.backfilledCount + page.records.length;
  applyPage(run.context, page, {
    backfillCursor: page.hasMore ? page.nextCursor : null,
    backfilledCount,
    backfillTotalCount:
      page.remainingCount === null ? progress.backfillTotalCount : backfilledCount + page.remainingCount,
  });
  return page.hasMore;
}

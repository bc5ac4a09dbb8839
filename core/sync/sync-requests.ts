import { z } from 'zod';

import type { PullQuery, PullResponse, PushResponse, SyncRecord } from '@/core/api/account-api';
import { recordServerTime } from '@/core/billing/clock-warning';
import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import type { Session } from '@/core/session/session';
import { MINUTE_MS } from '@/core/time/india-time';

import { markAllRecordsDirty } from './pending-records';
import { getSyncProgress, resetCursors, updateSyncProgress } from './sync-progress';

/** After `signal` aborts, the run no longer touches the database, which may then be closed. */
export interface SyncRun extends Session {
  signal?: AbortSignal;
}

/** The cursors were reset, and the response that revealed the new epoch must be discarded. */
export class EpochChangedError extends Error {}

const CLOCK_OFFSET_TOLERANCE_MS = MINUTE_MS;

const responseSchema = z.object({ serverTime: z.number(), databaseEpoch: z.string() });
const recordedClockOffsets = new WeakMap<Database, number>();

function throwIfAborted({ signal }: SyncRun): void {
  if (signal?.aborted) throw new Error('signal was aborted during the sync run');
}

/** Writes only when the offset moved, because each write reruns the live queries that read local settings. */
function recordClockOffset(context: AccountContext, serverTimeMs: number): void {
  const offsetMs = serverTimeMs - context.services.clock.getTimeMs();
  const recordedOffsetMs = recordedClockOffsets.get(context.database);
  if (recordedOffsetMs !== undefined && Math.abs(offsetMs - recordedOffsetMs) < CLOCK_OFFSET_TOLERANCE_MS)
    return;
  recordServerTime(context, serverTimeMs);
  recordedClockOffsets.set(context.database, offsetMs);
}

function processResponse<Response>(run: SyncRun, response: Response): Response {
  throwIfAborted(run);
  const { database } = run.context;
  const { serverTime, databaseEpoch } = responseSchema.parse(response);
  recordClockOffset(run.context, serverTime);

  const knownEpoch = getSyncProgress(database).databaseEpoch;
  if (knownEpoch === null || knownEpoch === databaseEpoch) return response;
  database.runTransaction(() => {
    resetCursors(database);
    markAllRecordsDirty(database);
    updateSyncProgress(database, { databaseEpoch });
  });
  throw new EpochChangedError(`databaseEpoch changed from ${knownEpoch} to ${databaseEpoch}`);
}

export async function sendPush(run: SyncRun, records: SyncRecord[]): Promise<PushResponse> {
  return processResponse(run, await run.api.pushRecords(records, run.signal));
}

export async function sendPull(run: SyncRun, query: PullQuery): Promise<PullResponse> {
  return processResponse(run, await run.api.pullRecords(query, run.signal));
}

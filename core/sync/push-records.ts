import { and, eq } from 'drizzle-orm';

import type { PushResponse, SyncRecord } from '@/core/api/account-api';
import type { Database } from '@/core/database/database';
import { recordVersions } from '@/core/database/database-tables';
import { findRecord } from '@/core/database/records';

import { listUnsentVersions, type RecordVersion } from './pending-records';
import { encodeRow } from './record-format';
import { findSyncedTable } from './record-registry';
import { sendPush, type SyncRun } from './sync-requests';

// A character takes at most 3 bytes, so a batch stays below the server's 1,000 records and 5 MB.
const MAX_BATCH_RECORDS = 200;
const MAX_BATCH_CHARACTERS = 256 * 1024;
// The server would reject a longer record, and one above 5 MB would make it refuse the whole batch.
const MAX_RECORD_CHARACTERS = 300 * 1024;

type RecordKey = Pick<SyncRecord, 'table' | 'id' | 'updatedAt'>;

export function readRecord(database: Database, version: RecordVersion): SyncRecord | undefined {
  const { tableName, recordId, updatedAt, isDeleted } = version;
  const envelope = { table: tableName, id: recordId, updatedAt, deleted: isDeleted };
  const table = findSyncedTable(tableName);
  if (table && isDeleted) return { ...envelope, data: null };
  const row = table && findRecord(database, table, recordId);
  return row && { ...envelope, data: encodeRow(row) };
}

/** A record that was edited after it was read has a greater `updatedAt`, and stays as it is. */
function updateVersion({ orm }: Database, record: RecordKey, changes: Partial<RecordVersion>): void {
  orm
    .update(recordVersions)
    .set(changes)
    .where(
      and(
        eq(recordVersions.tableName, record.table),
        eq(recordVersions.recordId, record.id),
        eq(recordVersions.updatedAt, record.updatedAt),
      ),
    )
    .run();
}

function readBatch(database: Database, versions: RecordVersion[]): SyncRecord[] {
  // The response names ids without their tables, so a batch holds each id once.
  const recordsById = new Map<string, SyncRecord>();
  let characterCount = 0;
  for (const version of versions) {
    if (characterCount >= MAX_BATCH_CHARACTERS) break;
    if (recordsById.has(version.recordId)) continue;

    const record = readRecord(database, version);
    const recordLength = JSON.stringify(record ?? null).length;
    if (record && recordLength <= MAX_RECORD_CHARACTERS) {
      recordsById.set(record.id, record);
      characterCount += recordLength;
    } else {
      const key = { table: version.tableName, id: version.recordId, updatedAt: version.updatedAt };
      updateVersion(database, key, { rejectionCode: record ? 'record_too_large' : 'invalid_record' });
    }
  }
  return [...recordsById.values()];
}

function storeOutcomes(
  database: Database,
  records: SyncRecord[],
  { accepted, rejected }: PushResponse,
): void {
  const acceptedIds = new Set(accepted);
  const rejectionCodeById = new Map(rejected.map(({ id, code }) => [id, code]));
  database.runTransaction(() => {
    for (const record of records) {
      const rejectionCode = rejectionCodeById.get(record.id) ?? 'invalid_record';
      updateVersion(database, record, acceptedIds.has(record.id) ? { isDirty: false } : { rejectionCode });
    }
  });
}

/** Sends the dirty records, oldest first. What is written during the last batch is left for the next run. */
export async function pushDirtyRecords(run: SyncRun): Promise<void> {
  const { database } = run.context;
  let hasMore = true;
  while (hasMore) {
    const versions = listUnsentVersions(database, MAX_BATCH_RECORDS);
    const records = readBatch(database, versions);
    if (records.length > 0) storeOutcomes(database, records, await sendPush(run, records));
    hasMore = versions.length === MAX_BATCH_RECORDS || records.length < versions.length;
  }
}

import { and, eq, getTableName, inArray } from 'drizzle-orm';

import type { SyncRecord } from '@/core/api/account-api';
import { billCancellations, bills } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import { recordVersions } from '@/core/database/database-tables';
import { getInsertedValue } from '@/core/database/prepared-query';
import type { RecordTable } from '@/core/database/records';

import type { RecordVersion } from './pending-records';
import { decodeRow, encodeRow, type Row } from './record-format';
import type { RowChange } from './row-changes';

interface MergeResult {
  changes: RowChange[];
  malformedCount: number;
  hasNewerFormat: boolean;
}

/** No command deletes these, so a tombstone for one is malformed. */
const PERMANENT_TABLES: RecordTable[] = [bills, billCancellations];

function readVersions({ orm }: Database, tableName: string, ids: string[]): Map<string, RecordVersion> {
  const versions = orm
    .select()
    .from(recordVersions)
    .where(and(eq(recordVersions.tableName, tableName), inArray(recordVersions.recordId, ids)))
    .all();
  return new Map(versions.map((version) => [version.recordId, version]));
}

function readRows({ orm }: Database, table: RecordTable, ids: string[]): Map<string, Row> {
  const rows = orm.select().from(table).where(inArray(table.id, ids)).all() as Row[];
  return new Map(rows.map((row) => [row.id, row]));
}

/** Two phones can give different edits the same `updatedAt`, so only the content shows that nothing changed. */
function hasSameContent(record: SyncRecord, row: Row | undefined): boolean {
  if (!row) return record.deleted;
  return !record.deleted && JSON.stringify(record.data) === JSON.stringify(encodeRow(row));
}

function writeRows({ orm }: Database, table: RecordTable, changes: RowChange[]): void {
  const previousIds = changes.flatMap(({ previousRow }) => previousRow?.id ?? []);
  const rows = changes.flatMap(({ row }) => row ?? []);
  if (previousIds.length > 0) orm.delete(table).where(inArray(table.id, previousIds)).run();
  if (rows.length > 0) orm.insert(table).values(rows).run();
}

function writeCleanVersions({ orm }: Database, records: SyncRecord[]): void {
  if (records.length === 0) return;
  const cleanState = { isDirty: false, rejectionCode: null };
  orm
    .insert(recordVersions)
    .values(
      records.map(({ table, id, updatedAt, deleted }) => ({
        tableName: table,
        recordId: id,
        updatedAt,
        isDeleted: deleted,
        ...cleanState,
      })),
    )
    .onConflictDoUpdate({
      target: [recordVersions.tableName, recordVersions.recordId],
      set: {
        updatedAt: getInsertedValue(recordVersions.updatedAt),
        isDeleted: getInsertedValue(recordVersions.isDeleted),
        ...cleanState,
      },
    })
    .run();
}

/** Applies each of one table's pulled `records` whose `updatedAt` is at least the local one. */
export function mergeRecords(database: Database, table: RecordTable, records: SyncRecord[]): MergeResult {
  const ids = records.map(({ id }) => id);
  const versionsById = readVersions(database, getTableName(table), ids);
  const rowsById = readRows(database, table, ids);
  const result: MergeResult = { changes: [], malformedCount: 0, hasNewerFormat: false };
  const mergedRecords: SyncRecord[] = [];

  for (const record of records) {
    const version = versionsById.get(record.id);
    const previousRow = rowsById.get(record.id);
    if (version && record.updatedAt < version.updatedAt) continue;

    if (hasSameContent(record, previousRow)) {
      if (version?.updatedAt !== record.updatedAt || version.isDirty) mergedRecords.push(record);
      continue;
    }

    const decoded = record.deleted ? undefined : decodeRow(table, record.id, record.data);
    if (decoded?.status === 'newerFormat') {
      result.hasNewerFormat = true;
    } else if (decoded?.status === 'valid' || (record.deleted && !PERMANENT_TABLES.includes(table))) {
      result.changes.push({ table, previousRow, row: decoded?.status === 'valid' ? decoded.row : undefined });
      mergedRecords.push(record);
    } else {
      result.malformedCount += 1;
    }
  }

  writeRows(database, table, result.changes);
  writeCleanVersions(database, mergedRecords);
  return result;
}

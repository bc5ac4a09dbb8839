import { eq, getTableName, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { AccountContext } from './account-context';
import type { Database } from './database';
import { recordVersions } from './database-tables';

/** A synced table. Each row is one backup record. */
export type RecordTable = SQLiteTable & { id: SQLiteColumn };
export type RecordRow<Table extends RecordTable> = Table['$inferSelect'] & { id: string };

export function findRecord<Table extends RecordTable>(
  { orm }: Database,
  table: Table,
  id: string,
): RecordRow<Table> | undefined {
  return orm.select().from(table).where(eq(table.id, id)).get() as RecordRow<Table> | undefined;
}

/** Like `findRecord`, for a record that must exist. */
export function getRecord<Table extends RecordTable>(
  database: Database,
  table: Table,
  id: string,
): RecordRow<Table> {
  const row = findRecord(database, table, id);
  if (!row) throw new Error(`${getTableName(table)} has no record with id ${id}`);
  return row;
}

function markDirty(
  { database, services }: AccountContext,
  table: RecordTable,
  recordId: string,
  isDeleted: boolean,
): void {
  const now = services.clock.getTimeMs();
  const state = { isDirty: true, isDeleted, rejectionCode: null };
  database.orm
    .insert(recordVersions)
    .values({ tableName: getTableName(table), recordId, updatedAt: now, ...state })
    .onConflictDoUpdate({
      target: [recordVersions.tableName, recordVersions.recordId],
      // updatedAt always increases, so a clock that went back cannot make this edit lose to an earlier one.
      set: { updatedAt: sql`max(${now}, ${recordVersions.updatedAt} + 1)`, ...state },
    })
    .run();
}

/** Inserts or replaces `row` and marks it for backup. Every synced write uses this or `deleteRecord`. */
export function putRecord<Table extends RecordTable>(
  context: AccountContext,
  table: Table,
  row: RecordRow<Table>,
): void {
  const { database } = context;
  database.runTransaction(() => {
    database.orm
      .insert<RecordTable>(table)
      .values(row)
      .onConflictDoUpdate({ target: table.id, set: row })
      .run();
    markDirty(context, table, row.id, false);
  });
}

export function deleteRecord(context: AccountContext, table: RecordTable, id: string): void {
  const { database } = context;
  database.runTransaction(() => {
    database.orm.delete(table).where(eq(table.id, id)).run();
    markDirty(context, table, id, true);
  });
}

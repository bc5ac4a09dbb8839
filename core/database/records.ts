import { eq, getTableName, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { AccountContext } from './account-context';
import type { Database } from './database';
import { recordVersions } from './database-tables';
import { definePreparedQuery, defineUpsert, getInsertedValue } from './prepared-query';

/** A synced table. Each row is one backup record. */
export type RecordTable = SQLiteTable & { id: SQLiteColumn };
export type RecordRow<Table extends RecordTable> = Table['$inferSelect'] & { id: string };

interface TableQueries {
  selectRow(database: Database, id: string): unknown;
  deleteRow(database: Database, id: string): void;
  upsertRow(database: Database, row: RecordRow<RecordTable>): void;
}

function prepareTableQueries(table: RecordTable): TableQueries {
  const hasId = eq(table.id, sql.placeholder('id'));
  const getSelect = definePreparedQuery((orm) => orm.select().from(table).where(hasId).prepare());
  const getDelete = definePreparedQuery((orm) => orm.delete(table).where(hasId).prepare());
  return {
    selectRow: (database, id) => getSelect(database).get({ id }),
    deleteRow: (database, id) => getDelete(database).run({ id }),
    upsertRow: defineUpsert(table, [table.id]),
  };
}

const queriesByTable = new Map<RecordTable, TableQueries>();

function getTableQueries(table: RecordTable): TableQueries {
  const queries = queriesByTable.get(table) ?? prepareTableQueries(table);
  queriesByTable.set(table, queries);
  return queries;
}

const upsertVersion = defineUpsert(recordVersions, [recordVersions.tableName, recordVersions.recordId], {
  // updatedAt always increases, so a clock that went back cannot make this edit lose to an earlier one.
  updatedAt: sql`max(${getInsertedValue(recordVersions.updatedAt)}, ${recordVersions.updatedAt} + 1)`,
});

export function findRecord<Table extends RecordTable>(
  database: Database,
  table: Table,
  id: string,
): RecordRow<Table> | undefined {
  return getTableQueries(table).selectRow(database, id) as RecordRow<Table> | undefined;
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
  upsertVersion(database, {
    tableName: getTableName(table),
    recordId,
    updatedAt: services.clock.getTimeMs(),
    isDirty: true,
    isDeleted,
    rejectionCode: null,
  });
}

/** Inserts or replaces `row` and marks it for backup. Every synced write uses this or `deleteRecord`. */
export function putRecord<Table extends RecordTable>(
  context: AccountContext,
  table: Table,
  row: RecordRow<Table>,
): void {
  const { database } = context;
  database.runTransaction(() => {
    getTableQueries(table).upsertRow(database, row);
    markDirty(context, table, row.id, false);
  });
}

export function deleteRecord(context: AccountContext, table: RecordTable, id: string): void {
  const { database } = context;
  database.runTransaction(() => {
    getTableQueries(table).deleteRow(database, id);
    markDirty(context, table, id, true);
  });
}

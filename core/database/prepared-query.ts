import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from './create-orm';
import type { Database } from './database';

/**
 * Builds a query once for each database. Drizzle takes longer to build a small query than SQLite takes to run
 * it, so the queries that run on every tap use this.
 */
export function definePreparedQuery<Query>(prepare: (orm: Orm) => Query): (database: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (database) => {
    const query = queryByDatabase.get(database) ?? prepare(database.orm);
    queryByDatabase.set(database, query);
    return query;
  };
}

/** `inArray` for a prepared query, whose placeholder `name` takes the array as JSON text. */
export function isInJsonArray(column: SQLiteColumn, name: string): SQL {
  return sql`${column} in (select value from json_each(${sql.placeholder(name)}))`;
}

/** The value that the conflicting insert gave `column`. */
export function getInsertedValue(column: SQLiteColumn): SQL {
  return sql`excluded.${sql.identifier(toSnakeCase(column.name))}`;
}

/** Prepares an insert of one whole row. On a conflict, each column takes `changes` or else the inserted value. */
export function defineUpsert<Table extends SQLiteTable>(
  table: Table,
  target: SQLiteColumn[],
  changes: Partial<Record<keyof Table['$inferSelect'], SQL>> = {},
): (database: Database, row: Table['$inferSelect']) => void {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const getQuery = definePreparedQuery((orm) => {
    const values = Object.fromEntries(columns.map(([key]) => [key, sql`${sql.placeholder(key)}`]));
    const insertedValues = columns
      .filter(([, column]) => !target.includes(column))
      .map(([key, column]) => [key, getInsertedValue(column)]);
    const set = { ...Object.fromEntries(insertedValues), ...changes };
    return orm.insert<SQLiteTable>(table).values(values).onConflictDoUpdate({ target, set }).prepare();
  });

  return (database, row: Record<string, unknown>) => {
    // Drizzle would encode a placeholder's null as the JSON text "null", so the values are encoded here.
    const values = columns.map(([key, column]) => [
      key,
      row[key] == null ? null : column.mapToDriverValue(row[key]),
    ]);
    getQuery(database).run(Object.fromEntries(values));
  };
}

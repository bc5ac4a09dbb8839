import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

import type { SqlConnection, SqlResult, SqlValue } from '@/core/platform/sql-connection';

export type Orm = Pick<
  ExpoSQLiteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'all'
>;

function convertRowsToObjects({ columnNames, rows }: SqlResult): Record<string, SqlValue | undefined>[] {
  return rows.map((row) => Object.fromEntries(columnNames.map((name, index) => [name, row[index]])));
}

/**
 * Puts Drizzle's synchronous driver on `executeSql`. Given an expo-sqlite database directly, that driver never
 * finalizes its statements. `run()` reports no row count or row id: use `returning()`.
 */
export function createOrm(executeSql: SqlConnection['executeSql']): Orm {
  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (parameters: SqlValue[]) => {
        const result = executeSql(sql, parameters);
        return { getAllSync: () => convertRowsToObjects(result) };
      },
      executeForRawResultSync: (parameters: SqlValue[]) => ({
        getAllSync: () => executeSql(sql, parameters).rows,
      }),
    }),
  };
  return drizzle(client as unknown as Parameters<typeof drizzle>[0], { casing: 'snake_case' });
}

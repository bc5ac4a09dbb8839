import type { SqlConnection } from '@/core/platform/sql-connection';

export function runSqlTransaction<Result>(connection: SqlConnection, execute: () => Result): Result {
  connection.executeSql('BEGIN IMMEDIATE');
  try {
    const result = execute();
    connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    try {
      connection.executeSql('ROLLBACK');
    } catch {
      // SQLite rolls back by itself on SQLITE_FULL and SQLITE_IOERR, and ROLLBACK then fails.
    }
    throw error;
  }
}

import type { SqlConnection } from '@/core/platform/sql-connection';

import bundledMigrations from './migrations/bundle.json';
import { runSqlTransaction } from './run-sql-transaction';

/** Applies the migrations after `PRAGMA user_version` in one transaction, so a failure changes nothing. */
export function migrateDatabase(connection: SqlConnection, migrations: string[][] = bundledMigrations): void {
  const schemaVersion = Number(connection.executeSql('PRAGMA user_version').rows[0]?.[0]);
  if (schemaVersion > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, got ${schemaVersion}`);
  }
  if (schemaVersion === migrations.length) return;

  runSqlTransaction(connection, () => {
    for (const statement of migrations.slice(schemaVersion).flat()) connection.executeSql(statement);
    connection.executeSql(`PRAGMA user_version = ${migrations.length}`);
  });
}

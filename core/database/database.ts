import type { SqlConnection, SqlResult, SqlValue } from '@/core/platform/sql-connection';

import { createOrm, type Orm } from './create-orm';
import { migrateDatabase } from './migrate-database';
import { runSqlTransaction } from './run-sql-transaction';

export type CommitListener = (changedTableNames: ReadonlySet<string>) => void;

// Drizzle quotes every table name and binds every value, so user text never appears in the SQL.
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from)\s+"(\w+)"/i;
const READ_TABLE_PATTERN = /\b(?:from|join)\s+"(\w+)"/gi;

/** One account's SQLite file. Publishes the names of the tables that each commit changed. */
export class Database {
  readonly orm: Orm = createOrm((sql, parameters) => this.executeSql(sql, parameters));
  private readonly connection: SqlConnection;
  private readonly listeners = new Set<CommitListener>();
  private readonly lastCommitByTableName = new Map<string, number>();
  private commitCount = 0;
  private changedTableNames = new Set<string>();
  private readTableNames: Set<string> | null = null;
  private isInTransaction = false;

  constructor(connection: SqlConnection) {
    this.connection = connection;
    connection.executeSql('PRAGMA journal_mode = WAL');
    connection.executeSql('PRAGMA synchronous = FULL');
    migrateDatabase(connection);
  }

  /** Runs the synchronous function `execute` atomically. A nested call joins the outer transaction. */
  runTransaction<Result>(execute: () => Result): Result {
    if (this.isInTransaction) return execute();

    this.isInTransaction = true;
    this.changedTableNames = new Set();
    let result: Result;
    try {
      result = runSqlTransaction(this.connection, execute);
    } finally {
      this.isInTransaction = false;
    }
    this.publishCommit(this.changedTableNames);
    return result;
  }

  /** Returns a function that removes `listener`. */
  subscribe(listener: CommitListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs `query` and reports the tables that it read. */
  trackReads<Result>(query: () => Result): { result: Result; tableNames: ReadonlySet<string> } {
    const tableNames = new Set<string>();
    this.readTableNames = tableNames;
    try {
      return { result: query(), tableNames };
    } finally {
      this.readTableNames = null;
    }
  }

  getCommitCount(): number {
    return this.commitCount;
  }

  /** Whether a commit after the first `commitCount` commits changed any of `tableNames`. */
  hasChangedSince(tableNames: ReadonlySet<string>, commitCount: number): boolean {
    return [...tableNames].some((name) => (this.lastCommitByTableName.get(name) ?? 0) > commitCount);
  }

  close(): void {
    this.listeners.clear();
    this.connection.close();
  }

  private executeSql(sql: string, parameters?: SqlValue[]): SqlResult {
    const writtenTableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (writtenTableName) {
      return this.runTransaction(() => {
        this.changedTableNames.add(writtenTableName);
        return this.connection.executeSql(sql, parameters);
      });
    }
    if (this.readTableNames) {
      for (const match of sql.matchAll(READ_TABLE_PATTERN)) this.readTableNames.add(match[1] as string);
    }
    return this.connection.executeSql(sql, parameters);
  }

  private publishCommit(changedTableNames: ReadonlySet<string>): void {
    if (changedTableNames.size === 0) return;
    this.commitCount += 1;
    for (const name of changedTableNames) this.lastCommitByTableName.set(name, this.commitCount);

    for (const listener of [...this.listeners]) {
      try {
        listener(changedTableNames);
      } catch (error) {
        // The transaction is committed, so the command that ran it must not see a failure.
        console.error('Commit listener failed', error);
      }
    }
  }
}

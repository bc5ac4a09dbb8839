import type { SqlResult, SqlValue } from '@/core/platform/sql-connection';

export const MAX_STATEMENT_COUNT = 100;

export interface SqlStatement {
  /** Replaces the bound parameters and runs to completion, so that an idle statement holds no lock. */
  execute(parameters: SqlValue[]): SqlResult;
  finalize(): void;
}

/** Keeps a connection's most recently used statements, because SQLite compiles a small one slower than it runs it. */
export class StatementCache {
  private readonly prepareStatement: (sql: string) => SqlStatement;
  /** In order of use, the least recent first. */
  private readonly statementsBySql = new Map<string, SqlStatement>();

  constructor(prepareStatement: (sql: string) => SqlStatement) {
    this.prepareStatement = prepareStatement;
  }

  executeSql(sql: string, parameters: SqlValue[] = []): SqlResult {
    const statement = this.statementsBySql.get(sql) ?? this.prepareStatement(sql);
    this.statementsBySql.delete(sql);
    let result: SqlResult;
    try {
      result = statement.execute(parameters);
    } catch (error) {
      // A statement that failed can still be active, and would block every later COMMIT.
      statement.finalize();
      throw error;
    }
    this.statementsBySql.set(sql, statement);
    this.trimTo(MAX_STATEMENT_COUNT);
    return result;
  }

  /** Call it before closing the connection. */
  clear(): void {
    this.trimTo(0);
  }

  private trimTo(statementCount: number): void {
    for (const [sql, statement] of this.statementsBySql) {
      if (this.statementsBySql.size <= statementCount) return;
      this.statementsBySql.delete(sql);
      statement.finalize();
    }
  }
}

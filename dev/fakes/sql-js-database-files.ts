import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import { type SqlStatement, StatementCache } from '@/core/database/statement-cache';
import type { DatabaseFiles, SqlConnection, SqlValue } from '@/core/platform/sql-connection';

const WRITE_PATTERN = /^\s*(?:insert|update|delete)\b/i;
const READ_PATTERN = /^\s*select\b/i;

export interface FileChange {
  fileName: string;
  /** A committed transaction from BEGIN to COMMIT, or null when the file was deleted. */
  statements: [sql: string, parameters: SqlValue[]][] | null;
}

interface OpenFile {
  database: SqlJsDatabase;
  statementCache: StatementCache;
}

function prepareStatement(database: SqlJsDatabase, sql: string): SqlStatement {
  const statement = database.prepare(sql);
  const columnNames = statement.getColumnNames();
  return {
    execute(parameters) {
      statement.bind(parameters);
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get() as SqlValue[]);
      return { columnNames, rows };
    },
    finalize: () => statement.free(),
  };
}

function createOpenFile(database: SqlJsDatabase): OpenFile {
  return { database, statementCache: new StatementCache((sql) => prepareStatement(database, sql)) };
}

function exportFile({ database, statementCache }: OpenFile): Uint8Array {
  // sql.js frees every statement when it exports a database.
  statementCache.clear();
  return database.export();
}

/** SQLite files in memory. A file outlives its connection, as it does on a phone. */
export class SqlJsDatabaseFiles implements DatabaseFiles {
  onFileChange: ((change: FileChange) => void) | null = null;
  private readonly sqlJs: SqlJsStatic;
  private readonly closedFiles = new Map<string, Uint8Array>();
  private readonly openFiles = new Map<string, OpenFile>();
  private writesUntilFailure = 0;

  constructor(sqlJs: SqlJsStatic) {
    this.sqlJs = sqlJs;
  }

  async hasFile(fileName: string): Promise<boolean> {
    return this.openFiles.has(fileName) || this.closedFiles.has(fileName);
  }

  async openFile(fileName: string): Promise<SqlConnection> {
    return this.openFileSync(fileName);
  }

  async deleteFile(fileName: string): Promise<void> {
    if (this.openFiles.has(fileName)) throw new Error(`${fileName} must be closed before it is deleted`);
    this.closedFiles.delete(fileName);
    this.onFileChange?.({ fileName, statements: null });
  }

  /** Connections to one file share one sql.js database, so closing one closes them all. */
  openFileSync(fileName: string): SqlConnection {
    const file =
      this.openFiles.get(fileName) ?? createOpenFile(new this.sqlJs.Database(this.closedFiles.get(fileName)));
    this.openFiles.set(fileName, file);
    this.closedFiles.delete(fileName);
    let statements: FileChange['statements'] = null;

    return {
      executeSql: (sql, parameters = []) => {
        if (this.openFiles.get(fileName) !== file) throw new Error(`${fileName} is closed`);
        if (WRITE_PATTERN.test(sql)) this.countWrite();
        const result = file.statementCache.executeSql(sql, parameters);
        if (sql.startsWith('BEGIN')) statements = [];
        if (this.onFileChange && !READ_PATTERN.test(sql)) statements?.push([sql, parameters]);
        if (sql === 'COMMIT') this.onFileChange?.({ fileName, statements });
        return result;
      },
      close: () => {
        if (this.openFiles.get(fileName) === file) this.closeFile(fileName);
      },
    };
  }

  closeFile(fileName: string): void {
    const file = this.openFiles.get(fileName);
    if (!file) return;
    this.closedFiles.set(fileName, exportFile(file));
    this.openFiles.delete(fileName);
    file.database.close();
  }

  /** Must not be called inside a transaction: sql.js reopens a database to export it. */
  exportFiles(): Record<string, Uint8Array> {
    const files = Object.fromEntries(this.closedFiles);
    for (const [fileName, file] of this.openFiles) files[fileName] = exportFile(file);
    return files;
  }

  importFiles(files: Record<string, Uint8Array>): void {
    for (const [fileName, bytes] of Object.entries(files)) {
      this.closeFile(fileName);
      this.closedFiles.set(fileName, bytes);
    }
  }

  /** Makes one INSERT, UPDATE or DELETE fail as on a full disk. `writeNumber` 1 is the next one; 0 cancels. */
  failWrite(writeNumber = 1): void {
    this.writesUntilFailure = writeNumber;
  }

  private countWrite(): void {
    if (this.writesUntilFailure === 0) return;
    this.writesUntilFailure -= 1;
    if (this.writesUntilFailure === 0) throw new Error('database or disk is full');
  }
}

import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { DatabaseFiles, SqlConnection, SqlResult, SqlValue } from '@/core/platform/sql-connection';

const WRITE_PATTERN = /^\s*(?:insert|update|delete)\b/i;
const READ_PATTERN = /^\s*select\b/i;

export interface FileChange {
  fileName: string;
  /** A committed transaction from BEGIN to COMMIT, or null when the file was deleted. */
  statements: [sql: string, parameters: SqlValue[]][] | null;
}

function runStatement(database: SqlJsDatabase, sql: string, parameters: SqlValue[]): SqlResult {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: SqlValue[][] = [];
    while (statement.step()) rows.push(statement.get() as SqlValue[]);
    return { columnNames: statement.getColumnNames(), rows };
  } finally {
    statement.free();
  }
}

/** SQLite files in memory. A file outlives its connection, as it does on a phone. */
export class SqlJsDatabaseFiles implements DatabaseFiles {
  onFileChange: ((change: FileChange) => void) | null = null;
  private readonly sqlJs: SqlJsStatic;
  private readonly closedFiles = new Map<string, Uint8Array>();
  private readonly openDatabases = new Map<string, SqlJsDatabase>();
  private writesUntilFailure = 0;

  constructor(sqlJs: SqlJsStatic) {
    this.sqlJs = sqlJs;
  }

  async hasFile(fileName: string): Promise<boolean> {
    return this.openDatabases.has(fileName) || this.closedFiles.has(fileName);
  }

  async openFile(fileName: string): Promise<SqlConnection> {
    return this.openFileSync(fileName);
  }

  async deleteFile(fileName: string): Promise<void> {
    if (this.openDatabases.has(fileName)) throw new Error(`${fileName} must be closed before it is deleted`);
    this.closedFiles.delete(fileName);
    this.onFileChange?.({ fileName, statements: null });
  }

  /** Connections to one file share one sql.js database, so closing one closes them all. */
  openFileSync(fileName: string): SqlConnection {
    const database =
      this.openDatabases.get(fileName) ?? new this.sqlJs.Database(this.closedFiles.get(fileName));
    this.openDatabases.set(fileName, database);
    this.closedFiles.delete(fileName);
    let statements: FileChange['statements'] = null;

    return {
      executeSql: (sql, parameters = []) => {
        if (this.openDatabases.get(fileName) !== database) throw new Error(`${fileName} is closed`);
        if (WRITE_PATTERN.test(sql)) this.countWrite();
        const result = runStatement(database, sql, parameters);
        if (sql.startsWith('BEGIN')) statements = [];
        if (this.onFileChange && !READ_PATTERN.test(sql)) statements?.push([sql, parameters]);
        if (sql === 'COMMIT') this.onFileChange?.({ fileName, statements });
        return result;
      },
      close: () => {
        if (this.openDatabases.get(fileName) === database) this.closeFile(fileName);
      },
    };
  }

  closeFile(fileName: string): void {
    const database = this.openDatabases.get(fileName);
    if (!database) return;
    this.closedFiles.set(fileName, database.export());
    this.openDatabases.delete(fileName);
    database.close();
  }

  /** Must not be called inside a transaction: sql.js reopens a database to export it. */
  exportFiles(): Record<string, Uint8Array> {
    const files = Object.fromEntries(this.closedFiles);
    for (const [fileName, database] of this.openDatabases) files[fileName] = database.export();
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

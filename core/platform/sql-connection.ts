export type SqlValue = string | number | null;

export interface SqlResult {
  columnNames: string[];
  rows: SqlValue[][];
}

export interface SqlConnection {
  /** Runs one statement to completion. */
  executeSql(sql: string, parameters?: SqlValue[]): SqlResult;
  close(): void;
}

export interface DatabaseFiles {
  hasFile(fileName: string): Promise<boolean>;
  /** Creates the file if it does not exist. */
  openFile(fileName: string): Promise<SqlConnection>;
  /** Deletes the file and its write-ahead log. Its connection must be closed first. */
  deleteFile(fileName: string): Promise<void>;
}

import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { type SqlStatement, StatementCache } from '@/core/database/statement-cache';
import type { DatabaseFiles, SqlConnection, SqlValue } from '@/core/platform/sql-connection';

// The main file goes last: a write-ahead log without it would be replayed into the next file of that name.
const FILE_SUFFIXES = ['-wal', '-shm', ''];

function getFile(fileName: string): File {
  // defaultDatabaseDirectory is a path on both platforms, and File takes a URI.
  return new File(`file://${encodeURI(defaultDatabaseDirectory)}`, fileName);
}

function prepareStatement(database: SQLiteDatabase, sql: string): SqlStatement {
  const statement = database.prepareSync(sql);
  const columnNames = statement.getColumnNamesSync();
  return {
    execute: (parameters) => ({
      columnNames,
      rows: statement.executeForRawResultSync<Record<string, SqlValue>>(parameters).getAllSync(),
    }),
    finalize: () => statement.finalizeSync(),
  };
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  const statements = new StatementCache((sql) => prepareStatement(database, sql));
  return {
    executeSql: (sql, parameters) => statements.executeSql(sql, parameters),
    close() {
      statements.clear();
      database.closeSync();
    },
  };
}

export const databaseFiles: DatabaseFiles = {
  hasFile: async (fileName) => getFile(fileName).exists,
  // A cached connection could be left inside a transaction by an earlier JavaScript runtime.
  openFile: async (fileName) =>
    createConnection(await openDatabaseAsync(fileName, { useNewConnection: true })),
  // expo-sqlite's deleteDatabaseAsync leaves the write-ahead log, which holds bills too.
  async deleteFile(fileName) {
    for (const suffix of FILE_SUFFIXES) {
      const file = getFile(fileName + suffix);
      if (file.exists) file.delete();
    }
  },
};

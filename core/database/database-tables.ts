import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The backup state of each synced record. A deleted record keeps only this row, as its tombstone. */
export const recordVersions = sqliteTable(
  'record_versions',
  {
    tableName: text().notNull(),
    recordId: text().notNull(),
    updatedAt: integer().notNull(),
    isDirty: integer({ mode: 'boolean' }).notNull(),
    isDeleted: integer({ mode: 'boolean' }).notNull(),
    /** The server's reason for rejecting this version. */
    rejectionCode: text(),
  },
  (table) => [
    primaryKey({ columns: [table.tableName, table.recordId] }),
    index('record_versions_dirty')
      .on(table.updatedAt)
      .where(sql`is_dirty = 1`),
  ],
);

export const localSettings = sqliteTable('local_settings', {
  key: text().primaryKey(),
  json: text().notNull(),
});

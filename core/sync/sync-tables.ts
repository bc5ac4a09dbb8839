import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds one row. It is not a local setting, so that a pulled page does not rerun the queries that read those. */
export const syncProgress = sqliteTable('sync_progress', {
  id: integer().primaryKey(),
  json: text().notNull(),
});

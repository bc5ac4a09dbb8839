import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const diningTables = sqliteTable('dining_tables', {
  id: text().primaryKey(),
  label: text().notNull(),
  /** Seats are numbered from 1 to `seatCount`, which is at most 20. */
  seatCount: integer().notNull(),
  sortOrder: integer().notNull(),
});

export type DiningTable = typeof diningTables.$inferSelect;

import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds one row. It carries the PIN's hash to the backup and to the account's other phones. */
export const ownerPins = sqliteTable('owner_pins', {
  id: text().primaryKey(),
  salt: text().notNull(),
  hash: text().notNull(),
  /** When "Forgot PIN" last replaced the PIN. A later change of the PIN keeps it. */
  resetAt: integer(),
});

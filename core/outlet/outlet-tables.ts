import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Language } from '../locale/language';

type GstScheme = 'regular' | 'composition';

/** Holds one row, whose id is `OUTLET_ID`. */
export const outlets = sqliteTable('outlets', {
  id: text().primaryKey(),
  name: text().notNull(),
  gstin: text(),
  /** Null exactly when `gstin` is null. */
  gstScheme: text().$type<GstScheme>(),
  stateCode: text().notNull(),
  addressLines: text({ mode: 'json' }).$type<string[]>().notNull(),
  contactPhone: text(),
  fssaiNumber: text(),
  logoId: text(),
  printLanguage: text().$type<Language>().notNull(),
  defaultGstRate: integer().notNull(),
  pricesIncludeGst: integer({ mode: 'boolean' }).notNull(),
  packingChargePaise: integer().notNull(),
  billPrefix: text().notNull(),
  upiId: text(),
  printsUpiQrCode: integer({ mode: 'boolean' }).notNull(),
  receiptFooter: text(),
  /** Minutes after midnight, from 0 to 300, at which the business day ends. */
  dayEndMinute: integer().notNull(),
  /** Whether Reports, earlier days' totals, Inventory and menu editing ask for the owner PIN. */
  isBackOfficeLocked: integer({ mode: 'boolean' }).notNull(),
});

/** A replaced logo is kept, because the bills printed with it refer to it. */
export const logos = sqliteTable('logos', {
  id: text().primaryKey(),
  pngBase64: text().notNull(),
});

export type Outlet = typeof outlets.$inferSelect;

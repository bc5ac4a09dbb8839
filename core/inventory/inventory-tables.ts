// A `quantityMilli` is an integer number of thousandths of the stock item's unit, so sums never drift.
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StockUsage } from '../billing/bill-tables';

export const STOCK_UNITS = ['kg', 'g', 'l', 'ml', 'pc'] as const;
export type StockUnit = (typeof STOCK_UNITS)[number];

export const STOCK_ENTRY_KINDS = ['opening', 'purchase', 'wastage', 'count'] as const;
type StockEntryKind = (typeof STOCK_ENTRY_KINDS)[number];

export const stockItems = sqliteTable('stock_items', {
  id: text().primaryKey(),
  name: text().notNull(),
  /** Never changes, because bills and recipes hold quantities in it. */
  unit: text().$type<StockUnit>().notNull(),
  lowStockMilli: integer(),
});

export const stockPurchases = sqliteTable(
  'stock_purchases',
  {
    id: text().primaryKey(),
    stockItemId: text().notNull(),
    kind: text().$type<'opening' | 'purchase'>().notNull(),
    occurredAt: integer().notNull(),
    quantityMilli: integer().notNull(),
    /** Has a fraction when it was derived from the total paid. */
    unitCostPaise: real().notNull(),
  },
  (table) => [index('stock_purchases_occurred_at').on(table.occurredAt)],
);

export const stockAdjustments = sqliteTable(
  'stock_adjustments',
  {
    id: text().primaryKey(),
    stockItemId: text().notNull(),
    kind: text().$type<'wastage' | 'count'>().notNull(),
    occurredAt: integer().notNull(),
    /** The quantity wasted, or the quantity found by a count. */
    quantityMilli: integer().notNull(),
    note: text(),
  },
  (table) => [index('stock_adjustments_occurred_at').on(table.occurredAt)],
);

/** The id is `recipe:<itemId>:<variationId>`, with an empty `variationId` for the item's own recipe. */
export const recipes = sqliteTable('recipes', {
  id: text().primaryKey(),
  /** For one serving. */
  lines: text({ mode: 'json' }).$type<StockUsage[]>().notNull(),
});

export interface StockMovement {
  /** A `return` is the stock of a cancelled bill. */
  kind: StockEntryKind | 'sale' | 'return';
  /** The id of its record. Empty for a sale, which sums consecutive bills. */
  id: string;
  /** For a sale, the time of its latest bill. */
  occurredAt: number;
  /** Never negative. */
  quantityMilli: number;
  unitCostPaise?: number;
  /** An adjustment's note, or the number of a cancelled bill. */
  note?: string | null;
}

/** One stock item's movements on a calendar date, and its closing balance. Derived, and never synced. */
export const stockDays = sqliteTable(
  'stock_days',
  {
    stockItemId: text().notNull(),
    date: text().notNull(),
    quantityMilli: integer().notNull(),
    /** Per unit. Null before the first purchase. */
    averageCostPaise: real(),
    /** Oldest first, and never empty. */
    movements: text({ mode: 'json' }).$type<StockMovement[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.stockItemId, table.date] }),
    index('stock_days_date').on(table.date),
  ],
);

/** A copy of each stock item's latest closing balance, so that reading it does not search `stockDays`. */
export const stockBalances = sqliteTable('stock_balances', {
  stockItemId: text().primaryKey(),
  quantityMilli: integer().notNull(),
  averageCostPaise: real(),
});

export type StockItem = typeof stockItems.$inferSelect;
export type StockPurchase = typeof stockPurchases.$inferSelect;
export type StockAdjustment = typeof stockAdjustments.$inferSelect;
export type StockDay = typeof stockDays.$inferSelect;
export type StockBalance = Pick<StockDay, 'quantityMilli' | 'averageCostPaise'>;

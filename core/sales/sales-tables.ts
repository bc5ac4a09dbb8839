import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LocalizedName } from '../locale/language';

/**
 * What `key` holds in each dimension:
 * - total, cancelled: "". Cancelled bills count in no other dimension.
 * - orderType, mealTime, paymentMode, gstRate: that value. hour: "0" to "23".
 * - item: "<itemId>:<variationId>". category: its id. Their `count` is the quantity sold.
 */
export const SALES_DIMENSIONS = [
  'total',
  'cancelled',
  'orderType',
  'mealTime',
  'hour',
  'paymentMode',
  'gstRate',
  'item',
  'category',
] as const;
export type SalesDimension = (typeof SALES_DIMENSIONS)[number];

/** Derived from bills, cancellations and payment corrections, and never synced. */
export const dailyTotals = sqliteTable(
  'daily_totals',
  {
    dimension: text().$type<SalesDimension>().notNull(),
    businessDate: text().notNull(),
    key: text().notNull(),
    /** An item's or a category's name on the day's latest bill. */
    names: text({ mode: 'json' }).$type<LocalizedName>(),
    count: integer().notNull(),
    /** After discount and with tax. Round-off is included where whole bills or payments are counted. */
    amountPaise: integer().notNull(),
    discountPaise: integer().notNull(),
    taxablePaise: integer().notNull(),
    cgstPaise: integer().notNull(),
    sgstPaise: integer().notNull(),
    igstPaise: integer().notNull(),
    foodCostPaise: integer().notNull(),
    /** The taxable value of the lines that had a recipe. */
    costedTaxablePaise: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.dimension, table.businessDate, table.key] })],
);

export type DailyTotal = typeof dailyTotals.$inferSelect;

export const MEASURE_NAMES = [
  'count',
  'amountPaise',
  'discountPaise',
  'taxablePaise',
  'cgstPaise',
  'sgstPaise',
  'igstPaise',
  'foodCostPaise',
  'costedTaxablePaise',
] as const;
export type MeasureName = (typeof MEASURE_NAMES)[number];
export type SalesMeasures = Record<MeasureName, number>;

export function mapMeasures<Value>(getValue: (name: MeasureName) => Value): Record<MeasureName, Value> {
  return Object.fromEntries(MEASURE_NAMES.map((name) => [name, getValue(name)])) as Record<
    MeasureName,
    Value
  >;
}

export const ZERO_MEASURES: SalesMeasures = mapMeasures(() => 0);

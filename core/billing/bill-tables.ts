import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Discount, LineAmounts, TaxGroup, TaxMode } from './calculate-bill';
import type { MealTime } from '../meal-times/meal-time-tables';
import type { BusinessCustomer, ItemSnapshot, OrderType } from '../orders/order-tables';
import type { Outlet } from '../outlet/outlet-tables';

export const PAYMENT_MODES = ['cash', 'upi', 'card'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

export interface Payment {
  mode: PaymentMode;
  amountPaise: number;
}

export type OutletSnapshot = Pick<
  Outlet,
  | 'name'
  | 'gstin'
  | 'gstScheme'
  | 'stateCode'
  | 'addressLines'
  | 'contactPhone'
  | 'fssaiNumber'
  | 'logoId'
  | 'printLanguage'
  | 'upiId'
  | 'printsUpiQrCode'
  | 'receiptFooter'
>;

export interface StockUsage {
  stockItemId: string;
  /** For the whole line, in thousandths of the stock item's unit. */
  quantityMilli: number;
}

export interface BillLine extends ItemSnapshot, LineAmounts {
  stockUsed: StockUsage[];
  /** For the whole line, at the average costs when the bill was saved. Null without a recipe. */
  foodCostPaise: number | null;
}

/** A row never changes. A cancellation and a payment correction are records of their own. */
export const bills = sqliteTable(
  'bills',
  {
    id: text().primaryKey(),
    orderId: text().notNull(),
    billNumber: text().notNull(),
    series: text().notNull(),
    financialYear: integer().notNull(),
    sequence: integer().notNull(),
    createdAt: integer().notNull(),
    invoiceDate: text().notNull(),
    businessDate: text().notNull(),
    mealTime: text().$type<MealTime>().notNull(),
    orderType: text().$type<OrderType>().notNull(),
    tableLabel: text(),
    seats: text({ mode: 'json' }).$type<number[]>().notNull(),
    tokenNumber: integer(),
    customerName: text(),
    customerPhone: text(),
    taxMode: text().$type<TaxMode>().notNull(),
    placeOfSupply: text().notNull(),
    subtotalPaise: integer().notNull(),
    discountPaise: integer().notNull(),
    taxablePaise: integer().notNull(),
    cgstPaise: integer().notNull(),
    sgstPaise: integer().notNull(),
    igstPaise: integer().notNull(),
    roundOffPaise: integer().notNull(),
    totalPaise: integer().notNull(),
    cashReceivedPaise: integer(),
    /** As taken when the bill was saved. They sum to `totalPaise`. */
    payments: text({ mode: 'json' }).$type<Payment[]>().notNull(),
    discount: text({ mode: 'json' }).$type<Discount>(),
    businessCustomer: text({ mode: 'json' }).$type<BusinessCustomer>(),
    taxGroups: text({ mode: 'json' }).$type<TaxGroup[]>().notNull(),
    outlet: text({ mode: 'json' }).$type<OutletSnapshot>().notNull(),
    lines: text({ mode: 'json' }).$type<BillLine[]>().notNull(),
  },
  (table) => [
    index('bills_business_date').on(table.businessDate, table.createdAt),
    index('bills_invoice_date').on(table.invoiceDate, table.createdAt),
    index('bills_order').on(table.orderId),
    index('bills_sequence').on(table.sequence),
    index('bills_customer_phone').on(table.customerPhone),
  ],
);

/** One row per series and financial year, written only by the phone that has the series. */
export const billCounters = sqliteTable('bill_counters', {
  id: text().primaryKey(),
  series: text().notNull(),
  financialYear: integer().notNull(),
  lastSequence: integer().notNull(),
});

export const billCancellations = sqliteTable(
  'bill_cancellations',
  {
    id: text().primaryKey(),
    billId: text().notNull(),
    /** The bill's business date. */
    businessDate: text().notNull(),
    cancelledAt: integer().notNull(),
    reason: text().notNull(),
    /** Whether the food was wasted, so that no stock returns. */
    isWasted: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('bill_cancellations_bill').on(table.billId),
    index('bill_cancellations_business_date').on(table.businessDate),
    index('bill_cancellations_cancelled_at').on(table.cancelledAt),
  ],
);

/** At most one row per bill. It replaces the bill's payments. */
export const paymentCorrections = sqliteTable(
  'payment_corrections',
  {
    id: text().primaryKey(),
    billId: text().notNull(),
    /** The bill's business date. */
    businessDate: text().notNull(),
    correctedAt: integer().notNull(),
    payments: text({ mode: 'json' }).$type<Payment[]>().notNull(),
  },
  (table) => [index('payment_corrections_bill').on(table.billId)],
);

export type Bill = typeof bills.$inferSelect;
export type BillCancellation = typeof billCancellations.$inferSelect;
export type PaymentCorrection = typeof paymentCorrections.$inferSelect;

import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Discount, PricedLine } from '../billing/calculate-bill';
import type { LocalizedName } from '../locale/language';
import type { MealTime } from '../meal-times/meal-time-tables';

export type OrderType = 'dine' | 'parcel';

export interface NamedLine {
  names: LocalizedName;
  variationNames: LocalizedName | null;
}

/** A menu item as it was when it was ordered. */
export interface ItemSnapshot extends PricedLine, NamedLine {
  itemId: string;
  variationId: string | null;
  categoryId: string;
  categoryNames: LocalizedName;
  /** The item's HSN code, or the SAC of restaurant service. */
  hsnCode: string;
}

export interface OrderLine extends ItemSnapshot {
  id: string;
  note: string | null;
  /** The seat that ordered it, or null when the party shares it. */
  seatNumber: number | null;
  /** How much of `quantity` a KOT has shown. */
  sentQuantity: number;
  /** How much of `quantity` an estimate has shown. */
  estimatedQuantity: number;
}

export interface BusinessCustomer {
  name: string;
  address: string | null;
  gstin: string | null;
  /** A state code. Another state than the outlet's gives IGST. */
  placeOfSupply: string;
}

export interface TicketLine extends NamedLine {
  quantity: number;
  note: string | null;
  seatNumber: number | null;
}

/** An order is stored from its first line until it is saved or voided. */
export const openOrders = sqliteTable('open_orders', {
  id: text().primaryKey(),
  /** The phone that may edit and bill it. */
  deviceId: text().notNull(),
  status: text().$type<'open' | 'awaitingPayment'>().notNull(),
  orderType: text().$type<OrderType>().notNull(),
  /** Null for a counter order, which has a token number. */
  tableId: text(),
  tableLabel: text(),
  seats: text({ mode: 'json' }).$type<number[]>().notNull(),
  tokenNumber: integer(),
  customerName: text(),
  customerPhone: text(),
  businessCustomer: text({ mode: 'json' }).$type<BusinessCustomer>(),
  mealTime: text().$type<MealTime>().notNull(),
  openedAt: integer().notNull(),
  packingChargePaise: integer().notNull(),
  discount: text({ mode: 'json' }).$type<Discount>(),
  /** What `discount` was worth when the activity log recorded it. A percentage changes with the order. */
  loggedDiscountPaise: integer(),
  lines: text({ mode: 'json' }).$type<OrderLine[]>().notNull(),
});

export const kotTickets = sqliteTable(
  'kot_tickets',
  {
    id: text().primaryKey(),
    orderId: text().notNull(),
    kind: text().$type<'order' | 'cancellation'>().notNull(),
    /** Restarts each business day. */
    ticketNumber: integer().notNull(),
    createdAt: integer().notNull(),
    orderType: text().$type<OrderType>().notNull(),
    tableLabel: text(),
    seats: text({ mode: 'json' }).$type<number[]>().notNull(),
    tokenNumber: integer(),
    lines: text({ mode: 'json' }).$type<TicketLine[]>().notNull(),
  },
  (table) => [index('kot_tickets_order').on(table.orderId)],
);

export type OpenOrder = typeof openOrders.$inferSelect;
export type KotTicket = typeof kotTickets.$inferSelect;

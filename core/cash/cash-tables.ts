import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const CASH_ENTRY_KINDS = ['opening', 'paidIn', 'paidOut'] as const;
export type CashEntryKind = (typeof CASH_ENTRY_KINDS)[number];
export type CashMovementKind = Exclude<CashEntryKind, 'opening'>;

/** Cash that entered or left the drawer without a bill. An opening has the id `opening:<businessDate>`. */
export const cashEntries = sqliteTable(
  'cash_entries',
  {
    id: text().primaryKey(),
    businessDate: text().notNull(),
    createdAt: integer().notNull(),
    kind: text().$type<CashEntryKind>().notNull(),
    amountPaise: integer().notNull(),
    note: text(),
  },
  (table) => [index('cash_entries_date').on(table.businessDate, table.createdAt)],
);

export type CashEntry = typeof cashEntries.$inferSelect;
export type CashMovement = Pick<CashEntry, 'amountPaise' | 'note'> & { kind: CashMovementKind };

export interface CashFigures {
  billCount: number;
  salesPaise: number;
  cashSalesPaise: number;
  upiSalesPaise: number;
  cardSalesPaise: number;
  cancelledCount: number;
  cancelledPaise: number;
  openingPaise: number;
  paidInPaise: number;
  paidOutPaise: number;
  expectedPaise: number;
}

export interface DenominationCount {
  denominationPaise: number;
  count: number;
}

/** A count that a recount replaced. */
export interface EarlierCount {
  closedAt: number;
  expectedPaise: number;
  countedPaise: number;
}

/** A snapshot of one business day at the time of its latest count. The id is `closing:<businessDate>`. */
export const dayClosings = sqliteTable(
  'day_closings',
  {
    id: text().primaryKey(),
    businessDate: text().notNull(),
    closedAt: integer().notNull(),
    figures: text({ mode: 'json' }).$type<CashFigures>().notNull(),
    movements: text({ mode: 'json' }).$type<CashMovement[]>().notNull(),
    countedPaise: integer().notNull(),
    /** Empty when the count was entered as a total. */
    denominations: text({ mode: 'json' }).$type<DenominationCount[]>().notNull(),
    note: text(),
    earlierCounts: text({ mode: 'json' }).$type<EarlierCount[]>().notNull(),
  },
  (table) => [index('day_closings_date').on(table.businessDate)],
);

export type DayClosing = typeof dayClosings.$inferSelect;

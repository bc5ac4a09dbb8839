import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PaymentMode } from '../billing/bill-tables';
import type { LocalizedName } from '../locale/language';

/** Identifies an order that has no bill number yet. */
export interface OrderReference {
  tableLabel: string | null;
  tokenNumber: number | null;
}

export type Activity =
  | { kind: 'discount'; order: OrderReference; amountPaise: number; percent: number | null }
  | {
      kind: 'lineReduction';
      order: OrderReference;
      amountPaise: number;
      names: LocalizedName;
      quantity: number;
    }
  | { kind: 'orderVoid'; order: OrderReference; amountPaise: number }
  | { kind: 'billCancellation'; billNumber: string; amountPaise: number; reason: string }
  | {
      kind: 'paymentCorrection';
      billNumber: string;
      amountPaise: number;
      previousModes: PaymentMode[];
      modes: PaymentMode[];
    }
  | { kind: 'priceChange'; names: LocalizedName; previousPricePaise: number; pricePaise: number }
  | { kind: 'cashPaidOut'; amountPaise: number; note: string | null }
  | { kind: 'cashInRemoval' | 'cashOutRemoval'; amountPaise: number; note: string | null }
  | { kind: 'openingCashChange'; previousAmountPaise: number; amountPaise: number }
  | { kind: 'upiIdChange' | 'gstinChange'; previousValue: string | null; value: string | null }
  | { kind: 'backOfficeLock' | 'backOfficeUnlock' }
  | { kind: 'deviceSignOut'; deviceName: string }
  | { kind: 'pinChange' }
  | { kind: 'pinReset' };

export const activityEntries = sqliteTable(
  'activity_entries',
  {
    id: text().primaryKey(),
    createdAt: integer().notNull(),
    activity: text({ mode: 'json' }).$type<Activity>().notNull(),
  },
  (table) => [index('activity_entries_created').on(table.createdAt)],
);

export type ActivityEntry = typeof activityEntries.$inferSelect;

import { eq } from 'drizzle-orm';

import type { PaymentMode } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import { findRecord } from '@/core/database/records';
import { sumBy } from '@/core/money/arithmetic';
import { getOutlet } from '@/core/outlet/outlet';
import { getSalesTotal, listSales } from '@/core/sales/sales-queries';
import { isHistoryIncomplete } from '@/core/sync/sync-progress';
import { addDays, getBusinessDate, type IsoDate } from '@/core/time/india-time';

import {
  cashEntries,
  type CashEntry,
  type CashEntryKind,
  type CashFigures,
  type CashMovement,
  type DayClosing,
  dayClosings,
} from './cash-tables';

export type CashMovementEntry = CashEntry & CashMovement;

export interface CashDay {
  businessDate: IsoDate;
  /** The day as it stands now. `closing.figures` is the day as it was counted. */
  figures: CashFigures;
  hasOpening: boolean;
  /** Oldest first. */
  movements: CashMovementEntry[];
  closing: DayClosing | undefined;
  hasChangedSinceClosing: boolean;
}

export function getClosingId(businessDate: IsoDate): string {
  return `closing:${businessDate}`;
}

function calculateFigures(database: Database, businessDate: IsoDate, entries: CashEntry[]): CashFigures {
  const range = { startDate: businessDate, endDate: businessDate };
  const sales = getSalesTotal(database, range);
  const payments = listSales(database, 'paymentMode', range);
  const [cancelled] = listSales(database, 'cancelled', range);
  const sumPayments = (mode: PaymentMode): number =>
    payments.find(({ key }) => key === mode)?.amountPaise ?? 0;
  const sumEntries = (kind: CashEntryKind): number =>
    sumBy(entries, (entry) => (entry.kind === kind ? entry.amountPaise : 0));

  return {
    billCount: sales.count,
    salesPaise: sales.amountPaise,
    cashSalesPaise: sumPayments('cash'),
    upiSalesPaise: sumPayments('upi'),
    cardSalesPaise: sumPayments('card'),
    cancelledCount: cancelled?.count ?? 0,
    cancelledPaise: cancelled?.amountPaise ?? 0,
    openingPaise: sumEntries('opening'),
    paidInPaise: sumEntries('paidIn'),
    paidOutPaise: sumEntries('paidOut'),
    expectedPaise: sumEntries('opening') + sumPayments('cash') + sumEntries('paidIn') - sumEntries('paidOut'),
  };
}

function hasEqualFigures(left: CashFigures, right: CashFigures): boolean {
  return (Object.keys(left) as (keyof CashFigures)[]).every((name) => left[name] === right[name]);
}

export function getCashDay(database: Database, businessDate: IsoDate): CashDay {
  const entries = database.orm
    .select()
    .from(cashEntries)
    .where(eq(cashEntries.businessDate, businessDate))
    .orderBy(cashEntries.createdAt, cashEntries.id)
    .all();
  const figures = calculateFigures(database, businessDate, entries);
  const closing = findRecord(database, dayClosings, getClosingId(businessDate));
  return {
    businessDate,
    figures,
    hasOpening: entries.some(({ kind }) => kind === 'opening'),
    movements: entries.filter((entry): entry is CashMovementEntry => entry.kind !== 'opening'),
    closing,
    // During a restore a closing can arrive before its bills, which is not a change to the day.
    hasChangedSinceClosing:
      closing !== undefined && !isHistoryIncomplete(database) && !hasEqualFigures(figures, closing.figures),
  };
}

/** Whether the day has bills or cash entries, and no closing. */
export function isClosingPending(database: Database, businessDate: IsoDate): boolean {
  const { closing, figures, hasOpening, movements } = getCashDay(database, businessDate);
  const hasActivity = figures.billCount > 0 || hasOpening || movements.length > 0;
  return hasActivity && closing === undefined && !isHistoryIncomplete(database);
}

/** False for the days that a cashier works on: `today`, and yesterday if its first count was left for today. */
export function isPastCashDay(database: Database, businessDate: IsoDate, today: IsoDate): boolean {
  if (businessDate !== addDays(today, -1)) return businessDate < today;
  const closing = findRecord(database, dayClosings, getClosingId(businessDate));
  if (!closing) return false;
  const firstCount = closing.earlierCounts[0] ?? closing;
  return getBusinessDate(firstCount.closedAt, getOutlet(database).dayEndMinute) < today;
}

/** Positive when the drawer holds more than expected. */
export function getDifferencePaise({ countedPaise, figures }: DayClosing): number {
  return countedPaise - figures.expectedPaise;
}

export function getDifferenceKind(differencePaise: number): 'short' | 'over' | 'exact' {
  if (differencePaise === 0) return 'exact';
  return differencePaise < 0 ? 'short' : 'over';
}

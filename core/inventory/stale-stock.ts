import { eq, gt, inArray, min } from 'drizzle-orm';

import { billCancellations, bills } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import { defineLocalSetting } from '@/core/database/local-settings';
import { listChangedRows, type RowChange } from '@/core/sync/row-changes';
import { getIndiaDate, type IsoDate } from '@/core/time/india-time';
import { yieldToEventLoop } from '@/core/time/yield-to-event-loop';

import { collectMovements } from './collect-movements';
import { stockAdjustments, stockDays, stockPurchases } from './inventory-tables';
import { storeDays } from './stock-ledger';

interface RebuildProgress {
  /** The sorted dates whose records changed. */
  staleDates: IsoDate[];
  /** The first date whose opening balances may have changed. */
  replayDate: IsoDate | null;
}

const rebuildProgress = defineLocalSetting<RebuildProgress>('inventory.rebuildProgress', {
  staleDates: [],
  replayDate: null,
});

export function markDatesStale(database: Database, dates: IsoDate[]): void {
  if (dates.length === 0) return;
  const { staleDates, replayDate } = rebuildProgress.getValue(database);
  rebuildProgress.setValue(database, {
    staleDates: [...new Set([...staleDates, ...dates])].sort(),
    replayDate,
  });
}

/** Call it in the transaction of a pulled page, after its rows are written. */
export function markStockStale(database: Database, changes: RowChange[]): void {
  const { orm } = database;
  const entries = listChangedRows(changes, [stockPurchases, stockAdjustments]);
  const stockBills = listChangedRows(changes, [bills]).filter(({ lines }) =>
    lines.some(({ stockUsed }) => stockUsed.length > 0),
  );
  const cancellations = listChangedRows(changes, [billCancellations]);
  if (stockBills.length > 0) {
    // A cancellation that arrived before its bill has returned nothing yet.
    const billIds = stockBills.map(({ id }) => id);
    cancellations.push(
      ...orm.select().from(billCancellations).where(inArray(billCancellations.billId, billIds)).all(),
    );
  }
  // Without a stock day or a stale one, no stored bill has used stock.
  const usesStock =
    stockBills.length > 0 ||
    (cancellations.length > 0 &&
      (findNextDate(database, '') !== null || rebuildProgress.getValue(database).staleDates.length > 0));

  markDatesStale(database, [
    ...entries.map(({ occurredAt }) => getIndiaDate(occurredAt)),
    ...stockBills.map(({ invoiceDate }) => invoiceDate),
    ...(usesStock ? cancellations.map(({ cancelledAt }) => getIndiaDate(cancelledAt)) : []),
  ]);
}

function findNextDate({ orm }: Database, date: IsoDate): IsoDate | null {
  return (
    orm
      .select({ date: min(stockDays.date) })
      .from(stockDays)
      .where(gt(stockDays.date, date))
      .get()?.date ?? null
  );
}

/** Brings the earliest outdated date up to date. Returns false when there was none. */
function rebuildNextDate(database: Database): boolean {
  const { staleDates, replayDate } = rebuildProgress.getValue(database);
  const [date] = [...staleDates.slice(0, 1), ...(replayDate ? [replayDate] : [])].sort();
  if (!date) return false;

  database.runTransaction(() => {
    const storedDays = database.orm.select().from(stockDays).where(eq(stockDays.date, date)).all();
    if (date === staleDates[0]) {
      const movementsById = collectMovements(database, date);
      const ids = new Set([...movementsById.keys(), ...storedDays.map((day) => day.stockItemId)]);
      storeDays(
        database,
        [...ids].map((stockItemId) => ({
          stockItemId,
          date,
          movements: movementsById.get(stockItemId) ?? [],
        })),
      );
    } else {
      storeDays(database, storedDays);
    }
    rebuildProgress.setValue(database, {
      staleDates: staleDates.filter((staleDate) => staleDate !== date),
      replayDate: findNextDate(database, date),
    });
  });
  return true;
}

/**
 * Applies what `markStockStale` noted, oldest date first and one date per transaction, so it can resume after
 * an interruption. Call it after a series of pages: a call per page would make a newest-first restore quadratic.
 */
export async function rebuildStaleStock(database: Database, signal?: AbortSignal): Promise<void> {
  while (rebuildNextDate(database)) {
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('signal was aborted during the stock rebuild');
  }
}

import { and, between, eq } from 'drizzle-orm';

import { billCancellations, type BillLine, bills } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import { getTimeMsAt, type IsoDate, MINUTES_PER_DAY } from '@/core/time/india-time';

import { stockAdjustments, type StockMovement, stockPurchases } from './inventory-tables';

/** Thousandths by stock item id. */
export function sumStockUsed(lines: BillLine[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { stockItemId, quantityMilli } of lines.flatMap((line) => line.stockUsed)) {
    quantities.set(stockItemId, (quantities.get(stockItemId) ?? 0) + quantityMilli);
  }
  return quantities;
}

export function createSale(occurredAt: number, quantityMilli: number): StockMovement {
  return { kind: 'sale', id: '', occurredAt, quantityMilli };
}

/** Reads the movements of `date` from the synced records. Returns them unsorted, by stock item id. */
export function collectMovements({ orm }: Database, date: IsoDate): Map<string, StockMovement[]> {
  const startMs = getTimeMsAt(date, 0);
  const endMs = getTimeMsAt(date, MINUTES_PER_DAY) - 1;
  const movementsById = new Map<string, StockMovement[]>();

  function addMovement(stockItemId: string, movement: StockMovement): void {
    const movements = movementsById.get(stockItemId) ?? [];
    movements.push(movement);
    movementsById.set(stockItemId, movements);
  }

  for (const table of [stockPurchases, stockAdjustments]) {
    const entries = orm
      .select()
      .from(table)
      .where(between(table.occurredAt, startMs, endMs))
      .all();
    for (const { stockItemId, ...movement } of entries) addMovement(stockItemId, movement);
  }

  const dayBills = orm
    .select({ createdAt: bills.createdAt, lines: bills.lines })
    .from(bills)
    .where(eq(bills.invoiceDate, date))
    .all();
  for (const { createdAt, lines } of dayBills) {
    for (const [stockItemId, quantityMilli] of sumStockUsed(lines)) {
      addMovement(stockItemId, createSale(createdAt, quantityMilli));
    }
  }

  const { cancelledAt, isWasted, billId } = billCancellations;
  const returnedBills = orm
    .select({ id: bills.id, occurredAt: cancelledAt, note: bills.billNumber, lines: bills.lines })
    .from(billCancellations)
    .crossJoin(bills)
    .where(and(eq(bills.id, billId), between(cancelledAt, startMs, endMs), eq(isWasted, false)))
    .all();
  for (const { lines, ...movement } of returnedBills) {
    for (const [stockItemId, quantityMilli] of sumStockUsed(lines)) {
      addMovement(stockItemId, { ...movement, kind: 'return', quantityMilli });
    }
  }
  return movementsById;
}

import { and, eq } from 'drizzle-orm';

import type { AccountContext } from '@/core/database/account-context';
import { deleteRecord, findRecord, putRecord } from '@/core/database/records';
import { getIndiaDate, getTimeMsAt, type IsoDate } from '@/core/time/india-time';

import {
  type StockAdjustment,
  stockAdjustments,
  stockDays,
  type StockPurchase,
  stockPurchases,
} from './inventory-tables';
import { assertQuantityMilli } from './quantity';
import { rebuildDay } from './stock-ledger';

export interface PurchaseInput {
  quantityMilli: number;
  unitCostPaise: number;
  /** Today when omitted. A purchase on an earlier date counts from the start of that day. */
  date?: IsoDate;
  kind?: StockPurchase['kind'];
}

interface AdjustmentInput {
  kind: StockAdjustment['kind'];
  quantityMilli: number;
  note?: string | null;
}

const MAX_TIE_INTERVAL_MS = 1000;

/** The current time, moved past the item's last movement when they tie, so that entries keep their order. */
function getEntryTimeMs({ database, services }: AccountContext, stockItemId: string): number {
  const nowMs = services.clock.getTimeMs();
  const day = database.orm
    .select()
    .from(stockDays)
    .where(and(eq(stockDays.stockItemId, stockItemId), eq(stockDays.date, getIndiaDate(nowMs))))
    .get();
  const lastTimeMs = day?.movements.at(-1)?.occurredAt ?? 0;
  return lastTimeMs >= nowMs && lastTimeMs < nowMs + MAX_TIE_INTERVAL_MS ? lastTimeMs + 1 : nowMs;
}

/** Returns the purchase's id. */
export function addPurchase(context: AccountContext, stockItemId: string, input: PurchaseInput): string {
  const { database, services } = context;
  const { quantityMilli, unitCostPaise, date, kind = 'purchase' } = input;
  assertQuantityMilli(quantityMilli, 1);
  if (!(unitCostPaise >= 0 && Number.isFinite(unitCostPaise))) {
    throw new RangeError(`unitCostPaise must be a non-negative number, got ${unitCostPaise}`);
  }

  return database.runTransaction(() => {
    const id = services.cryptography.createUuid();
    const isBackdated = date !== undefined && date < getIndiaDate(services.clock.getTimeMs());
    const occurredAt = isBackdated ? getTimeMsAt(date, 0) : getEntryTimeMs(context, stockItemId);
    putRecord(context, stockPurchases, { id, stockItemId, kind, occurredAt, quantityMilli, unitCostPaise });
    rebuildDay(database, getIndiaDate(occurredAt), [stockItemId]);
    return id;
  });
}

/** Records wastage or a stock count at the current time. Returns its id. */
export function addAdjustment(context: AccountContext, stockItemId: string, input: AdjustmentInput): string {
  const { database, services } = context;
  const { kind, quantityMilli, note = null } = input;
  assertQuantityMilli(quantityMilli, kind === 'count' ? 0 : 1);

  return database.runTransaction(() => {
    const id = services.cryptography.createUuid();
    const occurredAt = getEntryTimeMs(context, stockItemId);
    putRecord(context, stockAdjustments, { id, stockItemId, kind, occurredAt, quantityMilli, note });
    rebuildDay(database, getIndiaDate(occurredAt), [stockItemId]);
    return id;
  });
}

/** Removes a purchase, wastage or count, and recomputes the balances after it. Saved bills keep their food cost. */
export function deleteStockEntry(context: AccountContext, entryId: string): void {
  const { database } = context;
  database.runTransaction(() => {
    for (const table of [stockPurchases, stockAdjustments]) {
      const entry = findRecord(database, table, entryId);
      if (!entry) continue;
      deleteRecord(context, table, entryId);
      rebuildDay(database, getIndiaDate(entry.occurredAt), [entry.stockItemId]);
    }
  });
}

import { eq } from 'drizzle-orm';

import { billCancellations, bills, paymentCorrections } from '@/core/billing/bill-tables';
import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { deleteRecord } from '@/core/database/records';
import { markStockStale } from '@/core/inventory/stale-stock';
import { openOrders } from '@/core/orders/order-tables';
import { rebuildDailyTotals } from '@/core/sales/daily-totals';
import { updateSalaryMonths } from '@/core/staff/salary-months';
import type { IsoDate } from '@/core/time/india-time';

import { listChangedRows, type RowChange } from './row-changes';
import { getSyncProgress, updateSyncProgress } from './sync-progress';

function listBusinessDates(changes: RowChange[]): IsoDate[] {
  const dates = listChangedRows(changes, [bills, billCancellations, paymentCorrections]).map(
    (row) => row.businessDate,
  );
  return [...new Set(dates)];
}

/** Another phone's later edit can bring back the record of an order that has a bill. */
function deleteBilledOrders(context: AccountContext): void {
  const billedOrders = context.database.orm
    .select({ id: openOrders.id })
    .from(openOrders)
    .crossJoin(bills)
    .where(eq(bills.orderId, openOrders.id))
    .all();
  for (const { id } of billedOrders) deleteRecord(context, openOrders, id);
}

/** Rebuilds the stale days, apart from `deferredDates`, which stay stale. */
export function rebuildStaleDates(database: Database, deferredDates: IsoDate[] = []): void {
  const dueDates = getSyncProgress(database).staleDates.filter((date) => !deferredDates.includes(date));
  if (dueDates.length === 0) return;
  database.runTransaction(() => {
    for (const date of dueDates) rebuildDailyTotals(database, date);
    updateSyncProgress(database, { staleDates: deferredDates });
  });
}

/**
 * Call it in the transaction of a pulled page. A busy day spans several pages, so it is rebuilt once, with the
 * first page that no longer touches it.
 */
export function updateDerivedData(context: AccountContext, changes: RowChange[], isLastPage: boolean): void {
  const { database } = context;
  const changedDates = listBusinessDates(changes);
  const staleDates = [...new Set([...getSyncProgress(database).staleDates, ...changedDates])];
  updateSyncProgress(database, { staleDates });
  rebuildStaleDates(database, isLastPage ? [] : changedDates);
  markStockStale(database, changes);
  updateSalaryMonths(database, changes);
  if (changes.length > 0) deleteBilledOrders(context);
}

import { between, count, eq, max, min } from 'drizzle-orm';

import { type BillDetail, listBillDetails } from '@/core/billing/bill-queries';
import { bills } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import type { ProgressCallback } from '@/core/export/zip-stream';
import type { DateRange, IsoDate } from '@/core/time/india-time';

type BillDateField = 'businessDate' | 'invoiceDate';

export const EXPORT_ERROR_CODES = ['historyIncomplete', 'noBills', 'noGstBills'] as const;
export type ExportErrorCode = (typeof EXPORT_ERROR_CODES)[number];

/** From the first bill's date to the last bill's. Null without bills. */
export function findBillDateRange({ orm }: Database, dateField: BillDateField): DateRange | null {
  // SQLite answers a lone min() or max() from the index, but scans for both together.
  const startDate = orm
    .select({ date: min(bills[dateField]) })
    .from(bills)
    .get()?.date;
  const endDate = orm
    .select({ date: max(bills[dateField]) })
    .from(bills)
    .get()?.date;
  return startDate && endDate ? { startDate, endDate } : null;
}

/** The dates in `range` that have bills, oldest first. Cancelled bills count. */
export function countBillsByDate(
  { orm }: Database,
  dateField: BillDateField,
  { startDate, endDate }: DateRange,
): { date: IsoDate; billCount: number }[] {
  return orm
    .select({ date: bills[dateField], billCount: count() })
    .from(bills)
    .where(between(bills[dateField], startDate, endDate))
    .groupBy(bills[dateField])
    .orderBy(bills[dateField])
    .all();
}

/** Passes each bill of `range` to `visitBill`, oldest first. One day's bills are in memory at a time. */
export async function visitBills(
  database: Database,
  dateField: BillDateField,
  range: DateRange,
  visitBill: (detail: BillDetail) => void,
  onProgress: ProgressCallback,
): Promise<void> {
  const days = countBillsByDate(database, dateField, range);
  for (const [index, { date }] of days.entries()) {
    await onProgress(index / days.length);
    for (const detail of listBillDetails(database, eq(bills[dateField], date))) visitBill(detail);
  }
}

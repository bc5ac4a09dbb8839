import type { Database } from '@/core/database/database';
import { addMonths, getMonthRange } from '@/core/time/date-ranges';
import { addDays, type DateRange, type IsoDate, parseIsoDate } from '@/core/time/india-time';

import { findBillDateRange } from '../export-source';

export const RETURN_FREQUENCIES = ['month', 'quarter'] as const;
export type ReturnFrequency = (typeof RETURN_FREQUENCIES)[number];

/** The whole months or quarters from the first bill's to the one that holds `today`, newest first. */
export function listReturnPeriods(
  database: Database,
  frequency: ReturnFrequency,
  today: IsoDate,
): DateRange[] {
  const monthCount = frequency === 'month' ? 1 : 3;
  const firstDate = findBillDateRange(database, 'invoiceDate')?.startDate ?? today;
  let startDate = addMonths(getMonthRange(today).startDate, -(parseIsoDate(today).month() % monthCount));

  const periods: DateRange[] = [];
  for (;;) {
    periods.push({ startDate, endDate: addDays(addMonths(startDate, monthCount), -1) });
    if (startDate <= firstDate) return periods;
    startDate = addMonths(startDate, -monthCount);
  }
}

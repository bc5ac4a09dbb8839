import { and, count, eq, isNotNull, lt, sql } from 'drizzle-orm';

import { billCancellations, bills } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import { multiplyByRatio } from '@/core/money/arithmetic';
import { getSalesTotal, listSales } from '@/core/sales/sales-queries';
import { countDays } from '@/core/time/date-ranges';
import { addDays, type DateRange, getTimeMsAt, type IsoDate } from '@/core/time/india-time';

import { getPeriodRange, getPreviousRange, type ReportPeriod } from './report-period';

/** The figures that are compared between periods. */
export interface SalesFigures {
  salesPaise: number;
  billCount: number;
  discountPaise: number;
  cancelledCount: number;
  cancelledPaise: number;
}

interface Comparison {
  range: DateRange;
  /** Whether the last day of `range` counts only up to the current time of day. */
  isUpToCurrentTime: boolean;
  figures: SalesFigures;
}

export function getSalesFigures(database: Database, range: DateRange): SalesFigures {
  const total = getSalesTotal(database, range);
  const [cancelled] = listSales(database, 'cancelled', range);
  return {
    salesPaise: total.amountPaise,
    billCount: total.count,
    discountPaise: total.discountPaise,
    cancelledCount: cancelled?.count ?? 0,
    cancelledPaise: cancelled?.amountPaise ?? 0,
  };
}

/** Like `getSalesFigures`, without the bills of the last day that were saved at or after `endTimeMs`. */
function getFiguresBefore(database: Database, range: DateRange, endTimeMs: number): SalesFigures {
  const figures = getSalesFigures(database, { ...range, endDate: addDays(range.endDate, -1) });
  const isCancelled = isNotNull(billCancellations.id).mapWith(Boolean);
  const lastDayGroups = database.orm
    .select({
      isCancelled,
      billCount: count(),
      totalPaise: sql<number>`sum(${bills.totalPaise})`,
      discountPaise: sql<number>`sum(${bills.discountPaise})`,
    })
    .from(bills)
    .leftJoin(billCancellations, eq(billCancellations.billId, bills.id))
    .where(and(eq(bills.businessDate, range.endDate), lt(bills.createdAt, endTimeMs)))
    .groupBy(isCancelled)
    .all();

  for (const group of lastDayGroups) {
    if (group.isCancelled) {
      figures.cancelledCount += group.billCount;
      figures.cancelledPaise += group.totalPaise;
    } else {
      figures.billCount += group.billCount;
      figures.salesPaise += group.totalPaise;
      figures.discountPaise += group.discountPaise;
    }
  }
  return figures;
}

/** Today is unfinished, so the day that it is compared with counts only the bills saved before `timeMs`'s time of day. */
export function getComparison(
  database: Database,
  period: ReportPeriod,
  today: IsoDate,
  timeMs: number,
): Comparison {
  const currentRange = getPeriodRange(period, today);
  const range = getPreviousRange(period, today);
  const isUpToCurrentTime = currentRange.endDate === today && countDays(range) === countDays(currentRange);
  const endTimeMs = getTimeMsAt(range.endDate, 0) + timeMs - getTimeMsAt(today, 0);
  return {
    range,
    isUpToCurrentTime,
    figures: isUpToCurrentTime
      ? getFiguresBefore(database, range, endTimeMs)
      : getSalesFigures(database, range),
  };
}

/** Rounded to the rupee, as bills are. */
export function getAverageBillPaise({
  salesPaise,
  billCount,
}: Pick<SalesFigures, 'salesPaise' | 'billCount'>): number {
  return billCount === 0 ? 0 : multiplyByRatio(salesPaise, 1, billCount * 100) * 100;
}

export function roundToRupee(paise: number): number {
  return Math.round(paise / 100) * 100;
}

export function getPercent(part: number, whole: number): number {
  return whole === 0 ? 0 : (100 * part) / whole;
}

/** Null when there is nothing to compare with. */
export function getChangePercent(value: number, previousValue: number): number | null {
  return previousValue === 0 ? null : (100 * (value - previousValue)) / previousValue;
}

import { and, between, eq } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import { sumBy } from '@/core/money/arithmetic';
import type { SalesRow } from '@/core/sales/sales-queries';
import { dailyTotals } from '@/core/sales/sales-tables';
import { countDays, listDates, splitByMonth } from '@/core/time/date-ranges';
import { addDays, type DateRange } from '@/core/time/india-time';

const MAX_DAY_POINT_COUNT = 45;
const SINGLE_DAY_POINT_COUNT = 7;
const MIN_HOUR_POINT_COUNT = 6;
const HOURS_PER_DAY = 24;

interface PointTotals {
  amountPaise: number;
  billCount: number;
}

export interface SalesSeries {
  unit: 'day' | 'month';
  points: (PointTotals & { range: DateRange })[];
}

export interface HourPoint extends PointTotals {
  hour: number;
}

/** A point for every day, or every month of a long range. A single day comes with the six days before it. */
export function getSalesSeries({ orm }: Database, reportRange: DateRange): SalesSeries {
  const dayCount = countDays(reportRange);
  const { endDate } = reportRange;
  const startDate = dayCount === 1 ? addDays(endDate, 1 - SINGLE_DAY_POINT_COUNT) : reportRange.startDate;
  const days = orm
    .select({
      date: dailyTotals.businessDate,
      amountPaise: dailyTotals.amountPaise,
      billCount: dailyTotals.count,
    })
    .from(dailyTotals)
    .where(and(eq(dailyTotals.dimension, 'total'), between(dailyTotals.businessDate, startDate, endDate)))
    .all();

  const unit = dayCount > MAX_DAY_POINT_COUNT ? 'month' : 'day';
  const ranges =
    unit === 'month'
      ? splitByMonth({ startDate, endDate })
      : listDates({ startDate, endDate }).map((date) => ({ startDate: date, endDate: date }));
  const points = ranges.map((range) => {
    const rangeDays = days.filter(({ date }) => date >= range.startDate && date <= range.endDate);
    return {
      range,
      amountPaise: sumBy(rangeDays, (day) => day.amountPaise),
      billCount: sumBy(rangeDays, (day) => day.billCount),
    };
  });
  return { unit, points };
}

/** Every hour from the first sale to the last, in the order of a business day that starts at `dayEndMinute`. */
export function listHourPoints(hourRows: SalesRow[], dayEndMinute: number): HourPoint[] {
  const firstHour = Math.ceil(dayEndMinute / 60);
  const points = Array.from({ length: HOURS_PER_DAY }, (_, index) => {
    const hour = (firstHour + index) % HOURS_PER_DAY;
    const row = hourRows.find(({ key }) => key === String(hour));
    return { hour, amountPaise: row?.amountPaise ?? 0, billCount: row?.count ?? 0 };
  });
  const saleIndexes = points.flatMap(({ billCount }, index) => (billCount > 0 ? [index] : []));
  if (saleIndexes.length === 0) return [];

  const startIndex = Math.min(...saleIndexes, HOURS_PER_DAY - MIN_HOUR_POINT_COUNT);
  return points.slice(startIndex, Math.max(Math.max(...saleIndexes) + 1, startIndex + MIN_HOUR_POINT_COUNT));
}

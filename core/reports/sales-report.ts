import { between, count, desc, eq, sql } from 'drizzle-orm';

import { billCancellations, bills } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import { getOutlet } from '@/core/outlet/outlet';
import { getSalesTotal, listSales, type SalesRow } from '@/core/sales/sales-queries';
import type { SalesMeasures } from '@/core/sales/sales-tables';
import type { DateRange } from '@/core/time/india-time';

import { getSalesFigures, type SalesFigures } from './sales-figures';
import { getSalesSeries, type HourPoint, listHourPoints, type SalesSeries } from './sales-series';

interface CancellationGroup {
  reason: string;
  billCount: number;
  amountPaise: number;
}

export interface SalesReport {
  range: DateRange;
  figures: SalesFigures;
  total: SalesMeasures;
  series: SalesSeries;
  hours: HourPoint[];
  paymentModes: SalesRow[];
  orderTypes: SalesRow[];
  mealTimes: SalesRow[];
  items: SalesRow[];
  categories: SalesRow[];
  /** In order of rate. */
  gstRates: SalesRow[];
  cancellations: CancellationGroup[];
}

/** By reason, largest amount first. */
export function listCancellationGroups({ orm }: Database, range: DateRange): CancellationGroup[] {
  const amountPaise = sql<number>`sum(${bills.totalPaise})`;
  return orm
    .select({ reason: billCancellations.reason, billCount: count(), amountPaise })
    .from(billCancellations)
    .innerJoin(bills, eq(bills.id, billCancellations.billId))
    .where(between(billCancellations.businessDate, range.startDate, range.endDate))
    .groupBy(billCancellations.reason)
    .orderBy(desc(amountPaise), billCancellations.reason)
    .all();
}

/** Reads the daily totals and the cancelled bills, so its time does not depend on the number of paid bills. */
export function getSalesReport(database: Database, range: DateRange): SalesReport {
  return {
    range,
    figures: getSalesFigures(database, range),
    total: getSalesTotal(database, range),
    series: getSalesSeries(database, range),
    hours: listHourPoints(listSales(database, 'hour', range), getOutlet(database).dayEndMinute),
    paymentModes: listSales(database, 'paymentMode', range),
    orderTypes: listSales(database, 'orderType', range),
    mealTimes: listSales(database, 'mealTime', range),
    items: listSales(database, 'item', range),
    categories: listSales(database, 'category', range),
    gstRates: listSales(database, 'gstRate', range).sort((a, b) => Number(a.key) - Number(b.key)),
    cancellations: listCancellationGroups(database, range),
  };
}

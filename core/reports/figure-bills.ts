import { and, between, eq, gt, inArray, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { type BillSummaryPage, listBillSummaries } from '@/core/billing/bill-summaries';
import { billCancellations, bills, paymentCorrections } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import { getSalesTotal, listSales } from '@/core/sales/sales-queries';
import { dailyTotals, SALES_DIMENSIONS } from '@/core/sales/sales-tables';
import { getTimeMsAt, MINUTE_MS } from '@/core/time/india-time';

import { listCancellationGroups } from './sales-report';

const HOUR_MS = 60 * MINUTE_MS;
const INDIA_EPOCH_MS = getTimeMsAt('1970-01-01', 0);

export const dateRangeSchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() });

/** Identifies a figure of the report. `key` is as in the daily totals, or a reason for "cancellationReason". */
export const figureSchema = dateRangeSchema.extend({
  dimension: z.enum([...SALES_DIMENSIONS, 'discount', 'cancellationReason']),
  key: z.string().default(''),
});
export type Figure = z.output<typeof figureSchema>;

/** Whether the JSON `array` has an element, named `value`, for which `condition` holds. */
function hasElement(array: SQL, condition: SQL): SQL {
  return sql`exists (select 1 from json_each(${array}) where ${condition})`;
}

function createPaidBillCondition({ dimension, key }: Figure): SQL | undefined {
  switch (dimension) {
    case 'discount':
      return gt(bills.discountPaise, 0);
    case 'orderType':
    case 'mealTime':
      return sql`${bills[dimension]} = ${key}`;
    case 'hour':
      return sql`cast((${bills.createdAt} - ${INDIA_EPOCH_MS}) / ${HOUR_MS} as integer) % 24 = ${Number(key)}`;
    case 'paymentMode':
      return hasElement(
        sql`coalesce(${paymentCorrections.payments}, ${bills.payments})`,
        sql`value ->> 'mode' = ${key}`,
      );
    case 'gstRate':
      return hasElement(sql`${bills.taxGroups}`, sql`value ->> 'gstRate' = ${Number(key)}`);
    case 'item':
      return hasElement(
        sql`${bills.lines}`,
        sql`(value ->> 'itemId') || ':' || coalesce(value ->> 'variationId', '') = ${key}`,
      );
    case 'category':
      return hasElement(sql`${bills.lines}`, sql`value ->> 'categoryId' = ${key}`);
    default:
      return undefined;
  }
}

function createDailyTotalCondition({ dimension, key }: Figure): SQL | undefined {
  if (dimension === 'discount')
    return and(eq(dailyTotals.dimension, 'total'), gt(dailyTotals.discountPaise, 0));
  if (dimension === 'cancellationReason') return eq(dailyTotals.dimension, 'cancelled');
  return and(eq(dailyTotals.dimension, dimension), eq(dailyTotals.key, key));
}

function createBillCondition(figure: Figure): SQL | undefined {
  if (figure.dimension === 'cancelled') return isNotNull(billCancellations.id);
  if (figure.dimension === 'cancellationReason') return eq(billCancellations.reason, figure.key);
  return and(isNull(billCancellations.id), createPaidBillCondition(figure));
}

/** The bills behind `figure`, newest first. It reads only the days that the daily totals show to have some. */
export function listFigureBills(database: Database, figure: Figure, limit: number): BillSummaryPage {
  const dates = database.orm
    .select({ date: dailyTotals.businessDate })
    .from(dailyTotals)
    .where(
      and(
        createDailyTotalCondition(figure),
        between(dailyTotals.businessDate, figure.startDate, figure.endDate),
      ),
    );
  return listBillSummaries(
    database,
    and(inArray(bills.businessDate, dates), createBillCondition(figure)),
    limit,
  );
}

/** The figure's amount, with its number of bills or the quantity sold. Discounts have no count. */
export function getFigureTotal(
  database: Database,
  figure: Figure,
): { amountPaise: number; count: number | null } {
  const { dimension, key } = figure;
  if (dimension === 'discount')
    return { amountPaise: getSalesTotal(database, figure).discountPaise, count: null };
  if (dimension === 'cancellationReason') {
    const group = listCancellationGroups(database, figure).find(({ reason }) => reason === key);
    return { amountPaise: group?.amountPaise ?? 0, count: group?.billCount ?? 0 };
  }
  const row = listSales(database, dimension, figure).find((candidate) => candidate.key === key);
  return { amountPaise: row?.amountPaise ?? 0, count: row?.count ?? 0 };
}

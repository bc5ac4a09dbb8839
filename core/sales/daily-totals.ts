import { and, eq, inArray, sql } from 'drizzle-orm';

import { type BillDetail, getCurrentPayments, listBillDetails } from '@/core/billing/bill-queries';
import { type Bill, type BillLine, bills } from '@/core/billing/bill-tables';
import { getTaxPaise } from '@/core/billing/calculate-bill';
import type { Database } from '@/core/database/database';
import { defineUpsert, getInsertedValue } from '@/core/database/prepared-query';
import type { LocalizedName } from '@/core/locale/language';
import { sumBy } from '@/core/money/arithmetic';
import { getLineNames } from '@/core/orders/line-name';
import { getIndiaWallClock, type IsoDate } from '@/core/time/india-time';

import {
  type DailyTotal,
  dailyTotals,
  mapMeasures,
  MEASURE_NAMES,
  SALES_DIMENSIONS,
  type SalesDimension,
  type SalesMeasures,
  ZERO_MEASURES,
} from './sales-tables';

const addToDailyTotal = defineUpsert(
  dailyTotals,
  [dailyTotals.dimension, dailyTotals.businessDate, dailyTotals.key],
  mapMeasures((name) => sql`${dailyTotals[name]} + ${getInsertedValue(dailyTotals[name])}`),
);

function getLineMeasures(line: BillLine): SalesMeasures {
  const { quantity, discountPaise, taxablePaise, cgstPaise, sgstPaise, igstPaise, foodCostPaise } = line;
  return {
    count: quantity,
    amountPaise: taxablePaise + getTaxPaise(line),
    discountPaise,
    taxablePaise,
    cgstPaise,
    sgstPaise,
    igstPaise,
    foodCostPaise: foodCostPaise ?? 0,
    costedTaxablePaise: foodCostPaise === null ? 0 : taxablePaise,
  };
}

function sumBills(businessDate: IsoDate, details: BillDetail[]): DailyTotal[] {
  const rowsByKey = new Map<string, DailyTotal>();

  function addMeasures(
    dimension: SalesDimension,
    key: string,
    measures: Partial<SalesMeasures>,
    names: LocalizedName | null = null,
  ): void {
    const row = rowsByKey.get(`${dimension}:${key}`) ?? {
      dimension,
      businessDate,
      key,
      names,
      ...ZERO_MEASURES,
    };
    rowsByKey.set(`${dimension}:${key}`, row);
    row.names = names;
    for (const name of MEASURE_NAMES) row[name] += measures[name] ?? 0;
  }

  for (const detail of details) {
    const { bill } = detail;
    const billMeasures = { count: 1, amountPaise: bill.totalPaise };
    if (detail.cancellation) {
      addMeasures('cancelled', '', billMeasures);
      continue;
    }

    const lineMeasures = bill.lines.map(getLineMeasures);
    addMeasures('total', '', {
      ...mapMeasures((name) => sumBy(lineMeasures, (line) => line[name])),
      ...billMeasures,
    });
    addMeasures('orderType', bill.orderType, billMeasures);
    addMeasures('mealTime', bill.mealTime, billMeasures);
    addMeasures('hour', String(getIndiaWallClock(bill.createdAt).hour()), billMeasures);
    for (const { mode, amountPaise } of getCurrentPayments(detail)) {
      addMeasures('paymentMode', mode, { count: 1, amountPaise });
    }
    for (const group of bill.taxGroups) {
      addMeasures('gstRate', String(group.gstRate), {
        ...group,
        count: 1,
        amountPaise: group.taxablePaise + getTaxPaise(group),
      });
    }
    for (const line of bill.lines) {
      const measures = getLineMeasures(line);
      addMeasures('item', `${line.itemId}:${line.variationId ?? ''}`, measures, getLineNames(line));
      addMeasures('category', line.categoryId, measures, line.categoryNames);
    }
  }
  return [...rowsByKey.values()];
}

function addRows(database: Database, rows: DailyTotal[]): void {
  for (const row of rows) addToDailyTotal(database, row);
}

/** Call it once, in the transaction that saves `bill`. */
export function addBillToDailyTotals(database: Database, bill: Bill): void {
  addRows(database, sumBills(bill.businessDate, [{ bill, cancellation: null, correction: null }]));
}

/** Recomputes one day from its bills. Call it after a cancellation, a correction or a pull that touches the day. */
export function rebuildDailyTotals(database: Database, businessDate: IsoDate): void {
  database.runTransaction(() => {
    database.orm
      .delete(dailyTotals)
      .where(
        and(inArray(dailyTotals.dimension, SALES_DIMENSIONS), eq(dailyTotals.businessDate, businessDate)),
      )
      .run();
    addRows(
      database,
      sumBills(businessDate, listBillDetails(database, eq(bills.businessDate, businessDate))),
    );
  });
}

import { and, between, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import type { LocalizedName } from '@/core/locale/language';
import type { DateRange, IsoDate } from '@/core/time/india-time';

import {
  dailyTotals,
  mapMeasures,
  type SalesDimension,
  type SalesMeasures,
  ZERO_MEASURES,
} from './sales-tables';

export interface SalesRow extends SalesMeasures {
  key: string;
  names: LocalizedName | null;
  lastDate: IsoDate;
}

const MEASURE_SUMS = mapMeasures((name) => sql<number>`sum(${dailyTotals[name]})`);

/** One row per key of `dimension` over the business dates of `range`, largest amount first. */
export function listSales({ orm }: Database, dimension: SalesDimension, range: DateRange): SalesRow[] {
  return (
    orm
      // SQLite takes the bare column `names` from the row that has the max(), which gives the latest name.
      .select({
        key: dailyTotals.key,
        names: dailyTotals.names,
        lastDate: sql<IsoDate>`max(${dailyTotals.businessDate})`,
        ...MEASURE_SUMS,
      })
      .from(dailyTotals)
      .where(
        and(
          eq(dailyTotals.dimension, dimension),
          between(dailyTotals.businessDate, range.startDate, range.endDate),
        ),
      )
      .groupBy(dailyTotals.key)
      .orderBy(desc(MEASURE_SUMS.amountPaise), dailyTotals.key)
      .all()
  );
}

/** The totals of the paid bills in `range`. */
export function getSalesTotal(database: Database, range: DateRange): SalesMeasures {
  return listSales(database, 'total', range)[0] ?? ZERO_MEASURES;
}

import { desc, eq } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import type { IsoDate } from '@/core/time/india-time';

import { stockDays, type StockMovement } from './inventory-tables';
import { applyMovement, EMPTY_BALANCE } from './movements';

export interface HistoryMovement extends StockMovement {
  /** Signed. For a count, the difference from the quantity on record. */
  changeMilli: number;
  balanceMilli: number;
}

interface HistoryDay {
  date: IsoDate;
  movements: HistoryMovement[];
}

/** The latest `dayCount` days on which the stock item moved. Days and movements are newest first. */
export function listStockHistory(
  { orm }: Database,
  stockItemId: string,
  dayCount: number,
): { days: HistoryDay[]; hasMore: boolean } {
  const rows = orm
    .select()
    .from(stockDays)
    .where(eq(stockDays.stockItemId, stockItemId))
    .orderBy(desc(stockDays.date))
    .limit(dayCount + 1)
    .all();

  const days = rows.slice(0, dayCount).map(({ date, movements }, index) => {
    let balance = rows[index + 1] ?? EMPTY_BALANCE;
    const historyMovements = movements.map((movement) => {
      const previousMilli = balance.quantityMilli;
      balance = applyMovement(balance, movement);
      return {
        ...movement,
        changeMilli: balance.quantityMilli - previousMilli,
        balanceMilli: balance.quantityMilli,
      };
    });
    return { date, movements: historyMovements.reverse() };
  });
  return { days, hasMore: rows.length > dayCount };
}

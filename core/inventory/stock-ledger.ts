import { and, eq, gte, sql } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import {
  definePreparedQuery,
  defineUpsert,
  getInsertedValue,
  isInJsonArray,
} from '@/core/database/prepared-query';
import type { IsoDate } from '@/core/time/india-time';

import { collectMovements } from './collect-movements';
import {
  type StockBalance,
  stockBalances,
  type StockDay,
  stockDays,
  type StockMovement,
} from './inventory-tables';
import { applyMovement, EMPTY_BALANCE, normalizeMovements } from './movements';

type DayMovements = Pick<StockDay, 'stockItemId' | 'date' | 'movements'>;

const upsertStockDay = defineUpsert(stockDays, [stockDays.stockItemId, stockDays.date]);

function deleteStockDay({ orm }: Database, stockItemId: string, date: IsoDate): void {
  orm
    .delete(stockDays)
    .where(and(eq(stockDays.stockItemId, stockItemId), eq(stockDays.date, date)))
    .run();
}

const getOpeningBalancesQuery = definePreparedQuery((orm) => {
  const { stockItemId, quantityMilli, averageCostPaise } = stockDays;
  return orm
    .select({ stockItemId, quantityMilli, averageCostPaise })
    .from(stockDays)
    .where(
      sql`rowid in (
        select (select rowid from ${stockDays} where stock_item_id = ids.value and date < ${sql.placeholder('date')}
                order by date desc limit 1)
        from json_each(${sql.placeholder('idsJson')}) as ids)`,
    )
    .prepare();
});

/** Each stock item's balance at the start of `date`. One with no earlier movement is absent. */
function getOpeningBalances(
  database: Database,
  stockItemIds: string[],
  date: IsoDate,
): Map<string, StockBalance> {
  const rows = getOpeningBalancesQuery(database).all({ date, idsJson: JSON.stringify(stockItemIds) });
  return new Map(rows.map(({ stockItemId, ...balance }) => [stockItemId, balance]));
}

// SQLite needs a WHERE clause between a join and ON CONFLICT.
const getCopyLatestBalancesQuery = definePreparedQuery((orm) =>
  orm
    .insert(stockBalances)
    .select(
      sql`select ids.value, coalesce(latest.quantity_milli, 0), latest.average_cost_paise
        from json_each(${sql.placeholder('idsJson')}) as ids
        left join ${stockDays} as latest on latest.rowid = (
          select rowid from ${stockDays} where stock_item_id = ids.value order by date desc limit 1)
        where true`,
    )
    .onConflictDoUpdate({
      target: stockBalances.stockItemId,
      set: {
        quantityMilli: getInsertedValue(stockBalances.quantityMilli),
        averageCostPaise: getInsertedValue(stockBalances.averageCostPaise),
      },
    })
    .prepare(),
);

const getDaysFromDateQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(stockDays)
    .where(and(isInJsonArray(stockDays.stockItemId, 'idsJson'), gte(stockDays.date, sql.placeholder('date'))))
    .orderBy(stockDays.stockItemId, stockDays.date)
    .prepare(),
);

/** Stores `days` with their closing balances. The days of each stock item are consecutive, from the first date. */
export function storeDays(database: Database, days: DayMovements[]): void {
  if (!days[0]) return;
  const stockItemIds = [...new Set(days.map((day) => day.stockItemId))];
  const balances = getOpeningBalances(database, stockItemIds, days[0].date);

  for (const { stockItemId, date, movements: unsortedMovements } of days) {
    const movements = normalizeMovements(unsortedMovements);
    const balance = movements.reduce(applyMovement, balances.get(stockItemId) ?? EMPTY_BALANCE);
    balances.set(stockItemId, balance);
    if (movements.length > 0) upsertStockDay(database, { stockItemId, date, movements, ...balance });
    else deleteStockDay(database, stockItemId, date);
  }
  getCopyLatestBalancesQuery(database).run({ idsJson: JSON.stringify(stockItemIds) });
}

/** Replaces the movements of `stockItemIds` on `date`, and carries the new balances through their later days. */
export function updateDay(
  database: Database,
  date: IsoDate,
  stockItemIds: string[],
  getMovements: (stockItemId: string, storedMovements: StockMovement[]) => StockMovement[],
): void {
  const storedDays = getDaysFromDateQuery(database).all({ date, idsJson: JSON.stringify(stockItemIds) });
  const updatedDays = stockItemIds.map((stockItemId) => {
    const storedDay = storedDays.find((day) => day.stockItemId === stockItemId && day.date === date);
    return { stockItemId, date, movements: getMovements(stockItemId, storedDay?.movements ?? []) };
  });
  storeDays(database, [...updatedDays, ...storedDays.filter((day) => day.date !== date)]);
}

/** Reads the day's records again, because a movement other than a sale can split a summed run of sales. */
export function rebuildDay(database: Database, date: IsoDate, stockItemIds: string[]): void {
  const movementsById = collectMovements(database, date);
  updateDay(database, date, stockItemIds, (stockItemId) => movementsById.get(stockItemId) ?? []);
}

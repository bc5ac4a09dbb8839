import { eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import { definePreparedQuery, isInJsonArray } from '@/core/database/prepared-query';
import { sumBy } from '@/core/money/arithmetic';

import { type StockBalance, stockBalances, type StockItem, stockItems } from './inventory-tables';
import { calculateValuePaise } from './quantity';

export type StockLevel = StockItem & StockBalance;
export type StockStatus = 'normal' | 'low' | 'negative';

function defineStockLevelsQuery(
  condition?: SQL,
): (database: Database, values?: Record<string, string>) => StockLevel[] {
  const { id, name, unit, lowStockMilli } = stockItems;
  const getQuery = definePreparedQuery((orm) =>
    orm
      .select({
        id,
        name,
        unit,
        lowStockMilli,
        quantityMilli: sql<number>`coalesce(${stockBalances.quantityMilli}, 0)`,
        averageCostPaise: stockBalances.averageCostPaise,
      })
      .from(stockItems)
      .leftJoin(stockBalances, eq(stockBalances.stockItemId, id))
      .where(condition)
      .orderBy(sql`${name} collate nocase`, id)
      .prepare(),
  );
  return (database, values) => getQuery(database).all(values);
}

const selectAll = defineStockLevelsQuery();
const selectByIds = defineStockLevelsQuery(isInJsonArray(stockItems.id, 'idsJson'));

/** Every stock item with its current balance, by name. */
export function listStockLevels(database: Database): StockLevel[] {
  return selectAll(database);
}

export function findStockLevel(database: Database, stockItemId: string): StockLevel | undefined {
  return getStockLevelsById(database, [stockItemId]).get(stockItemId);
}

export function indexStockLevels(levels: StockLevel[]): Map<string, StockLevel> {
  return new Map(levels.map((level) => [level.id, level]));
}

/** A deleted stock item is absent. */
export function getStockLevelsById(database: Database, stockItemIds: string[]): Map<string, StockLevel> {
  return indexStockLevels(selectByIds(database, { idsJson: JSON.stringify(stockItemIds) }));
}

export function getStockStatus({ quantityMilli, lowStockMilli }: StockLevel): StockStatus {
  if (quantityMilli < 0) return 'negative';
  return lowStockMilli !== null && quantityMilli <= lowStockMilli ? 'low' : 'normal';
}

/** Includes negative stock. */
export function countLowStockItems(database: Database): number {
  return listStockLevels(database).filter((level) => getStockStatus(level) !== 'normal').length;
}

/** Negative stock has no value. */
export function getStockValuePaise({ quantityMilli, averageCostPaise }: StockBalance): number {
  return Math.round(calculateValuePaise(Math.max(quantityMilli, 0), averageCostPaise));
}

export function sumStockValuePaise(levels: StockBalance[]): number {
  return sumBy(levels, getStockValuePaise);
}

import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { type StockDay, stockDays, type StockUnit } from '@/core/inventory/inventory-tables';
import { saveRecipe } from '@/core/inventory/recipes';
import { createStockItem } from '@/core/inventory/stock-items';

import { ITEMS } from './small-outlet';

/** Creates a stock item with `quantity` units at `costRupees` each. Returns its id. */
export function createStock(
  context: AccountContext,
  name: string,
  quantity: number,
  costRupees: number,
  unit: StockUnit = 'kg',
): string {
  const openingStock =
    quantity > 0 ? { quantityMilli: quantity * 1000, unitCostPaise: costRupees * 100 } : null;
  return createStockItem(context, { name, unit, openingStock });
}

/** `quantities` holds thousandths by stock item id. */
export function createRecipe(
  context: AccountContext,
  itemId: string,
  quantities: Record<string, number>,
  variationId: string | null = null,
): void {
  const lines = Object.entries(quantities).map(([stockItemId, quantityMilli]) => ({
    stockItemId,
    quantityMilli,
  }));
  saveRecipe(context, { itemId, variationId }, lines);
}

/** 10 kg of rice at ₹50, of which the small outlet's idli uses 60 g. Returns the stock item's id. */
export function createIdliRice(context: AccountContext): string {
  const riceId = createStock(context, 'Rice', 10, 50);
  createRecipe(context, ITEMS.idli.id, { [riceId]: 60 });
  return riceId;
}

export function dumpStockDays({ orm }: Database): StockDay[] {
  return orm.select().from(stockDays).orderBy(stockDays.stockItemId, stockDays.date).all();
}

import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { deleteRecord, getRecord, putRecord } from '@/core/database/records';
import { getNameKey } from '@/core/menu/name-key';

import { type StockItem, stockItems } from './inventory-tables';
import { addPurchase, type PurchaseInput } from './stock-entries';

export interface StockItemInput extends Pick<StockItem, 'name' | 'unit'> {
  lowStockMilli?: number | null;
  openingStock?: PurchaseInput | null;
}

/** Returns the stock item's id. */
export function createStockItem(context: AccountContext, input: StockItemInput): string {
  const { name, unit, lowStockMilli = null, openingStock } = input;
  return context.database.runTransaction(() => {
    const id = context.services.cryptography.createUuid();
    putRecord(context, stockItems, { id, name, unit, lowStockMilli });
    if (openingStock) addPurchase(context, id, { ...openingStock, kind: 'opening' });
    return id;
  });
}

export function updateStockItem(
  context: AccountContext,
  stockItemId: string,
  { name, lowStockMilli }: Pick<StockItem, 'name' | 'lowStockMilli'>,
): void {
  putRecord(context, stockItems, {
    ...getRecord(context.database, stockItems, stockItemId),
    name,
    lowStockMilli,
  });
}

/** Recipes ignore the line of a deleted stock item, so this overwrites no recipe that another phone is editing. */
export function deleteStockItem(context: AccountContext, stockItemId: string): void {
  deleteRecord(context, stockItems, stockItemId);
}

export function isStockNameTaken({ orm }: Database, name: string, ownId?: string): boolean {
  const matches = orm
    .select()
    .from(stockItems)
    .all()
    .filter((item) => getNameKey(item.name) === getNameKey(name));
  // Two phones can each create the same name. Both records must stay editable.
  return matches.length > 0 && !matches.some(({ id }) => id === ownId);
}

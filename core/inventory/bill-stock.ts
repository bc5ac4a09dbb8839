import type { Bill, BillLine } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import { getSyncProgress } from '@/core/sync/sync-progress';
import { getIndiaDate } from '@/core/time/india-time';

import { createSale, sumStockUsed } from './collect-movements';
import { calculateFoodCostPaise, getIngredients, hasUnknownCost, loadRecipeIndex } from './recipes';
import { rebuildDay, updateDay } from './stock-ledger';

/**
 * Adds to each line the stock that its recipe uses, and its cost at the current averages. A bill never changes,
 * so it records no cost when an average is unknown, or provisional because purchases are still being restored.
 */
export function addStockUsage(
  database: Database,
  lines: Omit<BillLine, 'stockUsed' | 'foodCostPaise'>[],
): BillLine[] {
  const index = loadRecipeIndex(database, lines);
  const isRestoring = index.size > 0 && getSyncProgress(database).restoreStage === 'history';
  return lines.map((line) => {
    const ingredients = getIngredients(index, line);
    const servingCostPaise =
      isRestoring || hasUnknownCost(ingredients) ? null : calculateFoodCostPaise(ingredients);
    return {
      ...line,
      stockUsed: ingredients.map(({ stockLevel, quantityMilli }) => ({
        stockItemId: stockLevel.id,
        quantityMilli: quantityMilli * line.quantity,
      })),
      foodCostPaise: servingCostPaise === null ? null : Math.round(servingCostPaise * line.quantity),
    };
  });
}

/** Call it once, in the transaction that saves `bill`. It reads no other bill. */
export function deductBillStock(database: Database, bill: Bill): void {
  const quantities = sumStockUsed(bill.lines);
  if (quantities.size === 0) return;
  updateDay(database, bill.invoiceDate, [...quantities.keys()], (stockItemId, movements) => [
    ...movements,
    createSale(bill.createdAt, quantities.get(stockItemId) ?? 0),
  ]);
}

/** Call it in the transaction that cancels `bill`, after the cancellation is written. Wasted food returns nothing. */
export function returnBillStock(database: Database, bill: Bill, cancelledAt: number): void {
  const stockItemIds = [...sumStockUsed(bill.lines).keys()];
  if (stockItemIds.length > 0) rebuildDay(database, getIndiaDate(cancelledAt), stockItemIds);
}

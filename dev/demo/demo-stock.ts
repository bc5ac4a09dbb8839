import type { AccountContext } from '@/core/database/account-context';
import { MILLI_PER_UNIT } from '@/core/inventory/quantity';
import { saveRecipe } from '@/core/inventory/recipes';
import { addAdjustment, addPurchase } from '@/core/inventory/stock-entries';
import { createStockItem } from '@/core/inventory/stock-items';
import { listStockLevels } from '@/core/inventory/stock-levels';
import { listMenuItems } from '@/core/menu/menu-queries';
import { addDays, getIndiaDate, getTimeMsAt, type IsoDate, parseIsoDate } from '@/core/time/india-time';

import { DEMO_RECIPES, DEMO_STOCK, type DemoStockName } from './demo-recipes';
import { createContextAt, type DemoRandom } from './demo-support';

const DELIVERY_MINUTE = 6 * 60 + 20;

/** Thousandths that yesterday's count found. Nothing is bought after it, so two run low and milk goes negative. */
const FINAL_COUNTS: Partial<Record<DemoStockName, number>> = { Ghee: 950, 'Coffee powder': 480, Milk: 300 };

/** Creates the stock items and the recipes. Call it after the menu exists and before the first bill. */
export function seedDemoStock(context: AccountContext): void {
  const idsByName = new Map<string, string>();
  for (const [name, { unit, lowLevel }] of Object.entries(DEMO_STOCK)) {
    idsByName.set(
      name,
      createStockItem(context, { name, unit, lowStockMilli: lowLevel && lowLevel * MILLI_PER_UNIT }),
    );
  }

  const items = listMenuItems(context.database);
  for (const [dishName, quantities] of Object.entries(DEMO_RECIPES)) {
    const [itemName, variationName] = dishName.split('/');
    const item = items.find(({ names }) => names.en === itemName);
    if (!item) throw new Error(`the demo menu has no item named ${itemName}`);
    saveRecipe(
      context,
      {
        itemId: item.id,
        variationId: item.variations.find(({ names }) => names.en === variationName)?.id ?? null,
      },
      Object.entries(quantities).map(([name, quantityMilli]) => ({
        stockItemId: idsByName.get(name) as string,
        quantityMilli,
      })),
    );
  }
}

/** Records the morning's purchases, wastage and counts. Call it for each `date` in order, before its bills. */
export function seedDemoStockDay(context: AccountContext, random: DemoRandom, date: IsoDate): void {
  const nowMs = context.services.clock.getTimeMs();
  const yesterday = addDays(getIndiaDate(nowMs), -1);
  const morning = createContextAt(context, Math.min(getTimeMsAt(date, DELIVERY_MINUTE), nowMs));

  for (const { id, name, quantityMilli, averageCostPaise } of listStockLevels(context.database)) {
    const { cost, purchaseQuantity } = DEMO_STOCK[name as DemoStockName];
    const purchaseMilli = purchaseQuantity * MILLI_PER_UNIT;
    const finalCountMilli = FINAL_COUNTS[name as DemoStockName];
    const isRunningOut = finalCountMilli !== undefined && date >= yesterday;

    if (averageCostPaise === null) {
      addPurchase(morning, id, { kind: 'opening', quantityMilli: purchaseMilli, unitCostPaise: cost * 100 });
    } else if (quantityMilli <= purchaseMilli / 2 && !isRunningOut) {
      const unitCostPaise = Math.round(cost * (0.93 + random() * 0.14)) * 100;
      addPurchase(morning, id, { quantityMilli: purchaseMilli, unitCostPaise });
    } else if (name === 'Vegetables' && random() < 0.3) {
      addAdjustment(morning, id, { kind: 'wastage', quantityMilli: 600, note: 'Spoiled overnight' });
    } else if (name === 'Rice' && parseIsoDate(date).day() === 2) {
      addAdjustment(morning, id, { kind: 'count', quantityMilli: Math.floor(quantityMilli / 500) * 500 });
    }
    if (isRunningOut && date === yesterday)
      addAdjustment(morning, id, { kind: 'count', quantityMilli: finalCountMilli });
  }
}

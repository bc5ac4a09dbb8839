import { getTaxMode } from '@/core/billing/bill-draft';
import { calculateBill } from '@/core/billing/calculate-bill';
import type { Database } from '@/core/database/database';
import type { LocalizedName } from '@/core/locale/language';
import { findMenuItem, listActiveMenu } from '@/core/menu/menu-queries';
import type { MenuItem } from '@/core/menu/menu-tables';
import { getLineNames } from '@/core/orders/line-name';
import { getOutlet } from '@/core/outlet/outlet';

import {
  calculateFoodCostPaise,
  type DishKey,
  getIngredients,
  hasUnknownCost,
  type Ingredient,
  loadRecipeIndex,
} from './recipes';

/** What a customer can order: an item without variations, or one variation of an item. */
export interface Dish extends DishKey {
  names: LocalizedName;
  /** Without GST. */
  netPricePaise: number;
  ingredients: Ingredient[];
}

export interface DishMargin {
  foodCostPaise: number;
  marginPaise: number;
  /** Null for a dish that is free. */
  marginPercent: number | null;
  /** Whether an ingredient has no purchase yet, and so counts as costing nothing. */
  hasUnknownCost: boolean;
}

/** Null without a recipe. */
export function calculateMargin({
  netPricePaise,
  ingredients,
}: Pick<Dish, 'netPricePaise' | 'ingredients'>): DishMargin | null {
  const exactCostPaise = calculateFoodCostPaise(ingredients);
  if (exactCostPaise === null) return null;
  const foodCostPaise = Math.round(exactCostPaise);
  const marginPaise = netPricePaise - foodCostPaise;
  return {
    foodCostPaise,
    marginPaise,
    marginPercent: netPricePaise > 0 ? (100 * marginPaise) / netPricePaise : null,
    hasUnknownCost: hasUnknownCost(ingredients),
  };
}

function createDishes(database: Database, items: MenuItem[]): Dish[] {
  const taxMode = getTaxMode(getOutlet(database));
  const dishes = items.flatMap((item) =>
    (item.pricePaise === null
      ? item.variations
      : [{ id: null, names: null, pricePaise: item.pricePaise }]
    ).map((variation) => ({
      itemId: item.id,
      variationId: variation.id,
      names: getLineNames({ names: item.names, variationNames: variation.names }),
      netPricePaise: calculateBill({
        lines: [{ unitPricePaise: variation.pricePaise, quantity: 1, gstRate: item.gstRate }],
        discount: null,
        taxMode,
        isInterState: false,
      }).taxablePaise,
    })),
  );
  const index = loadRecipeIndex(database, dishes);
  return dishes.map((dish) => ({ ...dish, ingredients: getIngredients(index, dish) }));
}

/** Empty for a deleted item. */
export function listItemDishes(database: Database, itemId: string): Dish[] {
  const item = findMenuItem(database, itemId);
  return item ? createDishes(database, [item]) : [];
}

/** The menu's dishes, lowest margin first. Those without a recipe come last, in menu order. */
export function listDishesByMargin(database: Database): Dish[] {
  function getSortKey(dish: Dish): number {
    const margin = calculateMargin(dish);
    return margin ? (margin.marginPercent ?? Number.MIN_SAFE_INTEGER) : Number.MAX_SAFE_INTEGER;
  }
  return createDishes(database, listActiveMenu(database).items)
    .map((dish) => ({ dish, sortKey: getSortKey(dish) }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ dish }) => dish);
}

export function listDishesUsing(database: Database, stockItemId: string): Dish[] {
  return createDishes(database, listActiveMenu(database).items).filter(({ ingredients }) =>
    ingredients.some(({ stockLevel }) => stockLevel.id === stockItemId),
  );
}

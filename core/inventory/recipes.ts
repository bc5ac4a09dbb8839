import type { StockUsage } from '@/core/billing/bill-tables';
import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { definePreparedQuery, isInJsonArray } from '@/core/database/prepared-query';
import { deleteRecord, findRecord, putRecord } from '@/core/database/records';
import { sumBy } from '@/core/money/arithmetic';

import { recipes } from './inventory-tables';
import { assertQuantityMilli, calculateValuePaise } from './quantity';
import { getStockLevelsById, type StockLevel } from './stock-levels';

/** A menu item, or one of its variations. */
export interface DishKey {
  itemId: string;
  variationId: string | null;
}

export interface Ingredient {
  stockLevel: StockLevel;
  /** For one serving. */
  quantityMilli: number;
}

/** Recipes by id, without the lines of deleted stock items. */
type RecipeIndex = Map<string, Ingredient[]>;

function getRecipeId({ itemId, variationId }: DishKey): string {
  return `recipe:${itemId}:${variationId ?? ''}`;
}

const getRecipesQuery = definePreparedQuery((orm) =>
  orm.select().from(recipes).where(isInJsonArray(recipes.id, 'idsJson')).prepare(),
);

/** Loads the recipes that can apply to `dishes`. */
export function loadRecipeIndex(database: Database, dishes: DishKey[]): RecipeIndex {
  const ids = new Set(
    dishes.flatMap((dish) => [getRecipeId(dish), getRecipeId({ ...dish, variationId: null })]),
  );
  const rows = getRecipesQuery(database).all({ idsJson: JSON.stringify([...ids]) });
  if (rows.length === 0) return new Map();

  const stockItemIds = new Set(rows.flatMap(({ lines }) => lines.map((line) => line.stockItemId)));
  const levelsById = getStockLevelsById(database, [...stockItemIds]);
  return new Map(
    rows.map(({ id, lines }) => [
      id,
      lines.flatMap(({ stockItemId, quantityMilli }) => {
        const stockLevel = levelsById.get(stockItemId);
        return stockLevel ? { stockLevel, quantityMilli } : [];
      }),
    ]),
  );
}

export function getOwnIngredients(index: RecipeIndex, dish: DishKey): Ingredient[] {
  return index.get(getRecipeId(dish)) ?? [];
}

/** A variation's own recipe replaces the item's. Empty when `dish` has neither. */
export function getIngredients(index: RecipeIndex, dish: DishKey): Ingredient[] {
  const ownIngredients = getOwnIngredients(index, dish);
  return ownIngredients.length > 0
    ? ownIngredients
    : getOwnIngredients(index, { ...dish, variationId: null });
}

export function hasUnknownCost(ingredients: Ingredient[]): boolean {
  return ingredients.some(({ stockLevel }) => stockLevel.averageCostPaise === null);
}

/** For one serving, unrounded. Null without ingredients. */
export function calculateFoodCostPaise(ingredients: Ingredient[]): number | null {
  if (ingredients.length === 0) return null;
  return sumBy(ingredients, ({ stockLevel, quantityMilli }) =>
    calculateValuePaise(quantityMilli, stockLevel.averageCostPaise),
  );
}

/** Empty `lines` remove the recipe. */
export function saveRecipe(context: AccountContext, dish: DishKey, lines: StockUsage[]): void {
  for (const { quantityMilli } of lines) assertQuantityMilli(quantityMilli, 1);
  const id = getRecipeId(dish);
  if (lines.length > 0) putRecord(context, recipes, { id, lines });
  else if (findRecord(context.database, recipes, id)) deleteRecord(context, recipes, id);
}

import type { Database } from '@/core/database/database';
import {
  type RecipeFormValues,
  recipeLineSchema,
  type RecipeLineValues,
} from '@/core/inventory/inventory-schemas';
import { formatQuantity, MILLI_PER_UNIT, SUBUNITS } from '@/core/inventory/quantity';
import { getOwnIngredients, type Ingredient, loadRecipeIndex } from '@/core/inventory/recipes';
import type { StockLevel } from '@/core/inventory/stock-levels';
import type { MenuItem } from '@/core/menu/menu-tables';

export function createEmptyLine({ id, unit }: StockLevel): RecipeLineValues {
  return { stockItemId: id, quantity: '', isInSubunit: unit in SUBUNITS };
}

function createStoredLine({ stockLevel, quantityMilli }: Ingredient): RecipeLineValues {
  const isInSubunit = stockLevel.unit in SUBUNITS && quantityMilli < MILLI_PER_UNIT;
  const quantity = isInSubunit ? String(quantityMilli) : formatQuantity(quantityMilli);
  return { stockItemId: stockLevel.id, quantity, isInSubunit };
}

export function createRecipeFormValues(database: Database, item: MenuItem): RecipeFormValues {
  const keys = [null, ...item.variations.map(({ id }) => id)].map((variationId) => ({
    itemId: item.id,
    variationId,
  }));
  const index = loadRecipeIndex(database, keys);
  return {
    recipes: keys.map((key) => ({
      variationId: key.variationId,
      lines: getOwnIngredients(index, key).map(createStoredLine),
    })),
  };
}

/** Omits the lines whose quantity is not valid yet. */
export function parseIngredients(
  lines: RecipeLineValues[],
  levelsById: Map<string, StockLevel>,
): Ingredient[] {
  return lines.flatMap((line) => {
    const stockLevel = levelsById.get(line.stockItemId);
    const { data } = recipeLineSchema.safeParse(line);
    return stockLevel && data ? { stockLevel, quantityMilli: data.quantityMilli } : [];
  });
}

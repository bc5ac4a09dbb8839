import { type ReactElement, useState } from 'react';

import type { DishKey } from '@/core/inventory/recipes';
import { findMenuItem } from '@/core/menu/menu-queries';
import { useAccountContext } from '@/presentation/database/account-context';

import { MissingItemScreen } from '../missing-item-screen';
import { RecipeForm } from './recipe-form';
import { createRecipeFormValues } from './recipe-form-values';

export function RecipeScreen({ itemId, variationId }: DishKey): ReactElement {
  const { database } = useAccountContext();
  // Read once, so that a pull does not replace the form while it is on screen.
  const [stored] = useState(() => {
    const item = findMenuItem(database, itemId);
    return item && { item, initialValues: createRecipeFormValues(database, item) };
  });
  if (!stored) return <MissingItemScreen />;

  // A variation without a recipe of its own opens the item's.
  const ownIndex = stored.initialValues.recipes.findIndex(
    (recipe) => recipe.variationId === variationId && recipe.lines.length > 0,
  );
  return <RecipeForm {...stored} initialIndex={Math.max(ownIndex, 0)} />;
}

import type { AccountContext } from '@/core/database/account-context';

import { saveCategory } from '../category-commands';
import { translateName } from '../dictionary/translate-name';
import { restoreMenuItem, saveMenuItem } from '../item-commands';
import { listActiveCategories } from '../menu-queries';
import { getNameKey } from '../name-key';
import type { ImportedItem } from './imported-menu';
import { type PlannedItem, planMenuImport } from './plan-import';

/** Adds and updates items in one transaction, and never removes any. Returns the plan that it applied. */
export function importMenu(context: AccountContext, importedItems: ImportedItem[]): PlannedItem[] {
  const { database } = context;
  return database.runTransaction(() => {
    const plan = planMenuImport(database, importedItems);
    const categoryIdsByKey = new Map(
      listActiveCategories(database).map(({ id, names }) => [getNameKey(names.en), id]),
    );

    function findOrCreateCategory(name: string): string {
      const id =
        categoryIdsByKey.get(getNameKey(name)) ?? saveCategory(context, { names: translateName(name) });
      categoryIdsByKey.set(getNameKey(name), id);
      return id;
    }

    for (const { categoryName, fields, stored, changes } of plan) {
      if (stored && changes.length === 0) continue;
      // An item leaves an archived category, because restoring that would bring back its other items too.
      const keepsCategory = stored && !changes.includes('category') && !stored.category?.isArchived;
      const categoryId = keepsCategory
        ? stored.item.categoryId
        : findOrCreateCategory(categoryName as string);
      const itemId = saveMenuItem(context, { ...fields, categoryId });
      if (stored?.item.isArchived) restoreMenuItem(context, itemId);
    }
    return plan;
  });
}

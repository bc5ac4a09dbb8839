import type { AccountContext } from '@/core/database/account-context';
import { deleteRecord, findRecord, getRecord, putRecord } from '@/core/database/records';
import type { LocalizedName } from '@/core/locale/language';

import { getNextCategorySortOrder, listCategoryItems } from './menu-queries';
import { categories, menuItems } from './menu-tables';

interface CategoryInput {
  /** Omitted for a new category. */
  id?: string;
  names: LocalizedName;
}

/** Creates a category at the end of the list, or renames one. Returns its id. */
export function saveCategory(context: AccountContext, input: CategoryInput): string {
  const { database, services } = context;
  const id = input.id ?? services.cryptography.createUuid();
  const previous = findRecord(database, categories, id);
  putRecord(context, categories, {
    id,
    names: input.names,
    sortOrder: previous?.sortOrder ?? getNextCategorySortOrder(database),
    isArchived: previous?.isArchived ?? false,
  });
  return id;
}

/** Hides the category and its items until `restoreCategory`. */
export function archiveCategory(context: AccountContext, categoryId: string): void {
  putRecord(context, categories, {
    ...getRecord(context.database, categories, categoryId),
    isArchived: true,
  });
}

/** Does nothing when the category is missing or not archived. */
export function restoreCategory(context: AccountContext, categoryId: string): void {
  const category = findRecord(context.database, categories, categoryId);
  if (category?.isArchived) putRecord(context, categories, { ...category, isArchived: false });
}

/** Deletes the category and its items, archived ones included. */
export function deleteCategory(context: AccountContext, categoryId: string): void {
  context.database.runTransaction(() => {
    for (const item of listCategoryItems(context.database, categoryId)) {
      deleteRecord(context, menuItems, item.id);
    }
    deleteRecord(context, categories, categoryId);
  });
}

import { eq, max } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import { findRecord } from '@/core/database/records';

import { categories, type Category, type MenuItem, menuItems } from './menu-tables';
import { getNameKey } from './name-key';

export interface Menu {
  categories: Category[];
  items: MenuItem[];
}

/** Includes archived categories. The id orders rows to which two phones gave the same sortOrder. */
export function listCategories({ orm }: Database): Category[] {
  return orm.select().from(categories).orderBy(categories.sortOrder, categories.id).all();
}

export function listActiveCategories(database: Database): Category[] {
  return listCategories(database).filter((category) => !category.isArchived);
}

/** Includes archived items. */
export function listMenuItems({ orm }: Database): MenuItem[] {
  return orm.select().from(menuItems).orderBy(menuItems.sortOrder, menuItems.id).all();
}

/** Includes archived items. */
export function listCategoryItems({ orm }: Database, categoryId: string): MenuItem[] {
  return orm
    .select()
    .from(menuItems)
    .where(eq(menuItems.categoryId, categoryId))
    .orderBy(menuItems.sortOrder, menuItems.id)
    .all();
}

export function findMenuItem(database: Database, itemId: string): MenuItem | undefined {
  return findRecord(database, menuItems, itemId);
}

/**
 * The unarchived categories, and their unarchived items in category order.
 * Items whose category was deleted on another phone, or has not been pulled yet, come last.
 */
export function listActiveMenu(database: Database): Menu {
  const allCategories = listCategories(database);
  const indexByCategoryId = new Map(allCategories.map(({ id }, index) => [id, index]));
  const getCategoryIndex = (item: MenuItem): number =>
    indexByCategoryId.get(item.categoryId) ?? allCategories.length;

  return {
    categories: allCategories.filter((category) => !category.isArchived),
    items: listMenuItems(database)
      .filter((item) => !item.isArchived && !allCategories[getCategoryIndex(item)]?.isArchived)
      .sort((first, second) => getCategoryIndex(first) - getCategoryIndex(second)),
  };
}

export function listArchivedMenu(database: Database): Menu {
  return {
    categories: listCategories(database).filter((category) => category.isArchived),
    items: listMenuItems(database).filter((item) => item.isArchived),
  };
}

export function getNextCategorySortOrder({ orm }: Database): number {
  const row = orm
    .select({ sortOrder: max(categories.sortOrder) })
    .from(categories)
    .get();
  return (row?.sortOrder ?? -1) + 1;
}

export function getNextItemSortOrder({ orm }: Database, categoryId: string): number {
  const row = orm
    .select({ sortOrder: max(menuItems.sortOrder) })
    .from(menuItems)
    .where(eq(menuItems.categoryId, categoryId))
    .get();
  return (row?.sortOrder ?? -1) + 1;
}

function hasOtherRecordNamed(records: (Category | MenuItem)[], name: string, ownId?: string): boolean {
  const matches = records.filter(({ names }) => getNameKey(names.en) === getNameKey(name));
  // Two phones can each create the same name. Both records must stay editable.
  return !matches.some(({ id }) => id === ownId) && matches.some(({ isArchived }) => !isArchived);
}

export function isCategoryNameTaken(database: Database, name: string, ownId?: string): boolean {
  return hasOtherRecordNamed(listCategories(database), name, ownId);
}

export function isItemNameTaken(
  database: Database,
  categoryId: string,
  name: string,
  ownId?: string,
): boolean {
  return hasOtherRecordNamed(listCategoryItems(database, categoryId), name, ownId);
}

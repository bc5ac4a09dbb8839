import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LocalizedName } from '../locale/language';
import type { MealTime } from '../meal-times/meal-time-tables';

export interface Variation {
  id: string;
  names: LocalizedName;
  pricePaise: number;
}

export const categories = sqliteTable('categories', {
  id: text().primaryKey(),
  names: text({ mode: 'json' }).$type<LocalizedName>().notNull(),
  sortOrder: integer().notNull(),
  isArchived: integer({ mode: 'boolean' }).notNull(),
});

export const menuItems = sqliteTable(
  'menu_items',
  {
    id: text().primaryKey(),
    categoryId: text().notNull(),
    names: text({ mode: 'json' }).$type<LocalizedName>().notNull(),
    /** Null exactly when `variations` is not empty. */
    pricePaise: integer(),
    variations: text({ mode: 'json' }).$type<Variation[]>().notNull(),
    gstRate: integer().notNull(),
    /** Null for restaurant service, whose SAC is 996331. */
    hsnCode: text(),
    mealTimes: text({ mode: 'json' }).$type<MealTime[]>().notNull(),
    isInStock: integer({ mode: 'boolean' }).notNull(),
    isArchived: integer({ mode: 'boolean' }).notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [index('menu_items_category').on(table.categoryId, table.sortOrder)],
);

export type Category = typeof categories.$inferSelect;
export type MenuItem = typeof menuItems.$inferSelect;

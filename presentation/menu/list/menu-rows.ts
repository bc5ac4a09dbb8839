import type { MenuSection } from '@/core/menu/menu-sections';
import type { Category, MenuItem } from '@/core/menu/menu-tables';
import { getGroupPosition, type GroupPosition } from '@/presentation/theme';

export type MenuRow = { key: string } & (
  | { type: 'header'; section: MenuSection }
  | { type: 'firstItemPrompt'; category: Category }
  | { type: 'item'; item: MenuItem; position: GroupPosition; category?: Category }
);

export function createItemRows(items: readonly MenuItem[], categories: Category[] = []): MenuRow[] {
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  return items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    position: getGroupPosition(index, items.length),
    category: categoriesById.get(item.categoryId),
  }));
}

export function createSectionRows(section: MenuSection): MenuRow[] {
  const { category, items } = section;
  const header: MenuRow = { type: 'header', key: category?.id ?? 'uncategorized', section };
  return category && items.length === 0
    ? [header, { type: 'firstItemPrompt', key: `prompt:${category.id}`, category }]
    : [header, ...createItemRows(items)];
}

import type { Menu } from './menu-queries';
import type { Category, MenuItem } from './menu-tables';

export interface MenuSection {
  /** Null for the items whose category is missing. */
  category: Category | null;
  items: MenuItem[];
}

/** One section per category, empty ones included, then one for the items without a category if there are any. */
export function groupMenuSections({ categories, items }: Menu): MenuSection[] {
  const sectionsById = new Map<string, MenuSection>(
    categories.map((category) => [category.id, { category, items: [] }]),
  );
  const uncategorized: MenuSection = { category: null, items: [] };
  for (const item of items) (sectionsById.get(item.categoryId) ?? uncategorized).items.push(item);
  return [...sectionsById.values(), ...(uncategorized.items.length > 0 ? [uncategorized] : [])];
}

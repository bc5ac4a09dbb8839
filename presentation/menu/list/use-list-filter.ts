import { useMemo, useState } from 'react';

import type { Menu } from '@/core/menu/menu-queries';
import type { MenuItem } from '@/core/menu/menu-tables';

export interface ListFilter {
  /** Undefined while the list is not limited to one category. */
  categoryId: string | undefined;
  isOutOfStockOnly: boolean;
  outOfStockItems: MenuItem[];
  /** Undefined selects the whole menu. */
  selectCategory(categoryId: string | undefined): void;
  selectOutOfStock(): void;
}

/** Returns to the whole menu when the selected category is removed, or the last item is back in stock. */
export function useListFilter({ categories, items }: Menu): ListFilter {
  const [selection, setSelection] = useState<{ categoryId?: string; isOutOfStockOnly?: boolean }>({});
  const outOfStockItems = useMemo(() => items.filter(({ isInStock }) => !isInStock), [items]);
  if (selection.isOutOfStockOnly && outOfStockItems.length === 0) setSelection({});

  return {
    categoryId: categories.find(({ id }) => id === selection.categoryId)?.id,
    isOutOfStockOnly: selection.isOutOfStockOnly ?? false,
    outOfStockItems,
    selectCategory: (categoryId) => setSelection({ categoryId }),
    selectOutOfStock: () => setSelection({ isOutOfStockOnly: true }),
  };
}

import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Menu } from '@/core/menu/menu-queries';
import { groupMenuSections } from '@/core/menu/menu-sections';
import type { Category } from '@/core/menu/menu-tables';
import { getMenuSearchIndex, searchMenu } from '@/core/menu/search-menu';
import { EmptyState, SearchField, useTheme } from '@/presentation/theme';

import { useOpenMenuEditor } from '../use-open-menu-editor';
import { FilterChips } from './filter-chips';
import { MenuList } from './menu-list';
import { createItemRows, createSectionRows } from './menu-rows';
import type { ListFilter } from './use-list-filter';

interface MenuBrowserProps {
  menu: Menu;
  filter: ListFilter;
  onAddCategory: () => void;
  onOpenCategoryActions: (category: Category) => void;
}

/** The search field, the filter chips and the items that they leave. */
export function MenuBrowser({
  menu,
  filter,
  onAddCategory,
  onOpenCategoryActions,
}: MenuBrowserProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['menu', 'common']);
  const openEditor = useOpenMenuEditor();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const isSearching = query !== '';
  const { categoryId, isOutOfStockOnly, outOfStockItems } = filter;

  const searchIndex = isSearching ? getMenuSearchIndex(menu.items) : null;
  const rows = useMemo(() => {
    if (searchIndex) return createItemRows(searchMenu(searchIndex, query), menu.categories);
    if (isOutOfStockOnly) return createItemRows(outOfStockItems);
    return groupMenuSections(menu)
      .filter(({ category }) => !categoryId || category?.id === categoryId)
      .flatMap(createSectionRows);
  }, [menu, searchIndex, query, categoryId, isOutOfStockOnly, outOfStockItems]);

  return (
    <>
      <View style={tw.style('gap-1 px-4', (isSearching || isOutOfStockOnly) && 'pb-3')}>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
        {!isSearching && (
          <FilterChips categories={menu.categories} filter={filter} onAddCategory={onAddCategory} />
        )}
      </View>
      {rows.length > 0 ? (
        <MenuList
          filterKey={`${categoryId}:${isOutOfStockOnly}:${query}`}
          rows={rows}
          onOpenCategoryActions={onOpenCategoryActions}
        />
      ) : (
        <View>
          <EmptyState
            icon="search-x"
            tone="neutral"
            title={t('common:states.noResults')}
            message={t('common:states.noResultsHint')}
            secondaryAction={{
              label: t('addSearchedItem', { name: query }),
              onPress: () => openEditor({ pathname: '/menu-item/new', params: { name: query } }),
            }}
          />
        </View>
      )}
    </>
  );
}

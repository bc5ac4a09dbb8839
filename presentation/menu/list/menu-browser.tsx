import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Menu } from '@/core/menu/menu-queries';
import { groupMenuSections } from '@/core/menu/menu-sections';
import type { Category } from '@/core/menu/menu-tables';
import { createMenuSearchIndex, searchMenu } from '@/core/menu/search-menu';
import { EmptyState, SearchField, useTheme } from '@/presentation/theme';

import { useOpenMenuEditor } from '../use-open-menu-editor';
import { CategoryChips } from './category-chips';
import { MenuList } from './menu-list';
import { createItemRows, createSectionRows } from './menu-rows';

interface MenuBrowserProps {
  menu: Menu;
  selectedCategoryId: string | undefined;
  onSelectCategory: (categoryId: string | undefined) => void;
  onAddCategory: () => void;
  onOpenCategoryActions: (category: Category) => void;
}

/** The search field, the category filter and the items that they leave. */
export function MenuBrowser({
  menu,
  selectedCategoryId,
  onSelectCategory,
  onAddCategory,
  onOpenCategoryActions,
}: MenuBrowserProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['menu', 'common']);
  const openEditor = useOpenMenuEditor();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const isSearching = query !== '';

  const searchIndex = useMemo(
    () => (isSearching ? createMenuSearchIndex(menu.items) : null),
    [isSearching, menu.items],
  );
  const rows = useMemo(() => {
    if (searchIndex) return createItemRows(searchMenu(searchIndex, query), menu.categories);
    return groupMenuSections(menu)
      .filter(({ category }) => !selectedCategoryId || category?.id === selectedCategoryId)
      .flatMap(createSectionRows);
  }, [menu, searchIndex, query, selectedCategoryId]);

  return (
    <>
      <View style={tw.style('gap-1 px-4', isSearching && 'pb-3')}>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
        {!isSearching && (
          <CategoryChips
            categories={menu.categories}
            selectedId={selectedCategoryId}
            onSelect={onSelectCategory}
            onAdd={onAddCategory}
          />
        )}
      </View>
      {rows.length > 0 ? (
        <MenuList
          filterKey={`${selectedCategoryId}:${query}`}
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

import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Menu } from '@/core/menu/menu-queries';
import { Chip, EmptyState, SearchField, useIsWide, useTheme } from '@/presentation/theme';

import { CategoryChips, CategoryList } from './category-filter';
import { ItemGrid } from './item-grid';
import { type MenuFilter, useMenuFilter } from './use-menu-filter';

const MIN_TILE_WIDTH = 156;
/** The category pane and the cart pane of the wide layout together. */
const SIDE_PANES_WIDTH = 560;

function NoItems({ filter }: { filter: MenuFilter }): ReactElement {
  const { t } = useTranslation(['ordering', 'common']);
  if (filter.searchText.trim() !== '') {
    return (
      <EmptyState
        icon="search-x"
        tone="neutral"
        title={t('common:states.noResults')}
        message={t('common:states.noResultsHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="clock"
      title={t('noMealItems.title')}
      message={t('noMealItems.message')}
      action={{ label: t('noMealItems.action'), onPress: () => filter.setShowsAllMealTimes(true) }}
    />
  );
}

/** Reads no order, so adding an item never renders it again. */
export const MenuBrowser = memo(function MenuBrowser({ menu }: { menu: Menu }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['ordering', 'common']);
  const router = useRouter();
  const isWide = useIsWide();
  const gridWidth = useWindowDimensions().width - (isWide ? SIDE_PANES_WIDTH : 0);
  const filter = useMenuFilter(menu);

  if (menu.items.length === 0) {
    return (
      <EmptyState
        icon="book-open"
        title={t('emptyMenu.title')}
        message={t('emptyMenu.message')}
        action={{ label: t('emptyMenu.action'), onPress: () => router.dismissTo('/menu') }}
      />
    );
  }
  return (
    <View style={tw`flex-1 flex-row`}>
      {isWide && <CategoryList filter={filter} />}
      <View style={tw`flex-1`}>
        <View style={tw.style('px-4', isWide && 'pb-2')}>
          <View style={tw`flex-row items-center gap-2`}>
            <SearchField value={filter.searchText} onChangeText={filter.setSearchText} style={tw`flex-1`} />
            {filter.searchText === '' && (
              <Chip
                icon="clock"
                label={
                  filter.showsAllMealTimes ? t('allMealTimes') : t(`common:mealTimes.${filter.mealTime}`)
                }
                aria-label={t('mealTimeFilter', { mealTime: t(`common:mealTimes.${filter.mealTime}`) })}
                isSelected={!filter.showsAllMealTimes}
                onPress={() => filter.setShowsAllMealTimes(!filter.showsAllMealTimes)}
              />
            )}
          </View>
          {!isWide && <CategoryChips filter={filter} />}
        </View>
        {filter.items.length === 0 ? (
          <NoItems filter={filter} />
        ) : (
          <ItemGrid
            items={filter.items}
            columnCount={Math.max(2, Math.floor(gridWidth / MIN_TILE_WIDTH))}
            filterKey={`${filter.categoryId}:${filter.searchText}`}
          />
        )}
      </View>
    </View>
  );
});

import { useState } from 'react';

import type { MealTime } from '@/core/meal-times/meal-time-tables';
import type { Menu } from '@/core/menu/menu-queries';
import type { Category, MenuItem } from '@/core/menu/menu-tables';
import { getMenuSearchIndex, searchMenu } from '@/core/menu/search-menu';

import { useCurrentMealTime } from './use-current-meal-time';

export interface MenuFilter {
  /** The categories that have an item at the chosen meal time. */
  categories: Category[];
  items: readonly MenuItem[];
  mealTime: MealTime;
  searchText: string;
  categoryId: string | null;
  showsAllMealTimes: boolean;
  setSearchText: (text: string) => void;
  selectCategory: (categoryId: string | null) => void;
  setShowsAllMealTimes: (showsAll: boolean) => void;
}

/** A search covers the whole menu, whatever the category and the meal time. */
export function useMenuFilter(menu: Menu): MenuFilter {
  const mealTime = useCurrentMealTime();
  const [searchText, setSearchText] = useState('');
  const [chosenCategoryId, setChosenCategoryId] = useState<string | null>(null);
  const [showsAllMealTimes, setShowsAllMealTimes] = useState(false);
  const isSearching = searchText.trim() !== '';
  const searchIndex = isSearching ? getMenuSearchIndex(menu.items) : null;

  const servedItems = menu.items.filter((item) => showsAllMealTimes || item.mealTimes.includes(mealTime));
  const servedCategoryIds = new Set(servedItems.map((item) => item.categoryId));
  const categoryId = !isSearching && servedCategoryIds.has(chosenCategoryId ?? '') ? chosenCategoryId : null;

  return {
    categories: menu.categories.filter(({ id }) => servedCategoryIds.has(id)),
    items: searchIndex
      ? searchMenu(searchIndex, searchText)
      : servedItems.filter((item) => categoryId === null || item.categoryId === categoryId),
    mealTime,
    searchText,
    categoryId,
    showsAllMealTimes,
    setSearchText,
    selectCategory: (id) => {
      setSearchText('');
      setChosenCategoryId(id);
    },
    setShowsAllMealTimes,
  };
}

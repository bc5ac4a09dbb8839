import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalizedName } from '@/core/locale/language';
import type { Category } from '@/core/menu/menu-tables';
import { useLanguage } from '@/presentation/i18n';
import { Chip, ChipRow, useIsWide } from '@/presentation/theme';

import type { ListFilter } from './use-list-filter';

interface FilterChipsProps {
  categories: Category[];
  filter: ListFilter;
  onAddCategory: () => void;
}

/** More chips than this would push the list off a tablet's screen, so they scroll sideways. */
const MAX_WRAPPED_CATEGORIES = 16;

export function FilterChips({ categories, filter, onAddCategory }: FilterChipsProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const language = useLanguage();
  const isWide = useIsWide();
  const { categoryId, isOutOfStockOnly, outOfStockItems } = filter;
  return (
    <ChipRow isWrapped={isWide && categories.length <= MAX_WRAPPED_CATEGORIES}>
      <Chip icon="plus" label={t('category.label')} aria-label={t('category.add')} onPress={onAddCategory} />
      <Chip
        label={t('common:states.all')}
        isSelected={!categoryId && !isOutOfStockOnly}
        onPress={() => filter.selectCategory(undefined)}
      />
      {outOfStockItems.length > 0 && (
        <Chip
          icon="triangle-alert"
          label={t('outOfStockFilter', { count: outOfStockItems.length })}
          isSelected={isOutOfStockOnly}
          onPress={filter.selectOutOfStock}
        />
      )}
      {categories.map(({ id, names }) => (
        <Chip
          key={id}
          label={getLocalizedName(names, language)}
          isSelected={id === categoryId}
          onPress={() => filter.selectCategory(id)}
        />
      ))}
    </ChipRow>
  );
}

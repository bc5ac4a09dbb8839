import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalizedName } from '@/core/locale/language';
import type { Category } from '@/core/menu/menu-tables';
import { useLanguage } from '@/presentation/i18n';
import { Chip, ChipRow, useIsWide } from '@/presentation/theme';

interface CategoryChipsProps {
  categories: Category[];
  selectedId: string | undefined;
  onSelect: (categoryId: string | undefined) => void;
  onAdd: () => void;
}

/** More chips than this would push the list off a tablet's screen, so they scroll sideways. */
const MAX_WRAPPED_CATEGORIES = 16;

export function CategoryChips({ categories, selectedId, onSelect, onAdd }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const language = useLanguage();
  const isWide = useIsWide();
  return (
    <ChipRow isWrapped={isWide && categories.length <= MAX_WRAPPED_CATEGORIES}>
      <Chip icon="plus" label={t('category.label')} aria-label={t('category.add')} onPress={onAdd} />
      <Chip label={t('common:states.all')} isSelected={!selectedId} onPress={() => onSelect(undefined)} />
      {categories.map(({ id, names }) => (
        <Chip
          key={id}
          label={getLocalizedName(names, language)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}

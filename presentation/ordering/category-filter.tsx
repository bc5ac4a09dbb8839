import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { getLocalizedName } from '@/core/locale/language';
import { useLanguage } from '@/presentation/i18n';
import { Chip, ChipRow, Text, Touchable, useTheme } from '@/presentation/theme';

import type { MenuFilter } from './use-menu-filter';

function useCategoryOptions({ categories }: MenuFilter): { value: string | null; label: string }[] {
  const { t } = useTranslation('common');
  const language = useLanguage();
  return [
    { value: null, label: t('states.all') },
    ...categories.map(({ id, names }) => ({ value: id, label: getLocalizedName(names, language) })),
  ];
}

export function CategoryChips({ filter }: { filter: MenuFilter }): ReactElement {
  return (
    <ChipRow>
      {useCategoryOptions(filter).map(({ value, label }) => (
        <Chip
          key={value ?? 'all'}
          label={label}
          isSelected={value === filter.categoryId}
          onPress={() => filter.selectCategory(value)}
        />
      ))}
    </ChipRow>
  );
}

/** The wide layout's left pane. */
export function CategoryList({ filter }: { filter: MenuFilter }): ReactElement {
  const { tw } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={tw`w-44 shrink-0 grow-0`}
      contentContainerStyle={tw`gap-1 pb-4 pl-4`}
    >
      {useCategoryOptions(filter).map(({ value, label }) => {
        const isSelected = value === filter.categoryId;
        return (
          <Touchable
            key={value ?? 'all'}
            accessibilityState={{ selected: isSelected }}
            aria-pressed={isSelected}
            onPress={() => filter.selectCategory(value)}
            style={tw.style('min-h-12 justify-center rounded-2xl px-4 py-2', isSelected && 'bg-selected')}
          >
            <Text weight={isSelected ? 'semibold' : 'medium'} color={isSelected ? 'primary' : 'text'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

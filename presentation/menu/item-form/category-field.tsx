import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalizedName } from '@/core/locale/language';
import { listActiveCategories } from '@/core/menu/menu-queries';
import type { ItemFormValues } from '@/core/menu/menu-schemas';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useLanguage } from '@/presentation/i18n';
import { FormSelectField, IconButton, useDisclosure, useTheme } from '@/presentation/theme';

import { CategorySheet } from '../category-sheet';

export function CategoryField(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('menu');
  const language = useLanguage();
  const { control, setValue } = useFormContext<ItemFormValues>();
  const categories = useLiveQuery(listActiveCategories);
  const sheet = useDisclosure();
  return (
    <View style={tw`flex-row items-start gap-1`}>
      <FormSelectField
        control={control}
        name="categoryId"
        label={t('category.label')}
        options={categories.map(({ id, names }) => ({ value: id, label: getLocalizedName(names, language) }))}
        style={tw`flex-1`}
      />
      <View style={tw`-mr-1 pt-1`}>
        <IconButton icon="plus" variant="tonal" label={t('category.add')} onPress={sheet.open} />
      </View>
      <CategorySheet
        sheet={sheet}
        onSaved={(categoryId) =>
          setValue('categoryId', categoryId, { shouldDirty: true, shouldValidate: true })
        }
      />
    </View>
  );
}

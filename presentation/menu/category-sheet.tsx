import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalizedName } from '@/core/locale/language';
import { saveCategory } from '@/core/menu/category-commands';
import { isCategoryNameTaken } from '@/core/menu/menu-queries';
import { categoryFormSchema } from '@/core/menu/menu-schemas';
import type { Category } from '@/core/menu/menu-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { type Disclosure, FormSheet, useCommand } from '@/presentation/theme';

import { createNamesFormValues, NameField, TranslationFields } from './name-fields';

interface CategorySheetProps {
  sheet: Disclosure;
  /** Omitted to add a category. */
  category?: Category;
  onSaved?: (categoryId: string) => void;
}

export function CategorySheet({ sheet, category, onSaved }: CategorySheetProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const context = useAccountContext();
  const form = useForm({
    resolver: zodResolver(categoryFormSchema),
    values: { names: createNamesFormValues(category?.names) },
  });

  const save = useCommand(({ names }: { names: LocalizedName }) => {
    if (isCategoryNameTaken(context.database, names.en, category?.id)) {
      return form.setError(
        'names.en',
        { message: 'menu:validation.duplicateCategory' },
        { shouldFocus: true },
      );
    }
    const categoryId = saveCategory(context, { id: category?.id, names });
    sheet.close();
    onSaved?.(categoryId);
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t(category ? 'category.edit' : 'category.new')}
      submitLabel={t('common:actions.save')}
      onSubmit={save.run}
    >
      <FormProvider {...form}>
        <NameField
          path="names"
          label={t('category.name')}
          hint={t('category.nameHint')}
          autoFocus
          onSubmitEditing={() => form.handleSubmit(save.run)()}
        />
        <TranslationFields path="names" />
      </FormProvider>
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalizedName } from '@/core/locale/language';
import { saveCategory } from '@/core/menu/category-commands';
import { isCategoryNameTaken } from '@/core/menu/menu-queries';
import { categoryFormSchema } from '@/core/menu/menu-schemas';
import type { Category } from '@/core/menu/menu-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { BottomSheet, Button, useCommand } from '@/presentation/theme';

import { createNamesFormValues, NameField, TranslationFields } from './name-fields';

interface CategorySheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Omitted to add a category. */
  category?: Category;
  onSaved?: (categoryId: string) => void;
}

export function CategorySheet({ isOpen, onClose, category, onSaved }: CategorySheetProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const context = useAccountContext();
  const form = useForm({
    resolver: zodResolver(categoryFormSchema),
    defaultValues: { names: createNamesFormValues() },
  });
  const { reset, setError, handleSubmit, formState } = form;

  useEffect(() => {
    if (isOpen) reset({ names: createNamesFormValues(category?.names) });
  }, [isOpen, category, reset]);

  const save = useCommand(({ names }: { names: LocalizedName }) => {
    if (isCategoryNameTaken(context.database, names.en, category?.id)) {
      return setError('names.en', { message: 'menu:validation.duplicateCategory' }, { shouldFocus: true });
    }
    const categoryId = saveCategory(context, { id: category?.id, names });
    onClose();
    onSaved?.(categoryId);
  });
  const submit = handleSubmit(save.run);

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(category ? 'category.edit' : 'category.new')}
      hasUnsavedEdits={formState.isDirty}
      footer={<Button label={t('common:actions.save')} onPress={submit} />}
    >
      <FormProvider {...form}>
        <NameField
          path="names"
          label={t('category.name')}
          hint={t('category.nameHint')}
          autoFocus
          onSubmitEditing={() => submit()}
        />
        <TranslationFields path="names" />
      </FormProvider>
    </BottomSheet>
  );
}

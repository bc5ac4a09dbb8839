import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalizedName } from '@/core/locale/language';
import { saveMenuItem } from '@/core/menu/item-commands';
import { isItemNameTaken } from '@/core/menu/menu-queries';
import { type ItemFormOutput, itemFormSchema, type ItemFormValues } from '@/core/menu/menu-schemas';
import type { MenuItem } from '@/core/menu/menu-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLanguage } from '@/presentation/i18n';
import { ItemRecipeRow } from '@/presentation/inventory/recipe/item-recipe-row';
import {
  Button,
  Screen,
  showToast,
  useCommand,
  useDiscardGuard,
  useGoBack,
  useTheme,
} from '@/presentation/theme';

import { ItemFields } from './item-fields';
import { createNewItemValues } from './item-form-values';
import { ItemRemovalRows } from './item-removal-rows';

interface ItemFormProps {
  /** Omitted for a new item. */
  item?: MenuItem;
  initialValues: ItemFormValues;
}

export function ItemForm({ item, initialValues }: ItemFormProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['menu', 'common']);
  const language = useLanguage();
  const context = useAccountContext();
  const goBack = useGoBack();
  const form = useForm({ resolver: zodResolver(itemFormSchema), defaultValues: initialValues });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  // A new key remounts the fields, which focuses the name of the next item.
  const [savedCount, setSavedCount] = useState(0);

  function leaveScreen(): void {
    allowLeave();
    goBack();
  }

  function startNextItem(): void {
    const { categoryId, gstRate, mealTimes } = form.getValues();
    form.reset(createNewItemValues({ categoryId, gstRate, mealTimes }));
    setSavedCount(savedCount + 1);
  }

  const save = useCommand((fields: ItemFormOutput, onSaved: () => void) => {
    if (isItemNameTaken(context.database, fields.categoryId, fields.names.en, item?.id)) {
      return form.setError('names.en', { message: 'menu:validation.duplicateItem' }, { shouldFocus: true });
    }
    saveMenuItem(context, { ...fields, id: item?.id });
    showToast(t('item.saved', { name: getLocalizedName(fields.names, language) }), {
      tone: 'success',
      id: 'item-saved',
    });
    onSaved();
  });

  function submitForm(onSaved: () => void): Promise<unknown> {
    return form.handleSubmit((fields) => save.run(fields, onSaved))();
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t(item ? 'item.edit' : 'item.new')}
        footer={
          <View style={tw`flex-row gap-2`}>
            {!item && (
              <Button
                variant="secondary"
                label={t('item.saveAndAddAnother')}
                onPress={() => submitForm(startNextItem)}
                style={tw`flex-2`}
              />
            )}
            <Button
              label={t('common:actions.save')}
              onPress={() => submitForm(leaveScreen)}
              style={tw`flex-1`}
            />
          </View>
        }
      >
        <ItemFields key={savedCount} isNew={!item} />
        {item && <ItemRecipeRow itemId={item.id} />}
        {item && <ItemRemovalRows item={item} onRemoved={leaveScreen} />}
      </Screen>
    </FormProvider>
  );
}

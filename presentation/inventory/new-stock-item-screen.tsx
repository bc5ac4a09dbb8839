import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { newStockItemFormSchema } from '@/core/inventory/inventory-schemas';
import { STOCK_UNITS } from '@/core/inventory/inventory-tables';
import { createStockItem, isStockNameTaken, type StockItemInput } from '@/core/inventory/stock-items';
import { useAccountContext } from '@/presentation/database/account-context';
import {
  Button,
  FieldMessage,
  FormSegmentedControl,
  FormTextField,
  Screen,
  SectionTitle,
  showToast,
  useCommand,
  useDiscardGuard,
  useGoBack,
} from '@/presentation/theme';

import { CostFields } from './cost-fields';
import { FormQuantityField } from './quantity-field';

export function NewStockItemScreen(): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const context = useAccountContext();
  const goBack = useGoBack();
  const form = useForm<z.input<typeof newStockItemFormSchema>, unknown, StockItemInput>({
    resolver: zodResolver(newStockItemFormSchema),
    defaultValues: { name: '', unit: 'kg', lowStockMilli: '', quantity: '', costBasis: 'unit', cost: '' },
  });
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  const save = useCommand((input: StockItemInput) => {
    if (isStockNameTaken(context.database, input.name)) {
      return form.setError('name', { message: 'inventory:validation.duplicateName' }, { shouldFocus: true });
    }
    createStockItem(context, input);
    showToast(t('item.added', { name: input.name }), { tone: 'success' });
    allowLeave();
    goBack();
  });

  return (
    <FormProvider {...form}>
      <Screen
        title={t('item.new')}
        footer={<Button label={t('common:actions.save')} onPress={form.handleSubmit(save.run)} />}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('fields.name')}
          autoCapitalize="sentences"
          autoFocus
        />
        <View>
          <FormSegmentedControl
            control={control}
            name="unit"
            label={t('fields.unit')}
            options={STOCK_UNITS.map((value) => ({ value, label: t(`unitOptions.${value}`) }))}
          />
          <FieldMessage hint={t('fields.unitHint')} />
        </View>
        <SectionTitle title={t('item.openingStock')} />
        <CostFields unit={unit} />
        <SectionTitle title={t('item.alert')} />
        <FormQuantityField
          control={control}
          name="lowStockMilli"
          label={t('fields.lowLevel')}
          hint={t('fields.lowLevelHint')}
          unit={unit}
        />
      </Screen>
    </FormProvider>
  );
}

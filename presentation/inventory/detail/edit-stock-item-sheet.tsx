import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { stockItemFormSchema } from '@/core/inventory/inventory-schemas';
import type { StockItem } from '@/core/inventory/inventory-tables';
import { formatQuantity } from '@/core/inventory/quantity';
import { isStockNameTaken, updateStockItem } from '@/core/inventory/stock-items';
import { useAccountContext } from '@/presentation/database/account-context';
import { type Disclosure, FormSheet, FormTextField, useCommand } from '@/presentation/theme';

import { FormQuantityField } from '../quantity-field';

export function EditStockItemSheet({ sheet, item }: { sheet: Disclosure; item: StockItem }): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const context = useAccountContext();
  const form = useForm({
    resolver: zodResolver(stockItemFormSchema),
    values: {
      name: item.name,
      lowStockMilli: item.lowStockMilli === null ? '' : formatQuantity(item.lowStockMilli),
    },
  });

  const save = useCommand((fields: Pick<StockItem, 'name' | 'lowStockMilli'>) => {
    if (isStockNameTaken(context.database, fields.name, item.id)) {
      return form.setError('name', { message: 'inventory:validation.duplicateName' }, { shouldFocus: true });
    }
    updateStockItem(context, item.id, fields);
    sheet.close();
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('item.edit')}
      submitLabel={t('common:actions.save')}
      onSubmit={save.run}
    >
      <FormTextField control={form.control} name="name" label={t('fields.name')} autoCapitalize="sentences" />
      <FormQuantityField
        control={form.control}
        name="lowStockMilli"
        label={t('fields.lowLevel')}
        hint={t('fields.lowLevelHint')}
        unit={item.unit}
      />
    </FormSheet>
  );
}

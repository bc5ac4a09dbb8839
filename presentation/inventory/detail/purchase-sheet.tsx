import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { purchaseFormSchema } from '@/core/inventory/inventory-schemas';
import { applyMovement } from '@/core/inventory/movements';
import { addPurchase, type PurchaseInput } from '@/core/inventory/stock-entries';
import type { StockLevel } from '@/core/inventory/stock-levels';
import { useAccountContext } from '@/presentation/database/account-context';
import { useToday } from '@/presentation/i18n';
import {
  Banner,
  type Disclosure,
  FormDateField,
  FormSheet,
  showToast,
  useCommand,
} from '@/presentation/theme';

import { CostFields } from '../cost-fields';
import { useStockFormat } from '../use-stock-format';

export function PurchaseSheet({ sheet, level }: { sheet: Disclosure; level: StockLevel }): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const { formatStock, formatUnitCost } = useStockFormat();
  const context = useAccountContext();
  const today = useToday();
  const costBasis = level.unit === 'g' || level.unit === 'ml' ? 'total' : 'unit';
  const form = useForm({
    resolver: zodResolver(purchaseFormSchema),
    values: { quantity: '', costBasis, cost: '', date: today },
    resetOptions: { keepDirtyValues: sheet.isOpen },
  });
  const purchase = purchaseFormSchema.safeParse(useWatch({ control: form.control })).data;
  const balance =
    purchase?.date === today &&
    applyMovement(level, { ...purchase, kind: 'purchase', id: '', occurredAt: 0 });

  const save = useCommand((input: PurchaseInput) => {
    addPurchase(context, level.id, input);
    sheet.close();
    showToast(t('purchase.saved'), { tone: 'success', id: 'stock-entry' });
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('purchase.add')}
      subtitle={level.name}
      submitLabel={t('common:actions.save')}
      onSubmit={save.run}
    >
      <FormProvider {...form}>
        <CostFields unit={level.unit} />
      </FormProvider>
      {balance && (
        <Banner
          icon="calculator"
          message={t('purchase.result', {
            quantity: formatStock(balance.quantityMilli, level.unit),
            cost: formatUnitCost(balance.averageCostPaise, level.unit),
          })}
        />
      )}
      <FormDateField control={form.control} name="date" label={t('fields.date')} maxDate={today} />
    </FormSheet>
  );
}

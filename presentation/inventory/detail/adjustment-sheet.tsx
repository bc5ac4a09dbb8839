import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countFormSchema, wastageFormSchema } from '@/core/inventory/inventory-schemas';
import type { StockAdjustment } from '@/core/inventory/inventory-tables';
import { addAdjustment } from '@/core/inventory/stock-entries';
import type { StockLevel } from '@/core/inventory/stock-levels';
import { useAccountContext } from '@/presentation/database/account-context';
import { type Disclosure, FormSheet, FormTextField, showToast, useCommand } from '@/presentation/theme';

import { FormQuantityField } from '../quantity-field';
import { useStockFormat } from '../use-stock-format';

interface AdjustmentSheetProps {
  kind: StockAdjustment['kind'];
  sheet: Disclosure;
  level: StockLevel;
}

export function AdjustmentSheet({ kind, sheet, level }: AdjustmentSheetProps): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const { formatStock } = useStockFormat();
  const context = useAccountContext();
  const form = useForm({
    resolver: zodResolver(kind === 'count' ? countFormSchema : wastageFormSchema),
    defaultValues: { quantity: '', note: '' },
  });

  const save = useCommand(({ quantity, note }: { quantity: number; note: string | null }) => {
    addAdjustment(context, level.id, { kind, quantityMilli: quantity, note });
    sheet.close();
    showToast(t(`${kind}.saved`), { tone: 'success', id: 'stock-entry' });
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t(`movements.${kind}`)}
      subtitle={`${level.name} · ${formatStock(level.quantityMilli, level.unit)}`}
      submitLabel={t('common:actions.save')}
      onSubmit={save.run}
    >
      <FormQuantityField
        control={form.control}
        name="quantity"
        label={t(`${kind}.quantity`)}
        hint={t(`${kind}.hint`)}
        unit={level.unit}
      />
      <FormTextField control={form.control} name="note" label={t('fields.note')} />
    </FormSheet>
  );
}

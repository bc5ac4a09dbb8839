import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type CostFormValues, purchaseFormSchema } from '@/core/inventory/inventory-schemas';
import type { StockUnit } from '@/core/inventory/inventory-tables';
import { calculateValuePaise } from '@/core/inventory/quantity';
import { formatRupees } from '@/core/money/format-money';
import { FormMoneyField, FormSegmentedControl } from '@/presentation/theme';

import { FormQuantityField } from './quantity-field';
import { useStockFormat } from './use-stock-format';

/** A quantity with its cost per unit or in total. The other of the two appears as a hint. */
export function CostFields({ unit }: { unit: StockUnit }): ReactElement {
  const { t } = useTranslation('inventory');
  const { formatUnitCost } = useStockFormat();
  const { control } = useFormContext<CostFormValues>();
  const values = useWatch({ control });
  const purchase = purchaseFormSchema.safeParse(values).data;
  const isPerUnit = values.costBasis === 'unit';
  const unitCostLabel = t('fields.unitCost', { unit: t(`units.${unit}`) });
  const hint =
    purchase &&
    (isPerUnit
      ? t('fields.totalHint', {
          amount: formatRupees(calculateValuePaise(purchase.quantityMilli, purchase.unitCostPaise)),
        })
      : formatUnitCost(purchase.unitCostPaise, unit));

  return (
    <>
      <FormQuantityField control={control} name="quantity" label={t('fields.quantity')} unit={unit} />
      <FormSegmentedControl
        control={control}
        name="costBasis"
        label={t('fields.costBasis')}
        options={[
          { value: 'unit', label: unitCostLabel },
          { value: 'total', label: t('fields.totalPaid') },
        ]}
      />
      <FormMoneyField
        control={control}
        name="cost"
        label={isPerUnit ? unitCostLabel : t('fields.totalPaid')}
        hint={hint}
      />
    </>
  );
}

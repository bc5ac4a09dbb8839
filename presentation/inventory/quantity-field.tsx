import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StockUnit } from '@/core/inventory/inventory-tables';
import { FormTextField } from '@/presentation/theme';

export function FormQuantityField<Values extends FieldValues, Output>({
  unit,
  ...fieldProps
}: ComponentProps<typeof FormTextField<Values, Output>> & { unit: StockUnit }): ReactElement {
  const { t } = useTranslation('inventory');
  return <FormTextField {...fieldProps} keyboardType="decimal-pad" suffix={t(`units.${unit}`)} />;
}

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getUnassignedPaise } from '@/core/billing/billing-schemas';
import { parseAmountPaise } from '@/core/input/parse-input';
import { AmountRow } from '@/presentation/theme';

import type { PaymentForm } from './use-payment-form';

/** The change to give for cash, or what a split still leaves or exceeds. */
export function PaymentBalance({
  form,
  totalPaise,
}: {
  form: PaymentForm;
  totalPaise: number;
}): ReactElement | null {
  const { t } = useTranslation('billing');
  const fields = useWatch({ control: form.control });

  const changePaise = (parseAmountPaise(fields.received ?? '') ?? 0) - totalPaise;
  if (fields.mode === 'cash' && changePaise > 0) {
    return <AmountRow emphasis="strong" color="success" label={t('cash.change')} amountPaise={changePaise} />;
  }
  const unassignedPaise = getUnassignedPaise(fields, totalPaise);
  if (fields.mode !== 'split' || unassignedPaise === 0) return null;
  return (
    <AmountRow
      emphasis="strong"
      color="warning"
      label={t(unassignedPaise > 0 ? 'split.remaining' : 'split.excess')}
      amountPaise={Math.abs(unassignedPaise)}
    />
  );
}

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAYMENT_MODES } from '@/core/billing/bill-tables';
import { getUnassignedPaise } from '@/core/billing/billing-schemas';
import { formatAmountInput, formatRupees } from '@/core/money/format-money';
import { Chip, FormMoneyField, useTheme } from '@/presentation/theme';

import type { PaymentForm } from './use-payment-form';

export function SplitPaymentFields({
  form,
  totalPaise,
}: {
  form: PaymentForm;
  totalPaise: number;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['billing', 'common']);
  const fields = useWatch({ control: form.control });
  const unassignedPaise = getUnassignedPaise(fields, totalPaise);
  const canFill = unassignedPaise > 0 && unassignedPaise < totalPaise;

  return (
    <View style={tw`gap-3`}>
      {PAYMENT_MODES.map((mode) => (
        <FormMoneyField
          key={mode}
          control={form.control}
          name={mode}
          label={t(`common:paymentModes.${mode}`)}
          autoFocus={mode === 'cash'}
          trailing={
            canFill && !fields[mode] ? (
              <View style={tw`pr-2`}>
                <Chip
                  icon="plus"
                  label={formatRupees(unassignedPaise)}
                  aria-label={t('split.fill', {
                    amount: formatRupees(unassignedPaise),
                    mode: t(`common:paymentModes.${mode}`),
                  })}
                  onPress={() => {
                    form.setValue(mode, formatAmountInput(unassignedPaise));
                    form.clearErrors();
                  }}
                />
              </View>
            ) : undefined
          }
        />
      ))}
    </View>
  );
}

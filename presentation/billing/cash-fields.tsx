import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { suggestCashAmounts } from '@/core/billing/payments';
import { parseAmountPaise } from '@/core/input/parse-input';
import { formatAmountInput, formatRupees } from '@/core/money/format-money';
import { Chip, ChipRow, FormMoneyField, useIsWide, useTheme } from '@/presentation/theme';

import type { PaymentForm } from './use-payment-form';

export function CashFields({ form, totalPaise }: { form: PaymentForm; totalPaise: number }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('billing');
  const isWide = useIsWide();
  const receivedPaise = parseAmountPaise(useWatch({ control: form.control, name: 'received' }));

  function toggleAmount(amountPaise: number): void {
    form.setValue('received', amountPaise === receivedPaise ? '' : formatAmountInput(amountPaise), {
      shouldValidate: true,
    });
  }

  return (
    <View style={tw`gap-2`}>
      <ChipRow isWrapped={isWide}>
        {suggestCashAmounts(totalPaise).map((amountPaise) => (
          <Chip
            key={amountPaise}
            icon="banknote"
            label={formatRupees(amountPaise)}
            isSelected={amountPaise === receivedPaise}
            onPress={() => toggleAmount(amountPaise)}
          />
        ))}
      </ChipRow>
      <FormMoneyField control={form.control} name="received" label={t('cash.received')} />
    </View>
  );
}

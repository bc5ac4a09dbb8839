import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDiscountSchema, type DiscountFields } from '@/core/billing/billing-schemas';
import { calculateDiscountPaise, type Discount } from '@/core/billing/calculate-bill';
import { formatAmountInput, formatRupees } from '@/core/money/format-money';
import { setDiscount } from '@/core/orders/edit-order';
import type { OpenOrder } from '@/core/orders/order-tables';
import { getSubtotalPaise } from '@/core/orders/store-order';
import { useAccountContext } from '@/presentation/database/account-context';
import { usePinPrompt } from '@/presentation/pin';
import {
  Chip,
  ChipRow,
  type Disclosure,
  FormSegmentedControl,
  FormSheet,
  FormTextField,
  useCommand,
} from '@/presentation/theme';

const PRESETS = { percent: [5, 10, 15, 20], amount: [10, 20, 50, 100] };

function getDiscountFields(discount: Discount | null): DiscountFields {
  if (!discount) return { type: 'percent', value: '' };
  return {
    type: discount.type,
    value: discount.type === 'percent' ? String(discount.percent) : formatAmountInput(discount.amountPaise),
  };
}

export function DiscountSheet({ order, sheet }: { order: OpenOrder; sheet: Disclosure }): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const context = useAccountContext();
  const requestPin = usePinPrompt();
  const subtotalPaise = getSubtotalPaise(order);
  const form = useForm({
    resolver: zodResolver(createDiscountSchema(subtotalPaise)),
    values: getDiscountFields(order.discount),
  });
  const [type, value] = useWatch({ control: form.control, name: ['type', 'value'] });

  const apply = useCommand(async (discount: Discount | null) => {
    sheet.close();
    const discountPaise = calculateDiscountPaise(discount, subtotalPaise);
    if (discountPaise === 0) return void setDiscount(context, order.id, null);

    const detail = t('discount.pinDetail', {
      discount: formatRupees(discountPaise),
      subtotal: formatRupees(subtotalPaise),
    });
    if (await requestPin('discount', detail)) setDiscount(context, order.id, discount);
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('discount.title')}
      subtitle={t('discount.subtitle', { subtotal: formatRupees(subtotalPaise) })}
      submitLabel={t('common:actions.apply')}
      onSubmit={apply.run}
      onRemove={order.discount ? () => apply.run(null) : undefined}
    >
      <FormSegmentedControl
        control={form.control}
        name="type"
        label={t('discount.type')}
        options={[
          { value: 'percent', label: t('discount.percent'), icon: 'percent' },
          { value: 'amount', label: t('discount.amount'), icon: 'indian-rupee' },
        ]}
      />
      <View>
        <FormTextField
          control={form.control}
          name="value"
          label={t('discount.title')}
          prefix={type === 'amount' ? '₹' : undefined}
          suffix={type === 'percent' ? '%' : undefined}
          inputMode="decimal"
          selectTextOnFocus
        />
        <ChipRow isWrapped>
          {PRESETS[type].map((preset) => (
            <Chip
              key={preset}
              label={type === 'percent' ? `${preset}%` : formatRupees(preset * 100)}
              isSelected={value === String(preset)}
              onPress={() => form.setValue('value', String(preset), { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      </View>
    </FormSheet>
  );
}

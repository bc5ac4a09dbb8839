import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setCustomer } from '@/core/orders/edit-order';
import { businessCustomerSchema } from '@/core/orders/order-schemas';
import type { BusinessCustomer, OpenOrder } from '@/core/orders/order-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { FormStateField } from '@/presentation/settings/state-field';
import { type Disclosure, FormSheet, FormTextField, Text, useCommand } from '@/presentation/theme';

interface BusinessSheetProps {
  order: OpenOrder;
  placeOfSupply: string;
  sheet: Disclosure;
}

export function BusinessSheet({ order, placeOfSupply, sheet }: BusinessSheetProps): ReactElement {
  const { t } = useTranslation('billing');
  const context = useAccountContext();
  const customer = order.businessCustomer;
  const form = useForm({
    resolver: zodResolver(businessCustomerSchema),
    values: {
      name: customer?.name ?? '',
      gstin: customer?.gstin ?? '',
      address: customer?.address ?? '',
      placeOfSupply,
    },
  });
  const save = useCommand((businessCustomer: BusinessCustomer | null) => {
    setCustomer(context, order.id, { businessCustomer });
    sheet.close();
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('business.title')}
      onSubmit={save.run}
      onRemove={customer ? () => save.run(null) : undefined}
    >
      <FormTextField control={form.control} name="name" label={t('business.name')} autoCapitalize="words" />
      <FormTextField
        control={form.control}
        name="gstin"
        label={t('business.gstin')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={form.control} name="address" label={t('business.address')} />
      <FormStateField control={form.control} name="placeOfSupply" label={t('business.placeOfSupply')} />
      <Text variant="label" color="muted">
        {t('business.placeOfSupplyHint')}
      </Text>
    </FormSheet>
  );
}

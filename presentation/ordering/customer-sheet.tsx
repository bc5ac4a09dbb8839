import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { setCustomer } from '@/core/orders/edit-order';
import { customerSchema } from '@/core/orders/order-schemas';
import type { OpenOrder } from '@/core/orders/order-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { type Disclosure, FormSheet, FormTextField, useCommand } from '@/presentation/theme';

export function CustomerSheet({ order, sheet }: { order: OpenOrder; sheet: Disclosure }): ReactElement {
  const { t } = useTranslation('ordering');
  const context = useAccountContext();
  const form = useForm({
    resolver: zodResolver(customerSchema),
    values: { customerName: order.customerName ?? '', customerPhone: order.customerPhone ?? '' },
  });
  const save = useCommand((customer: z.output<typeof customerSchema>) => {
    setCustomer(context, order.id, customer);
    sheet.close();
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('customer.title')}
      subtitle={t('customer.subtitle')}
      onSubmit={save.run}
    >
      <FormTextField
        control={form.control}
        name="customerPhone"
        label={t('customer.phone')}
        prefix="+91"
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="customerName"
        label={t('customer.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createPaymentSchema, type PaymentFields } from '@/core/billing/billing-schemas';
import type { PaymentInput } from '@/core/billing/payments';

export type PaymentForm = UseFormReturn<PaymentFields, unknown, PaymentInput>;

export function usePaymentForm(totalPaise: number, mode: PaymentInput['mode'] = 'cash'): PaymentForm {
  const resolver = useMemo(() => zodResolver(createPaymentSchema(totalPaise)), [totalPaise]);
  return useForm({
    resolver,
    values: { mode, received: '', cash: '', upi: '', card: '' },
  });
}

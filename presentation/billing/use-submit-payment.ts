import { useTranslation } from 'react-i18next';

import type { PaymentInput } from '@/core/billing/payments';
import { saveBill } from '@/core/billing/save-bill';
import { sendBillOnWhatsApp } from '@/core/whatsapp/send-whatsapp';
import { useAccountContext } from '@/presentation/database/account-context';
import { useRequirePrinter } from '@/presentation/printing/use-print';
import { playSuccessHaptic, useCommand } from '@/presentation/theme';

import { useClockCheck } from './use-clock-check';
import type { PaymentForm } from './use-payment-form';

type Delivery = 'print' | 'whatsApp' | 'none';

/** Returns a function that validates `form`, saves the order's bill and then delivers it. */
export function useSubmitPayment(orderId: string, form: PaymentForm): (delivery: Delivery) => void {
  const { t } = useTranslation('billing');
  const context = useAccountContext();
  const runWithCheckedClock = useClockCheck();
  const requirePrinter = useRequirePrinter();
  const whatsApp = useCommand(sendBillOnWhatsApp, { failureMessage: t('errors.shareFailed') });

  const save = useCommand((payment: PaymentInput, delivery: Delivery) =>
    runWithCheckedClock(() => {
      const bill = saveBill(context, orderId, payment, { isPrinted: delivery === 'print' });
      playSuccessHaptic();
      if (delivery === 'print') requirePrinter();
      if (delivery === 'whatsApp')
        void whatsApp.run(context.services, { bill, cancellation: null, correction: null });
    }),
  );

  return (delivery) => void form.handleSubmit((payment) => save.run(payment, delivery))();
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PaymentInput } from '@/core/billing/payments';
import { saveBill } from '@/core/billing/save-bill';
import { issueEstimate } from '@/core/orders/edit-order';
import type { OpenOrder } from '@/core/orders/order-tables';
import { sendBillOnWhatsApp } from '@/core/whatsapp/send-whatsapp';
import { useAccountContext } from '@/presentation/database/account-context';
import { useOrderTitle } from '@/presentation/ordering/use-order-title';
import { usePrint, useRequirePrinter } from '@/presentation/printing/use-print';
import { Button, playSuccessHaptic, Screen, useCommand, useIsWide, useTheme } from '@/presentation/theme';

import { BillOptions } from './bill-options';
import { BillSummary } from './bill-summary';
import { PaymentBalance } from './payment-balance';
import { PaymentSection } from './payment-section';
import { useBillDraft } from './use-bill-draft';
import { useClockCheck } from './use-clock-check';
import { usePaymentForm } from './use-payment-form';

type Delivery = 'print' | 'whatsApp' | 'none';

export function BillReviewForm({ order }: { order: OpenOrder }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['billing', 'common']);
  const context = useAccountContext();
  const isWide = useIsWide();
  const draft = useBillDraft(order);
  const form = usePaymentForm(draft.totalPaise);
  const runWithCheckedClock = useClockCheck();
  const print = usePrint();
  const requirePrinter = useRequirePrinter();
  const { fullTitle } = useOrderTitle()(order);
  const whatsApp = useCommand(sendBillOnWhatsApp, { failureMessage: t('errors.shareFailed') });

  const save = useCommand((payment: PaymentInput, delivery: Delivery) =>
    runWithCheckedClock(() => {
      const bill = saveBill(context, order.id, payment, { isPrinted: delivery === 'print' });
      playSuccessHaptic();
      if (delivery === 'print') requirePrinter();
      if (delivery === 'whatsApp')
        void whatsApp.run(context.services, { bill, cancellation: null, correction: null });
    }),
  );

  function submitPayment(delivery: Delivery): void {
    void form.handleSubmit((payment) => save.run(payment, delivery))();
  }

  const secondaryButtonStyle = tw.style('px-2', isWide ? 'min-w-32' : 'min-w-16');

  return (
    <Screen
      title={t('title')}
      subtitle={fullTitle}
      footer={
        <>
          <PaymentBalance form={form} totalPaise={draft.totalPaise} />
          <View style={tw`flex-row gap-2`}>
            <Button
              isStacked
              size="small"
              variant="secondary"
              icon="printer"
              label={t('common:actions.print')}
              onPress={() => submitPayment('print')}
              style={secondaryButtonStyle}
            />
            <Button
              isStacked
              size="small"
              variant="secondary"
              icon="message-circle"
              label={t('whatsApp')}
              aria-label={t('sendOnWhatsApp')}
              onPress={() => submitPayment('whatsApp')}
              style={secondaryButtonStyle}
            />
            <Button
              label={t('common:actions.save')}
              amountPaise={draft.totalPaise}
              onPress={() => submitPayment('none')}
              style={tw`flex-1`}
            />
          </View>
        </>
      }
    >
      <View style={tw.style(isWide ? 'flex-row gap-6' : 'gap-2')}>
        <View style={tw.style(isWide && 'flex-1')}>
          <BillSummary draft={draft} />
        </View>
        <View style={tw.style('gap-2', isWide && 'flex-1')}>
          <BillOptions order={order} draft={draft} />
          {order.tableId !== null && (
            <Button
              variant="outline"
              size="small"
              icon="printer"
              label={t('printEstimate')}
              onPress={() => print(() => issueEstimate(context, order.id))}
              style={tw`mb-2`}
            />
          )}
          <PaymentSection form={form} draft={draft} onUpiReceived={() => submitPayment('none')} />
        </View>
      </View>
    </Screen>
  );
}

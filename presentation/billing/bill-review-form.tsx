import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { issueEstimate } from '@/core/orders/edit-order';
import type { OpenOrder } from '@/core/orders/order-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useOrderTitle } from '@/presentation/ordering/use-order-title';
import { usePrint } from '@/presentation/printing/use-print';
import { Button, Screen, useIsWide, useTheme } from '@/presentation/theme';

import { BillOptions } from './bill-options';
import { BillSummary } from './bill-summary';
import { PaymentBalance } from './payment-balance';
import { PaymentSection } from './payment-section';
import { useBillDraft } from './use-bill-draft';
import { usePaymentForm } from './use-payment-form';
import { useSubmitPayment } from './use-submit-payment';

export function BillReviewForm({ order }: { order: OpenOrder }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['billing', 'common']);
  const context = useAccountContext();
  const isWide = useIsWide();
  const draft = useBillDraft(order);
  const form = usePaymentForm(draft.totalPaise);
  const submitPayment = useSubmitPayment(order.id, form);
  const print = usePrint();
  const { fullTitle } = useOrderTitle()(order);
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

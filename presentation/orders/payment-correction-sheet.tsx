import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { correctPayment } from '@/core/billing/amend-bill';
import type { Bill } from '@/core/billing/bill-tables';
import type { PaymentInput } from '@/core/billing/payments';
import { formatRupees } from '@/core/money/format-money';
import { PaymentBalance } from '@/presentation/billing/payment-balance';
import { PaymentModeCards } from '@/presentation/billing/payment-mode-cards';
import { SplitPaymentFields } from '@/presentation/billing/split-payment-fields';
import { usePaymentForm } from '@/presentation/billing/use-payment-form';
import { useAccountContext } from '@/presentation/database/account-context';
import { usePinPrompt } from '@/presentation/pin';
import { type Disclosure, FormSheet, showToast, useCommand } from '@/presentation/theme';

interface PaymentCorrectionSheetProps {
  bill: Bill;
  currentMode: PaymentInput['mode'];
  sheet: Disclosure;
}

export function PaymentCorrectionSheet({
  bill,
  currentMode,
  sheet,
}: PaymentCorrectionSheetProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const context = useAccountContext();
  const requestPin = usePinPrompt();
  const form = usePaymentForm(bill.totalPaise, currentMode);
  const mode = useWatch({ control: form.control, name: 'mode' });
  const billText = `${bill.billNumber} · ${formatRupees(bill.totalPaise)}`;

  const correct = useCommand(async (payment: PaymentInput) => {
    if (payment.mode === currentMode && payment.mode !== 'split') return sheet.close();
    if (!(await requestPin('paymentCorrection', billText))) return;
    correctPayment(context, bill.id, payment);
    sheet.close();
    showToast(t('correction.corrected'), { tone: 'success' });
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('correction.title')}
      subtitle={billText}
      submitLabel={t('common:actions.save')}
      onSubmit={correct.run}
    >
      <PaymentModeCards form={form} />
      {mode === 'split' && <SplitPaymentFields form={form} totalPaise={bill.totalPaise} />}
      <PaymentBalance form={form} totalPaise={bill.totalPaise} />
    </FormSheet>
  );
}

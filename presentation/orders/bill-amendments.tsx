import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BillDetail, getCurrentPayments } from '@/core/billing/bill-queries';
import { getPaymentMode } from '@/core/billing/payments';
import { OptionsButton, useDisclosure } from '@/presentation/theme';

import { CancelSheet } from './cancel-sheet';
import { PaymentCorrectionSheet } from './payment-correction-sheet';

/** The header button for what can still happen to a saved bill. */
export function BillAmendments({ detail }: { detail: BillDetail }): ReactElement {
  const { t } = useTranslation('orders');
  const correctionSheet = useDisclosure();
  const rebillSheet = useDisclosure();
  const cancelSheet = useDisclosure();
  const { bill, cancellation } = detail;

  return (
    <>
      {!cancellation && (
        <OptionsButton
          title={bill.billNumber}
          actions={[
            { icon: 'wallet', label: t('correction.title'), onPress: correctionSheet.open },
            {
              icon: 'rotate-ccw',
              label: t('cancel.rebill'),
              description: t('cancel.rebillHint'),
              onPress: rebillSheet.open,
            },
            { icon: 'ban', label: t('cancel.title'), isDestructive: true, onPress: cancelSheet.open },
          ]}
        />
      )}
      <PaymentCorrectionSheet
        bill={bill}
        currentMode={getPaymentMode(getCurrentPayments(detail))}
        sheet={correctionSheet}
      />
      <CancelSheet detail={detail} sheet={rebillSheet} isRebill />
      <CancelSheet detail={detail} sheet={cancelSheet} />
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BillDetail, findBillDetail, getCurrentPayments } from '@/core/billing/bill-queries';
import { getPaymentMode } from '@/core/billing/payments';
import { listDuplicateBills } from '@/core/billing/search-bills';
import { formatRupees } from '@/core/money/format-money';
import { hasBeenPrinted, queueBill } from '@/core/printing/queue-print';
import { createBillReceipt } from '@/core/receipts/bill-receipt';
import { BillShareButtons } from '@/presentation/billing/bill-share-buttons';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { usePrint } from '@/presentation/printing/use-print';
import { ReceiptView } from '@/presentation/receipts/receipt-view';
import { Banner, NotFoundScreen, Screen } from '@/presentation/theme';

import { BillAmendments } from './bill-amendments';

function BillNotices({ detail: { bill, cancellation, correction } }: { detail: BillDetail }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useDateFormat();
  const duplicate = useLiveQuery(listDuplicateBills, bill.businessDate).find(
    ({ billId }) => billId === bill.id,
  );
  return (
    <>
      {cancellation && (
        <Banner
          tone="error"
          icon="ban"
          title={t('cancel.notice', { time: formatDateTime(cancellation.cancelledAt) })}
          message={cancellation.reason}
        />
      )}
      {correction && (
        <Banner
          icon="wallet"
          message={t('correction.notice', { time: formatDateTime(correction.correctedAt) })}
        />
      )}
      {duplicate && (
        <Banner
          tone="warning"
          title={t('duplicate.title')}
          message={t('duplicate.message', { ...duplicate })}
        />
      )}
    </>
  );
}

function BillFooter({ detail }: { detail: BillDetail }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { identity } = useAccountContext();
  const print = usePrint();
  const { bill } = detail;
  const isPrinted = useLiveQuery(hasBeenPrinted, bill, identity.billSeries);
  return (
    <BillShareButtons
      detail={detail}
      printLabel={t(isPrinted ? 'reprint' : 'common:actions.print')}
      onPrint={() => print((context) => queueBill(context, bill))}
    />
  );
}

/** A bill's receipt and actions, as a screen or as the pane beside the list. */
export function BillDetailView({
  billId,
  isPane = false,
}: {
  billId: string;
  isPane?: boolean;
}): ReactElement {
  const { t } = useTranslation('common');
  const detail = useLiveQuery(findBillDetail, billId);
  if (!detail) return <NotFoundScreen />;

  const { bill } = detail;
  return (
    <Screen
      isTab={isPane}
      title={bill.billNumber}
      subtitle={`${formatRupees(bill.totalPaise)} · ${t(`paymentModes.${getPaymentMode(getCurrentPayments(detail))}`)}`}
      actions={<BillAmendments detail={detail} />}
      footer={<BillFooter detail={detail} />}
    >
      <BillNotices detail={detail} />
      <ReceiptView document={createBillReceipt(detail)} />
    </Screen>
  );
}

export function BillScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BillDetailView billId={id} />;
}

import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { findBillForOrder } from '@/core/billing/bill-queries';
import { findOpenOrder } from '@/core/orders/order-queries';
import { queueBill } from '@/core/printing/queue-print';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { ClosedOrderScreen } from '@/presentation/ordering/closed-order-screen';
import { usePrint } from '@/presentation/printing/use-print';
import { useGoBack } from '@/presentation/theme';

import { BillReviewForm } from './bill-review-form';
import { SavedBillView } from './saved-bill-view';

/** Reviews an open order, and confirms its bill once it has one. */
export function BillReviewScreen(): ReactElement {
  const { id = '', isSplitPart } = useLocalSearchParams<{ id?: string; isSplitPart?: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  const print = usePrint();
  const order = useLiveQuery(findOpenOrder, id);
  const bill = useLiveQuery(findBillForOrder, id);

  if (bill) {
    const returnsToOrdering = bill.tableLabel === null || isSplitPart !== undefined;
    return (
      <SavedBillView
        bill={bill}
        onPrint={() => print((context) => queueBill(context, bill))}
        onDone={returnsToOrdering ? goBack : () => router.dismissTo('/')}
      />
    );
  }
  if (!order) return <ClosedOrderScreen />;
  return <BillReviewForm order={order} />;
}

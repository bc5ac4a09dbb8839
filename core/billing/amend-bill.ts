import { logActivity } from '@/core/activity/log-activity';
import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import { putRecord } from '@/core/database/records';
import { returnBillStock } from '@/core/inventory/bill-stock';
import { reopenBill } from '@/core/orders/reopen-bill';
import { rebuildDailyTotals } from '@/core/sales/daily-totals';

import { type BillDetail, findBillDetail, getCurrentPayments } from './bill-queries';
import { billCancellations, paymentCorrections } from './bill-tables';
import { type PaymentInput, resolvePayments } from './payments';

function getPaidBillDetail({ database }: AccountContext, billId: string): BillDetail {
  const detail = findBillDetail(database, billId);
  if (!detail) throw new Error(`bills has no record with id ${billId}`);
  if (detail.cancellation) throw new CommandError('billCancelled', `bill ${billId} is already cancelled`);
  return detail;
}

/** The caller has verified the owner PIN. The bill keeps its number. */
export function cancelBill(
  context: AccountContext,
  billId: string,
  { reason, isWasted }: { reason: string; isWasted: boolean },
): void {
  context.database.runTransaction(() => {
    const { bill } = getPaidBillDetail(context, billId);
    const { billNumber, businessDate, totalPaise } = bill;
    const cancelledAt = context.services.clock.getTimeMs();

    putRecord(context, billCancellations, {
      id: `cancellation:${billId}`,
      billId,
      businessDate,
      cancelledAt,
      reason,
      isWasted,
    });
    if (!isWasted) returnBillStock(context.database, bill, cancelledAt);
    logActivity(context, { kind: 'billCancellation', billNumber, amountPaise: totalPaise, reason });
    rebuildDailyTotals(context.database, businessDate);
  });
}

/** Cancels the bill and returns the id of a new order with its lines. The new bill uses the stock again. */
export function cancelAndRebill(context: AccountContext, billId: string, reason: string): string {
  return context.database.runTransaction(() => {
    const { bill } = getPaidBillDetail(context, billId);
    cancelBill(context, billId, { reason, isWasted: false });
    return reopenBill(context, bill);
  });
}

/** The caller has verified the owner PIN. */
export function correctPayment(context: AccountContext, billId: string, payment: PaymentInput): void {
  context.database.runTransaction(() => {
    const detail = getPaidBillDetail(context, billId);
    const { billNumber, businessDate, totalPaise } = detail.bill;
    const { payments } = resolvePayments(payment, totalPaise);
    const correctedAt = context.services.clock.getTimeMs();

    putRecord(context, paymentCorrections, {
      id: `payment-correction:${billId}`,
      billId,
      businessDate,
      correctedAt,
      payments,
    });
    logActivity(context, {
      kind: 'paymentCorrection',
      billNumber,
      amountPaise: totalPaise,
      previousModes: getCurrentPayments(detail).map(({ mode }) => mode),
      modes: payments.map(({ mode }) => mode),
    });
    rebuildDailyTotals(context.database, businessDate);
  });
}

import { sumBy } from '@/core/money/arithmetic';
import { formatAmount } from '@/core/money/format-money';

import type { Bill, Payment } from './bill-tables';

export type PaymentInput =
  | { mode: 'cash'; receivedPaise?: number | null }
  | { mode: 'upi' | 'card' }
  | { mode: 'split'; parts: Payment[] };

export function resolvePayments(
  input: PaymentInput,
  totalPaise: number,
): Pick<Bill, 'payments' | 'cashReceivedPaise'> {
  if (input.mode === 'split') {
    const partsPaise = sumBy(input.parts, (part) => part.amountPaise);
    if (partsPaise !== totalPaise || input.parts.some((part) => part.amountPaise < 0)) {
      throw new RangeError(
        `parts must be non-negative and sum to totalPaise ${totalPaise}, got ${JSON.stringify(input.parts)}`,
      );
    }
    const payments = input.parts.filter((part) => part.amountPaise > 0);
    return {
      payments: payments.length > 0 ? payments : [{ mode: 'cash', amountPaise: 0 }],
      cashReceivedPaise: null,
    };
  }

  const cashReceivedPaise = input.mode === 'cash' ? (input.receivedPaise ?? null) : null;
  if (cashReceivedPaise !== null && cashReceivedPaise < totalPaise) {
    throw new RangeError(`receivedPaise must be at least totalPaise ${totalPaise}, got ${cashReceivedPaise}`);
  }
  return { payments: [{ mode: input.mode, amountPaise: totalPaise }], cashReceivedPaise };
}

export function getChangePaise({
  cashReceivedPaise,
  totalPaise,
}: Pick<Bill, 'cashReceivedPaise' | 'totalPaise'>): number {
  return cashReceivedPaise === null ? 0 : cashReceivedPaise - totalPaise;
}

const BANKNOTES_PAISE = [10_00, 50_00, 100_00, 200_00, 500_00];

/** The amounts above `totalPaise` that a customer is likely to hand over, in ascending order. */
export function suggestCashAmounts(totalPaise: number): number[] {
  const amounts = BANKNOTES_PAISE.map((notePaise) => Math.ceil(totalPaise / notePaise) * notePaise);
  return [...new Set(amounts)].filter((amountPaise) => amountPaise > totalPaise).sort((a, b) => a - b);
}

export function createUpiUri(request: {
  upiId: string;
  payeeName: string;
  amountPaise: number;
  note: string;
}): string {
  // URLSearchParams would write a space as "+" and the "@" of a UPI ID as "%40".
  const payeeAddress = encodeURIComponent(request.upiId).replace('%40', '@');
  const amount = formatAmount(request.amountPaise).replace(/,/g, '');
  return `upi://pay?pa=${payeeAddress}&pn=${encodeURIComponent(request.payeeName)}&am=${amount}&cu=INR&tn=${encodeURIComponent(request.note)}`;
}

export function getPaymentMode(payments: Payment[]): PaymentInput['mode'] {
  return payments.length > 1 ? 'split' : (payments[0]?.mode ?? 'cash');
}

import { desc, eq, type SQL } from 'drizzle-orm';

import type { Database } from '@/core/database/database';

import { type Bill, billCancellations, bills, type Payment, paymentCorrections } from './bill-tables';

const SUMMARY_COLUMNS = {
  id: bills.id,
  billNumber: bills.billNumber,
  createdAt: bills.createdAt,
  businessDate: bills.businessDate,
  orderType: bills.orderType,
  tableLabel: bills.tableLabel,
  tokenNumber: bills.tokenNumber,
  customerName: bills.customerName,
  discountPaise: bills.discountPaise,
  totalPaise: bills.totalPaise,
};

/** What a list row shows. It is read without parsing the bill's lines. */
export interface BillSummary extends Pick<Bill, keyof typeof SUMMARY_COLUMNS> {
  /** After any correction. */
  payments: Payment[];
  /** Null unless the bill is cancelled. */
  cancellationReason: string | null;
}

export interface BillSummaryPage {
  bills: BillSummary[];
  hasMore: boolean;
}

/**
 * The newest `limit` bills that match `condition`, which may refer to `bills`, `billCancellations` and
 * `paymentCorrections`. Bound `condition` by an indexed column.
 */
export function listBillSummaries(
  { orm }: Database,
  condition: SQL | undefined,
  limit: number,
): BillSummaryPage {
  const rows = orm
    .select({
      ...SUMMARY_COLUMNS,
      payments: bills.payments,
      correctedPayments: paymentCorrections.payments,
      cancellationReason: billCancellations.reason,
    })
    .from(bills)
    .leftJoin(billCancellations, eq(billCancellations.billId, bills.id))
    .leftJoin(paymentCorrections, eq(paymentCorrections.billId, bills.id))
    .where(condition)
    .orderBy(desc(bills.businessDate), desc(bills.createdAt), desc(bills.sequence))
    .limit(limit + 1)
    .all();

  return {
    bills: rows
      .slice(0, limit)
      .map(({ correctedPayments, ...row }) => ({ ...row, payments: correctedPayments ?? row.payments })),
    hasMore: rows.length > limit,
  };
}

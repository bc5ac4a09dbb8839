import { eq, type SQL } from 'drizzle-orm';

import type { Database } from '@/core/database/database';

import {
  type Bill,
  type BillCancellation,
  billCancellations,
  bills,
  type Payment,
  type PaymentCorrection,
  paymentCorrections,
} from './bill-tables';

export interface BillDetail {
  bill: Bill;
  cancellation: BillCancellation | null;
  correction: PaymentCorrection | null;
}

/** The bill's payments after any correction. */
export function getCurrentPayments({ bill, correction }: BillDetail): Payment[] {
  return correction?.payments ?? bill.payments;
}

/** The bills that match `condition`, oldest first. Bound `condition` by an indexed column. */
export function listBillDetails({ orm }: Database, condition: SQL | undefined): BillDetail[] {
  return orm
    .select({ bill: bills, cancellation: billCancellations, correction: paymentCorrections })
    .from(bills)
    .leftJoin(billCancellations, eq(billCancellations.billId, bills.id))
    .leftJoin(paymentCorrections, eq(paymentCorrections.billId, bills.id))
    .where(condition)
    .orderBy(bills.createdAt, bills.billNumber)
    .all();
}

export function findBillDetail(database: Database, billId: string): BillDetail | undefined {
  return listBillDetails(database, eq(bills.id, billId))[0];
}

export function findBillForOrder({ orm }: Database, orderId: string): Bill | undefined {
  return orm.select().from(bills).where(eq(bills.orderId, orderId)).get();
}

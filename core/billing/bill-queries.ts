import { eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import { definePreparedQuery } from '@/core/database/prepared-query';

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

const getSelectByOrder = definePreparedQuery((orm) =>
  orm
    .select()
    .from(bills)
    .where(eq(bills.orderId, sql.placeholder('orderId')))
    .prepare(),
);

export function findBillForOrder(database: Database, orderId: string): Bill | undefined {
  return getSelectByOrder(database).get({ orderId });
}

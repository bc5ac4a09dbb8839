import { and, eq, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/core/database/database';
import { normalizeDigits, parseMobileNumber } from '@/core/input/parse-input';
import type { OpenOrder } from '@/core/orders/order-tables';
import type { IsoDate } from '@/core/time/india-time';

import { type BillSummaryPage, listBillSummaries } from './bill-summaries';
import { billCancellations, bills } from './bill-tables';

export interface BillFilter {
  businessDate: IsoDate;
  searchText: string;
}

const MIN_PHONE_FRAGMENT_LENGTH = 4;

function normalizeSearchText(searchText: string): string {
  return normalizeDigits(searchText).trim().replace(/^#/, '').toLowerCase();
}

/** A bill number or a whole mobile number matches on any date. Everything else matches on `businessDate`. */
function createSearchCondition(businessDate: IsoDate, text: string): SQL | undefined {
  const mobileNumber = parseMobileNumber(text);
  if (mobileNumber) return eq(bills.customerPhone, mobileNumber);

  const numberSequence = /-(\d{4,})$/.exec(text)?.[1];
  if (numberSequence) {
    return and(
      eq(bills.sequence, Number(numberSequence)),
      sql`instr(lower(${bills.billNumber}), ${text}) > 0`,
    );
  }

  const isSameDay = eq(bills.businessDate, businessDate);
  if (!/^\d+$/.test(text)) {
    const isNamed = sql`instr(lower(${bills.customerName}), ${text}) > 0`;
    const isNumbered = sql`instr(lower(${bills.billNumber}), ${text}) = 1`;
    return and(isSameDay, or(isNamed, isNumbered, sql`lower(${bills.tableLabel}) = ${text}`));
  }
  const hasPhoneFragment =
    text.length >= MIN_PHONE_FRAGMENT_LENGTH ? sql`instr(${bills.customerPhone}, ${text}) > 0` : undefined;
  return or(
    eq(bills.sequence, Number(text)),
    and(isSameDay, or(eq(bills.tokenNumber, Number(text)), hasPhoneFragment)),
  );
}

export function searchBills(
  database: Database,
  { businessDate, searchText }: BillFilter,
  limit: number,
): BillSummaryPage {
  const text = normalizeSearchText(searchText);
  return listBillSummaries(
    database,
    text === '' ? eq(bills.businessDate, businessDate) : createSearchCondition(businessDate, text),
    limit,
  );
}

export function filterOpenOrders(orders: OpenOrder[], searchText: string): OpenOrder[] {
  const text = parseMobileNumber(searchText) ?? normalizeSearchText(searchText);
  return orders.filter(
    ({ tokenNumber, tableLabel, customerName, customerPhone }) =>
      text === '' ||
      String(tokenNumber) === text ||
      [tableLabel, customerName].some((name) => name?.toLowerCase().includes(text)) ||
      (text.length >= MIN_PHONE_FRAGMENT_LENGTH && customerPhone?.includes(text)),
  );
}

export interface DuplicateBill {
  billId: string;
  billNumber: string;
  otherBillNumber: string;
}

/** The paid bills of `businessDate` whose order another phone also billed while offline. */
export function listDuplicateBills({ orm }: Database, businessDate: IsoDate): DuplicateBill[] {
  const otherBills = alias(bills, 'other_bills');
  const otherCancellations = alias(billCancellations, 'other_cancellations');
  return orm
    .select({ billId: bills.id, billNumber: bills.billNumber, otherBillNumber: otherBills.billNumber })
    .from(bills)
    .innerJoin(otherBills, and(eq(otherBills.orderId, bills.orderId), ne(otherBills.id, bills.id)))
    .leftJoin(billCancellations, eq(billCancellations.billId, bills.id))
    .leftJoin(otherCancellations, eq(otherCancellations.billId, otherBills.id))
    .where(
      and(eq(bills.businessDate, businessDate), isNull(billCancellations.id), isNull(otherCancellations.id)),
    )
    .orderBy(bills.createdAt)
    .all();
}

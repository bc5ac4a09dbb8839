import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PrinterErrorCode } from './printer-transport';
import type { BillDraft } from '../billing/bill-draft';
import type { KotTicket } from '../orders/order-tables';
import type { ReceiptDocument } from '../receipts/receipt-document';

export type PrintContent =
  | { kind: 'bill'; billId: string; billNumber: string; totalPaise: number; isDuplicate: boolean }
  | { kind: 'estimate'; draft: BillDraft }
  | { kind: 'kot'; ticket: KotTicket; isDuplicate: boolean }
  | { kind: 'testPage' }
  | { kind: 'document'; title: string; document: ReceiptDocument };

export type PrintFailureCode = PrinterErrorCode | 'appClosed' | 'renderFailed';

/** Local to the phone. A job's row is deleted once it has printed. */
export const printJobs = sqliteTable(
  'print_jobs',
  {
    /** Jobs print in the order of their ids. */
    id: integer().primaryKey({ autoIncrement: true }),
    /** A new job replaces an unprinted job with the same key. */
    subjectKey: text().notNull(),
    status: text().$type<'queued' | 'printing' | 'failed'>().notNull(),
    failureCode: text().$type<PrintFailureCode>(),
    createdAt: integer().notNull(),
    content: text({ mode: 'json' }).$type<PrintContent>().notNull(),
  },
  (table) => [index('print_jobs_status').on(table.status), index('print_jobs_subject').on(table.subjectKey)],
);

/** The bills that this phone has put on paper. */
export const printedBills = sqliteTable('printed_bills', { billId: text().primaryKey() });

export type PrintJob = typeof printJobs.$inferSelect;

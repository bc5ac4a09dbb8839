// Each function adds a row to the caller's transaction, or does nothing when no printer is paired.
import { and, eq, ne } from 'drizzle-orm';

import type { BillDraft } from '@/core/billing/bill-draft';
import type { Bill } from '@/core/billing/bill-tables';
import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import type { KotTicket } from '@/core/orders/order-tables';
import type { ReceiptDocument } from '@/core/receipts/receipt-document';

import { findPairedPrinter } from './print-settings';
import { type PrintContent, type PrintJob, printedBills, printJobs } from './print-tables';

function listSubjectJobs({ orm }: Database, subjectKey: string): PrintJob[] {
  return orm.select().from(printJobs).where(eq(printJobs.subjectKey, subjectKey)).all();
}

function queueJob({ database, services }: AccountContext, subjectKey: string, content: PrintContent): void {
  if (findPairedPrinter(database) === null) return;

  const jobs = listSubjectJobs(database, subjectKey);
  const contentJson = JSON.stringify(content);
  if (jobs.some((job) => job.status !== 'failed' && JSON.stringify(job.content) === contentJson)) return;

  database.runTransaction(() => {
    const isReplaced = and(eq(printJobs.subjectKey, subjectKey), ne(printJobs.status, 'printing'));
    if (jobs.length > 0) database.orm.delete(printJobs).where(isReplaced).run();
    const createdAt = services.clock.getTimeMs();
    database.orm.insert(printJobs).values({ subjectKey, status: 'queued', createdAt, content }).run();
  });
}

/** An order's estimates and its bill share this key, so a bill replaces an unprinted estimate. */
function getOrderKey({ orderId }: BillDraft): string {
  return `order:${orderId}`;
}

/** Another phone's bill counts as printed, because this phone cannot know. */
export function hasBeenPrinted(
  { orm }: Database,
  bill: Pick<Bill, 'id' | 'series'>,
  billSeries: string,
): boolean {
  return (
    bill.series !== billSeries ||
    orm.select().from(printedBills).where(eq(printedBills.billId, bill.id)).get() !== undefined
  );
}

/** Every copy after the first is marked "Duplicate". */
export function queueBill(context: AccountContext, bill: Bill): void {
  const { id: billId, billNumber, totalPaise } = bill;
  const isDuplicate = hasBeenPrinted(context.database, bill, context.identity.billSeries);
  queueJob(context, getOrderKey(bill), { kind: 'bill', billId, billNumber, totalPaise, isDuplicate });
}

export function queueEstimate(context: AccountContext, draft: BillDraft): void {
  queueJob(context, getOrderKey(draft), { kind: 'estimate', draft });
}

export function queueKotTicket(
  context: AccountContext,
  ticket: KotTicket,
  { isDuplicate = false } = {},
): void {
  queueJob(context, `kot:${ticket.id}`, { kind: 'kot', ticket, isDuplicate });
}

export function queueTestPage(context: AccountContext): void {
  queueJob(context, 'test-page', { kind: 'testPage' });
}

/** `title` names the job in the Unprinted list. A job replaces an unprinted one with the same title. */
export function queueDocument(context: AccountContext, title: string, document: ReceiptDocument): void {
  queueJob(context, `document:${title}`, { kind: 'document', title, document });
}

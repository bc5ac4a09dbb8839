import { findBillDetail } from '@/core/billing/bill-queries';
import { saveBill } from '@/core/billing/save-bill';
import { findLogoBase64 } from '@/core/outlet/outlet';
import { encodeReceipt } from '@/core/printing/encode-receipt';
import { PrintQueue } from '@/core/printing/print-queue';
import { countActiveJobs, listUnprintedJobs, retryJobs } from '@/core/printing/unprinted-jobs';
import { createBillReceipt } from '@/core/receipts/bill-receipt';
import { decodeEscPos } from '@/dev/printer/decode-escpos';

import { createItem, createOrder, createOutletContext } from './billing-factories';
import { pairFakePrinter } from './pair-fake-printer';
import { loadSkia } from './printing-services';

/** Returns the queue and the failures that it has reported. */
export function startPrintQueue(context) {
  const failures = [];
  return { queue: new PrintQueue(context, (failure) => failures.push(failure)), failures };
}

/** An outlet whose queue is running, with the fake printer paired. */
export function startPrintingOutlet(outletFields = {}, settings = {}) {
  const context = createOutletContext(outletFields);
  pairFakePrinter(context, settings);
  return { context, printer: context.services.bluetooth.printer, ...startPrintQueue(context) };
}

export function savePrintedBill(context) {
  return saveBill(
    context,
    createOrder(context, [[createItem(context), 2]]).id,
    { mode: 'cash' },
    { isPrinted: true },
  );
}

export async function waitUntil(isDone) {
  while (!isDone()) await new Promise((resolve) => setImmediate(resolve));
}

export function waitUntilQueueIsIdle({ database }) {
  return waitUntil(() => countActiveJobs(database) === 0);
}

export function retryFailedJobs(context) {
  retryJobs(
    context.database,
    listUnprintedJobs(context.database).map(({ id }) => id),
  );
  return waitUntilQueueIsIdle(context);
}

export function getBillReceipt({ database }, bill, options?) {
  return createBillReceipt(findBillDetail(database, bill.id), options);
}

/** The paper that a printer makes of `document`. */
export async function printDocument({ database }, document, settings = {}) {
  const bytes = await encodeReceipt(document, {
    paperWidthMm: 58,
    isCompatibilityMode: false,
    loadSkia,
    findLogo: (logoId) => findLogoBase64(database, logoId),
    ...settings,
  });
  return decodeEscPos(bytes).slips.flat();
}

import { findBillDetail } from '@/core/billing/bill-queries';
import { saveBill } from '@/core/billing/save-bill';
import { issueEstimate } from '@/core/orders/edit-order';
import { sendKot } from '@/core/orders/kot';
import { updatePrintSettings } from '@/core/printing/print-settings';
import { queueBill } from '@/core/printing/queue-print';
import { discardJobs, findLastFailureCode, listUnprintedJobs } from '@/core/printing/unprinted-jobs';
import { getSlipText } from '@/dev/printer/decode-escpos';
import { createBill, createItem, createOrder, createOutletContext } from '@/test/support/billing-factories';
import {
  savePrintedBill,
  startPrintingOutlet,
  waitUntil,
  waitUntilQueueIsIdle,
} from '@/test/support/printing-factories';

test('queues nothing while no printer is paired', () => {
  const context = createOutletContext();
  const order = createOrder(context, [[createItem(context), 2]]);

  sendKot(context, order.id);
  issueEstimate(context, order.id);
  saveBill(context, order.id, { mode: 'cash' }, { isPrinted: true });

  expect(listUnprintedJobs(context.database)).toEqual([]);
});

test('prints a bill once and removes its job', async () => {
  const { context, printer } = startPrintingOutlet();

  const bill = savePrintedBill(context);
  await waitUntilQueueIsIdle(context);

  expect(printer.getSlips().map(getSlipText)).toEqual([expect.stringContaining(bill.billNumber)]);
  expect(listUnprintedJobs(context.database)).toEqual([]);
});

test('keeps one connection between jobs', async () => {
  const { context, printer } = startPrintingOutlet();

  for (let billCount = 0; billCount < 2; billCount += 1) {
    savePrintedBill(context);
    await waitUntilQueueIsIdle(context);
  }

  expect(printer).toMatchObject({ connectionCount: 1, isConnected: true });
});

test('the next bill is saved while a job is printing, and prints after it', async () => {
  const { context, printer } = startPrintingOutlet();
  printer.isStalled = true;
  const firstBill = savePrintedBill(context);
  await waitUntil(() => printer.isConnected);

  const secondBill = savePrintedBill(context);
  expect(findBillDetail(context.database, secondBill.id)).toBeDefined();
  printer.isStalled = false;
  await waitUntilQueueIsIdle(context);

  expect(printer.getSlips().map(getSlipText)).toEqual(
    [firstBill, secondBill].map(({ billNumber }) => expect.stringContaining(billNumber)),
  );
});

test('the first copy of a bill that was saved without printing is not marked', async () => {
  const { context, printer } = startPrintingOutlet();

  queueBill(context, createBill(context, [[createItem(context), 2]]));
  await waitUntilQueueIsIdle(context);

  expect(printer.getSlips().map(getSlipText)).toEqual([expect.not.stringContaining('Duplicate')]);
});

test('a reprint is marked, and a double tap prints it once', async () => {
  const { context, printer } = startPrintingOutlet();
  const bill = savePrintedBill(context);
  await waitUntilQueueIsIdle(context);

  queueBill(context, bill);
  queueBill(context, bill);
  await waitUntilQueueIsIdle(context);

  expect(printer.getSlips().slice(1).map(getSlipText)).toEqual([expect.stringContaining('(Duplicate)')]);
});

test('a reprint of a bill that failed to print replaces its job and is not marked', async () => {
  const { context, printer } = startPrintingOutlet();
  printer.isOn = false;
  const bill = savePrintedBill(context);
  await waitUntilQueueIsIdle(context);
  printer.isOn = true;

  queueBill(context, bill);
  await waitUntilQueueIsIdle(context);

  expect(printer.getSlips().map(getSlipText)).toEqual([expect.not.stringContaining('Duplicate')]);
  expect(listUnprintedJobs(context.database)).toEqual([]);
});

test("a bill replaces its order's unprinted estimate", async () => {
  const { context, printer } = startPrintingOutlet();
  printer.isOn = false;
  const order = createOrder(context, [[createItem(context), 2]]);
  issueEstimate(context, order.id);
  await waitUntilQueueIsIdle(context);

  saveBill(context, order.id, { mode: 'cash' }, { isPrinted: true });
  await waitUntilQueueIsIdle(context);

  expect(listUnprintedJobs(context.database).map(({ content }) => content.kind)).toEqual(['bill']);
});

test('discarding a job keeps its bill', async () => {
  const { context, printer, failures } = startPrintingOutlet();
  printer.isOn = false;
  const bill = savePrintedBill(context);
  await waitUntilQueueIsIdle(context);

  discardJobs(context.database, failures[0].jobIds);

  expect(listUnprintedJobs(context.database)).toEqual([]);
  expect(findBillDetail(context.database, bill.id)).toBeDefined();
});

test('a job fails when its printer is forgotten before it prints', async () => {
  const { context, failures } = startPrintingOutlet();

  savePrintedBill(context);
  updatePrintSettings(context.database, { printer: null });
  await waitUntilQueueIsIdle(context);

  expect(failures).toMatchObject([{ code: 'notConnected' }]);
});

test('compatibility mode uses 20-byte writes and full-width bands', async () => {
  const { context, printer } = startPrintingOutlet({ printLanguage: 'ta' }, { isCompatibilityMode: true });

  savePrintedBill(context);
  await waitUntilQueueIsIdle(context);

  const bands = printer.getSlips()[0].filter(({ type }) => type === 'band');
  expect(new Set(bands.map(({ bitmap }) => bitmap.width))).toEqual(new Set([384]));
  expect(Math.max(...printer.writes.map(({ length }) => length))).toBe(20);
});

test("a job that prints clears an earlier job's failure code and leaves it unprinted", async () => {
  const { context, printer } = startPrintingOutlet();
  printer.hasPaper = false;
  savePrintedBill(context);
  await waitUntilQueueIsIdle(context);
  expect(findLastFailureCode(context.database)).toBe('outOfPaper');
  printer.hasPaper = true;

  savePrintedBill(context);
  await waitUntilQueueIsIdle(context);

  expect(findLastFailureCode(context.database)).toBeNull();
  expect(listUnprintedJobs(context.database)).toMatchObject([{ status: 'failed' }]);
});

import { findBillDetail } from '@/core/billing/bill-queries';
import { sendKot } from '@/core/orders/kot';
import { listKotTickets } from '@/core/orders/order-queries';
import { listUnprintedJobs } from '@/core/printing/unprinted-jobs';
import { createKotReceipt } from '@/core/receipts/kot-receipt';
import { getSlipText } from '@/dev/printer/decode-escpos';
import { createItem, createOrder } from '@/test/support/billing-factories';
import {
  getBillReceipt,
  printDocument,
  retryFailedJobs,
  savePrintedBill,
  startPrintingOutlet,
  startPrintQueue,
  waitUntil,
  waitUntilQueueIsIdle,
} from '@/test/support/printing-factories';
import { createTestPrinting } from '@/test/support/printing-services';
import { reopenTestContext } from '@/test/support/test-context';

/** A new process with the same database file and the same printer. The old process runs no cleanup. */
function restartApp(context) {
  const printing = createTestPrinting();
  printing.bluetooth.printer = context.services.bluetooth.printer;
  const restartedContext = reopenTestContext({ ...context, services: { ...context.services, ...printing } });
  startPrintQueue(restartedContext);
  return restartedContext;
}

test('a KOT that failed is still waiting after a restart, and prints only on Retry', async () => {
  const { context, printer } = startPrintingOutlet();
  printer.isOn = false;
  sendKot(context, createOrder(context, [[createItem(context, 'Vada'), 2]]).id);
  await waitUntilQueueIsIdle(context);
  printer.isOn = true;

  const restartedContext = restartApp(context);
  savePrintedBill(restartedContext);
  await waitUntilQueueIsIdle(restartedContext);

  expect(listUnprintedJobs(restartedContext.database)).toMatchObject([
    { status: 'failed', content: { kind: 'kot' } },
  ]);
  expect(printer.getSlips()).toHaveLength(1);
  await retryFailedJobs(restartedContext);
  expect(getSlipText(printer.getSlips()[1])).toContain('2 Vada');
});

test('a bill and a KOT queued together at a 20-byte write limit do not interleave', async () => {
  const { context, printer } = startPrintingOutlet(
    { printLanguage: 'ta' },
    { printsKotWithCounterBill: true },
  );
  printer.maxMtu = 23;

  const bill = savePrintedBill(context);
  await waitUntilQueueIsIdle(context);

  const [ticket] = listKotTickets(context.database, bill.orderId);
  expect(Math.max(...printer.writes.map(({ length }) => length))).toBe(20);
  expect(printer.getSlips()).toEqual([
    await printDocument(context, createKotReceipt(ticket, 'ta')),
    await printDocument(context, getBillReceipt(context, bill)),
  ]);
});

test('a process killed after the first write has its bill, and Retry prints it cleanly', async () => {
  const { context, printer } = startPrintingOutlet({ printLanguage: 'ta' });
  const writeLimit = 2; // The status request and the job's first chunk.
  const { printerTransport } = context.services;
  const connection = await printerTransport.connect(printer.id);
  const write = connection.write.bind(connection);
  connection.write = async (bytes, maxChunkBytes) => {
    await write(bytes.subarray(0, maxChunkBytes), maxChunkBytes);
    if (printer.writes.length === writeLimit) await new Promise(() => undefined);
  };
  const bill = savePrintedBill(context);
  await waitUntil(() => printer.writes.length === writeLimit);

  const restartedContext = restartApp(context);

  expect(findBillDetail(restartedContext.database, bill.id).bill).toEqual(bill);
  expect(listUnprintedJobs(restartedContext.database)).toMatchObject([
    { status: 'failed', failureCode: 'appClosed' },
  ]);
  await retryFailedJobs(restartedContext);
  expect(printer.getSlips().at(-1)).toEqual(
    await printDocument(restartedContext, getBillReceipt(restartedContext, bill)),
  );
});

test('a launch on a full disk starts the queue, and never resends the jobs of the previous process', async () => {
  const { context, printer } = startPrintingOutlet();
  context.services.printerTransport.connect = () => new Promise(() => undefined);
  sendKot(context, createOrder(context, [[createItem(context, 'Vada'), 2]]).id);
  sendKot(context, createOrder(context, [[createItem(context, 'Idli'), 1]]).id);
  await waitUntil(() => listUnprintedJobs(context.database).some(({ status }) => status === 'printing'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  context.services.databaseFiles.failWrite();

  const restartedContext = restartApp(context);
  const bill = savePrintedBill(restartedContext);
  await waitUntilQueueIsIdle(restartedContext);

  // The recovery bytes feed and cut a blank slip first.
  const slipTexts = printer.getSlips().map((slip) => getSlipText(slip).trim());
  expect(slipTexts).toEqual(['', expect.stringContaining(bill.billNumber)]);
  expect(listUnprintedJobs(restartedContext.database)).toMatchObject([
    { status: 'failed' },
    { status: 'failed' },
  ]);
});

test('an unreachable printer fails the waiting jobs together', async () => {
  const { context, printer, failures } = startPrintingOutlet({}, { printsKotWithCounterBill: true });
  printer.isOn = false;

  savePrintedBill(context);
  await waitUntilQueueIsIdle(context);

  expect(failures).toEqual([{ code: 'notConnected', jobIds: [1, 2] }]);
});

test('a printer without paper receives no job', async () => {
  const { context, printer, failures } = startPrintingOutlet();
  printer.hasPaper = false;

  savePrintedBill(context);
  await waitUntilQueueIsIdle(context);

  expect(failures).toMatchObject([{ code: 'outOfPaper' }]);
  expect(printer.getSlips()).toEqual([]);
});

test('a roll that ends during a job leaves the job unprinted', async () => {
  const { context, printer, failures } = startPrintingOutlet();
  Object.defineProperty(printer, 'hasPaper', { get: () => printer.receivedBytes.length < 100 });

  savePrintedBill(context);
  await waitUntilQueueIsIdle(context);

  expect(failures).toMatchObject([{ code: 'outOfPaper' }]);
});

test('a printer that never reports its status prints', async () => {
  const { context, printer, failures } = startPrintingOutlet();
  printer.answersStatus = false;

  savePrintedBill(context);
  await waitUntilQueueIsIdle(context);

  expect(failures).toEqual([]);
  expect(printer.getSlips()).toHaveLength(1);
});

test('a job that cannot be drawn fails alone', async () => {
  const { context, printer, failures } = startPrintingOutlet();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  context.services.loadSkia = () => Promise.reject(new Error('no fonts'));

  sendKot(context, createOrder(context, [[createItem(context, 'இட்லி'), 1]]).id);
  savePrintedBill(context);
  await waitUntilQueueIsIdle(context);
  consoleError.mockRestore();

  expect(failures).toEqual([{ code: 'renderFailed', jobIds: [1] }]);
  expect(printer.getSlips()).toHaveLength(1);
});

test('signing out during a job releases the printer and reports no failure', async () => {
  const { context, printer, queue, failures } = startPrintingOutlet();
  printer.isStalled = true;
  savePrintedBill(context);
  await waitUntil(() => printer.onNotify !== null);

  queue.stop();
  context.database.close();
  await new Promise((resolve) => setTimeout(resolve, 100));

  expect(printer.isConnected).toBe(false);
  expect(failures).toEqual([]);
});

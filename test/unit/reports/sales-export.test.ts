import JSZip from 'jszip';

import { cancelBill, correctPayment } from '@/core/billing/amend-bill';
import { saveBill } from '@/core/billing/save-bill';
import { createProgressCallback } from '@/core/export/export-progress';
import { setCustomer, setDiscount } from '@/core/orders/edit-order';
import { exportSales } from '@/core/reports/sales-export/export-sales';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { createBill, createItem, createOrder } from '@/test/support/billing-factories';
import { readWorkbookCells } from '@/test/support/read-workbook';
import {
  convertToRecords,
  createReportContext,
  ignoreProgress,
  OCTOBER,
  readExportedBytes,
  readSalesExport,
} from '@/test/support/report-factories';

const DATE = new Date('2026-10-14T00:00:00Z');
const TIME = new Date('1899-12-30T13:00:00Z');

function createEmptyCells(count) {
  return Array(count).fill(null);
}

function createBillsOn(dates) {
  const context = createReportContext();
  const idli = createItem(context);
  for (const date of dates) {
    context.services.clock.setTime(`${date}T13:00:00+05:30`);
    createBill(context, [[idli, 1]]);
  }
  return context;
}

test('exceljs reads back every cell', async () => {
  const context = createReportContext();
  const idli = createItem(context);
  const cola = createItem(context, 'Cola', 2500, { gstRate: 40, hsnCode: '2202' });
  const order = createOrder(context, [
    [idli, 2],
    [cola, 1],
  ]);
  setCustomer(context, order.id, { customerName: 'Meena', customerPhone: '9876543210' });
  setDiscount(context, order.id, { type: 'percent', percent: 10 });
  const { id } = saveBill(context, order.id, { mode: 'card' });
  correctPayment(context, id, {
    mode: 'split',
    parts: [
      { mode: 'cash', amountPaise: 700 },
      { mode: 'upi', amountPaise: 10000 },
    ],
  });
  cancelBill(context, createBill(context, [[idli, 1]]).id, { reason: 'Mistake', isWasted: false });

  const sheets = await readSalesExport(context);

  const taxHeadings = ['Taxable value', 'CGST', 'SGST/UTGST', 'IGST'];
  const amounts = [105, 10.5, 94.5, 6.3, 6.3, 0, -0.1, 107, 7, 100, 0];
  // prettier-ignore
  expect(sheets).toEqual({
    Bills: [
      ['Bill number', 'Date', 'Time', 'Status', 'Subtotal', 'Discount', ...taxHeadings, 'Round-off', 'Total', 'Cash', 'UPI', 'Card',
        'Cancelled amount', 'Cancellation reason', 'Business day', 'Meal time', 'Order type', 'Table', 'Customer',
        'Customer phone', 'Customer GSTIN', 'Place of supply'],
      ['INV2627A-0001', DATE, TIME, 'Paid', ...amounts, null, null, DATE, 'Lunch', 'Parcel', null, 'Meena', '9876543210', null, '33-Tamil Nadu'],
      ['INV2627A-0002', DATE, TIME, 'Cancelled', ...createEmptyCells(11), 42, 'Mistake', DATE, 'Lunch', 'Parcel', ...createEmptyCells(4), '33-Tamil Nadu'],
      ['Total', null, null, null, ...amounts, 42, ...createEmptyCells(9)],
    ],
    Items: [
      ['Bill number', 'Date', 'Item', 'Category', 'HSN/SAC', 'Quantity', 'Price', 'Discount', 'GST rate (%)', ...taxHeadings, 'Amount'],
      ['INV2627A-0001', DATE, 'Idli', 'Tiffin', '996331', 2, 40, 8, 5, 72, 1.8, 1.8, 0, 75.6],
      ['INV2627A-0001', DATE, 'Cola', 'Tiffin', '2202', 1, 25, 2.5, 40, 22.5, 4.5, 4.5, 0, 31.5],
      ['Total', null, null, null, null, 3, null, 10.5, null, 94.5, 6.3, 6.3, 0, 107.1],
    ],
    'Tax summary': [
      ['Description', 'GST rate (%)', 'Bills', ...taxHeadings, 'Total tax', 'Amount'],
      ['GST 5%', 5, 1, 72, 1.8, 1.8, 0, 3.6, 75.6],
      ['GST 40%', 40, 1, 22.5, 4.5, 4.5, 0, 9, 31.5],
      ['Round-off', ...createEmptyCells(7), -0.1],
      ['Total', null, null, 94.5, 6.3, 6.3, 0, 12.6, 107],
    ],
  });
});

test.each(['=1+1', 'வடை & <2>', 'Tea\u0007'])('the item name %j stays text', async (name) => {
  const context = createReportContext();
  createBill(context, [[createItem(context, name), 1]]);

  const { Items } = await readSalesExport(context);

  expect(convertToRecords(Items)[0].Item).toBe(name);
});

test('an outlet without a GSTIN has bills of supply and no rate', async () => {
  const context = createReportContext({ gstin: null, gstScheme: null });
  createBill(context, [[createItem(context), 1]]);

  const sheets = await readSalesExport(context);

  expect(sheets['Tax summary'][1]).toEqual(['Bills of supply', null, 1, 40, 0, 0, 0, 0, 40]);
  expect(convertToRecords(sheets.Items)[0]['GST rate (%)']).toBeNull();
});

test('a range at the bill limit is one workbook', async () => {
  const context = createBillsOn(['2026-08-31', '2026-10-01']);

  const file = await exportSales(context, { ...OCTOBER, startDate: '2026-08-20' }, ignoreProgress, 2);

  expect(file.uri).toMatch(/Sales_2026-08-20_to_2026-10-31\.xlsx$/);
});

test('a range past the bill limit is a zip file of one workbook per month that has bills', async () => {
  const context = createBillsOn(['2026-08-31', '2026-10-01', '2026-10-02']);

  const file = await exportSales(context, { ...OCTOBER, startDate: '2026-08-20' }, ignoreProgress, 2);

  const zip = await JSZip.loadAsync(readExportedBytes(context, file), { checkCRC32: true });
  const billNumbersByName = {};
  for (const entry of Object.values(zip.files)) {
    const { Bills } = await readWorkbookCells(await entry.async('uint8array'));
    billNumbersByName[entry.name] = Bills.slice(1, -1).map(([billNumber]) => billNumber);
  }
  expect(file.mimeType).toBe('application/zip');
  expect(billNumbersByName).toEqual({
    'Sales_2026-08-20_to_2026-08-31.xlsx': ['INV2627A-0001'],
    'Sales_2026-10-01_to_2026-10-31.xlsx': ['INV2627A-0002', 'INV2627A-0003'],
  });
});

test('progress never decreases', async () => {
  const context = createBillsOn(['2026-09-30', '2026-10-01', '2026-10-02']);
  const values = [];

  await exportSales(
    context,
    { ...OCTOBER, startDate: '2026-09-01' },
    async (value) => void values.push(value),
    2,
  );

  expect(values).toEqual([...values].sort((a, b) => a - b));
  expect(values[0]).toBe(0);
  expect(values.at(-1)).toBeCloseTo(1, 1);
});

test.each([
  ['reading', 0.1],
  ['compressing', 0.25],
  ['writing the archive', 0.975],
])('cancelling while %s stops the export and leaves no file', async (_, abortProgress) => {
  const context = createBillsOn(['2026-09-30', '2026-10-01', '2026-10-02']);
  const controller = new AbortController();
  const checkAbort = createProgressCallback(context.services.clock, controller.signal, () => {});

  const result = exportSales(
    context,
    { ...OCTOBER, startDate: '2026-09-01' },
    (progress) => {
      if (progress > abortProgress) controller.abort();
      return checkAbort(progress);
    },
    2,
  );

  await expect(result).rejects.toThrow('aborted');
  expect(context.services.exportFiles.chunksByUri.size).toBe(0);
});

test.each([1, 2])('a full disk fails the export and leaves no file (limit %i)', async (maxBillCount) => {
  const context = createBillsOn(['2026-10-01', '2026-10-02']);
  const { exportFiles } = context.services;
  const createFile = exportFiles.createFile.bind(exportFiles);
  exportFiles.createFile = (name) => ({
    ...createFile(name),
    appendBytes() {
      throw new Error('ENOSPC');
    },
  });

  await expect(exportSales(context, OCTOBER, ignoreProgress, maxBillCount)).rejects.toThrow('ENOSPC');
  expect(exportFiles.chunksByUri.size).toBe(0);
});

test('refuses a range without bills', async () => {
  await expect(readSalesExport(createBillsOn(['2026-09-30']))).rejects.toMatchObject({ code: 'noBills' });
});

test('refuses to export while history is being restored', async () => {
  const context = createBillsOn(['2026-10-01']);
  updateSyncProgress(context.database, { restoreStage: 'history' });

  await expect(readSalesExport(context)).rejects.toMatchObject({ code: 'historyIncomplete' });
});

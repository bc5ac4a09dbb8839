import JSZip from 'jszip';

import { cancelBill } from '@/core/billing/amend-bill';
import { saveBill } from '@/core/billing/save-bill';
import { setCustomer } from '@/core/orders/edit-order';
import { updateOutlet } from '@/core/outlet/outlet';
import { formatPlaceOfSupply } from '@/core/reports/export-labels';
import { exportGstReturn } from '@/core/reports/gst-return/export-gst-return';
import { listReturnPeriods } from '@/core/reports/gst-return/return-periods';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { createBill, createItem, createOrder } from '@/test/support/billing-factories';
import {
  createReportContext,
  ignoreProgress,
  OCTOBER,
  readExportedBytes,
  readGstReturn,
} from '@/test/support/report-factories';

import TEMPLATE_HEADINGS from './gstr1-headings.json';

const DATE = new Date('2026-10-14T00:00:00Z');
const CUSTOMER_GSTIN = '29AAAAA0000A1ZY';

function createOutlet(outletFields = {}) {
  const context = createReportContext(outletFields);
  const idli = createItem(context);
  const milk = createItem(context, 'Milk', 3000, { gstRate: 0, hsnCode: '0401' });
  const cola = createItem(context, 'Cola', 2500, { gstRate: 40, hsnCode: '2202' });
  function sellToBusiness(entries, gstin, placeOfSupply) {
    const { id } = createOrder(context, entries);
    setCustomer(context, id, {
      businessCustomer: { name: '=Acme & Co', address: null, gstin, placeOfSupply },
    });
    return saveBill(context, id, { mode: 'upi' });
  }
  return { context, idli, milk, cola, sellToBusiness };
}

async function readDataRows(context, range = OCTOBER) {
  const sheets = await readGstReturn(context, range);
  return Object.fromEntries(Object.entries(sheets).map(([name, rows]) => [name, rows.slice(4)]));
}

test("has the offline tool's sheets, with their headings in row 4", async () => {
  const { context, idli } = createOutlet();
  createBill(context, [[idli, 1]]);

  const sheets = await readGstReturn(context);

  expect(Object.entries(sheets).map(([name, rows]) => [name, rows[3]])).toEqual(
    Object.entries(TEMPLATE_HEADINGS),
  );
});

test('exceljs reads back every data cell', async () => {
  const { context, idli, milk, cola, sellToBusiness } = createOutlet();
  createBill(context, [
    [idli, 2],
    [milk, 1],
  ]);
  sellToBusiness(
    [
      [idli, 10],
      [cola, 4],
      [milk, 2],
    ],
    CUSTOMER_GSTIN,
    '29',
  );
  sellToBusiness([[idli, 5]], null, '32');
  cancelBill(context, createBill(context, [[cola, 9]]).id, { reason: 'Mistake', isWasted: false });

  const invoice = [
    CUSTOMER_GSTIN,
    '=Acme & Co',
    'INV2627A-0002',
    DATE,
    620,
    '29-Karnataka',
    'N',
    null,
    'Regular B2B',
    null,
  ];
  expect(await readDataRows(context)).toEqual({
    'b2b,sez,de': [
      [...invoice, 5, 400, 0],
      [...invoice, 40, 100, 0],
    ],
    b2cl: [],
    b2cs: [
      ['OE', '32-Kerala', null, 5, 200, 0, null],
      ['OE', '33-Tamil Nadu', null, 5, 80, 0, null],
    ],
    exemp: [
      ['Inter-State supplies to registered persons', 60, 0, 0],
      ['Intra-State supplies to registered persons', 0, 0, 0],
      ['Inter-State supplies to unregistered persons', 0, 0, 0],
      ['Intra-State supplies to unregistered persons', 30, 0, 0],
    ],
    'hsn(b2b)': [
      ['0401', null, 'NOS-NUMBERS', 2, 60, 0, 60, 0, 0, 0, 0],
      ['2202', null, 'NOS-NUMBERS', 4, 140, 40, 100, 40, 0, 0, 0],
      ['996331', 'Restaurant services', 'NA', 0, 420, 5, 400, 20, 0, 0, 0],
    ],
    'hsn(b2c)': [
      ['0401', null, 'NOS-NUMBERS', 1, 30, 0, 30, 0, 0, 0, 0],
      ['996331', 'Restaurant services', 'NA', 0, 294, 5, 280, 10, 2, 2, 0],
    ],
    docs: [['Invoices for outward supply', 'INV2627A-0001', 'INV2627A-0004', 4, 1]],
  });
});

test('summarizes a sheet above its headings, counting an invoice with two rates once', async () => {
  const { context, idli, cola, sellToBusiness } = createOutlet();
  sellToBusiness(
    [
      [idli, 10],
      [cola, 4],
    ],
    CUSTOMER_GSTIN,
    '33',
  );

  const [, labels, summaries] = (await readGstReturn(context))['b2b,sez,de'];

  expect(labels.flatMap((label, index) => (label ? [[label, summaries[index]]] : []))).toEqual([
    ['No. of Recipients', 1],
    ['No. of Invoices', 1],
    ['Total Taxable Value', 500],
    ['Total Cess', 0],
  ]);
});

test('lists an unregistered invoice on its own only when it is inter-state and above ₹1,00,000', async () => {
  const { context, sellToBusiness } = createOutlet({ pricesIncludeGst: true });
  sellToBusiness([[createItem(context, 'Feast', 100_000_00), 1]], null, '32');
  const banquet = createItem(context, 'Banquet', 105_000_00);
  sellToBusiness([[banquet, 1]], null, '32');
  sellToBusiness([[banquet, 1]], null, '33');

  const { b2cl, b2cs } = await readDataRows(context);

  expect(b2cl).toEqual([['INV2627A-0002', DATE, 105_000, '32-Kerala', null, 5, 100_000, 0, null]]);
  expect(b2cs.map((row) => row[4])).toEqual([95_238.1, 100_000]);
});

test('gives each series and each run of a prefix its own range of documents', async () => {
  const { context, idli } = createOutlet();
  for (const billPrefix of ['INV', 'INV', 'SB', 'INV']) {
    updateOutlet(context, { billPrefix });
    createBill(context, [[idli, 1]]);
  }
  createBill({ ...context, identity: { ...context.identity, billSeries: 'B' } }, [[idli, 1]]);

  const { docs } = await readDataRows(context);

  expect(docs.map((row) => row.slice(1, 4))).toEqual([
    ['INV2627A-0001', 'INV2627A-0002', 2],
    ['INV2627A-0004', 'INV2627A-0004', 1],
    ['INV2627B-0005', 'INV2627B-0005', 1],
    ['SB2627A-0003', 'SB2627A-0003', 1],
  ]);
});

test('uses the invoice date, not the business day', async () => {
  const { context, idli } = createOutlet({ dayEndMinute: 120 });
  for (const time of ['2026-10-01T01:00', '2026-11-01T01:00']) {
    context.services.clock.setTime(`${time}:00+05:30`);
    createBill(context, [[idli, 1]]);
  }

  const { docs } = await readDataRows(context);

  expect(docs).toEqual([['Invoices for outward supply', 'INV2627A-0001', 'INV2627A-0001', 1, 0]]);
});

test('a composition outlet gets its turnover by month', async () => {
  const { context, idli } = createOutlet({ gstScheme: 'composition' });
  createBill(context, [[createItem(context, 'Tea', 1250), 1]]);
  cancelBill(context, createBill(context, [[idli, 9]]).id, { reason: 'Mistake', isWasted: false });
  context.services.clock.setTime('2026-12-31T13:00:00+05:30');
  createBill(context, [[idli, 2]]);

  expect(await readGstReturn(context, { ...OCTOBER, endDate: '2026-12-31' })).toEqual({
    Turnover: [
      ['Month', 'Bills issued', 'Cancelled', 'Value of supplies', 'Round-off', 'Turnover'],
      ['October 2026', 2, 1, 12.5, 0.5, 13],
      ['December 2026', 1, 0, 80, 0, 80],
      ['Total', 3, 1, 92.5, 0.5, 93],
    ],
  });
});

test('a period in which the scheme changed has a workbook for each scheme', async () => {
  const { context, idli } = createOutlet({ gstScheme: 'composition' });
  createBill(context, [[idli, 1]]);
  updateOutlet(context, { gstScheme: 'regular' });
  createBill(context, [[idli, 1]]);

  const file = await exportGstReturn(context, OCTOBER, ignoreProgress);

  expect(Object.keys((await JSZip.loadAsync(readExportedBytes(context, file))).files)).toEqual([
    'Turnover_33AAAAA0000A1Z9_2026-10-01_to_2026-10-31.xlsx',
    'GSTR1_33AAAAA0000A1Z9_2026-10-01_to_2026-10-31.xlsx',
  ]);
});

test('refuses a period whose bills have no GSTIN', async () => {
  const { context, idli } = createOutlet({ gstin: null, gstScheme: null });
  createBill(context, [[idli, 1]]);

  await expect(readGstReturn(context)).rejects.toMatchObject({ code: 'noGstBills' });
});

test('refuses to export while history is being restored', async () => {
  const { context, idli } = createOutlet();
  createBill(context, [[idli, 1]]);
  updateSyncProgress(context.database, { restoreStage: 'history' });

  await expect(readGstReturn(context)).rejects.toMatchObject({ code: 'historyIncomplete' });
});

test('offers the quarters from the first bill to today', () => {
  const { context, idli } = createOutlet();
  createBill(context, [[idli, 1]]);

  expect(listReturnPeriods(context.database, 'quarter', '2027-02-10')).toEqual([
    { startDate: '2027-01-01', endDate: '2027-03-31' },
    { startDate: '2026-10-01', endDate: '2026-12-31' },
  ]);
});

test("spells a place of supply as the template's list does", () => {
  expect(['01', '26', '31'].map(formatPlaceOfSupply)).toEqual([
    '01-Jammu & Kashmir',
    '26-Dadra & Nagar Haveli & Daman & Diu',
    '31-Lakshdweep',
  ]);
});

import fc from 'fast-check';

import { listBillDetails } from '@/core/billing/bill-queries';
import { sumBy } from '@/core/money/arithmetic';
import { listFigureBills } from '@/core/reports/figure-bills';
import { getSalesReport } from '@/core/reports/sales-report';
import { getDashboard } from '@/core/sales/dashboard';
import { convertToRecords, readGstReturn, readSalesExport } from '@/test/support/report-factories';
import { runSalesOperations, salesOperations } from '@/test/support/sales-operations';

const QUARTER = { startDate: '2026-10-01', endDate: '2026-12-31' };
const TAX_FIELDS = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise'];
const TAX_HEADINGS = ['Taxable value', 'CGST', 'SGST/UTGST', 'IGST'];
const HSN_HEADINGS = ['Taxable Value', 'Central Tax Amount', 'State/UT Tax Amount', 'Integrated Tax Amount'];

function readBills(database) {
  const details = listBillDetails(database, undefined);
  return {
    paid: details
      .filter(({ cancellation }) => !cancellation)
      .map(({ bill, correction }) => ({ ...bill, payments: correction?.payments ?? bill.payments })),
    cancelled: details.filter(({ cancellation }) => cancellation).map(({ bill }) => bill),
  };
}

function sumFields(rows, fields) {
  return fields.map((field) => sumBy(rows, (row) => row[field]));
}

function sumColumnsInPaise(records, headings) {
  return headings.map((heading) => sumBy(records, (record) => Math.round((record[heading] ?? 0) * 100)));
}

function getLineTotal(line) {
  return sumBy(TAX_FIELDS, (field) => line[field]);
}

/** Each function gives the `[key, paise]` pairs that one bill adds to a breakdown. */
const BREAKDOWNS = {
  paymentModes: ['paymentMode', (bill) => bill.payments.map(({ mode, amountPaise }) => [mode, amountPaise])],
  orderTypes: ['orderType', (bill) => [[bill.orderType, bill.totalPaise]]],
  mealTimes: ['mealTime', (bill) => [[bill.mealTime, bill.totalPaise]]],
  hours: [
    'hour',
    (bill) => [[String(new Date(bill.createdAt + 330 * 60_000).getUTCHours()), bill.totalPaise]],
  ],
  gstRates: ['gstRate', (bill) => bill.lines.map((line) => [String(line.gstRate), getLineTotal(line)])],
  categories: ['category', (bill) => bill.lines.map((line) => [line.categoryId, getLineTotal(line)])],
  items: [
    'item',
    (bill) => bill.lines.map((line) => [`${line.itemId}:${line.variationId ?? ''}`, getLineTotal(line)]),
  ],
};

function sumByKey(pairs) {
  const sums = {};
  for (const [key, paise] of pairs) sums[key] = (sums[key] ?? 0) + paise;
  return sums;
}

function expectFigureBills(database, dimension, key, expectedBills) {
  const { bills } = listFigureBills(database, { ...QUARTER, dimension, key }, 1000);
  expect(bills.map(({ id }) => id).sort()).toEqual(expectedBills.map(({ id }) => id).sort());
}

function expectHomeAgrees(database, { paid }) {
  for (const date of new Set(paid.map((bill) => bill.businessDate))) {
    const dayBills = paid.filter((bill) => bill.businessDate === date);
    const [salesPaise] = sumFields(dayBills, ['totalPaise']);
    expect(getDashboard(database, date)).toMatchObject({ salesPaise, billCount: dayBills.length });
  }
}

function expectReportAgrees(database, { paid, cancelled }) {
  const report = getSalesReport(database, QUARTER);
  const [salesPaise, discountPaise] = sumFields(paid, ['totalPaise', 'discountPaise']);
  const [cancelledPaise] = sumFields(cancelled, ['totalPaise']);
  expect(report.figures).toEqual({
    salesPaise,
    discountPaise,
    cancelledPaise,
    billCount: paid.length,
    cancelledCount: cancelled.length,
  });
  expect(sumFields(report.gstRates, TAX_FIELDS)).toEqual(sumFields(paid, TAX_FIELDS));
  expect(sumFields(report.series.points, ['amountPaise'])).toEqual([salesPaise]);
  expect(sumFields(report.cancellations, ['amountPaise'])).toEqual([cancelledPaise]);
  expectFigureBills(database, 'total', '', paid);
  expectFigureBills(database, 'cancelled', '', cancelled);
  expectFigureBills(
    database,
    'discount',
    '',
    paid.filter((bill) => bill.discountPaise > 0),
  );

  for (const [name, [dimension, listPairs]] of Object.entries(BREAKDOWNS)) {
    const rows = report[name].filter((row) => row.billCount !== 0);
    const sums = sumByKey(rows.map((row) => [row.key ?? row.hour, row.amountPaise]));
    expect(sums).toEqual(sumByKey(paid.flatMap(listPairs)));
    for (const key of Object.keys(sums)) {
      expectFigureBills(
        database,
        dimension,
        key,
        paid.filter((bill) => key in sumByKey(listPairs(bill))),
      );
    }
  }
}

async function expectSalesExportAgrees(context, { paid, cancelled }) {
  const sheets = await readSalesExport(context, QUARTER);
  const taxSums = sumFields(paid, TAX_FIELDS);
  const [totalPaise, discountPaise] = sumFields(paid, ['totalPaise', 'discountPaise']);
  const { cash = 0, upi = 0, card = 0 } = sumByKey(paid.flatMap(BREAKDOWNS.paymentModes[1]));
  const expectations = [
    ['Bills', ['Total', 'Discount', 'Cash', 'UPI', 'Card'], [totalPaise, discountPaise, cash, upi, card]],
    ['Items', ['Discount'], [discountPaise]],
    ['Tax summary', ['Amount'], [totalPaise]],
  ];

  expect(sheets.Bills).toHaveLength(paid.length + cancelled.length + 2);
  for (const [name, headings, sums] of expectations) {
    const records = convertToRecords(sheets[name]);
    for (const part of [records.slice(0, -1), records.slice(-1)]) {
      expect(sumColumnsInPaise(part, [...TAX_HEADINGS, ...headings])).toEqual([...taxSums, ...sums]);
    }
  }
}

async function expectGstReturnAgrees(context, { paid, cancelled }) {
  const sheets = await readGstReturn(context, QUARTER);
  const readRecords = (...names) => names.flatMap((name) => convertToRecords(sheets[name], 4));
  const [taxedPaise] = sumColumnsInPaise(readRecords('b2b,sez,de', 'b2cl', 'b2cs'), ['Taxable Value']);
  const [nilRatedPaise] = sumColumnsInPaise(readRecords('exemp'), ['Nil Rated Supplies']);
  const b2bBills = paid.filter((bill) => bill.businessCustomer?.gstin);

  expect([taxedPaise + nilRatedPaise]).toEqual(sumFields(paid, ['taxablePaise']));
  expect(sumColumnsInPaise(readRecords('hsn(b2b)'), HSN_HEADINGS)).toEqual(sumFields(b2bBills, TAX_FIELDS));
  expect(sumColumnsInPaise(readRecords('hsn(b2b)', 'hsn(b2c)'), HSN_HEADINGS)).toEqual(
    sumFields(paid, TAX_FIELDS),
  );
  expect(sumFields(readRecords('docs'), ['Total Number', 'Cancelled'])).toEqual([
    paid.length + cancelled.length,
    cancelled.length,
  ]);
}

test('Home, Reports, drill-downs and both exports equal a direct sum over the bills', async () => {
  await fc.assert(
    fc.asyncProperty(salesOperations, async (operations) => {
      for (const { context, database } of await runSalesOperations(operations)) {
        const bills = readBills(database);
        expectHomeAgrees(database, bills);
        expectReportAgrees(database, bills);
        await expectSalesExportAgrees(context, bills);
        await expectGstReturnAgrees(context, bills);
      }
    }),
    { seed: 20_261_014, numRuns: 25 },
  );
}, 180_000);

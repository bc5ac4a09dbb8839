import { cancelBill, correctPayment } from '@/core/billing/amend-bill';
import { createBillDraft } from '@/core/billing/bill-draft';
import { saveBill } from '@/core/billing/save-bill';
import { setCustomer } from '@/core/orders/edit-order';
import { getOutlet, updateOutlet } from '@/core/outlet/outlet';
import { createEstimateReceipt } from '@/core/receipts/bill-receipt';
import { getSlipText } from '@/dev/printer/decode-escpos';
import {
  createBill,
  createItem,
  createOrder,
  createOutletContext,
  createTable,
  getTableLocation,
} from '@/test/support/billing-factories';
import { getBillReceipt, printDocument } from '@/test/support/printing-factories';

const UPI_OUTLET = { upiId: 'sample@upi', printsUpiQrCode: true };

function saveIdliBill(outletFields = {}, payment?) {
  const context = createOutletContext(outletFields, { billSeries: '' });
  return { context, bill: createBill(context, [[createItem(context), 2]], payment) };
}

async function printLines(context, document) {
  const text = getSlipText(await printDocument(context, document, { paperWidthMm: 80 }));
  return text.split('\n').map((line) => line.trim().replace(/ +/g, ' '));
}

function printBillLines({ context, bill }, options?) {
  return printLines(context, getBillReceipt(context, bill, options));
}

function findQrCodeContent(document) {
  return document.rows.find(({ type }) => type === 'qrCode')?.content;
}

test('a tax invoice has the Rule 46 fields', async () => {
  const lines = await printBillLines(
    saveIdliBill({ addressLines: ['12 Market Road'], fssaiNumber: '10000000000000' }),
  );

  expect(lines.filter((line) => /\w/.test(line))).toEqual([
    'Sample Bhavan',
    '12 Market Road',
    'GSTIN: 33AAAAA0000A1Z9',
    'FSSAI: 10000000000000',
    'Tax Invoice',
    'Bill no. INV2627-0001',
    'Date 14/10/2026, 1:00 PM',
    'Parcel Token 1',
    'Item Qty Rate Amount',
    'Idli 2 40.00 80.00',
    'Subtotal 80.00',
    'Taxable value 80.00',
    'CGST 2.5% 2.00',
    'SGST 2.5% 2.00',
    'Total Rs.84.00',
    'Paid in cash 84.00',
    'SAC: 996331',
    'Reverse charge: No',
    'Authorised signatory',
    'Thank you! Visit again.',
  ]);
});

test('an outlet without a GSTIN prints a Bill of Supply with no tax', async () => {
  const lines = await printBillLines(saveIdliBill({ gstin: null, gstScheme: null }));

  expect(lines).toContain('Bill of Supply');
  expect(lines.join()).not.toMatch(/GST|Taxable|SAC/);
});

test('a composition dealer prints the statutory notice', async () => {
  const lines = await printBillLines(saveIdliBill({ gstScheme: 'composition' }));

  expect(lines.join(' ')).toContain(
    'Bill of Supply Composition taxable person, not eligible to collect tax on supplies',
  );
});

test('a union territory prints UTGST', async () => {
  expect(await printBillLines(saveIdliBill({ stateCode: '04' }))).toContain('UTGST 2.5% 2.00');
});

test('another place of supply prints the customer and IGST', async () => {
  const context = createOutletContext();
  const order = createOrder(context, [[createItem(context), 2]]);
  const businessCustomer = {
    name: 'Sample Traders',
    address: '4 Main Road',
    gstin: '29AAAAA0000A1ZY',
    placeOfSupply: '29',
  };
  setCustomer(context, order.id, { businessCustomer });

  const lines = await printBillLines({ context, bill: saveBill(context, order.id, { mode: 'card' }) });

  expect(lines).toEqual(
    expect.arrayContaining([
      'Customer: Sample Traders',
      '4 Main Road',
      'GSTIN: 29AAAAA0000A1ZY',
      'Place of supply: Karnataka (29)',
      'IGST 5% 4.00',
    ]),
  );
});

test('a line with its own HSN code and rate states them', async () => {
  const context = createOutletContext();
  const water = createItem(context, 'Water', 2000, { gstRate: 18, hsnCode: '2201' });
  const bill = createBill(context, [
    [createItem(context), 2],
    [water, 1],
  ]);

  expect(await printBillLines({ context, bill })).toEqual(
    expect.arrayContaining([
      'HSN 2201, GST 18%',
      'Taxable value 5% 80.00',
      'Taxable value 18% 20.00',
      'CGST 9% 1.80',
    ]),
  );
});

test('prints the cash received and the change', async () => {
  const lines = await printBillLines(saveIdliBill({}, { mode: 'cash', receivedPaise: 500_00 }));

  expect(lines).toEqual(expect.arrayContaining(['Cash received 500.00', 'Change 416.00']));
});

test('prints a corrected payment mode in place of the original', async () => {
  const sale = saveIdliBill({}, { mode: 'cash', receivedPaise: 500_00 });
  correctPayment(sale.context, sale.bill.id, { mode: 'card' });

  expect((await printBillLines(sale)).filter((line) => /Paid|Cash/.test(line))).toEqual([
    'Paid by card 84.00',
  ]);
});

test('a reprint after the outlet changed differs from the original only by its mark', async () => {
  const sale = saveIdliBill({ receiptFooter: 'Closed on Mondays' });
  const originalLines = await printBillLines(sale);
  updateOutlet(sale.context, { name: 'New Name', printLanguage: 'hi', receiptFooter: null });

  const lines = await printBillLines(sale, { isDuplicate: true });

  expect(lines).toEqual(originalLines.toSpliced(originalLines.indexOf('Tax Invoice') + 1, 0, '(Duplicate)'));
});

test('a cancelled bill has its mark and reason, and no QR code', async () => {
  const sale = saveIdliBill(UPI_OUTLET, { mode: 'upi' });
  cancelBill(sale.context, sale.bill.id, { reason: 'Wrong table', isWasted: false });

  expect(await printBillLines(sale)).toEqual(expect.arrayContaining(['CANCELLED', 'Reason: Wrong table']));
  expect(findQrCodeContent(getBillReceipt(sale.context, sale.bill))).toBeUndefined();
});

test("a split bill's QR code asks only for the UPI part", () => {
  const parts = [
    { mode: 'cash', amountPaise: 34_00 },
    { mode: 'upi', amountPaise: 50_00 },
  ];
  const { context, bill } = saveIdliBill(UPI_OUTLET, { mode: 'split', parts });

  expect(findQrCodeContent(getBillReceipt(context, bill))).toBe(
    'upi://pay?pa=sample@upi&pn=Sample%20Bhavan&am=50.00&cu=INR&tn=INV2627-0001',
  );
});

test('a cash bill has no QR code', () => {
  const { context, bill } = saveIdliBill(UPI_OUTLET);

  expect(findQrCodeContent(getBillReceipt(context, bill))).toBeUndefined();
});

test('an estimate has no number and says that it is not a tax invoice', async () => {
  const context = createOutletContext();
  const draft = createBillDraft(
    getOutlet(context.database),
    createOrder(context, [[createItem(context), 2]]),
  );

  const lines = await printLines(context, createEstimateReceipt(draft, 0));

  expect(lines).toEqual(expect.arrayContaining(['Estimate', 'Not a tax invoice', 'Total Rs.84.00']));
  expect(lines.join()).not.toContain('INV');
});

test('a bill lists consecutive seats as a range', async () => {
  const context = createOutletContext();
  const location = getTableLocation(createTable(context, 'T1', 6), [1, 2, 3, 4, 6]);
  const order = createOrder(context, [[createItem(context), 1]], location);

  const lines = await printBillLines({ context, bill: saveBill(context, order.id, { mode: 'cash' }) });

  expect(lines).toContain('Table T1 Seats 1-4, 6');
});

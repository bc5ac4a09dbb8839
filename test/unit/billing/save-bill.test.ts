import { findBillDetail, listBillDetails } from '@/core/billing/bill-queries';
import { getChangePaise } from '@/core/billing/payments';
import { saveBill } from '@/core/billing/save-bill';
import { putRecord } from '@/core/database/records';
import { menuItems } from '@/core/menu/menu-tables';
import { addItem } from '@/core/orders/add-item';
import { setLineDetails } from '@/core/orders/edit-lines';
import { setCustomer, setDiscount } from '@/core/orders/edit-order';
import { listOpenOrders } from '@/core/orders/order-queries';
import { openOrders } from '@/core/orders/order-tables';
import { updateOutlet } from '@/core/outlet/outlet';
import { getSalesTotal, listSales } from '@/core/sales/sales-queries';
import { createBill, createItem, createOrder, createOutletContext } from '@/test/support/billing-factories';
import { reopenTestContext } from '@/test/support/test-context';

const TODAY = { startDate: '2026-10-14', endDate: '2026-10-14' };

test('taxes the packing charge of a parcel at the default rate', () => {
  const context = createOutletContext({ packingChargePaise: 1000 });

  const bill = createBill(context, [[createItem(context), 2]]);

  expect(bill).toMatchObject({ taxablePaise: 9000, cgstPaise: 225, sgstPaise: 225, totalPaise: 9500 });
});

test.each([
  ['a composition dealer', { gstScheme: 'composition' }],
  ['an outlet without a GSTIN', { gstin: null, gstScheme: null }],
])('charges no tax for %s', (_, outletFields) => {
  const context = createOutletContext(outletFields);

  const bill = createBill(context, [[createItem(context), 2]]);

  expect(bill).toMatchObject({ taxMode: 'none', totalPaise: 8000 });
});

test.each([
  ['33', { cgstPaise: 200, igstPaise: 0 }],
  ['29', { cgstPaise: 0, igstPaise: 400 }],
])('taxes a Karnataka customer by the place of supply %s', (placeOfSupply, expectedTax) => {
  const context = createOutletContext();
  const order = createOrder(context, [[createItem(context), 2]]);
  setCustomer(context, order.id, {
    businessCustomer: { name: 'Sample Traders', address: null, gstin: '29AAAAA0000A1ZY', placeOfSupply },
  });

  expect(saveBill(context, order.id, { mode: 'card' })).toMatchObject(expectedTax);
});

test('numbers a bill with a 100% discount', () => {
  const context = createOutletContext();
  const order = createOrder(context, [[createItem(context, 'Feast', 130_000), 1]]);
  setDiscount(context, order.id, { type: 'percent', percent: 100 });

  const bill = saveBill(context, order.id, { mode: 'cash' });

  expect(bill).toMatchObject({ totalPaise: 0, billNumber: 'INV2627A-0001' });
});

test('combines order lines that differ only in their note', () => {
  const context = createOutletContext();
  const item = createItem(context);
  const order = createOrder(context, [[item, 2]]);
  setLineDetails(context, order.id, order.lines[0].id, { note: 'No chutney', seatNumber: null });
  addItem(context, order.id, order, { itemId: item.id });

  expect(saveBill(context, order.id, { mode: 'cash' }).lines).toMatchObject([{ quantity: 3 }]);
});

test('gives one bill when an order is saved twice', () => {
  const context = createOutletContext();
  const order = createOrder(context, [[createItem(context), 1]]);

  const firstBill = saveBill(context, order.id, { mode: 'cash' });
  const secondBill = saveBill(context, order.id, { mode: 'upi' });

  expect(secondBill).toEqual(firstBill);
  expect(getSalesTotal(context.database, TODAY).count).toBe(1);
});

test('leaves no trace when any write of the save fails', () => {
  const context = createOutletContext();
  const order = createOrder(context, [[createItem(context), 2]]);
  let bill;

  for (let writeNumber = 1; !bill; writeNumber += 1) {
    expect(listBillDetails(context.database, undefined)).toEqual([]);
    expect(listOpenOrders(context.database)).toEqual([order]);
    expect(getSalesTotal(context.database, TODAY).count).toBe(0);
    context.services.databaseFiles.failWrite(writeNumber);
    try {
      bill = saveBill(context, order.id, { mode: 'cash' });
    } catch {
      // The next iteration asserts that the failed save changed nothing.
    }
  }

  expect(bill.sequence).toBe(1);
});

test('keeps a bill unchanged when the outlet and the item change', () => {
  const context = createOutletContext();
  const item = createItem(context);
  const bill = createBill(context, [[item, 2]]);

  updateOutlet(context, { name: 'Renamed', gstin: null, gstScheme: null });
  putRecord(context, menuItems, { ...item, pricePaise: 9900 });

  expect(findBillDetail(reopenTestContext(context).database, bill.id).bill).toEqual(bill);
});

test('never lists an order that has a bill as open', () => {
  const context = createOutletContext();
  const order = createOrder(context, [[createItem(context), 1]]);
  saveBill(context, order.id, { mode: 'cash' });

  putRecord(context, openOrders, order);

  expect(listOpenOrders(context.database)).toEqual([]);
});

test('counts the total and not the cash received as sales', () => {
  const context = createOutletContext();

  const bill = createBill(context, [[createItem(context), 2]], { mode: 'cash', receivedPaise: 50_000 });

  expect(getChangePaise(bill)).toBe(41_600);
  expect(listSales(context.database, 'paymentMode', TODAY)).toMatchObject([
    { key: 'cash', amountPaise: 8400 },
  ]);
});

test('counts a split payment as one bill and two amounts', () => {
  const context = createOutletContext();
  const parts = [
    { mode: 'cash', amountPaise: 6000 },
    { mode: 'upi', amountPaise: 15_000 },
  ];

  createBill(context, [[createItem(context), 5]], { mode: 'split', parts });

  expect(getSalesTotal(context.database, TODAY)).toMatchObject({ count: 1, amountPaise: 21_000 });
  expect(listSales(context.database, 'paymentMode', TODAY)).toMatchObject([
    { key: 'upi', amountPaise: 15_000 },
    { key: 'cash', amountPaise: 6000 },
  ]);
});

test('keeps the business date of a bill when the day end changes', () => {
  const context = createOutletContext({ dayEndMinute: 240 }, { time: '2026-10-15T00:20:00+05:30' });
  const bill = createBill(context, [[createItem(context), 1]]);

  updateOutlet(context, { dayEndMinute: 0 });

  expect(findBillDetail(context.database, bill.id).bill).toMatchObject({
    businessDate: '2026-10-14',
    invoiceDate: '2026-10-15',
  });
});

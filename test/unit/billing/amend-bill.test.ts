import { activityEntries } from '@/core/activity/activity-tables';
import { cancelAndRebill, cancelBill, correctPayment } from '@/core/billing/amend-bill';
import { findBillDetail } from '@/core/billing/bill-queries';
import { saveBill } from '@/core/billing/save-bill';
import { sendKot } from '@/core/orders/kot';
import { rebuildDailyTotals } from '@/core/sales/daily-totals';
import { getSalesTotal, listSales } from '@/core/sales/sales-queries';
import { dailyTotals } from '@/core/sales/sales-tables';
import { createBill, createItem, createOutletContext } from '@/test/support/billing-factories';

const TODAY = { startDate: '2026-10-14', endDate: '2026-10-14' };
const CANCELLATION = { reason: 'Wrong table', isWasted: false };

let context;
let bill;

beforeEach(() => {
  context = createOutletContext({ packingChargePaise: 1000 });
  bill = createBill(context, [[createItem(context), 2]]);
});

test('keeps the number of a cancelled bill', () => {
  cancelBill(context, bill.id, CANCELLATION);

  expect(findBillDetail(context.database, bill.id)).toMatchObject({ bill, cancellation: CANCELLATION });
});

test('takes a cancelled bill out of sales', () => {
  cancelBill(context, bill.id, CANCELLATION);

  expect(getSalesTotal(context.database, TODAY).amountPaise).toBe(0);
  expect(listSales(context.database, 'cancelled', TODAY)).toMatchObject([{ count: 1, amountPaise: 9500 }]);
});

test('logs a cancellation with its amount and reason', () => {
  cancelBill(context, bill.id, CANCELLATION);

  expect(context.database.orm.select().from(activityEntries).all()).toMatchObject([
    { activity: { kind: 'billCancellation', amountPaise: 9500, reason: 'Wrong table' } },
  ]);
});

test('refuses to cancel a bill twice', () => {
  cancelBill(context, bill.id, CANCELLATION);

  expect(() => cancelBill(context, bill.id, CANCELLATION)).toThrow('already cancelled');
});

test('rebills the same amount under the next number', () => {
  const orderId = cancelAndRebill(context, bill.id, 'Add GSTIN');

  expect(saveBill(context, orderId, { mode: 'cash' })).toMatchObject({ totalPaise: 9500, sequence: 2 });
});

test('marks the lines of a rebilled order as already sent', () => {
  const orderId = cancelAndRebill(context, bill.id, 'Add GSTIN');

  expect(sendKot(context, orderId)).toBeNull();
});

test('moves the amount to the corrected payment mode', () => {
  correctPayment(context, bill.id, { mode: 'card' });
  correctPayment(context, bill.id, { mode: 'upi' });

  expect(listSales(context.database, 'paymentMode', TODAY)).toMatchObject([
    { key: 'upi', amountPaise: 9500 },
  ]);
});

test('rebuilds the same daily totals that the saves added', () => {
  createBill(context, [[createItem(context, 'Water', 2000, { gstRate: 18 }), 3]], { mode: 'upi' });
  const addedRows = context.database.orm.select().from(dailyTotals).all();

  rebuildDailyTotals(context.database, bill.businessDate);

  expect(new Set(context.database.orm.select().from(dailyTotals).all())).toEqual(new Set(addedRows));
});

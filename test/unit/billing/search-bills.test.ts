import { cancelBill } from '@/core/billing/amend-bill';
import { bills } from '@/core/billing/bill-tables';
import { saveBill } from '@/core/billing/save-bill';
import { listDuplicateBills, searchBills } from '@/core/billing/search-bills';
import { putRecord } from '@/core/database/records';
import { setCustomer } from '@/core/orders/edit-order';
import { getDashboard } from '@/core/sales/dashboard';
import { createBill, createItem, createOrder, createOutletContext } from '@/test/support/billing-factories';

const TODAY = '2026-10-15';

let context;
let todayBill;

beforeEach(() => {
  context = createOutletContext({ packingChargePaise: 500 }, { billSeries: '' });
  const idli = createItem(context);
  const order = createOrder(context, [[idli, 1]]);
  setCustomer(context, order.id, { customerPhone: '9876543210' });
  saveBill(context, order.id, { mode: 'cash' });
  context.services.clock.setTime(`${TODAY}T09:00:00+05:30`);
  todayBill = createBill(context, [
    [idli, 2],
    [createItem(context, 'Tea', 1500), 3],
  ]);
});

test.each([
  ['', [2]],
  ['inv2627-0001', [1]],
  ['INV2526-0001', []],
  ['+91 98765 43210', [1]],
  ['1', [2, 1]],
  ['%', []],
])('finds for %j the sequences %j', (searchText, expectedSequences) => {
  const page = searchBills(context.database, { businessDate: TODAY, searchText }, 10);

  expect(page.bills.map(({ billNumber }) => Number(billNumber.slice(-4)))).toEqual(expectedSequences);
});

describe('two bills for one order', () => {
  beforeEach(() =>
    putRecord(context, bills, { ...todayBill, id: 'other-bill', billNumber: 'INV2627B-0003' }),
  );

  test('are both flagged', () => {
    expect(listDuplicateBills(context.database, TODAY)).toHaveLength(2);
  });

  test('are no longer flagged once one is cancelled', () => {
    cancelBill(context, 'other-bill', { reason: 'Billed twice', isWasted: false });

    expect(listDuplicateBills(context.database, TODAY)).toEqual([]);
  });
});

test("ranks the dashboard's items by quantity, without the packing charge", () => {
  expect(getDashboard(context.database, TODAY).topItems.map(({ names }) => names.en)).toEqual([
    'Tea',
    'Idli',
  ]);
});

test("counts only the day's bills on the dashboard", () => {
  expect(getDashboard(context.database, TODAY)).toMatchObject({
    billCount: 1,
    salesPaise: 13_700,
    parcelPaise: 13_700,
  });
});

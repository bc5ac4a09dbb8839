import { saveBill } from '@/core/billing/save-bill';
import { setLineQuantity } from '@/core/orders/edit-lines';
import { setDiscount } from '@/core/orders/edit-order';
import { getOutlet } from '@/core/outlet/outlet';
import { saveOutletDetails, setBackOfficeLock } from '@/core/outlet/outlet-details';
import { createItem, createOrder, createOutletContext } from '@/test/support/billing-factories';
import { listLoggedActivities } from '@/test/support/command-assertions';

let context;

beforeEach(() => {
  context = createOutletContext({ upiId: 'shop@upi' });
});

function createDiscountedOrder() {
  const order = createOrder(context, [[createItem(context, 'Tea', 1500), 1]]);
  return setDiscount(context, order.id, { type: 'percent', percent: 100 });
}

test('logs a discount once when the order has not changed', () => {
  saveBill(context, createDiscountedOrder().id, { mode: 'cash' });

  expect(listLoggedActivities(context)).toMatchObject([
    { kind: 'discount', amountPaise: 1500, percent: 100 },
  ]);
});

test('logs the final amount of a percentage discount whose order grew', () => {
  const order = createDiscountedOrder();
  setLineQuantity(context, order.id, order.lines[0].id, 100);

  saveBill(context, order.id, { mode: 'cash' });

  expect(listLoggedActivities(context)).toMatchObject([{ amountPaise: 1500 }, { amountPaise: 150_000 }]);
});

test('logs a changed UPI ID with its previous value', () => {
  saveOutletDetails(context, { ...getOutlet(context.database), logoBase64: null, upiId: 'other@upi' });

  expect(listLoggedActivities(context)).toEqual([
    { kind: 'upiIdChange', previousValue: 'shop@upi', value: 'other@upi' },
  ]);
});

test('logs that the back office was unlocked', () => {
  setBackOfficeLock(context, false);

  expect(listLoggedActivities(context)).toEqual([{ kind: 'backOfficeUnlock' }]);
});

import { screen } from '@testing-library/react-native';

import { findBillDetail } from '@/core/billing/bill-queries';
import { MINUTE_MS } from '@/core/time/india-time';
import { createBill } from '@/test/support/billing-factories';
import { pairFakePrinter } from '@/test/support/pair-fake-printer';
import { renderApp } from '@/test/support/render-app';
import { enterPin, pressButton } from '@/test/support/screen-actions';
import { ITEMS } from '@/test/support/small-outlet';

function renderBill() {
  return renderApp({
    arrange: (context) => createBill(context, [[ITEMS.idli, 2]]),
    path: (bill) => `/bill/${bill.id}`,
  });
}

test('offers Print for a bill that was never printed', async () => {
  await renderBill();

  expect(await screen.findByRole('button', { name: 'Print' })).toBeOnTheScreen();
});

test('offers Reprint once the first copy has been printed', async () => {
  const { user } = await renderApp({
    arrange(context) {
      pairFakePrinter(context);
      return createBill(context, [[ITEMS.idli, 2]]);
    },
    path: (bill) => `/bill/${bill.id}`,
  });

  await pressButton(user, 'Print');

  expect(await screen.findByRole('button', { name: 'Reprint' }, { timeout: 10_000 })).toBeOnTheScreen();
});

test('refuses a cancellation without a reason', async () => {
  const { user } = await renderBill();

  for (const name of ['More options', 'Cancel bill', 'Cancel bill']) await pressButton(user, name);

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

test('cancels a bill with a reason and the PIN', async () => {
  const { user } = await renderBill();

  for (const name of ['More options', 'Cancel bill', 'Customer left', 'Cancel bill'])
    await pressButton(user, name);
  await enterPin(user);

  expect(await screen.findByText('Reason: Customer left')).toBeOnTheScreen();
});

test.each([
  ['cash', 1, true],
  ['upi', 1, false],
  ['cash', 0, false],
])('cancelling a %s bill from %d days ago mentions the drawer: %s', async (mode, dayCount, hasNotice) => {
  const { user } = await renderApp({
    arrange: (context) => {
      const bill = createBill(context, [[ITEMS.idli, 2]], { mode });
      context.services.clock.advanceTime(dayCount * 24 * 60 * MINUTE_MS);
      return bill;
    },
    path: (bill) => `/bill/${bill.id}`,
  });

  for (const name of ['More options', 'Cancel bill']) await pressButton(user, name);

  await screen.findByLabelText('Reason');
  expect(screen.queryByText(/14 Oct\. If you return the ₹84 cash/) !== null).toBe(hasNotice);
});

test('corrects the payment mode with the PIN', async () => {
  const { user, context, result: bill } = await renderBill();
  for (const name of ['More options', 'Change payment mode']) await pressButton(user, name);

  await user.press(await screen.findByRole('radio', { name: 'UPI' }));
  await pressButton(user, 'Save');
  await enterPin(user);

  expect(await screen.findByText('Paid by UPI')).toBeOnTheScreen();
  expect(screen.getByText('₹84 · UPI')).toBeOnTheScreen();
  expect(findBillDetail(context.database, bill.id).bill).toEqual(bill);
});

test('lists the bills of the chosen day only', async () => {
  const { user } = await renderApp({
    arrange: (context) => createBill(context, [[ITEMS.idli, 2]]),
    path: '/orders',
  });
  expect(await screen.findByText('INV2627-0001')).toBeOnTheScreen();

  await pressButton(user, 'Previous day');

  expect(await screen.findByText('No bills on this day')).toBeOnTheScreen();
});

test('shows the newest bill beside the list on a tablet', async () => {
  await renderApp({
    screenSize: 'tablet',
    arrange: (context) => [1, 2].map((quantity) => createBill(context, [[ITEMS.idli, quantity]])),
    path: '/orders',
  });

  expect(await screen.findByRole('heading', { name: 'INV2627-0002' })).toBeOnTheScreen();
});

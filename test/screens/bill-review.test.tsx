import { screen } from '@testing-library/react-native';

import { findBillForOrder } from '@/core/billing/bill-queries';
import { recordServerTime } from '@/core/billing/clock-warning';
import { createOrder } from '@/test/support/billing-factories';
import { renderApp } from '@/test/support/render-app';
import { enterPin, pressButton } from '@/test/support/screen-actions';
import { ITEMS } from '@/test/support/small-outlet';

async function renderReview(quantity = 5) {
  const app = await renderApp({
    arrange: (context) => createOrder(context, [[ITEMS.idli, quantity]]),
    path: (order) => `/order/review?id=${order.id}`,
  });
  await screen.findByText('Bill review');
  return { ...app, findBill: () => findBillForOrder(app.context.database, app.result.id) };
}

test('applies a discount after the owner PIN', async () => {
  const { user } = await renderReview();

  for (const name of ['Discount', '10%', 'Apply']) await pressButton(user, name);
  await enterPin(user);

  expect(await screen.findByRole('button', { name: 'Save ₹189' })).toBeOnTheScreen();
});

test('keeps a discount above 100% in its field, with a message', async () => {
  const { user } = await renderReview();
  await pressButton(user, 'Discount');

  await user.type(screen.getAllByDisplayValue('').at(-1), '120');
  await pressButton(user, 'Apply');

  expect(await screen.findByText('Enter a percentage from 0 to 100')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('120')).toBeOnTheScreen();
});

test('shows the change for the cash received', async () => {
  const { user } = await renderReview(2);

  await pressButton(user, '₹500');
  await pressButton(user, 'Save ₹84');

  expect(await screen.findByText('Bill saved')).toBeOnTheScreen();
  expect(screen.getByText('₹416')).toBeOnTheScreen();
});

test('refuses a split that does not add up to the total', async () => {
  const { user, findBill } = await renderReview();
  await user.press(screen.getByRole('radio', { name: 'Split' }));

  await user.type(screen.getAllByDisplayValue('')[0], '60');
  await pressButton(user, 'Save ₹210');

  expect(await screen.findByText('The amounts must add up to the total')).toBeOnTheScreen();
  expect(findBill()).toBeUndefined();
});

test('fills in the remainder of a split with one tap', async () => {
  const { user, findBill } = await renderReview();
  await user.press(screen.getByRole('radio', { name: 'Split' }));
  await user.type(screen.getAllByDisplayValue('')[0], '60');

  await pressButton(user, 'Put the remaining ₹150 in UPI');
  await pressButton(user, 'Save ₹210');

  expect(findBill().payments).toEqual([
    { mode: 'cash', amountPaise: 6000 },
    { mode: 'upi', amountPaise: 15_000 },
  ]);
});

test('saves a UPI bill when the cashier confirms the QR payment', async () => {
  const { user } = await renderReview();

  await user.press(screen.getByRole('radio', { name: 'UPI' }));
  expect(await screen.findByRole('img', { name: 'UPI QR code' })).toBeOnTheScreen();
  await pressButton(user, 'Payment received');

  expect(await screen.findByText('Paid by UPI')).toBeOnTheScreen();
});

test('saves nothing until a doubtful clock is confirmed', async () => {
  const { user, context, findBill } = await renderReview();
  recordServerTime(context, Date.parse('2026-12-01T13:00:00+05:30'));

  await pressButton(user, 'Save ₹210');
  expect(await screen.findByText("Is the phone's date right?")).toBeOnTheScreen();
  expect(findBill()).toBeUndefined();
  await pressButton(user, 'It is right, save');

  expect(await screen.findByText('Bill saved')).toBeOnTheScreen();
});

test('shows a failed save and uses no number', async () => {
  const { user, services, findBill } = await renderReview();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  services.databaseFiles.failWrite(4);

  await pressButton(user, 'Save ₹210');
  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  await pressButton(user, 'Save ₹210');

  expect(findBill().sequence).toBe(1);
});

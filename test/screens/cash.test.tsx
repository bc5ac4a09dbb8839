import { act, screen } from '@testing-library/react-native';

import { addCashMovement, setOpeningCash } from '@/core/cash/cash-commands';
import { getCashDay } from '@/core/cash/cash-day';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { createBill } from '@/test/support/billing-factories';
import { closeWithTotal, TODAY, YESTERDAY } from '@/test/support/cash-factories';
import { renderApp } from '@/test/support/render-app';
import { enterPin, pressButton } from '@/test/support/screen-actions';
import { ITEMS } from '@/test/support/small-outlet';

function renderDrawer(arrange = (context) => setOpeningCash(context, TODAY, 2000_00), path = '/cash') {
  return renderApp({ path, arrange });
}

async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

async function submitMovement(user, buttonName, amountText, preset) {
  await pressButton(user, buttonName);
  await fillField(user, 'Amount', amountText);
  await pressButton(user, preset);
  await pressButton(user, 'Save');
}

function expectDrawerAmount(amountText) {
  expect(screen.getByTestId('expected-cash')).toHaveTextContent(`Expected cash${amountText}`);
}

test('takes the opening from the last count without the PIN', async () => {
  const { user } = await renderDrawer((context) => closeWithTotal(context, YESTERDAY, 1626_00));

  for (const name of ['Add opening cash', /Last count/, 'Save']) await pressButton(user, name);

  expectDrawerAmount('₹1,626');
});

test('changes the opening only after the PIN', async () => {
  const { user } = await renderDrawer();
  await pressButton(user, /Change opening cash/);
  await fillField(user, 'Amount', '200');
  await pressButton(user, 'Save');
  expectDrawerAmount('₹2,000');

  await enterPin(user);

  expect(await screen.findByRole('button', { name: 'Change opening cash, ₹200' })).toBeOnTheScreen();
});

test('records cash paid in without the PIN', async () => {
  const { user } = await renderDrawer();

  await submitMovement(user, 'Cash in', '300', 'Change');

  expectDrawerAmount('₹2,300');
});

test('records no payout after a wrong PIN', async () => {
  const { user, context } = await renderDrawer();
  await submitMovement(user, 'Cash out', '500', 'Milk');

  await enterPin(user, '9999');

  expect(await screen.findByText(/Wrong PIN/)).toBeOnTheScreen();
  expect(getCashDay(context.database, TODAY).movements).toEqual([]);
});

test('asks for the PIN again for a second payout', async () => {
  const { user } = await renderDrawer();
  await submitMovement(user, 'Cash out', '500', 'Milk');
  await enterPin(user);
  await screen.findByText('₹1,500');

  await submitMovement(user, 'Cash out', '100', 'Gas');

  expect(await screen.findByText('₹100 · Gas')).toBeOnTheScreen();
  expectDrawerAmount('₹1,500');
});

test('removes cash paid in only after the PIN', async () => {
  const { user } = await renderDrawer((context) =>
    addCashMovement(context, TODAY, { kind: 'paidIn', amountPaise: 300_00, note: 'Coins' }),
  );
  for (const name of [/Coins/, /Remove entry/]) await pressButton(user, name);
  expectDrawerAmount('₹300');

  await enterPin(user);

  await screen.findByText('Entry removed');
  expectDrawerAmount('₹0');
});

test('shows the difference while the notes are counted', async () => {
  const { user } = await renderDrawer(undefined, `/cash/count?date=${TODAY}`);

  await fillField(user, '₹500', '3');
  await fillField(user, '₹200', '2');

  expect(await screen.findByText('₹100 short')).toBeOnTheScreen();
});

test('refuses to close the day with nothing typed', async () => {
  const { user } = await renderDrawer(undefined, `/cash/count?date=${TODAY}`);

  await pressButton(user, 'Close the day');

  expect(await screen.findByText(/Enter 0 if the drawer is empty/)).toBeOnTheScreen();
});

test('closes yesterday the next morning', async () => {
  const { user, context } = await renderDrawer((context) => setOpeningCash(context, YESTERDAY, 500_00));
  for (const name of ['Go to yesterday', 'Close the day']) await pressButton(user, name);

  await fillField(user, '₹500', '1');
  await pressButton(user, 'Close the day');

  expect(await screen.findByText('Day closing: 13 Oct 2026')).toBeOnTheScreen();
  expect(getCashDay(context.database, TODAY).closing).toBeUndefined();
});

test('says how a bill after the closing changed the expected cash', async () => {
  await renderDrawer((context) => {
    closeWithTotal(context, TODAY, 0);
    createBill(context, [[ITEMS.idli, 2]]);
  });

  expect(await screen.findByText('Expected cash was ₹0 at the count. It is now ₹84.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Count again' })).toBeOnTheScreen();
});

test('keeps the typed count when a restore prevents the closing', async () => {
  const { user } = await renderDrawer(
    ({ database }) => updateSyncProgress(database, { restoreStage: 'history' }),
    `/cash/count?date=${TODAY}`,
  );
  await fillField(user, '₹500', '3');

  await pressButton(user, 'Close the day');

  expect(await screen.findByText(/Try again when that finishes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('₹500')).toHaveDisplayValue('3');
});

test('keeps a typed recount when the business day ends', async () => {
  const { user, services } = await renderDrawer(
    (context) => closeWithTotal(context, TODAY, 0),
    `/cash/count?date=${TODAY}`,
  );
  await fillField(user, 'Counted cash', '1500');

  services.clock.setTime('2026-10-15T00:01:00+05:30');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByLabelText('Counted cash')).toHaveDisplayValue('1500');
});

test.each(['/cash/count?date=2026-02-30', '/cash/count?date=2026-10-15', `/cash/closing?date=${TODAY}`])(
  'shows "Page not found" at %s',
  async (path) => {
    await renderDrawer(undefined, path);

    expect(await screen.findByText('Page not found')).toBeOnTheScreen();
  },
);

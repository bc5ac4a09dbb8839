import { act, screen } from '@testing-library/react-native';

import { updateOutlet } from '@/core/outlet/outlet';
import { UNLOCK_MS } from '@/core/pin/pin-areas';
import { createBill } from '@/test/support/billing-factories';
import { closeWithTotal, YESTERDAY } from '@/test/support/cash-factories';
import { renderApp } from '@/test/support/render-app';
import { enterPin, pressButton } from '@/test/support/screen-actions';
import { ITEMS } from '@/test/support/small-outlet';

/** Yesterday has a bill of ₹84 and today one of ₹42. */
function renderTwoDays(path, { isBackOfficeLocked = true, isYesterdayClosed = true } = {}) {
  return renderApp({
    path,
    arrange(context) {
      updateOutlet(context, { isBackOfficeLocked });
      context.services.clock.setTime('2026-10-13T20:00:00+05:30');
      createBill(context, [[ITEMS.idli, 2]]);
      if (isYesterdayClosed) closeWithTotal(context, YESTERDAY, 84_00);
      context.services.clock.setTime('2026-10-14T13:00:00+05:30');
      createBill(context, [[ITEMS.idli, 1]]);
    },
  });
}

test.each(['/orders', '/cash'])("%s shows today's total without the PIN", async (path) => {
  await renderTwoDays(path);

  expect(await screen.findByText('1 bill · ₹42')).toBeOnTheScreen();
});

test.each(['/orders', '/cash'])("%s shows an earlier day's total when the lock is off", async (path) => {
  const { user } = await renderTwoDays(path, { isBackOfficeLocked: false });

  await pressButton(user, 'Previous day');

  expect(await screen.findByText('1 bill · ₹84')).toBeOnTheScreen();
});

test("Orders lists an earlier day's bills without their total", async () => {
  const { user } = await renderTwoDays('/orders');

  await pressButton(user, 'Previous day');

  expect(await screen.findByText('INV2627-0001')).toBeOnTheScreen();
  expect(screen.queryByText('1 bill · ₹84')).toBeNull();
});

test('the drawer shows an earlier day only after the PIN', async () => {
  const { user } = await renderTwoDays('/cash');
  for (const name of ['Previous day', 'Enter PIN']) await pressButton(user, name);
  expect(screen.queryAllByText(/₹84/)).toEqual([]);

  await enterPin(user);

  expect(await screen.findByTestId('expected-cash')).toHaveTextContent('Expected cash₹84');
});

test('the drawer hides an earlier day again when the unlock expires', async () => {
  const { user, services } = await renderTwoDays('/cash');
  for (const name of ['Previous day', 'Enter PIN']) await pressButton(user, name);
  await enterPin(user);
  await screen.findByTestId('expected-cash');

  services.clock.advanceTime(UNLOCK_MS);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('Earlier days are locked')).toBeOnTheScreen();
});

test.each(['/cash/count', '/cash/closing'])('%s asks for the PIN for an earlier day', async (path) => {
  await renderTwoDays(`${path}?date=${YESTERDAY}`);

  expect(await screen.findByText('Enter the owner PIN')).toBeOnTheScreen();
});

test('an unclosed yesterday is closed, and its slip shown, without the PIN', async () => {
  const { user } = await renderTwoDays('/cash', { isYesterdayClosed: false });
  for (const name of ['Go to yesterday', 'Close the day']) await pressButton(user, name);

  await user.paste(await screen.findByLabelText('₹50'), '1');
  await pressButton(user, 'Close the day');

  expect(await screen.findByText('Day closing: 13 Oct 2026')).toBeOnTheScreen();
});

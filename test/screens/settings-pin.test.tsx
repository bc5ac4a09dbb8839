import { act, screen, waitFor } from '@testing-library/react-native';

import { getOutlet, updateOutlet } from '@/core/outlet/outlet';
import { verifyOwnerPin } from '@/core/pin/owner-pin';
import { UNLOCK_MS } from '@/core/pin/pin-areas';
import { createStock } from '@/test/support/inventory-factories';
import { renderApp } from '@/test/support/render-app';
import { enterPin, pressButton } from '@/test/support/screen-actions';
import { OWNER_PIN } from '@/test/support/small-outlet';
import type { TestServices } from '@/test/support/test-services';

async function advanceClock({ clock }: TestServices, durationMs: number) {
  clock.advanceTime(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('the back-office lock changes only after the right PIN', async () => {
  const { user, context } = await renderApp({ path: '/more' });
  await user.press(await screen.findByRole('switch', { name: /Lock with PIN/ }));

  await enterPin(user, '0000');
  expect(await screen.findByText('Wrong PIN. 2 tries left')).toBeOnTheScreen();
  expect(getOutlet(context.database).isBackOfficeLocked).toBe(false);

  await enterPin(user, OWNER_PIN);
  await waitFor(() => expect(getOutlet(context.database).isBackOfficeLocked).toBe(true));
});

test('closing the PIN sheet refuses the action', async () => {
  const { user, context } = await renderApp({ path: '/more' });
  await user.press(await screen.findByRole('switch', { name: /Lock with PIN/ }));

  await user.press(await screen.findByRole('button', { name: 'Close' }));

  await waitFor(() => expect(screen.queryByText('Enter the owner PIN')).not.toBeOnTheScreen());
  expect(getOutlet(context.database).isBackOfficeLocked).toBe(false);
});

test('three wrong PINs disable the pad and show the countdown', async () => {
  const { user, services } = await renderApp({ path: '/more/outlet' });
  await enterPin(user, '000000000000');

  await advanceClock(services, 15_000);

  expect(screen.getByText('Too many wrong PINs. Try again in 45 s')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('a gate locks again after five minutes and keeps the typed text', async () => {
  const { user, services } = await renderApp({ path: '/more/outlet' });
  await enterPin(user, OWNER_PIN);
  await user.type(await screen.findByLabelText('Outlet name'), ' 2');

  await advanceClock(services, UNLOCK_MS);

  expect(screen.queryByLabelText('Outlet name')).not.toBeOnTheScreen();
  await enterPin(user, OWNER_PIN);
  expect(await screen.findByLabelText('Outlet name')).toHaveDisplayValue('Sample Bhavan 2');
});

test('a gate hides its open sheet while it is locked', async () => {
  const { user, services } = await renderApp({ path: '/more/outlet' });
  await enterPin(user, OWNER_PIN);
  await user.press(await screen.findByRole('button', { name: /^State/ }));
  await screen.findByText('Assam');

  await advanceClock(services, UNLOCK_MS);

  await waitFor(() =>
    expect(screen.queryByText('Assam', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
  await enterPin(user, OWNER_PIN);
  expect(await screen.findByText('Assam')).toBeOnTheScreen();
});

test('a gate declines its open confirmation when it locks', async () => {
  const { user, services } = await renderApp({
    arrange(context) {
      updateOutlet(context, { isBackOfficeLocked: true });
      return createStock(context, 'Rice', 10, 50);
    },
    path: (stockItemId) => `/inventory/${stockItemId}`,
  });
  await enterPin(user, OWNER_PIN);
  await pressButton(user, 'More options');
  await pressButton(user, /^Delete/);
  await screen.findByText('Delete Rice?');

  await advanceClock(services, UNLOCK_MS);

  expect(screen.queryByText('Delete Rice?')).not.toBeOnTheScreen();
});

test('Change PIN takes the current PIN and then the new one twice', async () => {
  const { user, context } = await renderApp({ path: '/more/pin' });

  await enterPin(user, `${OWNER_PIN}24682468`);

  expect(await verifyOwnerPin(context, '2468')).toEqual({ status: 'correct' });
});

test('two different new PINs change nothing', async () => {
  const { user, context } = await renderApp({ path: '/more/pin' });

  await enterPin(user, `${OWNER_PIN}24682469`);

  expect(screen.getByText('The two PINs did not match. Start again')).toBeOnTheScreen();
  expect(await verifyOwnerPin(context, OWNER_PIN)).toEqual({ status: 'correct' });
});

import { screen } from '@testing-library/react-native';

import { countActiveStaff } from '@/core/staff/staff-members';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { renderApp } from '@/test/support/render-app';
import { enterPin, pressButton } from '@/test/support/screen-actions';
import { createEntry, createStaffWithMonth, getRegister } from '@/test/support/staff-factories';

async function openRegister(arrange = createStaffWithMonth) {
  const app = await renderApp({ arrange, path: (staffId) => `/staff/${staffId}` });
  await enterPin(app.user);
  await screen.findByTestId('staff-balance');
  return app;
}

test.each([
  ['list', () => '/staff'],
  ['register', (staffId) => `/staff/${staffId}`],
])('the %s shows no balance before the PIN', async (_name, path) => {
  const { user } = await renderApp({ arrange: createStaffWithMonth, path });
  await screen.findByRole('button', { name: '1' });
  expect(screen.queryAllByText('₹8,400')).toEqual([]);

  await enterPin(user);

  expect(await screen.findAllByText('₹8,400')).not.toEqual([]);
});

test('a tap on the current mark of a day clears it', async () => {
  const { user, context, result: staffId } = await openRegister();
  await pressButton(user, 'Previous month');
  await pressButton(user, '1 Sep 2026, Present');

  await pressButton(user, 'Ravi, Present');

  expect(getRegister(context, staffId, '2026-09-01').earnedPaise).toBe(10_000_00);
});

test.each([
  [8_400_00, 'Settled later'],
  [8_000_00, '₹400 left now'],
])('an earlier month shows a later payment of %i paise as "%s"', async (amountPaise, expectedText) => {
  const { user } = await openRegister((context) => {
    const staffId = createStaffWithMonth(context);
    createEntry(context, staffId, 'payment', '2026-10-01', amountPaise);
    return staffId;
  });

  await pressButton(user, 'Previous month');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Send statement explains why it is refused during a restore', async () => {
  const { user, services } = await openRegister((context) => {
    updateSyncProgress(context.database, { restoreStage: 'history' });
    return createStaffWithMonth(context);
  });

  await pressButton(user, 'Send statement');

  expect(await screen.findByText(/Older entries are still being restored/)).toBeOnTheScreen();
  expect(services.linkOpener.openedUrls).toEqual([]);
});

test('a member is deactivated after a confirmation', async () => {
  const { user, context } = await openRegister();
  await pressButton(user, 'More options');
  await pressButton(user, 'Deactivate');
  await screen.findByText('Deactivate Ravi?');

  await pressButton(user, 'Deactivate');

  expect(await screen.findByText('No longer working here')).toBeOnTheScreen();
  expect(countActiveStaff(context.database)).toBe(0);
});

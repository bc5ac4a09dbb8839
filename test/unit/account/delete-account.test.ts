import { deleteServerAccount, isConfirmationWord } from '@/core/account/delete-account';
import { eraseAccount } from '@/core/account/erase-account';
import { isDeletionPending } from '@/core/account/pending-deletion';
import { refreshDailySummary } from '@/core/notifications/summary-scheduler';
import { resetOwnerPin } from '@/core/pin/pin-reset';
import { getDatabaseFileName } from '@/core/session/account-database';
import { createSessionStore } from '@/presentation/session/session-store';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { saveBills, setUpPhone } from '@/test/support/sync-phone';

const DAY_MS = 86_400_000;

let server;
let phone;

beforeEach(async () => {
  server = new InMemoryServer();
  phone = await setUpPhone(server);
});

test.each([
  ['DELETE', true],
  [' delete ', true],
  ['DELET', false],
  ['', false],
])('isConfirmationWord(%j) is %s', (text, expected) => {
  expect(isConfirmationWord(text)).toBe(expected);
});

test('erasing removes the database, the secure store, exports and the scheduled notification', async () => {
  const { services } = phone;
  saveBills(phone.context, 1);
  await refreshDailySummary(phone.context, 'en');
  const { uri } = services.exportFiles.createFile('sales.xlsx');
  expect(services.notifier.listScheduled()).toHaveLength(1);
  const store = createSessionStore(services);
  await store.getState().loadSession();

  await store.getState().eraseAccount(store.getState().session.context);

  expect(await services.databaseFiles.hasFile(getDatabaseFileName('9876543210'))).toBe(false);
  expect([...services.secureStore.items.keys()]).toEqual([]);
  expect(() => services.exportFiles.readFile(uri)).toThrow();
  expect(services.notifier.listScheduled()).toEqual([]);
});

test('a failed erase keeps the file, and with it the pending deletion', async () => {
  await deleteServerAccount(phone.session);
  phone.services.secureStore.deleteItem = () => Promise.reject(new Error('keystore is locked'));

  await expect(eraseAccount(phone.context)).rejects.toThrow('keystore is locked');

  await phone.restartApp();
  expect(isDeletionPending.getValue(phone.database)).toBe(true);
});

test('deletion is refused offline', async () => {
  phone.services.connectivity.setOnline(false);

  await expect(deleteServerAccount(phone.session)).rejects.toMatchObject({ code: 'offline' });

  expect(isDeletionPending.getValue(phone.database)).toBe(false);
});

test('a retry completes a deletion whose response was lost', async () => {
  server.beforeResponse = ({ url }) =>
    url === '/account' && (phone.services.connectivity.isConnected = false);
  await expect(deleteServerAccount(phone.session)).rejects.toThrow();
  expect(isDeletionPending.getValue(phone.database)).toBe(true);
  phone.services.connectivity.setOnline(true);

  await deleteServerAccount(phone.session);

  expect(server.state.accounts).toEqual([]);
});

test('a signed-out phone cannot delete the account', async () => {
  await phone.session.api.revokeDevice(phone.context.identity.deviceId);

  await expect(deleteServerAccount(phone.session)).rejects.toMatchObject({ code: 'signedOut' });
});

test('moving the phone’s clock does not shorten the 24 hours after a PIN reset', async () => {
  await resetOwnerPin(phone.context, '4321', server.clock.getTimeMs());
  phone.services.clock.advanceTime(2 * DAY_MS);

  await expect(deleteServerAccount(phone.session)).rejects.toMatchObject({ code: 'pinResetRecent' });
});

test('deletion is possible again 24 hours after a PIN reset', async () => {
  await resetOwnerPin(phone.context, '4321', server.clock.getTimeMs());
  server.clock.advanceTime(DAY_MS);

  await deleteServerAccount(phone.session);

  expect(server.state.accounts).toEqual([]);
});

import { act, screen } from '@testing-library/react-native';

import { updateSyncProgress } from '@/core/sync/sync-progress';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { launchApp } from '@/test/support/render-app';
import { enterPin, pressButton } from '@/test/support/screen-actions';
import { dumpDatabase, restorePhone, saveBills, setUpPhone } from '@/test/support/sync-phone';

let server;
let phone;
let user;

beforeEach(async () => {
  server = new InMemoryServer();
  phone = await setUpPhone(server);
});

async function launchAtPath(path) {
  ({ user } = await launchApp({ services: phone.services, path }));
}

async function submitDeletion(text) {
  await pressButton(user, 'Delete my account');
  await enterPin(user);
  await user.paste(await screen.findByLabelText('Type DELETE'), text);
  await pressButton(user, 'Delete everything');
}

test('"Back up now" sends what a failing server left pending', async () => {
  saveBills(phone.context, 1);
  phone.services.network.serverFault = 'unavailable';
  await launchAtPath('/more/backup');
  expect(await screen.findByText('3 changes are only on this phone')).toBeOnTheScreen();
  phone.services.network.serverFault = 'none';

  await pressButton(user, 'Back up now');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

test('a first sync that is still running is not shown as complete', async () => {
  updateSyncProgress(phone.database, { lastSyncedAt: null });
  phone.services.httpAdapter = () => new Promise(() => {});

  await launchAtPath('/more/backup');

  expect(await screen.findByText('Backing up')).toBeOnTheScreen();
});

test('a rejected bill is listed by its number', async () => {
  saveBills(phone.context, 1);
  server.isRecordRefused = ({ table }) => table === 'bills';

  await launchAtPath('/more/backup');

  expect(await screen.findByText('Bill INV2627-0001')).toBeOnTheScreen();
});

test('signing another phone out needs the PIN and is logged', async () => {
  const lostPhone = await restorePhone(server, 'Lost phone');
  await launchAtPath('/more/backup');

  await pressButton(user, 'Sign out Lost phone');
  await pressButton(user, 'Sign out');
  await enterPin(user);

  expect(await screen.findByText('Lost phone is signed out')).toBeOnTheScreen();
  await expect(lostPhone.runSync()).rejects.toMatchObject({ code: 'device_revoked' });
  expect(dumpDatabase(phone.database).activity_entries).toMatchObject([
    { activity: { kind: 'deviceSignOut', deviceName: 'Lost phone' } },
  ]);
});

test('Home says that its figures are incomplete until the restore ends', async () => {
  updateSyncProgress(phone.database, {
    restoreStage: 'history',
    backfilledCount: 40,
    backfillTotalCount: 100,
  });
  phone.services.connectivity.setOnline(false);
  await launchAtPath('/');
  expect(await screen.findByText('Restoring older bills: 40%')).toBeOnTheScreen();

  await act(async () => phone.services.connectivity.setOnline(true));

  expect(screen.queryByText(/^Restoring older bills/)).not.toBeOnTheScreen();
});

test('another word than DELETE deletes nothing', async () => {
  await launchAtPath('/more/delete-account');

  await submitDeletion('YES');

  expect(await screen.findByText('Type the word DELETE to continue')).toBeOnTheScreen();
  expect(server.state.accounts).toHaveLength(1);
});

test('a deletion that the server does not confirm erases nothing', async () => {
  await launchAtPath('/more/delete-account');
  phone.services.network.serverFault = 'unavailable';

  await submitDeletion('DELETE');

  expect(await screen.findByText(/nothing was erased from this phone/)).toBeOnTheScreen();
  expect(dumpDatabase(phone.database).outlets).toHaveLength(1);
});

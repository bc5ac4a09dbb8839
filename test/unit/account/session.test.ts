import { eraseAccount } from '@/core/account/erase-account';
import { revokeThisDevice } from '@/core/account/sign-out';
import { findOutlet } from '@/core/outlet/outlet';
import { getDatabaseFileName } from '@/core/session/account-database';
import { resumeSession } from '@/core/session/session';
import { signIn } from '@/core/session/sign-in';
import { countPendingRecords } from '@/core/sync/pending-records';
import { runSync } from '@/core/sync/run-sync';
import { InMemoryServer } from '@/test/support/in-memory-server';
import {
  createConnectedServices,
  dumpDatabase,
  receiveCode,
  restorePhone,
  saveBills,
  setUpPhone,
} from '@/test/support/sync-phone';

const PHONE_NUMBER = '9876543210';
const OTHER_PHONE_NUMBER = '9123456780';

let server;
let phone;

beforeEach(async () => {
  server = new InMemoryServer();
  phone = await setUpPhone(server, PHONE_NUMBER);
});

async function signInAs(phoneNumber) {
  return signIn(phone.services, phoneNumber, await receiveCode(phone.services, phoneNumber));
}

async function deleteDatabaseFile() {
  phone.database.close();
  await phone.services.databaseFiles.deleteFile(getDatabaseFileName(PHONE_NUMBER));
}

test('a stored session resumes without a request', async () => {
  phone.services.network.server = jest.fn();

  await phone.restartApp();

  expect(findOutlet(phone.database)).toBeDefined();
  expect(phone.services.network.server).not.toHaveBeenCalled();
});

test('a token without its database is discarded', async () => {
  await deleteDatabaseFile();

  expect(await resumeSession(phone.services)).toBeNull();
  expect(phone.services.secureStore.getItem('session')).toBeNull();
});

test('a lost database means a new bill series', async () => {
  await deleteDatabaseFile();

  const { context } = await signInAs(PHONE_NUMBER);

  expect(context.identity.billSeries).toBe('B');
});

test('a database file that a system backup copied to another phone gets a new bill series', async () => {
  const services = createConnectedServices(server, 'Copy');
  services.databaseFiles.importFiles(phone.services.databaseFiles.exportFiles());

  const { context } = await signIn(services, PHONE_NUMBER, await receiveCode(services, PHONE_NUMBER));

  expect(saveBills(context, 1)[0].billNumber).toBe('INV2627B-0001');
});

test('signing out offline keeps pending bills, and signing in again backs them up in the same series', async () => {
  saveBills(phone.context, 2);
  phone.services.connectivity.setOnline(false);
  await revokeThisDevice(phone.session);
  phone.database.close();
  phone.services.connectivity.setOnline(true);

  const session = await signInAs(PHONE_NUMBER);
  await runSync(session);

  expect(server.listRecords('bills')).toHaveLength(2);
  expect(saveBills(session.context, 1)[0].billNumber).toBe('INV2627-0003');
});

test('signing out online backs up the last bills and the log entry, and revokes the token', async () => {
  saveBills(phone.context, 1);

  await revokeThisDevice(phone.session);

  expect(countPendingRecords(phone.database)).toBe(0);
  expect(server.listRecords('activity_entries')[0].data.row.activity.kind).toBe('deviceSignOut');
  await expect(phone.runSync()).rejects.toMatchObject({ code: 'device_revoked' });
});

test('another number gets its own database, and uploads nothing of the first', async () => {
  saveBills(phone.context, 2);

  const session = await signInAs(OTHER_PHONE_NUMBER);
  await runSync(session);

  expect(findOutlet(session.context.database)).toBeUndefined();
  expect((await session.api.pullRecords({})).records).toEqual([]);
  expect(dumpDatabase(phone.database).bills).toHaveLength(2);
});

describe('after another phone deleted the account', () => {
  beforeEach(async () => {
    saveBills(phone.context, 1);
    await (await restorePhone(server, 'B')).session.api.deleteAccount();
  });

  test('declining to erase keeps the bills here and out of the new account', async () => {
    const signingIn = phone.signInAgain({ eraseDeletedAccount: async () => false });

    await expect(signingIn).rejects.toMatchObject({ code: 'signInCancelled' });
    await expect(phone.runSync()).rejects.toMatchObject({ status: 401 });
    expect(dumpDatabase(phone.database).bills).toHaveLength(1);
    expect(server.listRecords('bills')).toEqual([]);
  });

  test('agreeing to erase starts with an empty database', async () => {
    await phone.signInAgain({ eraseDeletedAccount: (context) => eraseAccount(context).then(() => true) });
    await phone.runSync();

    expect(findOutlet(phone.database)).toBeUndefined();
    expect(server.listRecords('bills')).toEqual([]);
  });
});

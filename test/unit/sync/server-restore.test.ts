import { countPendingRecords } from '@/core/sync/pending-records';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { dumpDatabase, restorePhone, saveBills, setUpPhone } from '@/test/support/sync-phone';

function listBackedUpBillNumbers(server) {
  return server
    .listRecords('bills')
    .map(({ data }) => data.row.billNumber)
    .sort();
}

test('the phones refill a server that was restored from an older backup', async () => {
  const server = new InMemoryServer();
  const phoneA = await setUpPhone(server);
  const phoneB = await restorePhone(server, 'B');
  const backup = server.createBackup();
  for (const phone of [phoneA, phoneB]) saveBills(phone.context, 3);
  for (const phone of [phoneA, phoneB]) await phone.runSync();

  server.restoreBackup(backup);
  for (const phone of [phoneA, phoneB, phoneA]) await phone.runSync();

  expect(listBackedUpBillNumbers(server)).toHaveLength(6);
  expect(countPendingRecords(phoneA.database)).toBe(0);
  expect(dumpDatabase((await restorePhone(server, 'C')).database)).toEqual(dumpDatabase(phoneA.database));
});

test('a phone that is newer than the backup signs in again and repeats no number', async () => {
  const server = new InMemoryServer();
  await setUpPhone(server);
  const backup = server.createBackup();
  const phoneB = await restorePhone(server, 'B');
  saveBills(phoneB.context, 1);
  await phoneB.runSync();
  server.restoreBackup(backup);
  await expect(phoneB.runSync()).rejects.toMatchObject({ code: 'device_revoked' });

  await phoneB.signInAgain();
  saveBills(phoneB.context, 1);
  await phoneB.runSync();

  expect(listBackedUpBillNumbers(server)).toEqual(['INV2627AB-0002', 'INV2627B-0001']);
});

test('an account that is newer than the backup is refilled from its phone', async () => {
  const server = new InMemoryServer();
  const backup = server.createBackup();
  const phone = await setUpPhone(server);
  saveBills(phone.context, 2);
  await phone.runSync();
  server.restoreBackup(backup);
  await expect(phone.runSync()).rejects.toMatchObject({ code: 'account_not_found' });

  await phone.signInAgain();
  await phone.runSync();

  expect(listBackedUpBillNumbers(server)).toHaveLength(2);
  expect(server.listRecords('outlets')).toHaveLength(1);
});

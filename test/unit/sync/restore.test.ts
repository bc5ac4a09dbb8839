import { findOutlet } from '@/core/outlet/outlet';
import { runInitialRestore } from '@/core/sync/initial-restore';
import { countPendingRecords } from '@/core/sync/pending-records';
import { getSyncProgress, isHistoryIncomplete } from '@/core/sync/sync-progress';
import { seedDemoOutlet } from '@/dev/demo/seed-demo-outlet';
import { InMemoryServer } from '@/test/support/in-memory-server';
import {
  dumpDatabase,
  listBillNumbers,
  restorePhone,
  saveBills,
  setUpPhone,
  signInPhone,
} from '@/test/support/sync-phone';

test('a restored database equals the original in every synced table and in its totals and stock', async () => {
  const server = new InMemoryServer();
  const original = await restorePhone(server, 'A');
  await seedDemoOutlet(original.context, { dayCount: 5 });
  await original.runSync();

  const restored = await restorePhone(server, 'B');

  expect(listBillNumbers(restored).length).toBeGreaterThan(100);
  expect(dumpDatabase(restored.database)).toEqual(dumpDatabase(original.database));
  expect(getSyncProgress(restored.database).malformedCount).toBe(0);
  expect(countPendingRecords(restored.database)).toBe(0);
});

test('100 backed-up bills, 40 offline bills and 1 from a restored phone give 141 numbers', async () => {
  const server = new InMemoryServer();
  const phoneA = await setUpPhone(server);
  saveBills(phoneA.context, 100);
  await phoneA.runSync();
  saveBills(phoneA.context, 40);

  const phoneB = await restorePhone(server, 'B');
  const [bill] = saveBills(phoneB.context, 1);
  for (const phone of [phoneB, phoneA, phoneB]) await phone.runSync();

  expect(bill.billNumber).toBe('INV2627B-0101');
  for (const phone of [phoneA, phoneB]) {
    expect(listBillNumbers(phone)).toHaveLength(141);
    expect(new Set(listBillNumbers(phone)).size).toBe(141);
  }
});

test('an empty account finishes the first stage with no outlet and nothing left to restore', async () => {
  const phone = await signInPhone(new InMemoryServer(), 'A');

  await runInitialRestore(phone.session);

  expect(findOutlet(phone.database)).toBeUndefined();
  expect(isHistoryIncomplete(phone.database)).toBe(false);
});

test('a restore downloads no tombstones of saved orders', async () => {
  const server = new InMemoryServer();
  const original = await setUpPhone(server);
  saveBills(original.context, 3);
  await original.runSync();

  const restored = await restorePhone(server, 'B');

  expect(restored.database.orm.all('SELECT record_id FROM record_versions WHERE is_deleted')).toEqual([]);
});

test('a failed first stage stays unfinished', async () => {
  const server = new InMemoryServer();
  await setUpPhone(server);
  const phone = await signInPhone(server, 'B');
  phone.services.network.serverFault = 'unavailable';

  await expect(phone.runSync()).rejects.toThrow();

  expect(getSyncProgress(phone.database).restoreStage).toBe('initial');
});

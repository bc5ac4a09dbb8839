import { bills } from '@/core/billing/bill-tables';
import { putRecord } from '@/core/database/records';
import { findOutlet } from '@/core/outlet/outlet';
import { getSalesTotal } from '@/core/sales/sales-queries';
import { INITIAL_HISTORY_RECORD_COUNT, runInitialRestore } from '@/core/sync/initial-restore';
import { countPendingRecords } from '@/core/sync/pending-records';
import { getSyncProgress, isHistoryIncomplete } from '@/core/sync/sync-progress';
import { getIndiaDate, MINUTE_MS } from '@/core/time/india-time';
import { seedDemoOutlet } from '@/dev/demo/seed-demo-outlet';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { dumpDatabase, restorePhone, saveBills, setUpPhone, signInPhone } from '@/test/support/sync-phone';

function listBillNumbers({ database }) {
  return database.orm
    .select()
    .from(bills)
    .all()
    .map((bill) => bill.billNumber);
}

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

describe('with a long history', () => {
  const BILL_COUNT = 2300;
  const ALL_DATES = { startDate: '2026-01-01', endDate: '2026-12-31' };
  const server = new InMemoryServer();

  beforeAll(async () => {
    const phone = await setUpPhone(server);
    const [bill] = saveBills(phone.context, 1);
    for (let sequence = 2; sequence <= BILL_COUNT; sequence += 1) {
      phone.services.clock.advanceTime(15 * MINUTE_MS);
      const businessDate = getIndiaDate(phone.services.clock.getTimeMs());
      putRecord(phone.context, bills, {
        ...bill,
        id: `bill-${sequence}`,
        billNumber: `INV2627-${sequence}`,
        businessDate,
      });
    }
    await phone.runSync();
  });

  test('the first stage restores only the newest history, with its totals', async () => {
    const phone = await signInPhone(server, 'B');

    await runInitialRestore(phone.session);

    expect(listBillNumbers(phone)).toContain('INV2627-2300');
    expect(getSalesTotal(phone.database, ALL_DATES).count).toBe(INITIAL_HISTORY_RECORD_COUNT);
    expect(isHistoryIncomplete(phone.database)).toBe(true);
  });

  test('the second stage resumes after a killed process', async () => {
    const phone = await signInPhone(server, 'D');
    const { connectivity } = phone.services;
    phone.database.subscribe(
      () => getSyncProgress(phone.database).backfillTotalCount && connectivity.setOnline(false),
    );
    await expect(phone.runSync()).rejects.toThrow();
    expect(getSyncProgress(phone.database)).toMatchObject({
      backfilledCount: 2100,
      backfillTotalCount: BILL_COUNT,
    });

    await phone.restartApp();
    connectivity.setOnline(true);
    await phone.runSync();

    expect(getSyncProgress(phone.database)).toMatchObject({
      restoreStage: 'complete',
      backfilledCount: BILL_COUNT,
    });
    expect(getSalesTotal(phone.database, ALL_DATES).count).toBe(BILL_COUNT);
  });
});

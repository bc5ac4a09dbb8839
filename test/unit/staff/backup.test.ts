import { markAttendance, saveMoneyEntry } from '@/core/staff/salary-entries';
import { listStaffSummaries } from '@/core/staff/staff-list';
import { seedDemoStaff } from '@/dev/demo/demo-staff';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { createEntry, createStaff, getRegister } from '@/test/support/staff-factories';
import { dumpDatabase, restorePhone, setUpPhone, syncPhones } from '@/test/support/sync-phone';

const TODAY = '2026-10-14';

function listSummaries({ database }) {
  return listStaffSummaries(database, TODAY, TODAY);
}

async function setUpTwoPhones() {
  const server = new InMemoryServer();
  const first = await setUpPhone(server);
  const staffId = createStaff(first.context);
  await first.runSync();
  return { phones: [first, await restorePhone(server, 'B')], staffId };
}

test('staff, salaries, entries and balances survive a backup and a restore of several pages', async () => {
  const server = new InMemoryServer();
  const original = await setUpPhone(server);
  seedDemoStaff(original.context, 250);
  await original.runSync();

  const restored = await restorePhone(server, 'B');

  expect(dumpDatabase(restored.database).salary_entries.length).toBeGreaterThan(1000);
  expect(dumpDatabase(restored.database)).toEqual(dumpDatabase(original.database));
  expect(listSummaries(restored)).toEqual(listSummaries(original));
});

test('a day marked on two phones is paid once, by the later mark', async () => {
  const { phones, staffId } = await setUpTwoPhones();
  markAttendance(phones[0].context, staffId, '2026-09-05', 'present');
  phones[1].services.clock.advanceTime(1000);
  markAttendance(phones[1].context, staffId, '2026-09-05', 'halfDay');

  await syncPhones(phones);

  expect(phones.flatMap(listSummaries).map(({ balancePaise }) => balancePaise)).toEqual([250_00, 250_00]);
});

test('advances given on two phones both count', async () => {
  const { phones, staffId } = await setUpTwoPhones();
  for (const { context } of phones) createEntry(context, staffId, 'advance', TODAY, 500_00);

  await syncPhones(phones);

  expect(phones.flatMap(listSummaries).map(({ balancePaise }) => balancePaise)).toEqual([
    -1_000_00, -1_000_00,
  ]);
});

test('a moved entry and a cleared mark leave their month on the other phone', async () => {
  const { phones, staffId } = await setUpTwoPhones();
  const { context } = phones[0];
  const id = createEntry(context, staffId, 'advance', '2026-09-10', 700_00);
  markAttendance(context, staffId, '2026-09-05', 'present');
  await syncPhones(phones);

  saveMoneyEntry(context, staffId, { id, kind: 'advance', date: TODAY, amountPaise: 700_00, note: null });
  markAttendance(context, staffId, '2026-09-05', null);
  await syncPhones(phones);

  expect(getRegister(phones[1].context, staffId, TODAY)).toMatchObject({
    carriedForwardPaise: 0,
    balancePaise: -700_00,
  });
});

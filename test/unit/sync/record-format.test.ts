import fc from 'fast-check';

import { findBillDetail } from '@/core/billing/bill-queries';
import { findMenuItem } from '@/core/menu/menu-queries';
import { getOutlet, updateOutlet } from '@/core/outlet/outlet';
import { FORMAT_VERSION } from '@/core/sync/record-format';
import { getSyncProgress, updateSyncProgress } from '@/core/sync/sync-progress';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { ITEMS } from '@/test/support/small-outlet';
import { openParcelOrder, restorePhone, saveBills, setUpPhone, signInPhone } from '@/test/support/sync-phone';

let server;
let phone;
let updatedAt;

beforeEach(async () => {
  server = new InMemoryServer();
  phone = await setUpPhone(server);
  updatedAt = Date.parse('2027-01-01');
});

function pushRecord(table, id, data, deleted = false) {
  updatedAt += 1;
  return phone.session.api.pushRecords([{ table, id, updatedAt, deleted, data }]);
}

function pushRow(table, row, formatVersion = FORMAT_VERSION) {
  return pushRecord(table, row.id, { formatVersion, row });
}

test.each([
  ['null', null],
  ['text', 'idli'],
  ['no row', { formatVersion: 1 }],
  ['no version', { row: ITEMS.idli }],
  ['another id', { formatVersion: 1, row: ITEMS.dosa }],
  ['a missing column', { formatVersion: 1, row: { ...ITEMS.idli, categoryId: undefined } }],
  ['a price as text', { formatVersion: 1, row: { ...ITEMS.idli, pricePaise: '40' } }],
  ['variations that are no array', { formatVersion: 1, row: { ...ITEMS.idli, variations: {} } }],
])('a record with %s is skipped, and the rest of its page applies', async (_description, data) => {
  await pushRecord('menu_items', ITEMS.idli.id, data);
  await pushRow('menu_items', { ...ITEMS.tea, pricePaise: 1800 });

  await phone.runSync();

  expect(findMenuItem(phone.database, ITEMS.idli.id).pricePaise).toBe(4000);
  expect(findMenuItem(phone.database, ITEMS.tea.id).pricePaise).toBe(1800);
  expect(getSyncProgress(phone.database).malformedCount).toBe(1);
});

test('any JSON value in a column of a bill or an order fails neither the pull nor the next bill', async () => {
  saveBills(phone.context, 1);
  openParcelOrder(phone.context);
  await phone.runSync();
  const columns = ['bills', 'open_orders'].flatMap((table) => {
    const { row } = server.listRecords(table)[0].data;
    return Object.keys(row).map((name) => ({ table, row, name }));
  });

  const property = fc.asyncProperty(
    fc.constantFrom(...columns),
    fc.jsonValue({ maxDepth: 2 }),
    async ({ table, row, name }, value) => {
      await pushRecord(table, row.id, { formatVersion: FORMAT_VERSION, row: { ...row, [name]: value } });
      await phone.runSync();
      expect(saveBills(phone.context, 1)[0].totalPaise).toBe(4200);
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 200 });
});

test('a tombstone cannot delete a bill', async () => {
  const [bill] = saveBills(phone.context, 1);
  await pushRecord('bills', bill.id, null, true);

  await phone.runSync();

  expect(findBillDetail(phone.database, bill.id)).toBeDefined();
});

test('a column that this app does not know is ignored', async () => {
  await pushRow('menu_items', { ...ITEMS.idli, pricePaise: 4500, isSpicy: true });

  await phone.runSync();

  expect(findMenuItem(phone.database, ITEMS.idli.id).pricePaise).toBe(4500);
});

test('text survives a restore unchanged', async () => {
  const name = 'அன்னம் "भवन" \\ \'); DROP TABLE bills; -- 🍛';
  updateOutlet(phone.context, { name });
  await phone.runSync();

  const restoredPhone = await restorePhone(server, 'B');

  expect(getOutlet(restoredPhone.database).name).toBe(name);
});

test('a newer format is skipped and asks for an update', async () => {
  await pushRow('menu_items', { ...ITEMS.idli, pricePaise: 9900 }, FORMAT_VERSION + 1);

  await phone.runSync();

  expect(getSyncProgress(phone.database).isUpdateRequired).toBe(true);
  expect(saveBills(phone.context, 1)[0].totalPaise).toBe(4200);
});

test('an unknown table asks for an update', async () => {
  await pushRow('loyalty_cards', { id: 'card' });

  await phone.runSync();

  expect(getSyncProgress(phone.database).isUpdateRequired).toBe(true);
});

test('an updated app pulls what the previous version skipped', async () => {
  await pushRow('menu_items', { ...ITEMS.idli, pricePaise: 9900 });
  const { latestCursor } = await phone.session.api.pullRecords({ limit: 1 });
  updateSyncProgress(phone.database, {
    stateCursor: latestCursor,
    isUpdateRequired: true,
    skippedBySignature: '0:older',
  });

  await phone.runSync();

  expect(findMenuItem(phone.database, ITEMS.idli.id).pricePaise).toBe(9900);
  expect(getSyncProgress(phone.database).isUpdateRequired).toBe(false);
});

test('an outlet in a newer format fails the restore instead of opening Setup', async () => {
  await pushRow('outlets', getOutlet(phone.database), FORMAT_VERSION + 1);
  const newPhone = await signInPhone(server, 'B');

  await expect(newPhone.runSync()).rejects.toMatchObject({ code: 'updateRequired' });

  expect(getSyncProgress(newPhone.database).restoreStage).toBe('initial');
});

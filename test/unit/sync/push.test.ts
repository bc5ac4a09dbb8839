import { getClockWarning } from '@/core/billing/clock-warning';
import { saveBill } from '@/core/billing/save-bill';
import { putRecord } from '@/core/database/records';
import { categories } from '@/core/menu/menu-tables';
import { listOpenOrders } from '@/core/orders/order-queries';
import { createLogo, updateOutlet } from '@/core/outlet/outlet';
import { clearRejections, countPendingRecords } from '@/core/sync/pending-records';
import { pushDirtyRecords } from '@/core/sync/push-records';
import { listRejectedRecords } from '@/core/sync/rejected-records';
import { diningTables } from '@/core/tables/dining-tables';
import { MINUTE_MS } from '@/core/time/india-time';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { openParcelOrder, restorePhone, saveBills, setUpPhone } from '@/test/support/sync-phone';

let server;
let phone;

beforeEach(async () => {
  server = new InMemoryServer();
  phone = await setUpPhone(server);
});

function createTables(tableCount) {
  for (let index = 0; index < tableCount; index += 1) {
    putRecord(phone.context, diningTables, {
      id: `new-${index}`,
      label: `N${index}`,
      seatCount: 2,
      sortOrder: 9,
    });
  }
}

test('a push that the server commits but whose response is lost leaves 3 bills and nothing dirty', async () => {
  saveBills(phone.context, 3);
  phone.services.network.serverFault = 'lost-response';
  await expect(phone.runSync()).rejects.toMatchObject({ code: 'unreachable' });
  expect(server.listRecords('bills')).toHaveLength(3);

  phone.services.network.serverFault = 'none';
  await phone.runSync();

  expect(server.listRecords('bills')).toHaveLength(3);
  expect(countPendingRecords(phone.database)).toBe(0);
});

test.each(['timeout', 'refusal', 'unavailable'])('records stay dirty on %s', async (serverFault) => {
  createTables(2);
  phone.services.network.serverFault = serverFault;

  await expect(phone.runSync()).rejects.toThrow();

  expect(countPendingRecords(phone.database)).toBe(2);
});

test('a 200 that is not the API’s response clears nothing', async () => {
  createTables(2);
  phone.services.network.server = async (config) => ({ status: 200, headers: {}, data: '<html>', config });

  await expect(phone.runSync()).rejects.toThrow();

  expect(countPendingRecords(phone.database)).toBe(2);
});

test('when one of 10 records is refused, 9 are accepted and 1 is shown', async () => {
  createTables(10);
  server.isRecordRefused = ({ id }) => id === 'new-4';

  await phone.runSync();

  expect(server.listRecords('dining_tables').filter(({ id }) => id.startsWith('new-'))).toHaveLength(9);
  expect(countPendingRecords(phone.database)).toBe(1);
  expect(listRejectedRecords(phone.database)).toMatchObject([{ key: 'dining_tables:new-4' }]);
});

test('a rejected record is sent again only on request', async () => {
  createTables(1);
  server.isRecordRefused = () => true;
  await phone.runSync();
  server.isRecordRefused = () => false;
  await phone.runSync();
  expect(countPendingRecords(phone.database)).toBe(1);

  clearRejections(phone.database);
  await phone.runSync();

  expect(countPendingRecords(phone.database)).toBe(0);
});

test('a record above the size of a whole push does not block the others', async () => {
  createLogo(phone.context, 'A'.repeat(6_000_000));
  saveBills(phone.context, 1);

  await phone.runSync();

  expect(server.listRecords('bills')).toHaveLength(1);
  expect(listRejectedRecords(phone.database)).toMatchObject([{ kind: 'logo', isTooLarge: true }]);
});

test('a refusal is attributed to the right table when two records share an id', async () => {
  putRecord(phone.context, diningTables, { id: 'shared', label: 'S', seatCount: 2, sortOrder: 9 });
  putRecord(phone.context, categories, {
    id: 'shared',
    names: { en: 'S', ta: null, hi: null },
    sortOrder: 9,
    isArchived: false,
  });
  server.isRecordRefused = ({ table }) => table === 'categories';

  await phone.runSync();

  expect(listRejectedRecords(phone.database)).toMatchObject([{ key: 'categories:shared' }]);
  expect(countPendingRecords(phone.database)).toBe(1);
});

test('a record that is edited during its push stays dirty and keeps the edit', async () => {
  updateOutlet(phone.context, { name: 'First' });
  server.beforeResponse = ({ url }) =>
    url === '/sync/push' && updateOutlet(phone.context, { name: 'Second' });
  await phone.runSync();
  expect(countPendingRecords(phone.database)).toBe(1);

  server.beforeResponse = () => {};
  await phone.runSync();

  expect(server.listRecords('outlets')[0].data.row.name).toBe('Second');
});

test('an order stays closed when the clock goes back 10 minutes before it is billed', async () => {
  const { clock } = phone.services;
  const orderId = openParcelOrder(phone.context);
  await phone.runSync();

  clock.setTime(clock.getTimeMs() - 10 * MINUTE_MS);
  saveBill(phone.context, orderId, { mode: 'cash' });
  await phone.runSync();

  expect(server.listRecords('open_orders')).toEqual([]);
  expect(server.listRecords('bills')).toHaveLength(1);
  expect(listOpenOrders((await restorePhone(server, 'B')).database)).toEqual([]);
});

test('more records than one push may hold are sent in batches', async () => {
  createTables(1100);

  await pushDirtyRecords(phone.session);

  expect(countPendingRecords(phone.database)).toBe(0);
});

test('a clock that is far from the server’s gives the billing warning', async () => {
  phone.services.clock.setTime('2026-10-14T18:00:00+05:30');

  await phone.runSync();

  expect(getClockWarning(phone.context)).toMatchObject({ kind: 'differsFromServer' });
});

test('an aborted run leaves the database alone', async () => {
  const controller = new AbortController();
  createTables(1);
  server.beforeResponse = () => controller.abort();

  await expect(pushDirtyRecords({ ...phone.session, signal: controller.signal })).rejects.toThrow();

  expect(countPendingRecords(phone.database)).toBe(1);
});

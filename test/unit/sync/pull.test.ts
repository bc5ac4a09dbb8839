import { cancelBill } from '@/core/billing/amend-bill';
import { findBillDetail } from '@/core/billing/bill-queries';
import { bills } from '@/core/billing/bill-tables';
import { saveBill } from '@/core/billing/save-bill';
import { claimOrder, setCustomer } from '@/core/orders/edit-order';
import { listOpenOrders } from '@/core/orders/order-queries';
import { getOutlet, updateOutlet } from '@/core/outlet/outlet';
import { getSalesTotal } from '@/core/sales/sales-queries';
import { getSyncProgress } from '@/core/sync/sync-progress';
import { InMemoryServer } from '@/test/support/in-memory-server';
import {
  dumpDatabase,
  openParcelOrder,
  restorePhone,
  saveBills,
  setUpPhone,
} from '@/test/support/sync-phone';

const TODAY = { startDate: '2026-10-14', endDate: '2026-10-14' };

let server;
let phoneA;
let phoneB;

beforeEach(async () => {
  server = new InMemoryServer();
  phoneA = await setUpPhone(server);
  phoneB = await restorePhone(server, 'B');
});

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.runSync();
}

function recordChangedTables({ database }) {
  const tableNames = new Set();
  database.subscribe((changedTableNames) => changedTableNames.forEach((name) => tableNames.add(name)));
  return tableNames;
}

test('a second phone’s dashboard counts the bills of both', async () => {
  saveBills(phoneA.context, 2);
  saveBills(phoneB.context, 1);

  await syncInOrder(phoneA, phoneB);

  expect(getSalesTotal(phoneB.database, TODAY)).toMatchObject({ count: 3, amountPaise: 12600 });
});

test('a phone’s own records coming back rewrite no table and no totals', async () => {
  saveBills(phoneA.context, 2);
  const changedTableNames = recordChangedTables(phoneA);

  await phoneA.runSync();

  expect([...changedTableNames].sort()).toEqual(['record_versions', 'sync_progress']);
});

test('the later edit wins, whichever phone syncs first', async () => {
  phoneA.services.clock.advanceTime(1000);
  updateOutlet(phoneA.context, { name: 'Earlier' });
  phoneB.services.clock.advanceTime(2000);
  updateOutlet(phoneB.context, { name: 'Later' });

  await syncInOrder(phoneB, phoneA);

  expect(getOutlet(phoneA.database).name).toBe('Later');
});

test('two edits with the same updatedAt converge on the server’s', async () => {
  updateOutlet(phoneA.context, { name: 'From A' });
  updateOutlet(phoneB.context, { name: 'From B' });

  await syncInOrder(phoneA, phoneB);

  expect(getOutlet(phoneB.database).name).toBe('From A');
});

test('a cancellation that arrives before its bill still cancels it', async () => {
  const [bill] = saveBills(phoneA.context, 1);
  cancelBill(phoneA.context, bill.id, { reason: 'Wrong item', isWasted: false });
  await phoneA.runSync();
  server.maxPageSize = 1;

  // A restore reads the newest record first.
  const phoneC = await restorePhone(server, 'C');

  expect(findBillDetail(phoneC.database, bill.id).cancellation).not.toBeNull();
  expect(getSalesTotal(phoneC.database, TODAY).count).toBe(0);
});

test('another phone’s later edit does not reopen a saved order', async () => {
  const orderId = openParcelOrder(phoneA.context);
  await syncInOrder(phoneA, phoneB);
  saveBill(phoneA.context, orderId, { mode: 'cash' });
  phoneB.services.clock.advanceTime(60_000);
  claimOrder(phoneB.context, orderId);
  setCustomer(phoneB.context, orderId, { customerName: 'Ravi' });

  await syncInOrder(phoneA, phoneB, phoneA, phoneB);

  expect(listOpenOrders(phoneA.database)).toEqual([]);
  expect(server.listRecords('open_orders')).toEqual([]);
});

test('an order that both phones bill offline keeps both bills', async () => {
  const orderId = openParcelOrder(phoneA.context);
  await syncInOrder(phoneA, phoneB);
  claimOrder(phoneB.context, orderId);
  saveBill(phoneA.context, orderId, { mode: 'cash' });
  saveBill(phoneB.context, orderId, { mode: 'upi' });

  await syncInOrder(phoneA, phoneB, phoneA);

  const billNumbers = phoneA.database.orm
    .select()
    .from(bills)
    .all()
    .map((bill) => bill.billNumber);
  expect(billNumbers.sort()).toEqual(['INV2627-0001', 'INV2627B-0001']);
});

test('pushes during a paged pull skip nothing', async () => {
  saveBills(phoneA.context, 10);
  await phoneA.runSync();
  server.maxPageSize = 3;
  let remainingPushCount = 6;
  phoneB.services.network.server = async (config) => {
    const response = await server.handleRequest(config);
    if (remainingPushCount-- > 0) {
      saveBills(phoneA.context, 1);
      await phoneA.runSync();
    }
    return response;
  };

  await syncInOrder(phoneB, phoneB);

  expect(server.listRecords('bills')).toHaveLength(16);
  expect(dumpDatabase(phoneB.database)).toEqual(dumpDatabase(phoneA.database));
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a page and its cursor commit together when write %i fails',
  async (writeNumber) => {
    saveBills(phoneA.context, 2);
    await phoneA.runSync();
    phoneB.services.databaseFiles.failWrite(writeNumber);

    await expect(phoneB.runSync()).rejects.toThrow('disk is full');
    await phoneB.runSync();

    expect(dumpDatabase(phoneB.database)).toEqual(dumpDatabase(phoneA.database));
  },
);

test('totals that an interrupted pull left stale are rebuilt even offline', async () => {
  saveBills(phoneA.context, 5);
  await phoneA.runSync();
  server.maxPageSize = 2;
  phoneB.database.subscribe(
    (tableNames) => tableNames.has('bills') && phoneB.services.connectivity.setOnline(false),
  );
  await expect(phoneB.runSync()).rejects.toThrow();
  await phoneB.restartApp();

  await expect(phoneB.runSync()).rejects.toThrow();

  expect(getSalesTotal(phoneB.database, TODAY).count).toBe(2);
  expect(getSyncProgress(phoneB.database).staleDates).toEqual([]);
});

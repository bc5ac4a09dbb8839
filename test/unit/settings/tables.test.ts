import { findBillForOrder } from '@/core/billing/bill-queries';
import { saveBill } from '@/core/billing/save-bill';
import { getOpenOrder } from '@/core/orders/order-queries';
import { createTables, deleteTable, listTables, updateTable } from '@/core/tables/table-commands';
import { expectRefusal } from '@/test/support/command-assertions';
import { occupyFirstTable } from '@/test/support/settings-factories';
import { seedSmallOutlet } from '@/test/support/small-outlet';
import { createTestContext, type TestContext } from '@/test/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = createTestContext();
  await seedSmallOutlet(context);
});

function listLabels() {
  return listTables(context.database).map((table) => table.label);
}

test.each([
  ['T', ['T5', 'T6']],
  ['t', ['t5', 't6']],
  ['AC', ['AC1', 'AC2']],
  ['Garden', ['Garden 1', 'Garden 2']],
  ['மாடி', ['மாடி 1', 'மாடி 2']],
  ['', ['1', '2']],
])('appends tables with the prefix %p as %p', (labelPrefix, expected) => {
  createTables(context, { labelPrefix, tableCount: 2, seatCount: 6 });

  expect(listLabels()).toEqual(['T1', 'T2', 'T3', 'T4', ...expected]);
});

test.each([0, 21, 2.5])('refuses a seatCount of %p', (seatCount) => {
  expect(() => createTables(context, { labelPrefix: 'T', tableCount: 1, seatCount })).toThrow(RangeError);
});

test('renaming a table updates its open orders', () => {
  const { table, order } = occupyFirstTable(context);

  updateTable(context, table.id, { label: 'Window', seatCount: 4 });

  expect(getOpenOrder(context.database, order.id)).toEqual({ ...order, tableLabel: 'Window' });
});

test("refuses to rename a table that has another phone's order", () => {
  const { table } = occupyFirstTable({ ...context, identity: { ...context.identity, deviceId: 'device-B' } });

  expectRefusal(() => updateTable(context, table.id, { label: 'Window', seatCount: 4 }), 'orderOnOtherPhone');
  expect(listLabels()).toContain('T1');
});

test("refuses another table's label in any case and spacing", () => {
  const { table } = occupyFirstTable(context);

  expectRefusal(() => updateTable(context, table.id, { label: 't 2', seatCount: 4 }), 'tableLabelTaken');
});

test('refuses to remove a seat that is taken', () => {
  const { table } = occupyFirstTable(context, [3]);

  expectRefusal(() => updateTable(context, table.id, { label: 'T1', seatCount: 2 }), 'tableSeatsInUse');
});

test('removes the free seats of an occupied table', () => {
  const { table } = occupyFirstTable(context, [3]);

  updateTable(context, table.id, { label: 'T1', seatCount: 3 });

  expect(listTables(context.database)[0]).toEqual({ ...table, seatCount: 3 });
});

test('refuses to delete an occupied table', () => {
  const { table } = occupyFirstTable(context);

  expectRefusal(() => deleteTable(context, table.id), 'tableOccupied');
});

test('deleting a table leaves its bills unchanged', () => {
  const { table, order } = occupyFirstTable(context);
  const bill = saveBill(context, order.id, { mode: 'cash' });

  deleteTable(context, table.id);

  expect(listLabels()).toEqual(['T2', 'T3', 'T4']);
  expect(findBillForOrder(context.database, order.id)).toEqual(bill);
});

import { saveBill } from '@/core/billing/save-bill';
import { issueEstimate, moveOrder, requestPayment } from '@/core/orders/edit-order';
import { formatSeats, listTableStates } from '@/core/orders/table-status';
import {
  createItem,
  createOrder,
  createOutletContext,
  createTable,
  getTableLocation,
} from '@/test/support/billing-factories';

let context;
let table;

beforeEach(() => {
  context = createOutletContext();
  table = createTable(context, 'T1');
});

function createTableOrder(seats) {
  return createOrder(context, [[createItem(context), 2]], getTableLocation(table, seats));
}

function listStatuses() {
  return listTableStates(context.database).map((state) => state.status);
}

test('shows a table with a line as occupied, with its amount and free seats', () => {
  createTableOrder([1, 2]);

  expect(listTableStates(context.database)).toMatchObject([
    { status: 'occupied', totalPaise: 8400, freeSeats: [3, 4] },
  ]);
});

test('shows a table as billed after an estimate', () => {
  issueEstimate(context, createTableOrder([1]).id);

  expect(listStatuses()).toEqual(['billed']);
});

test('frees a table when its bill is saved', () => {
  saveBill(context, createTableOrder([1]).id, { mode: 'cash' });

  expect(listStatuses()).toEqual(['free']);
});

test('keeps a table occupied while one party pays and another is eating', () => {
  createTableOrder([3]);

  requestPayment(context, createTableOrder([1, 2]).id);

  expect(listStatuses()).toEqual(['occupied']);
});

test('frees the old table when an order moves', () => {
  moveOrder(context, createTableOrder([1, 2]).id, createTable(context, 'T2').id, [3, 4]);

  expect(listStatuses()).toEqual(['free', 'occupied']);
});

test('refuses a move to a seat that is taken', () => {
  createTableOrder([3]);
  const order = createTableOrder([1]);

  expect(() => moveOrder(context, order.id, table.id, [3])).toThrow('got [3]');
});

test('formats consecutive seats as a range', () => {
  expect(formatSeats([1, 2, 3, 5])).toBe('1-3, 5');
});

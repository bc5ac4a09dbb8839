import fc from 'fast-check';

import { saveBill } from '@/core/billing/save-bill';
import { sumBy } from '@/core/money/arithmetic';
import { setLineQuantity } from '@/core/orders/edit-lines';
import { setDiscount } from '@/core/orders/edit-order';
import { sendKot } from '@/core/orders/kot';
import { listOpenOrders } from '@/core/orders/order-queries';
import { kotTickets } from '@/core/orders/order-tables';
import { mergeOrders, splitOrder } from '@/core/orders/split-order';
import { getSubtotalPaise } from '@/core/orders/store-order';
import { listTableStates } from '@/core/orders/table-status';
import {
  createItem,
  createOrder,
  createOutletContext,
  createTable,
  getTableLocation,
} from '@/test/support/billing-factories';

let context;
let table;
let idli;

beforeEach(() => {
  context = createOutletContext({ packingChargePaise: 500 });
  table = createTable(context);
  idli = createItem(context);
});

function createTableOrder(seats, quantity) {
  return createOrder(context, [[idli, quantity]], getTableLocation(table, seats));
}

test('bills two merged orders as one and leaves the third party at the table', () => {
  const target = createTableOrder([1, 2], 2);
  const source = createTableOrder([3], 1);
  createTableOrder([4], 1);

  mergeOrders(context, target.id, source.id);

  expect(saveBill(context, target.id, { mode: 'cash' })).toMatchObject({
    totalPaise: 12_600,
    seats: [1, 2, 3],
  });
  expect(listTableStates(context.database)[0].status).toBe('occupied');
});

test("does not extend one order's discount to a merged order", () => {
  const target = createTableOrder([1], 1);
  setDiscount(context, target.id, { type: 'percent', percent: 100 });

  expect(mergeOrders(context, target.id, createTableOrder([2], 5).id).discount).toBeNull();
});

test('moves the chosen seats to the new order', () => {
  const order = createTableOrder([1, 2, 3], 3);

  splitOrder(context, order.id, { quantitiesByLineId: { [order.lines[0].id]: 1 }, seats: [3] });

  expect(listOpenOrders(context.database)).toMatchObject([
    { seats: [1, 2], lines: [{ quantity: 2 }] },
    { seats: [3], lines: [{ quantity: 1 }] },
  ]);
});

test('refuses a split that would move every line', () => {
  const order = createTableOrder([1], 2);

  expect(() =>
    splitOrder(context, order.id, { quantitiesByLineId: { [order.lines[0].id]: 2 }, seats: [] }),
  ).toThrow('must leave lines in both');
});

function getConservedTotals() {
  const orders = listOpenOrders(context.database);
  const lines = orders.flatMap((order) => order.lines);
  return {
    quantity: sumBy(lines, (line) => line.quantity),
    sentQuantity: sumBy(lines, (line) => line.sentQuantity),
    subtotalPaise: sumBy(orders, getSubtotalPaise),
    ticketCount: context.database.orm.select().from(kotTickets).all().length,
  };
}

test('conserves quantities, sent quantities and subtotals, and sends no KOT', () => {
  const order = createOrder(context, [
    [idli, 20],
    [createItem(context, 'Vada', 1750), 30],
  ]);
  sendKot(context, order.id);
  setLineQuantity(context, order.id, order.lines[0].id, 45);
  const expectedTotals = getConservedTotals();
  const stepArbitrary = fc.record({
    isSplit: fc.boolean(),
    orderIndex: fc.nat(),
    lineIndex: fc.nat(),
    quantity: fc.nat(),
  });

  fc.assert(
    fc.property(stepArbitrary, (step) => {
      const orders = listOpenOrders(context.database);
      const [target] = orders.splice(step.orderIndex % orders.length, 1);
      const line = target.lines[step.lineIndex % target.lines.length];
      if (step.isSplit && line.quantity > 1) {
        splitOrder(context, target.id, {
          quantitiesByLineId: { [line.id]: 1 + (step.quantity % (line.quantity - 1)) },
          seats: [],
        });
      } else if (orders.length > 0) {
        mergeOrders(context, target.id, orders[0].id);
      }

      expect(getConservedTotals()).toEqual(expectedTotals);
    }),
    { seed: 3, numRuns: 200 },
  );
});

import { saveBill } from '@/core/billing/save-bill';
import { deleteRecord, putRecord } from '@/core/database/records';
import { menuItems } from '@/core/menu/menu-tables';
import { addItem } from '@/core/orders/add-item';
import { getProtectedQuantity, setLineQuantity, voidOrder } from '@/core/orders/edit-lines';
import {
  claimOrder,
  issueEstimate,
  requestPayment,
  setDiscount,
  setOrderType,
  setPackingCharge,
} from '@/core/orders/edit-order';
import { sendKot } from '@/core/orders/kot';
import { listKotTickets, listOpenOrders } from '@/core/orders/order-queries';
import { createItem, createOrder, createOutletContext } from '@/test/support/billing-factories';
import { reopenTestContext } from '@/test/support/test-context';

let context;
let idli;
let order;

beforeEach(() => {
  context = createOutletContext({ packingChargePaise: 1000 });
  idli = createItem(context);
  order = createOrder(context, [[idli, 2]]);
});

function addIdli() {
  return addItem(context, order.id, order, { itemId: idli.id });
}

test('keeps an open order after a restart', () => {
  expect(listOpenOrders(reopenTestContext(context).database)).toEqual([order]);
});

test('raises the quantity of an item that is already in the order', () => {
  expect(addIdli().lines).toMatchObject([{ quantity: 3 }]);
});

test('refuses an item that is out of stock', () => {
  const vada = createItem(context, 'Vada', 2000, { isInStock: false });

  expect(() => addItem(context, order.id, order, { itemId: vada.id })).toThrow('is not available');
});

test('refuses a higher quantity of an item that went out of stock', () => {
  putRecord(context, menuItems, { ...idli, isInStock: false });

  expect(() => setLineQuantity(context, order.id, order.lines[0].id, 3)).toThrow('is out of stock');
});

test('refuses a line for an order that has a bill', () => {
  saveBill(context, order.id, { mode: 'cash' });

  expect(addIdli).toThrow('is not open');
});

test('bills a line whose menu item was deleted', () => {
  deleteRecord(context, menuItems, idli.id);

  expect(saveBill(context, order.id, { mode: 'cash' }).lines[0]).toMatchObject({
    names: { en: 'Idli' },
    quantity: 2,
  });
});

test('discards an order when its last line is removed', () => {
  setLineQuantity(context, order.id, order.lines[0].id, 0);

  expect(listOpenOrders(context.database)).toEqual([]);
});

test('returns an order that awaits payment to open when a line is added', () => {
  requestPayment(context, order.id);

  expect(addIdli().status).toBe('open');
});

test('sends only the quantity that the kitchen has not seen', () => {
  const firstTicket = sendKot(context, order.id);
  addIdli();
  const secondTicket = sendKot(context, order.id);
  const thirdTicket = sendKot(context, order.id);

  expect([firstTicket.lines[0].quantity, secondTicket.lines[0].quantity, thirdTicket]).toEqual([2, 1, null]);
});

test('records a cancellation ticket for the sent quantity that was removed', () => {
  const vadaOrder = createOrder(context, [[createItem(context, 'Vada', 2000), 4]]);
  sendKot(context, vadaOrder.id);

  setLineQuantity(context, vadaOrder.id, vadaOrder.lines[0].id, 2);

  expect(listKotTickets(context.database, vadaOrder.id)[1]).toMatchObject({
    kind: 'cancellation',
    lines: [{ quantity: 2 }],
  });
});

test('cancels only the sent quantity when an order is voided', () => {
  sendKot(context, order.id);
  addIdli();

  voidOrder(context, order.id);

  expect(listKotTickets(context.database, order.id)[1]).toMatchObject({
    kind: 'cancellation',
    lines: [{ quantity: 2 }],
  });
});

test('protects the quantity that an estimate showed', () => {
  issueEstimate(context, order.id);

  expect(getProtectedQuantity(addIdli().lines[0])).toBe(2);
});

test('removes an amount discount when the order changes', () => {
  setDiscount(context, order.id, { type: 'amount', amountPaise: 1000 });

  expect(addIdli().discount).toBeNull();
});

test('keeps a percentage discount when the order changes', () => {
  setDiscount(context, order.id, { type: 'percent', percent: 10 });

  expect(addIdli().discount).toEqual({ type: 'percent', percent: 10 });
});

test('charges no packing for "Eat here"', () => {
  expect(setOrderType(context, order.id, 'dine').packingChargePaise).toBe(0);
});

test('removes the packing charge from one order only', () => {
  expect(setPackingCharge(context, order.id, false).packingChargePaise).toBe(0);
  expect(createOrder(context, [[idli, 1]]).packingChargePaise).toBe(1000);
});

test('restarts token numbers each day', () => {
  const sameDayOrder = createOrder(context, [[idli, 1]]);
  context.services.clock.setTime('2026-10-15T07:00:00+05:30');
  const nextDayOrder = createOrder(context, [[idli, 1]]);

  expect([order.tokenNumber, sameDayOrder.tokenNumber, nextDayOrder.tokenNumber]).toEqual([1, 2, 1]);
});

test('lets another phone bill an order only after it has claimed it', () => {
  const otherPhone = { ...context, identity: { ...context.identity, deviceId: 'device-B' } };
  expect(() => saveBill(otherPhone, order.id, { mode: 'cash' })).toThrow('belongs to device device-A');

  claimOrder(otherPhone, order.id);

  expect(saveBill(otherPhone, order.id, { mode: 'cash' }).orderId).toBe(order.id);
});

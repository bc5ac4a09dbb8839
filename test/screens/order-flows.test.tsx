import { screen } from '@testing-library/react-native';

import { findBillForOrder } from '@/core/billing/bill-queries';
import { setCustomer } from '@/core/orders/edit-order';
import { sendKot } from '@/core/orders/kot';
import { listOpenOrders } from '@/core/orders/order-queries';
import { listTables } from '@/core/tables/table-commands';
import { createOrder, getTableLocation } from '@/test/support/billing-factories';
import { pairFakePrinter } from '@/test/support/pair-fake-printer';
import { renderApp } from '@/test/support/render-app';
import { enterPin, pressButton } from '@/test/support/screen-actions';
import { ITEMS } from '@/test/support/small-outlet';

function createTableOrder(context) {
  return createOrder(context, [[ITEMS.idli, 2]], getTableLocation(listTables(context.database)[0], [1, 2]));
}

test('voids an order with a KOT only after the PIN', async () => {
  const { user, context } = await renderApp({
    arrange: (context) => sendKot(context, createTableOrder(context).id),
    path: (ticket) => `/order?id=${ticket.orderId}`,
  });

  for (const name of ['More options', 'Void order']) await pressButton(user, name);
  await screen.findByRole('button', { name: '7' });
  expect(listOpenOrders(context.database)).toHaveLength(1);
  await enterPin(user);

  await screen.findByText('Order voided');
  expect(listOpenOrders(context.database)).toEqual([]);
});

test('"Print estimate" protects the quantities and issues no bill', async () => {
  const { user, context, result } = await renderApp({
    arrange: (context) => {
      pairFakePrinter(context);
      return createTableOrder(context);
    },
    path: (order) => `/order/review?id=${order.id}`,
  });

  await pressButton(user, 'Print estimate');

  expect(listOpenOrders(context.database)).toMatchObject([
    { status: 'awaitingPayment', lines: [{ estimatedQuantity: 2 }] },
  ]);
  expect(findBillForOrder(context.database, result.id)).toBeUndefined();
});

test('keeps a held counter order open and gives the next customer a new order', async () => {
  const { user, context } = await renderApp({ path: '/order?id=new-order' });

  for (const name of ['Idli, ₹40', 'More options', 'Hold for later']) await pressButton(user, name);
  await screen.findByText('New order');
  await pressButton(user, 'Tea, ₹15');

  const orders = listOpenOrders(context.database).sort((a, b) => a.tokenNumber - b.tokenNumber);
  expect(orders).toMatchObject([
    { tokenNumber: 1, lines: [{ itemId: ITEMS.idli.id }] },
    { tokenNumber: 2, lines: [{ itemId: ITEMS.tea.id }] },
  ]);
});

test("keeps the outlet's place of supply for a customer with another state's GSTIN", async () => {
  const { user, context } = await renderApp({
    arrange: createTableOrder,
    path: (order) => `/order/review?id=${order.id}`,
  });
  await pressButton(user, 'Business details');

  await user.paste(await screen.findByLabelText('Business name'), 'Sample Traders');
  await user.paste(screen.getByLabelText('GSTIN (optional)'), '29AAAAA0000A1ZY');
  await pressButton(user, 'Done');

  await screen.findByRole('button', { name: 'Sample Traders' });
  expect(listOpenOrders(context.database)).toMatchObject([
    { businessCustomer: { gstin: '29AAAAA0000A1ZY', placeOfSupply: '33' } },
  ]);
});

test.each([['Cash'], ['More options', 'Hold for later'], ['More options', 'Void order', 'Void order']])(
  'gives the next order neither the token nor the customer of the previous one (case %#)',
  async (...buttonNames) => {
    const { user, context, result } = await renderApp({
      arrange: (context) =>
        setCustomer(context, createOrder(context, [[ITEMS.idli, 1]]).id, { customerPhone: '9876543210' }),
      path: (order) => `/order?id=${order.id}`,
    });

    for (const name of buttonNames) await pressButton(user, name);
    await screen.findByText('New order');
    await pressButton(user, 'Tea, ₹15');

    expect(listOpenOrders(context.database).filter(({ id }) => id !== result.id)).toMatchObject([
      { tokenNumber: 2, customerPhone: null },
    ]);
  },
);

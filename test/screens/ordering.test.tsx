import { screen } from '@testing-library/react-native';

import { deleteRecord } from '@/core/database/records';
import { saveMenuItem, setMenuItemInStock } from '@/core/menu/item-commands';
import * as itemPrice from '@/core/menu/item-price';
import { menuItems } from '@/core/menu/menu-tables';
import { setDiscount } from '@/core/orders/edit-order';
import { sendKot } from '@/core/orders/kot';
import { listOpenOrders } from '@/core/orders/order-queries';
import { storeOrder } from '@/core/orders/store-order';
import { listTables } from '@/core/tables/table-commands';
import { createOrder, getTableLocation } from '@/test/support/billing-factories';
import { renderApp } from '@/test/support/render-app';
import { enterPin, pressButton } from '@/test/support/screen-actions';
import { ITEMS } from '@/test/support/small-outlet';

const COUNTER_PATH = '/order?id=new-order';

/** Opens an order of two idli on seats 1 and 2 of T1, after `prepare` has changed it. */
function renderTableOrder(prepare = () => {}, options = {}) {
  return renderApp({
    arrange: (context) => {
      const order = createOrder(
        context,
        [[ITEMS.idli, 2]],
        getTableLocation(listTables(context.database)[0], [1, 2]),
      );
      prepare(context, order);
      return order;
    },
    path: (order) => `/order?id=${order.id}`,
    ...options,
  });
}

test('renders only the tapped tile again when an item is added', async () => {
  const { user } = await renderApp({ path: COUNTER_PATH });
  await screen.findByText('Idli');
  const formatItemPrice = jest.spyOn(itemPrice, 'formatItemPrice');

  await pressButton(user, 'Idli, ₹40');

  expect(formatItemPrice.mock.calls.map(([item]) => item.names.en)).toEqual(['Idli']);
});

test('keeps "Eat here" for the next customer', async () => {
  const { user, context } = await renderApp({ path: COUNTER_PATH });

  for (const name of ['Eat here', 'Idli, ₹40', 'Cash', 'Tea, ₹15']) await pressButton(user, name);

  expect(listOpenOrders(context.database)).toMatchObject([{ orderType: 'dine', tokenNumber: 2 }]);
});

test('says why an item that is out of stock is not added', async () => {
  const { user, context } = await renderApp({
    path: COUNTER_PATH,
    arrange: (context) => setMenuItemInStock(context, ITEMS.idli.id, false),
  });

  await pressButton(user, 'Idli, Out of stock');

  expect(await screen.findByText('Idli is out of stock')).toBeOnTheScreen();
  expect(listOpenOrders(context.database)).toEqual([]);
});

describe('an item that is served only at dinner', () => {
  function renderAtLunch() {
    const naan = {
      categoryId: 'tiffin',
      names: { en: 'Naan', ta: null, hi: null },
      pricePaise: 5000,
      mealTimes: ['dinner'],
    };
    return renderApp({ path: COUNTER_PATH, arrange: (context) => saveMenuItem(context, naan) });
  }

  test('appears at lunch only once all items are shown', async () => {
    const { user } = await renderAtLunch();
    expect(screen.queryByText('Naan')).not.toBeOnTheScreen();

    await pressButton(user, 'Only Lunch items');

    expect(screen.getByText('Naan')).toBeOnTheScreen();
  });

  test('is found by search at lunch', async () => {
    const { user } = await renderAtLunch();

    await user.type(screen.getByRole('searchbox'), 'nan');

    expect(screen.getByText('Naan')).toBeOnTheScreen();
  });
});

test('asks for the PIN before reducing a sent line', async () => {
  const { user, context } = await renderTableOrder((context, order) => sendKot(context, order.id));

  await pressButton(user, /^Remove one Idli/);
  expect(listOpenOrders(context.database)[0].lines[0].quantity).toBe(2);
  await enterPin(user);

  expect(await screen.findByRole('button', { name: 'View order: 1 item, ₹42' })).toBeOnTheScreen();
});

test('keeps a typed quantity of 1000 in its field, with a message', async () => {
  const { user } = await renderTableOrder();
  for (const name of [/^View order/, 'Note for Idli']) await pressButton(user, name);

  await user.paste(await screen.findByDisplayValue('2'), '1000');
  await pressButton(user, 'Done');

  expect(await screen.findByText('Enter a quantity from 1 to 999')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1000')).toBeOnTheScreen();
});

test('gives notice when a new item removes an amount discount', async () => {
  const { user } = await renderTableOrder((context, order) =>
    setDiscount(context, order.id, { type: 'amount', amountPaise: 1000 }),
  );

  await pressButton(user, 'Tea, ₹15');

  expect(await screen.findByText('The order changed, so its discount was removed')).toBeOnTheScreen();
});

test("shows the total above the cart sheet's buttons", async () => {
  const { user } = await renderTableOrder();

  await pressButton(user, /^View order/);

  expect(await screen.findByText('Total')).toBeOnTheScreen();
  expect(screen.getAllByText('₹84')).toHaveLength(2);
});

test('marks a table order in Orders whose items the kitchen has not received', async () => {
  await renderTableOrder(undefined, { path: '/orders' });

  expect(await screen.findByText('2 not sent to the kitchen')).toBeOnTheScreen();
});

test('offers no payment buttons while the menu is empty', async () => {
  await renderApp({
    arrange: (context) => Object.values(ITEMS).forEach(({ id }) => deleteRecord(context, menuItems, id)),
    path: COUNTER_PATH,
  });

  expect(await screen.findByText('Your menu is empty')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cash' })).not.toBeOnTheScreen();
});

test('moves an order to another table', async () => {
  const { user } = await renderTableOrder();

  for (const name of ['More options', 'Move table', 'T3', 'Move to T3']) await pressButton(user, name);

  expect(await screen.findByRole('heading', { name: 'T3' })).toBeOnTheScreen();
});

test('stays at the new table when a moved order is emptied and refilled', async () => {
  const { user, context } = await renderTableOrder();
  for (const name of ['More options', 'Move table', 'T3', 'Move to T3']) await pressButton(user, name);

  for (const name of [/^Remove one Idli/, /^Remove one Idli/, 'Tea, ₹15']) await pressButton(user, name);

  expect(listOpenOrders(context.database)).toMatchObject([{ tableLabel: 'T3' }]);
});

test('adds another when a quick second tap lands on the new minus button', async () => {
  const { user } = await renderApp({ path: COUNTER_PATH });

  for (const name of ['Idli, ₹40', /^Remove one Idli/]) await pressButton(user, name);

  expect(screen.getByRole('button', { name: 'View order: 2 items, ₹84' })).toBeOnTheScreen();
});

test('keeps the token when a mistaken first item is replaced', async () => {
  const { user, context, services } = await renderApp({ path: COUNTER_PATH });
  await pressButton(user, 'Idli, ₹40');
  services.clock.advanceTime(1000);

  for (const name of [/^Remove one Idli/, 'Tea, ₹15']) await pressButton(user, name);

  expect(listOpenOrders(context.database)).toMatchObject([
    { tokenNumber: 1, lines: [{ names: { en: 'Tea' } }] },
  ]);
});

test('merges a counter order into the table', async () => {
  const { user } = await renderTableOrder((context) => createOrder(context, [[ITEMS.idli, 1]]));

  for (const name of ['More options', 'Merge with another order', /Token 1/, 'Merge'])
    await pressButton(user, name);

  expect(await screen.findByRole('button', { name: 'View order: 3 items, ₹126' })).toBeOnTheScreen();
});

test("offers no billing of another phone's order until it is continued here", async () => {
  const { user } = await renderTableOrder((context, order) =>
    storeOrder(context, { ...order, deviceId: 'other' }),
  );
  expect(screen.queryByRole('button', { name: 'Bill' })).not.toBeOnTheScreen();

  await pressButton(user, 'Continue on this phone');

  expect(await screen.findByRole('button', { name: 'Bill' })).toBeOnTheScreen();
});

test('shows the cart beside the menu on a tablet', async () => {
  await renderTableOrder(undefined, { screenSize: 'tablet' });

  expect(await screen.findByRole('button', { name: 'Increase Idli' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tea, ₹15' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { listItemDishes } from '@/core/inventory/dishes';
import { addPurchase } from '@/core/inventory/stock-entries';
import { listStockLevels } from '@/core/inventory/stock-levels';
import { updateOutlet } from '@/core/outlet/outlet';
import { createIdliRice, createRecipe, createStock } from '@/test/support/inventory-factories';
import { renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/screen-actions';
import { ITEMS } from '@/test/support/small-outlet';

function renderRiceDetail(arrange = createIdliRice) {
  return renderApp({ arrange, path: (id) => `/inventory/${id}` });
}

function renderCoffeeRecipe() {
  return renderApp({
    arrange: (context) =>
      createRecipe(context, ITEMS.coffee.id, { [createStock(context, 'Milk', 10, 50, 'l')]: 100 }),
    path: `/inventory/recipe?itemId=${ITEMS.coffee.id}`,
  });
}

test('Inventory asks for the PIN when the back office is locked', async () => {
  await renderApp({
    arrange: (context) => updateOutlet(context, { isBackOfficeLocked: true }),
    path: '/inventory',
  });

  expect(await screen.findByRole('button', { name: '1' })).toBeOnTheScreen();
  expect(screen.queryByText('Add stock item')).toBeNull();
});

test('a second stock item with the same name is refused', async () => {
  const { user, context } = await renderApp({ arrange: createIdliRice, path: '/inventory/new' });
  await user.paste(await screen.findByLabelText('Name'), ' rice');

  await pressButton(user, 'Save');

  expect(await screen.findByText('You already have a stock item with this name')).toBeOnTheScreen();
  expect(listStockLevels(context.database)).toHaveLength(1);
});

test.each([
  ['Wastage', 'Quantity wasted', '7.5 kg'],
  ['Count stock', 'Quantity you have now', '2.5 kg'],
])('%s of 2.5 kg changes the quantity shown', async (action, label, expectedText) => {
  const { user } = await renderRiceDetail();
  await pressButton(user, action);
  await user.paste(await screen.findByLabelText(label), '2.5');

  await pressButton(user, 'Save');

  expect(screen.getByTestId('stock-quantity')).toHaveTextContent(expectedText);
});

test('the purchase form is empty again after a save', async () => {
  const { user } = await renderRiceDetail();
  await pressButton(user, 'Add purchase');
  await user.paste(await screen.findByLabelText('Quantity'), '10');
  await user.paste(screen.getAllByLabelText('Cost per kg').at(-1), '60');
  await pressButton(user, 'Save');

  await pressButton(user, 'Add purchase');

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('');
});

test('removing a wrong purchase restores the average cost', async () => {
  const { user } = await renderRiceDetail((context) => {
    const riceId = createIdliRice(context);
    addPurchase(context, riceId, { quantityMilli: 10_000, unitCostPaise: 60_000 });
    return riceId;
  });
  await pressButton(user, /^Purchase/);

  await pressButton(user, /^Remove this entry/);

  expect(await screen.findByText('Entry removed')).toBeOnTheScreen();
  expect(screen.getByTestId('average-cost')).toHaveTextContent(/₹50\/kg/);
});

test("adjusting a variation's copy leaves the common recipe alone", async () => {
  const { user, context } = await renderCoffeeRecipe();
  await pressButton(user, 'Large');
  await pressButton(user, 'Copy and adjust');
  await user.paste(await screen.findByLabelText('Milk'), '180');

  await pressButton(user, 'Save');

  const dishes = listItemDishes(context.database, ITEMS.coffee.id);
  expect(dishes.map(({ ingredients }) => ingredients[0].quantityMilli)).toEqual([100, 180]);
});

test('saving shows the recipe that has an error, although another one was open', async () => {
  const { user } = await renderCoffeeRecipe();
  await user.paste(await screen.findByLabelText('Milk'), 'some');
  await pressButton(user, 'Large');

  await pressButton(user, 'Save');

  expect(await screen.findByText('Enter a whole number such as 60')).toBeOnTheScreen();
  expect(screen.getByLabelText('Milk')).toHaveDisplayValue('some');
});

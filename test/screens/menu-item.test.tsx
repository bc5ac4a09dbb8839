import { screen, waitFor } from '@testing-library/react-native';

import { findMenuItem, listMenuItems } from '@/core/menu/menu-queries';
import { renderApp } from '@/test/support/render-app';
import { ITEMS } from '@/test/support/small-outlet';

const findButton = (name) => screen.findByRole('button', { name });
const findField = (label) => screen.findByLabelText(label);
const findItem = ({ database }, name) => listMenuItems(database).find(({ names }) => names.en === name);

async function openNewItem(name, price) {
  const app = await renderApp({ path: '/menu-item/new?categoryId=drinks' });
  await app.user.type(await findField('Item name'), name);
  await app.user.type(await findField('Price'), price);
  return app;
}

test('"Save and add another" stores the item and keeps only its category', async () => {
  const { user, context } = await openNewItem('Rose Milk', '45/-');

  await user.press(await findButton('Save and add another'));

  await waitFor(() => expect(screen.getByLabelText('Item name')).toHaveDisplayValue(''));
  expect(screen.getByLabelText('Tamil name')).toHaveDisplayValue('');
  expect(screen.getByText('Drinks', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(findItem(context, 'Rose Milk')).toMatchObject({
    categoryId: 'drinks',
    pricePaise: 4500,
    names: { ta: 'ரோஸ் மில்க்' },
  });
});

test('typing on changes a filled-in name, but not one that the owner edited', async () => {
  const { user } = await openNewItem('Lassi', '50');
  await user.paste(await findField('Tamil name'), 'லஸி');

  await user.type(await findField('Item name'), ' Special');

  expect(screen.getByLabelText('Tamil name')).toHaveDisplayValue('லஸி');
  expect(screen.getByLabelText('Hindi name')).toHaveDisplayValue('लस्सी स्पेशल');
});

test('the Half / Full preset carries the typed price over to Full', async () => {
  const { user, context } = await openNewItem('Lassi', '100');
  await user.press(await findButton('Half / Full'));
  await user.type(await findField('Variation 1, Price'), '60');

  await user.press(await findButton('Save and add another'));

  await waitFor(() =>
    expect(findItem(context, 'Lassi')).toMatchObject({
      pricePaise: null,
      variations: [
        { names: { en: 'Half', ta: 'அரை' }, pricePaise: 6000 },
        { names: { en: 'Full' }, pricePaise: 10000 },
      ],
    }),
  );
});

test.each([
  ['Lassi', '12,50', 'Enter an amount such as 40 or 12.50'],
  ['tea', '10', 'This category already has an item with this name'],
])('%s at %s gets a message and keeps its text', async (name, price, message) => {
  const { user, context } = await openNewItem(name, price);

  await user.press(await findButton('Save'));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue(price);
  expect(findItem(context, name)).toBeUndefined();
});

test('a failed write is shown and keeps the form', async () => {
  const { user, services } = await openNewItem('Lassi', '50');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  services.databaseFiles.failWrite(1);

  await user.press(await findButton('Save and add another'));

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Lassi');
  consoleError.mockRestore();
});

test('removing one variation keeps the id of the other', async () => {
  const { user, context } = await renderApp({ path: `/menu-item/${ITEMS.coffee.id}` });
  await user.press(await findButton('Remove variation 1'));

  await user.press(await findButton('Save'));

  await waitFor(() =>
    expect(findMenuItem(context.database, ITEMS.coffee.id).variations).toEqual([ITEMS.coffee.variations[1]]),
  );
});

test('removing the last variation makes its price the price of the item', async () => {
  const { user, context } = await renderApp({ path: `/menu-item/${ITEMS.coffee.id}` });
  await user.press(await findButton('Remove variation 2'));
  await user.press(await findButton('Remove variation 1'));

  await user.press(await findButton('Save'));

  await waitFor(() =>
    expect(findMenuItem(context.database, ITEMS.coffee.id)).toMatchObject({
      pricePaise: 2000,
      variations: [],
    }),
  );
});

test('an item needs at least one meal time', async () => {
  const { user } = await renderApp({ path: `/menu-item/${ITEMS.idli.id}` });
  for (const name of ['Tiffin', 'Lunch', 'Dinner']) await user.press(await screen.findByLabelText(name));

  await user.press(await findButton('Save'));

  expect(await screen.findByText('Choose at least one meal time')).toBeOnTheScreen();
});

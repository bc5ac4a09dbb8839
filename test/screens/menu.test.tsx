import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteRecord } from '@/core/database/records';
import { deleteCategory } from '@/core/menu/category-commands';
import { archiveMenuItem, setMenuItemInStock } from '@/core/menu/item-commands';
import { findMenuItem, listActiveCategories, listMenuItems } from '@/core/menu/menu-queries';
import { categories } from '@/core/menu/menu-tables';
import { updateOutlet } from '@/core/outlet/outlet';
import { UNLOCK_MS } from '@/core/pin/pin-areas';
import { renderApp } from '@/test/support/render-app';
import { enterPin } from '@/test/support/screen-actions';
import { ITEMS, OWNER_PIN } from '@/test/support/small-outlet';

const findButton = (name) => screen.findByRole('button', { name });
const listCategoryNames = ({ database }) => listActiveCategories(database).map(({ names }) => names.en);
const lockMenu = (context) => updateOutlet(context, { isBackOfficeLocked: true });

test('an empty menu offers a first category, whose Tamil name is filled in', async () => {
  const { user, context } = await renderApp({
    path: '/menu',
    arrange: (context) => ['tiffin', 'drinks'].forEach((id) => deleteCategory(context, id)),
  });
  expect(await screen.findByText('Add your first category')).toBeOnTheScreen();

  await user.press(await findButton('Add category'));
  await user.paste(await screen.findByLabelText('Category name'), 'Hot Drinks');
  await user.press(await findButton('Save'));

  expect(await findButton('Add the first item')).toBeOnTheScreen();
  expect(listActiveCategories(context.database)).toMatchObject([{ names: { ta: 'சூடான பானங்கள்' } }]);
});

test('a category name that is taken gets a message beside its field', async () => {
  const { user, context } = await renderApp({ path: '/menu' });
  await user.press(await findButton('Add category'));
  await user.paste(await screen.findByLabelText('Category name'), 'tiffin');

  await user.press(await findButton('Save'));

  expect(await screen.findByText('You already have this category')).toBeOnTheScreen();
  expect(listCategoryNames(context)).toEqual(['Tiffin', 'Drinks']);
});

test('Rename opens with the stored names and saves the new one', async () => {
  const { user, context } = await renderApp({ path: '/menu' });
  await user.press(await findButton('Options for Drinks'));
  await user.press(await findButton('Rename'));

  await user.paste(await screen.findByDisplayValue('Drinks'), 'Juices');
  await user.press(await findButton('Save'));

  await waitFor(() => expect(listCategoryNames(context)).toEqual(['Tiffin', 'Juices']));
});

test('search finds another spelling and hides the other items', async () => {
  const { user } = await renderApp({ path: '/menu' });

  await user.type(await screen.findByLabelText('Search the menu'), 'idly');

  expect(await findButton('Idli, ₹40')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Tea, ₹15' })).not.toBeOnTheScreen();
});

test('an item whose category is missing stays on the list', async () => {
  await renderApp({ path: '/menu', arrange: (context) => deleteRecord(context, categories, 'drinks') });

  expect(await screen.findByText('No category')).toBeOnTheScreen();
  expect(await findButton('Tea, ₹15')).toBeOnTheScreen();
});

test('a locked menu lets the cashier mark an item out of stock', async () => {
  const { user, context } = await renderApp({ path: '/menu', arrange: lockMenu });

  await user.press(await screen.findByRole('switch', { name: 'Idli in stock' }));

  expect(await screen.findByText('Out of stock')).toBeOnTheScreen();
  expect(findMenuItem(context.database, ITEMS.idli.id).isInStock).toBe(false);
});

test.each(['Idli, ₹40', 'Add category', 'Options for Tiffin'])(
  'a locked menu asks for the PIN at %s',
  async (name) => {
    const { user } = await renderApp({ path: '/menu', arrange: lockMenu });

    await user.press(await findButton(name));

    expect(await findButton('Delete last digit')).toBeOnTheScreen();
  },
);

test('a link into a locked menu shows the PIN pad and no form', async () => {
  await renderApp({ path: '/menu-item/new', arrange: lockMenu });

  expect(await findButton('Delete last digit')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Item name')).not.toBeOnTheScreen();
});

test('the category actions close when the menu locks again', async () => {
  const { user, services } = await renderApp({ path: '/menu', arrange: lockMenu });
  await user.press(await findButton('Options for Tiffin'));
  await enterPin(user, OWNER_PIN);
  await findButton('Delete category');

  services.clock.advanceTime(UNLOCK_MS);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await waitFor(() => expect(screen.queryByText('Delete category')).not.toBeOnTheScreen());
});

test('deleting a category states its item count first', async () => {
  const { user, context } = await renderApp({ path: '/menu' });
  await user.press(await findButton('Options for Tiffin'));
  await user.press(await findButton('Delete category'));
  expect(await screen.findByText(/Its 3 items are deleted too/)).toBeOnTheScreen();

  await user.press(await findButton('Delete'));

  await waitFor(() => expect(listMenuItems(context.database)).toHaveLength(2));
});

describe('the out-of-stock filter', () => {
  const arrange = (context) => setMenuItemInStock(context, ITEMS.vada.id, false);

  test('lists only the items that are out of stock', async () => {
    const { user } = await renderApp({ path: '/menu', arrange });

    await user.press(await findButton('1 out of stock'));

    expect(screen.getByText('Vada')).toBeOnTheScreen();
    expect(screen.queryByText('Idli')).not.toBeOnTheScreen();
  });

  test('turns off when the last item is back in stock', async () => {
    const { user } = await renderApp({ path: '/menu', arrange });
    await user.press(await findButton('1 out of stock'));

    await user.press(screen.getByRole('switch', { name: 'Vada in stock' }));
    await user.press(await screen.findByRole('switch', { name: 'Idli in stock' }));

    expect(await findButton('1 out of stock')).not.toBeSelected();
  });
});

test('an arrow moves a category', async () => {
  const { user, context } = await renderApp({ path: '/menu-reorder' });

  await user.press(await findButton('Move Drinks up'));

  expect(listCategoryNames(context)).toEqual(['Drinks', 'Tiffin']);
});

test('Restore takes an item out of the archive', async () => {
  const { user, context } = await renderApp({
    path: '/menu-archive',
    arrange: (context) => archiveMenuItem(context, ITEMS.vada.id),
  });

  await user.press(await findButton('Restore Vada'));

  expect(await screen.findByText('Nothing is archived')).toBeOnTheScreen();
  expect(findMenuItem(context.database, ITEMS.vada.id).isArchived).toBe(false);
});

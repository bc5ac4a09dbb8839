import { activityEntries } from '@/core/activity/activity-tables';
import { saveBill } from '@/core/billing/save-bill';
import { deleteRecord } from '@/core/database/records';
import {
  archiveCategory,
  deleteCategory,
  restoreCategory,
  saveCategory,
} from '@/core/menu/category-commands';
import { translateName } from '@/core/menu/dictionary/translate-name';
import { archiveMenuItem, deleteMenuItem, restoreMenuItem, saveMenuItem } from '@/core/menu/item-commands';
import { findMenuItem, isItemNameTaken, listActiveMenu, listMenuItems } from '@/core/menu/menu-queries';
import { categories } from '@/core/menu/menu-tables';
import { reorderCategories, reorderMenuItems } from '@/core/menu/reorder-menu';
import { createBill, createOrder, createOutletContext } from '@/test/support/billing-factories';
import { importMenuText } from '@/test/support/menu-factories';

function createMenu() {
  const context = createOutletContext();
  const menu = importMenuText(context, 'Tiffin\nIdli 40\nVada 20\n\nDrinks\nCoffee Small 20 Large 30');
  const [idli, vada, coffee] = menu.items;
  const [tiffin, drinks] = menu.categories;
  return { context, idli, vada, coffee, tiffin, drinks };
}

const listNames = ({ database }) => listActiveMenu(database).items.map(({ names }) => names.en);
const listActivities = ({ database }) =>
  database.orm
    .select()
    .from(activityEntries)
    .all()
    .map((entry) => entry.activity);

test("gives a new item the outlet's GST rate and every meal time", () => {
  const context = createOutletContext({ defaultGstRate: 18 });
  const categoryId = saveCategory(context, { names: translateName('Tiffin') });

  const itemId = saveMenuItem(context, { categoryId, names: translateName('Idli'), pricePaise: 4000 });

  expect(findMenuItem(context.database, itemId)).toMatchObject({
    gstRate: 18,
    mealTimes: ['tiffin', 'lunch', 'dinner'],
    isInStock: true,
  });
});

test('refuses an item with both a price and variations', () => {
  const { context, coffee } = createMenu();

  expect(() => saveMenuItem(context, { ...coffee, pricePaise: 100 })).toThrow('pricePaise must be null');
});

test('logs a price change with both amounts', () => {
  const { context, idli } = createMenu();

  saveMenuItem(context, { ...idli, pricePaise: 4500 });

  expect(listActivities(context)).toEqual([
    { kind: 'priceChange', names: idli.names, previousPricePaise: 4000, pricePaise: 4500 },
  ]);
});

test('logs only the variation whose price changed', () => {
  const { context, coffee } = createMenu();
  const [small, large] = coffee.variations;

  saveMenuItem(context, { ...coffee, variations: [small, { ...large, pricePaise: 3500 }] });

  expect(listActivities(context)).toMatchObject([
    { names: { en: 'Coffee (Large)' }, previousPricePaise: 3000, pricePaise: 3500 },
  ]);
});

test('logs a lower price that arrives as a new variation', () => {
  const { context, idli } = createMenu();

  saveMenuItem(context, {
    ...idli,
    pricePaise: null,
    variations: [{ names: translateName('Half'), pricePaise: 100 }],
  });

  expect(listActivities(context)).toMatchObject([{ previousPricePaise: 4000, pricePaise: 100 }]);
});

test('logs nothing for a rename', () => {
  const { context, coffee } = createMenu();

  saveMenuItem(context, { ...coffee, names: translateName('Filter Coffee') });

  expect(listActivities(context)).toEqual([]);
});

test('keeps the id of a variation that is renamed, or removed and added again', () => {
  const { context, coffee } = createMenu();
  const [small, large] = coffee.variations;

  saveMenuItem(context, {
    ...coffee,
    variations: [
      { names: translateName('large'), pricePaise: 3000 },
      { ...small, names: translateName('Mini') },
    ],
  });

  expect(findMenuItem(context.database, coffee.id).variations.map(({ id }) => id)).toEqual([
    large.id,
    small.id,
  ]);
});

test('puts a moved item at the end of its new category', () => {
  const { context, idli, drinks } = createMenu();

  saveMenuItem(context, { ...idli, categoryId: drinks.id });

  expect(listNames(context)).toEqual(['Vada', 'Coffee', 'Idli']);
});

test('orders the menu by category and then by item', () => {
  const { context, idli, vada, tiffin, drinks } = createMenu();

  reorderCategories(context, [drinks.id, 'deleted-meanwhile', tiffin.id]);
  reorderMenuItems(context, [vada.id, idli.id]);

  expect(listNames(context)).toEqual(['Coffee', 'Vada', 'Idli']);
});

test('restores a category without the items that were archived on their own', () => {
  const { context, vada, tiffin } = createMenu();
  archiveMenuItem(context, vada.id);
  archiveCategory(context, tiffin.id);
  expect(listNames(context)).toEqual(['Coffee']);

  restoreCategory(context, tiffin.id);

  expect(listNames(context)).toEqual(['Idli', 'Coffee']);
});

test('restores the archived category of a restored item', () => {
  const { context, coffee, drinks } = createMenu();
  archiveMenuItem(context, coffee.id);
  archiveCategory(context, drinks.id);

  restoreMenuItem(context, coffee.id);

  expect(listNames(context)).toContain('Coffee');
});

test("deletes a category's archived items with it", () => {
  const { context, vada, coffee, tiffin } = createMenu();
  archiveMenuItem(context, vada.id);

  deleteCategory(context, tiffin.id);

  expect(listMenuItems(context.database)).toEqual([coffee]);
});

test('lists and sells an item whose category is missing', () => {
  const { context, idli, tiffin } = createMenu();

  deleteRecord(context, categories, tiffin.id);

  expect(listNames(context)).toEqual(['Coffee', 'Idli', 'Vada']);
  expect(createBill(context, [[idli, 1]]).totalPaise).toBe(4200);
});

test('bills an open order after its item is deleted', () => {
  const { context, idli } = createMenu();
  const order = createOrder(context, [[idli, 1]]);

  deleteMenuItem(context, idli.id);

  expect(saveBill(context, order.id, { mode: 'cash' }).totalPaise).toBe(4200);
});

test('counts a name as taken only by another item of the same category', () => {
  const { context, idli, vada, tiffin, drinks } = createMenu();

  expect([
    isItemNameTaken(context.database, tiffin.id, ' IDLI ', vada.id),
    isItemNameTaken(context.database, tiffin.id, 'Idli', idli.id),
    isItemNameTaken(context.database, drinks.id, 'Idli'),
  ]).toEqual([true, false, false]);
});

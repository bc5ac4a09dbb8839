import type { AccountContext } from '@/core/database/account-context';
import { archiveCategory, deleteCategory, saveCategory } from '@/core/menu/category-commands';
import { translateName } from '@/core/menu/dictionary/translate-name';
import { archiveMenuItem, saveMenuItem, setMenuItemInStock } from '@/core/menu/item-commands';
import { listCategories } from '@/core/menu/menu-queries';
import { ITEMS } from '@/test/support/small-outlet';

import { defineScenario } from '../scenario';

function arrangeVariedMenu(context: AccountContext): void {
  setMenuItemInStock(context, ITEMS.dosa.id, false);
  saveMenuItem(context, { ...ITEMS.idli, mealTimes: ['tiffin', 'dinner'] });
  saveMenuItem(context, {
    categoryId: 'tiffin',
    names: translateName('Special Chettinad Mushroom Cheese Masala Dosa Family Pack'),
    pricePaise: 12_345_50,
  });
  saveCategory(context, { names: translateName('Sweets') });
}

defineScenario('menu empty', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    path: '/menu',
    arrange: (context) => listCategories(context.database).forEach(({ id }) => deleteCategory(context, id)),
  });
  await page.getByText(t('menu:empty.title')).waitFor();
  await capture('empty');
  await page.getByRole('button', { name: t('menu:category.add') }).click();
  await page.getByLabel(t('menu:category.name')).fill('Hot Drinks');
  await capture('category-sheet');
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await page.getByText(t('menu:category.addFirstItem')).waitFor();
  await capture('empty-category');
});

defineScenario('menu list', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/menu', arrange: arrangeVariedMenu });
  const searchField = page.getByRole('searchbox');
  await searchField.waitFor();
  await capture('list');
  await page.getByRole('button', { name: t('menu:outOfStockFilter', { count: 1 }) }).click();
  await capture('list-out-of-stock');
  await page.getByRole('button', { name: t('common:states.all'), exact: true }).click();
  await searchField.fill('dosai');
  await capture('search');
  await searchField.fill('Pizza');
  await capture('search-no-results');
  await searchField.clear();
  await page.getByRole('button', { name: t('menu:options'), exact: true }).click();
  await capture('options');
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await page
    .getByRole('button', { name: new RegExp(t('menu:category.options', { name: '(Tiffin|டிபன்|नाश्ता)' })) })
    .click();
  await capture('category-options');
  await page.getByRole('button', { name: t('menu:category.delete') }).click();
  await page.getByRole('button', { name: t('common:actions.cancel') }).waitFor();
  await capture('delete-category');
});

defineScenario('menu item form', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/menu-item/new' });
  await page.getByRole('button', { name: t('common:actions.save'), exact: true }).click();
  await capture('item-errors');
  await page.getByLabel(t('menu:item.name')).fill('Chicken Biriyani');
  await page.getByLabel(t('menu:item.price')).fill('200');
  await capture('item-new');
  await page.getByRole('button', { name: ' / ' }).first().click();
  await page
    .getByRole('button', { name: t('menu:variations.translations') })
    .last()
    .click();
  await capture('item-variations');
});

defineScenario('menu item edit', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: `/menu-item/${ITEMS.coffee.id}` });
  await page.getByLabel(t('menu:item.name')).waitFor();
  await capture('item-edit');
  await page.getByRole('button', { name: t('menu:item.delete') }).scrollIntoViewIfNeeded();
  await capture('item-edit-end');
  await phone.open('/menu-item/deleted');
  await page.getByText(t('menu:item.missingTitle')).waitFor();
  await capture('item-missing');
});

defineScenario('menu order and archive', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ outlet: 'demo', path: '/menu-reorder' });
  await page.getByText(t('menu:reorder.hint')).waitFor();
  await capture('reorder');
  await phone.open('/menu');
  await page.getByRole('searchbox').waitFor();
  await capture('list-demo');
  await phone.open('/menu-archive');
  await page.getByText(t('menu:archive.emptyTitle')).waitFor();
  await capture('archive-empty');
});

defineScenario('menu archive', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    path: '/menu-archive',
    arrange: (context) => {
      archiveCategory(context, 'drinks');
      archiveMenuItem(context, ITEMS.dosa.id);
    },
  });
  await page.getByText(t('menu:archive.wholeCategory')).waitFor();
  await capture('archive');
});

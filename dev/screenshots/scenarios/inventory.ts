import type { AccountContext } from '@/core/database/account-context';
import { createStockItem } from '@/core/inventory/stock-items';
import { listStockLevels } from '@/core/inventory/stock-levels';
import { deleteMenuItem } from '@/core/menu/item-commands';
import { createIdliRice, createRecipe, createStock } from '@/test/support/inventory-factories';
import { ITEMS } from '@/test/support/small-outlet';

import { defineScenario } from '../scenario';

function findStockId({ database }: AccountContext, name: string): string | undefined {
  return listStockLevels(database).find((level) => level.name === name)?.id;
}

defineScenario('inventory empty', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    path: '/inventory',
    arrange: (context) => Object.values(ITEMS).forEach(({ id }) => deleteMenuItem(context, id)),
  });
  await page.getByRole('radio', { name: t('inventory:tabs.dishes') }).click();
  await capture('dishes-empty');
  await page.getByRole('radio', { name: t('inventory:tabs.stock') }).click();
  await capture('empty');
  await page.getByRole('button', { name: t('inventory:item.add') }).click();
  await page.getByLabel(t('inventory:fields.quantity'), { exact: true }).fill('2.5555');
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await capture('new-item-errors');
  await page.getByLabel(t('inventory:fields.quantity'), { exact: true }).fill('');
  await page.getByLabel(t('inventory:fields.name')).fill('Karaikudi special sambar masala powder');
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await page.getByRole('button', { name: /^Karaikudi/ }).click();
  await page.getByRole('status').waitFor({ state: 'detached' });
  await capture('detail-without-history');
});

defineScenario('inventory lists', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ outlet: 'demo', path: '/inventory' });
  await page.getByRole('searchbox').waitFor();
  await capture('list');
  await page.getByRole('button', { name: t('inventory:lowStockBadge', { count: 3 }) }).click();
  await capture('list-low');
  await page.getByRole('searchbox').fill('saffron');
  await capture('list-no-results');
  await page.getByRole('radio', { name: t('inventory:tabs.dishes') }).click();
  await capture('dishes');
});

defineScenario('inventory detail', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    outlet: 'demo',
    arrange: (context) => findStockId(context, 'Rice'),
    path: (id) => `/inventory/${id}`,
  });
  await page.getByTestId('stock-quantity').waitFor();
  await capture('detail');
  await page
    .getByRole('button', { name: t('inventory:wastage.action'), exact: true })
    .first()
    .click();
  await capture('wastage-sheet');
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await page.getByRole('button', { name: t('inventory:purchase.add') }).click();
  await page.getByLabel(t('inventory:fields.quantity'), { exact: true }).fill('25');
  await page.getByRole('radio', { name: t('inventory:fields.totalPaid') }).click();
  await page.getByRole('textbox', { name: t('inventory:fields.totalPaid') }).fill('1,460');
  await capture('purchase-sheet');
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await page.getByRole('button', { name: t('inventory:count.action'), exact: true }).click();
  await page.getByLabel(t('inventory:count.quantity')).fill('38.5');
  await capture('count-sheet');
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  const opening = page.getByRole('button', { name: t('inventory:movements.opening') });
  await page.getByRole('heading', { name: t('common:dates.yesterday') }).scrollIntoViewIfNeeded();
  await capture('history');
  await opening.click();
  await capture('entry-sheet');
});

defineScenario('inventory negative stock', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    outlet: 'demo',
    arrange: (context) => findStockId(context, 'Milk'),
    path: (id) => `/inventory/${id}`,
  });
  await page.getByTestId('stock-quantity').waitFor();
  await capture('detail-negative');
  await page.getByRole('button', { name: t('inventory:detail.usedIn', { count: 8 }) }).click();
  await capture('used-in-sheet');
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await page.getByRole('button', { name: t('common:actions.moreOptions') }).click();
  await page.getByRole('button', { name: t('inventory:item.delete') }).click();
  await page.getByText(t('inventory:item.deleteTitle', { name: 'Milk' })).waitFor();
  await capture('delete-dialog');
  await page.getByRole('button', { name: t('common:actions.cancel') }).click();
  await page.getByRole('button', { name: t('common:actions.moreOptions') }).click();
  await page.getByRole('button', { name: t('inventory:item.edit') }).click();
  await page.getByLabel(t('inventory:fields.name')).waitFor();
  await capture('edit-sheet');
});

defineScenario('inventory new recipe', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ arrange: createIdliRice, path: `/inventory/recipe?itemId=${ITEMS.dosa.id}` });
  await page.getByText(t('inventory:recipe.emptyTitle')).waitFor();
  await capture('recipe-empty');
  await page.getByRole('button', { name: t('inventory:recipe.addIngredient') }).click();
  await capture('ingredient-picker');
  await page.getByRole('radio', { name: /^Rice/ }).click();
  await page.getByRole('textbox', { name: 'Rice' }).fill('0.5');
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await capture('recipe-error');
  await page.getByRole('textbox', { name: 'Rice' }).fill('2000');
  await capture('recipe-loss');
});

defineScenario('inventory recipe with variations', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    path: `/inventory/recipe?itemId=${ITEMS.coffee.id}`,
    arrange: (context) =>
      createRecipe(context, ITEMS.coffee.id, {
        [createStock(context, 'Milk', 10, 56, 'l')]: 110,
        [createStock(context, 'Coffee powder', 1, 680)]: 8,
        [createStockItem(context, { name: 'Paper cup', unit: 'pc' })]: 1000,
      }),
  });
  await page.getByTestId('food-cost').waitFor();
  await capture('recipe');
  await page.getByRole('button', { name: /^(Large|பெரியது|बड़ा)$/ }).click();
  await page.getByText(t('inventory:recipe.usesCommon')).waitFor();
  await capture('recipe-variation');
});

defineScenario('inventory limits', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    path: '/inventory',
    arrange: (context) =>
      createRecipe(context, ITEMS.dosa.id, {
        [createStock(context, 'Karaikudi special sambar masala powder', 12_500.125, 1250.5)]: 1500,
      }),
  });
  const stockRow = page.getByRole('button', { name: /^Karaikudi/ });
  await stockRow.waitFor();
  await capture('list-limits');
  await page.getByRole('radio', { name: t('inventory:tabs.dishes') }).click();
  await page.getByRole('button', { name: t('inventory:dishes.views.missing', { dishCount: 5 }) }).click();
  await capture('dishes-without-recipe');
  await page.getByRole('radio', { name: t('inventory:tabs.stock') }).click();
  await stockRow.click();
  await page.getByTestId('stock-quantity').waitFor();
  await capture('detail-limits');
  await phone.open(`/inventory/recipe?itemId=${ITEMS.dosa.id}`);
  await page.getByTestId('food-cost').waitFor();
  await capture('recipe-limits');
});

defineScenario('inventory deleted item', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/inventory/deleted' });
  await page.getByText(t('inventory:missing.title')).waitFor();
  await capture('missing');
});

import { getLocalizedName } from '@/core/locale/language';

import { LONG_ITEM, LONG_TABLE_LABEL, seedLimitValues } from '../limit-values';
import { defineScenario } from '../scenario';

defineScenario('tabs at the limits', async ({ page, phone, t, capture, isTablet }) => {
  const openTab = (name: string): Promise<void> => page.getByRole('tab', { name }).click();
  await phone.openSignedIn({ arrange: seedLimitValues });
  await page.getByText(t('home:todaySales')).waitFor();
  await capture('home');
  await page.getByRole('button', { name: LONG_TABLE_LABEL }).click();
  await capture('seats');
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await page.getByRole('group', { name: t('home:topItems') }).scrollIntoViewIfNeeded();
  if (!isTablet) await capture('breakdown');

  await openTab(t('common:tabs.menu'));
  await capture('menu');
  await openTab(t('common:tabs.reports'));
  await capture('reports');
  await openTab(t('common:tabs.orders'));
  await capture('open-orders');
  await page.getByRole('radio', { name: t('orders:closed') }).click();
  if (!isTablet) await capture('closed-bills');
  await page.getByRole('button', { name: 'INV' }).last().click();
  await capture('bill');
});

defineScenario('table order at the limits', async ({ page, phone, t, language, capture, isTablet }) => {
  const press = (name: string): Promise<void> => page.getByRole('button', { name }).last().click();
  await phone.openSignedIn({ arrange: seedLimitValues, path: '/order?id=table-order' });
  await page.getByRole('searchbox').waitFor();
  await capture('table-order');
  if (!isTablet) {
    await press(t('ordering:cart.view'));
    await capture('cart');
  }
  await press(t('ordering:cart.editLine', { name: getLocalizedName(LONG_ITEM.names, language) }));
  await capture('line');
});

defineScenario('parcel at the limits', async ({ page, phone, t, capture }) => {
  const press = (name: string): Promise<void> => page.getByRole('button', { name }).last().click();
  await phone.openSignedIn({ arrange: seedLimitValues, path: '/order?id=parcel-order' });
  await page.getByRole('searchbox').waitFor();
  await capture('parcel');
  await press(t('ordering:bill'));
  await page.getByRole('radiogroup').last().waitFor();
  await capture('review');
  await page.getByRole('textbox', { name: t('billing:cash.received') }).fill('1500000');
  await capture('cash');
  await press(t('common:actions.save'));
  await capture('saved');
});

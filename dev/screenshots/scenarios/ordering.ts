import type { Locator, Page } from '@playwright/test';

import { getLocalizedName, type Language } from '@/core/locale/language';
import { translateName } from '@/core/menu/dictionary/translate-name';
import { setMenuItemInStock } from '@/core/menu/item-commands';
import { listMenuItems } from '@/core/menu/menu-queries';
import { listOpenOrders } from '@/core/orders/order-queries';

import { defineScenario } from '../scenario';

function getTile(page: Page, language: Language, name: string): Locator {
  return page.getByRole('button', {
    name: new RegExp(`^${getLocalizedName(translateName(name), language)}, `),
  });
}

defineScenario('counter', async ({ page, phone, t, language, capture, isTablet }) => {
  const press = (name: string): Promise<void> => page.getByRole('button', { name }).last().click();
  await phone.openSignedIn({
    outlet: 'demo',
    path: '/order?id=new-order',
    arrange: (context) => {
      const pongal = listMenuItems(context.database).find(({ names }) => names.en === 'Pongal');
      if (pongal) setMenuItemInStock(context, pongal.id, false);
    },
  });
  await getTile(page, language, 'Idli').waitFor();
  await capture('counter-empty');
  for (const name of ['Idli', 'Idli', 'Medu Vada', 'Poori Masala'])
    await getTile(page, language, name).click();
  await capture('counter-order');

  await page.getByRole('searchbox').fill('burger');
  await capture('no-results');
  await page.getByRole('searchbox').fill('biriyani');
  await getTile(page, language, 'Veg Biryani').click();
  await capture('variations');
  await press('₹90');
  await capture('search');
  await press(t('common:actions.clearSearch'));

  if (!isTablet) await press(t('ordering:cart.view'));
  await capture('cart');
  await press(t('ordering:cart.editLine', { name: getLocalizedName(translateName('Idli'), language) }));
  await press(t('ordering:line.presets.lessSpicy'));
  await capture('line');
  await press(t('common:actions.done'));
  await press(t('common:paymentModes.upi'));
  await capture('next-customer');
});

defineScenario('table', async ({ page, phone, t, language, capture }) => {
  const press = (name: string): Promise<void> => page.getByRole('button', { name }).last().click();
  const openOption = async (name: string): Promise<void> => {
    await press(t('common:actions.moreOptions'));
    await press(name);
  };
  await phone.openSignedIn({
    outlet: 'demo',
    arrange: ({ database }) => listOpenOrders(database).find(({ tableLabel }) => tableLabel === 'T2')?.id,
    path: (orderId) => `/order?id=${orderId}`,
  });
  await getTile(page, language, 'Idli').click();
  await capture('table-order');
  await press(t('ordering:kot.send'));
  await capture('kot-sent');
  await press(t('common:actions.moreOptions'));
  await capture('options');
  await press(t('ordering:kot.history'));
  await capture('kot-history');
  await press(t('common:actions.close'));
  await openOption(t('ordering:move.title'));
  await press('T5');
  await capture('move-table');
  await press(t('common:actions.close'));
  await openOption(t('ordering:merge.title'));
  await capture('merge');
  await press(t('common:actions.close'));
  await openOption(t('ordering:split.title'));
  await page.getByRole('checkbox').first().click();
  await press(t('common:stepper.increase', { label: getLocalizedName(translateName('Idli'), language) }));
  await capture('split');
});

defineScenario('closed order', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/order/review?id=voided-order' });
  await page.getByText(t('ordering:closedTitle')).waitFor();
  await capture('closed-order');
});

defineScenario('unsent items', async ({ page, phone, t, language, capture }) => {
  await phone.openSignedIn({ outlet: 'demo' });
  await page.getByRole('button', { name: /^T1, / }).click();
  await page.getByRole('button', { name: t('ordering:seatPicker.startOrder') }).click();
  await getTile(page, language, 'Idli').click();
  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await page.getByRole('tab', { name: t('common:tabs.orders') }).click();
  await page
    .getByText(t('ordering:cart.unsent', { quantity: 1 }))
    .last()
    .scrollIntoViewIfNeeded();
  await capture('unsent-items');
});

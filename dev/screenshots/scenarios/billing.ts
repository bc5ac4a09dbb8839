import { listOpenOrders } from '@/core/orders/order-queries';
import { DEMO_PIN } from '@/dev/demo/seed-demo-outlet';

import { defineScenario } from '../scenario';

defineScenario('bill review', async ({ page, phone, t, capture }) => {
  const press = (name: string): Promise<void> => page.getByRole('button', { name }).last().click();
  const chooseMode = (name: string): Promise<void> => page.getByRole('radio', { name }).click();
  await phone.openSignedIn({
    outlet: 'demo',
    arrange: ({ database }) => listOpenOrders(database).find(({ tableLabel }) => tableLabel === 'T7')?.id,
    path: (orderId) => `/order/review?id=${orderId}`,
  });
  await page.getByRole('radiogroup').waitFor();
  await capture('review');

  await press(t('billing:discount.title'));
  await press('10%');
  await capture('discount');
  await press(t('common:actions.apply'));
  for (const digit of DEMO_PIN) await page.getByRole('button', { name: digit, exact: true }).click();

  await press(t('billing:business.title'));
  await page.getByRole('textbox', { name: t('billing:business.gstin') }).fill('29AAAAA0000A1Z0');
  await press(t('common:actions.done'));
  await capture('business-errors');
  await press(t('common:actions.close'));
  await press(t('common:actions.discard'));

  await chooseMode(t('common:paymentModes.upi'));
  await capture('upi');
  await press(t('common:actions.close'));
  await chooseMode(t('common:paymentModes.split'));
  await page.getByRole('textbox', { name: t('common:paymentModes.cash') }).fill('60');
  await press(t('common:actions.save'));
  await capture('split-payment');

  await chooseMode(t('common:paymentModes.cash'));
  await page.getByRole('textbox', { name: t('billing:cash.received') }).fill('2000');
  await capture('cash');
  await phone.setTime('2026-10-12T13:00:00+05:30');
  await press(t('common:actions.save'));
  await capture('clock-warning');
  await press(t('billing:clock.confirm'));
  await capture('saved');
});

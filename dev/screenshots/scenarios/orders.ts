import { DEMO_PIN } from '@/dev/demo/seed-demo-outlet';

import { defineScenario } from '../scenario';

defineScenario('orders', async ({ page, phone, t, capture }) => {
  const press = (name: string): Promise<void> => page.getByRole('button', { name }).last().click();
  await phone.openSignedIn({ outlet: 'demo', path: '/orders' });
  await page.getByRole('searchbox').waitFor();
  await capture('open');
  await page.getByRole('radio', { name: t('orders:closed') }).click();
  await capture('closed');
  await page.getByRole('button', { name: 'INV' }).first().click();
  await capture('bill');

  await press(t('common:actions.moreOptions'));
  await capture('bill-actions');
  await press(t('orders:correction.title'));
  await capture('payment-correction');
  await press(t('common:actions.close'));
  await press(t('common:actions.moreOptions'));
  await press(t('orders:cancel.title'));
  await press(t('orders:cancel.presets.customerLeft'));
  await capture('cancel');
  await press(t('orders:cancel.title'));
  for (const digit of DEMO_PIN) await page.getByRole('button', { name: digit, exact: true }).click();
  await capture('cancelled-bill');
});

defineScenario('no orders', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/orders' });
  await page.getByText(t('orders:noBills.title')).waitFor();
  await capture('no-bills');
  await page.getByRole('radio').first().click();
  await capture('no-open-orders');
});

import { saveBill } from '@/core/billing/save-bill';
import { addItem } from '@/core/orders/add-item';
import { getCounterLocation } from '@/core/orders/store-order';
import { DEMO_PIN } from '@/dev/demo/seed-demo-outlet';
import { YESTERDAY } from '@/test/support/cash-factories';
import { ITEMS } from '@/test/support/small-outlet';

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

defineScenario('earlier cash bill', async ({ page, phone, t, capture }) => {
  const press = (name: string): Promise<void> => page.getByRole('button', { name }).last().click();
  await phone.openSignedIn({
    arrange(context) {
      const { clock } = context.services;
      const currentTimeMs = clock.getTimeMs();
      const orderId = 'earlier-order';
      clock.setTime(`${YESTERDAY}T20:00:00+05:30`);
      addItem(context, orderId, getCounterLocation('parcel'), { itemId: ITEMS.dosa.id });
      const bill = saveBill(context, orderId, { mode: 'cash' });
      clock.setTime(currentTimeMs);
      return bill;
    },
    path: (bill) => `/bill/${bill.id}`,
  });
  await press(t('common:actions.moreOptions'));
  await press(t('orders:cancel.title'));
  await capture('cancel-earlier-cash');
  await press(t('common:actions.close'));
  await press(t('common:actions.moreOptions'));
  await press(t('orders:cancel.rebill'));
  await capture('rebill-earlier-cash');
});

defineScenario('no orders', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/orders' });
  await page.getByText(t('orders:noBills.title')).waitFor();
  await capture('no-bills');
  await page.getByRole('searchbox').fill('0042');
  await capture('no-results');
  await page.getByRole('searchbox').clear();
  await page.getByRole('button', { name: t('common:dates.today') }).click();
  await capture('choose-day');
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await page.getByRole('radio').first().click();
  await capture('no-open-orders');
});

import { saveBill } from '@/core/billing/save-bill';
import { addItem } from '@/core/orders/add-item';
import { getCounterLocation } from '@/core/orders/store-order';
import { createOutlet } from '@/core/outlet/outlet';
import { deleteTable, listTables } from '@/core/tables/table-commands';
import { ITEMS } from '@/test/support/small-outlet';

import { defineScenario } from '../scenario';

defineScenario('home', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ outlet: 'demo' });
  await page.getByText(t('home:todaySales')).waitFor();
  await capture('home');
  await page.getByRole('button', { name: /^T1,/ }).click();
  await capture('seats');
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await page.getByRole('button', { name: /^T5,/ }).click();
  await capture('seats-occupied');
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await page.getByRole('group', { name: t('home:topItems') }).scrollIntoViewIfNeeded();
  await capture('breakdown');
});

defineScenario('counter only', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    arrange(context) {
      for (const { id } of listTables(context.database)) deleteTable(context, id);
      for (const { id: itemId } of [ITEMS.idli, ITEMS.idli, ITEMS.dosa]) {
        addItem(context, 'counter-order', getCounterLocation('parcel'), { itemId });
      }
      saveBill(context, 'counter-order', { mode: 'cash' });
    },
  });
  await page.getByText(t('home:topItems')).waitFor();
  await capture('counter-only');
  await page.getByRole('button', { name: t('home:hideAmounts') }).click();
  await capture('masked');
});

defineScenario('new outlet', async ({ page, phone, t, capture }) => {
  const name = 'Sri Lakshmi Narayana Pure Vegetarian Family Restaurant';
  await phone.openSignedIn({
    outlet: 'none',
    arrange: (context) => createOutlet(context, { name, stateCode: '33' }),
  });
  await page.getByText(t('home:checklist.title')).waitFor();
  await capture('checklist');
  await page.getByRole('button', { name: t('home:newParcel') }).click();
  await capture('empty-menu');
});

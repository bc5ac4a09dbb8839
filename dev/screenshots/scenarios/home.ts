import { createOutlet } from '@/core/outlet/outlet';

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

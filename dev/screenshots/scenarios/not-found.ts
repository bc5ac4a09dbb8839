import { defineScenario } from '../scenario';

defineScenario('unknown route', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/no-such-route' });
  await page.getByText(t('notFound.title')).waitFor();
  await capture('not-found');
});

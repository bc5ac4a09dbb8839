import { changeNotificationPermission } from '@/test/e2e/support/report-actions';

import { defineScenario } from '../scenario';

defineScenario('notifications with bills', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ outlet: 'demo', path: '/more/notifications' });
  await page.getByRole('switch').waitFor();
  await capture('on');

  await changeNotificationPermission(page, 'denied');
  await page.getByText(t('notifications:denied.title')).waitFor();
  await capture('denied');

  await page.getByRole('switch').click();
  await capture('off');
});

defineScenario('notifications before the first bill', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more/notifications' });
  await page.getByRole('switch').waitFor();
  await changeNotificationPermission(page, 'undetermined');
  await page.getByText(t('notifications:undetermined.message')).waitFor();
  await capture('not-asked');
});

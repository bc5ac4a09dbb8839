import type { Page } from '@playwright/test';

import type { NotificationPermission } from '@/core/notifications/notifier';

import { defineScenario } from '../scenario';

/** As when the user returns from the system's settings. */
function changePermission(page: Page, permission: NotificationPermission): Promise<void> {
  return page.evaluate((value) => {
    window.raseedPreview.services.notifier.setPermission(value);
    document.dispatchEvent(new Event('visibilitychange'));
  }, permission);
}

defineScenario('notifications with bills', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ outlet: 'demo', path: '/more/notifications' });
  await page.getByRole('switch').waitFor();
  await changePermission(page, 'granted');
  await capture('on');

  await changePermission(page, 'denied');
  await page.getByText(t('notifications:denied.title')).waitFor();
  await capture('denied');

  await page.getByRole('switch').click();
  await capture('off');
});

defineScenario('notifications before the first bill', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more/notifications' });
  await page.getByText(t('notifications:undetermined.message')).waitFor();
  await capture('not-asked');
});

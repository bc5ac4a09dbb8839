import type { Page } from '@playwright/test';

import { cancelBill } from '@/core/billing/amend-bill';
import { saveBills } from '@/test/support/sync-phone';

import { expect, test } from './support/fixtures';
import { clickButton, openTab } from './support/page-actions';
import { changeNotificationPermission } from './support/report-actions';

const TEN_PM = '2026-10-14T22:00:00+05:30';

function listScheduledTitles(page: Page) {
  return page.evaluate(() =>
    window.raseedPreview.services.notifier.listScheduled().map(({ title }) => title),
  );
}

function listDelivered(page: Page) {
  return page.evaluate(() => window.raseedPreview.services.notifier.listDelivered());
}

/** Sells one idli for ₹42 from the counter's ordering screen. */
async function sellIdli(page: Page) {
  await clickButton(page, 'Idli, ₹40');
  await clickButton(page, /^Cash/);
}

test("acceptance 11: at 22:00 the notification shows today's total and bill count", async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ arrange: (context) => saveBills(context, 2) });
  await clickButton(page, 'New parcel');
  await sellIdli(page);
  await expect.poll(() => listScheduledTitles(page)).toEqual(["Today's sales: ₹126"]);
  expect(await listDelivered(page)).toEqual([]);

  await phone.setTime(TEN_PM);

  expect(await listDelivered(page)).toMatchObject([
    { title: "Today's sales: ₹126", body: '3 bills · Cash ₹126' },
  ]);
});

test("tapping the summary opens today's report", async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/reports', arrange: (context) => saveBills(context, 2) });
  await clickButton(page, 'Yesterday');
  await openTab(page, 'More');
  await clickButton(page, /^Notifications/);

  await page.evaluate(() => window.raseedPreview.services.notifier.tapNotification('daily-summary'));

  await expect(page.getByTestId('sales-figure').filter({ visible: true })).toContainText('₹84');
});

test('a cancelled bill is left out of the scheduled total', async ({ page, phone }) => {
  const [bill] = await phone.openSignedIn({ arrange: (context) => saveBills(context, 2) });
  await expect.poll(() => listScheduledTitles(page)).toEqual(["Today's sales: ₹84"]);

  await phone.runCommand((context) => cancelBill(context, bill.id, { reason: 'Mistake', isWasted: false }));

  await expect.poll(() => listScheduledTitles(page)).toEqual(["Today's sales: ₹42"]);
});

test('the switch cancels the summary and schedules it again', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/more/notifications', arrange: (context) => saveBills(context, 1) });
  await expect.poll(() => listScheduledTitles(page)).toHaveLength(1);

  await page.getByRole('switch').click();
  await expect.poll(() => listScheduledTitles(page)).toEqual([]);
  await page.getByRole('switch').click();

  await expect.poll(() => listScheduledTitles(page)).toHaveLength(1);
});

test('a bill at 22:30 fires no second summary, and the next day has its own figures', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ arrange: (context) => saveBills(context, 2) });
  await expect.poll(() => listScheduledTitles(page)).toHaveLength(1);
  await clickButton(page, 'New parcel');

  await phone.advanceTime(9.5 * 3_600_000);
  await sellIdli(page);
  await phone.advanceTime(12 * 3_600_000);
  await sellIdli(page);

  await expect.poll(() => listScheduledTitles(page)).toEqual(["Today's sales: ₹42"]);
  expect(await listDelivered(page)).toMatchObject([{ title: "Today's sales: ₹84" }]);
});

test('a denied permission is explained, with a link to the settings', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/more/notifications' });
  await page.getByRole('switch').waitFor();
  await page.evaluate(() => (window.raseedPreview.services.notifier.promptResult = 'denied'));
  await changeNotificationPermission(page, 'undetermined');

  await clickButton(page, 'Allow notifications');
  await expect(page.getByText('Notifications are blocked')).toBeVisible();
  await clickButton(page, 'Open settings');

  await expect.poll(() => phone.getOpenedUrls()).toEqual([expect.stringContaining('settings')]);
});

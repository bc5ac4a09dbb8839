import { getMealWindows } from '@/core/meal-times/meal-windows';
import { getOutlet } from '@/core/outlet/outlet';
import { logPayouts } from '@/test/support/settings-factories';
import { OWNER_PIN } from '@/test/support/small-outlet';

import { expect, test } from './support/fixtures';
import { enterPin, selectOption } from './support/form-actions';
import { clickButton, getButton } from './support/page-actions';

test('Outlet details saves its fields, and More shows the new name', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/more' });
  await clickButton(page, /Outlet details/);
  await enterPin(page, OWNER_PIN);
  await page.getByLabel('Outlet name').fill('Sample Mess');
  await page.getByLabel('Packing charge').fill('10/-');
  await selectOption(page, 'Business day ends at', '2:00 AM');

  await clickButton(page, 'Save');

  await expect(getButton(page, /Sample Mess/)).toBeVisible();
  expect(await phone.runQuery(({ database }) => getOutlet(database))).toMatchObject({
    packingChargePaise: 1000,
    dayEndMinute: 120,
  });
});

test('adds a batch of tables, renames one and deletes another', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/more/tables' });
  await clickButton(page, 'Add tables');
  await page.getByLabel('Name starts with').fill('AC');
  await getButton(page, 'Add 4 tables').dblclick();
  await expect(page.getByText('8 tables · 32 seats')).toBeVisible();

  await clickButton(page, /^AC1,/);
  await page.getByLabel('Table name').fill('Window');
  await clickButton(page, 'Increase Seats');
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Window, 5 seats')).toBeVisible();

  await clickButton(page, /^T2,/);
  await clickButton(page, 'Delete table');
  await clickButton(page, 'Delete');
  await expect(page.getByText('7 tables · 29 seats')).toBeVisible();
});

test('an overlap of meal times blocks Save until either side is moved', async ({ page, phone }) => {
  async function setHour(mealTime: string, label: string, hour: string) {
    await page.getByRole('group', { name: mealTime }).getByRole('button', { name: label }).click();
    await page
      .getByRole('radiogroup', { name: 'Hour' })
      .getByRole('radio', { name: hour, exact: true })
      .click();
    await clickButton(page, 'Done');
  }
  await phone.openSignedIn({ path: '/more/meal-times' });
  await setHour('Lunch', 'From', '10');
  await clickButton(page, 'Save');
  await expect(page.getByText('Overlaps with Tiffin')).toBeVisible();

  await setHour('Tiffin', 'Until', '10');

  await expect(page.getByText('Overlaps with')).toHaveCount(0);
  await clickButton(page, 'Save');
  await expect(page.getByText('Meal times saved')).toBeVisible();
  expect(await phone.runQuery(({ database }) => getMealWindows(database))).toMatchObject([
    { endMinute: 630 },
    { startMinute: 630 },
    { mealTime: 'dinner' },
  ]);
});

test('the language changes at once and survives a restart', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/more/language' });

  await page.getByRole('radio', { name: 'हिन्दी' }).click();

  await expect(page.getByRole('heading', { name: 'भाषा और थीम' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'भाषा और थीम' })).toBeVisible();
});

test('the activity log loads older pages as it scrolls', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/more/activity', arrange: (context) => logPayouts(context, 120) });
  await page.getByText('Payout 120').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Payout 1', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass();
});

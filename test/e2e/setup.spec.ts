import { findLogoBase64, getOutlet } from '@/core/outlet/outlet';
import { verifyOwnerPin } from '@/core/pin/owner-pin';
import { createLogoFile } from '@/test/support/sample-logo';

import { expect, test } from './support/fixtures';
import { enterPin, selectOption } from './support/form-actions';
import { clickButton, getButton } from './support/page-actions';

test.beforeEach(async ({ page, phone }) => {
  await phone.openSignedIn({ outlet: 'none' });
  await page.getByLabel('Outlet name').fill('Sample Cafe');
  await page.getByLabel('Address').fill('12 Market Road\nMadurai');
});

test('Setup stores a GST outlet with its logo and PIN, and opens Home', async ({ page, phone }) => {
  await phone.pickFile(() => clickButton(page, /^Add logo/), createLogoFile());
  await expect(getButton(page, 'Remove logo')).toBeVisible();
  await clickButton(page, 'Continue');
  await page.getByLabel('GSTIN').fill('33 aaaaa0000a1z9');
  await selectOption(page, 'GST scheme', 'Regular');
  await selectOption(page, 'Default GST rate', '5%');
  await page.getByRole('switch', { name: 'Prices include GST' }).click();
  await selectOption(page, 'Print language', 'தமிழ்');
  await page.getByLabel('Bill prefix').fill('sc');
  await expect(page.getByText('Your next bill will be SC2627-0001')).toBeVisible();
  await clickButton(page, 'Continue');

  await enterPin(page, '24682468');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const outlet = await phone.runQuery(({ database }) => getOutlet(database));
  expect(outlet).toMatchObject({
    name: 'Sample Cafe',
    addressLines: ['12 Market Road', 'Madurai'],
    gstin: '33AAAAA0000A1Z9',
    gstScheme: 'regular',
    stateCode: '33',
    pricesIncludeGst: true,
    printLanguage: 'ta',
    billPrefix: 'SC',
  });
  expect(await phone.runQuery(({ database }) => findLogoBase64(database, outlet.logoId))).toMatch(/^iVBOR/);
  expect(await phone.runQuery((context) => verifyOwnerPin(context, '2468'))).toEqual({ status: 'correct' });
});

test('a mistyped GSTIN gets a message and keeps its text', async ({ page }) => {
  await clickButton(page, 'Continue');
  await page.getByLabel('GSTIN').fill('33AAAAA0000A1Z5');

  await clickButton(page, 'Continue');

  await expect(page.getByText('A character is mistyped')).toBeVisible();
  await expect(page.getByLabel('GSTIN')).toHaveValue('33AAAAA0000A1Z5');
});

test('going back a step keeps the text of both steps', async ({ page }) => {
  await clickButton(page, 'Continue');
  await page.getByLabel('Bill prefix').fill('SC');

  await clickButton(page, 'Back');

  await expect(page.getByLabel('Outlet name')).toHaveValue('Sample Cafe');
  await clickButton(page, 'Continue');
  await expect(page.getByLabel('Bill prefix')).toHaveValue('SC');
});

test('a link to the last step opens the first', async ({ page, phone }) => {
  await phone.open('/setup/pin');

  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});

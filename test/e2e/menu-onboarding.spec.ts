import { join } from 'node:path';

import { readMenuFixture } from '@/test/support/menu-factories';
import { matchesReferenceImage } from '@/test/support/slip-images';
import { TEST_TIME } from '@/test/support/test-services';

import { expect, test } from './support/fixtures';
import { enterPin, selectOption } from './support/form-actions';
import { clickButton, getButton, openTab } from './support/page-actions';
import { waitForSlips } from './support/printer-actions';

test('a new owner pastes a 150-line menu and prints a bill with Tamil names that were never typed', async ({
  page,
  phone,
}) => {
  test.slow();
  const priceList = readMenuFixture('price-list.txt');
  expect(priceList).not.toMatch(/[\u0b80-\u0bff]/);

  await phone.openSignedIn({ outlet: 'none' });
  await page.getByLabel('Outlet name').fill('Sample Cafe');
  await page.getByLabel('Address').fill('12 Market Road');
  await clickButton(page, 'Continue');
  await selectOption(page, 'State', 'Tamil Nadu');
  await selectOption(page, 'Print language', 'தமிழ்');
  await clickButton(page, 'Continue');
  await enterPin(page, '24682468');

  await clickButton(page, /Add your menu/);
  await clickButton(page, 'Paste a menu');
  await page.getByLabel('Your price list').fill(priceList);
  await clickButton(page, 'Review');
  await clickButton(page, 'Import 129 items');
  await expect(getButton(page, 'Idly, ₹40')).toBeVisible();

  await openTab(page, 'More');
  await clickButton(page, /^Printer/);
  await clickButton(page, 'Find printer');
  await clickButton(page, /POS-5805/);
  await expect(page.getByRole('radio', { name: /58 mm/ })).toBeChecked();
  await clickButton(page, 'Back');

  await openTab(page, 'Home');
  await clickButton(page, 'New parcel');
  await clickButton(page, 'Idly, ₹40');
  await page.getByRole('searchbox').fill('mutton briyani');
  await clickButton(page, /^Mutton Biriyani/);
  await clickButton(page, /^Half/);
  await clickButton(page, 'Bill');
  await phone.setTime(TEST_TIME);
  await clickButton(page, 'Print');

  // The image shows இட்லி and மட்டன் பிரியாணி (அரை).
  const [slip] = await waitForSlips(page, 1);
  expect(await matchesReferenceImage(slip, join(__dirname, 'references/pasted-menu-bill.png'))).toBe(true);
});

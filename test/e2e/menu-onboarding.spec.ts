import { join } from 'node:path';

import { readMenuFixture } from '@/test/support/menu-factories';
import { matchesReferenceImage } from '@/test/support/slip-images';
import { TEST_TIME } from '@/test/support/test-services';

import { expect, test } from './support/fixtures';
import { enterPin, selectOption } from './support/form-actions';
import { waitForSlips } from './support/printer-actions';

test('a new owner pastes a 150-line menu and prints a bill with Tamil names that were never typed', async ({
  page,
  phone,
}) => {
  test.slow();
  const getButton = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const priceList = readMenuFixture('price-list.txt');
  expect(priceList).not.toMatch(/[\u0b80-\u0bff]/);

  await phone.openSignedIn({ outlet: 'none' });
  await page.getByLabel('Outlet name').fill('Sample Cafe');
  await page.getByLabel('Address').fill('12 Market Road');
  await getButton('Continue').click();
  await selectOption(page, 'State', 'Tamil Nadu');
  await selectOption(page, 'Print language', 'தமிழ்');
  await getButton('Continue').click();
  await enterPin(page, '24682468');

  await getButton(/Add your menu/).click();
  await getButton('Paste a menu').click();
  await page.getByLabel('Your price list').fill(priceList);
  await getButton('Review').click();
  await getButton('Import 129 items').click();
  await expect(getButton('Idly, ₹40')).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(/^Printer/).click();
  await getButton('Find printer').click();
  await getButton(/POS-5805/).click();
  await expect(page.getByRole('radio', { name: /58 mm/ })).toBeChecked();
  await getButton('Back').click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton('New parcel').click();
  await getButton('Idly, ₹40').click();
  await page.getByRole('searchbox').fill('mutton briyani');
  await getButton(/^Mutton Biriyani/).click();
  await getButton(/^Half/).click();
  await getButton('Bill').click();
  await phone.setTime(TEST_TIME);
  await getButton('Print').click();

  // The image shows இட்லி and மட்டன் பிரியாணி (அரை).
  const [slip] = await waitForSlips(page, 1);
  expect(await matchesReferenceImage(slip, join(__dirname, 'references/pasted-menu-bill.png'))).toBe(true);
});

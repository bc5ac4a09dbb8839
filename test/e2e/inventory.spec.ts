import { updateStockItem } from '@/core/inventory/stock-items';
import { createIdliRice, createStock } from '@/test/support/inventory-factories';
import { ITEMS } from '@/test/support/small-outlet';

import { expect, test } from './support/fixtures';
import { clickButton, fillField, getButton } from './support/page-actions';

test('acceptance 10: 10 kg of rice at ₹50 and a purchase of 10 kg at ₹60 average ₹55', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ path: '/more' });
  await clickButton(page, /^Inventory/);
  await clickButton(page, 'Add stock item');
  await fillField(page, 'Name', 'Rice');
  await fillField(page, 'Quantity', '10');
  await fillField(page, 'Cost per kg', '50');
  await clickButton(page, 'Save');
  await clickButton(page, /^Rice ₹50\/kg 10 kg/);

  await clickButton(page, 'Add purchase');
  await fillField(page, 'Quantity', '10');
  await fillField(page, 'Cost per kg', '60');
  await clickButton(page, 'Save');

  await expect(page.getByTestId('average-cost')).toContainText('₹55/kg');
  await expect(page.getByTestId('stock-quantity')).toHaveText('20 kg');
  await page.reload();
  await expect(page.getByTestId('average-cost')).toContainText('₹55/kg');
});

test("a recipe entered from the item form shows the item's food cost and margin", async ({ page, phone }) => {
  await phone.openSignedIn({
    arrange: (context) => createStock(context, 'Rice', 10, 50),
    path: `/menu-item/${ITEMS.idli.id}`,
  });
  await clickButton(page, /^Add recipe/);
  await clickButton(page, 'Add ingredient');
  await page.getByRole('radio', { name: /^Rice/ }).click();
  await fillField(page, 'Rice', '80');
  await expect(page.getByTestId('food-cost')).toContainText('₹4');

  await clickButton(page, 'Save');

  await expect(page.getByText('Food cost ₹4 · Margin 90%')).toBeVisible();
});

test('a sale that takes stock to its low level shows on Home', async ({ page, phone }) => {
  await phone.openSignedIn({
    arrange: (context) =>
      updateStockItem(context, createIdliRice(context), { name: 'Rice', lowStockMilli: 9950 }),
  });
  await clickButton(page, 'New parcel');
  await clickButton(page, 'Idli, ₹40');
  await clickButton(page, /^Cash/);
  await clickButton(page, 'Back');

  await clickButton(page, '1 low on stock');

  await expect(getButton(page, /^Rice .* Low 9.94 kg/)).toBeVisible();
});

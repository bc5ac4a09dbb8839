import { listBillDetails } from '@/core/billing/bill-queries';
import { saveMenuItem } from '@/core/menu/item-commands';
import { createOrder } from '@/test/support/billing-factories';
import { ITEMS, OWNER_PIN } from '@/test/support/small-outlet';

import { expect, test } from './support/fixtures';
import { enterPin } from './support/form-actions';

function getButton(page, name) {
  return page.getByRole('button', { name });
}

function openReview(phone, entries) {
  return phone.openSignedIn({
    arrange: (context) => createOrder(context, entries),
    path: (order) => `/order/review?id=${order.id}`,
  });
}

function listBills(phone) {
  return phone.runQuery(({ database }) => listBillDetails(database, undefined).map(({ bill }) => bill));
}

test('acceptance 2: two idli at 5% GST come to 84', async ({ page, phone }) => {
  await phone.openSignedIn();

  await getButton(page, 'New parcel').click();
  await getButton(page, /^Idli,/).click();
  await getButton(page, /^Idli,/).click();
  await getButton(page, /^Bill$/).click();

  await expect(page.getByRole('group', { name: 'Bill' })).toContainText(
    /Subtotal80\.00.*CGST 2\.5%2\.00SGST 2\.5%2\.00Total₹84$/,
  );
});

test('acceptance 3: three wrong PINs lock the discount for 60 s', async ({ page, phone }) => {
  await openReview(phone, [[ITEMS.idli, 5]]);
  await getButton(page, 'Discount').click();
  await getButton(page, '10%').click();
  await getButton(page, 'Apply').click();

  await enterPin(page, '0000');
  await expect(page.getByText('2 tries left')).toBeVisible();
  await enterPin(page, '0000');
  await expect(page.getByText('1 try left')).toBeVisible();
  await enterPin(page, '0000');

  await expect(page.getByText(/Too many wrong PINs\. Try again in (60|5\d) s/)).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Save ₹210')).toBeVisible();
});

test('acceptance 4: an item with variations opens a picker', async ({ page, phone }) => {
  const createNames = (en) => ({ en, ta: null, hi: null });
  await phone.openSignedIn({
    arrange: (context) =>
      saveMenuItem(context, {
        categoryId: 'tiffin',
        names: createNames('Biryani'),
        pricePaise: null,
        variations: [
          { names: createNames('Half'), pricePaise: 6000 },
          { names: createNames('Full'), pricePaise: 10_000 },
        ],
      }),
  });
  await getButton(page, 'New parcel').click();

  await getButton(page, /^Biryani,/).click();
  await expect(getButton(page, 'Full, ₹100')).toBeVisible();
  await getButton(page, 'Half, ₹60').click();

  await getButton(page, 'View order').click();
  await expect(page.getByRole('group', { name: 'Biryani (Half)' })).toContainText('₹60');
});

test('acceptance 5: a table is occupied from its first line until its bill is saved', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn();
  await getButton(page, 'T1, Free').click();
  await getButton(page, 'Start order').click();
  await getButton(page, /^Idli,/).click();
  await getButton(page, 'Back').click();

  await getButton(page, 'T1, Occupied, ₹42').click();
  await getButton(page, /^Bill$/).click();
  await getButton(page, 'Save ₹42').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'T1, Free')).toBeVisible();
});

test('a three-item cash sale takes five taps from Home and four for the next customer', async ({
  page,
  phone,
}) => {
  const saleTaps = [/^Idli,/, /^Vada,/, /^Tea,/, /^Cash$/];
  await phone.openSignedIn();

  for (const name of ['New parcel', ...saleTaps]) await getButton(page, name).click();
  await expect(page.getByText('Saved INV2627-0001')).toBeVisible();
  for (const name of saleTaps) await getButton(page, name).click();

  await expect(page.getByText('Saved INV2627-0002')).toBeVisible();
  expect(await listBills(phone)).toMatchObject([
    { totalPaise: 7900, tokenNumber: 1 },
    { totalPaise: 7900, tokenNumber: 2 },
  ]);
});

test('a double tap on Save gives one bill and stays on its confirmation', async ({ page, phone }) => {
  await openReview(phone, [[ITEMS.idli, 2]]);

  await getButton(page, 'Save ₹84').dblclick();

  await expect(page.getByText('INV2627-0001', { exact: true })).toBeVisible();
  expect(await listBills(phone)).toHaveLength(1);
});

test('a reload in the middle of an order keeps the order', async ({ page, phone }) => {
  await phone.openSignedIn();
  await getButton(page, 'New parcel').click();
  await getButton(page, /^Idli,/).click();
  await getButton(page, /^Vada,/).click();

  await page.reload();

  await expect(getButton(page, 'View order: 2 items, ₹63')).toBeVisible();
});

test('a bill saved in airplane mode appears on Home', async ({ page, phone }) => {
  await phone.openSignedIn();
  await phone.updateSettings({ isAirplaneMode: true });

  for (const name of ['New parcel', /^Masala Dosa,/, /^UPI$/, 'Back']) await getButton(page, name).click();

  await expect(getButton(page, "Today's sales")).toContainText('₹841 bill');
});

test('a cancelled bill is rebilled under the next number', async ({ page, phone }) => {
  await openReview(phone, [[ITEMS.idli, 2]]);
  await getButton(page, 'Save ₹84').click();
  await phone.open('/orders');

  for (const name of [
    'INV2627-0001',
    'More options',
    'Cancel and rebill',
    'Wrong items',
    /^Cancel and rebill$/,
  ]) {
    await getButton(page, name).click();
  }
  await enterPin(page, OWNER_PIN);
  await getButton(page, /^Vada,/).click();
  await getButton(page, /^Cash$/).click();

  await expect(getButton(page, 'Saved INV2627-0002')).toContainText('₹105');
});

test('a seat pays separately and the rest of the table stays open', async ({ page, phone }) => {
  await phone.openSignedIn();
  for (const name of ['T1, Free', 'Start order', /^Idli,/, /^Masala Dosa,/, 'More options', 'Split bill']) {
    await getButton(page, name).click();
  }

  await page.getByRole('checkbox', { name: 'Seat 4' }).click();
  for (const name of ['Increase Idli', 'Bill separately ₹42', 'Save ₹42', 'Done'])
    await getButton(page, name).click();

  await expect(getButton(page, 'View order: 1 item, ₹84')).toBeVisible();
  expect(await listBills(phone)).toMatchObject([{ seats: [4], totalPaise: 4200 }]);
});

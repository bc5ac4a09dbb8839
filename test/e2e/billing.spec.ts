import { listBillDetails } from '@/core/billing/bill-queries';
import { saveMenuItem } from '@/core/menu/item-commands';
import { createOrder } from '@/test/support/billing-factories';
import { ITEMS, OWNER_PIN } from '@/test/support/small-outlet';

import { expect, test } from './support/fixtures';
import { enterPin } from './support/form-actions';
import { clickButton, clickButtons, getButton } from './support/page-actions';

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

  await clickButton(page, 'New parcel');
  await clickButton(page, /^Idli,/);
  await clickButton(page, /^Idli,/);
  await clickButton(page, 'Bill');

  await expect(page.getByRole('group', { name: 'Bill' })).toContainText(
    /Subtotal80\.00.*CGST 2\.5%2\.00SGST 2\.5%2\.00Total₹84$/,
  );
});

test('acceptance 3: three wrong PINs lock the discount for 60 s', async ({ page, phone }) => {
  await openReview(phone, [[ITEMS.idli, 5]]);
  await clickButton(page, 'Discount');
  await clickButton(page, '10%');
  await clickButton(page, 'Apply');

  await enterPin(page, '0000');
  await expect(page.getByText('2 tries left')).toBeVisible();
  await enterPin(page, '0000');
  await expect(page.getByText('1 try left')).toBeVisible();
  await enterPin(page, '0000');

  await expect(page.getByText(/Too many wrong PINs\. Try again in (60|5\d) s/)).toBeVisible();
  await clickButton(page, 'Close');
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
  await clickButton(page, 'New parcel');

  await clickButton(page, /^Biryani,/);
  await expect(getButton(page, 'Full, ₹100')).toBeVisible();
  await clickButton(page, 'Half, ₹60');

  await clickButton(page, /^View order/);
  await expect(page.getByRole('group', { name: 'Biryani (Half)' })).toContainText('₹60');
});

test('acceptance 5: a table is occupied from its first line until its bill is saved', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn();
  await clickButton(page, 'T1, Free');
  await clickButton(page, 'Start order');
  await clickButton(page, /^Idli,/);
  await clickButton(page, 'Back');

  await clickButton(page, 'T1, Occupied, ₹42');
  await clickButton(page, 'Bill');
  await clickButton(page, 'Save ₹42');
  await clickButton(page, 'Done');

  await expect(getButton(page, 'T1, Free')).toBeVisible();
});

test('a three-item cash sale takes five taps from Home and four for the next customer', async ({
  page,
  phone,
}) => {
  const saleTaps = [/^Idli,/, /^Vada,/, /^Tea,/, 'Cash'];
  await phone.openSignedIn();

  await clickButtons(page, ['New parcel', ...saleTaps]);
  await expect(page.getByText('Saved INV2627-0001')).toBeVisible();
  await clickButtons(page, saleTaps);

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
  await clickButton(page, 'New parcel');
  await clickButton(page, /^Idli,/);
  await clickButton(page, /^Vada,/);

  await page.reload();

  await expect(getButton(page, 'View order: 2 items, ₹63')).toBeVisible();
});

test('a bill saved in airplane mode appears on Home', async ({ page, phone }) => {
  await phone.openSignedIn();
  await phone.updateSettings({ isAirplaneMode: true });

  await clickButtons(page, ['New parcel', /^Masala Dosa,/, 'UPI', 'Back']);

  await expect(getButton(page, /^Today's sales/)).toContainText('₹841 bill');
});

test('a cancelled bill is rebilled under the next number', async ({ page, phone }) => {
  await openReview(phone, [[ITEMS.idli, 2]]);
  await clickButton(page, 'Save ₹84');
  await phone.open('/orders');

  await clickButtons(page, [
    /INV2627-0001/,
    'More options',
    /^Cancel and rebill/,
    'Wrong items',
    'Cancel and rebill',
  ]);
  await enterPin(page, OWNER_PIN);
  await clickButton(page, /^Vada,/);
  await clickButton(page, 'Cash');

  await expect(getButton(page, /^Saved INV2627-0002/)).toContainText('₹105');
});

test('a seat pays separately and the rest of the table stays open', async ({ page, phone }) => {
  await phone.openSignedIn();
  await clickButtons(page, [
    'T1, Free',
    'Start order',
    /^Idli,/,
    /^Masala Dosa,/,
    'More options',
    'Split bill',
  ]);

  await page.getByRole('checkbox', { name: 'Seat 4' }).click();
  await clickButtons(page, ['Increase Idli', 'Bill separately ₹42', 'Save ₹42', 'Done']);

  await expect(getButton(page, 'View order: 1 item, ₹84')).toBeVisible();
  expect(await listBills(phone)).toMatchObject([{ seats: [4], totalPaise: 4200 }]);
});

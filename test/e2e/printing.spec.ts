import { join } from 'node:path';

import { setCustomer } from '@/core/orders/edit-order';
import { getSlipText } from '@/dev/printer/decode-escpos';
import { createBill, createOrder } from '@/test/support/billing-factories';
import { pairFakePrinter } from '@/test/support/pair-fake-printer';
import { matchesReferenceImage } from '@/test/support/slip-images';
import { ITEMS } from '@/test/support/small-outlet';
import { listBillNumbers } from '@/test/support/sync-phone';
import { TEST_TIME } from '@/test/support/test-services';

import { expect, test } from './support/fixtures';
import { clickButton, getButton } from './support/page-actions';
import { updatePrinter, waitForSlips } from './support/printer-actions';

function openBillReview(phone, arrangeOrder) {
  return phone.openSignedIn({
    arrange(context) {
      const order = createOrder(context, [[ITEMS.idli, 2]]);
      arrangeOrder(context, order);
      return order;
    },
    path: (order) => `/order/review?id=${order.id}`,
  });
}

test('acceptance 7: a Tamil bill reaches a paired 58 mm printer as a readable raster image', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ path: '/more/printer' });
  await clickButton(page, 'Find printer');
  await clickButton(page, /POS-5805/);
  await expect(page.getByRole('radio', { name: /58 mm/ })).toBeChecked();
  await clickButton(page, /Print language/);
  await page.getByRole('radio', { name: /தமிழ்/ }).click();
  await expect(getButton(page, /Print language/)).toContainText('தமிழ்');

  await phone.open('/');
  await clickButton(page, 'New parcel');
  await clickButton(page, 'Idli, ₹40');
  await clickButton(page, 'Masala Dosa, ₹80');
  await clickButton(page, 'Bill');
  await phone.setTime(TEST_TIME);
  await clickButton(page, 'Print');

  const [slip] = await waitForSlips(page, 1);
  expect(await matchesReferenceImage(slip, join(__dirname, 'references/tamil-bill.png'))).toBe(true);
});

test('acceptance 8: with the printer off, Print shows "Printer not connected" and the bill stays saved', async ({
  page,
  phone,
}) => {
  await openBillReview(phone, (context) => pairFakePrinter(context));
  await updatePrinter(page, { isOn: false });

  await clickButton(page, 'Print');

  await expect(page.getByText('Printer not connected')).toBeVisible();
  await updatePrinter(page, { isOn: true });
  expect(await phone.runQuery(listBillNumbers)).toEqual(['INV2627-0001']);
  await clickButton(page, 'Retry');
  expect(getSlipText((await waitForSlips(page, 1))[0])).toContain('INV2627-0001');
});

test("acceptance 9: Send on WhatsApp opens the chat of the parcel's number with the bill text", async ({
  page,
  phone,
}) => {
  await openBillReview(phone, (context, order) =>
    setCustomer(context, order.id, { customerPhone: '9876543210' }),
  );

  await clickButton(page, 'Send on WhatsApp');

  await expect.poll(() => phone.getOpenedUrls()).toHaveLength(1);
  const url = new URL((await phone.getOpenedUrls())[0]);
  expect(url.origin + url.pathname).toBe('https://wa.me/919876543210');
  expect(url.searchParams.get('text')).toMatch(
    /Sample Bhavan[^]*INV2627-0001[^]*Idli\s+2 × 40.00 = 80.00[^]*Total: ₹84.00/,
  );
  expect(await phone.runQuery(listBillNumbers)).toEqual(['INV2627-0001']);
});

test('with no printer paired, Print saves the bill and offers to set one up', async ({ page, phone }) => {
  await openBillReview(phone, () => undefined);

  await clickButton(page, 'Print');
  await clickButton(page, 'Set up printer');

  await expect(getButton(page, 'Find printer')).toBeVisible();
  expect(await phone.runQuery(listBillNumbers)).toEqual(['INV2627-0001']);
});

test('one-tap payments print, and the next order is taken while the printer is busy', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ arrange: (context) => pairFakePrinter(context) });
  await updatePrinter(page, { isStalled: true });
  await clickButton(page, 'New parcel');

  await clickButton(page, 'Idli, ₹40');
  await clickButton(page, /^Cash/);
  await clickButton(page, 'Tea, ₹15');
  await clickButton(page, /^UPI/);
  await updatePrinter(page, { isStalled: false });

  expect((await waitForSlips(page, 2)).map(getSlipText)).toEqual([
    expect.stringContaining('Idli'),
    expect.stringContaining('Tea'),
  ]);
});

test('a KOT that failed waits in Unprinted after a restart and prints on Retry', async ({ page, phone }) => {
  await phone.openSignedIn({ arrange: (context) => pairFakePrinter(context) });
  await updatePrinter(page, { isOn: false });
  await clickButton(page, /^T1/);
  await clickButton(page, /^Start/);
  await clickButton(page, 'Vada, ₹20');
  await clickButton(page, /^Send KOT/);
  await expect(page.getByText('Printer not connected')).toBeVisible();

  await phone.open('/');
  await clickButton(page, '1 unprinted');
  await clickButton(page, 'Retry');

  expect(getSlipText((await waitForSlips(page, 1))[0])).toMatch(/Table T1[^]*1 Vada/);
  await expect(page.getByText('Nothing left to print')).toBeVisible();
});

test('only the second copy of a closed bill is a duplicate', async ({ page, phone }) => {
  await phone.openSignedIn({
    arrange(context) {
      pairFakePrinter(context);
      return createBill(context, [[ITEMS.idli, 2]]);
    },
    path: (bill) => `/bill/${bill.id}`,
  });

  await clickButton(page, 'Print');
  await waitForSlips(page, 1);
  await getButton(page, 'Reprint').click({ delay: 500 });

  const slipTexts = (await waitForSlips(page, 2)).map(getSlipText);
  expect(slipTexts.map((text) => text.includes('(Duplicate)'))).toEqual([false, true]);
});

test("the preview's tools show the printed paper", async ({ page, phone }) => {
  await phone.openSignedIn({ arrange: (context) => pairFakePrinter(context), path: '/more/printer' });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/more/printer?tools');

  await clickButton(page.frameLocator('iframe'), 'Print test page');

  await expect(page.getByRole('img', { name: 'Printed slip' })).toHaveJSProperty('naturalWidth', 384, {
    timeout: 60_000,
  });
});

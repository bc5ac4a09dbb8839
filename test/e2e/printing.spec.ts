import { join } from 'node:path';

import { bills } from '@/core/billing/bill-tables';
import { setCustomer } from '@/core/orders/edit-order';
import { getSlipText } from '@/dev/printer/decode-escpos';
import { createBill, createOrder } from '@/test/support/billing-factories';
import { pairFakePrinter } from '@/test/support/pair-fake-printer';
import { matchesReferenceImage } from '@/test/support/slip-images';
import { ITEMS } from '@/test/support/small-outlet';
import { TEST_TIME } from '@/test/support/test-services';

import { expect, test } from './support/fixtures';
import { updatePrinter, waitForSlips } from './support/printer-actions';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

function listBillNumbers(phone) {
  return phone.runQuery(({ database }) =>
    database.orm
      .select()
      .from(bills)
      .all()
      .map((bill) => bill.billNumber),
  );
}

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
  await getButton(page, 'Find printer').click();
  await getButton(page, /POS-5805/).click();
  await expect(page.getByRole('radio', { name: /58 mm/ })).toBeChecked();
  await getButton(page, /Print language/).click();
  await page.getByRole('radio', { name: /தமிழ்/ }).click();
  await expect(getButton(page, /Print language/)).toContainText('தமிழ்');

  await phone.open('/');
  await getButton(page, 'New parcel').click();
  await getButton(page, 'Idli, ₹40').click();
  await getButton(page, 'Masala Dosa, ₹80').click();
  await getButton(page, 'Bill').click();
  await phone.setTime(TEST_TIME);
  await getButton(page, 'Print').click();

  const [slip] = await waitForSlips(page, 1);
  expect(await matchesReferenceImage(slip, join(__dirname, 'references/tamil-bill.png'))).toBe(true);
});

test('acceptance 8: with the printer off, Print shows "Printer not connected" and the bill stays saved', async ({
  page,
  phone,
}) => {
  await openBillReview(phone, (context) => pairFakePrinter(context));
  await updatePrinter(page, { isOn: false });

  await getButton(page, 'Print').click();

  await expect(page.getByText('Printer not connected')).toBeVisible();
  await updatePrinter(page, { isOn: true });
  expect(await listBillNumbers(phone)).toEqual(['INV2627-0001']);
  await getButton(page, 'Retry').click();
  expect(getSlipText((await waitForSlips(page, 1))[0])).toContain('INV2627-0001');
});

test("acceptance 9: Send on WhatsApp opens the chat of the parcel's number with the bill text", async ({
  page,
  phone,
}) => {
  await openBillReview(phone, (context, order) =>
    setCustomer(context, order.id, { customerPhone: '9876543210' }),
  );

  await getButton(page, 'Send on WhatsApp').click();

  await expect.poll(() => phone.getOpenedUrls()).toHaveLength(1);
  const url = new URL((await phone.getOpenedUrls())[0]);
  expect(url.origin + url.pathname).toBe('https://wa.me/919876543210');
  expect(url.searchParams.get('text')).toMatch(
    /Sample Bhavan[^]*INV2627-0001[^]*Idli\s+2 × 40.00 = 80.00[^]*Total: ₹84.00/,
  );
  expect(await listBillNumbers(phone)).toEqual(['INV2627-0001']);
});

test('with no printer paired, Print saves the bill and offers to set one up', async ({ page, phone }) => {
  await openBillReview(phone, () => undefined);

  await getButton(page, 'Print').click();
  await getButton(page, 'Set up printer').click();

  await expect(getButton(page, 'Find printer')).toBeVisible();
  expect(await listBillNumbers(phone)).toEqual(['INV2627-0001']);
});

test('one-tap payments print, and the next order is taken while the printer is busy', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ arrange: (context) => pairFakePrinter(context) });
  await updatePrinter(page, { isStalled: true });
  await getButton(page, 'New parcel').click();

  await getButton(page, 'Idli, ₹40').click();
  await getButton(page, /^Cash/).click();
  await getButton(page, 'Tea, ₹15').click();
  await getButton(page, /^UPI/).click();
  await updatePrinter(page, { isStalled: false });

  expect((await waitForSlips(page, 2)).map(getSlipText)).toEqual([
    expect.stringContaining('Idli'),
    expect.stringContaining('Tea'),
  ]);
});

test('a KOT that failed waits in Unprinted after a restart and prints on Retry', async ({ page, phone }) => {
  await phone.openSignedIn({ arrange: (context) => pairFakePrinter(context) });
  await updatePrinter(page, { isOn: false });
  await getButton(page, /^T1/).click();
  await getButton(page, /^Start/).click();
  await getButton(page, 'Vada, ₹20').click();
  await getButton(page, /^Send KOT/).click();
  await expect(page.getByText('Printer not connected')).toBeVisible();

  await phone.open('/');
  await getButton(page, '1 unprinted').click();
  await getButton(page, 'Retry').click();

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

  await getButton(page, 'Reprint').click();
  await waitForSlips(page, 1);
  await getButton(page, 'Reprint').click({ delay: 500 });

  const slipTexts = (await waitForSlips(page, 2)).map(getSlipText);
  expect(slipTexts.map((text) => text.includes('(Duplicate)'))).toEqual([false, true]);
});

test("the preview's tools show the printed paper", async ({ page, phone }) => {
  await phone.openSignedIn({ arrange: (context) => pairFakePrinter(context), path: '/more/printer' });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/more/printer?tools');

  await getButton(page.frameLocator('iframe'), 'Print test page').click();

  await expect(page.getByRole('img', { name: 'Printed slip' })).toHaveJSProperty('naturalWidth', 384, {
    timeout: 60_000,
  });
});

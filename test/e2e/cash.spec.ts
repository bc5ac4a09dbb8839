import { updateOutlet } from '@/core/outlet/outlet';
import { createBill } from '@/test/support/billing-factories';
import { pairFakePrinter } from '@/test/support/pair-fake-printer';
import { ITEMS, OWNER_PIN } from '@/test/support/small-outlet';

import { expect, test } from './support/fixtures';
import { enterPin } from './support/form-actions';
import { waitForSlips } from './support/printer-actions';

test('an owner closes a day that runs past midnight, shares the slip and finds it in Reports', async ({
  page,
  phone,
}) => {
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).last().click();
  const fillField = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  await phone.openSignedIn({
    path: '/reports',
    arrange(context) {
      updateOutlet(context, { dayEndMinute: 4 * 60 });
      pairFakePrinter(context);
      context.services.clock.setTime('2026-10-14T23:50:00+05:30');
      createBill(context, [[ITEMS.idli, 2]]);
      context.services.clock.setTime('2026-10-15T00:20:00+05:30');
      createBill(context, [[ITEMS.idli, 1]]);
    },
  });
  await phone.advanceTime(11.5 * 60 * 60_000);

  await page.getByRole('button', { name: 'Cash drawer' }).click();
  await pressButton('Add opening cash');
  await fillField('Amount', '2,000');
  await pressButton('Save');
  await pressButton('Cash out');
  await fillField('Amount', '500');
  await pressButton('Milk');
  await pressButton('Save');
  await enterPin(page, OWNER_PIN);
  await expect(page.getByTestId('expected-cash')).toContainText('₹1,626');

  await pressButton('Close the day');
  await fillField('₹500', '3');
  await fillField('₹100', '1');
  await pressButton('Close the day');
  await expect(page.getByTestId('receipt')).toContainText('Day closing: 14 Oct 2026');
  await expect(page.getByTestId('receipt')).toContainText('Short by26.00');

  await pressButton('Count again');
  await fillField('₹2', '13');
  await pressButton('Save new count');
  await expect(page.getByTestId('receipt')).toContainText('Difference0.00');

  await pressButton('Print');
  expect(JSON.stringify(await waitForSlips(page, 1))).toMatch(/Expected cash +1,626\.00/);
  await pressButton('Send on WhatsApp');
  await expect
    .poll(async () => (await phone.getOpenedUrls()).map(decodeURIComponent))
    .toEqual([expect.stringContaining('*Sales (2 bills): 126.00*')]);

  await pressButton('Back');
  await pressButton('Back');
  await page.getByRole('button', { name: /14 Oct 2026.*Tallied/ }).click();
  await expect(page.getByTestId('receipt')).toContainText('Counted cash1,626.00');
});

import { updateOutlet } from '@/core/outlet/outlet';
import { createBill } from '@/test/support/billing-factories';
import { pairFakePrinter } from '@/test/support/pair-fake-printer';
import { ITEMS, OWNER_PIN } from '@/test/support/small-outlet';

import { expect, test } from './support/fixtures';
import { enterPin } from './support/form-actions';
import { clickButton, fillField } from './support/page-actions';
import { waitForSlips } from './support/printer-actions';

test('an owner closes a day that runs past midnight, shares the slip and finds it in Reports', async ({
  page,
  phone,
}) => {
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

  await clickButton(page, /^Cash drawer/);
  await clickButton(page, 'Add opening cash');
  await fillField(page, 'Amount', '2,000');
  await clickButton(page, 'Save');
  await clickButton(page, 'Cash out');
  await fillField(page, 'Amount', '500');
  await clickButton(page, 'Milk');
  await clickButton(page, 'Save');
  await enterPin(page, OWNER_PIN);
  await expect(page.getByTestId('expected-cash')).toContainText('₹1,626');

  await clickButton(page, 'Close the day');
  await fillField(page, '₹500', '3');
  await fillField(page, '₹100', '1');
  await clickButton(page, 'Close the day');
  await expect(page.getByTestId('receipt')).toContainText('Day closing: 14 Oct 2026');
  await expect(page.getByTestId('receipt')).toContainText('Short by26.00');

  await clickButton(page, 'Count again');
  await fillField(page, '₹2', '13');
  await clickButton(page, 'Save new count');
  await expect(page.getByTestId('receipt')).toContainText('Difference0.00');

  await clickButton(page, 'Print');
  expect(JSON.stringify(await waitForSlips(page, 1))).toMatch(/Expected cash +1,626\.00/);
  await clickButton(page, 'Send on WhatsApp');
  await expect
    .poll(async () => (await phone.getOpenedUrls()).map(decodeURIComponent))
    .toEqual([expect.stringContaining('*Sales (2 bills): 126.00*')]);

  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await clickButton(page, /14 Oct 2026.*Tallied/);
  await expect(page.getByTestId('receipt')).toContainText('Counted cash1,626.00');
});

import { saveBill } from '@/core/billing/save-bill';
import { verifyOwnerPin } from '@/core/pin/owner-pin';
import { occupyFirstTable } from '@/test/support/settings-factories';
import { OWNER_PIN } from '@/test/support/small-outlet';

import { expect, test } from './support/fixtures';
import { enterPin } from './support/form-actions';
import { clickButton, getButton, openTab } from './support/page-actions';

test('Forgot PIN verifies a code from the server, sets the PIN and tells Home', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/more' });
  await page.getByRole('switch', { name: 'Lock with PIN' }).click();
  await clickButton(page, 'Forgot PIN?');
  await clickButton(page, 'Send code');
  await page.getByRole('textbox').waitFor({ state: 'attached' });
  await page.getByRole('textbox').fill(await phone.getSignInCode());

  await enterPin(page, '24682468');

  await expect(page.getByText('New PIN saved')).toBeVisible();
  expect(await phone.runQuery((context) => verifyOwnerPin(context, '2468'))).toEqual({ status: 'correct' });
  await openTab(page, 'Home');
  await expect(page.getByText('The owner PIN was reset')).toBeVisible();
});

test('Forgot PIN offers no new PIN after a wrong code', async ({ page, phone }) => {
  phone.allowNetworkErrors();
  await phone.openSignedIn({ path: '/more/forgot-pin' });
  await clickButton(page, 'Send code');
  await page.getByRole('textbox').waitFor({ state: 'attached' });

  await page.getByRole('textbox').fill((await phone.getSignInCode()) === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toContainText('code');
  await expect(page.getByText('Choose a 4-digit PIN')).toBeHidden();
});

test('the lock outlasts a restart with a later clock', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/more/outlet' });
  await enterPin(page, '000000000000');
  await expect(page.getByText('Too many wrong PINs')).toBeVisible();

  await phone.setTime('2026-10-15T13:00:00+05:30');
  await page.reload();

  await expect(page.getByText('Too many wrong PINs')).toBeVisible();
  await phone.advanceTime(60_000);
  await enterPin(page, OWNER_PIN);
  await expect(page.getByLabel('Outlet name')).toBeVisible();
});

test('the PIN sheet opens over another sheet, which keeps its text when the PIN is declined', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({
    arrange: (context) => saveBill(context, occupyFirstTable(context).order.id, { mode: 'cash' }),
    path: (bill) => `/bill/${bill.id}`,
  });
  const cancelButton = getButton(page, 'Cancel bill');
  await clickButton(page, 'More options');
  await cancelButton.click();
  await page.getByLabel('Reason').fill('Wrong table');
  await cancelButton.click();
  await expect(page.getByText('Enter the owner PIN')).toBeVisible();

  await getButton(page, 'Close').last().click();

  await expect(page.getByText('Enter the owner PIN')).toBeHidden();
  await expect(page.getByLabel('Reason')).toHaveValue('Wrong table');
  // useCommand ignores a tap within 400 ms of the previous call as a double tap.
  await page.waitForTimeout(500);
  await cancelButton.click();
  await enterPin(page, OWNER_PIN);
  await expect(page.getByText('INV2627-0001 cancelled')).toBeVisible();
});

import type { Page } from '@playwright/test';

import { OWNER_PIN } from '@/test/support/small-outlet';
import { dumpDatabase, saveBills } from '@/test/support/sync-phone';

import { expect, test } from './support/fixtures';
import { enterPin } from './support/form-actions';
import { clickButton, getButton, openTab } from './support/page-actions';
import { createPhoneNumber } from './support/server-account';
import { expectHome, expectSetup, submitSignIn } from './support/sign-in-actions';

const BILL_NUMBERS = ['INV2627-0001', 'INV2627-0002', 'INV2627-0003'];

async function confirmSignOut(page: Page, buttonName: string) {
  await clickButton(page, buttonName);
  await clickButton(page, 'Sign out');
  await enterPin(page, OWNER_PIN);
}

async function submitDeletion(page: Page) {
  await clickButton(page, 'Delete my account');
  await enterPin(page, OWNER_PIN);
  await page.getByLabel('Type DELETE').fill('DELETE');
  await clickButton(page, 'Delete everything');
}

function getStoredKeys(page: Page) {
  return page.evaluate(() => {
    const { base64Files, secureItems } = window.raseedPreview.exportPhoneStorage();
    return [...Object.keys(base64Files), ...Object.keys(secureItems)];
  });
}

test('acceptance 6: three offline bills are numbered consecutively, backed up and restored', async ({
  page,
  phone,
  secondPhone,
}) => {
  await phone.openSignedIn();
  await phone.updateSettings({ isAirplaneMode: true });
  await clickButton(page, 'New parcel');
  for (const billNumber of BILL_NUMBERS) {
    await clickButton(page, 'Idli, ₹40');
    await clickButton(page, 'Cash');
    await expect(page.getByText(`Saved ${billNumber}`)).toBeVisible();
  }
  await clickButton(page, 'Back');
  await clickButton(page, /^Backup pending/);
  await expect(page.getByText(/changes are only on this phone/)).toBeVisible();

  await phone.updateSettings({ isAirplaneMode: false });
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await secondPhone.open();
  await submitSignIn(secondPhone);
  await openTab(secondPhone.page, 'Orders');
  await secondPhone.page.getByRole('radio', { name: /^Closed/ }).click();

  for (const billNumber of BILL_NUMBERS) await expect(secondPhone.page.getByText(billNumber)).toBeVisible();
  const readTables = ({ database }) => dumpDatabase(database);
  expect(await secondPhone.runQuery(readTables)).toEqual(await phone.runQuery(readTables));
});

test('acceptance 12: deleting the account returns to Sign-in, and the number starts again with Setup', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ path: '/more/backup', arrange: (context) => saveBills(context, 2) });
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await phone.open('/more/delete-account');

  await submitDeletion(page);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect(await getStoredKeys(page)).toEqual([]);
  await submitSignIn(phone);
  await expectSetup(page);
  expect(Object.values(await phone.runQuery(({ database }) => dumpDatabase(database))).flat()).toEqual([]);
});

test('a deletion whose response is lost completes by itself', async ({ page, phone }) => {
  phone.allowNetworkErrors();
  await phone.openSignedIn({ path: '/more/delete-account' });
  await page.route('**/account', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await submitDeletion(page);

  await expect(page.getByText('Sign in to start billing')).toBeVisible();
  await expect.poll(() => getStoredKeys(page)).toEqual([]);
});

test('signing out offline warns about pending bills and keeps them', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/more/backup' });
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.runCommand((context) => saveBills(context, 1));
  await clickButton(page, 'Sign out of this phone');
  await expect(page.getByText(/changes are not backed up/)).toBeVisible();
  await clickButton(page, 'Sign out');
  await enterPin(page, OWNER_PIN);
  await expect(page.getByText('Sign in to start billing')).toBeVisible();

  await phone.updateSettings({ isAirplaneMode: false });
  await submitSignIn(phone);

  await expectHome(page);
  await expect(page.getByText('1 bill · ₹42 average')).toBeVisible();
});

test.describe('a phone that another phone signs out', () => {
  test.beforeEach(async ({ page, phone, secondPhone }) => {
    phone.allowNetworkErrors();
    await phone.openSignedIn({ path: '/more/backup' });
    await expect(page.getByText('Everything is backed up')).toBeVisible();
    await secondPhone.open();
    await submitSignIn(secondPhone);
    await expectHome(secondPhone.page);
    await secondPhone.open('/more/backup');
    await confirmSignOut(secondPhone.page, 'Sign out Test phone');
    await expect(secondPhone.page.getByText('Test phone is signed out')).toBeVisible();
    await phone.runCommand((context) => saveBills(context, 1));
    await clickButton(page, 'Sign in again');
  });

  test('backs up its bills after signing in again', async ({ page, phone }) => {
    await submitSignIn(phone);

    await expect(page.getByText('Everything is backed up')).toBeVisible();
    await expect(getButton(page, 'Sign in again')).toBeHidden();
  });

  test('gives another number an empty account', async ({ page, phone }) => {
    phone.phoneNumber = createPhoneNumber();

    await submitSignIn(phone);

    await expectSetup(page);
    expect(await phone.runQuery(({ database }) => dumpDatabase(database).bills)).toEqual([]);
  });
});

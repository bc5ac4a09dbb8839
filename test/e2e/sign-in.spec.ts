import { expect, test } from './support/fixtures';
import { clickButton } from './support/page-actions';
import { registerDevice } from './support/server-account';
import { expectHome, expectSetup, submitSignIn } from './support/sign-in-actions';

test('acceptance 1: a number and its code open Setup with all fields empty', async ({ page, phone }) => {
  await phone.open();

  await submitSignIn(phone);

  await expectSetup(page);
  const fields = await page.getByRole('textbox').all();
  expect(fields.length).toBeGreaterThan(1);
  for (const field of fields) await expect(field).toHaveValue('');
});

test('an account whose Setup was abandoned opens Setup again', async ({ page, phone }) => {
  await registerDevice(phone.phoneNumber);
  await phone.open();

  await submitSignIn(phone);

  await expectSetup(page);
});

test('a failed restore offers Retry, also after a restart, and never Setup', async ({
  page,
  phone,
  secondPhone,
}) => {
  secondPhone.allowNetworkErrors();
  await phone.openSignedIn({ path: '/more/backup' });
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await secondPhone.page.route('**/sync/pull*', (route) => route.abort());
  await secondPhone.open();
  await submitSignIn(secondPhone);
  await expect(secondPhone.page.getByText('The restore did not finish')).toBeVisible();

  await secondPhone.open('/setup');
  await clickButton(secondPhone.page, 'Retry');
  await expect(secondPhone.page.getByText('The restore did not finish')).toBeVisible();
  await secondPhone.page.unrouteAll();

  // The retry delay doubles with each failure, and a slow machine has had more of them by now.
  await expectHome(secondPhone.page, 60_000);
});

for (const path of ['/menu', '/more/backup', '/restore', '/verify-code']) {
  test(`a link to ${path} opens Sign-in when nobody is signed in`, async ({ page, phone }) => {
    await phone.open(path);

    await expect(page.getByText('Sign in to start billing')).toBeVisible();
  });
}

test('a link to Backup opens Setup while there is no outlet', async ({ page, phone }) => {
  await phone.openSignedIn({ outlet: 'none', path: '/more/backup' });

  await expectSetup(page);
});

for (const path of ['/sign-in', '/restore', '/setup']) {
  test(`a link to ${path} opens Home for a signed-in outlet`, async ({ page, phone }) => {
    await phone.openSignedIn({ path });

    await expectHome(page);
  });
}

test('the app opens at the same screen while the server never answers', async ({ page, phone }) => {
  await page.route('**/sync/*', () => {});
  await phone.openSignedIn({ path: '/more/privacy' });

  await page.reload();

  await expect(page.getByText('Raseed does not sell your data')).toBeVisible();
});

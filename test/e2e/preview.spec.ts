import { getOutlet, updateOutlet } from '@/core/outlet/outlet';
import { getDatabaseFileName } from '@/core/session/account-database';

import { expect, test } from './support/fixtures';
import { clickButton } from './support/page-actions';

test('keeps a commit that directly precedes a reload', async ({ page, phone }) => {
  await phone.openSignedIn();

  await page.evaluate(async (fileName) => {
    const connection = await window.raseedPreview.services.databaseFiles.openFile(fileName);
    for (const sql of ['BEGIN', "UPDATE outlets SET name = 'Renamed'", 'COMMIT']) connection.executeSql(sql);
  }, getDatabaseFileName(phone.phoneNumber));
  await phone.open();

  expect(await phone.runQuery(({ database }) => getOutlet(database).name)).toBe('Renamed');
});

test('starts the app on the result of a command that ran in Node', async ({ phone }) => {
  await phone.openSignedIn({ outlet: 'demo' });

  await phone.runCommand((context) => updateOutlet(context, { name: 'Renamed' }));

  expect(await phone.runQuery(({ database }) => getOutlet(database).name)).toBe('Renamed');
});

test('shows the code that the server sent in the tools panel', async ({ page, phone }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?tools');
  const app = page.frameLocator('iframe');
  await app.getByLabel('Mobile number').fill(phone.phoneNumber);
  await clickButton(app, 'Send code');
  await app.getByLabel('6-digit code').waitFor({ state: 'attached' });

  await clickButton(page, 'Show the last code');

  await expect(page.getByText(`${phone.phoneNumber} received ${await phone.getSignInCode()}`)).toBeVisible();
});

test('keeps the row size of a covered list, as a phone does', async ({ page, phone }) => {
  await phone.openSignedIn({ outlet: 'demo', path: '/order?id=new-order' });
  const tile = page.locator('[aria-label^="Idli, "]');
  await tile.click();
  const tileHeight = await tile.evaluate((element) => element.clientHeight);

  await clickButton(page, 'Bill');
  await page.getByRole('radiogroup').waitFor();

  expect(await tile.evaluate((element) => element.clientHeight)).toBe(tileHeight);
});

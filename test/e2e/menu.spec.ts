import ExcelJS from 'exceljs';

import { XLSX_MIME_TYPE } from '@/core/export/workbook';
import { listActiveCategories } from '@/core/menu/menu-queries';

import { expect, test } from './support/fixtures';
import { clickButton, getButton } from './support/page-actions';

async function chooseMenuOption(page, name) {
  await clickButton(page, 'Menu options');
  await clickButton(page, name);
}

test('an added item appears on the list, and leaves it when archived', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/menu' });
  await clickButton(page, 'Add item');
  await page.getByLabel('Item name').fill('Pongal');
  await page.getByLabel('Price').fill('60');
  await clickButton(page, 'Save');

  await clickButton(page, 'Pongal, ₹60');
  await clickButton(page, /Archive item/);

  await expect(getButton(page, 'Idli, ₹40')).toBeVisible();
  await expect(getButton(page, 'Pongal, ₹60')).toBeHidden();
});

test('leaving an edited item asks before discarding', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/menu' });
  await clickButton(page, 'Idli, ₹40');
  await page.getByLabel('Price').fill('45');

  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Price')).toHaveValue('45');
});

test('dragging a category saves its new position', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/menu-reorder' });
  const { x, y } = await page.getByText('Tiffin', { exact: true }).boundingBox();

  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(x + 10, y + 90, { steps: 12 });
  await page.mouse.up();

  await expect(getButton(page, 'Move Drinks up')).toBeDisabled();
  const categories = await phone.runQuery(({ database }) => listActiveCategories(database));
  expect(categories.map(({ names }) => names.en)).toEqual(['Drinks', 'Tiffin']);
});

test('an unread line is corrected in the review and then imported', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/menu' });
  await chooseMenuOption(page, /Paste a menu/);
  await page.getByLabel('Your price list').fill('Tiffin\nPongal 60\nGobi 65');
  await clickButton(page, 'Review');

  await clickButton(page, 'Fix line 3');
  await page.getByRole('textbox', { name: 'Line 3' }).fill('Gobi 65 ₹120');
  await clickButton(page, 'Done');
  await clickButton(page, 'Import 2 items');

  await expect(getButton(page, 'Gobi 65, ₹120')).toBeVisible();
});

test('going back from the review keeps the pasted text', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/menu-import/paste' });
  await page.getByLabel('Your price list').fill('Pongal 60');
  await clickButton(page, 'Review');

  await clickButton(page, 'Back');

  await expect(page.getByLabel('Your price list')).toHaveValue('Pongal 60');
});

test('a price edited in the exported workbook is the only change that its import makes', async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ path: '/menu' });
  await chooseMenuOption(page, /Export to Excel/);
  await expect.poll(async () => (await phone.getSharedFiles()).length).toBe(1);
  const [{ bytes }] = await phone.getSharedFiles();
  const workbook = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
  workbook.worksheets[0].getCell('D2').value = 45;
  const buffer = Buffer.from(await workbook.xlsx.writeBuffer());

  await chooseMenuOption(page, /Import a file/);
  await phone.pickFile(() => clickButton(page, 'Choose a file'), {
    name: 'menu.xlsx',
    mimeType: XLSX_MIME_TYPE,
    buffer,
  });
  await expect(page.getByText('Was ₹40')).toBeVisible();
  await clickButton(page, 'Import 1 item');

  await expect(getButton(page, 'Idli, ₹45')).toBeVisible();
});

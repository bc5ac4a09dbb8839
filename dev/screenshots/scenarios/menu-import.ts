import { readMenuFixture } from '@/test/support/menu-factories';

import { defineScenario } from '../scenario';

const UNCLEAR_LINES = '*Specials*\nChicken 65\nFish Biryani 140/220\n\n';

function createCsvFile(text: string): { name: string; mimeType: string; buffer: Buffer } {
  return { name: 'menu-2026.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

defineScenario('menu paste', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/menu-import/paste' });
  const field = page.getByLabel(t('menuImport:paste.field'));
  await field.waitFor();
  await capture('paste-empty');
  await field.fill(UNCLEAR_LINES + readMenuFixture('price-list.txt'));
  await capture('paste-filled');
  await page.getByRole('button', { name: t('menuImport:paste.review') }).click();
  await capture('paste-review');
  await page.getByRole('button', { name: t('menuImport:review.fixLine', { lineNumber: 2 }) }).click();
  await capture('paste-fix-line');
});

defineScenario('menu file', async ({ page, phone, t, capture }) => {
  const chooseFile = (text: string): Promise<void> =>
    phone.pickFile(
      () => page.getByRole('button', { name: t('menuImport:file.choose') }).click(),
      createCsvFile(text),
    );

  await phone.openSignedIn({ path: '/menu-import/file' });
  await page.getByText(t('menuImport:file.help')).waitFor();
  await capture('file');
  await chooseFile('Idli,40');
  await page.getByRole('alert').waitFor();
  await capture('file-refused');
  await chooseFile(readMenuFixture('menu.csv'));
  await page.getByText(t('menuImport:review.title')).waitFor();
  await capture('file-review');
  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await chooseFile('Item,Price\nIdli,40');
  await page.getByText(t('menuImport:review.upToDateTitle')).waitFor();
  await capture('file-up-to-date');
  await page.getByRole('button', { name: t('menuImport:file.chooseAnother') }).click();
  await chooseFile('Item,Price,GST %\nPongal,sixty,5\nVada,20,7');
  await page.getByText(t('menuImport:review.notRead')).waitFor();
  await capture('file-errors');
});

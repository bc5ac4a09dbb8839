import { EXAMPLE_GSTIN } from '@/core/outlet/gstin';
import { enterPin, selectOption } from '@/test/e2e/support/form-actions';
import { createLogoFile } from '@/test/support/sample-logo';

import { defineScenario } from '../scenario';

defineScenario('setup', async ({ page, phone, t, capture }) => {
  const continueButton = page.getByRole('button', { name: t('common:actions.continue') });
  await phone.openSignedIn({ outlet: 'none' });
  await continueButton.waitFor();
  await capture('outlet-empty');

  await page.getByLabel(t('settings:fields.fssaiNumber')).fill('12345');
  await continueButton.click();
  await capture('outlet-errors');

  await page.getByLabel(t('settings:fields.name')).fill('Sample Bhavan');
  await page.getByLabel(t('settings:fields.address')).fill('12 Market Road\nMadurai 625001');
  await page.getByLabel(t('settings:fields.fssaiNumber')).fill('');
  await phone.pickFile(
    () => page.getByRole('button', { name: t('settings:logo.add') }).click(),
    createLogoFile(),
  );
  await capture('outlet-filled');

  await continueButton.click();
  await page.getByLabel(t('settings:fields.gstin')).waitFor();
  await capture('tax-empty');

  await page.getByRole('button', { name: t('settings:fields.state') }).click();
  await capture('state-picker');
  await page.getByRole('button', { name: t('common:actions.close') }).click();

  await page.getByLabel(t('settings:fields.gstin')).fill('33AAAAA0000A1Z5');
  await continueButton.click();
  await capture('tax-errors');

  await page.getByLabel(t('settings:fields.gstin')).fill(EXAMPLE_GSTIN);
  await selectOption(page, t('settings:fields.gstScheme'), t('settings:gstSchemes.regular'));
  await selectOption(page, t('settings:fields.defaultGstRate'), '5%');
  await selectOption(page, t('settings:fields.printLanguage'), 'English');
  await page.getByLabel(t('settings:fields.billPrefix')).fill('SB');
  await capture('tax-filled');

  await continueButton.click();
  await enterPin(page, '12');
  await capture('pin');

  await enterPin(page, '340000');
  await capture('pin-mismatch');
});

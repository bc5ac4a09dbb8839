import { saveBill } from '@/core/billing/save-bill';
import type { AccountContext } from '@/core/database/account-context';
import { addItem } from '@/core/orders/add-item';
import { issueEstimate } from '@/core/orders/edit-order';
import { sendKot } from '@/core/orders/kot';
import { getCounterLocation } from '@/core/orders/store-order';
import { updateOutlet } from '@/core/outlet/outlet';
import { failActiveJobs } from '@/core/printing/job-status';
import { updateBluetooth, updatePrinter } from '@/test/e2e/support/printer-actions';
import { pairFakePrinter } from '@/test/support/pair-fake-printer';
import { ITEMS } from '@/test/support/small-outlet';

import { defineScenario } from '../scenario';

function failSampleJobs(context: AccountContext): void {
  pairFakePrinter(context);
  for (const orderId of ['first-order', 'second-order']) {
    for (const item of [ITEMS.dosa, ITEMS.idli, ITEMS.tea])
      addItem(context, orderId, getCounterLocation('parcel'), { itemId: item.id });
  }
  issueEstimate(context, 'first-order');
  saveBill(context, 'second-order', { mode: 'cash' }, { isPrinted: true });
  sendKot(context, 'first-order');
  failActiveJobs(context.database, 'notConnected');
}

defineScenario('pairing', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more/printer' });
  const searchButton = page.getByRole('button', { name: t('printing:scan.again') });
  await page.getByText(t('printing:card.emptyTitle')).waitFor();
  await capture('no-printer');

  await updateBluetooth(page, { isPermissionGranted: false });
  await page.getByRole('button', { name: t('printing:card.find') }).click();
  await capture('permission-denied');

  await updateBluetooth(page, { isPermissionGranted: true, state: 'PoweredOff' });
  await searchButton.click();
  await capture('bluetooth-off');

  await updateBluetooth(page, { state: 'PoweredOn', isLocationOn: false });
  await searchButton.click();
  await capture('location-off');

  await updateBluetooth(page, { isLocationOn: true });
  await searchButton.click();
  await capture('devices');

  await page.getByRole('button', { name: /GB02/ }).click();
  await capture('unsupported-device');

  await updateBluetooth(page, { otherDevices: [] });
  await updatePrinter(page, { isOn: false });
  await searchButton.click();
  await capture('scanning');

  await page.getByText(t('printing:scan.emptyTitle')).waitFor({ timeout: 20_000 });
  await capture('nothing-found');
});

defineScenario('paired printer', async ({ page, phone, t, capture, language }) => {
  await phone.openSignedIn({
    path: '/more/printer',
    arrange(context) {
      pairFakePrinter(context);
      updateOutlet(context, { printLanguage: language, printsUpiQrCode: true });
    },
  });
  await page.getByText('POS-5805').waitFor();
  await capture('printer');

  await page.getByRole('button', { name: t('printing:card.options') }).click();
  await capture('printer-options');
  await page.getByRole('button', { name: t('common:actions.close') }).click();

  await page.getByRole('button', { name: t('printing:settings.preview') }).click();
  await capture('receipt-preview');
  await page.getByTestId('receipt').evaluate((element) => element.scrollIntoView(false));
  await capture('receipt-preview-end');
  await page.getByRole('button', { name: t('common:actions.close') }).click();

  await page.getByRole('button', { name: t('printing:settings.footer') }).click();
  await capture('footer');
  await page.getByRole('button', { name: t('common:actions.close') }).click();

  await page.getByText(t('printing:settings.compatibilityHint')).scrollIntoViewIfNeeded();
  await capture('printer-end');

  await updatePrinter(page, { hasPaper: false });
  await page.getByRole('button', { name: t('printing:card.testPage') }).click();
  await page.getByText(t('printing:errors.outOfPaper.message')).waitFor({ timeout: 60_000 });
  await capture('out-of-paper');
});

defineScenario('unprinted', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/unprinted', arrange: failSampleJobs });
  await page.getByText(t('printing:errors.notConnected.message')).waitFor();
  await capture('unprinted');

  await page.getByRole('button', { name: t('printing:unprinted.discardAll') }).click();
  await capture('discard');
  await page.getByRole('button', { name: t('common:actions.cancel'), exact: true }).click();

  await updatePrinter(page, { isStalled: true });
  await page.getByRole('button', { name: t('printing:unprinted.retryAll') }).click();
  await capture('printing');

  await updatePrinter(page, { isStalled: false });
  await page.getByText(t('printing:unprinted.emptyTitle')).waitFor();
  await capture('all-printed');
});

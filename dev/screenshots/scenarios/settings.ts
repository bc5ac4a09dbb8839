import { resetOwnerPin } from '@/core/pin/pin-reset';
import { MINUTE_MS } from '@/core/time/india-time';
import { enterPin } from '@/test/e2e/support/form-actions';
import {
  deleteAllTables,
  logEveryActivityKind,
  logPayouts,
  occupyFirstTable,
} from '@/test/support/settings-factories';
import { OWNER_PIN } from '@/test/support/small-outlet';

import { defineScenario } from '../scenario';

defineScenario('more and the PIN sheet', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more' });
  await page.getByText('Sample Bhavan').waitFor();
  await capture('more');

  await page.getByRole('button', { name: t('settings:more.notifications') }).scrollIntoViewIfNeeded();
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 2000);
  await capture('more-end');

  await page.getByRole('switch', { name: t('settings:more.backOfficeLock') }).click();
  await enterPin(page, '0000');
  await capture('pin-incorrect');

  await enterPin(page, '00000000');
  await capture('pin-locked');
});

defineScenario('outlet details', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more/outlet' });
  await page.getByText(t('pin:enterPin')).waitFor();
  await capture('pin-gate');

  await enterPin(page, OWNER_PIN);
  await capture('outlet');

  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await capture('outlet-tax');

  await page.getByText(t('settings:fields.dayEndHint')).scrollIntoViewIfNeeded();
  await capture('outlet-payments');
});

defineScenario('meal times', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more/meal-times' });
  await page.getByText(t('settings:mealTimes.hint')).waitFor();
  await capture('meal-times');

  await page
    .getByRole('button', { name: t('settings:mealTimes.addWindow') })
    .first()
    .click();
  await capture('meal-times-second-window');
  await page.getByRole('button', { name: t('settings:mealTimes.removeWindow') }).click();

  await page
    .getByRole('button', { name: t('settings:mealTimes.end') })
    .first()
    .click();
  await page.getByRole('radio', { name: t('common:dates.pm') }).click();
  await capture('meal-times-picker');
  await page.getByRole('button', { name: t('common:actions.done') }).click();
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await capture('meal-times-overlap');
});

defineScenario('tables', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more/tables', arrange: (context) => occupyFirstTable(context) });
  await page.getByRole('button', { name: 'T1' }).waitFor();
  await capture('tables');

  await page.getByRole('button', { name: t('tables:add.title') }).click();
  await capture('tables-add');
  await page.getByRole('button', { name: t('common:actions.close') }).click();

  await page.getByRole('button', { name: 'T1' }).click();
  await page.getByRole('button', { name: t('tables:delete.action') }).click();
  await capture('tables-edit-occupied');
});

defineScenario('no tables', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more/tables', arrange: deleteAllTables });
  await page.getByText(t('tables:empty.title')).waitFor();
  await capture('tables-empty');
});

defineScenario('language and theme', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more/language' });
  await page.getByText(t('settings:appearance.languageHint')).waitFor();
  await capture('language');
});

defineScenario('activity', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more/activity' });
  await page.getByText(t('activity:empty.title')).waitFor();
  await capture('activity-empty');

  await phone.runCommand((context) => {
    logPayouts(context, 2);
    context.services.clock.advanceTime(20 * MINUTE_MS);
    logEveryActivityKind(context);
  });
  await page.getByText(t('activity:kinds.discount')).waitFor();
  await capture('activity');
});

defineScenario('change and reset the PIN', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/more/pin' });
  await page.getByText(t('pin:currentPin')).waitFor();
  await capture('change-pin');

  await enterPin(page, OWNER_PIN);
  await page.getByText(t('pin:newPin.choose')).waitFor();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByText(t('pin:verificationExpired')).waitFor();
  await capture('change-pin-expired');

  await page.getByRole('button', { name: t('pin:forgot.link') }).click();
  const sendButton = page.getByRole('button', { name: t('pin:forgot.sendCode') });
  await sendButton.waitFor();
  await capture('forgot-pin');

  phone.allowNetworkErrors();
  await phone.updateSettings({ isAirplaneMode: true });
  await sendButton.click();
  await capture('forgot-pin-offline');

  await phone.updateSettings({ isAirplaneMode: false });
  await sendButton.click();
  await page.getByRole('textbox').waitFor({ state: 'attached' });
  await capture('forgot-pin-code');
});

defineScenario('reset notice', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    arrange: (context) => resetOwnerPin(context, OWNER_PIN, context.services.clock.getTimeMs()),
  });
  await page.getByText(t('pin:resetNotice.title')).waitFor();
  await capture('pin-reset-notice');
});

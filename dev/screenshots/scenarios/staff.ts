import type { Locator, Page } from '@playwright/test';

import type { AccountContext } from '@/core/database/account-context';
import { listStaffSummaries } from '@/core/staff/staff-list';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { seedDemoStaff } from '@/dev/demo/demo-staff';
import { DEMO_PIN } from '@/dev/demo/seed-demo-outlet';
import { enterPin } from '@/test/e2e/support/form-actions';
import { createEntry, createStaff, createStaffWithMonth } from '@/test/support/staff-factories';

import { defineScenario } from '../scenario';

const TODAY = '2026-10-14';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).last();
}

/** Seeds the demo staff and returns the path of the register of `name`. */
function seedRegister(context: AccountContext, name: string): string {
  seedDemoStaff(context, 0);
  const member = listStaffSummaries(context.database, TODAY, TODAY).find((summary) => summary.name === name);
  return `/staff/${member?.id}`;
}

defineScenario('staff empty', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/staff' });
  await enterPin(page, DEMO_PIN);
  await page.getByText(t('staff:empty.title')).waitFor();
  await capture('empty');
  await getButton(page, t('staff:member.add')).click();
  await page.getByLabel(t('staff:fields.phone')).fill('12345');
  await getButton(page, t('common:actions.save')).click();
  await capture('new-errors');
});

defineScenario('staff list', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/staff', arrange: (context) => seedDemoStaff(context, 0) });
  await enterPin(page, DEMO_PIN);
  await getButton(page, /^Imran/).waitFor();
  await capture('list');
  await page.getByText('Lakshmi').hover();
  await page.mouse.wheel(0, 2000);
  await page.getByText(t('staff:member.former')).waitFor();
  await capture('list-end');
  await page.getByText('Joseph').click();
  await page.getByText(t('staff:member.inactive')).waitFor();
  await capture('register-inactive');
});

defineScenario('staff register', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ arrange: (context) => seedRegister(context, 'Murugan'), path: (path) => path });
  await enterPin(page, DEMO_PIN);
  await page.getByTestId('staff-balance').waitFor();
  await capture('register');
  await getButton(page, t('common:calendar.previousMonth')).click();
  await page.getByText(t('staff:entry.listTitle'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('register-last-month');
  await page.getByTestId('staff-working').scrollIntoViewIfNeeded();
  await capture('register-working');
  await getButton(page, /^10 /).click();
  await capture('day');
  await getButton(page, t('staff:entry.addOnDate')).click();
  await page.getByRole('radio', { name: t('staff:kinds.payment') }).click();
  await getButton(page, t('common:actions.save')).click();
  await capture('entry-error');
});

defineScenario('staff partly paid', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    arrange: (context) => {
      const staffId = createStaffWithMonth(context);
      createEntry(context, staffId, 'payment', '2026-10-01', 8_000_00);
      return staffId;
    },
    path: (staffId) => `/staff/${staffId}`,
  });
  await enterPin(page, DEMO_PIN);
  await page.getByTestId('staff-balance').waitFor();
  await capture('register-unmarked');
  await getButton(page, t('common:calendar.previousMonth')).click();
  await capture('register-partly-paid');
  await getButton(page, t('staff:entry.add')).click();
  await page.getByRole('radio', { name: t('staff:kinds.payment') }).click();
  await capture('entry-full-balance');
});

defineScenario('staff changes', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ arrange: (context) => seedRegister(context, 'Murugan'), path: (path) => path });
  await enterPin(page, DEMO_PIN);
  await getButton(page, new RegExp(`^${t('staff:kinds.advance')}`)).click();
  await capture('entry-edit');
  await getButton(page, t('common:actions.close')).click();
  await getButton(page, t('common:actions.moreOptions')).click();
  await capture('actions');
  await getButton(page, t('staff:salary.change')).click();
  await page.getByText(t('staff:salary.history')).waitFor();
  await capture('salary');
  await getButton(page, t('common:actions.close')).click();
  await getButton(page, t('common:actions.moreOptions')).click();
  await getButton(page, t('staff:member.edit')).click();
  await getButton(page, t('staff:fields.joinedOn')).click();
  await getButton(page, /^20 /).click();
  await getButton(page, t('common:actions.save')).click();
  await page.getByText(t('staff:errors.markedBeforeJoining')).waitFor();
  await capture('edit-error');
});

defineScenario('staff restoring', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    path: '/staff',
    arrange: (context) => {
      const staffId = createStaff(context, { name: 'Venkatasubramanian (night shift parotta master)' });
      createEntry(context, staffId, 'advance', '2026-09-01', 1_25_000_50);
    },
  });
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.runCommand(({ database }) => updateSyncProgress(database, { restoreStage: 'history' }));
  await enterPin(page, DEMO_PIN);
  await page.getByText(/^Venkata/).waitFor();
  await capture('list-restoring');
  await page.getByText(/^Venkata/).click();
  await getButton(page, t('staff:statement.send')).click();
  await page.getByText(t('staff:errors.historyIncomplete')).waitFor();
  await capture('register-restoring');
});

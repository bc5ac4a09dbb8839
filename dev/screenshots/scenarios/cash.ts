import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { saveBill } from '@/core/billing/save-bill';
import { addCashMovement, closeDay, setOpeningCash } from '@/core/cash/cash-commands';
import type { AccountContext } from '@/core/database/account-context';
import { addItem } from '@/core/orders/add-item';
import { getCounterLocation } from '@/core/orders/store-order';
import { updateOutlet } from '@/core/outlet/outlet';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { addDays } from '@/core/time/india-time';
import { ROOT_DIRECTORY } from '@/test/e2e/support/environment';
import { enterPin } from '@/test/e2e/support/form-actions';
import { waitForSlips } from '@/test/e2e/support/printer-actions';
import { closeWithTotal, TODAY, YESTERDAY } from '@/test/support/cash-factories';
import { pairFakePrinter } from '@/test/support/pair-fake-printer';
import { createPaperImage, drawSlipBitmap } from '@/test/support/slip-images';
import { ITEMS, OWNER_PIN } from '@/test/support/small-outlet';

import { defineScenario } from '../scenario';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function addDosa(context: AccountContext, orderId: string): void {
  addItem(context, orderId, getCounterLocation('parcel'), { itemId: ITEMS.dosa.id });
}

function saveDosaBill(context: AccountContext, mode: 'cash' | 'upi'): void {
  const orderId = context.services.cryptography.createUuid();
  addDosa(context, orderId);
  saveBill(context, orderId, { mode });
}

/** Leaves ₹2,188 as today's expected cash. */
function recordDay(context: AccountContext): void {
  setOpeningCash(context, TODAY, 2000_00);
  for (const mode of ['cash', 'cash', 'upi'] as const) saveDosaBill(context, mode);
  addCashMovement(context, TODAY, { kind: 'paidOut', amountPaise: 480_00, note: 'Milk' });
  addCashMovement(context, TODAY, { kind: 'paidIn', amountPaise: 500_00, note: 'Change from the bank' });
}

function recordPastClosings(context: AccountContext): void {
  for (let daysAgo = 1; daysAgo <= 9; daysAgo += 1) {
    const date = addDays(TODAY, -daysAgo);
    setOpeningCash(context, date, 2000_00);
    closeWithTotal(context, date, [2000_00, 1880_00, 2000_00, 2020_00][daysAgo % 4] as number);
  }
}

defineScenario('cash entries', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/cash', arrange: recordPastClosings });
  await page.getByTestId('expected-cash').waitFor();
  await capture('empty');

  await pressButton(page, t('cash:opening.add'));
  await page.getByRole('button', { name: t('cash:opening.lastOpening') }).click();
  await capture('opening');
  await pressButton(page, t('common:actions.save'));

  await pressButton(page, t('cash:figures.paidOut'));
  await pressButton(page, t('common:actions.save'));
  await capture('paid-out-errors');
  await page.getByRole('textbox', { name: t('cash:movements.amount') }).fill('480');
  await pressButton(page, t('cash:movements.presets.milk'));
  await pressButton(page, t('common:actions.save'));
  await capture('paid-out-pin');
  await enterPin(page, OWNER_PIN);

  await pressButton(page, t('cash:figures.paidIn'));
  await page.getByRole('textbox', { name: t('cash:movements.amount') }).fill('500');
  await pressButton(page, t('cash:movements.presets.change'));
  await capture('paid-in');
  await pressButton(page, t('common:actions.save'));
  const entry = page.getByRole('button', { name: '−₹480' });
  await entry.scrollIntoViewIfNeeded();
  await capture('entries');
  await entry.click();
  await capture('remove-entry');
});

defineScenario('closing', async ({ page, phone, t, capture, language }) => {
  await phone.openSignedIn({
    path: '/cash',
    arrange(context) {
      recordDay(context);
      addDosa(context, 'open-order');
      addCashMovement(context, YESTERDAY, { kind: 'paidIn', amountPaise: 100_00, note: 'Change' });
      pairFakePrinter(context);
      updateOutlet(context, { printLanguage: language });
    },
  });
  await page.getByText(t('cash:pending.message')).waitFor();
  await capture('yesterday-pending');

  await pressButton(page, t('cash:closeDay'));
  await page.getByRole('radio').first().waitFor();
  await pressButton(page, t('cash:closeDay'));
  await capture('count-blank');
  for (const [name, count] of Object.entries({ '₹500': '3', '₹200': '2', '₹50': '5', '₹10': '1.5' })) {
    await page.getByRole('textbox', { name, exact: true }).fill(count);
  }
  await capture('count-error');
  await page.getByRole('textbox', { name: '₹10', exact: true }).fill('1');
  await capture('count');

  await pressButton(page, t('cash:closeDay'));
  await page.getByTestId('receipt').waitFor();
  await capture('closing');
  await page.getByTestId('receipt').evaluate((element) => element.scrollIntoView(false));
  await capture('closing-end');

  await pressButton(page, t('common:actions.print'));
  const [slip = []] = await waitForSlips(page, 1);
  const outputDirectory = join(ROOT_DIRECTORY, 'screenshots', 'cash');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    join(outputDirectory, `printed-slip.${language}.png`),
    PNG.sync.write(createPaperImage(await drawSlipBitmap(slip))),
  );
  await pressButton(page, t('common:actions.back'));
  await capture('closed');
});

defineScenario('changed day', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    path: '/cash',
    arrange(context) {
      recordDay(context);
      closeDay(context, TODAY, { countedPaise: 2188_00, denominations: [], note: null });
      saveDosaBill(context, 'cash');
    },
  });
  await page.getByText(t('cash:changed.title')).waitFor();
  await capture('changed');
  await pressButton(page, t('cash:recount'));
  await page.getByRole('textbox', { name: t('cash:figures.counted') }).fill('2300');
  await capture('recount-total');
});

defineScenario('past day during a restore', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: `/cash/count?date=${YESTERDAY}` });
  await page.getByText(t('cash:count.pastDay')).waitFor();
  await capture('count-past-day');

  await phone.updateSettings({ isAirplaneMode: true });
  await phone.runCommand(({ database }) => updateSyncProgress(database, { restoreStage: 'history' }));
  await page.getByRole('textbox', { name: '₹500' }).fill('1');
  await pressButton(page, t('cash:closeDay'));
  await capture('restoring');
});

defineScenario('locked earlier day', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    path: '/cash',
    arrange: (context) => updateOutlet(context, { isBackOfficeLocked: true }),
  });
  await pressButton(page, t('orders:previousDay'));
  await pressButton(page, t('orders:previousDay'));
  await page.getByText(t('cash:locked.title')).waitFor();
  await capture('locked');
});

defineScenario('past closings', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    path: '/reports',
    arrange(context) {
      recordPastClosings(context);
      saveDosaBill(context, 'cash');
      addCashMovement(context, YESTERDAY, { kind: 'paidOut', amountPaise: 120_00, note: 'Gas' });
    },
  });
  const heading = page.getByRole('heading', { name: t('cash:report.title') });
  await heading.evaluate((element) => element.scrollIntoView());
  await capture('report-empty');
  await pressButton(page, t('reports:periods.thisMonth'));
  await heading.evaluate((element) => element.scrollIntoView());
  await capture('report');
});

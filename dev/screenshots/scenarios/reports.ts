import type { Page } from '@playwright/test';

import { updateOutlet } from '@/core/outlet/outlet';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { slowDownExports } from '@/test/e2e/support/report-actions';

import { defineScenario } from '../scenario';

const DEMO_REPORT = { outlet: 'demo', dayCount: 60, path: '/reports' } as const;

function getButton(page: Page, name: string): ReturnType<Page['getByRole']> {
  return page.getByRole('button', { name }).first();
}

async function scrollToSection(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

defineScenario('report periods', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn(DEMO_REPORT);
  await page.getByTestId('sales-chart').waitFor();
  await capture('today');

  await getButton(page, t('reports:periods.financialYear')).click();
  await capture('financial-year');

  await getButton(page, t('reports:periods.lastMonth')).click();
  await capture('last-month');

  await getButton(page, t('reports:figures.averageBill')).evaluate((card) => card.scrollIntoView());
  await capture('figures');

  for (const section of ['bestSellers', 'orderTypes', 'busiestHours', 'tax', 'cancellations'] as const) {
    await scrollToSection(page, t(`reports:sections.${section}`));
    await capture(`section-${section}`);
  }

  await getButton(page, t('reports:periods.custom')).click();
  await capture('custom-range');
});

defineScenario('report drill-downs', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn(DEMO_REPORT);
  await getButton(page, t('reports:periods.lastMonth')).click();
  await page.getByTestId('sales-figure').click();
  await capture('bills');

  await getButton(page, t('common:actions.back')).click();
  await getButton(page, t('reports:figures.cancelled')).click();
  await capture('bills-cancelled');

  await getButton(page, t('common:actions.back')).click();
  await getButton(page, t('common:actions.seeAll')).click();
  await capture('items');
});

defineScenario('report exports', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn(DEMO_REPORT);
  await getButton(page, t('common:actions.export')).click();
  await capture('export-options');

  await getButton(page, t('reports:export.gst.label')).click();
  await page.getByRole('radio', { name: t('reports:export.gst.quarter') }).click();
  await capture('export-gst-period');

  await slowDownExports(page, 400);
  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByRole('progressbar', { name: t('reports:export.progressTitle') }).waitFor();
  await page.waitForTimeout(2000);
  await capture('export-progress');
});

defineScenario('report without bills', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({ path: '/reports' });
  await page.getByText(t('reports:empty.todayTitle')).waitFor();
  await capture('empty');

  await getButton(page, t('common:actions.export')).click();
  await getButton(page, t('reports:export.sales.label')).click();
  await page.getByText(t('reports:export.errors.noBills')).waitFor();
  await capture('export-refused');

  await phone.open('/report/bills?startDate=2026-10-14&endDate=2026-10-14&dimension=discount&title=GST');
  await page.getByText(t('reports:bills.emptyTitle')).waitFor();
  await capture('bills-empty');
});

defineScenario('report during a restore', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn(DEMO_REPORT);
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.runCommand(({ database }) => updateSyncProgress(database, { restoreStage: 'history' }));
  await page.getByText(t('backup:history.incomplete')).waitFor();
  await capture('restoring');
});

defineScenario('locked report', async ({ page, phone, t, capture }) => {
  await phone.openSignedIn({
    path: '/reports',
    arrange: (context) => updateOutlet(context, { isBackOfficeLocked: true }),
  });
  await page.getByText(t('pin:enterPin')).waitFor();
  await capture('locked');
});

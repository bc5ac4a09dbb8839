import { writeFileSync } from 'node:fs';

import type { TestInfo } from '@playwright/test';

import { cancelBill } from '@/core/billing/amend-bill';
import { formatRupees } from '@/core/money/format-money';
import { updateOutlet } from '@/core/outlet/outlet';
import { getSalesFigures } from '@/core/reports/sales-figures';
import { readWorkbookCells } from '@/test/support/read-workbook';
import { convertToRecords } from '@/test/support/report-factories';
import { OWNER_PIN } from '@/test/support/small-outlet';
import { saveBills } from '@/test/support/sync-phone';

import { expect, test } from './support/fixtures';
import { enterPin } from './support/form-actions';
import { clickButton, clickButtons, getButton, openTab } from './support/page-actions';
import type { Phone } from './support/phone';
import { slowDownExports } from './support/report-actions';

const DEMO_REPORT = { outlet: 'demo', path: '/reports' } as const;
const WEEK = { startDate: '2026-10-08', endDate: '2026-10-14' };

/** Waits for the shared workbook, keeps it in the test's output directory and reads its cells. */
async function readSharedWorkbook(phone: Phone, testInfo: TestInfo) {
  await expect.poll(() => phone.getSharedFiles()).toHaveLength(1);
  const [{ fileName, bytes }] = await phone.getSharedFiles();
  writeFileSync(testInfo.outputPath(fileName), bytes);
  return readWorkbookCells(bytes);
}

test('the exported workbook has the total that the report shows', async ({ page, phone }, testInfo) => {
  await phone.openSignedIn(DEMO_REPORT);
  const { salesPaise } = await phone.runQuery(({ database }) => getSalesFigures(database, WEEK));
  await clickButton(page, '7 days');
  await expect(page.getByTestId('sales-figure')).toContainText(formatRupees(salesPaise));

  await clickButton(page, 'Export');
  await clickButton(page, /^Sales report/);

  const { Bills } = await readSharedWorkbook(phone, testInfo);
  expect(convertToRecords(Bills).at(-1)).toMatchObject({ 'Bill number': 'Total', Total: salesPaise / 100 });
});

test("the GST return counts the month's documents", async ({ page, phone }, testInfo) => {
  await phone.openSignedIn(DEMO_REPORT);
  const { billCount, cancelledCount } = await phone.runQuery(({ database }) =>
    getSalesFigures(database, WEEK),
  );

  await clickButton(page, 'Export');
  await clickButton(page, /^GST return/);
  await clickButton(page, /^October 2026/);

  const { docs } = await readSharedWorkbook(phone, testInfo);
  expect(docs[2].slice(3)).toEqual([billCount + cancelledCount, cancelledCount]);
});

test('cancelling an export shares nothing', async ({ page, phone }) => {
  await phone.openSignedIn(DEMO_REPORT);
  await clickButton(page, 'Export');
  await slowDownExports(page, 300);
  await clickButton(page, /^Sales report/);
  await expect(page.getByRole('progressbar')).toBeVisible();

  await clickButton(page, 'Cancel');

  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.waitForTimeout(1000);
  expect(await phone.getSharedFiles()).toEqual([]);
});

test('account deletion offers an export of every bill', async ({ page, phone }, testInfo) => {
  await phone.openSignedIn({ path: '/more/delete-account', arrange: (context) => saveBills(context, 3) });

  await clickButton(page, /^Export all bills to Excel/);

  expect((await readSharedWorkbook(phone, testInfo)).Bills).toHaveLength(5);
});

test('a cancellation reason opens its bills, and a row opens the bill', async ({ page, phone }) => {
  const reason = '50%20 off & more?';
  const bill = await phone.openSignedIn({
    path: '/reports',
    arrange(context) {
      const [first] = saveBills(context, 2);
      cancelBill(context, first.id, { reason, isWasted: false });
      return first;
    },
  });

  await page.getByRole('button', { name: reason }).click();
  await expect(getButton(page, /^INV/)).toHaveCount(1);
  await clickButton(page, new RegExp(bill.billNumber));

  await expect(page.getByTestId('receipt')).toContainText(bill.billNumber);
});

test('the list of bills loads further pages as it scrolls', async ({ page, phone }) => {
  const [oldestBill] = await phone.openSignedIn({
    path: '/reports',
    arrange: (context) => saveBills(context, 60),
  });
  await page.getByTestId('sales-figure').click();
  await getButton(page, /^INV/).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(oldestBill.billNumber)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("tapping a bar shows that day's sales", async ({ page, phone }) => {
  await phone.openSignedIn(DEMO_REPORT);
  const day = { startDate: '2026-10-13', endDate: '2026-10-13' };
  const { salesPaise, billCount } = await phone.runQuery(({ database }) => getSalesFigures(database, day));

  await clickButton(page, /^Tuesday, 13 Oct/);

  await expect(page.getByTestId('sales-chart')).toContainText(
    `${formatRupees(salesPaise)}${billCount} bills`,
  );
});

test('a custom range shows only its days', async ({ page, phone }) => {
  await phone.openSignedIn(DEMO_REPORT);
  const range = { startDate: '2026-10-12', endDate: '2026-10-13' };
  const { salesPaise } = await phone.runQuery(({ database }) => getSalesFigures(database, range));

  await clickButton(page, 'Custom');
  await clickButtons(page.getByRole('dialog'), [/13 Oct/, /12 Oct/]);
  await clickButton(page, 'Apply');

  await expect(page.getByTestId('sales-figure')).toContainText(formatRupees(salesPaise));
});

test("with the lock on, a link to a figure's bills asks for the PIN", async ({ page, phone }) => {
  await phone.openSignedIn({
    path: '/report/bills?startDate=2026-10-14&endDate=2026-10-14&dimension=total&title=Sales',
    arrange(context) {
      saveBills(context, 1);
      updateOutlet(context, { isBackOfficeLocked: true });
    },
  });
  await expect(getButton(page, '1')).toBeVisible();
  await expect(page.getByText('₹42')).toHaveCount(0);

  await enterPin(page, OWNER_PIN);

  await expect(getButton(page, /^INV/)).toBeVisible();
});

test('an open report shows a bill that was saved after it loaded', async ({ page, phone }) => {
  await phone.openSignedIn({ path: '/reports' });
  await expect(page.getByText('No bills yet today')).toBeVisible();
  await openTab(page, 'Home');
  await clickButtons(page, ['New parcel', 'Idli, ₹40', /^Cash/, 'Back']);

  await openTab(page, 'Reports');

  await expect(page.getByTestId('sales-figure')).toContainText('₹42');
});

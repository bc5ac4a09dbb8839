import type { Page } from '@playwright/test';

import { OWNER_PIN } from '@/test/support/small-outlet';
import { createStaff, createStaffWithMonth, markDays } from '@/test/support/staff-factories';

import { expect, test } from './support/fixtures';
import { enterPin } from './support/form-actions';
import { clickButton, getButton } from './support/page-actions';

async function addEntry(page: Page, day: number, kind: string, amount: string): Promise<void> {
  await clickButton(page, new RegExp(`^${day} Sep 2026`));
  await clickButton(page, 'Add an entry on this day');
  await page.getByRole('radio', { name: kind }).click();
  await page.getByLabel('Amount').fill(amount);
  await clickButton(page, 'Save');
  await expect(page.getByLabel('Amount')).toBeHidden();
}

test("a month's register goes from a new staff member to a WhatsApp statement", async ({ page, phone }) => {
  test.slow();
  await phone.openSignedIn({ path: '/staff' });
  await enterPin(page, OWNER_PIN);
  await clickButton(page, 'Add staff');
  await page.getByLabel('Name').fill('Ravi');
  await page.getByLabel('Monthly salary').fill('15,000');
  await page.getByLabel('Mobile number').fill('98765 43210');
  await clickButton(page, /^Joining date/);
  await clickButton(page, 'Previous month');
  await clickButton(page, '1 Sep 2026');
  await clickButton(page, 'Save');

  await clickButton(page, 'Ravi, Settled ₹0');
  await clickButton(page, 'Previous month');
  for (let day = 1; day <= 22; day += 1) {
    await clickButton(page, `${day} Sep 2026`);
    const markButton = getButton(page, day <= 20 ? 'Ravi, Present' : 'Ravi, Half day');
    await markButton.click();
    await expect(markButton).toBeHidden();
  }
  await addEntry(page, 10, 'Advance', '2000');
  await addEntry(page, 18, 'Deduction', '100');
  await expect(page.getByTestId('staff-working')).toContainText('₹15,000 ÷ 30 × 21 days₹10,500');
  await expect(page.getByTestId('staff-balance')).toContainText('₹8,400');
  await clickButton(page, 'Send statement');

  await expect.poll(() => phone.getOpenedUrls()).toHaveLength(1);
  const url = new URL((await phone.getOpenedUrls())[0]!);
  expect(url.pathname).toBe('/919876543210');
  expect(url.searchParams.get('text')).toMatch(/September 2026.*Present: 20 days.*Balance to pay: ₹8,400/s);
  await clickButton(page, 'Back');
  await expect(getButton(page, 'Ravi, To pay ₹8,400')).toBeVisible();
});

test("last month's balance is paid in full, then the payment is edited and removed", async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ arrange: createStaffWithMonth, path: (id) => `/staff/${id}` });
  await enterPin(page, OWNER_PIN);
  const balance = page.getByTestId('staff-balance');

  await clickButton(page, 'Add entry');
  await page.getByRole('radio', { name: 'Payment' }).click();
  await clickButton(page, 'Full balance ₹8,400');
  await clickButton(page, 'Save');
  await expect(balance).toContainText('₹0');

  await clickButton(page, /^Payment/);
  await expect(page.getByLabel('Amount')).toHaveValue('8400');
  await page.getByLabel('Amount').fill('9000');
  await clickButton(page, 'Save');
  await expect(balance).toContainText(/Paid in advance.*₹600/);

  await clickButton(page, /^Payment/);
  await clickButton(page, 'Remove');
  await clickButton(page.getByRole('alertdialog'), 'Remove');
  await expect(balance).toContainText('₹8,400');
});

test("today's attendance takes one tap a person", async ({ page, phone }) => {
  await phone.openSignedIn({
    path: '/staff',
    arrange: (context) =>
      ['Ravi', 'Selvi'].map((name) => createStaff(context, { name, salaryPaise: 15_500_00 })),
  });
  await enterPin(page, OWNER_PIN);

  await clickButton(page, 'Ravi, Half day');
  await clickButton(page, 'Mark the rest present');

  await expect(page.getByText('2 of 2 marked')).toBeVisible();
  await expect(getButton(page, 'Ravi, To pay ₹250')).toBeVisible();
  await expect(getButton(page, 'Selvi, To pay ₹500')).toBeVisible();
});

test('a raise changes this month and not the amount carried forward', async ({ page, phone }) => {
  await phone.openSignedIn({
    arrange: (context) => {
      const staffId = createStaffWithMonth(context);
      markDays(context, staffId, ['2026-10-01', '2026-10-10']);
      return staffId;
    },
    path: (id) => `/staff/${id}`,
  });
  await enterPin(page, OWNER_PIN);

  await clickButton(page, 'More options');
  await clickButton(page, 'Change salary');
  await page.getByLabel('Monthly salary').fill('18600');
  await clickButton(page, 'Save');

  await expect(page.getByTestId('staff-working')).toContainText(/Carried forward₹8,400Earned.*₹6,000/);
});

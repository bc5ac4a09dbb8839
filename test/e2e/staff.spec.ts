import type { Locator, Page } from '@playwright/test';

import { createStaff, createStaffWithMonth, markDays } from '@/test/support/staff-factories';

import { expect, test } from './support/fixtures';
import { enterPin } from './support/form-actions';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function addEntry(page: Page, day: number, kind: string, amount: string): Promise<void> {
  await getButton(page, new RegExp(`^${day} Sep 2026`)).click();
  await getButton(page, 'Add an entry on this day').click();
  await page.getByRole('radio', { name: kind }).click();
  await page.getByLabel('Amount').fill(amount);
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Amount')).toBeHidden();
}

test("a month's register goes from a new staff member to a WhatsApp statement", async ({ page, phone }) => {
  test.slow();
  await phone.openSignedIn({ path: '/staff' });
  await enterPin(page, '1234');
  await getButton(page, 'Add staff').click();
  await page.getByLabel('Name').fill('Ravi');
  await page.getByLabel('Monthly salary').fill('15,000');
  await page.getByLabel('Mobile number').fill('98765 43210');
  await getButton(page, /^Joining date/).click();
  await getButton(page, 'Previous month').click();
  await getButton(page, '1 Sep 2026').click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Ravi, To pay ₹0').click();
  await getButton(page, 'Previous month').click();
  for (let day = 1; day <= 22; day += 1) {
    await getButton(page, `${day} Sep 2026`).click();
    const markButton = getButton(page, day <= 20 ? 'Ravi, Present' : 'Ravi, Half day');
    await markButton.click();
    await expect(markButton).toBeHidden();
  }
  await addEntry(page, 10, 'Advance', '2000');
  await addEntry(page, 18, 'Deduction', '100');
  await expect(page.getByTestId('staff-working')).toContainText('₹15,000 ÷ 30 × 21 days₹10,500');
  await expect(page.getByTestId('staff-balance')).toContainText('₹8,400');
  await getButton(page, 'Send statement').click();

  await expect.poll(() => phone.getOpenedUrls()).toHaveLength(1);
  const url = new URL((await phone.getOpenedUrls())[0]!);
  expect(url.pathname).toBe('/919876543210');
  expect(url.searchParams.get('text')).toMatch(/September 2026.*Present: 20 days.*Balance to pay: ₹8,400/s);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Ravi, To pay ₹8,400')).toBeVisible();
});

test("last month's balance is paid in full, then the payment is edited and removed", async ({
  page,
  phone,
}) => {
  await phone.openSignedIn({ arrange: createStaffWithMonth, path: (id) => `/staff/${id}` });
  await enterPin(page, '1234');
  const balance = page.getByTestId('staff-balance');

  await getButton(page, 'Add entry').click();
  await page.getByRole('radio', { name: 'Payment' }).click();
  await getButton(page, 'Full balance ₹8,400').click();
  await getButton(page, 'Save').click();
  await expect(balance).toContainText('₹0');

  await getButton(page, /^Payment/).click();
  await expect(page.getByLabel('Amount')).toHaveValue('8400');
  await page.getByLabel('Amount').fill('9000');
  await getButton(page, 'Save').click();
  await expect(balance).toContainText(/Paid in advance.*₹600/);

  await getButton(page, /^Payment/).click();
  await getButton(page, 'Remove').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(balance).toContainText('₹8,400');
});

test("today's attendance takes one tap a person", async ({ page, phone }) => {
  await phone.openSignedIn({
    path: '/staff',
    arrange: (context) =>
      ['Ravi', 'Selvi'].map((name) => createStaff(context, { name, salaryPaise: 15_500_00 })),
  });
  await enterPin(page, '1234');

  await getButton(page, 'Ravi, Half day').click();
  await getButton(page, 'Mark the rest present').click();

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
  await enterPin(page, '1234');

  await getButton(page, 'More options').click();
  await getButton(page, 'Change salary').click();
  await page.getByLabel('Monthly salary').fill('18600');
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('staff-working')).toContainText(/Carried forward₹8,400Earned.*₹6,000/);
});

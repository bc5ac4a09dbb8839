import { expect, type Page } from '@playwright/test';

import { clickButton } from './page-actions';
import type { Phone } from './phone';

/** Starts on the sign-in screen. */
export async function submitSignIn(phone: Phone): Promise<void> {
  const { page } = phone;
  await page.getByLabel('Mobile number').fill(phone.phoneNumber);
  await clickButton(page, 'Send code');
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await phone.getSignInCode());
}

export async function expectHome(page: Page, timeout?: number): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Sample Bhavan' })).toBeVisible({ timeout });
}

export async function expectSetup(page: Page): Promise<void> {
  await expect(page.getByText('Set up your outlet')).toBeVisible();
}

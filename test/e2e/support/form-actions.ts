import { expect, type Page } from '@playwright/test';

import { clickButtons } from './page-actions';

/** Types `pin` on the visible number pad. */
export async function enterPin(page: Page, pin: string): Promise<void> {
  await clickButtons(page, [...pin]);
}

/** Opens the select field named `label` and picks the option whose name starts with `optionName`. */
export async function selectOption(page: Page, label: string, optionName: string): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  const option = page.getByRole('radio', { name: new RegExp(`^${optionName}`) });
  await option.click();
  await expect(option).toBeHidden();
}

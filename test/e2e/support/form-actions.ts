import { expect, type Page } from '@playwright/test';

/** Types `pin` on the visible number pad. */
export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
}

/** Opens the select field named `label` and picks the option whose name starts with `optionName`. */
export async function selectOption(page: Page, label: string, optionName: string): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  const option = page.getByRole('radio', { name: new RegExp(`^${optionName}`) });
  await option.click();
  await expect(option).toBeHidden();
}

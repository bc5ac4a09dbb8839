import type { FrameLocator, Locator, Page } from '@playwright/test';

type Scope = Page | FrameLocator | Locator;
/** A string must equal the whole accessible name. Use a pattern to match a part. */
type AccessibleName = string | RegExp;

export function getButton(scope: Scope, name: AccessibleName): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope: Scope, name: AccessibleName): Promise<void> {
  return getButton(scope, name).click();
}

export async function clickButtons(scope: Scope, names: AccessibleName[]): Promise<void> {
  for (const name of names) await clickButton(scope, name);
}

export function fillField(scope: Scope, name: AccessibleName, text: string): Promise<void> {
  return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

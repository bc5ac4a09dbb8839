import type { Page } from '@playwright/test';

/** Makes every step of an export use up its time slice and then wait `delayMs`, as on a very slow phone. */
export function slowDownExports(page: Page, delayMs: number): Promise<void> {
  return page.evaluate((stepDelayMs) => {
    const { clock } = window.raseedPreview.services;
    const getMonotonicTimeMs = clock.getMonotonicTimeMs.bind(clock);
    const setTimeout = window.setTimeout.bind(window);
    clock.getMonotonicTimeMs = () => {
      clock.advanceTime(50);
      return getMonotonicTimeMs();
    };
    Object.assign(window, {
      setTimeout: (callback: () => void, timeoutMs?: number) =>
        setTimeout(callback, timeoutMs === 0 ? stepDelayMs : timeoutMs),
    });
  }, delayMs);
}

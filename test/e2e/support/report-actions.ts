import type { Page } from '@playwright/test';

import type { NotificationPermission } from '@/core/notifications/notifier';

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

/** As when the user returns from the system's settings. */
export function changeNotificationPermission(page: Page, permission: NotificationPermission): Promise<void> {
  return page.evaluate((value) => {
    window.raseedPreview.services.notifier.setPermission(value);
    document.dispatchEvent(new Event('visibilitychange'));
  }, permission);
}

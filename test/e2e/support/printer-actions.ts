import type { Page } from '@playwright/test';

import { decodeEscPos, type PaperElement } from '@/dev/printer/decode-escpos';
import type { FakeBluetooth } from '@/dev/printer/fake-bluetooth';
import type { FakePrinter } from '@/dev/printer/fake-printer';

import { expect } from './fixtures';

export async function updatePrinter(page: Page, fields: Partial<FakePrinter>): Promise<void> {
  await page.evaluate(
    (fields) => void Object.assign(window.raseedPreview.services.bluetooth.printer, fields),
    fields,
  );
}

export async function updateBluetooth(page: Page, fields: Partial<FakeBluetooth>): Promise<void> {
  await page.evaluate(
    (fields) => void Object.assign(window.raseedPreview.services.bluetooth, fields),
    fields,
  );
}

/** Decodes the bytes that the fake printer has received, once they hold `slipCount` slips. */
export async function waitForSlips(page: Page, slipCount: number): Promise<PaperElement[][]> {
  let slips: PaperElement[][] = [];
  await expect
    .poll(
      async () => {
        const bytes = await page.evaluate(
          () => window.raseedPreview.services.bluetooth.printer.receivedBytes,
        );
        slips = decodeEscPos(Uint8Array.from(bytes)).slips;
        return slips.length;
      },
      { timeout: 60_000 },
    )
    .toBe(slipCount);
  return slips;
}

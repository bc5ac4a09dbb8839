import { PNG } from 'pngjs';

import { findBillDetail } from '@/core/billing/bill-queries';
import { findLogoBase64 } from '@/core/outlet/outlet';
import { encodeReceipt } from '@/core/printing/encode-receipt';
import { PrintQueue } from '@/core/printing/print-queue';
import { updatePrintSettings } from '@/core/printing/print-settings';
import { countActiveJobs } from '@/core/printing/unprinted-jobs';
import { createBillReceipt } from '@/core/receipts/bill-receipt';
import { decodeEscPos } from '@/dev/printer/decode-escpos';
import { convertToRgba, createPaperRenderer, drawSlip } from '@/dev/printer/draw-slip';
import { FakePrinter } from '@/dev/printer/fake-printer';

import { loadSkia, readFontBytes } from './printing-services';

export function pairFakePrinter({ database }, settings = {}) {
  const { id, name } = new FakePrinter();
  updatePrintSettings(database, { printer: { id, name }, ...settings });
}

/** Returns the queue and the failures that it has reported. */
export function startPrintQueue(context) {
  const failures = [];
  return { queue: new PrintQueue(context, (failure) => failures.push(failure)), failures };
}

export async function waitUntil(isDone) {
  while (!isDone()) await new Promise((resolve) => setTimeout(resolve, 0));
}

export function waitUntilQueueIsIdle({ database }) {
  return waitUntil(() => countActiveJobs(database) === 0);
}

export function getBillReceipt({ database }, bill, options?) {
  return createBillReceipt(findBillDetail(database, bill.id), options);
}

/** The paper that a printer makes of `document`. */
export async function printDocument({ database }, document, settings = {}) {
  const bytes = await encodeReceipt(document, {
    paperWidthMm: 58,
    isCompatibilityMode: false,
    loadSkia,
    findLogo: (logoId) => findLogoBase64(database, logoId),
    ...settings,
  });
  return decodeEscPos(bytes).slips.flat();
}

export async function drawSlipBitmap(slip, widthDots = 384) {
  const fontBytes = await readFontBytes('noto-sans-mono/500Medium/NotoSansMono_500Medium');
  return drawSlip(createPaperRenderer((await loadSkia()).skia, fontBytes), slip, widthDots);
}

export function encodePng(bitmap) {
  const png = new PNG({ width: bitmap.width, height: bitmap.height });
  png.data = Buffer.from(convertToRgba(bitmap));
  return PNG.sync.write(png, { colorType: 0 });
}

import { concatenateBytes } from '@/core/bytes/concatenate-bytes';
import type { ReceiptDocument } from '@/core/receipts/receipt-document';
import { yieldToEventLoop } from '@/core/time/yield-to-event-loop';

import type { Bitmap } from './bitmap';
import { canPrintAsText, encodeCellLine } from './cell-line';
import { encodeRaster } from './encode-raster';
import { JOB_END, JOB_START } from './escpos';
import { layoutReceipt, type PrintLine } from './layout-receipt';
import { PAPER_WIDTH_DOTS } from './paper';
import type { PrintSettings } from './print-settings';
import { rasterizeLine } from './rasterize-line';
import { rasterizeLogo } from './rasterize-logo';
import { rasterizeQrCode, rasterizeRuler } from './rasterize-shapes';
import type { SkiaLoader } from './skia-runtime';

// Drawing shares the JavaScript thread with the cashier's taps.
const BITMAPS_PER_TASK = 4;

interface EncodeOptions extends Pick<PrintSettings, 'paperWidthMm' | 'isCompatibilityMode'> {
  /** Not called for a document that has only ASCII text and no logo. */
  loadSkia: SkiaLoader;
  findLogo(logoId: string): string | null;
}

async function rasterizePrintLine(line: PrintLine, options: EncodeOptions): Promise<Bitmap | null> {
  const widthDots = PAPER_WIDTH_DOTS[options.paperWidthMm];
  switch (line.type) {
    case 'cells':
      return rasterizeLine(await options.loadSkia(), line, widthDots);
    case 'qrCode':
      return rasterizeQrCode(line.content, widthDots);
    case 'ruler':
      return rasterizeRuler(widthDots);
    case 'logo': {
      const imageBase64 = options.findLogo(line.logoId);
      return imageBase64 === null
        ? null
        : rasterizeLogo((await options.loadSkia()).skia, imageBase64, widthDots);
    }
  }
}

/** One print job's ESC/POS bytes. ASCII lines use text mode, and all others are bitmaps. */
export async function encodeReceipt(document: ReceiptDocument, options: EncodeOptions): Promise<Uint8Array> {
  const parts: Uint8Array[] = [JOB_START];
  let bitmapCount = 0;
  for (const line of layoutReceipt(document, PAPER_WIDTH_DOTS[options.paperWidthMm])) {
    if (line.type === 'cells' && canPrintAsText(line)) {
      parts.push(...encodeCellLine(line));
      continue;
    }
    const bitmap = await rasterizePrintLine(line, options);
    if (bitmap) parts.push(encodeRaster(bitmap, { isFullWidth: options.isCompatibilityMode }));
    bitmapCount += 1;
    if (bitmapCount % BITMAPS_PER_TASK === 0) await yieldToEventLoop();
  }
  return concatenateBytes([...parts, JOB_END]);
}

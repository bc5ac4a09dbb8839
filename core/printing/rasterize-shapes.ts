import { create as createQrCode } from 'qrcode';

import { type Bitmap, createBitmap, fillRectangle } from './bitmap';

const TARGET_QR_SIZE_DOTS = 200;
const MIN_MODULE_DOTS = 4;
const QUIET_ZONE_MODULES = 4;

const DOTS_PER_MM = 8;
const RULER_HEIGHT = 32;

/** Centred in the bitmap, because many printers have no QR command and clones ignore `ESC a` for bitmaps. */
export function rasterizeQrCode(content: string, widthDots: number): Bitmap {
  const { modules } = createQrCode(content, { errorCorrectionLevel: 'M' });
  const paddedSize = modules.size + 2 * QUIET_ZONE_MODULES;
  const preferredDots = Math.max(MIN_MODULE_DOTS, Math.round(TARGET_QR_SIZE_DOTS / modules.size));
  const moduleDots = Math.min(preferredDots, Math.floor(widthDots / paddedSize));
  const bitmap = createBitmap(widthDots, paddedSize * moduleDots);
  const left = Math.floor((widthDots - modules.size * moduleDots) / 2);

  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      const top = (QUIET_ZONE_MODULES + row) * moduleDots;
      if (modules.get(row, column))
        fillRectangle(bitmap, left + column * moduleDots, top, moduleDots, moduleDots);
    }
  }
  return bitmap;
}

/** A tick at each millimetre of the printable width, with longer ones at each 5 and 10. */
export function rasterizeRuler(widthDots: number): Bitmap {
  const bitmap = createBitmap(widthDots, RULER_HEIGHT);
  fillRectangle(bitmap, 0, 0, widthDots, 2);
  for (let mm = 0; mm < widthDots / DOTS_PER_MM; mm += 1) {
    const tickHeight = 10 + (mm % 5 === 0 ? 7 : 0) + (mm % 10 === 0 ? 7 : 0);
    fillRectangle(bitmap, mm * DOTS_PER_MM, 0, 2, tickHeight);
  }
  fillRectangle(bitmap, widthDots - 2, 0, 2, 24);
  return bitmap;
}

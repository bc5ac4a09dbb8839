import type { SkFont } from '@shopify/react-native-skia';

import { concatenateBytes } from '@/core/bytes/concatenate-bytes';
import { type Bitmap, createBitmap, getBytesPerRow, packAlphaChannel } from '@/core/printing/bitmap';
import { drawPixels } from '@/core/printing/draw-pixels';
import { COLUMN_WIDTH_DOTS } from '@/core/printing/paper';
import type { SkiaApi } from '@/core/printing/skia-runtime';

import type { PaperElement, TextElement } from './decode-escpos';

// Noto Sans Mono advances 12 dots at this size, and is stretched to the 12 × 24 cell of a printer's font.
const FONT_SIZE = 20;
const FONT_STRETCH = 1.2;
const CELL_HEIGHT = 24;
const CELL_BASELINE = 19;
const LINE_GAP = 6;

export interface PaperRenderer {
  skia: SkiaApi;
  font: SkFont;
}

export function createPaperRenderer(skia: SkiaApi, monospaceFontBytes: Uint8Array): PaperRenderer {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(monospaceFontBytes));
  if (!typeface) throw new Error('monospaceFontBytes is not a valid typeface');
  return { skia, font: skia.Font(typeface, FONT_SIZE) };
}

/** A line that is longer than the paper wraps, as on a printer. */
function drawText(
  { skia, font }: PaperRenderer,
  { text, printMode, isCentered }: TextElement,
  widthDots: number,
): Bitmap {
  const scaleX = printMode & 0x20 ? 2 : 1;
  const scaleY = printMode & 0x10 ? 2 : 1;
  const strikeOffsets = printMode & 0x08 ? [0, 1] : [0];
  const lines = text.match(new RegExp(`.{1,${widthDots / COLUMN_WIDTH_DOTS / scaleX}}`, 'g')) ?? [' '];
  const lineHeight = CELL_HEIGHT * scaleY + LINE_GAP;
  const paint = skia.Paint();
  const pixels = drawPixels(skia, widthDots, lines.length * lineHeight, (canvas) => {
    canvas.scale(scaleX, scaleY * FONT_STRETCH);
    lines.forEach((line, index) => {
      const baseline = (index * lineHeight + CELL_BASELINE * scaleY) / (scaleY * FONT_STRETCH);
      const left = isCentered ? (widthDots / scaleX - line.length * COLUMN_WIDTH_DOTS) / 2 : 0;
      const positions = Array.from(line, (_, column) => skia.Point(column * COLUMN_WIDTH_DOTS, 0));
      for (const offset of strikeOffsets)
        canvas.drawGlyphs(font.getGlyphIDs(line), positions, left + offset, baseline, font, paint);
    });
  });
  return packAlphaChannel(pixels, widthDots);
}

function resizeBand({ width, height, data }: Bitmap, widthDots: number): Bitmap {
  const bitmap = createBitmap(widthDots, height);
  const rowLength = getBytesPerRow(Math.min(width, widthDots));
  for (let y = 0; y < height; y += 1) {
    const offset = y * getBytesPerRow(width);
    bitmap.data.set(data.subarray(offset, offset + rowLength), y * getBytesPerRow(widthDots));
  }
  return bitmap;
}

export function drawSlip(renderer: PaperRenderer, slip: PaperElement[], widthDots: number): Bitmap {
  const bitmaps = slip.map((element) =>
    element.type === 'band' ? resizeBand(element.bitmap, widthDots) : drawText(renderer, element, widthDots),
  );
  const data = concatenateBytes(bitmaps.map((bitmap) => bitmap.data));
  return { width: widthDots, height: data.length / getBytesPerRow(widthDots), data };
}

/** Opaque black and white RGBA pixels. `bitmap.width` is a multiple of 8. */
export function convertToRgba({ width, height, data }: Bitmap): Uint8ClampedArray<ArrayBuffer> {
  const pixels = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let index = 0; index < width * height; index += 1) {
    if ((data[index >> 3] ?? 0) & (0x80 >> (index & 7))) pixels.fill(0, 4 * index, 4 * index + 3);
  }
  return pixels;
}

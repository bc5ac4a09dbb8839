import type { SkParagraph, TextAlign } from '@shopify/react-native-skia';

import type { ReceiptEmphasis } from '@/core/receipts/receipt-document';

import { type Bitmap, cropBlankRows, packAlphaChannel } from './bitmap';
import { type Cell, type CellLine, getWidthScale } from './cell-line';
import { drawPixels } from './draw-pixels';
import { COLUMN_WIDTH_DOTS } from './paper';
import { RECEIPT_FONT_FAMILIES, type SkiaRuntime } from './skia-runtime';

const TEXT_ALIGNS: Record<Cell['align'], TextAlign> = { left: 0, right: 1, center: 2 };
const FONT_SIZES: Record<ReceiptEmphasis, number> = { regular: 21, bold: 21, large: 28, huge: 36 };
const LINE_HEIGHT = 1.45;
// Devanagari letters are smaller than Tamil and Latin ones of the same font size.
const DEVANAGARI_SCALE = 1.15;
const MIN_FONT_SCALE = 0.7;
// Stacked vowel signs can extend past the line's box.
const OVERFLOW_ROWS = 8;
// A text-mode line has all of its spacing below it. This evens the gaps where the two kinds of line meet.
const UPWARD_SHIFT_ROWS = 2;

// Canvas.drawText does no shaping and puts Tamil vowel signs in the wrong order.
function createParagraph(
  { skia, fontProvider }: SkiaRuntime,
  cell: Cell,
  emphasis: ReceiptEmphasis,
  fontScale = 1,
): SkParagraph {
  const scriptScale = /[\u0900-\u097f]/.test(cell.text) ? DEVANAGARI_SCALE : 1;
  const paragraph = skia.ParagraphBuilder.Make({ textAlign: TEXT_ALIGNS[cell.align] }, fontProvider)
    .pushStyle({
      color: skia.Color('black'),
      fontFamilies: [...RECEIPT_FONT_FAMILIES],
      fontSize: Math.floor(FONT_SIZES[emphasis] * scriptScale * fontScale),
      fontStyle: { weight: emphasis === 'regular' ? 500 : 700 },
      heightMultiplier: LINE_HEIGHT / scriptScale,
      halfLeading: true,
    })
    .addText(cell.text)
    .build();
  paragraph.layout(getCellWidth(cell, emphasis));
  return paragraph;
}

function getCellWidth(cell: Cell, emphasis: ReceiptEmphasis): number {
  return cell.columnCount * COLUMN_WIDTH_DOTS * getWidthScale(emphasis);
}

/** Reduces the font size when a word is wider than the cell, so that the word is not split. */
function fitParagraph(runtime: SkiaRuntime, cell: Cell, emphasis: ReceiptEmphasis): SkParagraph {
  const paragraph = createParagraph(runtime, cell, emphasis);
  if (paragraph.getLineMetrics().length === 1) return paragraph;

  // getMinIntrinsicWidth measures the widest word only in a layout that splits no word.
  paragraph.layout(Number.MAX_SAFE_INTEGER);
  const fontScale = getCellWidth(cell, emphasis) / paragraph.getMinIntrinsicWidth();
  paragraph.dispose();
  return createParagraph(runtime, cell, emphasis, Math.min(1, Math.max(MIN_FONT_SCALE, fontScale)));
}

export function rasterizeLine(
  runtime: SkiaRuntime,
  { cells, emphasis }: CellLine,
  widthDots: number,
): Bitmap {
  const placements: { paragraph: SkParagraph; left: number; ascent: number }[] = [];
  let left = 0;
  for (const cell of cells) {
    if (cell.text !== '') {
      const paragraph = fitParagraph(runtime, cell, emphasis);
      placements.push({ paragraph, left, ascent: paragraph.getLineMetrics()[0]?.baseline ?? 0 });
    }
    left += getCellWidth(cell, emphasis);
  }

  const baseline = OVERFLOW_ROWS + Math.ceil(Math.max(...placements.map(({ ascent }) => ascent)));
  const descent = Math.max(...placements.map(({ paragraph, ascent }) => paragraph.getHeight() - ascent));
  const pixels = drawPixels(
    runtime.skia,
    widthDots,
    baseline + Math.ceil(descent) + OVERFLOW_ROWS,
    (canvas) => {
      for (const placement of placements) {
        placement.paragraph.paint(canvas, placement.left, baseline - placement.ascent - UPWARD_SHIFT_ROWS);
        placement.paragraph.dispose();
      }
    },
  );
  return cropBlankRows(packAlphaChannel(pixels, widthDots), OVERFLOW_ROWS);
}

import type { PaperWidthMm } from './print-settings';

export const PAPER_WIDTH_DOTS: Record<PaperWidthMm, number> = { 58: 384, 80: 576 };

/** The width of a character of the printer's built-in font. */
export const COLUMN_WIDTH_DOTS = 12;

import type { ReceiptEmphasis } from '@/core/receipts/receipt-document';

import { encodeTextLine, isPrintableAscii } from './escpos';

export interface Cell {
  text: string;
  /** In characters of the printer's font at the line's emphasis. */
  columnCount: number;
  /** A centred cell is the only cell of its line. */
  align: 'left' | 'center' | 'right';
}

/** Cells side by side. Each wraps within its own columns. */
export interface CellLine {
  type: 'cells';
  cells: Cell[];
  emphasis: ReceiptEmphasis;
}

const ASCII_SUBSTITUTES: Record<string, string> = { '₹': 'Rs.', '×': 'x', '−': '-', '’': "'", '·': '-' };

// The phone's colour emoji would print as black blobs.
const EMOJI_PATTERN = /[\u{1f000}-\u{1faff}\u2600-\u27bf]\u200d?|\ufe0f/gu;

/** Replaces control characters, which a printer would run as commands, and symbols that have an ASCII form. */
export function sanitizePrintText(text: string): string {
  return text
    .replace(EMOJI_PATTERN, '')
    .replace(/[\x00-\x1f\x7f-\x9f\u00a0\u202f]/g, ' ')
    .replace(/[₹×−’·]/g, (symbol) => ASCII_SUBSTITUTES[symbol] ?? symbol);
}

export function getWidthScale(emphasis: ReceiptEmphasis): number {
  return emphasis === 'huge' ? 2 : 1;
}

export function canPrintAsText(line: CellLine): boolean {
  return line.cells.every((cell) => isPrintableAscii(cell.text));
}

/** Breaks at spaces, and inside a word only when it is longer than `columnCount`. */
function wrapText(text: string, columnCount: number): string[] {
  const linePattern = new RegExp(`\\S.{0,${columnCount - 1}}(?= |$)|\\S{${columnCount}}`, 'g');
  return (text.match(linePattern) ?? ['']).map((line) => line.trimEnd());
}

function padText(text: string, { columnCount, align }: Cell): string {
  return align === 'right' ? text.padStart(columnCount) : text.padEnd(columnCount);
}

/** The text-mode bytes of a line that `canPrintAsText`. */
export function encodeCellLine({ cells, emphasis }: CellLine): Uint8Array[] {
  const wrappedCells = cells.map((cell) => ({ cell, lines: wrapText(cell.text, cell.columnCount) }));
  const lineCount = Math.max(...wrappedCells.map(({ lines }) => lines.length));
  return Array.from({ length: lineCount }, (_, index) => {
    const text = wrappedCells.map(({ cell, lines }) => padText(lines[index] ?? '', cell)).join('');
    return encodeTextLine(text.trimEnd(), emphasis, cells[0]?.align === 'center');
  });
}

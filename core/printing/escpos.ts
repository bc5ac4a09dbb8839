import { concatenateBytes } from '@/core/bytes/concatenate-bytes';
import type { ReceiptEmphasis } from '@/core/receipts/receipt-document';

import { getBytesPerRow } from './bitmap';
import { BAND_HEADER_LENGTH, MAX_BAND_HEIGHT } from './encode-raster';
import { PAPER_WIDTH_DOTS } from './paper';

const EOT = 0x04;
const LF = 0x0a;
const DLE = 0x10;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

/** `ESC @`, `FS .`, `ESC a 0`. The reset puts many printers in Chinese mode, which `FS .` cancels. */
export const JOB_START = Uint8Array.of(ESC, 0x40, FS, 0x2e, ESC, 0x61, 0);

/** Four line feeds and `GS V 1`, which a printer without a cutter ignores. */
export const JOB_END = Uint8Array.of(LF, LF, LF, LF, GS, 0x56, 1);

export const PAPER_STATUS_REQUEST = Uint8Array.of(DLE, EOT, 4);

// The parameter of `ESC !`: 0x08 is bold, 0x10 double height and 0x20 double width.
const PRINT_MODES: Record<ReceiptEmphasis, number> = { regular: 0, bold: 0x08, large: 0x18, huge: 0x38 };

export function isPrintableAscii(text: string): boolean {
  return /^[\x20-\x7e]*$/.test(text);
}

export function encodeTextLine(text: string, emphasis: ReceiptEmphasis, isCentered: boolean): Uint8Array {
  if (!isPrintableAscii(text)) {
    throw new RangeError(`text must hold only bytes 0x20 to 0x7E, got ${JSON.stringify(text)}`);
  }
  let line = [...Array.from(text, (character) => character.charCodeAt(0)), LF];
  if (emphasis !== 'regular')
    line = [ESC, 0x21, PRINT_MODES[emphasis], ...line, ESC, 0x21, PRINT_MODES.regular];
  if (isCentered) line = [ESC, 0x61, 1, ...line, ESC, 0x61, 0];
  return Uint8Array.from(line);
}

/** Completes the band that an interrupted job left open with NUL bytes, and cuts off the partial receipt. */
export function encodeRecovery(): Uint8Array {
  const maxBandLength = BAND_HEADER_LENGTH + MAX_BAND_HEIGHT * getBytesPerRow(PAPER_WIDTH_DOTS[80]);
  return concatenateBytes([new Uint8Array(maxBandLength), JOB_START, JOB_END]);
}

/** A reply to `PAPER_STATUS_REQUEST` has the fixed bits 0xx1xx10. Bits 5 and 6 are the paper-end sensor. */
export function isOutOfPaper(status: number | null): boolean {
  return status !== null && (status & 0x93) === 0x12 && (status & 0x60) === 0x60;
}

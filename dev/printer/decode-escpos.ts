import type { Bitmap } from '@/core/printing/bitmap';

export interface TextElement {
  type: 'text';
  text: string;
  /** The parameter of `ESC !`. */
  printMode: number;
  isCentered: boolean;
}

export type PaperElement = TextElement | { type: 'band'; bitmap: Bitmap };

export interface DecodedPaper {
  /** One entry for each cut, and a last one for paper that is printed but not cut. */
  slips: PaperElement[][];
  /** The offsets at which a `DLE EOT` status request ends. */
  statusRequestOffsets: number[];
}

const COMMAND_PREFIXES = [0x10, 0x1b, 0x1c, 0x1d];

// Keyed by a command's first two bytes. A printer skips the two bytes of an unknown command.
const COMMAND_LENGTHS: Record<number, number> = { 0x1004: 3, 0x1b21: 3, 0x1b61: 3, 0x1d56: 3, 0x1d76: 8 };

/** Interprets `bytes` as a printer does. An incomplete last command prints nothing. */
export function decodeEscPos(bytes: Uint8Array): DecodedPaper {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const slips: PaperElement[][] = [];
  const statusRequestOffsets: number[] = [];
  let slip: PaperElement[] = [];
  let text = '';
  let printMode = 0;
  let isCentered = false;

  for (let offset = 0; offset < bytes.length;) {
    const byte = view.getUint8(offset);
    if (!COMMAND_PREFIXES.includes(byte)) {
      if (byte >= 0x20) text += String.fromCharCode(byte);
      if (byte === 0x0a) {
        slip.push({ type: 'text', text, printMode, isCentered });
        text = '';
      }
      offset += 1;
      continue;
    }

    const command = (byte << 8) | (bytes[offset + 1] ?? 0);
    const start = offset;
    offset += COMMAND_LENGTHS[command] ?? 2;
    if (offset > bytes.length) break;

    if (command === 0x1004) statusRequestOffsets.push(offset);
    if (command === 0x1b21) printMode = view.getUint8(start + 2);
    if (command === 0x1b61) isCentered = view.getUint8(start + 2) === 1;
    if (command === 0x1b40) [text, printMode, isCentered] = ['', 0, false];
    if (command === 0x1d56) {
      slips.push(slip);
      slip = [];
    }
    if (command === 0x1d76) {
      const rowLength = view.getUint16(start + 4, true);
      const height = view.getUint16(start + 6, true);
      const data = bytes.slice(offset, (offset += rowLength * height));
      if (offset <= bytes.length) slip.push({ type: 'band', bitmap: { width: 8 * rowLength, height, data } });
    }
  }
  return { slips: slip.length > 0 ? [...slips, slip] : slips, statusRequestOffsets };
}

/** The text-mode lines of `slip`. */
export function getSlipText(slip: PaperElement[]): string {
  return slip.flatMap((element) => (element.type === 'text' ? [element.text] : [])).join('\n');
}

import { type Bitmap, getBytesPerRow, getTrimmedRowLength } from './bitmap';

// Clones fail on bands from 256 rows, and at heights that are multiples of 48.
export const MAX_BAND_HEIGHT = 24;
export const BAND_HEADER_LENGTH = 8;

const PRINT_RASTER_COMMAND = [0x1d, 0x76, 0x30, 0x00];

interface Band {
  top: number;
  height: number;
  /** Zero for a band of blank rows. */
  rowLength: number;
}

/** Blank rows and printed rows get separate bands, each as narrow as its longest row. */
function splitIntoBands(bitmap: Bitmap, isFullWidth: boolean): Band[] {
  const bands: Band[] = [];
  let band: Band | undefined;
  for (let y = 0; y < bitmap.height; y += 1) {
    const rowLength = isFullWidth ? getBytesPerRow(bitmap.width) : getTrimmedRowLength(bitmap, y);
    if (!band || band.height === MAX_BAND_HEIGHT || (band.rowLength === 0) !== (rowLength === 0)) {
      band = { top: y, height: 0, rowLength: 0 };
      bands.push(band);
    }
    band.height += 1;
    band.rowLength = Math.max(band.rowLength, rowLength);
  }
  return bands;
}

/** `bitmap` as `GS v 0` commands. Blank rows are bands one byte wide, because the unit of `ESC J` varies. */
export function encodeRaster(bitmap: Bitmap, { isFullWidth = false } = {}): Uint8Array {
  const { width, height, data } = bitmap;
  const bytesPerRow = getBytesPerRow(width);
  if (data.length !== bytesPerRow * height) {
    throw new RangeError(
      `data.length must be ${bytesPerRow * height} for ${width} × ${height}, got ${data.length}`,
    );
  }

  const bands = splitIntoBands(bitmap, isFullWidth);
  const bytes = new Uint8Array(bands.length * BAND_HEADER_LENGTH + data.length);
  let offset = 0;
  for (const band of bands) {
    const rowLength = Math.max(1, band.rowLength);
    bytes.set([...PRINT_RASTER_COMMAND, rowLength & 0xff, rowLength >> 8, band.height, 0], offset);
    offset += BAND_HEADER_LENGTH;
    for (let y = band.top; y < band.top + band.height; y += 1) {
      bytes.set(data.subarray(y * bytesPerRow, y * bytesPerRow + rowLength), offset);
      offset += rowLength;
    }
  }
  return bytes.slice(0, offset);
}

/** 1 bit per pixel, most significant bit first, 1 is black. Each row is padded with 0 to whole bytes. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

export function getBytesPerRow(width: number): number {
  return (width + 7) >> 3;
}

export function createBitmap(width: number, height: number): Bitmap {
  return { width, height, data: new Uint8Array(getBytesPerRow(width) * height) };
}

export function setPixel({ width, data }: Bitmap, x: number, y: number): void {
  const index = y * getBytesPerRow(width) + (x >> 3);
  data[index] = (data[index] ?? 0) | (0x80 >> (x & 7));
}

export function fillRectangle(
  bitmap: Bitmap,
  left: number,
  top: number,
  width: number,
  height: number,
): void {
  for (let y = top; y < top + height; y += 1) {
    for (let x = left; x < left + width; x += 1) setPixel(bitmap, x, y);
  }
}

/** The length in bytes of row `y` without its blank right side. */
export function getTrimmedRowLength({ width, data }: Bitmap, y: number): number {
  const rowOffset = y * getBytesPerRow(width);
  let length = getBytesPerRow(width);
  while (length > 0 && data[rowOffset + length - 1] === 0) length -= 1;
  return length;
}

/** Removes up to `maxRowCount` blank rows from the top and from the bottom. */
export function cropBlankRows(bitmap: Bitmap, maxRowCount: number): Bitmap {
  let top = 0;
  let bottom = bitmap.height;
  const minBottom = bottom - maxRowCount;
  while (top < Math.min(maxRowCount, bottom) && getTrimmedRowLength(bitmap, top) === 0) top += 1;
  while (bottom > Math.max(minBottom, top) && getTrimmedRowLength(bitmap, bottom - 1) === 0) bottom -= 1;
  const bytesPerRow = getBytesPerRow(bitmap.width);
  const data = bitmap.data.subarray(top * bytesPerRow, bottom * bytesPerRow);
  return { width: bitmap.width, height: bottom - top, data };
}

/** Thresholds the alpha channel of the RGBA `pixels`. `width` is a multiple of 8. */
export function packAlphaChannel(pixels: Uint8Array, width: number): Bitmap {
  const bitmap = createBitmap(width, pixels.length / 4 / width);
  const { data } = bitmap;
  for (let index = 0, offset = 3; index < data.length; index += 1) {
    let byte = 0;
    for (let bit = 0; bit < 8; bit += 1, offset += 4) byte = (byte << 1) | ((pixels[offset] ?? 0) >> 7);
    data[index] = byte;
  }
  return bitmap;
}

import fc from 'fast-check';

import { createBitmap, fillRectangle } from '@/core/printing/bitmap';
import { encodeRaster } from '@/core/printing/encode-raster';
import { decodeEscPos } from '@/dev/printer/decode-escpos';

function decodeBands(bytes) {
  return decodeEscPos(bytes)
    .slips.flat()
    .map(({ bitmap }) => bitmap);
}

function decodeRows(bytes, bytesPerRow) {
  return decodeBands(bytes).flatMap(({ width, height, data }) =>
    Array.from({ length: height }, (_, y) => {
      const row = [...data.subarray((y * width) / 8, ((y + 1) * width) / 8)];
      return [...row, ...Array(bytesPerRow - row.length).fill(0)];
    }),
  );
}

test.each([false, true])('any bitmap decodes to the same pixels when isFullWidth is %s', (isFullWidth) => {
  const row = fc.oneof(
    fc.constant([0, 0, 0, 0]),
    fc.array(fc.constantFrom(0, 0x0a, 0x1b, 0x1d, 0xff), { minLength: 4, maxLength: 4 }),
  );

  fc.assert(
    fc.property(fc.array(row, { maxLength: 120, size: 'max' }), (rows) => {
      const bitmap = { width: 32, height: rows.length, data: Uint8Array.from(rows.flat()) };
      expect(decodeRows(encodeRaster(bitmap, { isFullWidth }), 4)).toEqual(rows);
    }),
    { seed: 1 },
  );
});

test('splits a tall bitmap into bands of at most 24 rows', () => {
  const bitmap = createBitmap(384, 50);
  bitmap.data.fill(0xff);

  expect(decodeBands(encodeRaster(bitmap)).map(({ height }) => height)).toEqual([24, 24, 2]);
});

test('sends blank rows one byte wide and trims the right side of printed rows', () => {
  const bitmap = createBitmap(384, 3);
  fillRectangle(bitmap, 8, 2, 1, 1);

  expect([...encodeRaster(bitmap)]).toEqual([
    ...[0x1d, 0x76, 0x30, 0, 1, 0, 2, 0, 0, 0],
    ...[0x1d, 0x76, 0x30, 0, 2, 0, 1, 0, 0, 0x80],
  ]);
});

test('keeps every band at full width when isFullWidth is set', () => {
  const bands = decodeBands(encodeRaster(createBitmap(576, 30), { isFullWidth: true }));

  expect(bands.map(({ width }) => width)).toEqual([576, 576]);
});

test('refuses data whose length does not match the size', () => {
  expect(() => encodeRaster({ width: 16, height: 2, data: new Uint8Array(3) })).toThrow(
    'data.length must be 4',
  );
});

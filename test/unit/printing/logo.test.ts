import { PNG } from 'pngjs';

import { rasterizeLogo } from '@/core/printing/rasterize-logo';
import { loadSkia } from '@/test/support/printing-services';

const WIDTH_DOTS = 384;

/** `getColor` returns a pixel as 0xRRGGBBAA. */
async function rasterizeImage(width, height, getColor) {
  const png = new PNG({ width, height });
  const view = new DataView(png.data.buffer, png.data.byteOffset);
  for (let index = 0; index < width * height; index += 1) {
    view.setUint32(4 * index, getColor(index % width, (index / width) | 0));
  }
  const base64 = PNG.sync.write(png, { filterType: 0, deflateLevel: 1 }).toString('base64');
  return rasterizeLogo((await loadSkia()).skia, base64, WIDTH_DOTS);
}

function measureInk({ data, height }) {
  const xs = [];
  const ys = [];
  for (let index = 0; index < WIDTH_DOTS * height; index += 1) {
    if (!(data[index >> 3] & (0x80 >> (index & 7)))) continue;
    xs.push(index % WIDTH_DOTS);
    ys.push(Math.floor(index / WIDTH_DOTS));
  }
  const [left, right] = [Math.min(...xs), Math.max(...xs) + 1];
  const inkHeight = ys.at(-1) - ys[0] + 1;
  return { left, right, height: inkHeight, density: xs.length / ((right - left) * inkHeight) };
}

test('the transparent part of a logo prints as paper, although its colour is black', async () => {
  const isInSquare = (x, y) => x >= 40 && x < 120 && y >= 40 && y < 120;

  const bitmap = await rasterizeImage(160, 160, (x, y) => (isInSquare(x, y) ? 0x000000ff : 0));

  expect(measureInk(bitmap)).toEqual({ left: 152, right: 232, height: 80, density: 1 });
});

test('a 12-megapixel logo is centred, under 200 dots high, and averages its fine detail to grey', async () => {
  const bitmap = await rasterizeImage(4000, 3000, (x) => (x % 2 === 0 ? 0x000000ff : 0xffffffff));

  const ink = measureInk(bitmap);
  expect(bitmap.height).toBeLessThanOrEqual(200);
  expect(ink.height).toBe(160);
  expect(Math.abs(ink.left - (WIDTH_DOTS - ink.right))).toBeLessThanOrEqual(1);
  expect(ink.density).toBeGreaterThan(0.45);
  expect(ink.density).toBeLessThan(0.6);
});

test('a wide logo fits the paper', async () => {
  expect(measureInk(await rasterizeImage(1000, 100, () => 0x000000ff))).toMatchObject({
    left: 48,
    right: 336,
  });
});

test('an off-white background prints no dots', async () => {
  const bitmap = await rasterizeImage(160, 160, () => 0xf2f0eeff);

  expect(bitmap.data.every((byte) => byte === 0)).toBe(true);
});

test('a logo that cannot be decoded is omitted', async () => {
  expect(rasterizeLogo((await loadSkia()).skia, 'AAAA', WIDTH_DOTS)).toBeNull();
});

import { PNG } from 'pngjs';

const SIDE_PIXELS = 400;

/** A picked file that holds concentric green rings on a transparent ground. */
export function createLogoFile(): { name: string; mimeType: string; buffer: Buffer } {
  const png = new PNG({ width: SIDE_PIXELS, height: SIDE_PIXELS });
  const center = SIDE_PIXELS / 2;
  for (let pixelIndex = 0; pixelIndex < SIDE_PIXELS ** 2; pixelIndex += 1) {
    const radius = Math.hypot((pixelIndex % SIDE_PIXELS) - center, pixelIndex / SIDE_PIXELS - center);
    if (radius < center && Math.floor(radius / 40) % 2 === 0) png.data.set([23, 84, 58, 255], pixelIndex * 4);
  }
  return { name: 'logo.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

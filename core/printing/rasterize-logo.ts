import type { FilterMode, MipmapMode } from '@shopify/react-native-skia';

import { type Bitmap, createBitmap, cropBlankRows, setPixel } from './bitmap';
import { drawPixels } from './draw-pixels';
import type { SkiaApi } from './skia-runtime';

const MAX_LOGO_HEIGHT = 160;
const MAX_LOGO_WIDTH_FRACTION = 0.75;
const BOTTOM_MARGIN_ROWS = 10;
// Luminance is stretched between these, so that off-white and near-black areas print without speckles.
const BLACK_LUMINANCE = 40;
const WHITE_LUMINANCE = 235;
const FILTER_MODE_LINEAR: FilterMode.Linear = 1;
const MIPMAP_MODE_LINEAR: MipmapMode.Linear = 2;

/** The Rec. 601 luminance of opaque RGBA `pixels`. */
function getLuminances(pixels: Uint8Array): Float32Array {
  return new Float32Array(pixels.length / 4).map((_, index) => {
    const offset = 4 * index;
    const luminance =
      0.299 * (pixels[offset] ?? 0) + 0.587 * (pixels[offset + 1] ?? 0) + 0.114 * (pixels[offset + 2] ?? 0);
    return Math.min(
      255,
      Math.max(0, (255 * (luminance - BLACK_LUMINANCE)) / (WHITE_LUMINANCE - BLACK_LUMINANCE)),
    );
  });
}

/** Floyd–Steinberg error diffusion, centred in a bitmap `widthDots` wide. */
function ditherPixels(pixels: Uint8Array, width: number, widthDots: number): Bitmap {
  const luminances = getLuminances(pixels);
  const height = luminances.length / width;
  const bitmap = createBitmap(widthDots, height);
  const left = Math.floor((widthDots - width) / 2);

  function addError(x: number, y: number, error: number): void {
    if (x >= 0 && x < width && y < height)
      luminances[y * width + x] = (luminances[y * width + x] ?? 0) + error;
  }

  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const luminance = luminances[y * width + x] ?? 0;
      if (luminance < 128) setPixel(bitmap, left + x, y);
      const error = (luminance < 128 ? luminance : luminance - 255) / 16;
      addError(x + 1, y, 7 * error);
      addError(x - 1, y + 1, 3 * error);
      addError(x, y + 1, 5 * error);
      addError(x + 1, y + 1, error);
    }
  }
  return bitmap;
}

/** Returns null for an image that cannot be decoded, because a bill must print even without its logo. */
export function rasterizeLogo(skia: SkiaApi, imageBase64: string, widthDots: number): Bitmap | null {
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(imageBase64));
  if (!image) return null;

  const scale = Math.min(
    MAX_LOGO_HEIGHT / image.height(),
    (MAX_LOGO_WIDTH_FRACTION * widthDots) / image.width(),
  );
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));
  const pixels = drawPixels(skia, width, height, (canvas) => {
    const source = skia.XYWHRect(0, 0, image.width(), image.height());
    canvas.clear(skia.Color('white'));
    canvas.drawImageRectOptions(
      image,
      source,
      skia.XYWHRect(0, 0, width, height),
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_LINEAR,
    );
  });
  image.dispose();

  const logo = cropBlankRows(ditherPixels(pixels, width, widthDots), height);
  const bitmap = createBitmap(widthDots, logo.height + BOTTOM_MARGIN_ROWS);
  bitmap.data.set(logo.data);
  return bitmap;
}

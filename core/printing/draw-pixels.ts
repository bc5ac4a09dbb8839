import type { AlphaType, ColorType, SkCanvas } from '@shopify/react-native-skia';

import type { SkiaApi } from './skia-runtime';

// Importing Skia's enums as values would load its native module.
const COLOR_TYPE_RGBA_8888: ColorType.RGBA_8888 = 4;
const ALPHA_TYPE_PREMULTIPLIED: AlphaType.Premul = 2;

/** Runs `draw` on a transparent CPU surface and returns its premultiplied RGBA pixels. */
export function drawPixels(
  skia: SkiaApi,
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Surface.Make failed for width ${width} and height ${height}`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('transparent'));
    draw(canvas);
    const imageInfo = { width, height, colorType: COLOR_TYPE_RGBA_8888, alphaType: ALPHA_TYPE_PREMULTIPLIED };
    const pixels = canvas.readPixels(0, 0, imageInfo);
    if (!pixels) throw new Error(`readPixels failed for width ${width} and height ${height}`);
    return pixels as Uint8Array;
  } finally {
    surface.dispose();
  }
}

import { readFileSync, writeFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import type { Bitmap } from '@/core/printing/bitmap';
import type { PaperElement } from '@/dev/printer/decode-escpos';
import { convertToRgba, createPaperRenderer, drawSlip } from '@/dev/printer/draw-slip';

import { loadSkia, readFontBytes } from './printing-services';

const MARGIN_DOTS = 24;

export async function drawSlipBitmap(slip: PaperElement[], widthDots = 384): Promise<Bitmap> {
  const fontBytes = await readFontBytes(
    '@expo-google-fonts/noto-sans-mono/500Medium/NotoSansMono_500Medium.ttf',
  );
  return drawSlip(createPaperRenderer((await loadSkia()).skia, fontBytes), slip, widthDots);
}

/** `bitmap` with the paper's unprinted margins. */
export function createPaperImage(bitmap: Bitmap): PNG {
  const { width, height } = bitmap;
  const source = Object.assign(new PNG({ width, height }), { data: Buffer.from(convertToRgba(bitmap)) });
  const image = new PNG({ width: width + 2 * MARGIN_DOTS, height: height + MARGIN_DOTS });
  image.data.fill(255);
  PNG.bitblt(source, image, 0, 0, width, height, MARGIN_DOTS, MARGIN_DOTS);
  return image;
}

/** Whether `slip` on 58 mm paper has the pixels of the PNG file. UPDATE_RECEIPTS=1 rewrites the file first. */
export async function matchesReferenceImage(slip: PaperElement[], referencePath: string): Promise<boolean> {
  const image = createPaperImage(await drawSlipBitmap(slip));
  if (process.env.UPDATE_RECEIPTS) writeFileSync(referencePath, PNG.sync.write(image, { colorType: 0 }));
  return PNG.sync.read(readFileSync(referencePath)).data.equals(image.data);
}

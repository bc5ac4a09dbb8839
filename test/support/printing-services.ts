import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { BlePrinterTransport } from '@/adapters/ble-printer-transport';
import { createSkiaLoader, type SkiaApi } from '@/core/printing/skia-runtime';
import { FakeBluetooth } from '@/dev/printer/fake-bluetooth';

const requireModule = createRequire(__filename);

async function loadCanvasKitApi(): Promise<SkiaApi> {
  const { JsiSkApi } = requireModule('@shopify/react-native-skia/lib/commonjs/skia/web');
  return JsiSkApi(await requireModule('canvaskit-wasm/full')());
}

export async function readFontBytes(path: string): Promise<Uint8Array> {
  return new Uint8Array(readFileSync(requireModule.resolve(`@expo-google-fonts/${path}.ttf`)));
}

/** Shared by a test file's contexts. CanvasKit loads only in a file that draws a bitmap. */
export const loadSkia = createSkiaLoader(
  loadCanvasKitApi,
  {
    ReceiptLatin: ['noto-sans/500Medium/NotoSans_500Medium', 'noto-sans/700Bold/NotoSans_700Bold'],
    ReceiptTamil: [
      'noto-sans-tamil/500Medium/NotoSansTamil_500Medium',
      'noto-sans-tamil/700Bold/NotoSansTamil_700Bold',
    ],
    ReceiptDevanagari: [
      'noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium',
      'noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold',
    ],
  },
  readFontBytes,
);

export function createTestPrinting() {
  const bluetooth = new FakeBluetooth();
  return { bluetooth, printerTransport: new BlePrinterTransport(bluetooth), loadSkia };
}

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
  return new Uint8Array(readFileSync(requireModule.resolve(path)));
}

/** Shared by a test file's contexts. CanvasKit loads only in a file that draws a bitmap. */
export const loadSkia = createSkiaLoader(
  loadCanvasKitApi,
  {
    ReceiptLatin: ['../../assets/fonts/noto-sans-500.ttf', '../../assets/fonts/noto-sans-700.ttf'],
    ReceiptTamil: [
      '@expo-google-fonts/noto-sans-tamil/500Medium/NotoSansTamil_500Medium.ttf',
      '@expo-google-fonts/noto-sans-tamil/700Bold/NotoSansTamil_700Bold.ttf',
    ],
    ReceiptDevanagari: [
      '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf',
      '@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf',
    ],
  },
  readFontBytes,
);

export function createTestPrinting() {
  const bluetooth = new FakeBluetooth();
  return { bluetooth, printerTransport: new BlePrinterTransport(bluetooth), loadSkia };
}

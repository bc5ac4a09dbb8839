import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import { BlePrinterTransport } from '@/adapters/ble-printer-transport';
import { RECEIPT_FONT_ASSETS } from '@/adapters/skia-fonts';
import type { PrintingServices } from '@/core/printing/printing-services';
import { createSkiaLoader, type SkiaApi } from '@/core/printing/skia-runtime';

import { FakeBluetooth } from './fake-bluetooth';

export interface FakePrintingServices extends PrintingServices {
  bluetooth: FakeBluetooth;
}

export async function fetchAssetBytes(assetModule: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function loadCanvasKitApi(): Promise<SkiaApi> {
  const { initCanvasKit, JsiSkApi } = await import('./canvaskit-modules');
  const canvasKit = await initCanvasKit({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  // The package declares its types once per build, and the two declarations are not assignable.
  return JsiSkApi(canvasKit) as unknown as SkiaApi;
}

export function createPreviewPrinting(): FakePrintingServices {
  const bluetooth = new FakeBluetooth();
  return {
    bluetooth,
    printerTransport: new BlePrinterTransport(bluetooth),
    loadSkia: createSkiaLoader(loadCanvasKitApi, RECEIPT_FONT_ASSETS, fetchAssetBytes),
  };
}

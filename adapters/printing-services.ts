import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { BleManager } from 'react-native-ble-plx';

import type { PrintingServices } from '@/core/printing/printing-services';
import { createSkiaLoader } from '@/core/printing/skia-runtime';

import { requestBluetoothAccess } from './ble-permissions';
import { BlePrinterTransport } from './ble-printer-transport';
import { RECEIPT_FONT_ASSETS } from './skia-fonts';

async function readAssetBytes(assetModule: number): Promise<Uint8Array> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`asset ${name} has no localUri after downloadAsync`);
  return new File(localUri).bytes();
}

async function isLocationOn(): Promise<boolean> {
  // package.json leaves this module out of the iOS build, where a static import would throw.
  const { hasServicesEnabledAsync } = await import('expo-location');
  return hasServicesEnabledAsync();
}

export function createPrintingServices(): PrintingServices {
  return {
    printerTransport: new BlePrinterTransport({
      createManager: () => new BleManager(),
      requestAccess: (operation) => requestBluetoothAccess(operation, isLocationOn),
    }),
    loadSkia: createSkiaLoader(
      async () => (await import('@shopify/react-native-skia')).Skia,
      RECEIPT_FONT_ASSETS,
      readAssetBytes,
    ),
  };
}

import type { BleError } from 'react-native-ble-plx';

import { PrinterError, type PrinterErrorCode } from '@/core/printing/printer-transport';

// Keyed by BleErrorCode. Importing that enum as a value would load the native module.
const CODES_BY_BLE_ERROR: Record<number, PrinterErrorCode> = {
  100: 'bluetoothUnsupported',
  101: 'permissionDenied',
  102: 'bluetoothOff',
  601: 'locationOff',
};

export function convertToPrinterError(error: unknown): PrinterError {
  if (error instanceof PrinterError) return error;
  return new PrinterError(CODES_BY_BLE_ERROR[(error as BleError).errorCode] ?? 'notConnected', String(error));
}

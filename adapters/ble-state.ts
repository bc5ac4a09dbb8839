import type { BleManager } from 'react-native-ble-plx';

import { PrinterError, type PrinterErrorCode } from '@/core/printing/printer-transport';

import { applyTimeout } from './ble-timers';

// On iOS the state stays "Unknown" while the permission prompt is open.
const STATE_TIMEOUT_MS = 30_000;

const CODES_BY_STATE: Record<string, PrinterErrorCode> = {
  Unsupported: 'bluetoothUnsupported',
  Unauthorized: 'permissionDenied',
  PoweredOff: 'bluetoothOff',
};

/** Rejects when the adapter's state is final and is not "PoweredOn". */
export async function waitUntilPoweredOn(manager: BleManager): Promise<void> {
  let subscription: { remove(): void } | undefined;
  const finalState = new Promise<void>((resolve, reject) => {
    subscription = manager.onStateChange((state) => {
      const code = CODES_BY_STATE[state];
      if (state === 'PoweredOn') resolve();
      else if (code) reject(new PrinterError(code, `the Bluetooth state is ${state}`));
    }, true);
  });
  await applyTimeout(finalState, STATE_TIMEOUT_MS).finally(() => subscription?.remove());
}

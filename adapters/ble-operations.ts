import type { BleError, BleManager } from 'react-native-ble-plx';

import { PrinterError, type PrinterErrorCode } from '@/core/printing/printer-transport';

// On iOS the state stays "Unknown" while the permission prompt is open.
const STATE_TIMEOUT_MS = 30_000;

// Keyed by BleErrorCode. Importing that enum as a value would load the native module.
const CODES_BY_BLE_ERROR: Record<number, PrinterErrorCode> = {
  100: 'bluetoothUnsupported',
  101: 'permissionDenied',
  102: 'bluetoothOff',
  601: 'locationOff',
};

const CODES_BY_STATE: Record<string, PrinterErrorCode> = {
  Unsupported: 'bluetoothUnsupported',
  Unauthorized: 'permissionDenied',
  PoweredOff: 'bluetoothOff',
};

export function convertToPrinterError(error: unknown): PrinterError {
  if (error instanceof PrinterError) return error;
  return new PrinterError(CODES_BY_BLE_ERROR[(error as BleError).errorCode] ?? 'notConnected', String(error));
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitForDuration(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (durationMs <= 0 || signal?.aborted) return resolve();
    const timer = setTimeout(resolve, durationMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

export function applyTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new PrinterError('notConnected', `the operation exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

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

import { CommandError } from '@/core/database/command-error';

export type PrinterErrorCode =
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'locationOff'
  | 'notConnected'
  | 'unsupportedDevice'
  | 'outOfPaper';

export class PrinterError extends CommandError<PrinterErrorCode> {}

export function getPrinterErrorCode(error: unknown): PrinterErrorCode {
  return error instanceof PrinterError ? error.code : 'notConnected';
}

export interface DiscoveredDevice {
  id: string;
  name: string;
  /** Whether its name or an advertised service is typical of a receipt printer. */
  isLikelyPrinter: boolean;
}

export interface PrinterConnection {
  /** Resolves once the printer has all of `bytes`. No single write exceeds `maxChunkBytes`. */
  write(bytes: Uint8Array, maxChunkBytes: number): Promise<void>;
  /** Sends `command` and resolves to the first byte of the reply, or null if the printer does not reply. */
  requestStatus(command: Uint8Array): Promise<number | null>;
}

/** `scan`, `connect` and a connection's methods reject with a `PrinterError`. */
export interface PrinterTransport {
  /** Asks for permission, then reports devices until the scan times out or `signal` aborts. */
  scan(onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void>;
  /** Reuses the open connection if it is to `deviceId`. */
  connect(deviceId: string): Promise<PrinterConnection>;
  disconnect(): Promise<void>;
}

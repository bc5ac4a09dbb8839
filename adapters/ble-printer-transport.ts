import type { BleManager, ScanMode } from 'react-native-ble-plx';

import type {
  DiscoveredDevice,
  PrinterConnection,
  PrinterTransport,
} from '@/core/printing/printer-transport';

import { type BleConnection, openBleConnection } from './ble-connection';
import { convertToPrinterError } from './ble-errors';
import { describeDevice } from './ble-profiles';
import { waitUntilPoweredOn } from './ble-state';
import { waitForDuration } from './ble-timers';

const SCAN_DURATION_MS = 10_000;
const LOW_LATENCY_SCAN: ScanMode.LowLatency = 2;
// Android reports no devices to a sixth scan within 30 s.
const MAX_SCANS_PER_WINDOW = 5;
const SCAN_WINDOW_MS = 31_000;

export interface BlePlatform {
  /** Not called before the first scan or connection: on iOS it opens the permission prompt. */
  createManager(): BleManager;
  /** Rejects with a `PrinterError` when the phone does not allow `operation`. */
  requestAccess(operation: 'scan' | 'connect'): Promise<void>;
}

export class BlePrinterTransport implements PrinterTransport {
  private readonly platform: BlePlatform;
  private manager: BleManager | null = null;
  private connection: BleConnection | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private scanStartTimesMs: number[] = [];

  constructor(platform: BlePlatform) {
    this.platform = platform;
  }

  async scan(onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void> {
    const manager = await this.prepareManager('scan');
    const windowStartMs = this.scanStartTimesMs.at(-MAX_SCANS_PER_WINDOW) ?? -Infinity;
    await waitForDuration(windowStartMs + SCAN_WINDOW_MS - performance.now(), signal);
    if (signal.aborted) return;
    this.scanStartTimesMs = [...this.scanStartTimesMs, performance.now()].slice(-MAX_SCANS_PER_WINDOW);

    try {
      await new Promise<void>((resolve, reject) => {
        // Some printers advertise no service, so the scan has no filter.
        manager
          .startDeviceScan(null, { scanMode: LOW_LATENCY_SCAN }, (error, device) => {
            const discoveredDevice = device && describeDevice(device);
            if (error) reject(error);
            else if (discoveredDevice) onDevice(discoveredDevice);
          })
          .then(() => waitForDuration(SCAN_DURATION_MS, signal))
          .then(resolve, reject);
      });
    } catch (error) {
      throw convertToPrinterError(error);
    } finally {
      await manager.stopDeviceScan().catch(() => null);
    }
  }

  connect(deviceId: string): Promise<PrinterConnection> {
    return this.runExclusively(async () => {
      const manager = await this.prepareManager('connect');
      try {
        if (this.connection?.device.id === deviceId && (await this.connection.device.isConnected())) {
          return this.connection;
        }
        await this.closeConnection();
        this.connection = await openBleConnection(manager, deviceId);
        return this.connection;
      } catch (error) {
        throw convertToPrinterError(error);
      }
    });
  }

  disconnect(): Promise<void> {
    return this.runExclusively(() => this.closeConnection());
  }

  private async prepareManager(operation: 'scan' | 'connect'): Promise<BleManager> {
    await this.platform.requestAccess(operation);
    this.manager ??= this.platform.createManager();
    await waitUntilPoweredOn(this.manager);
    return this.manager;
  }

  private async closeConnection(): Promise<void> {
    await this.connection?.close();
    this.connection = null;
  }

  /** Pairing and the print queue can both connect, and a second attempt would cancel the first. */
  private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => null);
    return result;
  }
}

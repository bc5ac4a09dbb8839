import { fromByteArray, toByteArray } from 'base64-js';
import type {
  BleManager,
  Characteristic,
  ConnectionPriority,
  Device,
  Subscription,
} from 'react-native-ble-plx';

import { type PrinterConnection, PrinterError } from '@/core/printing/printer-transport';

import { convertToPrinterError } from './ble-errors';
import { findWriteCharacteristic } from './ble-profiles';
import { applyTimeout, waitForDuration } from './ble-timers';

const CONNECT_TIMEOUT_MS = 8000;
const NEGOTIATION_TIMEOUT_MS = 2000;
const WRITE_TIMEOUT_MS = 10_000;
const STATUS_TIMEOUT_MS = 400;
// The first request can precede the subscription to notifications, so one unanswered request proves nothing.
const MAX_UNANSWERED_STATUS_REQUESTS = 2;
const REQUESTED_MTU = 185;
const MIN_MTU = 23;
const ATT_HEADER_BYTES = 3;
const UNACKNOWLEDGED_BYTES_PER_MS = 5;
// React Native's timers fire once per frame, so a pause after every 20-byte write would be too slow.
const PACING_INTERVAL_BYTES = 160;
const HIGH_PRIORITY: ConnectionPriority.High = 1;

export class BleConnection implements PrinterConnection {
  readonly device: Device;
  private readonly characteristic: Characteristic;
  private readonly statusSubscription: Subscription | undefined;
  private onStatus: ((status: number) => void) | null = null;
  private remainingStatusAttempts: number;

  constructor(device: Device, characteristic: Characteristic, statusCharacteristic?: Characteristic) {
    this.device = device;
    this.characteristic = characteristic;
    this.remainingStatusAttempts = statusCharacteristic ? MAX_UNANSWERED_STATUS_REQUESTS : 0;
    this.statusSubscription = statusCharacteristic?.monitor((_error, update) => {
      const status = toByteArray(update?.value ?? '')[0];
      if (status === undefined) return;
      this.remainingStatusAttempts = Infinity;
      this.onStatus?.(status);
    });
  }

  async write(bytes: Uint8Array, maxChunkBytes: number): Promise<void> {
    const chunkBytes = Math.min(Math.max(this.device.mtu, MIN_MTU) - ATT_HEADER_BYTES, maxChunkBytes);
    try {
      if (this.characteristic.isWritableWithResponse) await this.writeAcknowledged(bytes, chunkBytes);
      else await this.writePaced(bytes, chunkBytes);
    } catch (error) {
      await this.close();
      throw convertToPrinterError(error);
    }
  }

  async requestStatus(command: Uint8Array): Promise<number | null> {
    if (this.remainingStatusAttempts === 0) return null;
    this.remainingStatusAttempts -= 1;
    const reply = new Promise<number>((resolve) => (this.onStatus = resolve));
    await this.write(command, command.length);
    return applyTimeout(reply, STATUS_TIMEOUT_MS).catch(() => null);
  }

  async close(): Promise<void> {
    this.statusSubscription?.remove();
    // cancelConnection rejects when the device has already disconnected.
    await applyTimeout(this.device.cancelConnection(), NEGOTIATION_TIMEOUT_MS).catch(() => null);
  }

  private async writeAcknowledged(bytes: Uint8Array, chunkBytes: number): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
      const value = fromByteArray(bytes.subarray(offset, offset + chunkBytes));
      await applyTimeout(this.characteristic.writeWithResponse(value), WRITE_TIMEOUT_MS);
    }
  }

  private async writePaced(bytes: Uint8Array, chunkBytes: number): Promise<void> {
    let unpacedBytes = 0;
    for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
      const chunk = bytes.subarray(offset, offset + chunkBytes);
      await applyTimeout(this.characteristic.writeWithoutResponse(fromByteArray(chunk)), WRITE_TIMEOUT_MS);
      unpacedBytes += chunk.length;
      if (unpacedBytes >= PACING_INTERVAL_BYTES || offset + chunkBytes >= bytes.length) {
        await waitForDuration(unpacedBytes / UNACKNOWLEDGED_BYTES_PER_MS);
        unpacedBytes = 0;
      }
    }
    // A write without response resolves even when the link drops before it is delivered.
    if (!(await this.device.isConnected())) {
      throw new PrinterError('notConnected', `device ${this.device.id} disconnected during a write`);
    }
  }
}

async function listCharacteristics(device: Device): Promise<Characteristic[]> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  return (await Promise.all(services.map((service) => service.characteristics()))).flat();
}

export async function openBleConnection(manager: BleManager, deviceId: string): Promise<BleConnection> {
  try {
    const initialDevice = await applyTimeout(manager.connectToDevice(deviceId), CONNECT_TIMEOUT_MS);
    const characteristics = await applyTimeout(listCharacteristics(initialDevice), CONNECT_TIMEOUT_MS);
    const characteristic = findWriteCharacteristic(characteristics);
    if (!characteristic) {
      throw new PrinterError('unsupportedDevice', `device ${deviceId} has no ESC/POS write characteristic`);
    }

    // As options of connectToDevice, a refusal of either request would fail the connection on Android.
    const device = await applyTimeout(initialDevice.requestMTU(REQUESTED_MTU), NEGOTIATION_TIMEOUT_MS).catch(
      () => initialDevice,
    );
    await applyTimeout(device.requestConnectionPriority(HIGH_PRIORITY), NEGOTIATION_TIMEOUT_MS).catch(
      () => null,
    );
    const statusCharacteristic = characteristics.find(
      ({ serviceUUID, isNotifiable, isIndicatable }) =>
        serviceUUID === characteristic.serviceUUID && (isNotifiable || isIndicatable),
    );
    return new BleConnection(device, characteristic, statusCharacteristic);
  } catch (error) {
    // This also cancels a pending attempt, which iOS would otherwise keep open indefinitely.
    await applyTimeout(manager.cancelDeviceConnection(deviceId), NEGOTIATION_TIMEOUT_MS).catch(() => null);
    throw error;
  }
}

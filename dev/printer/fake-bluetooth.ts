import type { BleError, BleManager, State } from 'react-native-ble-plx';

import type { BlePlatform } from '@/adapters/ble-printer-transport';
import { PrinterError } from '@/core/printing/printer-transport';

import { createBleError, createFakeDevice } from './fake-ble-device';
import { FakePrinter } from './fake-printer';

/** The phone's Bluetooth and the devices in range, for the real `BlePrinterTransport`. */
export class FakeBluetooth implements BlePlatform {
  printer = new FakePrinter();
  otherDevices = [
    new FakePrinter({
      id: 'A1:22:09:6B:00:02',
      name: 'GB02',
      advertisedServiceUuids: [],
      characteristics: [{ serviceUuid: 'ae30', uuid: 'ae01', properties: ['writeWithoutResponse'] }],
    }),
  ];
  state: `${State}` = 'PoweredOn';
  isPermissionGranted = true;
  isLocationOn = true;
  isScanning = false;
  scanCount = 0;
  managerCount = 0;

  async requestAccess(): Promise<void> {
    if (!this.isPermissionGranted) throw new PrinterError('permissionDenied', 'isPermissionGranted is false');
  }

  createManager(): BleManager {
    this.managerCount += 1;
    const manager: Partial<BleManager> = {
      onStateChange: (listener, emitsCurrentState) => {
        if (emitsCurrentState) void Promise.resolve().then(() => listener(this.state as State));
        return { remove: () => undefined };
      },
      startDeviceScan: async (_uuids, _options, listener) => {
        this.isScanning = true;
        this.scanCount += 1;
        if (!this.isLocationOn)
          return listener(createBleError(601, 'Location services are disabled') as BleError, null);
        for (const device of this.listDevicesInRange()) listener(null, createFakeDevice(device));
      },
      stopDeviceScan: async () => {
        this.isScanning = false;
      },
      connectToDevice: async (deviceId) => {
        const device = this.getDeviceInRange(deviceId);
        device.isConnected = true;
        device.connectionCount += 1;
        return createFakeDevice(device);
      },
      cancelDeviceConnection: async (deviceId) =>
        createFakeDevice(this.getDeviceInRange(deviceId)).cancelConnection(),
    };
    return manager as BleManager;
  }

  private listDevicesInRange(): FakePrinter[] {
    return [...this.otherDevices, this.printer].filter((device) => device.isOn);
  }

  private getDeviceInRange(deviceId: string): FakePrinter {
    const device = this.listDevicesInRange().find(({ id }) => id === deviceId);
    if (!device) throw createBleError(200, `Device ${deviceId} connection failed`);
    return device;
  }
}

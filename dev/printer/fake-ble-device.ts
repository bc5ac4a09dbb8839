import { fromByteArray, toByteArray } from 'base64-js';
import type { Characteristic, Device, Service } from 'react-native-ble-plx';

import { expandUuid } from '@/adapters/ble-profiles';

import type { FakeCharacteristic, FakePrinter } from './fake-printer';

const DEFAULT_MTU = 23;
const STALL_POLL_INTERVAL_MS = 20;

/** `errorCode` is a value of BleErrorCode. */
export function createBleError(errorCode: number, message: string): Error {
  return Object.assign(new Error(message), { errorCode });
}

/** The library's `Device` for one connection to `printer`. Its `mtu` is a snapshot, as in the library. */
export function createFakeDevice(printer: FakePrinter): Device {
  let linkMtu = DEFAULT_MTU;
  let isDiscovered = false;
  const connectionNumber = printer.connectionCount;

  function isLinkOpen(): boolean {
    return printer.isOn && printer.isConnected && printer.connectionCount === connectionNumber;
  }

  function assertConnected(): void {
    if (!isLinkOpen()) throw createBleError(205, `Device ${printer.id} is not connected`);
  }

  function createCharacteristic({ serviceUuid, uuid, properties }: FakeCharacteristic): Characteristic {
    async function writeValue(value: string, hasResponse: boolean): Promise<Characteristic> {
      while (printer.isStalled && isLinkOpen())
        await new Promise((resolve) => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
      assertConnected();
      const bytes = toByteArray(value);
      if (
        !properties.includes(hasResponse ? 'write' : 'writeWithoutResponse') ||
        bytes.length > linkMtu - 3
      ) {
        throw createBleError(401, `Characteristic ${uuid} refused a write of ${bytes.length} bytes`);
      }
      printer.writes.push({ uuid, length: bytes.length, hasResponse });
      printer.receiveBytes(bytes);
      if (hasResponse) assertConnected();
      return characteristic as Characteristic;
    }

    const characteristic: Partial<Characteristic> = {
      uuid: expandUuid(uuid),
      serviceUUID: expandUuid(serviceUuid),
      isWritableWithResponse: properties.includes('write'),
      isWritableWithoutResponse: properties.includes('writeWithoutResponse'),
      isNotifiable: properties.includes('notify'),
      isIndicatable: false,
      writeWithResponse: (value) => writeValue(value, true),
      writeWithoutResponse: (value) => writeValue(value, false),
      monitor(listener) {
        printer.onNotify = (byte) =>
          listener(null, { value: fromByteArray(Uint8Array.of(byte)) } as Characteristic);
        return { remove: () => (printer.onNotify = null) };
      },
    };
    return characteristic as Characteristic;
  }

  function createService(uuid: string): Service {
    const characteristics = printer.characteristics.filter(({ serviceUuid }) => serviceUuid === uuid);
    return { characteristics: async () => characteristics.map(createCharacteristic) } as Service;
  }

  const device = {
    id: printer.id,
    name: printer.name,
    localName: printer.name,
    serviceUUIDs: printer.advertisedServiceUuids.map(expandUuid),
    mtu: DEFAULT_MTU,
    isConnected: async () => isLinkOpen(),
    async discoverAllServicesAndCharacteristics() {
      assertConnected();
      isDiscovered = true;
      return device;
    },
    async services() {
      if (!isDiscovered) throw createBleError(303, `Services not discovered for device ${printer.id}`);
      return [...new Set(printer.characteristics.map(({ serviceUuid }) => serviceUuid))].map(createService);
    },
    async requestMTU(mtu) {
      if (printer.maxMtu === null)
        throw createBleError(206, `Device ${printer.id} could not change MTU size`);
      linkMtu = Math.min(mtu, printer.maxMtu);
      return { ...device, mtu: linkMtu };
    },
    async requestConnectionPriority(_priority) {
      if (printer.maxMtu === null) throw createBleError(0, `Device ${printer.id} refused the priority`);
      return device;
    },
    async cancelConnection() {
      assertConnected();
      printer.isConnected = false;
      return device;
    },
  } as Device;
  return device;
}

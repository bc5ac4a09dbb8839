import type { Characteristic, Device } from 'react-native-ble-plx';

import type { DiscoveredDevice } from '@/core/printing/printer-transport';

/** react-native-ble-plx reports every UUID in its lowercase 128-bit form. */
export function expandUuid(uuid: string): string {
  return uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
}

// Service and write characteristic, in order of preference.
const PRINTER_PROFILES = [
  ['18f0', '2af1'],
  ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-8841-43f4-a8d4-ecbe34729bb3'],
  ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'],
  ['ff00', 'ff02'],
  ['ffe0', 'ffe1'],
  ['fff0', 'fff2'],
  ['6e400001-b5a3-f393-e0a9-e50e24dcca9e', '6e400002-b5a3-f393-e0a9-e50e24dcca9e'],
].map((uuids) => uuids.map(expandUuid));

// A device's name can be writable in the first three. AE30 carries a protocol that is not ESC/POS.
const EXCLUDED_SERVICE_UUIDS = ['1800', '1801', '180a', 'ae30'].map(expandUuid);

const PRINTER_NAME_PATTERN = /print|thermal|receipt|\b(pos|mpt|mtp|rpp|pt|xp|tm)(\b|[\d_])/i;

export function findWriteCharacteristic(characteristics: Characteristic[]): Characteristic | undefined {
  const candidates = characteristics.filter(
    ({ isWritableWithResponse, isWritableWithoutResponse, serviceUUID }) =>
      (isWritableWithResponse || isWritableWithoutResponse) && !EXCLUDED_SERVICE_UUIDS.includes(serviceUUID),
  );
  const profileMatches = PRINTER_PROFILES.flatMap(([serviceUuid, uuid]) =>
    candidates.filter((candidate) => candidate.serviceUUID === serviceUuid && candidate.uuid === uuid),
  );
  return profileMatches[0] ?? candidates[0];
}

/** Returns null for a device that has neither a name nor a printer's service. */
export function describeDevice({ id, name, localName, serviceUUIDs }: Device): DiscoveredDevice | null {
  const deviceName = localName || name;
  const hasPrinterService = PRINTER_PROFILES.some(([uuid]) => serviceUUIDs?.some((other) => other === uuid));
  if (!deviceName && !hasPrinterService) return null;
  const isLikelyPrinter = hasPrinterService || PRINTER_NAME_PATTERN.test(deviceName ?? '');
  return { id, name: deviceName || id, isLikelyPrinter };
}

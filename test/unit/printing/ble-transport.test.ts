import { BlePrinterTransport } from '@/adapters/ble-printer-transport';
import { FakeBluetooth } from '@/dev/printer/fake-bluetooth';
import { FakePrinter } from '@/dev/printer/fake-printer';

const BYTES = Uint8Array.from({ length: 1000 }, (_, index) => 0x20 + (index % 90));
const WRITABLE_NAME = { serviceUuid: '1800', uuid: '2a00', properties: ['write'] };
const FIRMWARE_UPDATE = { serviceUuid: 'fe59', uuid: 'fe5a', properties: ['write'] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTransport(printerFields = {}) {
  const bluetooth = Object.assign(new FakeBluetooth(), { printer: new FakePrinter(printerFields) });
  return { bluetooth, printer: bluetooth.printer, transport: new BlePrinterTransport(bluetooth) };
}

async function runTimers(operation) {
  const [result] = await Promise.all([operation, jest.runAllTimersAsync()]);
  return result;
}

function sendBytes({ transport, printer }) {
  return runTimers(transport.connect(printer.id).then((connection) => connection.write(BYTES, 100)));
}

async function scanDevices({ transport }, signal = new AbortController().signal) {
  const devices = [];
  await runTimers(transport.scan((device) => devices.push(device), signal));
  return devices;
}

describe.each([
  ['18f0', '2af1'],
  ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-8841-43f4-a8d4-ecbe34729bb3'],
  ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'],
  ['ff00', 'ff02'],
  ['ffe0', 'ffe1'],
  ['fff0', 'fff2'],
  ['6e400001-b5a3-f393-e0a9-e50e24dcca9e', '6e400002-b5a3-f393-e0a9-e50e24dcca9e'],
])('the profile with service %s', (serviceUuid, uuid) => {
  test.each(['write', 'writeWithoutResponse'])('receives every byte in order by %s', async (property) => {
    const setup = createTransport({
      characteristics: [WRITABLE_NAME, FIRMWARE_UPDATE, { serviceUuid, uuid, properties: [property] }],
    });

    await sendBytes(setup);

    expect(setup.printer.receivedBytes).toEqual([...BYTES]);
    expect(setup.printer.writes).toEqual(
      Array(10).fill({ uuid, length: 100, hasResponse: property === 'write' }),
    );
  });
});

test('prefers the earlier profile, and writes with response where both kinds work', async () => {
  const properties = ['write', 'writeWithoutResponse'];
  const setup = createTransport({
    characteristics: [
      { serviceUuid: 'ff00', uuid: 'ff02', properties },
      { serviceUuid: '18f0', uuid: '2af1', properties },
    ],
  });

  await sendBytes(setup);

  expect(setup.printer.writes[0]).toMatchObject({ uuid: '2af1', hasResponse: true });
});

test("uses an unknown service's characteristic, but never the device's name", async () => {
  const setup = createTransport({
    characteristics: [WRITABLE_NAME, { serviceUuid: 'abf0', uuid: 'abf1', properties: ['write'] }],
  });

  await sendBytes(setup);

  expect(setup.printer.writes[0].uuid).toBe('abf1');
});

test('refuses and disconnects a device with only AE30', async () => {
  const setup = createTransport({
    characteristics: [
      WRITABLE_NAME,
      { serviceUuid: 'ae30', uuid: 'ae01', properties: ['writeWithoutResponse'] },
    ],
  });

  await expect(sendBytes(setup)).rejects.toMatchObject({ code: 'unsupportedDevice' });
  expect(setup.printer.isConnected).toBe(false);
});

test.each([
  [null, 20],
  [53, 50],
])('a maxMtu of %s gives writes of %i bytes', async (maxMtu, length) => {
  const setup = createTransport({ maxMtu });

  await sendBytes(setup);

  expect(setup.printer.writes.map((write) => write.length)).toEqual(
    Array(BYTES.length / length).fill(length),
  );
});

describe('without response', () => {
  const characteristics = [{ serviceUuid: 'ffe0', uuid: 'ffe1', properties: ['writeWithoutResponse'] }];

  test('writes are paced to 5 kB/s', async () => {
    const startTimeMs = Date.now();

    await sendBytes(createTransport({ characteristics }));

    expect(Date.now() - startTimeMs).toBe(200);
  });

  test('a link that drops during the last write is a failure', async () => {
    const setup = createTransport({ characteristics, bytesUntilDisconnect: BYTES.length - 1 });

    await expect(sendBytes(setup)).rejects.toMatchObject({ code: 'notConnected' });
  });
});

test('a write that never completes times out and closes the connection', async () => {
  const setup = createTransport({ isStalled: true });

  await expect(sendBytes(setup)).rejects.toMatchObject({ code: 'notConnected' });
  expect(setup.printer.isConnected).toBe(false);
});

test('a connection attempt that never completes times out and is cancelled', async () => {
  const setup = createTransport();
  const manager = setup.bluetooth.createManager();
  const cancelDeviceConnection = jest.fn().mockResolvedValue(null);
  setup.bluetooth.createManager = () => ({
    ...manager,
    connectToDevice: () => new Promise(() => undefined),
    cancelDeviceConnection,
  });

  await expect(sendBytes(setup)).rejects.toMatchObject({ code: 'notConnected' });
  expect(cancelDeviceConnection).toHaveBeenCalledWith(setup.printer.id);
});

test('reconnects after the printer was switched off and on', async () => {
  const setup = createTransport();
  await sendBytes(setup);
  setup.printer.isConnected = false;

  await sendBytes(setup);

  expect(setup.printer).toMatchObject({ connectionCount: 2, receivedBytes: [...BYTES, ...BYTES] });
});

test('simultaneous calls share one connection', async () => {
  const { transport, printer } = createTransport();

  await runTimers(Promise.all([transport.connect(printer.id), transport.connect(printer.id)]));

  expect(printer.connectionCount).toBe(1);
});

test('creates no BleManager before the first scan or connection', async () => {
  const { transport, bluetooth } = createTransport();

  await transport.disconnect();

  expect(bluetooth.managerCount).toBe(0);
});

test.each([
  [{ state: 'PoweredOff' }, 'bluetoothOff'],
  [{ state: 'Unauthorized' }, 'permissionDenied'],
  [{ state: 'Unsupported' }, 'bluetoothUnsupported'],
  [{ isLocationOn: false }, 'locationOff'],
])('a scan with %j fails with %s', async (fields, code) => {
  const setup = createTransport();
  Object.assign(setup.bluetooth, fields);

  await expect(scanDevices(setup)).rejects.toMatchObject({ code });
  expect(setup.bluetooth.isScanning).toBe(false);
});

test.each([
  ['MPT-II', [], true],
  ['BlueTooth Printer', [], true],
  ['PT-210_1A2B', [], true],
  ['Counter', ['18f0'], true],
  ['Laptop', [], false],
])(
  'a device named %s that advertises %j has isLikelyPrinter %s',
  async (name, advertisedServiceUuids, isLikelyPrinter) => {
    const devices = await scanDevices(createTransport({ name, advertisedServiceUuids }));

    expect(devices.at(-1)).toMatchObject({ name, isLikelyPrinter });
  },
);

test('a sixth scan waits until 30 s after the first', async () => {
  const { transport, bluetooth } = createTransport();
  for (let scanIndex = 0; scanIndex < 5; scanIndex += 1) {
    const controller = new AbortController();
    await transport.scan(() => controller.abort(), controller.signal);
  }

  void transport.scan(() => undefined, new AbortController().signal);

  await jest.advanceTimersByTimeAsync(30_000);
  expect(bluetooth.scanCount).toBe(5);
  await jest.advanceTimersByTimeAsync(1000);
  expect(bluetooth.scanCount).toBe(6);
});

test('stops asking for the status of a printer that has ignored two requests', async () => {
  const { transport, printer } = createTransport({ answersStatus: false });
  const connection = await runTimers(transport.connect(printer.id));

  for (let requestIndex = 0; requestIndex < 3; requestIndex += 1) {
    expect(await runTimers(connection.requestStatus(Uint8Array.of(0x10, 4, 4)))).toBeNull();
  }

  expect(printer.writes).toHaveLength(2);
});

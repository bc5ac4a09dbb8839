import { getAdapter } from 'axios';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Services } from '@/core/platform/services';
import { FakeClock } from '@/dev/fakes/fake-clock';
import { FakeConnectivity } from '@/dev/fakes/fake-connectivity';
import { FakeExportFiles } from '@/dev/fakes/fake-export-files';
import { FakeLinkOpener } from '@/dev/fakes/fake-link-opener';
import { FakeNetwork } from '@/dev/fakes/fake-network';
import { FakeSecureStore } from '@/dev/fakes/fake-secure-store';
import { FakeShareSheet } from '@/dev/fakes/fake-share-sheet';
import { SimulatedNotifier } from '@/dev/fakes/simulated-notifier';
import { SqlJsDatabaseFiles } from '@/dev/fakes/sql-js-database-files';
import type { FakeBluetooth } from '@/dev/printer/fake-bluetooth';
import { createPreviewPrinting } from '@/dev/printer/preview-printing';

import { browserCryptography } from './browser-cryptography';
import { browserFilePicker } from './browser-file-picker';
import { persistDatabaseFiles } from './database-persistence';
import { addDemoSeeding } from './demo-seeding';
import { decodeFiles, type PhoneStorage } from './phone-storage';

const SECURE_STORE_KEY = 'raseed.secure-store';

export interface PreviewServices extends Services {
  bluetooth: FakeBluetooth;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  databaseFiles: SqlJsDatabaseFiles;
  linkOpener: FakeLinkOpener;
  network: FakeNetwork;
  notifier: SimulatedNotifier;
  secureStore: FakeSecureStore;
  shareSheet: FakeShareSheet;
}

async function loadDatabaseFiles(initialStorage?: PhoneStorage | null): Promise<SqlJsDatabaseFiles> {
  const files = new SqlJsDatabaseFiles(
    await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri }),
  );
  await persistDatabaseFiles(files, initialStorage ? decodeFiles(initialStorage) : undefined);
  return files;
}

function loadSecureStore(initialStorage?: PhoneStorage | null): FakeSecureStore {
  const store = new FakeSecureStore();
  const items: Record<string, string> =
    initialStorage?.secureItems ?? JSON.parse(localStorage.getItem(SECURE_STORE_KEY) ?? '{}');
  for (const [key, value] of Object.entries(items)) store.setItem(key, value);
  store.onChange = () =>
    localStorage.setItem(SECURE_STORE_KEY, JSON.stringify(Object.fromEntries(store.items)));
  store.onChange();
  return store;
}

export async function loadPreviewServices(): Promise<PreviewServices> {
  const initialStorage = await window.takeInitialPhoneStorage?.();
  const launchTimeMs = Date.now();
  const clock = new FakeClock(launchTimeMs, () => Date.now() - launchTimeMs);
  const connectivity = new FakeConnectivity();
  const exportFiles = new FakeExportFiles();
  const network = new FakeNetwork(connectivity);

  const services: PreviewServices = {
    ...createPreviewPrinting(),
    apiBaseUrl: window.raseedApiBaseUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000',
    deviceName: 'Browser preview',
    clock,
    connectivity,
    cryptography: browserCryptography,
    databaseFiles: await loadDatabaseFiles(initialStorage),
    exportFiles,
    filePicker: browserFilePicker,
    httpAdapter: network.sendRequest,
    linkOpener: new FakeLinkOpener(),
    network,
    notifier: new SimulatedNotifier(clock),
    secureStore: loadSecureStore(initialStorage),
    shareSheet: new FakeShareSheet(exportFiles),
  };
  network.server = addDemoSeeding(getAdapter('xhr'), services);
  return services;
}

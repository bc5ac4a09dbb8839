import type { Services } from '@/core/platform/services';
import { FakeClock } from '@/dev/fakes/fake-clock';
import { FakeConnectivity } from '@/dev/fakes/fake-connectivity';
import { FakeExportFiles } from '@/dev/fakes/fake-export-files';
import { FakeLinkOpener } from '@/dev/fakes/fake-link-opener';
import { FakeNetwork } from '@/dev/fakes/fake-network';
import { FakeSecureStore } from '@/dev/fakes/fake-secure-store';
import { FakeShareSheet } from '@/dev/fakes/fake-share-sheet';
import { SqlJsDatabaseFiles } from '@/dev/fakes/sql-js-database-files';

import { FakeFilePicker } from './fake-file-picker';
import { FakeNotifier } from './fake-notifier';
import { createTestPrinting } from './printing-services';
import { createSeededCryptography } from './seeded-cryptography';
import { getSqlJs } from './sql-js';

export const TEST_TIME = '2026-10-14T13:00:00+05:30';

export interface TestServicesOptions {
  /** Epoch milliseconds or an ISO 8601 string. */
  time?: number | string;
  /** Services with different seeds create different UUIDs. */
  seed?: string;
}

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices({ time = TEST_TIME, seed = 'A' }: TestServicesOptions = {}) {
  const clock = new FakeClock(time);
  const exportFiles = new FakeExportFiles();
  const connectivity = new FakeConnectivity();
  const network = new FakeNetwork(connectivity);
  const services = {
    ...createTestPrinting(),
    apiBaseUrl: 'https://api.raseed.test',
    deviceName: 'Test phone',
    clock,
    connectivity,
    cryptography: createSeededCryptography(seed),
    databaseFiles: new SqlJsDatabaseFiles(getSqlJs()),
    exportFiles,
    filePicker: new FakeFilePicker(),
    httpAdapter: network.sendRequest,
    linkOpener: new FakeLinkOpener(),
    notifier: new FakeNotifier(clock),
    secureStore: new FakeSecureStore(),
    shareSheet: new FakeShareSheet(exportFiles),
  } satisfies Services;
  return { ...services, network };
}

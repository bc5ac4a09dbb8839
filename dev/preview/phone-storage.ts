import { fromByteArray, toByteArray } from 'base64-js';

import type { FakeSecureStore } from '@/dev/fakes/fake-secure-store';
import type { SqlJsDatabaseFiles } from '@/dev/fakes/sql-js-database-files';

/** All that a phone keeps across restarts, as JSON. Tests move it between Node and the browser. */
export interface PhoneStorage {
  secureItems: Record<string, string>;
  base64Files: Record<string, string>;
}

export function exportPhoneStorage(services: {
  secureStore: FakeSecureStore;
  databaseFiles: SqlJsDatabaseFiles;
}): PhoneStorage {
  const files = Object.entries(services.databaseFiles.exportFiles());
  return {
    secureItems: Object.fromEntries(services.secureStore.items),
    base64Files: Object.fromEntries(files.map(([fileName, bytes]) => [fileName, fromByteArray(bytes)])),
  };
}

export function decodeFiles({ base64Files }: PhoneStorage): Record<string, Uint8Array> {
  const files = Object.entries(base64Files);
  return Object.fromEntries(files.map(([fileName, base64]) => [fileName, toByteArray(base64)]));
}

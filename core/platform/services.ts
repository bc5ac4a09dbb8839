import type { AxiosAdapter } from 'axios';

import type { Notifier } from '@/core/notifications/notifier';
import type { PrintingServices } from '@/core/printing/printing-services';

import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { Cryptography } from './cryptography';
import type { FilePicker } from './file-picker';
import type { LinkOpener } from './link-opener';
import type { SecureStore } from './secure-store';
import type { ExportFiles, ShareSheet } from './sharing';
import type { DatabaseFiles } from './sql-connection';

/** Everything outside the process. Each entry point supplies its own implementations. */
export interface Services extends PrintingServices {
  apiBaseUrl: string;
  deviceName: string;
  clock: Clock;
  connectivity: Connectivity;
  cryptography: Cryptography;
  databaseFiles: DatabaseFiles;
  exportFiles: ExportFiles;
  filePicker: FilePicker;
  /** Sends the API client's requests. */
  httpAdapter: AxiosAdapter;
  linkOpener: LinkOpener;
  notifier: Notifier;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
}

import { getAdapter } from 'axios';
import * as Crypto from 'expo-crypto';
import * as Device from 'expo-device';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { parseApiBaseUrl } from '@/core/platform/api-base-url';
import type { Services } from '@/core/platform/services';

import { createConnectivity } from './connectivity';
import { databaseFiles } from './database-files';
import { filePicker } from './file-picker';
import { linkOpener } from './link-opener';
import { createNotifier } from './notifier';
import { createPrintingServices } from './printing-services';
import { exportFiles, shareSheet } from './sharing';

// Readable while the phone is locked, so that a backup can finish, and never copied to another phone.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createPhoneServices(): Services {
  return {
    ...createPrintingServices(),
    apiBaseUrl: parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__),
    deviceName: Device.modelName ?? Platform.OS,
    clock: {
      getTimeMs: () => Date.now(),
      getMonotonicTimeMs: () => performance.now(),
    },
    connectivity: createConnectivity(),
    cryptography: {
      createUuid: () => Crypto.randomUUID(),
      hashSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
    },
    databaseFiles,
    exportFiles,
    filePicker,
    httpAdapter: getAdapter('xhr'),
    linkOpener,
    notifier: createNotifier(),
    secureStore: {
      getItem: (key) => SecureStore.getItem(key, SECURE_STORE_OPTIONS),
      setItem: (key, value) => SecureStore.setItem(key, value, SECURE_STORE_OPTIONS),
      deleteItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
    },
    shareSheet,
  };
}

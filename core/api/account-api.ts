import type { Services } from '@/core/platform/services';

import type { components, operations } from './api-schema';
import { createHttpClient } from './http-client';

type Schemas = components['schemas'];

export type Device = Schemas['Device'];
export type SyncRecord = Schemas['SyncRecord'];
export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];
export type PullQuery = NonNullable<operations['pullRecords']['parameters']['query']>;

// A full batch or page must finish on a 2G connection.
const SYNC_TIMEOUT_MS = 90_000;

/** The calls that need a token. */
export interface AccountApi {
  pushRecords(records: SyncRecord[], signal?: AbortSignal): Promise<PushResponse>;
  pullRecords(query: PullQuery, signal?: AbortSignal): Promise<PullResponse>;
  listDevices(): Promise<Device[]>;
  revokeDevice(deviceId: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAccountApi(services: Services, token: string): AccountApi {
  const client = createHttpClient(services, token);
  return {
    async pushRecords(records, signal) {
      const body: Schemas['PushRequest'] = { records };
      return (await client.post<PushResponse>('/sync/push', body, { signal, timeout: SYNC_TIMEOUT_MS })).data;
    },
    async pullRecords(params, signal) {
      return (await client.get<PullResponse>('/sync/pull', { params, signal, timeout: SYNC_TIMEOUT_MS }))
        .data;
    },
    async listDevices() {
      return (await client.get<Device[]>('/devices')).data;
    },
    async revokeDevice(deviceId) {
      await client.delete(`/devices/${encodeURIComponent(deviceId)}`);
    },
    async deleteAccount() {
      await client.delete('/account');
    },
  };
}

/** For rules that the phone's adjustable clock must not decide. */
export async function fetchServerTimeMs(api: AccountApi): Promise<number> {
  return (await api.pullRecords({ limit: 1 })).serverTime;
}

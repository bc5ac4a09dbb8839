import type { SyncRecord } from '@/core/api/account-api';
import type { ApiErrorCode } from '@/core/api/api-error';

export interface StoredDevice {
  id: string;
  name: string;
  series: string;
  createdAt: number;
  /** Null once the device is revoked. */
  sessionId: string | null;
}

export interface StoredAccount {
  id: string;
  phone: string;
  nextSeriesIndex: number;
  lastChangeTime: number;
  devices: StoredDevice[];
  /** Keyed by table and id. */
  records: Map<string, { record: SyncRecord; changeTime: number }>;
}

/** What a backup of the server's database holds. */
export interface ServerState {
  databaseEpoch: string;
  skippedSeriesCount: number;
  accounts: StoredAccount[];
}

export class Refusal extends Error {
  readonly status: number;
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, code: ApiErrorCode, retryAfterSeconds?: number) {
    super(code);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

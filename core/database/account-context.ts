import type { Services } from '@/core/platform/services';

import type { Database } from './database';

/** This installation as the server registered it. Stored in the account's database file. */
export interface DeviceIdentity {
  phoneNumber: string;
  accountId: string;
  deviceId: string;
  billSeries: string;
}

/** The first argument of every command. */
export interface AccountContext {
  database: Database;
  services: Services;
  identity: DeviceIdentity;
}

import type { AxiosAdapter } from 'axios';

import { createAccountApi } from '@/core/api/account-api';
import type { Credentials } from '@/core/api/auth-api';
import type { Services } from '@/core/platform/services';
import { getDatabaseFileName, openAccountDatabase } from '@/core/session/account-database';
import { seedDemoOutlet } from '@/dev/demo/seed-demo-outlet';
import testLogins from '@/server/dev/test-logins.json';

const DEMO_PHONE_NUMBER = testLogins.demo.phone;

async function seedIfEmpty(services: Services, credentials: Credentials): Promise<void> {
  const { token, accountId, deviceId, billSeries } = credentials;
  if (await services.databaseFiles.hasFile(getDatabaseFileName(DEMO_PHONE_NUMBER))) return;
  const { records } = await createAccountApi(services, token).pullRecords({ limit: 1 });
  if (records.length > 0) return;

  const database = await openAccountDatabase(services, DEMO_PHONE_NUMBER);
  const identity = { phoneNumber: DEMO_PHONE_NUMBER, accountId, deviceId, billSeries };
  await seedDemoOutlet({ database, services, identity });
  database.close();
}

/**
 * Writes the demo outlet to the demo login's database file before the app learns that its sign-in succeeded.
 * The app then backs it up like any other outlet, so another browser restores it.
 */
export function addDemoSeeding(server: AxiosAdapter, services: Services): AxiosAdapter {
  return async (config) => {
    const response = await server(config);
    const isDemoSignIn =
      config.url === '/auth/otp/verify' && JSON.parse(config.data).phone === DEMO_PHONE_NUMBER;
    if (isDemoSignIn && response.status === 200) await seedIfEmpty(services, JSON.parse(response.data));
    return response;
  };
}

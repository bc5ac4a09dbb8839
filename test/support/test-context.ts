import type { AccountContext, DeviceIdentity } from '@/core/database/account-context';
import { Database } from '@/core/database/database';

import { createTestServices, type TestServices, type TestServicesOptions } from './test-services';

const FILE_NAME = 'test.db';

export const TEST_IDENTITY: DeviceIdentity = {
  phoneNumber: '9876543210',
  accountId: '00000000-0000-4000-8000-000000000001',
  deviceId: 'device-A',
  billSeries: 'A',
};

export interface TestContext extends AccountContext {
  services: TestServices;
}

interface TestContextOptions extends TestServicesOptions {
  /** Also the default UUID seed, so contexts with different series act as different phones of one account. */
  billSeries?: string;
}

function openContext(services: TestServices, identity: DeviceIdentity): TestContext {
  return { services, identity, database: new Database(services.databaseFiles.openFileSync(FILE_NAME)) };
}

/** A signed-in account on an empty, migrated database. */
export function createTestContext({ billSeries = 'A', ...options }: TestContextOptions = {}): TestContext {
  return openContext(createTestServices({ seed: billSeries, ...options }), {
    ...TEST_IDENTITY,
    deviceId: `device-${billSeries}`,
    billSeries,
  });
}

/** Closes the database of `context` and opens its file again, as after an app restart. */
export function reopenTestContext(context: TestContext): TestContext {
  context.database.close();
  return openContext(context.services, context.identity);
}

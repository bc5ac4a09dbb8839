import { Database } from '@/core/database/database';
import { getDatabaseFileName } from '@/core/session/account-database';
import { startSession } from '@/core/session/session';
import { updateSyncProgress } from '@/core/sync/sync-progress';

import type { TestContext } from './test-context';
import type { TestServices } from './test-services';

export const TEST_PHONE_NUMBER = '9876543210';

/** Stores a session in `services` as if sign-in and the restore had finished. The account has no outlet yet. */
export function createSignedInContext(services: TestServices, billSeries = ''): TestContext {
  const database = new Database(services.databaseFiles.openFileSync(getDatabaseFileName(TEST_PHONE_NUMBER)));
  const { context } = startSession(services, database, TEST_PHONE_NUMBER, {
    token: 'test-token',
    accountId: '00000000-0000-4000-8000-000000000001',
    deviceId: `device-${billSeries}`,
    billSeries,
  });
  updateSyncProgress(database, { restoreStage: 'complete' });
  return { ...context, services };
}

import type { Credentials } from '@/core/api/auth-api';
import { openOrders } from '@/core/orders/order-tables';
import { getDatabaseFileName, openAccountDatabase } from '@/core/session/account-database';
import { resumeSession, startSession } from '@/core/session/session';
import { updateSyncProgress } from '@/core/sync/sync-progress';

import { readDemoDatabase } from './demo-database';
import { seedSmallOutlet } from './small-outlet';
import type { TestContext } from './test-context';
import type { TestServices } from './test-services';

export type Registration = Omit<Credentials, 'isNew'>;

export interface AccountOptions<Result> {
  /** The default is `small`. The demo outlet counts as backed up, so that a test does not wait for its upload. */
  outlet?: 'none' | 'small' | 'demo';
  /** Days of bills in the demo outlet. */
  dayCount?: number;
  /** Adds data through the real commands before the app starts. */
  arrange?(context: TestContext): Result | Promise<Result>;
  path?: string | ((result: Result) => string);
}

/** Stores a session in `services` as if sign-in and the restore had finished, and arranges the account's data. */
export async function createTestAccount<Result>(
  services: TestServices,
  phoneNumber: string,
  registration: Registration,
  { outlet = 'small', dayCount = 3, arrange, path = '/' }: AccountOptions<Result>,
): Promise<{ context: TestContext; result: Result; path: string }> {
  if (outlet === 'demo') {
    const bytes = await readDemoDatabase(dayCount, services.clock.getTimeMs());
    services.databaseFiles.importFiles({ [getDatabaseFileName(phoneNumber)]: bytes });
  }
  const database = await openAccountDatabase(services, phoneNumber);
  const context = { ...startSession(services, database, phoneNumber, registration).context, services };
  updateSyncProgress(database, { restoreStage: 'complete' });

  if (outlet === 'small') await seedSmallOutlet(context);
  if (outlet === 'demo') database.orm.update(openOrders).set({ deviceId: registration.deviceId }).run();
  const result = (await arrange?.(context)) as Result;
  return { context, result, path: typeof path === 'string' ? path : path(result) };
}

export async function openTestAccount(services: TestServices): Promise<TestContext> {
  const session = await resumeSession(services);
  if (!session) throw new Error('services.secureStore holds no session');
  return { ...session.context, services };
}

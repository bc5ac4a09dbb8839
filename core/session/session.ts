import { type AccountApi, createAccountApi } from '@/core/api/account-api';
import type { Credentials } from '@/core/api/auth-api';
import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import type { Services } from '@/core/platform/services';

import { findAccountDatabase, storedIdentity } from './account-database';
import { setDeviceMarker } from './device-marker';

export interface Session {
  context: AccountContext;
  api: AccountApi;
}

/** One value, so that a token can never be paired with another number's database. */
interface StoredSession {
  phoneNumber: string;
  accountId: string;
  token: string;
}

const SESSION_KEY = 'session';

/** Stores `credentials`, so that the next launch resumes the returned session. */
export function startSession(
  services: Services,
  database: Database,
  phoneNumber: string,
  { token, accountId, deviceId, billSeries }: Omit<Credentials, 'isNew'>,
): Session {
  const identity = { phoneNumber, accountId, deviceId, billSeries };
  const storedSession: StoredSession = { phoneNumber, accountId, token };
  storedIdentity.setValue(database, identity);
  setDeviceMarker(services.secureStore, identity);
  services.secureStore.setItem(SESSION_KEY, JSON.stringify(storedSession));
  return { context: { database, services, identity }, api: createAccountApi(services, token) };
}

/** Opens the stored session without using the network. Resolves to null when nobody is signed in. */
export async function resumeSession(services: Services): Promise<Session | null> {
  const json = services.secureStore.getItem(SESSION_KEY);
  if (json === null) return null;

  const { phoneNumber, accountId, token } = JSON.parse(json) as StoredSession;
  // The iOS keychain outlives an uninstall, so a token can exist without its database.
  const database = await findAccountDatabase(services, phoneNumber);
  const identity = database && storedIdentity.getValue(database);
  if (database && identity?.accountId === accountId) {
    return { context: { database, services, identity }, api: createAccountApi(services, token) };
  }
  database?.close();
  await deleteStoredSession(services);
  return null;
}

export function deleteStoredSession({ secureStore }: Services): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}

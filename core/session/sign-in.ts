import { createAccountApi } from '@/core/api/account-api';
import { type Credentials, verifyCode } from '@/core/api/auth-api';
import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import type { Database } from '@/core/database/database';
import type { Services } from '@/core/platform/services';
import { getSyncProgress } from '@/core/sync/sync-progress';

import { findAccountDatabase, openAccountDatabase, storedIdentity } from './account-database';
import { hasDeviceMarker } from './device-marker';
import { type Session, startSession } from './session';

const MAX_DEVICE_NAME_LENGTH = 100;

export interface SignInOptions {
  /** The number's database, when the current session has it open. */
  openDatabase?: Database;
  /**
   * Called when this phone still holds the records of the number's deleted account. Resolves to true after
   * erasing them, or to false to cancel the sign-in.
   */
  eraseDeletedAccount?: (context: AccountContext) => Promise<boolean>;
}

/**
 * The number has another account id than this file has. With the same `databaseEpoch`, the file's account was
 * deleted. With another, a server restore lost it, and the next sync refills the new account from this file.
 */
async function isAccountDeleted(context: AccountContext, credentials: Credentials): Promise<boolean> {
  if (context.identity.accountId === credentials.accountId) return false;
  const { databaseEpoch } = getSyncProgress(context.database);
  if (databaseEpoch === null) return false;
  const page = await createAccountApi(context.services, credentials.token).pullRecords({ limit: 1 });
  return page.databaseEpoch === databaseEpoch;
}

/** Verifies `code` and stores the session. A phone that has the number's database keeps its bill series. */
export async function signIn(
  services: Services,
  phoneNumber: string,
  code: string,
  { openDatabase, eraseDeletedAccount }: SignInOptions = {},
): Promise<Session> {
  let database = openDatabase ?? (await findAccountDatabase(services, phoneNumber));
  try {
    const identity = database && storedIdentity.getValue(database);
    const credentials = await verifyCode(services, {
      phone: phoneNumber,
      code,
      deviceId: identity && hasDeviceMarker(services.secureStore, identity) ? identity.deviceId : undefined,
      deviceName: services.deviceName.slice(0, MAX_DEVICE_NAME_LENGTH),
    });

    const previousContext = database && identity && { database, services, identity };
    if (previousContext && (await isAccountDeleted(previousContext, credentials))) {
      if (!(await eraseDeletedAccount?.(previousContext))) {
        throw new CommandError('signInCancelled', `the database holds deleted account ${identity.accountId}`);
      }
      database = null;
    }

    database ??= await openAccountDatabase(services, phoneNumber);
    return startSession(services, database, phoneNumber, credentials);
  } catch (error) {
    if (database !== openDatabase) database?.close();
    throw error;
  }
}

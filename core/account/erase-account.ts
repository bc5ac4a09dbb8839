import type { AccountContext } from '@/core/database/account-context';
import { getDatabaseFileName } from '@/core/session/account-database';

/** Closes the database and removes everything that this phone holds for its account. */
export async function eraseAccount(context: AccountContext): Promise<void> {
  const { database, services, identity } = context;
  services.exportFiles.deleteAllFiles();
  database.close();
  await services.databaseFiles.deleteFile(getDatabaseFileName(identity.phoneNumber));
}

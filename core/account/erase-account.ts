import type { AccountContext } from '@/core/database/account-context';
import { cancelDailySummary } from '@/core/notifications/summary-scheduler';
import { deletePinSecrets } from '@/core/pin/pin-storage';
import { getDatabaseFileName } from '@/core/session/account-database';
import { deleteDeviceMarker } from '@/core/session/device-marker';

/** Closes the database and removes everything that this phone holds for its account. */
export async function eraseAccount(context: AccountContext): Promise<void> {
  const { database, services, identity } = context;
  await cancelDailySummary(services);
  await deletePinSecrets(context);
  await deleteDeviceMarker(services.secureStore, identity);
  services.exportFiles.deleteAllFiles();
  // The file goes last: it holds the pending deletion, which repeats these steps after a killed process.
  database.close();
  await services.databaseFiles.deleteFile(getDatabaseFileName(identity.phoneNumber));
}

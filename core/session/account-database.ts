import type { DeviceIdentity } from '@/core/database/account-context';
import { Database } from '@/core/database/database';
import { defineLocalSetting } from '@/core/database/local-settings';
import type { Services } from '@/core/platform/services';

/** It lives in the database file, so a lost file always means a new device with a new bill series. */
export const storedIdentity = defineLocalSetting<DeviceIdentity | null>('deviceIdentity', null);

export function getDatabaseFileName(phoneNumber: string): string {
  return `account-${phoneNumber}.db`;
}

/** Creates the file if it does not exist. */
export async function openAccountDatabase(
  { databaseFiles }: Services,
  phoneNumber: string,
): Promise<Database> {
  const connection = await databaseFiles.openFile(getDatabaseFileName(phoneNumber));
  try {
    return new Database(connection);
  } catch (error) {
    connection.close();
    throw error;
  }
}

export async function findAccountDatabase(services: Services, phoneNumber: string): Promise<Database | null> {
  const hasFile = await services.databaseFiles.hasFile(getDatabaseFileName(phoneNumber));
  return hasFile ? openAccountDatabase(services, phoneNumber) : null;
}

import { defineLocalSetting } from '@/core/database/local-settings';

/**
 * True from a deletion request until its outcome is known. Only then does `account_not_found` erase this phone:
 * the server also gives that answer after its database was restored from a backup older than the account.
 */
export const isDeletionPending = defineLocalSetting('isDeletionPending', false);

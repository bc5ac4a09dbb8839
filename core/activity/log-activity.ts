import type { AccountContext } from '@/core/database/account-context';
import { putRecord } from '@/core/database/records';

import { type Activity, activityEntries } from './activity-tables';

/** Call it inside the transaction of the action that it records. */
export function logActivity(context: AccountContext, activity: Activity): void {
  const { clock, cryptography } = context.services;
  putRecord(context, activityEntries, {
    id: cryptography.createUuid(),
    createdAt: clock.getTimeMs(),
    activity,
  });
}

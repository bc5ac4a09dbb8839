import { logActivity } from '@/core/activity/log-activity';
import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { MINUTE_MS, MINUTES_PER_DAY } from '@/core/time/india-time';

import { findPinResetTime, setOwnerPin } from './owner-pin';

export const PIN_RESET_NOTICE_MS = MINUTES_PER_DAY * MINUTE_MS;

/**
 * The caller has verified a one-time code for the account's number.
 * `serverTimeMs` dates the reset, so that a phone clock set back cannot shorten the 24 hours.
 */
export function resetOwnerPin(context: AccountContext, pin: string, serverTimeMs: number): Promise<void> {
  return setOwnerPin(context, pin, {
    resetAt: serverTimeMs,
    writeRelatedRecords: () => logActivity(context, { kind: 'pinReset' }),
  });
}

/** While this is true, Home shows a notice and the account cannot be deleted. */
export function isPinResetRecent(database: Database, timeMs: number): boolean {
  const resetAt = findPinResetTime(database);
  return resetAt !== null && timeMs < resetAt + PIN_RESET_NOTICE_MS;
}

import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';

import { readPinItem, writePinItem } from './pin-storage';

const MAX_PIN_FAILURE_COUNT = 3;
const PIN_LOCK_MS = 60_000;

// The failure count is stored, but the lock is timed only by the monotonic clock, which the user cannot
// set. That clock is not comparable across launches, so a launch during a lock starts the 60 s again.
const lockStartTimes = new WeakMap<Database, number>();

function getFailureCount(context: AccountContext): number {
  return Number(readPinItem(context, 'failureCount') ?? 0);
}

export function clearPinFailures(context: AccountContext): void {
  writePinItem(context, 'failureCount', '0');
  lockStartTimes.delete(context.database);
}

/** Returns the lock's remaining milliseconds, or 0. Clears the failures of a lock that has expired. */
export function refreshPinLock(context: AccountContext): number {
  if (getFailureCount(context) < MAX_PIN_FAILURE_COUNT) return 0;

  const monotonicTimeMs = context.services.clock.getMonotonicTimeMs();
  const startTimeMs = lockStartTimes.get(context.database) ?? monotonicTimeMs;
  lockStartTimes.set(context.database, startTimeMs);
  const remainingMs = Math.max(0, PIN_LOCK_MS - (monotonicTimeMs - startTimeMs));
  if (remainingMs === 0) clearPinFailures(context);
  return remainingMs;
}

/** Returns how many attempts remain before the lock. */
export function recordPinFailure(context: AccountContext): number {
  const failureCount = getFailureCount(context) + 1;
  writePinItem(context, 'failureCount', String(failureCount));
  return MAX_PIN_FAILURE_COUNT - failureCount;
}

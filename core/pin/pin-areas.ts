import type { Database } from '@/core/database/database';
import { findOutlet } from '@/core/outlet/outlet';
import type { Clock } from '@/core/platform/clock';
import { MINUTE_MS } from '@/core/time/india-time';

/** Actions that ask for the PIN each time. */
export type PinAction =
  | 'discount'
  | 'billCancellation'
  | 'paymentCorrection'
  | 'lineReduction'
  | 'orderVoid'
  | 'cashPaidOut'
  | 'pinChange'
  | 'backOfficeLock'
  | 'deviceSignOut'
  | 'accountDeletion';

/** Parts of the app that one PIN entry unlocks together for `UNLOCK_MS`. */
export type PinArea = 'staff' | 'outlet' | 'reports' | 'inventory' | 'menu';

export const UNLOCK_MS = 5 * MINUTE_MS;

/** Both clocks at the moment of an unlock. It is never stored, so a restart ends the unlock. */
export interface UnlockTime {
  timeMs: number;
  monotonicTimeMs: number;
}

export function isAreaProtected(database: Database, area: PinArea): boolean {
  return area === 'staff' || area === 'outlet' || (findOutlet(database)?.isBackOfficeLocked ?? false);
}

export function createUnlockTime(clock: Clock): UnlockTime {
  return { timeMs: clock.getTimeMs(), monotonicTimeMs: clock.getMonotonicTimeMs() };
}

/** The user can set the wall clock, and the monotonic clock stops in deep sleep, so either one ends it. */
export function getRemainingUnlockMs(clock: Clock, unlockTime: UnlockTime): number {
  const elapsedMs = Math.max(
    clock.getMonotonicTimeMs() - unlockTime.monotonicTimeMs,
    Math.abs(clock.getTimeMs() - unlockTime.timeMs),
  );
  return Math.max(0, UNLOCK_MS - elapsedMs);
}

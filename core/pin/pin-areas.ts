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
  | 'cashEntryRemoval'
  | 'openingCashChange'
  | 'pinChange'
  | 'backOfficeLock'
  | 'deviceSignOut'
  | 'accountDeletion';

/** Parts of the app that one PIN entry unlocks together for `UNLOCK_MS`. */
export type PinArea = 'staff' | 'outlet' | 'reports' | 'inventory' | 'menu';

export const UNLOCK_MS = 5 * MINUTE_MS;

/** The time to finish a `PinAction` that asks for more input after the PIN. */
export const VERIFICATION_TIMEOUT_MS = 2 * MINUTE_MS;

const MAX_CLOCK_DRIFT_MS = 2000;

/** Both clocks at the moment of an unlock. It is never stored, so a restart ends the unlock. */
export interface UnlockTime {
  timeMs: number;
  monotonicTimeMs: number;
}

export function isAreaProtected(database: Database, area: PinArea | null): boolean {
  if (area === null) return false;
  return area === 'staff' || area === 'outlet' || (findOutlet(database)?.isBackOfficeLocked ?? false);
}

export function createUnlockTime(clock: Clock): UnlockTime {
  return { timeMs: clock.getTimeMs(), monotonicTimeMs: clock.getMonotonicTimeMs() };
}

/**
 * The user can set the wall clock, and Android's monotonic clock stops in deep sleep. Once they disagree the
 * elapsed time is unknown, so the unlock ends.
 */
export function getRemainingUnlockMs(clock: Clock, unlockTime: UnlockTime): number {
  const elapsedMs = clock.getMonotonicTimeMs() - unlockTime.monotonicTimeMs;
  const driftMs = Math.abs(clock.getTimeMs() - unlockTime.timeMs - elapsedMs);
  return driftMs > MAX_CLOCK_DRIFT_MS ? 0 : Math.max(0, UNLOCK_MS - elapsedMs);
}

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { createUnlockTime, getRemainingUnlockMs, type UnlockTime } from '@/core/pin/pin-areas';
import type { Clock } from '@/core/platform/clock';
import { useServices } from '@/presentation/database/services-context';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

const useUnlockStore = create<{ unlockTime: UnlockTime | null }>(() => ({ unlockTime: null }));

export function startUnlock(clock: Clock): void {
  useUnlockStore.setState({ unlockTime: createUnlockTime(clock) });
}

function endUnlock(): void {
  useUnlockStore.setState({ unlockTime: null });
}

/** Ends an expired unlock, and returns whether one is still running. */
export function refreshUnlock(clock: Clock): boolean {
  const { unlockTime } = useUnlockStore.getState();
  if (unlockTime && getRemainingUnlockMs(clock, unlockTime) > 0) return true;
  endUnlock();
  return false;
}

export function useIsUnlocked(): boolean {
  return useUnlockStore((state) => state.unlockTime !== null);
}

/** Ends the unlock when it expires, and when the account's screens unmount. */
export function useUnlockTimer(): void {
  const { clock } = useServices();
  const isUnlocked = useIsUnlocked();

  useEffect(() => endUnlock, []);

  useEffect(() => {
    if (!isUnlocked) return;
    const timer = setInterval(() => refreshUnlock(clock), EXPIRY_CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => refreshUnlock(clock));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, isUnlocked]);
}

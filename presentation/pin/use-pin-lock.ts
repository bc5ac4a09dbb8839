import { useEffect } from 'react';
import { create } from 'zustand';

import type { AccountContext } from '@/core/database/account-context';
import { refreshPinLock } from '@/core/pin/pin-lock';
import { useAccountContext } from '@/presentation/database/account-context';

const SECOND_MS = 1000;
const TICK_MS = 250;

const useLockStore = create(() => ({ remainingSeconds: 0 }));

/** Shows the stored lock's current state on every PIN pad. */
export function publishPinLock(context: AccountContext): void {
  useLockStore.setState({ remainingSeconds: Math.ceil(refreshPinLock(context) / SECOND_MS) });
}

export function usePinLockSeconds(): number {
  return useLockStore((state) => state.remainingSeconds);
}

/** Runs the countdown with no pad on screen too, so that a lock that has expired is not resumed at launch. */
export function usePinLockTimer(): void {
  const context = useAccountContext();
  const isLocked = useLockStore((state) => state.remainingSeconds > 0);

  useEffect(() => {
    publishPinLock(context);
    if (!isLocked) return;
    const timer = setInterval(() => publishPinLock(context), TICK_MS);
    return () => clearInterval(timer);
  }, [context, isLocked]);
}

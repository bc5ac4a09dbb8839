import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useSessionState, useSessionStore } from '@/presentation/session/session-context';

import { SyncScheduler, type SyncStatus } from './sync-scheduler';

const SyncSchedulerContext = createContext<SyncScheduler | null>(null);

/** Syncs the current session, from the restore screen on. */
export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  const session = useSessionState((state) => state.session);

  const scheduler = useMemo(
    () =>
      session &&
      new SyncScheduler(session, queryClient, {
        onTokenRejected: () => sessionStore.setState({ isTokenRejected: true }),
        onAccountDeleted: () => sessionStore.getState().eraseAccount(session.context).catch(console.error),
      }),
    [session, queryClient, sessionStore],
  );

  useEffect(() => {
    if (!scheduler) return undefined;
    scheduler.start();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') scheduler.syncNow();
    });
    return () => {
      subscription.remove();
      scheduler.stop();
    };
  }, [scheduler]);

  return <SyncSchedulerContext value={scheduler}>{children}</SyncSchedulerContext>;
}

export function useSyncScheduler(): SyncScheduler {
  const scheduler = useContext(SyncSchedulerContext);
  if (!scheduler) throw new Error('useSyncScheduler requires a signed-in session');
  return scheduler;
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useSyncScheduler().statusStore, selectValue);
}

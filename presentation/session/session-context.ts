import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { SessionState, SessionStore } from './session-store';

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  const store = useContext(SessionStoreContext);
  if (!store) throw new Error('useSessionStore requires a SessionProvider ancestor');
  return store;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useSessionStore(), selectValue);
}

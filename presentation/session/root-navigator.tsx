import { Stack } from 'expo-router';
import { type ReactElement, useMemo, useSyncExternalStore } from 'react';

import { isInitialRestorePending } from '@/core/sync/sync-progress';
import { createLiveQuery, type LiveQuery } from '@/presentation/database/live-query';

import { useSessionState } from './session-context';

const SIGNED_OUT_QUERY: LiveQuery<boolean> = { getResult: () => false, subscribe: () => () => {} };

function useIsRestoring(): boolean {
  const database = useSessionState((state) => state.session?.context.database);
  const query = useMemo(
    () => (database ? createLiveQuery(database, () => isInitialRestorePending(database)) : SIGNED_OUT_QUERY),
    [database],
  );
  return useSyncExternalStore(query.subscribe, query.getResult);
}

/** A route whose guard is false gives way to the first available screen, also on a deep link. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionState((state) => state.session !== null);
  const isTokenRejected = useSessionState((state) => state.isTokenRejected);
  const isRestoring = useIsRestoring();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn && !isRestoring}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={isRestoring}>
        <Stack.Screen name="restore" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn || isTokenRejected}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="verify-code" />
      </Stack.Protected>
    </Stack>
  );
}

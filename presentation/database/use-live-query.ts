import { NavigationContext } from 'expo-router/react-navigation';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';

import type { Database } from '@/core/database/database';

import { useAccountContext } from './account-context';
import { getLiveQuery } from './live-query';

/**
 * Returns `query(database, ...queryArguments)` and renders again when a commit changes a table that it read.
 * `query` must be a module-level function, and `queryArguments` must be JSON values.
 * A screen that is not focused reruns nothing until it is focused again, so it cannot slow down billing.
 */
export function useLiveQuery<Arguments extends unknown[], Result>(
  query: (database: Database, ...queryArguments: Arguments) => Result,
  ...queryArguments: Arguments
): Result {
  const { database } = useAccountContext();
  const navigation = useContext(NavigationContext);
  const argumentsKey = JSON.stringify(queryArguments);

  const liveQuery = useMemo(
    () => getLiveQuery(database, query, ...queryArguments),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- argumentsKey compares queryArguments by value.
    [database, query, argumentsKey],
  );

  const subscribe = useCallback(
    (listener: () => void) => {
      const removeCommitListener = liveQuery.subscribe(() => {
        if (!navigation || navigation.isFocused()) listener();
      });
      const removeFocusListener = navigation?.addListener('focus', listener);
      return () => {
        removeCommitListener();
        removeFocusListener?.();
      };
    },
    [liveQuery, navigation],
  );

  return useSyncExternalStore(subscribe, liveQuery.getResult);
}

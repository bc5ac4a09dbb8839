import { replaceEqualDeep } from '@tanstack/react-query';

import type { Database } from '@/core/database/database';

export interface LiveQuery<Result> {
  getResult(): Result;
  /** Calls `listener` after each commit that changed a table that the query read. */
  subscribe(listener: () => void): () => void;
}

/** Caches the result of `query` until a table that it read changes. Unchanged parts keep their identity. */
export function createLiveQuery<Result>(database: Database, query: () => Result): LiveQuery<Result> {
  let cache: { result: Result; tableNames: ReadonlySet<string>; commitCount: number } | undefined;

  return {
    getResult() {
      if (!cache || database.hasChangedSince(cache.tableNames, cache.commitCount)) {
        const { result, tableNames } = database.trackReads(query);
        cache = {
          result: replaceEqualDeep(cache?.result, result),
          tableNames,
          commitCount: database.getCommitCount(),
        };
      }
      return cache.result;
    },
    subscribe(listener) {
      return database.subscribe((changedTableNames) => {
        if ([...changedTableNames].some((tableName) => cache?.tableNames.has(tableName))) listener();
      });
    },
  };
}

const sharedQueriesByDatabase = new WeakMap<Database, WeakMap<object, LiveQuery<unknown>>>();

/** All screens share the cache of a query without arguments, so opening one does not read an unchanged menu again. */
export function getLiveQuery<Arguments extends unknown[], Result>(
  database: Database,
  query: (database: Database, ...queryArguments: Arguments) => Result,
  ...queryArguments: Arguments
): LiveQuery<Result> {
  const runQuery = (): Result => query(database, ...queryArguments);
  if (queryArguments.length > 0) return createLiveQuery(database, runQuery);

  const sharedQueries = sharedQueriesByDatabase.get(database) ?? new WeakMap<object, LiveQuery<unknown>>();
  sharedQueriesByDatabase.set(database, sharedQueries);
  const liveQuery = sharedQueries.get(query) ?? createLiveQuery(database, runQuery);
  sharedQueries.set(query, liveQuery);
  return liveQuery as LiveQuery<Result>;
}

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

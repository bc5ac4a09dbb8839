import { useState } from 'react';

import { type ActivityPage, getActivityPage } from '@/core/activity/activity-queries';
import type { ActivityEntry } from '@/core/activity/activity-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';

/** The log, newest first. A new entry moves the page boundaries, so it restarts the list at its first page. */
export function useActivityEntries(): { entries: ActivityEntry[]; loadNextPage: () => void } {
  const { database } = useAccountContext();
  const firstPage = useLiveQuery(getActivityPage, null);
  const [loadedPages, setLoadedPages] = useState<ActivityPage[]>([]);
  const pages = loadedPages[0] === firstPage ? loadedPages : [firstPage];

  function loadNextPage(): void {
    const cursor = pages.at(-1)?.nextCursor;
    if (cursor) setLoadedPages([...pages, getActivityPage(database, cursor)]);
  }

  return { entries: pages.flatMap((page) => page.entries), loadNextPage };
}

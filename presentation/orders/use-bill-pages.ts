import { useState } from 'react';

import type { BillSummaryPage } from '@/core/billing/bill-summaries';
import type { Database } from '@/core/database/database';
import { useLiveQuery } from '@/presentation/database/use-live-query';

const PAGE_SIZE = 50;

/** A live list that grows by a page at each `loadMore`, and returns to one page when the JSON `filter` changes. */
export function useBillPages<Filter>(
  query: (database: Database, filter: Filter, limit: number) => BillSummaryPage,
  filter: Filter,
): BillSummaryPage & { loadMore: () => void } {
  const filterKey = JSON.stringify(filter);
  const [loaded, setLoaded] = useState({ filterKey, limit: PAGE_SIZE });
  const limit = loaded.filterKey === filterKey ? loaded.limit : PAGE_SIZE;
  const page = useLiveQuery(query, filter, limit);

  function loadMore(): void {
    if (page.hasMore) setLoaded({ filterKey, limit: limit + PAGE_SIZE });
  }

  return { ...page, loadMore };
}

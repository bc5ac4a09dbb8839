import { desc, sql } from 'drizzle-orm';

import type { Database } from '@/core/database/database';

import { activityEntries, type ActivityEntry } from './activity-tables';

export const ACTIVITY_PAGE_SIZE = 50;

export interface ActivityCursor {
  createdAt: number;
  rowId: number;
}

export interface ActivityPage {
  /** Newest first. */
  entries: ActivityEntry[];
  /** Null on the last page. */
  nextCursor: ActivityCursor | null;
}

/** The entries older than `cursor`. The index on `createdAt` ends in the rowid, so a page is one index seek. */
export function getActivityPage({ orm }: Database, cursor: ActivityCursor | null): ActivityPage {
  const { createdAt } = activityEntries;
  const rowId = sql<number>`rowid`;
  const rows = orm
    .select({ entry: activityEntries, rowId })
    .from(activityEntries)
    .where(cursor ? sql`(${createdAt}, rowid) < (${cursor.createdAt}, ${cursor.rowId})` : undefined)
    .orderBy(desc(createdAt), desc(rowId))
    .limit(ACTIVITY_PAGE_SIZE)
    .all();
  const lastRow = rows[ACTIVITY_PAGE_SIZE - 1];
  return {
    entries: rows.map((row) => row.entry),
    nextCursor: lastRow ? { createdAt: lastRow.entry.createdAt, rowId: lastRow.rowId } : null,
  };
}

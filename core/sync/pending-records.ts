import { and, count, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import { recordVersions } from '@/core/database/database-tables';

export type RecordVersion = typeof recordVersions.$inferSelect;

// A literal, which SQLite can match to the partial index record_versions_dirty.
const IS_DIRTY = sql`${recordVersions.isDirty} = 1`;
const IS_REJECTED = and(IS_DIRTY, isNotNull(recordVersions.rejectionCode));

/** The dirty records that the server has not rejected, oldest first. */
export function listUnsentVersions({ orm }: Database, limit: number): RecordVersion[] {
  return orm
    .select()
    .from(recordVersions)
    .where(and(IS_DIRTY, isNull(recordVersions.rejectionCode)))
    .orderBy(recordVersions.updatedAt)
    .limit(limit)
    .all();
}

export function listRejectedVersions({ orm }: Database, limit: number): RecordVersion[] {
  return orm
    .select()
    .from(recordVersions)
    .where(IS_REJECTED)
    .orderBy(recordVersions.updatedAt)
    .limit(limit)
    .all();
}

/** Includes the rejected records. */
export function countPendingRecords({ orm }: Database): number {
  return orm.select({ count: count() }).from(recordVersions).where(IS_DIRTY).get()?.count ?? 0;
}

/** Takes constant time, unlike `countPendingRecords`. */
export function hasPendingRecords({ orm }: Database): boolean {
  return (
    orm.select({ id: recordVersions.recordId }).from(recordVersions).where(IS_DIRTY).limit(1).all().length > 0
  );
}

/** Makes the next run send the rejected records again. */
export function clearRejections({ orm }: Database): void {
  orm.update(recordVersions).set({ rejectionCode: null }).where(IS_REJECTED).run();
}

export function markAllRecordsDirty({ orm }: Database): void {
  orm.update(recordVersions).set({ isDirty: true, rejectionCode: null }).run();
}

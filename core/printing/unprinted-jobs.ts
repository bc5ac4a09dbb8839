import { and, count, desc, eq, inArray, ne, type SQL } from 'drizzle-orm';

import type { Database } from '@/core/database/database';

import { type PrintFailureCode, type PrintJob, printJobs } from './print-tables';

const IS_FAILED = eq(printJobs.status, 'failed');

function countJobs({ orm }: Database, condition: SQL): number {
  return orm.select({ jobCount: count() }).from(printJobs).where(condition).get()?.jobCount ?? 0;
}

export function countFailedJobs(database: Database): number {
  return countJobs(database, IS_FAILED);
}

export function countActiveJobs(database: Database): number {
  return countJobs(database, ne(printJobs.status, 'failed'));
}

/** Why the newest failed job did not print, or null if a job has printed since. */
export function findLastFailureCode({ orm }: Database): PrintFailureCode | null {
  const query = orm.select({ code: printJobs.failureCode }).from(printJobs).where(IS_FAILED);
  return query.orderBy(desc(printJobs.id)).limit(1).get()?.code ?? null;
}

/** Queued, printing and failed jobs, newest first. */
export function listUnprintedJobs({ orm }: Database): PrintJob[] {
  return orm.select().from(printJobs).orderBy(desc(printJobs.id)).all();
}

/** Queues the failed jobs among `jobIds` again, in their original order. */
export function retryJobs({ orm }: Database, jobIds: number[]): void {
  const condition = and(IS_FAILED, inArray(printJobs.id, jobIds));
  orm.update(printJobs).set({ status: 'queued', failureCode: null }).where(condition).run();
}

export function discardJobs({ orm }: Database, jobIds: number[]): void {
  orm
    .delete(printJobs)
    .where(and(IS_FAILED, inArray(printJobs.id, jobIds)))
    .run();
}

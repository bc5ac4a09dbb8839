import { eq, inArray, isNotNull, type SQL } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import { defineLocalSetting } from '@/core/database/local-settings';

import { type PrintFailureCode, type PrintJob, printedBills, printJobs } from './print-tables';

const IS_ACTIVE = inArray(printJobs.status, ['queued', 'printing']);

/** Whether a job stopped partway, so that the printer may still be waiting for the rest of a band. */
export const recoveryNeededSetting = defineLocalSetting('printing.isRecoveryNeeded', false);

export interface PrintFailure {
  code: PrintFailureCode;
  jobIds: number[];
}

/** Marks the oldest queued job as printing and returns it. */
export function claimNextJob({ orm }: Database): PrintJob | undefined {
  const job = orm
    .select()
    .from(printJobs)
    .where(eq(printJobs.status, 'queued'))
    .orderBy(printJobs.id)
    .limit(1)
    .get();
  if (job) orm.update(printJobs).set({ status: 'printing' }).where(eq(printJobs.id, job.id)).run();
  return job;
}

/** Also clears the earlier jobs' failure codes, which no longer describe the printer. */
export function completeJob(database: Database, { id: jobId, content }: PrintJob): void {
  const { orm } = database;
  database.runTransaction(() => {
    orm.delete(printJobs).where(eq(printJobs.id, jobId)).run();
    if (content.kind === 'bill')
      orm.insert(printedBills).values({ billId: content.billId }).onConflictDoNothing().run();
    orm.update(printJobs).set({ failureCode: null }).where(isNotNull(printJobs.failureCode)).run();
  });
}

function failJobs({ orm }: Database, condition: SQL, code: PrintFailureCode): PrintFailure {
  const jobs = orm
    .update(printJobs)
    .set({ status: 'failed', failureCode: code })
    .where(condition)
    .returning({ id: printJobs.id })
    .all();
  return { code, jobIds: jobs.map(({ id }) => id) };
}

export function failJob(database: Database, jobId: number, code: PrintFailureCode): PrintFailure {
  return failJobs(database, eq(printJobs.id, jobId), code);
}

/** The queued jobs would meet the same fault, each after its own timeout. */
export function failActiveJobs(database: Database, code: PrintFailureCode): PrintFailure {
  return failJobs(database, IS_ACTIVE, code);
}

export function listActiveJobs({ orm }: Database): PrintJob[] {
  return orm.select().from(printJobs).where(IS_ACTIVE).all();
}

/** Fails the `jobs` that the previous process left, because the kitchen may already have them. */
export function failAbandonedJobs(database: Database, jobs: PrintJob[]): void {
  if (jobs.length === 0) return;
  database.runTransaction(() => {
    if (jobs.some(({ status }) => status === 'printing')) recoveryNeededSetting.setValue(database, true);
    for (const { id } of jobs) failJob(database, id, 'appClosed');
  });
}

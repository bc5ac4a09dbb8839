import { and, between, eq } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import { listChangedRows, type RowChange } from '@/core/sync/row-changes';
import { getMonthRange } from '@/core/time/date-ranges';

import { sumMonthEntries } from './calculate-salary';
import { type MonthTotals, salaryEntries, type SalaryEntry, salaryMonths } from './staff-tables';

type EntryKey = Pick<SalaryEntry, 'staffId' | 'date'>;

/** The entries in the month of `date`, oldest first. */
export function listMonthEntries({ orm }: Database, { staffId, date }: EntryKey): SalaryEntry[] {
  const { startDate, endDate } = getMonthRange(date);
  return orm
    .select()
    .from(salaryEntries)
    .where(and(eq(salaryEntries.staffId, staffId), between(salaryEntries.date, startDate, endDate)))
    .orderBy(salaryEntries.date, salaryEntries.createdAt, salaryEntries.id)
    .all();
}

export function listSalaryMonths({ orm }: Database, staffId: string): MonthTotals[] {
  return orm.select().from(salaryMonths).where(eq(salaryMonths.staffId, staffId)).all();
}

function rebuildSalaryMonth(database: Database, { staffId, date }: EntryKey): void {
  const entries = listMonthEntries(database, { staffId, date });
  const totals = sumMonthEntries(date, entries);
  database.orm
    .delete(salaryMonths)
    .where(and(eq(salaryMonths.staffId, staffId), eq(salaryMonths.startDate, totals.startDate)))
    .run();
  if (entries.length > 0) {
    database.orm
      .insert(salaryMonths)
      .values({ staffId, ...totals })
      .run();
  }
}

/** Recomputes each month that `changedEntries` belong to. Call it in the transaction that wrote them. */
export function rebuildSalaryMonths(database: Database, changedEntries: EntryKey[]): void {
  const entryByMonthKey = new Map(
    changedEntries.map((entry) => [`${entry.staffId}:${getMonthRange(entry.date).startDate}`, entry]),
  );
  for (const entry of entryByMonthKey.values()) rebuildSalaryMonth(database, entry);
}

/** Call it in the transaction of a pulled page, after its rows are written. */
export function updateSalaryMonths(database: Database, changes: RowChange[]): void {
  rebuildSalaryMonths(database, listChangedRows(changes, [salaryEntries]));
}

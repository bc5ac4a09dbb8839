import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import type { Database } from '@/core/database/database';
import { deleteRecord, findRecord, getRecord, putRecord } from '@/core/database/records';
import { assertNotFuture } from '@/core/outlet/assert-not-future';
import { assertHistoryComplete } from '@/core/sync/sync-progress';
import type { IsoDate } from '@/core/time/india-time';

import { assertPositivePaise } from './assert-positive-paise';
import { rebuildSalaryMonths } from './salary-months';
import {
  type AttendanceKind,
  type AttendanceMark,
  type MoneyEntry,
  salaryEntries,
  type SalaryEntry,
  type StaffMember,
  staffMembers,
} from './staff-tables';

export type MoneyEntryInput = Pick<MoneyEntry, 'kind' | 'date' | 'amountPaise' | 'note'> & { id?: string };

function getAttendanceId(staffId: string, date: IsoDate): string {
  return `attendance:${staffId}:${date}`;
}

export function findAttendance(database: Database, staffId: string, date: IsoDate): AttendanceKind | null {
  const mark = findRecord(database, salaryEntries, getAttendanceId(staffId, date));
  return (mark as AttendanceMark | undefined)?.kind ?? null;
}

export function isEmployedOn({ isActive, joinedOn }: StaffMember, date: IsoDate): boolean {
  return isActive && joinedOn <= date;
}

function storeEntry(context: AccountContext, entry: Omit<SalaryEntry, 'createdAt'>): void {
  const { database, services } = context;
  assertNotFuture(context, entry.date);
  database.runTransaction(() => {
    const previousEntry = findRecord(database, salaryEntries, entry.id);
    const createdAt = previousEntry?.createdAt ?? services.clock.getTimeMs();
    putRecord(context, salaryEntries, { ...entry, createdAt });
    rebuildSalaryMonths(database, previousEntry ? [previousEntry, entry] : [entry]);
  });
}

export function deleteSalaryEntry(context: AccountContext, id: string): void {
  const { database } = context;
  database.runTransaction(() => {
    const entry = findRecord(database, salaryEntries, id);
    if (!entry) return;
    deleteRecord(context, salaryEntries, id);
    rebuildSalaryMonths(database, [entry]);
  });
}

/** Replaces the mark of `date`. A null `kind` clears it. */
export function markAttendance(
  context: AccountContext,
  staffId: string,
  date: IsoDate,
  kind: AttendanceKind | null,
): void {
  const id = getAttendanceId(staffId, date);
  if (kind === null) return deleteSalaryEntry(context, id);

  const { joinedOn } = getRecord(context.database, staffMembers, staffId);
  if (date < joinedOn) {
    throw new CommandError('beforeJoining', `date must be at least ${joinedOn}, got ${date}`);
  }
  storeEntry(context, { id, staffId, date, kind, amountPaise: 0, note: null });
}

/** Marks everyone who is employed on `date` and has no mark yet. */
export function markRemainingPresent(context: AccountContext, date: IsoDate): void {
  const { database } = context;
  // A mark that is not restored yet would be overwritten.
  assertHistoryComplete(database);
  database.runTransaction(() => {
    for (const member of database.orm.select().from(staffMembers).all()) {
      if (isEmployedOn(member, date) && findAttendance(database, member.id, date) === null) {
        markAttendance(context, member.id, date, 'present');
      }
    }
  });
}

/** Adds an entry, or replaces the one with `input.id`. Its date may precede joining, as for a joining advance. */
export function saveMoneyEntry(context: AccountContext, staffId: string, input: MoneyEntryInput): string {
  const { id = context.services.cryptography.createUuid(), kind, date, amountPaise, note } = input;
  assertPositivePaise('amountPaise', amountPaise);
  storeEntry(context, { id, staffId, date, kind, amountPaise, note });
  return id;
}

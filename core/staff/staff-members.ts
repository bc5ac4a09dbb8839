import { and, count, eq, inArray, lt } from 'drizzle-orm';

import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import type { Database } from '@/core/database/database';
import { getRecord, putRecord } from '@/core/database/records';
import { assertNotFuture } from '@/core/outlet/assert-not-future';
import { assertHistoryComplete } from '@/core/sync/sync-progress';
import { getMonthRange } from '@/core/time/date-ranges';
import type { IsoDate } from '@/core/time/india-time';

import { assertPositivePaise } from './assert-positive-paise';
import { getSalaryPaise } from './calculate-salary';
import {
  ATTENDANCE_KINDS,
  type DatedSalary,
  salaryEntries,
  type StaffMember,
  staffMembers,
} from './staff-tables';

export type StaffDetails = Pick<StaffMember, 'name' | 'phone' | 'joinedOn'>;
export type NewStaffInput = StaffDetails & { salaryPaise: number };

/** Starts `salaries` in the month of `joinedOn`, and drops each entry that repeats the one before it. */
function normalizeSalaries(salaries: DatedSalary[], joinedOn: IsoDate): DatedSalary[] {
  const { startDate } = getMonthRange(joinedOn);
  return [
    { startDate, salaryPaise: getSalaryPaise(salaries, startDate) },
    ...salaries.filter((salary) => salary.startDate > startDate),
  ].filter(({ salaryPaise }, index, all) => salaryPaise !== all[index - 1]?.salaryPaise);
}

function storeMember(context: AccountContext, member: StaffMember): StaffMember {
  const row = { ...member, salaries: normalizeSalaries(member.salaries, member.joinedOn) };
  putRecord(context, staffMembers, row);
  return row;
}

function hasAttendanceBefore({ orm }: Database, staffId: string, date: IsoDate): boolean {
  const condition = and(
    eq(salaryEntries.staffId, staffId),
    lt(salaryEntries.date, date),
    inArray(salaryEntries.kind, ATTENDANCE_KINDS),
  );
  return orm.select({ id: salaryEntries.id }).from(salaryEntries).where(condition).limit(1).all().length > 0;
}

export function addStaffMember(context: AccountContext, input: NewStaffInput): StaffMember {
  const { name, phone, joinedOn, salaryPaise } = input;
  assertNotFuture(context, joinedOn);
  assertPositivePaise('salaryPaise', salaryPaise);
  const id = context.services.cryptography.createUuid();
  const salaries = [{ startDate: joinedOn, salaryPaise }];
  return storeMember(context, { id, name, phone, joinedOn, isActive: true, salaries });
}

export function updateStaffDetails(context: AccountContext, staffId: string, details: StaffDetails): void {
  const { database } = context;
  const { name, phone, joinedOn } = details;
  const member = getRecord(database, staffMembers, staffId);
  if (joinedOn > member.joinedOn) {
    assertNotFuture(context, joinedOn);
    assertHistoryComplete(database);
    if (hasAttendanceBefore(database, staffId, joinedOn)) {
      throw new CommandError('markedBeforeJoining', `staff ${staffId} has attendance before ${joinedOn}`);
    }
  }
  storeMember(context, { ...member, name, phone, joinedOn });
}

/** A deactivated member keeps their register and balance, and leaves the daily attendance list. */
export function setStaffActive(context: AccountContext, staffId: string, isActive: boolean): void {
  storeMember(context, { ...getRecord(context.database, staffMembers, staffId), isActive });
}

/** Applies `salary` from the month of its `startDate` until the next change. Earlier months keep theirs. */
export function changeSalary(context: AccountContext, staffId: string, salary: DatedSalary): void {
  assertPositivePaise('salaryPaise', salary.salaryPaise);
  const member = getRecord(context.database, staffMembers, staffId);
  const { startDate } = getMonthRange(salary.startDate);
  const salaries = [
    ...member.salaries.filter((other) => other.startDate < startDate),
    { startDate, salaryPaise: salary.salaryPaise },
    ...member.salaries.filter((other) => other.startDate > startDate),
  ];
  storeMember(context, { ...member, salaries });
}

/** The salary before `startDate` then continues. The first salary can be changed but not removed. */
export function removeSalaryChange(context: AccountContext, staffId: string, startDate: IsoDate): void {
  const member = getRecord(context.database, staffMembers, staffId);
  const salaries = member.salaries.filter((salary, index) => index === 0 || salary.startDate !== startDate);
  storeMember(context, { ...member, salaries });
}

export function countActiveStaff({ orm }: Database): number {
  const query = orm.select({ staffCount: count() }).from(staffMembers);
  return query.where(eq(staffMembers.isActive, true)).get()?.staffCount ?? 0;
}

import type { AccountContext } from '@/core/database/account-context';
import { findMonthRegister, type MonthRegister } from '@/core/staff/month-register';
import { markAttendance, saveMoneyEntry } from '@/core/staff/salary-entries';
import { addStaffMember, type NewStaffInput } from '@/core/staff/staff-members';
import type { AttendanceKind, MoneyKind } from '@/core/staff/staff-tables';
import { listDates } from '@/core/time/date-ranges';
import type { IsoDate } from '@/core/time/india-time';

/** Adds a member on ₹15,000 a month since 1 September 2026, and returns the id. */
export function createStaff(context: AccountContext, fields: Partial<NewStaffInput> = {}): string {
  const defaults = { name: 'Ravi', phone: null, joinedOn: '2026-09-01', salaryPaise: 15_000_00 };
  return addStaffMember(context, { ...defaults, ...fields }).id;
}

export function markDays(
  context: AccountContext,
  staffId: string,
  [startDate, endDate]: [IsoDate, IsoDate],
  kind: AttendanceKind = 'present',
): void {
  for (const date of listDates({ startDate, endDate })) markAttendance(context, staffId, date, kind);
}

export function createEntry(
  context: AccountContext,
  staffId: string,
  kind: MoneyKind,
  date: IsoDate,
  amountPaise: number,
  note: string | null = null,
): string {
  return saveMoneyEntry(context, staffId, { kind, date, amountPaise, note });
}

/** September has 20 days present, 2 half days, an advance of ₹2,000 and a deduction of ₹100. */
export function createStaffWithMonth(context: AccountContext, fields: Partial<NewStaffInput> = {}): string {
  const staffId = createStaff(context, fields);
  markDays(context, staffId, ['2026-09-01', '2026-09-20']);
  markDays(context, staffId, ['2026-09-21', '2026-09-22'], 'halfDay');
  createEntry(context, staffId, 'advance', '2026-09-10', 2_000_00);
  createEntry(context, staffId, 'deduction', '2026-09-18', 100_00, 'Broken glass');
  return staffId;
}

export function getRegister({ database }: AccountContext, staffId: string, date: IsoDate): MonthRegister {
  const register = findMonthRegister(database, staffId, date);
  if (!register) throw new Error(`staffId ${staffId} has no register`);
  return register;
}

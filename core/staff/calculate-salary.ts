import { multiplyByRatio, sumBy } from '@/core/money/arithmetic';
import { countDays, getMonthRange } from '@/core/time/date-ranges';
import type { IsoDate } from '@/core/time/india-time';

import {
  ATTENDANCE_KINDS,
  type AttendanceKind,
  type AttendanceMark,
  type DatedSalary,
  type MoneyEntry,
  type MoneyKind,
  type MonthTotals,
  type SalaryEntry,
} from './staff-tables';

const PAID_HALF_DAY_COUNTS: Record<AttendanceKind, number> = {
  present: 2,
  halfDay: 1,
  paidLeave: 2,
  absent: 0,
};

export function isAttendanceMark(entry: SalaryEntry): entry is AttendanceMark {
  return ATTENDANCE_KINDS.some((kind) => kind === entry.kind);
}

export function isMoneyEntry(entry: SalaryEntry): entry is MoneyEntry {
  return !isAttendanceMark(entry);
}

/** The monthly salary on `date`. The first salary also applies before its `startDate`. */
export function getSalaryPaise(salaries: DatedSalary[], date: IsoDate): number {
  return (salaries.findLast(({ startDate }) => startDate <= date) ?? salaries[0])?.salaryPaise ?? 0;
}

/** Sums `entries`, which all belong to the month of `date`. */
export function sumMonthEntries(date: IsoDate, entries: SalaryEntry[]): MonthTotals {
  const range = getMonthRange(date);
  const sumAmounts = (kind: MoneyKind): number =>
    sumBy(entries, (entry) => (entry.kind === kind ? entry.amountPaise : 0));
  return {
    startDate: range.startDate,
    dayCount: countDays(range),
    paidHalfDayCount: sumBy(entries.filter(isAttendanceMark), ({ kind }) => PAID_HALF_DAY_COUNTS[kind]),
    advancePaise: sumAmounts('advance'),
    paymentPaise: sumAmounts('payment'),
    deductionPaise: sumAmounts('deduction'),
  };
}

/** Monthly salary ÷ days in the month × paid days, rounded once to a paisa. */
export function calculateEarnedPaise(salaries: DatedSalary[], month: MonthTotals): number {
  const salaryPaise = getSalaryPaise(salaries, month.startDate);
  return multiplyByRatio(salaryPaise, month.paidHalfDayCount, 2 * month.dayCount);
}

export function sumDebitPaise({ advancePaise, paymentPaise, deductionPaise }: MonthTotals): number {
  return advancePaise + paymentPaise + deductionPaise;
}

/** What the outlet owes for `months`. Negative when more was given than earned. */
export function calculateBalancePaise(salaries: DatedSalary[], months: MonthTotals[]): number {
  return sumBy(months, (month) => calculateEarnedPaise(salaries, month) - sumDebitPaise(month));
}

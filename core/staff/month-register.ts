import { eq, min } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import { findRecord } from '@/core/database/records';
import { sumBy } from '@/core/money/arithmetic';
import type { IsoDate } from '@/core/time/india-time';

import {
  calculateBalancePaise,
  calculateEarnedPaise,
  getSalaryPaise,
  isAttendanceMark,
  isMoneyEntry,
  sumDebitPaise,
  sumMonthEntries,
} from './calculate-salary';
import { listMonthEntries, listSalaryMonths } from './salary-months';
import {
  type AttendanceMark,
  type MoneyEntry,
  type MonthTotals,
  salaryEntries,
  type StaffMember,
  staffMembers,
} from './staff-tables';

export interface MonthRegister extends MonthTotals {
  member: StaffMember;
  /** The joining date, or the date of an earlier entry. */
  firstDate: IsoDate;
  marks: AttendanceMark[];
  moneyEntries: MoneyEntry[];
  salaryPaise: number;
  earnedPaise: number;
  /** The balance of all earlier months. */
  carriedForwardPaise: number;
  /** At the end of this month. */
  balancePaise: number;
  /** `balancePaise` less what later months gave or deducted, so that a settled month is not paid twice. */
  unpaidPaise: number;
}

function getFirstDate({ orm }: Database, { id, joinedOn }: StaffMember): IsoDate {
  const query = orm.select({ date: min(salaryEntries.date) }).from(salaryEntries);
  const date = query.where(eq(salaryEntries.staffId, id)).get()?.date;
  return date && date < joinedOn ? date : joinedOn;
}

/** The register for the month of `date`, or undefined for an unknown `staffId`. */
export function findMonthRegister(
  database: Database,
  staffId: string,
  date: IsoDate,
): MonthRegister | undefined {
  const member = findRecord(database, staffMembers, staffId);
  if (!member) return undefined;

  const { salaries } = member;
  const entries = listMonthEntries(database, { staffId, date });
  const totals = sumMonthEntries(date, entries);
  const months = listSalaryMonths(database, staffId);
  const laterMonths = months.filter((month) => month.startDate > totals.startDate);
  const earlierMonths = months.filter((month) => month.startDate < totals.startDate);
  const carriedForwardPaise = calculateBalancePaise(salaries, earlierMonths);
  const balancePaise = carriedForwardPaise + calculateBalancePaise(salaries, [totals]);
  return {
    ...totals,
    member,
    firstDate: getFirstDate(database, member),
    marks: entries.filter(isAttendanceMark),
    moneyEntries: entries.filter(isMoneyEntry),
    salaryPaise: getSalaryPaise(salaries, totals.startDate),
    earnedPaise: calculateEarnedPaise(salaries, totals),
    carriedForwardPaise,
    balancePaise,
    unpaidPaise: Math.max(0, balancePaise - sumBy(laterMonths, sumDebitPaise)),
  };
}

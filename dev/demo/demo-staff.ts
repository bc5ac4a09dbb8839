import type { AccountContext } from '@/core/database/account-context';
import { getCurrentBusinessDate } from '@/core/outlet/outlet';
import { findMonthRegister } from '@/core/staff/month-register';
import { markAttendance, saveMoneyEntry } from '@/core/staff/salary-entries';
import { addStaffMember, changeSalary, setStaffActive } from '@/core/staff/staff-members';
import type { AttendanceKind, MoneyKind } from '@/core/staff/staff-tables';
import { addMonths, getMonthRange, listDates } from '@/core/time/date-ranges';
import { addDays, type IsoDate, parseIsoDate } from '@/core/time/india-time';

import { createDemoRandom, type DemoRandom } from './demo-support';

interface DemoMember {
  name: string;
  salaryPaise: number;
  /** Given on the 10th of each month. */
  advancePaise?: number;
  /** From the current month. */
  raisePaise?: number;
  joinedDaysAgo?: number;
  leftDaysAgo?: number;
  isMarkedToday?: boolean;
}

const DEMO_MEMBERS: DemoMember[] = [
  {
    name: 'Murugan',
    salaryPaise: 22_000_00,
    advancePaise: 3_000_00,
    raisePaise: 2_000_00,
    isMarkedToday: true,
  },
  { name: 'Lakshmi', salaryPaise: 15_000_00, advancePaise: 2_000_00, isMarkedToday: true },
  { name: 'Ravi', salaryPaise: 14_000_00 },
  { name: 'Selvi', salaryPaise: 11_000_00, advancePaise: 500_00 },
  { name: 'Imran', salaryPaise: 12_000_00, joinedDaysAgo: 8, isMarkedToday: true },
  { name: 'Joseph', salaryPaise: 13_000_00, leftDaysAgo: 20 },
];

/** Enough for the register to show a whole earlier month. */
const MIN_DAY_COUNT = 62;
const JOINING_ADVANCE_PAISE = 5_000_00;
const MONDAY_INDEX = 1;

function pickAttendance(random: DemoRandom, date: IsoDate): AttendanceKind {
  const value = random();
  if (parseIsoDate(date).day() === MONDAY_INDEX && value < 0.5) return 'paidLeave';
  if (value < 0.06) return 'absent';
  return value < 0.14 ? 'halfDay' : 'present';
}

function seedMember(context: AccountContext, random: DemoRandom, demo: DemoMember, dayCount: number): void {
  const { name, salaryPaise, advancePaise, raisePaise, joinedDaysAgo, leftDaysAgo } = demo;
  const today = getCurrentBusinessDate(context);
  const joinedOn = addDays(today, -(joinedDaysAgo ?? dayCount));
  const { id } = addStaffMember(context, { name, phone: null, joinedOn, salaryPaise });
  if (raisePaise) changeSalary(context, id, { startDate: today, salaryPaise: salaryPaise + raisePaise });

  function addEntry(kind: MoneyKind, date: IsoDate, amountPaise: number, note: string | null = null): void {
    if (amountPaise > 0) saveMoneyEntry(context, id, { kind, date, amountPaise, note });
  }

  function payBalance(date: IsoDate, monthDate: IsoDate): void {
    addEntry('payment', date, findMonthRegister(context.database, id, monthDate)?.unpaidPaise ?? 0);
  }

  if (joinedDaysAgo) addEntry('advance', joinedOn, JOINING_ADVANCE_PAISE, 'Room deposit');
  const endDate = addDays(today, -(leftDaysAgo ?? (demo.isMarkedToday ? 0 : 1)));
  for (const date of listDates({ startDate: joinedOn, endDate })) {
    markAttendance(context, id, date, pickAttendance(random, date));
    if (date === getMonthRange(date).startDate) payBalance(date, addMonths(date, -1));
    if (advancePaise && date.endsWith('-10')) addEntry('advance', date, advancePaise);
    if (random() < 0.02) addEntry('deduction', date, 100_00, 'Broken glasses');
  }
  if (leftDaysAgo) {
    payBalance(endDate, endDate);
    setStaffActive(context, id, false);
  }
}

/** Adds six people with at least `dayCount` days of attendance, advances and monthly payments. */
export function seedDemoStaff(context: AccountContext, dayCount: number): void {
  const random = createDemoRandom(1947);
  context.database.runTransaction(() => {
    for (const demo of DEMO_MEMBERS) seedMember(context, random, demo, Math.max(dayCount, MIN_DAY_COUNT));
  });
}

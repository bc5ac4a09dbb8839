import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const ATTENDANCE_KINDS = ['present', 'halfDay', 'paidLeave', 'absent'] as const;
export type AttendanceKind = (typeof ATTENDANCE_KINDS)[number];

export const MONEY_KINDS = ['advance', 'payment', 'deduction'] as const;
export type MoneyKind = (typeof MONEY_KINDS)[number];

export interface DatedSalary {
  /** The first day of the first month at this salary. */
  startDate: string;
  salaryPaise: number;
}

export const staffMembers = sqliteTable('staff_members', {
  id: text().primaryKey(),
  name: text().notNull(),
  phone: text(),
  joinedOn: text().notNull(),
  isActive: integer({ mode: 'boolean' }).notNull(),
  /** Monthly salaries, oldest first. The first one starts in the month of `joinedOn`. */
  salaries: text({ mode: 'json' }).$type<DatedSalary[]>().notNull(),
});

/** An attendance mark has the id `attendance:<staffId>:<date>`, so two phones cannot mark one day twice. */
export const salaryEntries = sqliteTable(
  'salary_entries',
  {
    id: text().primaryKey(),
    staffId: text().notNull(),
    date: text().notNull(),
    kind: text().$type<AttendanceKind | MoneyKind>().notNull(),
    /** Zero for an attendance mark. */
    amountPaise: integer().notNull(),
    note: text(),
    createdAt: integer().notNull(),
  },
  (table) => [index('salary_entries_staff_date').on(table.staffId, table.date)],
);

/** The sums of one staff member's entries in a month that has any. Derived, and never synced. */
export const salaryMonths = sqliteTable(
  'salary_months',
  {
    staffId: text().notNull(),
    /** The first day of the month. */
    startDate: text().notNull(),
    dayCount: integer().notNull(),
    /** Twice the paid days, which keeps a half day an integer. */
    paidHalfDayCount: integer().notNull(),
    advancePaise: integer().notNull(),
    paymentPaise: integer().notNull(),
    deductionPaise: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.staffId, table.startDate] })],
);

export type StaffMember = typeof staffMembers.$inferSelect;
export type SalaryEntry = typeof salaryEntries.$inferSelect;
export type AttendanceMark = SalaryEntry & { kind: AttendanceKind };
export type MoneyEntry = SalaryEntry & { kind: MoneyKind };
export type MonthTotals = Omit<typeof salaryMonths.$inferSelect, 'staffId'>;

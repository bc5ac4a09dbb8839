import type { Database } from '@/core/database/database';
import type { IsoDate } from '@/core/time/india-time';

import { calculateBalancePaise, getSalaryPaise } from './calculate-salary';
import { findAttendance } from './salary-entries';
import { listSalaryMonths } from './salary-months';
import { type AttendanceKind, type StaffMember, staffMembers } from './staff-tables';

export interface StaffSummary extends StaffMember {
  salaryPaise: number;
  balancePaise: number;
  attendance: AttendanceKind | null;
}

/** Everyone by name, active members first, with the balance as of `today` and the mark of `attendanceDate`. */
export function listStaffSummaries(
  database: Database,
  today: IsoDate,
  attendanceDate: IsoDate,
): StaffSummary[] {
  return database.orm
    .select()
    .from(staffMembers)
    .all()
    .sort((a, b) => Number(b.isActive) - Number(a.isActive) || a.name.localeCompare(b.name))
    .map((member) => ({
      ...member,
      salaryPaise: getSalaryPaise(member.salaries, today),
      balancePaise: calculateBalancePaise(
        member.salaries,
        listSalaryMonths(database, member.id).filter(({ startDate }) => startDate <= today),
      ),
      attendance: findAttendance(database, member.id, attendanceDate),
    }));
}

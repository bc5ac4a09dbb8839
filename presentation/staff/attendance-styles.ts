import type { AttendanceKind } from '@/core/staff/staff-tables';
import type { IconName, Tone } from '@/presentation/theme';

/** The symbols are those of a paper attendance register, which uses them in every language. */
export const ATTENDANCE_STYLES: Record<AttendanceKind, { tone: Tone; symbol: string; icon: IconName }> = {
  present: { tone: 'success', symbol: 'P', icon: 'check' },
  halfDay: { tone: 'warning', symbol: '½', icon: 'contrast' },
  paidLeave: { tone: 'info', symbol: 'L', icon: 'tree-palm' },
  absent: { tone: 'error', symbol: 'A', icon: 'x' },
};

import { ISO_DATE_FORMAT, parseIsoDate } from '@/core/time/india-time';

const DAYS_PER_WEEK = 7;

/** The weeks of `month` ("YYYY-MM") from Sunday to Saturday, with null for the days of other months. */
export function getMonthWeeks(month: string): (string | null)[][] {
  const firstDay = parseIsoDate(`${month}-01`);
  const weekCount = Math.ceil((firstDay.day() + firstDay.daysInMonth()) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = firstDay.add(weekIndex * DAYS_PER_WEEK + dayIndex - firstDay.day(), 'day');
      return day.month() === firstDay.month() ? day.format(ISO_DATE_FORMAT) : null;
    }),
  );
}

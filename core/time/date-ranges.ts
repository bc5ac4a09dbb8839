import { addDays, type DateRange, ISO_DATE_FORMAT, type IsoDate, parseIsoDate } from './india-time';

/** A day that the target month lacks becomes its last day. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return parseIsoDate(date).add(monthCount, 'month').format(ISO_DATE_FORMAT);
}

export function countDays({ startDate, endDate }: DateRange): number {
  return parseIsoDate(endDate).diff(parseIsoDate(startDate), 'day') + 1;
}

export function getMonthRange(date: IsoDate): DateRange {
  const day = parseIsoDate(date);
  return {
    startDate: day.startOf('month').format(ISO_DATE_FORMAT),
    endDate: day.endOf('month').format(ISO_DATE_FORMAT),
  };
}

export function listDates(range: DateRange): IsoDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

/** The part of `range` in each calendar month. */
export function splitByMonth(range: DateRange): DateRange[] {
  const months: DateRange[] = [];
  for (let { startDate } = range; startDate <= range.endDate;) {
    const monthEndDate = getMonthRange(startDate).endDate;
    months.push({ startDate, endDate: monthEndDate < range.endDate ? monthEndDate : range.endDate });
    startDate = addDays(monthEndDate, 1);
  }
  return months;
}

/** The month of `date` as `YYYY-MM`. */
export function getMonthOfDate(date: IsoDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

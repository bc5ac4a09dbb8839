import {
  addDays,
  type DateRange,
  getFinancialYear,
  ISO_DATE_FORMAT,
  type IsoDate,
  parseIsoDate,
} from '@/core/time/india-time';

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'financialYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export type ReportPeriod = { preset: PeriodPreset } | { preset: 'custom'; range: DateRange };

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

/** A period that is still running ends on `today`. */
export function getPeriodRange(period: ReportPeriod, today: IsoDate): DateRange {
  switch (period.preset) {
    case 'today':
      return { startDate: today, endDate: today };
    case 'yesterday':
      return { startDate: addDays(today, -1), endDate: addDays(today, -1) };
    case 'last7Days':
      return { startDate: addDays(today, -6), endDate: today };
    case 'thisMonth':
      return { startDate: getMonthRange(today).startDate, endDate: today };
    case 'lastMonth':
      return getMonthRange(addMonths(today, -1));
    case 'financialYear':
      return { startDate: `${getFinancialYear(today)}-04-01`, endDate: today };
    case 'custom':
      return period.range;
  }
}

/** What the figures are compared with. A running month or year is compared with the same part of the last one. */
export function getPreviousRange(period: ReportPeriod, today: IsoDate): DateRange {
  const range = getPeriodRange(period, today);
  const { startDate, endDate } = range;
  switch (period.preset) {
    case 'thisMonth':
      return { startDate: addMonths(startDate, -1), endDate: addMonths(endDate, -1) };
    case 'lastMonth':
      return getMonthRange(addMonths(startDate, -1));
    case 'financialYear':
      return { startDate: addMonths(startDate, -12), endDate: addMonths(endDate, -12) };
    default:
      return { startDate: addDays(startDate, -countDays(range)), endDate: addDays(startDate, -1) };
  }
}

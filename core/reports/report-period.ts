import { addMonths, countDays, getMonthRange } from '@/core/time/date-ranges';
import { addDays, type DateRange, getFinancialYear, type IsoDate } from '@/core/time/india-time';

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'financialYear',
] as const;
type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export type ReportPeriod = { preset: PeriodPreset } | { preset: 'custom'; range: DateRange };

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

import { useMemo } from 'react';

import { type DateRange, getIndiaDate, type IsoDate } from '@/core/time/india-time';
import * as dates from '@/locales/format-dates';
import { useServices } from '@/presentation/database/services-context';

import { useLanguage } from './language-provider';

interface DateFormat {
  formatDate: (date: IsoDate) => string;
  formatDayMonth: (date: IsoDate) => string;
  /** Pass the current business date as `today` when `date` is a business date. */
  formatRelativeDate: (date: IsoDate, today?: IsoDate) => string;
  formatMonth: (date: string) => string;
  formatWeekday: (date: IsoDate) => string;
  formatDateRange: (range: DateRange) => string;
  formatTime: (timeMs: number) => string;
  formatDateTime: (timeMs: number) => string;
  formatTimeOfDay: (time: string) => string;
}

/** India's calendar date at the time of the render. */
export function useToday(): IsoDate {
  return getIndiaDate(useServices().clock.getTimeMs());
}

/** The date formatters, bound to the interface language. */
export function useDateFormat(): DateFormat {
  const language = useLanguage();
  const calendarDate = useToday();
  return useMemo(
    () => ({
      formatDate: (date) => dates.formatDate(date, language),
      formatDayMonth: (date) => dates.formatDayMonth(date, language),
      formatRelativeDate: (date, today = calendarDate) => dates.formatRelativeDate(date, today, language),
      formatMonth: (date) => dates.formatMonth(date, language),
      formatWeekday: (date) => dates.formatWeekday(date, language),
      formatDateRange: (range) => dates.formatDateRange(range, language),
      formatTime: (timeMs) => dates.formatTime(timeMs, language),
      formatDateTime: (timeMs) => dates.formatDateTime(timeMs, language),
      formatTimeOfDay: (time) => dates.formatTimeOfDay(time, language),
    }),
    [language, calendarDate],
  );
}

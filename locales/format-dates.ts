// Month and weekday names come from the locale files, so that they do not depend on the phone's ICU data.
import type { Language } from '@/core/locale/language';
import {
  addDays,
  type DateRange,
  getIndiaDate,
  getIndiaWallClock,
  type IsoDate,
  parseIsoDate,
} from '@/core/time/india-time';

import { resources } from '.';

type DateNames = (typeof resources)['en']['common']['dates'];

const MONTH_KEYS = Object.keys(resources.en.common.dates.months) as (keyof DateNames['months'])[];
export const WEEKDAY_KEYS = Object.keys(
  resources.en.common.dates.weekdays,
) as (keyof DateNames['weekdays'])[];

function getDateNames(language: Language): DateNames {
  return resources[language].common.dates;
}

/** "10 Jan" */
export function formatDayMonth(date: IsoDate, language: Language): string {
  const day = parseIsoDate(date);
  return `${day.date()} ${getDateNames(language).monthsShort[MONTH_KEYS[day.month()]!]}`;
}

/** "10 Jan 2027" */
export function formatDate(date: IsoDate, language: Language): string {
  return `${formatDayMonth(date, language)} ${parseIsoDate(date).year()}`;
}

/** "January 2027", from a date or from "YYYY-MM". */
export function formatMonth(date: string, language: Language): string {
  const day = parseIsoDate(date);
  return `${getDateNames(language).months[MONTH_KEYS[day.month()]!]} ${day.year()}`;
}

/** "Sunday" */
export function formatWeekday(date: IsoDate, language: Language): string {
  return getDateNames(language).weekdays[WEEKDAY_KEYS[parseIsoDate(date).day()]!];
}

/** "Today", "Yesterday" or "8 Jan 2027" */
export function formatRelativeDate(date: IsoDate, today: IsoDate, language: Language): string {
  if (date === today) return getDateNames(language).today;
  if (date === addDays(today, -1)) return getDateNames(language).yesterday;
  return formatDate(date, language);
}

/** "1 Jan – 10 Jan 2027". The first year appears only when it differs. */
export function formatDateRange({ startDate, endDate }: DateRange, language: Language): string {
  if (startDate === endDate) return formatDate(startDate, language);
  const isSameYear = parseIsoDate(startDate).year() === parseIsoDate(endDate).year();
  return `${(isSameYear ? formatDayMonth : formatDate)(startDate, language)} – ${formatDate(endDate, language)}`;
}

/** "4:05 PM", from "16:05". */
export function formatTimeOfDay(time: string, language: Language): string {
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText) % 24;
  const { am, pm } = getDateNames(language);
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? am : pm}`;
}

/** "4:05 PM" in India. */
export function formatTime(timeMs: number, language: Language): string {
  return formatTimeOfDay(getIndiaWallClock(timeMs).format('HH:mm'), language);
}

/** "10 Jan 2027, 4:05 PM" in India. */
export function formatDateTime(timeMs: number, language: Language): string {
  return `${formatDate(getIndiaDate(timeMs), language)}, ${formatTime(timeMs, language)}`;
}

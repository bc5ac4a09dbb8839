import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar date as `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 1440;
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

// India Standard Time has no daylight saving.
const INDIA_OFFSET_MS = 330 * MINUTE_MS;
const APRIL_MONTH_INDEX = 3;

/** A UTC-mode Dayjs whose fields are India's wall clock at `timeMs`. Use it for fields and formatting only. */
export function getIndiaWallClock(timeMs: number): Dayjs {
  return dayjs.utc(timeMs + INDIA_OFFSET_MS);
}

/** A UTC-mode Dayjs at the start of `date`, for calendar arithmetic that ignores the phone's zone. */
export function parseIsoDate(date: IsoDate): Dayjs {
  return dayjs.utc(date);
}

export function getIndiaDate(timeMs: number): IsoDate {
  return getIndiaWallClock(timeMs).format(ISO_DATE_FORMAT);
}

export function getMinuteOfDay(timeMs: number): number {
  const wallClock = getIndiaWallClock(timeMs);
  return wallClock.hour() * 60 + wallClock.minute();
}

/** The epoch time of `minuteOfDay` on `date` in India. */
export function getTimeMsAt(date: IsoDate, minuteOfDay: number): number {
  return parseIsoDate(date).valueOf() + minuteOfDay * MINUTE_MS - INDIA_OFFSET_MS;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseIsoDate(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** Times before `dayEndMinute` belong to the previous date. */
export function getBusinessDate(timeMs: number, dayEndMinute: number): IsoDate {
  return getIndiaDate(timeMs - dayEndMinute * MINUTE_MS);
}

/** The calendar year in which the financial year of `date` starts, on 1 April. */
export function getFinancialYear(date: IsoDate): number {
  const day = parseIsoDate(date);
  return day.month() >= APRIL_MONTH_INDEX ? day.year() : day.year() - 1;
}

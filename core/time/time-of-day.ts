import { parseIsoDate } from './india-time';

/** "HH:mm" on a 24-hour clock. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return parseIsoDate('2000-01-01').add(minuteOfDay, 'minute').format('HH:mm');
}

/** Reads "HH:mm" as minutes after midnight, or returns null. */
export function parseMinuteOfDay(text: string): number | null {
  const match = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(text);
  return match ? Number(match[1]) * 60 + Number(match[2]) : null;
}

import { getIndiaDate } from '@/core/time/india-time';
import { useDateFormat } from '@/presentation/i18n';

/** Returns a function that formats a time that is usually recent, such as "Today, 1:00 PM". */
export function useSyncTimeFormat(): (timeMs: number) => string {
  const { formatRelativeDate, formatTime } = useDateFormat();
  return (timeMs) => `${formatRelativeDate(getIndiaDate(timeMs))}, ${formatTime(timeMs)}`;
}

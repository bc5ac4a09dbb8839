import type { ReactElement } from 'react';

import type { Language } from '@/core/locale/language';
import { getMonthRange } from '@/core/time/date-ranges';
import { type DateRange, parseIsoDate } from '@/core/time/india-time';
import { resources } from '@/locales';
import { WEEKDAY_KEYS } from '@/locales/format-dates';
import { useDateFormat, useLanguage } from '@/presentation/i18n';

import { BarChart } from '../charts/bar-chart';
import { openFigureBills } from '../open-figure-bills';
import type { SectionProps } from './report-section';

const DAYS_PER_WEEK = 7;
const DAY_LABEL_WIDTH = 32;
const MONTH_LABEL_WIDTHS: Record<Language, number> = { en: 32, ta: 56, hi: 40 };

export function SalesChart({ report: { range: reportRange, series } }: SectionProps): ReactElement {
  const language = useLanguage();
  const { monthsShort, weekdaysShort } = resources[language].common.dates;
  const { formatDateRange, formatDayMonth, formatMonth, formatWeekday } = useDateFormat();
  const isWeek = series.unit === 'day' && series.points.length <= DAYS_PER_WEEK;

  function formatTitle({ startDate, endDate }: DateRange): string {
    if (series.unit === 'day') return `${formatWeekday(startDate)}, ${formatDayMonth(startDate)}`;
    const month = getMonthRange(startDate);
    const isWholeMonth = month.startDate === startDate && month.endDate === endDate;
    return isWholeMonth ? formatMonth(startDate) : formatDateRange({ startDate, endDate });
  }

  function formatAxisLabel({ startDate }: DateRange): string {
    const day = parseIsoDate(startDate);
    if (series.unit === 'month') return Object.values(monthsShort)[day.month()] as string;
    return isWeek ? weekdaysShort[WEEKDAY_KEYS[day.day()]!] : String(day.date());
  }

  return (
    <BarChart
      testID="sales-chart"
      bars={series.points.map(({ range, ...totals }) => ({
        ...totals,
        title: formatTitle(range),
        axisLabel: formatAxisLabel(range),
        onOpen: () => openFigureBills(formatTitle(range), range, 'total'),
      }))}
      initialIndex={reportRange.startDate === reportRange.endDate ? series.points.length - 1 : undefined}
      labelWidth={series.unit === 'month' ? MONTH_LABEL_WIDTHS[language] : DAY_LABEL_WIDTH}
    />
  );
}

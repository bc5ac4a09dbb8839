import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addMonths, getMonthOfDate } from '@/core/time/date-ranges';
import type { DateRange } from '@/core/time/india-time';
import { WEEKDAY_KEYS } from '@/locales/format-dates';
import { useDateFormat, useToday } from '@/presentation/i18n';

import { IconButton } from '../components/icon-button';
import { Text } from '../components/text';
import { useTheme } from '../theme-context';
import { CalendarDay, type DayMark } from './calendar-day';
import { getMonthWeeks } from './month-grid';

export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

interface CalendarProps extends DateLimits {
  selectedDate?: string | null;
  selectedRange?: DateRange | null;
  onSelectDate?: (date: string) => void;
  marks?: Partial<Record<string, DayMark>>;
  /** The visible month as "YYYY-MM". Without it, the calendar holds the month itself. */
  month?: string;
  onMonthChange?: (month: string) => void;
  /** Reserves six weeks, so that the month buttons of a sheet stay under the thumb. */
  hasFixedHeight?: boolean;
}

export function Calendar({
  selectedDate,
  selectedRange,
  onSelectDate,
  minDate,
  maxDate,
  marks,
  month,
  onMonthChange,
  hasFixedHeight = false,
}: CalendarProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  const { formatMonth } = useDateFormat();
  const today = useToday();
  const startDate = selectedRange?.startDate ?? (selectedDate || undefined);
  const endDate = selectedRange?.endDate ?? startDate;
  const [ownMonth, setOwnMonth] = useState(getMonthOfDate(endDate ?? today));
  const visibleMonth = month ?? ownMonth;

  function changeMonth(monthCount: number): void {
    const nextMonth = getMonthOfDate(addMonths(`${visibleMonth}-01`, monthCount));
    setOwnMonth(nextMonth);
    onMonthChange?.(nextMonth);
  }

  function isOutsideLimits(date: string): boolean {
    return (minDate !== undefined && date < minDate) || (maxDate !== undefined && date > maxDate);
  }

  return (
    <View style={tw.style('w-full max-w-120 self-center', hasFixedHeight && 'min-h-91')}>
      <View style={tw`flex-row items-center`}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          isDisabled={minDate !== undefined && visibleMonth <= getMonthOfDate(minDate)}
          onPress={() => changeMonth(-1)}
        />
        <Text aria-live="polite" weight="semibold" align="center" style={tw`flex-1`}>
          {formatMonth(visibleMonth)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          isDisabled={maxDate !== undefined && visibleMonth >= getMonthOfDate(maxDate)}
          onPress={() => changeMonth(1)}
        />
      </View>
      {/* The grid takes 4 dp from each gutter, so that a day is 48 dp wide on a 360 dp screen. */}
      <View aria-hidden style={tw`-mx-1 flex-row py-1`}>
        {WEEKDAY_KEYS.map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            color="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={tw`flex-1`}
          >
            {t(`dates.weekdaysShort.${weekday}`)}
          </Text>
        ))}
      </View>
      {getMonthWeeks(visibleMonth).map((week, weekIndex) => (
        <View key={weekIndex} style={tw`-mx-1 flex-row`}>
          {week.map((date, dayIndex) =>
            date ? (
              <CalendarDay
                key={date}
                date={date}
                startDate={startDate}
                endDate={endDate}
                isToday={date === today}
                isDisabled={isOutsideLimits(date)}
                mark={marks?.[date]}
                onSelect={onSelectDate}
              />
            ) : (
              <View key={dayIndex} style={tw`flex-1`} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

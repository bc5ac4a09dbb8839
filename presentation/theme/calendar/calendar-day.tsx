import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormat } from '@/presentation/i18n';

import { type Tone, TONE_ROLES } from '../colors';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { useTheme } from '../theme-context';

export interface DayMark {
  tone: Tone;
  /** Completes the day's accessible name. */
  label: string;
  /** One or two characters below the number, so that colour is not the only signal. */
  symbol?: string;
}

interface CalendarDayProps {
  date: string;
  /** The selection. Both are the same date when one day is selected. */
  startDate?: string;
  endDate?: string;
  isToday: boolean;
  isDisabled: boolean;
  mark?: DayMark;
  onSelect?: (date: string) => void;
}

export function CalendarDay({
  date,
  startDate,
  endDate,
  isToday,
  isDisabled,
  mark,
  onSelect,
}: CalendarDayProps): ReactElement {
  const { tw } = useTheme();
  const { formatDate } = useDateFormat();
  const isEndpoint = date === startDate || date === endDate;
  const isSelected = startDate !== undefined && endDate !== undefined && date >= startDate && date <= endDate;
  const markRoles = mark && TONE_ROLES[mark.tone];
  const fill = isEndpoint ? 'primary' : markRoles?.fill;
  const color = isEndpoint ? 'on-primary' : (markRoles?.foreground ?? 'text');
  return (
    <Touchable
      aria-label={mark ? `${formatDate(date)}, ${mark.label}` : formatDate(date)}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      disabled={isDisabled || !onSelect}
      onPress={() => onSelect?.(date)}
      style={tw.style('h-12 flex-1 items-center justify-center', isDisabled && 'opacity-35')}
    >
      {isSelected && (
        <View
          style={tw.style(
            'absolute inset-y-1 bg-selected',
            date === startDate ? 'left-1/2' : 'left-0',
            date === endDate ? 'right-1/2' : 'right-0',
          )}
        />
      )}
      <View
        style={tw.style(
          'h-10 w-10 items-center justify-center overflow-hidden rounded-xl',
          fill && `bg-${fill}`,
          isToday && 'border border-primary',
        )}
      >
        <Text
          variant="secondary"
          weight={isEndpoint || isToday ? 'semibold' : 'medium'}
          color={color}
          isNumeric
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(-2))}
        </Text>
        {mark?.symbol ? (
          <Text variant="label" weight="semibold" color={color} allowFontScaling={false} style={tw`-mt-1`}>
            {mark.symbol}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

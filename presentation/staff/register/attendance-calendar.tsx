import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MonthRegister } from '@/core/staff/month-register';
import { isEmployedOn } from '@/core/staff/salary-entries';
import { ATTENDANCE_KINDS } from '@/core/staff/staff-tables';
import { getMonthOfDate, getMonthRange, listDates } from '@/core/time/date-ranges';
import type { IsoDate } from '@/core/time/india-time';
import { Calendar, StatusLabel, Text, useTheme } from '@/presentation/theme';

import { ATTENDANCE_STYLES } from '../attendance-styles';

interface AttendanceCalendarProps {
  register: MonthRegister;
  today: IsoDate;
  onSelectDate: (date: IsoDate) => void;
  onMonthChange: (startDate: IsoDate) => void;
}

export function AttendanceCalendar({
  register,
  today,
  onSelectDate,
  onMonthChange,
}: AttendanceCalendarProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('staff');
  const { member, marks, startDate } = register;
  const dayMarks = Object.fromEntries(
    marks.map(({ date, kind }) => [date, { ...ATTENDANCE_STYLES[kind], label: t(`kinds.${kind}`) }]),
  );
  const unmarkedCount = listDates(getMonthRange(startDate)).filter(
    (date) => date < today && isEmployedOn(member, date) && !dayMarks[date],
  ).length;

  return (
    <View style={tw`gap-2`}>
      <Calendar
        month={getMonthOfDate(startDate)}
        onMonthChange={(month) => onMonthChange(`${month}-01`)}
        minDate={register.firstDate}
        maxDate={today}
        marks={dayMarks}
        onSelectDate={onSelectDate}
      />
      <View style={tw`flex-row flex-wrap justify-center gap-1.5`}>
        {ATTENDANCE_KINDS.map((kind) => {
          const { tone, symbol } = ATTENDANCE_STYLES[kind];
          const dayCount = marks.filter((mark) => mark.kind === kind).length;
          const label = `${t(`kinds.${kind}`)} (${symbol}): ${dayCount}`;
          return dayCount > 0 && <StatusLabel key={kind} tone={tone} label={label} />;
        })}
      </View>
      {unmarkedCount > 0 && (
        <Text variant="secondary" color="muted" align="center">
          {t('attendance.unmarkedHint', { count: unmarkedCount })}
        </Text>
      )}
    </View>
  );
}

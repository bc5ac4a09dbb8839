import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthRegister } from '@/core/staff/month-register';
import type { MoneyEntry } from '@/core/staff/staff-tables';
import type { IsoDate } from '@/core/time/india-time';
import { useDateFormat } from '@/presentation/i18n';
import { BottomSheet, Button, type Disclosure, Text } from '@/presentation/theme';

import { AttendanceButtons } from '../attendance-buttons';
import { EntryList } from './entry-list';

interface DaySheetProps {
  sheet: Disclosure;
  register: MonthRegister;
  date: IsoDate;
  /** Without `entry`, adds one on `date`. */
  onOpenEntry: (entry?: MoneyEntry) => void;
}

export function DaySheet({ sheet, register, date, onOpenEntry }: DaySheetProps): ReactElement {
  const { t } = useTranslation('staff');
  const { formatDate, formatWeekday } = useDateFormat();
  const { member } = register;
  const attendance = register.marks.find((mark) => mark.date === date)?.kind ?? null;
  const entries = register.moneyEntries.filter((entry) => entry.date === date);

  function openEntry(entry?: MoneyEntry): void {
    sheet.close();
    onOpenEntry(entry);
  }

  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={formatDate(date)}
      subtitle={`${formatWeekday(date)} · ${member.name}`}
    >
      {date < member.joinedOn && attendance === null ? (
        <Text color="muted">{t('errors.beforeJoining')}</Text>
      ) : (
        <AttendanceButtons member={member} date={date} value={attendance} onMarked={sheet.close} />
      )}
      {entries.length > 0 && <EntryList entries={entries} onSelect={openEntry} />}
      <Button variant="outline" icon="plus" label={t('entry.addOnDate')} onPress={() => openEntry()} />
    </BottomSheet>
  );
}

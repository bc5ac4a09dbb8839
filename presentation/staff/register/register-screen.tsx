import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { findMonthRegister } from '@/core/staff/month-register';
import { sendSalaryStatement } from '@/core/staff/salary-statement';
import type { IsoDate } from '@/core/time/india-time';
import { HistoryNotice } from '@/presentation/backup';
import { useAccountContext } from '@/presentation/database/account-context';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import {
  Banner,
  Button,
  NotFoundScreen,
  Screen,
  SectionTitle,
  useDisclosure,
  useIsWide,
  useTheme,
} from '@/presentation/theme';

import { useStaffCommand } from '../use-staff-command';
import { AttendanceCalendar } from './attendance-calendar';
import { BalanceCard, WorkingCard } from './balance-cards';
import { DaySheet } from './day-sheet';
import { EntryList } from './entry-list';
import { EntrySheet, type EntryTarget } from './entry-sheet';
import { StaffActions } from './staff-actions';

export function RegisterScreen({ staffId }: { staffId: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('staff');
  const context = useAccountContext();
  const today = useBusinessDate();
  const isWide = useIsWide();
  const daySheet = useDisclosure();
  const entrySheet = useDisclosure();
  // The screen shows the month of this date, and the day sheet shows the date itself.
  const [date, setDate] = useState(today);
  const [entryTarget, setEntryTarget] = useState<EntryTarget>({ date: today });
  const register = useLiveQuery(findMonthRegister, staffId, date);
  const sendStatement = useStaffCommand(() => sendSalaryStatement(context, staffId, date), {
    failureMessage: t('statement.failed'),
  });
  if (!register) return <NotFoundScreen />;

  const { member } = register;
  const columnStyle = tw.style('gap-4', isWide && 'flex-1');

  function openEntry(target: EntryTarget): void {
    setEntryTarget(target);
    entrySheet.open();
  }

  function openDay(selectedDate: IsoDate): void {
    setDate(selectedDate);
    daySheet.open();
  }

  return (
    <Screen
      isFullWidth={isWide}
      title={member.name}
      subtitle={t('monthlySalary', { amount: formatRupees(register.salaryPaise) })}
      actions={<StaffActions member={member} />}
      footer={
        <View style={tw.style('flex-row gap-2', isWide && 'w-1/2 self-end pl-3')}>
          <Button
            variant="secondary"
            label={t('statement.send')}
            onPress={() => sendStatement.run()}
            style={tw`shrink grow`}
          />
          <Button label={t('entry.add')} onPress={() => openEntry({ date: today })} style={tw`shrink grow`} />
        </View>
      }
    >
      <HistoryNotice />
      {!member.isActive && <Banner icon="user-x" message={t('member.inactive')} />}
      <View style={tw.style(isWide ? 'flex-row gap-6' : 'gap-4')}>
        <View style={columnStyle}>
          <BalanceCard register={register} today={today} />
          <AttendanceCalendar
            register={register}
            today={today}
            onSelectDate={openDay}
            onMonthChange={setDate}
          />
        </View>
        <View style={columnStyle}>
          <SectionTitle title={t('entry.listTitle')} />
          <EntryList
            entries={register.moneyEntries}
            onSelect={(entry) => openEntry({ date: entry.date, entry })}
          />
          <SectionTitle title={t('working.title')} />
          <WorkingCard register={register} />
        </View>
      </View>
      <DaySheet
        sheet={daySheet}
        register={register}
        date={date}
        onOpenEntry={(entry) => openEntry({ date, entry })}
      />
      <EntrySheet
        {...entryTarget}
        sheet={entrySheet}
        member={member}
        unpaidPaise={register.unpaidPaise}
        onSaved={setDate}
      />
    </Screen>
  );
}

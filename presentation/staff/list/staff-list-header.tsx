import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sumBy } from '@/core/money/arithmetic';
import { isEmployedOn } from '@/core/staff/salary-entries';
import type { StaffSummary } from '@/core/staff/staff-list';
import type { IsoDate } from '@/core/time/india-time';
import { HistoryNotice } from '@/presentation/backup';
import { useDateFormat } from '@/presentation/i18n';
import { AmountRow, Card, Chip, DateSheet, Text, useDisclosure, useTheme } from '@/presentation/theme';

interface StaffListHeaderProps {
  members: StaffSummary[];
  today: IsoDate;
  date: IsoDate;
  onDateChange: (date: IsoDate) => void;
}

export function StaffListHeader({ members, today, date, onDateChange }: StaffListHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('staff');
  const { formatRelativeDate } = useDateFormat();
  const dateSheet = useDisclosure();
  // One person's advance does not reduce what another is owed, so the two sums stay apart.
  const duePaise = sumBy(members, ({ balancePaise }) => Math.max(balancePaise, 0));
  const overpaidPaise = sumBy(members, ({ balancePaise }) => Math.max(-balancePaise, 0));
  const employedMembers = members.filter((member) => isEmployedOn(member, date));
  const markedCount = employedMembers.filter(({ attendance }) => attendance !== null).length;
  const dateText = formatRelativeDate(date, today);

  return (
    <View style={tw`gap-3 px-4 pb-2 pt-1`}>
      <HistoryNotice />
      <Card style={tw`py-2`}>
        <AmountRow label={t('balance.due')} amountPaise={duePaise} emphasis="strong" />
        {overpaidPaise > 0 && (
          <AmountRow label={t('balance.overpaid')} amountPaise={overpaidPaise} emphasis="muted" />
        )}
      </Card>
      {members.some(({ isActive }) => isActive) && (
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1`}>
            <Text role="heading" aria-level={2} variant="subtitle">
              {t('attendance.title')}
            </Text>
            <Text variant="label" color="muted" aria-live="polite">
              {t('attendance.progress', { markedCount, staffCount: employedMembers.length })}
            </Text>
          </View>
          <Chip
            icon="calendar"
            label={dateText}
            aria-label={`${t('attendance.date')}, ${dateText}`}
            isSelected={date === today ? undefined : true}
            onPress={dateSheet.open}
          />
        </View>
      )}
      <DateSheet
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}
        title={t('attendance.date')}
        value={date}
        onChange={onDateChange}
        maxDate={today}
      />
    </View>
  );
}

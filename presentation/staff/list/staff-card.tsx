import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { isEmployedOn } from '@/core/staff/salary-entries';
import type { StaffSummary } from '@/core/staff/staff-list';
import type { IsoDate } from '@/core/time/india-time';
import { useDateFormat } from '@/presentation/i18n';
import { Icon, Text, Touchable, useTheme } from '@/presentation/theme';

import { AttendanceButtons } from '../attendance-buttons';

function getBalanceKind(balancePaise: number): 'due' | 'overpaid' | 'settled' {
  if (balancePaise === 0) return 'settled';
  return balancePaise < 0 ? 'overpaid' : 'due';
}

export function StaffCard({ member, date }: { member: StaffSummary; date: IsoDate }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('staff');
  const { formatDate } = useDateFormat();
  const { id, name, joinedOn, balancePaise } = member;
  const isOverpaid = balancePaise < 0;
  const balance = formatRupees(Math.abs(balancePaise));
  const balanceLabel = t(`balance.${getBalanceKind(balancePaise)}Short`);

  return (
    <View style={tw`mx-4 mb-2 rounded-2xl bg-card`}>
      <Touchable
        aria-label={`${name}, ${balanceLabel} ${balance}`}
        onPress={() => router.push({ pathname: '/staff/[id]', params: { id } })}
        style={tw`flex-row items-center gap-2 py-3 pl-4 pr-2`}
      >
        <View style={tw`flex-1`}>
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="label" color="muted">
            {date < joinedOn
              ? t('member.joined', { date: formatDate(joinedOn) })
              : t('monthlySalary', { amount: formatRupees(member.salaryPaise) })}
          </Text>
        </View>
        <View style={tw`items-end`}>
          <Text weight="semibold" color={isOverpaid ? 'warning' : 'text'} isNumeric>
            {balance}
          </Text>
          <Text variant="label" color={isOverpaid ? 'warning' : 'muted'}>
            {balanceLabel}
          </Text>
        </View>
        <Icon name="chevron-right" size={18} />
      </Touchable>
      {isEmployedOn(member, date) && (
        <View style={tw`px-2 pb-2`}>
          <AttendanceButtons key={`${id}:${date}`} member={member} date={date} value={member.attendance} />
        </View>
      )}
    </View>
  );
}

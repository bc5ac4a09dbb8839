import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { getBalanceLabel, listWorkingLines } from '@/core/staff/balance-working';
import type { MonthRegister } from '@/core/staff/month-register';
import { getMonthRange } from '@/core/time/date-ranges';
import type { IsoDate } from '@/core/time/india-time';
import { useDateFormat } from '@/presentation/i18n';
import { AmountRow, Card, Divider, Text, useTheme } from '@/presentation/theme';

export function BalanceCard({ register, today }: { register: MonthRegister; today: IsoDate }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('staff');
  const { formatMonth, formatRelativeDate } = useDateFormat();
  const { balancePaise, unpaidPaise, startDate } = register;
  return (
    // The minimum height keeps the calendar's month buttons still when the second caption appears.
    <Card
      testID="staff-balance"
      style={tw`min-h-19 flex-row flex-wrap content-center items-center gap-x-3 py-2`}
    >
      <View style={tw`min-w-[38%] flex-1`}>
        <Text variant="secondary" weight="medium">
          {getBalanceLabel(balancePaise, t)}
        </Text>
        <Text variant="label" color="muted">
          {getMonthRange(startDate).endDate < today
            ? t('balance.atMonthEnd', { month: formatMonth(startDate) })
            : formatRelativeDate(today, today)}
        </Text>
      </View>
      <View style={tw`ml-auto items-end`}>
        <Text variant="title" color={balancePaise < 0 ? 'warning' : 'text'} isNumeric>
          {formatRupees(Math.abs(balancePaise))}
        </Text>
        {unpaidPaise < balancePaise && (
          <Text variant="label" weight="semibold" color={unpaidPaise === 0 ? 'success' : 'info'}>
            {unpaidPaise === 0
              ? t('balance.settledLater')
              : t('balance.stillUnpaid', { amount: formatRupees(unpaidPaise) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function WorkingCard({ register }: { register: MonthRegister }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('staff');
  const { balancePaise } = register;
  return (
    <Card testID="staff-working" style={tw`py-3`}>
      {listWorkingLines(register, t).map(({ label, formula, amountPaise }) => (
        <AmountRow key={label} label={label} description={formula} amountPaise={amountPaise} />
      ))}
      <View style={tw`py-2`}>
        <Divider isDashed />
      </View>
      <AmountRow
        label={getBalanceLabel(balancePaise, t)}
        amountPaise={Math.abs(balancePaise)}
        emphasis="strong"
        color={balancePaise < 0 ? 'warning' : undefined}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { getSalesTotal } from '@/core/sales/sales-queries';
import { addDays, type IsoDate } from '@/core/time/india-time';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useDateFormat } from '@/presentation/i18n';
import { useAreaLock } from '@/presentation/pin';
import { DateSheet, Icon, IconButton, Text, Touchable, useDisclosure, useTheme } from '@/presentation/theme';

interface DateStepperProps {
  date: IsoDate;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** Selects a business day and shows its sales, which for an earlier day are hidden while Reports is locked. */
export function DateStepper({ date, today, onChange }: DateStepperProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['orders', 'common']);
  const { formatRelativeDate } = useDateFormat();
  const sheet = useDisclosure();
  const total = useLiveQuery(getSalesTotal, { startDate: date, endDate: date });
  const isTotalHidden = useAreaLock(date < today ? 'reports' : null);

  return (
    <View style={tw`flex-row items-center border-b border-border px-1`}>
      <IconButton icon="chevron-left" label={t('previousDay')} onPress={() => onChange(addDays(date, -1))} />
      <Touchable onPress={sheet.open} style={tw`min-h-14 flex-1 items-center justify-center py-1`}>
        <View style={tw`flex-row items-center gap-1.5`}>
          <Icon name="calendar" size={16} color="primary" />
          <Text weight="semibold" style={tw`shrink`}>
            {formatRelativeDate(date, today)}
          </Text>
        </View>
        {!isTotalHidden && (
          <Text variant="label" color="muted" isNumeric>
            {`${t('common:counts.bills', { count: total.count })} · ${formatRupees(total.amountPaise)}`}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('nextDay')}
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('chooseDay')}
        value={date}
        maxDate={today}
        onChange={onChange}
      />
    </View>
  );
}

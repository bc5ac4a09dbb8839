import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { getCashDay, isClosingPending } from '@/core/cash/cash-day';
import { addDays, type IsoDate } from '@/core/time/india-time';
import { HistoryNotice } from '@/presentation/backup';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { DateStepper } from '@/presentation/orders/date-stepper';
import { Banner, Button, Screen, useTheme } from '@/presentation/theme';

import { openClosing, openCount } from '../cash-routes';
import { ChangedNotice } from '../changed-notice';
import { ClosingCard } from './closing-card';
import { ExpectedCashCard } from './expected-cash-card';
import { MovementList } from './movement-list';

export function DrawerScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  const today = useBusinessDate();
  const yesterday = addDays(today, -1);
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const date = selectedDate ?? today;
  const day = useLiveQuery(getCashDay, date);
  const isYesterdayPending = useLiveQuery(isClosingPending, yesterday);

  const footer =
    day.closing && !day.hasChangedSinceClosing ? (
      <Button icon="receipt-text" label={t('viewSlip')} onPress={() => openClosing(date)} />
    ) : (
      <Button
        icon="calculator"
        label={t(day.closing ? 'recount' : 'closeDay')}
        onPress={() => openCount(date)}
      />
    );

  return (
    <Screen title={t('title')} isScrollable={false} isPadded={false} footer={footer}>
      <DateStepper
        date={date}
        today={today}
        // Null follows the business date, so that entries made after the day ends go to the new day.
        onChange={(nextDate) => setSelectedDate(nextDate === today ? null : nextDate)}
      />
      {/* On a phone, a sheet's taps pass through this ScrollView's responder, which must not consume them. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-4 p-4`}>
        <HistoryNotice />
        {date === today && isYesterdayPending && (
          <Banner
            message={t('pending.message')}
            action={{ label: t('pending.action'), onPress: () => setSelectedDate(yesterday) }}
          />
        )}
        <ChangedNotice day={day} />
        {day.closing && <ClosingCard closing={day.closing} />}
        <ExpectedCashCard day={day} />
        <MovementList day={day} />
      </ScrollView>
    </Screen>
  );
}

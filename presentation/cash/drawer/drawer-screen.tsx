import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { type CashDay, getCashDay, isClosingPending, isPastCashDay } from '@/core/cash/cash-day';
import { addDays } from '@/core/time/india-time';
import { HistoryNotice } from '@/presentation/backup';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { DateStepper } from '@/presentation/orders/date-stepper';
import { useAreaLock, useAreaUnlock } from '@/presentation/pin';
import { Banner, Button, EmptyState, Screen, useSelectedDate, useTheme } from '@/presentation/theme';

import { openClosing, openCount } from '../cash-routes';
import { ChangedNotice } from '../changed-notice';
import { ClosingCard } from './closing-card';
import { ExpectedCashCard } from './expected-cash-card';
import { MovementList } from './movement-list';

function ClosingButton({ day }: { day: CashDay }): ReactElement {
  const { t } = useTranslation('cash');
  const { businessDate, closing, hasChangedSinceClosing } = day;
  return closing && !hasChangedSinceClosing ? (
    <Button icon="receipt-text" label={t('viewSlip')} onPress={() => openClosing(businessDate)} />
  ) : (
    <Button
      icon="calculator"
      label={t(closing ? 'recount' : 'closeDay')}
      onPress={() => openCount(businessDate)}
    />
  );
}

function LockedState(): ReactElement {
  const { t } = useTranslation('cash');
  const requestUnlock = useAreaUnlock('reports');
  return (
    <EmptyState
      icon="lock-keyhole"
      title={t('locked.title')}
      message={t('locked.message')}
      action={{ label: t('locked.action'), onPress: requestUnlock }}
    />
  );
}

export function DrawerScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('cash');
  const today = useBusinessDate();
  const yesterday = addDays(today, -1);
  const [date, selectDate] = useSelectedDate(today);
  const day = useLiveQuery(getCashDay, date);
  const isYesterdayPending = useLiveQuery(isClosingPending, yesterday);
  const isPast = useLiveQuery(isPastCashDay, date, today);
  const isLocked = useAreaLock(isPast ? 'reports' : null);

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      isPadded={false}
      footer={!isLocked && <ClosingButton day={day} />}
    >
      <DateStepper date={date} today={today} onChange={selectDate} />
      {isLocked ? (
        <LockedState />
      ) : (
        // On a phone, a sheet's taps pass through this ScrollView's responder, which must not consume them.
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-4 p-4`}>
          <HistoryNotice />
          {date === today && isYesterdayPending && (
            <Banner
              message={t('pending.message')}
              action={{ label: t('pending.action'), onPress: () => selectDate(yesterday) }}
            />
          )}
          <ChangedNotice day={day} />
          {day.closing && <ClosingCard closing={day.closing} />}
          <ExpectedCashCard day={day} />
          <MovementList day={day} />
        </ScrollView>
      )}
    </Screen>
  );
}

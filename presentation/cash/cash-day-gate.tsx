import type { PropsWithChildren, ReactElement } from 'react';

import { isPastCashDay } from '@/core/cash/cash-day';
import type { IsoDate } from '@/core/time/india-time';
import { useBusinessDate } from '@/presentation/database/use-business-date';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { PinGate } from '@/presentation/pin';

/** Puts the screen of a past `date` behind the same PIN as Reports. */
export function CashDayGate({ date, children }: PropsWithChildren<{ date: IsoDate }>): ReactElement {
  const isPast = useLiveQuery(isPastCashDay, date, useBusinessDate());
  return (
    <PinGate area="reports" isEnabled={isPast}>
      {children}
    </PinGate>
  );
}

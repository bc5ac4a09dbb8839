import { useState } from 'react';

import type { IsoDate } from '@/core/time/india-time';

/** A date as state. While it equals `today` it follows `today`, so a screen moves on when the day ends. */
export function useSelectedDate(today: IsoDate): [IsoDate, (date: IsoDate) => void] {
  const [pastDate, setPastDate] = useState<IsoDate | null>(null);
  return [pastDate ?? today, (date) => setPastDate(date === today ? null : date)];
}

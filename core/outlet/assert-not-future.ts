import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import type { IsoDate } from '@/core/time/india-time';

import { getCurrentBusinessDate } from './outlet';

/** Refuses a `date` after the current business date. */
export function assertNotFuture(context: AccountContext, date: IsoDate): void {
  const today = getCurrentBusinessDate(context);
  if (date > today) throw new CommandError('futureDate', `date must be at most ${today}, got ${date}`);
}

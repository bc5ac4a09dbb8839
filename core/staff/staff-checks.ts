import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import type { Database } from '@/core/database/database';
import { MAX_AMOUNT_PAISE } from '@/core/input/field-schemas';
import { getCurrentBusinessDate } from '@/core/outlet/outlet';
import { isHistoryIncomplete } from '@/core/sync/sync-progress';
import type { IsoDate } from '@/core/time/india-time';

export function assertNotFuture(context: AccountContext, date: IsoDate): void {
  const today = getCurrentBusinessDate(context);
  if (date > today) throw new CommandError('futureDate', `date must be at most ${today}, got ${date}`);
}

export function assertPositivePaise(parameterName: string, paise: number): void {
  if (!Number.isInteger(paise) || paise < 1 || paise > MAX_AMOUNT_PAISE) {
    throw new RangeError(`${parameterName} must be an integer from 1 to ${MAX_AMOUNT_PAISE}, got ${paise}`);
  }
}

/** Guards a command whose result is wrong while older salary entries are missing. */
export function assertHistoryRestored(database: Database): void {
  if (isHistoryIncomplete(database)) {
    throw new CommandError('historyIncomplete', 'the restore of salary entries has not completed');
  }
}

import { closeDay } from '@/core/cash/cash-commands';
import type { DayClosing } from '@/core/cash/cash-tables';
import type { AccountContext } from '@/core/database/account-context';
import type { IsoDate } from '@/core/time/india-time';

export const TODAY = '2026-10-14';
export const YESTERDAY = '2026-10-13';

export function closeWithTotal(
  context: AccountContext,
  businessDate: IsoDate,
  countedPaise: number,
): DayClosing {
  return closeDay(context, businessDate, { countedPaise, denominations: [], note: null });
}

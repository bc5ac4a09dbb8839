import type { AccountContext } from '@/core/database/account-context';
import { defineLocalSetting } from '@/core/database/local-settings';
import { getCurrentBusinessDate } from '@/core/outlet/outlet';

/** Takes the next number of a counter on this phone that restarts at 1 each business day. */
export function allocateDailyNumber(context: AccountContext, counterName: 'token' | 'kot'): number {
  const counter = defineLocalSetting(`${counterName}Counter`, { businessDate: '', lastNumber: 0 });
  const stored = counter.getValue(context.database);
  const businessDate = getCurrentBusinessDate(context);
  const lastNumber = stored.businessDate === businessDate ? stored.lastNumber + 1 : 1;
  counter.setValue(context.database, { businessDate, lastNumber });
  return lastNumber;
}

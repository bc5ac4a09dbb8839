import { addCashMovement, closeDay, setOpeningCash } from '@/core/cash/cash-commands';
import { getCashDay } from '@/core/cash/cash-day';
import { DENOMINATIONS_PAISE } from '@/core/cash/cash-schemas';
import type { CashMovement, DenominationCount } from '@/core/cash/cash-tables';
import type { AccountContext } from '@/core/database/account-context';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { getTimeMsAt, type IsoDate } from '@/core/time/india-time';

import { createContextAt, type DemoRandom, pickElement } from './demo-support';

const OPENING_PAISE = 2000_00;
const OPENING_MINUTE = 6 * 60;
const CLOSING_MINUTE = 23 * 60 + 15;
const DIFFERENCES_PAISE = [0, 0, 0, 0, 0, -10_00, -40_00, -120_00, 20_00];

const MOVEMENTS: (CashMovement & { minute: number; probability: number })[] = [
  { kind: 'paidOut', note: 'Milk', amountPaise: 480_00, minute: 6 * 60 + 25, probability: 1 },
  { kind: 'paidOut', note: 'Vegetables', amountPaise: 650_00, minute: 9 * 60 + 40, probability: 0.6 },
  { kind: 'paidIn', note: 'Change', amountPaise: 500_00, minute: 11 * 60 + 10, probability: 0.4 },
  { kind: 'paidOut', note: 'Gas', amountPaise: 1150_00, minute: 16 * 60 + 5, probability: 0.15 },
];

/** Half of the remainder goes to each note in turn, so that the drawer holds small change too. */
function splitIntoDenominations(totalPaise: number): DenominationCount[] {
  let remainingPaise = totalPaise;
  return DENOMINATIONS_PAISE.map((denominationPaise) => {
    const share = denominationPaise > 10_00 ? 0.5 : 1;
    const count = Math.floor((remainingPaise * share) / denominationPaise);
    remainingPaise -= count * denominationPaise;
    return { denominationPaise, count };
  }).filter(({ count }) => count > 0);
}

/** Records the day's opening, entries and closing, up to the clock's time. Call it after the bills of `date`. */
export function seedDemoCashDay(context: AccountContext, random: DemoRandom, date: IsoDate): void {
  function runAtMinute(minute: number, command: (context: AccountContext) => void): void {
    const timeMs = getTimeMsAt(date, minute);
    if (timeMs <= context.services.clock.getTimeMs()) command(createContextAt(context, timeMs));
  }

  // The demo account has no backup to restore, and a day cannot be closed while a restore is pending.
  updateSyncProgress(context.database, { restoreStage: 'complete' });
  runAtMinute(OPENING_MINUTE, (morning) => setOpeningCash(morning, date, OPENING_PAISE));
  for (const { minute, probability, ...movement } of MOVEMENTS) {
    if (random() < probability) runAtMinute(minute, (daytime) => addCashMovement(daytime, date, movement));
  }
  runAtMinute(CLOSING_MINUTE, (night) => {
    const { expectedPaise } = getCashDay(context.database, date).figures;
    const countedPaise = Math.max(0, expectedPaise + pickElement(random, DIFFERENCES_PAISE));
    closeDay(night, date, { countedPaise, denominations: splitIntoDenominations(countedPaise), note: null });
  });
}

import { logActivity } from '@/core/activity/log-activity';
import type { AccountContext } from '@/core/database/account-context';
import { deleteRecord, findRecord, putRecord } from '@/core/database/records';
import { assertNotFuture } from '@/core/outlet/assert-not-future';
import { assertHistoryComplete } from '@/core/sync/sync-progress';
import type { IsoDate } from '@/core/time/india-time';

import { getCashDay, getClosingId } from './cash-day';
import type { CashCount } from './cash-schemas';
import {
  cashEntries,
  type CashMovement,
  type DayClosing,
  dayClosings,
  type EarlierCount,
} from './cash-tables';

/** When the day already has a different opening, the caller has verified the owner PIN. */
export function setOpeningCash(context: AccountContext, businessDate: IsoDate, amountPaise: number): void {
  context.database.runTransaction(() => {
    assertNotFuture(context, businessDate);
    // The derived id would replace a record that is not restored yet.
    assertHistoryComplete(context.database);
    const id = `opening:${businessDate}`;
    const previousAmountPaise = findRecord(context.database, cashEntries, id)?.amountPaise;
    if (previousAmountPaise === amountPaise) return;

    const createdAt = context.services.clock.getTimeMs();
    putRecord(context, cashEntries, {
      id,
      businessDate,
      createdAt,
      kind: 'opening',
      amountPaise,
      note: null,
    });
    if (previousAmountPaise !== undefined) {
      logActivity(context, { kind: 'openingCashChange', previousAmountPaise, amountPaise });
    }
  });
}

/** For `paidOut`, the caller has verified the owner PIN. Returns the entry's id. */
export function addCashMovement(
  context: AccountContext,
  businessDate: IsoDate,
  { kind, amountPaise, note }: CashMovement,
): string {
  return context.database.runTransaction(() => {
    assertNotFuture(context, businessDate);
    const { clock, cryptography } = context.services;
    const id = cryptography.createUuid();
    putRecord(context, cashEntries, {
      id,
      businessDate,
      createdAt: clock.getTimeMs(),
      kind,
      amountPaise,
      note,
    });
    if (kind === 'paidOut') logActivity(context, { kind: 'cashPaidOut', amountPaise, note });
    return id;
  });
}

/** The caller has verified the owner PIN: removing cash paid in lowers the expected cash as a payout does. */
export function removeCashMovement(context: AccountContext, entryId: string): void {
  context.database.runTransaction(() => {
    const entry = findRecord(context.database, cashEntries, entryId);
    // Another phone may have removed it while the PIN was being typed.
    if (!entry) return;
    const { kind, amountPaise, note } = entry;
    deleteRecord(context, cashEntries, entryId);
    logActivity(context, {
      kind: kind === 'paidOut' ? 'cashOutRemoval' : 'cashInRemoval',
      amountPaise,
      note,
    });
  });
}

/** Omits `previous` when the new count repeats its amounts, as after a double tap or an edited note. */
function listEarlierCounts(
  previous: DayClosing,
  expectedPaise: number,
  countedPaise: number,
): EarlierCount[] {
  const previousCount = {
    closedAt: previous.closedAt,
    expectedPaise: previous.figures.expectedPaise,
    countedPaise: previous.countedPaise,
  };
  const isRepeat =
    previousCount.expectedPaise === expectedPaise && previousCount.countedPaise === countedPaise;
  return isRepeat ? previous.earlierCounts : [...previous.earlierCounts, previousCount];
}

/** Stores the day's current figures with `count`. A recount replaces the closing and keeps its earlier counts. */
export function closeDay(context: AccountContext, businessDate: IsoDate, count: CashCount): DayClosing {
  return context.database.runTransaction(() => {
    assertNotFuture(context, businessDate);
    // The derived id would replace a record that is not restored yet.
    assertHistoryComplete(context.database);
    const { figures, movements, closing: previousClosing } = getCashDay(context.database, businessDate);
    const closing = {
      id: getClosingId(businessDate),
      businessDate,
      closedAt: context.services.clock.getTimeMs(),
      figures,
      movements: movements.map(({ kind, amountPaise, note }) => ({ kind, amountPaise, note })),
      ...count,
      earlierCounts: previousClosing
        ? listEarlierCounts(previousClosing, figures.expectedPaise, count.countedPaise)
        : [],
    };
    putRecord(context, dayClosings, closing);
    return closing;
  });
}

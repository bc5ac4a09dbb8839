import { and, between, desc, eq, lt } from 'drizzle-orm';

import type { Database } from '@/core/database/database';
import { sumBy } from '@/core/money/arithmetic';
import type { DateRange, IsoDate } from '@/core/time/india-time';

import { getCashDay, getDifferencePaise } from './cash-day';
import { cashEntries, type DayClosing, dayClosings } from './cash-tables';

interface OpeningSuggestion {
  source: 'lastCount' | 'lastOpening';
  businessDate: IsoDate;
  amountPaise: number;
}

export interface ClosingReport {
  closingCount: number;
  /** Shortages and excesses are summed apart, so that one day's excess cannot hide another's shortage. */
  shortPaise: number;
  overPaise: number;
  /** The newest `limit` closings. */
  rows: { closing: DayClosing; hasChangedSinceClosing: boolean }[];
}

/** The latest count before `businessDate`, and the latest opening for an owner who leaves a fixed amount. */
export function listOpeningSuggestions({ orm }: Database, businessDate: IsoDate): OpeningSuggestion[] {
  const lastCount = orm
    .select({ businessDate: dayClosings.businessDate, amountPaise: dayClosings.countedPaise })
    .from(dayClosings)
    .where(lt(dayClosings.businessDate, businessDate))
    .orderBy(desc(dayClosings.businessDate))
    .limit(1)
    .get();
  const lastOpening = orm
    .select({ businessDate: cashEntries.businessDate, amountPaise: cashEntries.amountPaise })
    .from(cashEntries)
    .where(and(lt(cashEntries.businessDate, businessDate), eq(cashEntries.kind, 'opening')))
    .orderBy(desc(cashEntries.businessDate))
    .limit(1)
    .get();

  const suggestions: OpeningSuggestion[] = [];
  if (lastCount) suggestions.push({ source: 'lastCount', ...lastCount });
  if (lastOpening && lastOpening.amountPaise !== lastCount?.amountPaise) {
    suggestions.push({ source: 'lastOpening', ...lastOpening });
  }
  return suggestions;
}

export function getClosingReport(database: Database, range: DateRange, limit: number): ClosingReport {
  const closings = database.orm
    .select()
    .from(dayClosings)
    .where(between(dayClosings.businessDate, range.startDate, range.endDate))
    .orderBy(desc(dayClosings.businessDate))
    .all();
  return {
    closingCount: closings.length,
    shortPaise: sumBy(closings, (closing) => Math.max(0, -getDifferencePaise(closing))),
    overPaise: sumBy(closings, (closing) => Math.max(0, getDifferencePaise(closing))),
    rows: closings.slice(0, limit).map((closing) => ({
      closing,
      hasChangedSinceClosing: getCashDay(database, closing.businessDate).hasChangedSinceClosing,
    })),
  };
}

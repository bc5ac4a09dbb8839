import { eq, sql } from 'drizzle-orm';

import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { definePreparedQuery } from '@/core/database/prepared-query';
import { putRecord } from '@/core/database/records';
import { getFinancialYear, type IsoDate } from '@/core/time/india-time';

import { type Bill, billCounters } from './bill-tables';

// CGST Rule 46 allows 16 characters: a prefix of 3, a year of 4, a series of 2, a hyphen and 6 digits.
const MAX_SEQUENCE = 999_999;

type BillNumberParts = Pick<Bill, 'series' | 'financialYear' | 'sequence'>;

const getCountersQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(billCounters)
    .where(eq(billCounters.financialYear, sql.placeholder('financialYear')))
    .prepare(),
);

/** "INV2627B-0101" */
export function formatBillNumber(
  prefix: string,
  { series, financialYear, sequence }: BillNumberParts,
): string {
  if (sequence > MAX_SEQUENCE)
    throw new RangeError(`sequence must be at most ${MAX_SEQUENCE}, got ${sequence}`);
  const yearDigits = String(financialYear).slice(2) + String(financialYear + 1).slice(2);
  return `${prefix}${yearDigits}${series}-${String(sequence).padStart(4, '0')}`;
}

/** The next number of `series`, without taking it. A series starts after the highest sequence of its year. */
export function getNextBillNumberParts(
  database: Database,
  series: string,
  invoiceDate: IsoDate,
): BillNumberParts {
  const financialYear = getFinancialYear(invoiceDate);
  const counters = getCountersQuery(database).all({ financialYear });
  const lastSequence =
    counters.find((counter) => counter.series === series)?.lastSequence ??
    Math.max(0, ...counters.map((counter) => counter.lastSequence));
  return { series, financialYear, sequence: lastSequence + 1 };
}

/** Takes the next number of this phone's series. */
export function allocateBillNumber(
  context: AccountContext,
  prefix: string,
  invoiceDate: IsoDate,
): BillNumberParts & { billNumber: string } {
  const parts = getNextBillNumberParts(context.database, context.identity.billSeries, invoiceDate);
  const { series, financialYear, sequence } = parts;
  putRecord(context, billCounters, {
    id: `bill-counter:${financialYear}:${series}`,
    series,
    financialYear,
    lastSequence: sequence,
  });
  return { ...parts, billNumber: formatBillNumber(prefix, parts) };
}

import { z } from 'zod';

import {
  allowBlank,
  amountSchema,
  createParsedSchema,
  noteSchema,
  positiveAmountSchema,
} from '@/core/input/field-schemas';
import { parseScaledDecimal } from '@/core/input/parse-input';
import { sumBy } from '@/core/money/arithmetic';
import { formatAmountInput } from '@/core/money/format-money';

import type { DayClosing, DenominationCount } from './cash-tables';

/** A note and a coin of the same value are counted together. */
export const DENOMINATIONS_PAISE = [500_00, 200_00, 100_00, 50_00, 20_00, 10_00, 5_00, 2_00, 1_00];

const MAX_PIECE_COUNT = 9999;

export type CashCount = Pick<DayClosing, 'countedPaise' | 'denominations' | 'note'>;

export const openingSchema = z.object({ amountPaise: amountSchema });
export const movementSchema = z.object({ amountPaise: positiveAmountSchema, note: noteSchema });

function parsePieceCount(text: string): number | null {
  const count = parseScaledDecimal(text, 0);
  return count !== null && count <= MAX_PIECE_COUNT ? count : null;
}

export const pieceCountSchema = allowBlank(createParsedSchema(parsePieceCount, 'cash:validation.pieceCount'));

export function getDenominationPaise({ denominationPaise, count }: DenominationCount): number {
  return denominationPaise * count;
}

/** One count per element of `DENOMINATIONS_PAISE`. An empty drawer needs a typed 0, so a stray tap closes nothing. */
const denominationsSchema = z
  .array(pieceCountSchema)
  .refine((counts) => counts.some((count) => count !== null), 'cash:validation.emptyCount')
  .transform((counts) =>
    DENOMINATIONS_PAISE.map((denominationPaise, index) => ({
      denominationPaise,
      count: counts[index] ?? 0,
    })).filter(({ count }) => count > 0),
  );

export interface CountFormValues {
  method: 'denominations' | 'total';
  pieceCounts: string[];
  total: string;
  note: string;
}

/** Validates only the fields of the selected `method`. The other method's text is kept and ignored. */
export const countSchema: z.ZodType<CashCount, CountFormValues> = z
  .discriminatedUnion('method', [
    z.object({
      method: z.literal('denominations'),
      pieceCounts: denominationsSchema,
      total: z.string(),
      note: allowBlank(noteSchema),
    }),
    z.object({
      method: z.literal('total'),
      pieceCounts: z.array(z.string()),
      total: amountSchema,
      note: allowBlank(noteSchema),
    }),
  ])
  .transform(({ method, pieceCounts, total, note }) =>
    method === 'total'
      ? { countedPaise: total, denominations: [], note }
      : { countedPaise: sumBy(pieceCounts, getDenominationPaise), denominations: pieceCounts, note },
  );

/** Blank for a first count. A recount starts from `closing`, so that only what changed is typed again. */
export function createCountFormValues(closing: DayClosing | undefined): CountFormValues {
  const isTotal = closing !== undefined && closing.denominations.length === 0;
  return {
    method: isTotal ? 'total' : 'denominations',
    pieceCounts: DENOMINATIONS_PAISE.map((paise) =>
      String(
        closing?.denominations.find(({ denominationPaise }) => denominationPaise === paise)?.count ?? '',
      ),
    ),
    total: isTotal ? formatAmountInput(closing.countedPaise) : '',
    note: closing?.note ?? '',
  };
}

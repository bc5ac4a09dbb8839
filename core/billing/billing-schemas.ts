// Each schema takes a form's text. Its messages are translation keys.
import { z } from 'zod';

import { allowBlank, amountSchema, noteSchema } from '@/core/input/field-schemas';
import { parseAmountPaise, parseScaledDecimal } from '@/core/input/parse-input';
import { sumBy } from '@/core/money/arithmetic';

import { PAYMENT_MODES } from './bill-tables';
import type { Discount } from './calculate-bill';
import type { PaymentInput } from './payments';

export type DiscountFields = { type: Discount['type']; value: string };
export type PaymentFields = {
  mode: PaymentInput['mode'];
  received: string;
  cash: string;
  upi: string;
  card: string;
};

function reportIssue(context: z.RefinementCtx, field: string, message: string): never {
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}

export function createDiscountSchema(subtotalPaise: number): z.ZodType<Discount, DiscountFields> {
  return z
    .object({ type: z.enum(['percent', 'amount']), value: z.string() })
    .transform(({ type, value }, context): Discount => {
      if (type === 'percent') {
        const basisPoints = parseScaledDecimal(value.replace(/%\s*$/, ''), 2);
        if (basisPoints === null || basisPoints > 100_00)
          return reportIssue(context, 'value', 'billing:errors.invalidPercent');
        return { type, percent: basisPoints / 100 };
      }
      const amountPaise = parseAmountPaise(value);
      if (amountPaise === null) return reportIssue(context, 'value', 'common:validation.invalidAmount');
      if (amountPaise > subtotalPaise)
        return reportIssue(context, 'value', 'billing:errors.discountAboveSubtotal');
      return { type, amountPaise };
    });
}

const optionalAmountSchema = allowBlank(amountSchema);

/** Validates only the fields of the chosen mode, so that text left in another mode's field blocks nothing. */
export function createPaymentSchema(totalPaise: number): z.ZodType<PaymentInput, PaymentFields> {
  const modeSchema = z.discriminatedUnion('mode', [
    z.object({
      mode: z.literal('cash'),
      received: optionalAmountSchema.refine(
        (paise) => paise === null || paise >= totalPaise,
        'billing:errors.receivedBelowTotal',
      ),
    }),
    z.object({ mode: z.enum(['upi', 'card']) }),
    z.object({
      mode: z.literal('split'),
      cash: optionalAmountSchema,
      upi: optionalAmountSchema,
      card: optionalAmountSchema,
    }),
  ]);
  return z
    .custom<PaymentFields>()
    .transform((fields): z.input<typeof modeSchema> => fields)
    .pipe(modeSchema)
    .transform((fields, context): PaymentInput => {
      if (fields.mode === 'cash') return { mode: 'cash', receivedPaise: fields.received };
      if (fields.mode !== 'split') return fields;

      const parts = PAYMENT_MODES.map((mode) => ({ mode, amountPaise: fields[mode] ?? 0 }));
      const isBalanced = sumBy(parts, (part) => part.amountPaise) === totalPaise;
      return isBalanced
        ? { mode: 'split', parts }
        : reportIssue(context, 'cash', 'billing:errors.splitNotBalanced');
    });
}

/** What the typed parts of a split leave of the total. Negative when they exceed it. */
export function getUnassignedPaise(fields: Partial<PaymentFields>, totalPaise: number): number {
  return totalPaise - sumBy(PAYMENT_MODES, (mode) => parseAmountPaise(fields[mode] ?? '') ?? 0);
}

export const cancellationSchema = z.object({ reason: noteSchema, isWasted: z.boolean() });

// Each schema takes a field's text. Its messages are translation keys.
import { z } from 'zod';

import { parseAmountPaise, parseMobileNumber } from './parse-input';

export const MAX_AMOUNT_PAISE = 9_999_999_99;
export const MAX_NAME_LENGTH = 80;
const MAX_NOTE_LENGTH = 200;

const REQUIRED_MESSAGE = 'common:validation.required';
const TOO_LONG_MESSAGE = 'common:validation.tooLong';

/** A required field whose value is `parse(text)`. A null result shows `message`. */
export function createParsedSchema<Value>(
  parse: (text: string) => Value | null,
  message: string,
): z.ZodType<Value, string> {
  return z
    .string()
    .trim()
    .min(1, REQUIRED_MESSAGE)
    .transform((text, context) => {
      const value = parse(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
}

/** Makes a blank field valid, with the value null. */
export function allowBlank<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export function createTextSchema(maxLength: number): z.ZodType<string, string> {
  return z.string().trim().min(1, REQUIRED_MESSAGE).max(maxLength, TOO_LONG_MESSAGE);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const mobileNumberSchema = createParsedSchema(
  parseMobileNumber,
  'common:validation.invalidMobileNumber',
);

/** Paise, from zero. */
export const amountSchema = createParsedSchema(parseAmountPaise, 'common:validation.invalidAmount').refine(
  (paise) => paise <= MAX_AMOUNT_PAISE,
  'common:validation.amountTooLarge',
);
export const positiveAmountSchema = amountSchema.refine(
  (paise) => paise > 0,
  'common:validation.amountNotPositive',
);

// Each schema takes a form's text. Its messages are translation keys.
import { z } from 'zod';

import { MAX_LINE_QUANTITY } from '@/core/billing/calculate-bill';
import {
  allowBlank,
  createParsedSchema,
  mobileNumberSchema,
  nameSchema,
  noteSchema,
} from '@/core/input/field-schemas';
import { parseScaledDecimal } from '@/core/input/parse-input';
import { gstinSchema } from '@/core/outlet/gstin-schema';

function parseLineQuantity(text: string): number | null {
  const quantity = parseScaledDecimal(text, 0);
  return quantity !== null && quantity >= 1 && quantity <= MAX_LINE_QUANTITY ? quantity : null;
}

export const lineSchema = z.object({
  quantity: createParsedSchema(parseLineQuantity, 'ordering:errors.invalidQuantity'),
  note: allowBlank(noteSchema),
  seatNumber: z.number().nullable(),
});

export const customerSchema = z.object({
  customerName: allowBlank(nameSchema),
  customerPhone: allowBlank(mobileNumberSchema),
});

export const businessCustomerSchema = z.object({
  name: nameSchema,
  gstin: allowBlank(gstinSchema),
  address: allowBlank(noteSchema),
  placeOfSupply: z.string(),
});

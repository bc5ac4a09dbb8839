import { z } from 'zod';

import {
  allowBlank,
  mobileNumberSchema,
  nameSchema,
  noteSchema,
  positiveAmountSchema,
} from '@/core/input/field-schemas';

import { MONEY_KINDS } from './staff-tables';

const dateSchema = z.iso.date('common:validation.required');

export const staffDetailsFormSchema = z.object({
  name: nameSchema,
  phone: allowBlank(mobileNumberSchema),
  joinedOn: dateSchema,
});

export const newStaffFormSchema = staffDetailsFormSchema.extend({ salaryPaise: positiveAmountSchema });

export const salaryFormSchema = z.object({ startDate: dateSchema, salaryPaise: positiveAmountSchema });

export const moneyEntryFormSchema = z.object({
  kind: z.enum(MONEY_KINDS),
  date: dateSchema,
  amountPaise: positiveAmountSchema,
  note: allowBlank(noteSchema),
});

// The schemas of Setup and Outlet details. Their messages are translation keys.
import { z } from 'zod';

import { GST_RATES, RESTAURANT_GST_RATE } from '@/core/billing/gst-rates';
import {
  allowBlank,
  amountSchema,
  createParsedSchema,
  mobileNumberSchema,
  nameSchema,
  noteSchema,
} from '@/core/input/field-schemas';
import { normalizeDigits } from '@/core/input/parse-input';
import { LANGUAGES } from '@/core/locale/language';

import { STATE_CODES } from './gst-states';
import { validateGstin } from './gstin';
import { gstinSchema } from './gstin-schema';

export const MAX_DAY_END_MINUTE = 300;

const DEFAULT_BILL_PREFIX = 'INV';
const MAX_ADDRESS_LINE_COUNT = 4;
const UPI_ID_PATTERN = /^[\w.-]{2,64}@[a-z][a-z\d.]{1,31}$/i;

function findMatch(pattern: RegExp, text: string): string | null {
  return pattern.exec(text)?.[0] ?? null;
}

const stateCodeSchema = z.string().refine((code) => STATE_CODES.includes(code), 'settings:errors.state');

export const gstRateSchema = z
  .string()
  .refine((text) => GST_RATES.some((rate) => String(rate) === text), 'settings:errors.gstRate')
  .transform(Number);

export const billPrefixSchema = allowBlank(
  createParsedSchema((text) => findMatch(/^[a-z]{1,3}$/i, text), 'settings:errors.billPrefix'),
).transform((prefix) => prefix?.toUpperCase() ?? DEFAULT_BILL_PREFIX);

const addressLinesSchema = noteSchema
  .transform((text) => text.split(/\s*\n\s*/))
  .refine((lines) => lines.length <= MAX_ADDRESS_LINE_COUNT, 'settings:errors.addressLines');

const fssaiNumberSchema = createParsedSchema(
  (text) => findMatch(/^\d{14}$/, normalizeDigits(text).replace(/[\s-]/g, '')),
  'settings:errors.fssaiNumber',
);

export const outletProfileSchema = z.object({
  name: nameSchema,
  addressLines: addressLinesSchema,
  contactPhone: allowBlank(mobileNumberSchema),
  fssaiNumber: allowBlank(fssaiNumberSchema),
  logoBase64: z.string().nullable(),
});

// By default zod skips a check on the object once any field has failed, which would show errors in two rounds.
const runAlways = (): boolean => true;

const outletTaxSchema = z
  .object({
    gstin: allowBlank(gstinSchema),
    stateCode: stateCodeSchema,
    gstScheme: z.enum(['regular', 'composition']).nullable(),
    defaultGstRate: allowBlank(gstRateSchema),
    pricesIncludeGst: z.boolean(),
  })
  .refine(
    ({ gstin, stateCode }) => !gstin || !stateCode || validateGstin(gstin, stateCode) !== 'stateMismatch',
    {
      path: ['gstin'],
      message: 'settings:gstinErrors.stateMismatch',
      when: runAlways,
    },
  )
  .refine(({ gstin, gstScheme }) => !gstin || gstScheme !== null, {
    path: ['gstScheme'],
    message: 'settings:errors.gstScheme',
    when: runAlways,
  })
  .refine(
    ({ gstin, gstScheme, defaultGstRate }) => !gstin || gstScheme !== 'regular' || defaultGstRate !== null,
    {
      path: ['defaultGstRate'],
      message: 'settings:errors.gstRate',
      when: runAlways,
    },
  )
  .transform((fields) => ({
    ...fields,
    gstScheme: fields.gstin === null ? null : fields.gstScheme,
    defaultGstRate: fields.defaultGstRate ?? RESTAURANT_GST_RATE,
  }));

const outletPrintingSchema = z.object({
  printLanguage: z.string().pipe(z.enum(LANGUAGES, 'settings:errors.printLanguage')),
  billPrefix: billPrefixSchema,
});

const outletCounterSchema = z.object({
  packingChargePaise: allowBlank(amountSchema).transform((paise) => paise ?? 0),
  upiId: allowBlank(createParsedSchema((text) => findMatch(UPI_ID_PATTERN, text), 'settings:errors.upiId')),
  dayEndMinute: z.int().min(0).max(MAX_DAY_END_MINUTE),
});

export const outletBillingSchema = outletTaxSchema.and(outletPrintingSchema);
export const outletDetailsSchema = outletProfileSchema.and(outletBillingSchema).and(outletCounterSchema);

export type OutletProfileInput = z.input<typeof outletProfileSchema>;
export type OutletProfile = z.output<typeof outletProfileSchema>;
export type OutletBillingInput = z.input<typeof outletBillingSchema>;
export type OutletBilling = z.output<typeof outletBillingSchema>;
export type OutletDetailsInput = z.input<typeof outletDetailsSchema>;
export type OutletDetails = z.output<typeof outletDetailsSchema>;

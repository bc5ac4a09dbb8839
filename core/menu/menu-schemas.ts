// The input rules of the category sheet and the item form. Imports reuse the field schemas.
import { z } from 'zod';

import { allowBlank, amountSchema, createParsedSchema, nameSchema } from '@/core/input/field-schemas';
import { normalizeDigits } from '@/core/input/parse-input';
import { MEAL_TIMES } from '@/core/meal-times/meal-time-tables';
import { gstRateSchema } from '@/core/outlet/outlet-schema';

import { getNameKey } from './name-key';

function parseHsnCode(text: string): string | null {
  const digits = normalizeDigits(text).replace(/\s/g, '');
  return /^(?:\d\d){2,4}$/.test(digits) ? digits : null;
}

export const hsnCodeSchema = createParsedSchema(parseHsnCode, 'menu:validation.invalidHsnCode');

const namesSchema = z.object({
  en: nameSchema,
  ta: allowBlank(nameSchema),
  hi: allowBlank(nameSchema),
});

export const categoryFormSchema = z.object({ names: namesSchema });

const variationsSchema = z
  .array(z.object({ variationId: z.string().optional(), names: namesSchema, price: amountSchema }))
  .superRefine((variations, context) => {
    const keys = variations.map(({ names }) => getNameKey(names.en));
    keys.forEach((key, index) => {
      if (keys.indexOf(key) === index) return;
      const path = [index, 'names', 'en'];
      context.addIssue({ code: 'custom', path, message: 'menu:validation.duplicateVariation' });
    });
  });

export const itemFormSchema = z
  .object({
    names: namesSchema,
    categoryId: z.string().min(1, 'menu:validation.categoryRequired'),
    price: allowBlank(amountSchema),
    variations: variationsSchema,
    gstRate: gstRateSchema,
    hsnCode: allowBlank(hsnCodeSchema),
    mealTimes: z.array(z.enum(MEAL_TIMES)).min(1, 'menu:validation.mealTimeRequired'),
    isInStock: z.boolean(),
  })
  .refine(({ price, variations }) => price !== null || variations.length > 0, {
    path: ['price'],
    message: 'common:validation.required',
    // By default, an error in another field would hide this one.
    when: () => true,
  })
  .transform(({ price, variations, ...fields }) => ({
    ...fields,
    pricePaise: variations.length > 0 ? null : price,
    variations: variations.map(({ variationId, names, price: pricePaise }) => ({
      id: variationId,
      names,
      pricePaise,
    })),
  }));

export type NamesFormValues = z.input<typeof namesSchema>;
export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

// Each schema takes a form's text. Its messages are translation keys.
import { z } from 'zod';

import {
  allowBlank,
  amountSchema,
  createParsedSchema,
  nameSchema,
  noteSchema,
} from '@/core/input/field-schemas';
import { parseScaledDecimal } from '@/core/input/parse-input';

import { STOCK_UNITS } from './inventory-tables';
import { MAX_QUANTITY_MILLI, MILLI_PER_UNIT } from './quantity';

type CostBasis = 'unit' | 'total';

export interface CostFormValues {
  quantity: string;
  costBasis: CostBasis;
  cost: string;
}

function createQuantitySchema(decimalCount: number, message: string): z.ZodType<number, string> {
  return createParsedSchema((text) => parseScaledDecimal(text, decimalCount), message).refine(
    (quantityMilli) => quantityMilli <= MAX_QUANTITY_MILLI,
    'inventory:validation.quantityTooLarge',
  );
}

function requirePositive(schema: z.ZodType<number, string>): z.ZodType<number, string> {
  return schema.refine((quantityMilli) => quantityMilli > 0, 'inventory:validation.quantityNotPositive');
}

/** Thousandths, from zero. */
export const quantitySchema = createQuantitySchema(3, 'inventory:validation.invalidQuantity');
const positiveQuantitySchema = requirePositive(quantitySchema);
/** Grams for stock in kilograms, or millilitres for litres. Each is one thousandth, so it has no decimals. */
const subunitQuantitySchema = requirePositive(createQuantitySchema(0, 'inventory:validation.wholeQuantity'));
const costBasisSchema = z.enum(['unit', 'total']);

function getUnitCostPaise(quantityMilli: number, costBasis: CostBasis, costPaise: number): number {
  return costBasis === 'unit' ? costPaise : (costPaise * MILLI_PER_UNIT) / quantityMilli;
}

function addIssue(context: z.RefinementCtx, fieldName: string, message: string): never {
  context.addIssue({ code: 'custom', path: [fieldName], message });
  return z.NEVER;
}

export const purchaseFormSchema = z
  .object({
    quantity: positiveQuantitySchema,
    costBasis: costBasisSchema,
    cost: amountSchema,
    date: z.iso.date().optional(),
  })
  .transform(({ quantity, costBasis, cost, date }) => ({
    quantityMilli: quantity,
    unitCostPaise: getUnitCostPaise(quantity, costBasis, cost),
    date,
  }));

export const wastageFormSchema = z.object({ quantity: positiveQuantitySchema, note: allowBlank(noteSchema) });
export const countFormSchema = wastageFormSchema.extend({ quantity: quantitySchema });

export const stockItemFormSchema = z.object({ name: nameSchema, lowStockMilli: allowBlank(quantitySchema) });

export const newStockItemFormSchema = stockItemFormSchema
  .extend({
    unit: z.enum(STOCK_UNITS),
    quantity: allowBlank(quantitySchema),
    costBasis: costBasisSchema,
    cost: allowBlank(amountSchema),
  })
  .transform(({ quantity, costBasis, cost, ...fields }, context) => {
    if (!quantity && cost === null) return { ...fields, openingStock: null };
    if (!quantity) return addIssue(context, 'quantity', 'inventory:validation.quantityNotPositive');
    if (cost === null) return addIssue(context, 'cost', 'common:validation.required');
    const unitCostPaise = getUnitCostPaise(quantity, costBasis, cost);
    return { ...fields, openingStock: { quantityMilli: quantity, unitCostPaise } };
  });

export const recipeLineSchema = z
  .object({ stockItemId: z.string(), quantity: z.string(), isInSubunit: z.boolean() })
  .transform(({ stockItemId, quantity, isInSubunit }, context) => {
    const { data, error } = (isInSubunit ? subunitQuantitySchema : positiveQuantitySchema).safeParse(
      quantity,
    );
    if (error) return addIssue(context, 'quantity', error.issues[0]?.message ?? 'common:validation.invalid');
    return { stockItemId, quantityMilli: data };
  });

/** Holds the item's recipe, and then one for each variation. */
export const recipeFormSchema = z.object({
  recipes: z.array(z.object({ variationId: z.string().nullable(), lines: z.array(recipeLineSchema) })),
});

export type RecipeLineValues = z.input<typeof recipeLineSchema>;
export type RecipeFormValues = z.input<typeof recipeFormSchema>;
export type RecipeFormOutput = z.output<typeof recipeFormSchema>;

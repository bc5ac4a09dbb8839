import { z } from 'zod';

import { GST_RATES } from '@/core/billing/gst-rates';
import { allowBlank, amountSchema, createParsedSchema, nameSchema } from '@/core/input/field-schemas';
import { parseScaledDecimal } from '@/core/input/parse-input';
import { MEAL_TIMES, type MealTime } from '@/core/meal-times/meal-time-tables';

import type { LineErrorCode } from '../import/imported-menu';
import { hsnCodeSchema } from '../menu-schemas';
import { splitWords } from '../spelling';
import type { MenuColumn } from './menu-columns';

/** Reads "5" or "5%", and "0.05", which is how a spreadsheet stores a cell that shows 5%. */
function parseGstRate(text: string): number | null {
  const hundredths = parseScaledDecimal(text.replace(/%$/, ''), 2);
  const isFraction = !text.endsWith('%');
  return GST_RATES.find((rate) => hundredths === rate * 100 || (isFraction && hundredths === rate)) ?? null;
}

function parseMealTimes(text: string): MealTime[] | null {
  if (/^all(?: day)?$/i.test(text)) return [...MEAL_TIMES];
  const words = splitWords(text)
    .filter((word) => word !== 'and')
    .map((word) => (word === 'breakfast' ? 'tiffin' : word));
  const mealTimes = MEAL_TIMES.filter((mealTime) => words.includes(mealTime));
  return mealTimes.length > 0 && mealTimes.length === new Set(words).size ? mealTimes : null;
}

function parseYesOrNo(text: string): boolean | null {
  if (/^(?:yes|y|true|1|in stock)$/i.test(text)) return true;
  return /^(?:no|n|false|0|out of stock)$/i.test(text) ? false : null;
}

/** A blank cell is null. So is a lone dash, which price lists use for "not sold in this size". */
export const priceCellSchema = z
  .string()
  .transform((text) => text.replace(/^[-–—]$/, '').replace(/(?<=\d) ?(?:₹|rs\.?|inr)$/i, ''))
  .pipe(allowBlank(amountSchema));

/** A spreadsheet formats the code as a number: "2,201" or "2201.0". */
const hsnCellSchema = z
  .string()
  .transform((text) => text.replace(/,|\.0+$/g, ''))
  .pipe(allowBlank(hsnCodeSchema));

export const rowSchema = z.object({
  category: allowBlank(nameSchema),
  name: allowBlank(nameSchema),
  variation: allowBlank(nameSchema),
  price: priceCellSchema,
  gstRate: allowBlank(createParsedSchema(parseGstRate, 'invalid')),
  hsnCode: hsnCellSchema,
  tamilName: allowBlank(nameSchema),
  hindiName: allowBlank(nameSchema),
  mealTimes: allowBlank(createParsedSchema(parseMealTimes, 'invalid')),
  isInStock: allowBlank(createParsedSchema(parseYesOrNo, 'invalid')),
} satisfies Record<MenuColumn, z.ZodType>);

export const ERROR_CODE_BY_COLUMN: Record<MenuColumn, LineErrorCode> = {
  category: 'nameTooLong',
  name: 'nameTooLong',
  variation: 'nameTooLong',
  price: 'invalidPrice',
  gstRate: 'invalidGstRate',
  hsnCode: 'invalidHsnCode',
  tamilName: 'nameTooLong',
  hindiName: 'nameTooLong',
  mealTimes: 'invalidMealTimes',
  isInStock: 'invalidStock',
};

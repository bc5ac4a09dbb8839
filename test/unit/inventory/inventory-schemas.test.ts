import {
  newStockItemFormSchema,
  purchaseFormSchema,
  quantitySchema,
  recipeLineSchema,
} from '@/core/inventory/inventory-schemas';
import { formatQuantity } from '@/core/inventory/quantity';

const NEW_ITEM = { name: 'Rice', unit: 'kg', lowStockMilli: '', quantity: '', costBasis: 'unit', cost: '' };

test.each([
  [0, '0'],
  [60, '0.06'],
  [10_000, '10'],
  [123_456_500, '1,23,456.5'],
])('formats %d thousandths as %s and reads it back', (quantityMilli, text) => {
  expect(formatQuantity(quantityMilli)).toBe(text);
  expect(quantitySchema.parse(text)).toBe(quantityMilli);
});

test.each(['', '-1', '1.2345', '1e3', '2,5', 'ten', '10000000'])('refuses the quantity "%s"', (text) => {
  expect(quantitySchema.safeParse(text).success).toBe(false);
});

test('derives the cost per unit from the total paid, without rounding', () => {
  const purchase = purchaseFormSchema.parse({ quantity: '3', costBasis: 'total', cost: '100' });

  expect(purchase).toMatchObject({ quantityMilli: 3000, unitCostPaise: 10_000 / 3 });
});

test('refuses a purchase of nothing', () => {
  expect(purchaseFormSchema.safeParse({ quantity: '0', costBasis: 'total', cost: '100' }).success).toBe(
    false,
  );
});

test.each([
  ['60', true],
  ['0.06', false],
])('reads a recipe quantity of %s (in grams: %s) as 60 thousandths', (quantity, isInSubunit) => {
  expect(recipeLineSchema.parse({ stockItemId: 'rice', quantity, isInSubunit }).quantityMilli).toBe(60);
});

test('a new stock item needs no opening stock', () => {
  expect(newStockItemFormSchema.parse(NEW_ITEM).openingStock).toBeNull();
});

test.each([
  [{ quantity: '10' }, 'cost'],
  [{ cost: '50' }, 'quantity'],
])('opening stock of %j asks for the %s', (fields, fieldName) => {
  const { error } = newStockItemFormSchema.safeParse({ ...NEW_ITEM, ...fields });

  expect(error.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});

import { calculateAverageCost } from '@/core/inventory/calculate-average-cost';

test.each([
  [10, 10, 5500],
  [30, 10, 5250],
  [0, 10, 6000],
  [-10, 10, 6000],
  [-10, 9, 6000],
])('%d kg at ₹50 and a purchase of %d kg at ₹60 average %d paise', (quantity, purchaseQuantity, expected) => {
  const stock = { quantity, averageCostPaise: 5000 };

  expect(calculateAverageCost(stock, { quantity: purchaseQuantity, unitCostPaise: 6000 })).toBe(expected);
});

test('keeps fractions of a paisa', () => {
  const averageCostPaise = calculateAverageCost(
    { quantity: 2, averageCostPaise: 5 },
    { quantity: 1, unitCostPaise: 6 },
  );

  expect(averageCostPaise).toBeCloseTo(16 / 3, 12);
});

test.each([0, -1, NaN])('refuses a purchase quantity of %d', (quantity) => {
  expect(() =>
    calculateAverageCost({ quantity: 1, averageCostPaise: 5 }, { quantity, unitCostPaise: 6 }),
  ).toThrow(`purchase.quantity must be a positive number, got ${quantity}`);
});

import { formatAmount, formatRupees } from '@/core/money/format-money';

test.each([
  [12_345_650, '₹1,23,456.50'],
  [1_000_000_000, '₹1,00,00,000'],
  [8400, '₹84'],
  [0, '₹0'],
  [-26, '−₹0.26'],
])('formats %d paise as %s', (paise, expectedText) => {
  expect(formatRupees(paise)).toBe(expectedText);
});

test('keeps two decimals in a column amount', () => {
  expect(formatAmount(100_000)).toBe('1,000.00');
});

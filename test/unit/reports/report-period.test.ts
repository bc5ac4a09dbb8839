import { getPeriodRange, getPreviousRange } from '@/core/reports/report-period';
import { splitByMonth } from '@/core/time/date-ranges';
import { formatCompactRupees, listAxisTicks } from '@/presentation/reports/charts/chart-scale';

function formatRange({ startDate, endDate }) {
  return `${startDate} ${endDate}`;
}

test.each([
  ['today', '2027-01-01', '2027-01-01 2027-01-01', '2026-12-31 2026-12-31'],
  ['yesterday', '2027-03-01', '2027-02-28 2027-02-28', '2027-02-27 2027-02-27'],
  ['last7Days', '2026-10-14', '2026-10-08 2026-10-14', '2026-10-01 2026-10-07'],
  ['thisMonth', '2026-10-14', '2026-10-01 2026-10-14', '2026-09-01 2026-09-14'],
  ['thisMonth', '2027-03-31', '2027-03-01 2027-03-31', '2027-02-01 2027-02-28'],
  ['lastMonth', '2027-03-31', '2027-02-01 2027-02-28', '2027-01-01 2027-01-31'],
  ['financialYear', '2027-03-31', '2026-04-01 2027-03-31', '2025-04-01 2026-03-31'],
  ['financialYear', '2027-04-01', '2027-04-01 2027-04-01', '2026-04-01 2026-04-01'],
] as const)(
  '%s on %s is %s and is compared with %s',
  (preset, today, expectedRange, expectedPreviousRange) => {
    expect(formatRange(getPeriodRange({ preset }, today))).toBe(expectedRange);
    expect(formatRange(getPreviousRange({ preset }, today))).toBe(expectedPreviousRange);
  },
);

test('compares a custom range with as many days before it', () => {
  const range = { startDate: '2026-10-03', endDate: '2026-10-05' };

  expect(formatRange(getPreviousRange({ preset: 'custom', range }, '2026-10-14'))).toBe(
    '2026-09-30 2026-10-02',
  );
});

test('splits a range at the ends of months', () => {
  expect(splitByMonth({ startDate: '2028-01-31', endDate: '2028-03-01' }).map(formatRange)).toEqual([
    '2028-01-31 2028-01-31',
    '2028-02-01 2028-02-29',
    '2028-03-01 2028-03-01',
  ]);
});

test.each([
  [0, '₹0 ₹10'],
  [84_00, '₹0 ₹50 ₹100'],
  [7_400_00, '₹0 ₹2.5K ₹5K ₹7.5K'],
  [2_90_000_00, '₹0 ₹1L ₹2L ₹3L'],
  [1_20_00_000_00, '₹0 ₹50L ₹1Cr ₹1.5Cr'],
])('labels the axis for a maximum of %i paise as %s', (maxPaise, expected) => {
  expect(listAxisTicks(maxPaise).map(formatCompactRupees).join(' ')).toBe(expected);
});

import { getMonthWeeks } from '@/presentation/theme/calendar/month-grid';

test('starts a month under its weekday', () => {
  expect(getMonthWeeks('2027-01')[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});

test.each([
  ['2026-02', 4],
  ['2026-10', 5],
  ['2027-01', 6],
])('lays out %s in %i weeks', (month, weekCount) => {
  expect(getMonthWeeks(month)).toHaveLength(weekCount);
});

test('includes 29 February in a leap year', () => {
  expect(getMonthWeeks('2028-02').flat().filter(Boolean).at(-1)).toBe('2028-02-29');
});

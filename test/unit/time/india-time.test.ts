import { getBusinessDate, getFinancialYear, getIndiaDate, getTimeMsAt } from '@/core/time/india-time';

test("gives India's date for a time that is the previous day in UTC", () => {
  expect(getIndiaDate(Date.parse('2026-10-14T18:30:00Z'))).toBe('2026-10-15');
});

test.each([
  ['2026-10-15T03:59:00+05:30', '2026-10-14'],
  ['2026-10-15T04:00:00+05:30', '2026-10-15'],
])('puts %s in business day %s when the day ends at 04:00', (time, expectedDate) => {
  expect(getBusinessDate(Date.parse(time), 240)).toBe(expectedDate);
});

test.each([
  ['2027-03-31', 2026],
  ['2027-04-01', 2027],
])('puts %s in the financial year that starts in %d', (date, expectedYear) => {
  expect(getFinancialYear(date)).toBe(expectedYear);
});

test('converts a date and a minute in India to epoch time', () => {
  expect(getTimeMsAt('2026-10-14', 22 * 60)).toBe(Date.parse('2026-10-14T22:00:00+05:30'));
});

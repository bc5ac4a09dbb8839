import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatMonth,
  formatRelativeDate,
  formatTimeOfDay,
  formatWeekday,
} from '@/locales/format-dates';

test.each([
  ['en', '5 Dec 2026'],
  ['ta', '5 டிச 2026'],
  ['hi', '5 दिस 2026'],
] as const)('names the month in %s', (language, expected) => {
  expect(formatDate('2026-12-05', language)).toBe(expected);
});

test('formats a month that has no day', () => {
  expect(formatMonth('2027-01', 'en')).toBe('January 2027');
});

test('names the weekday', () => {
  expect(formatWeekday('2027-01-10', 'en')).toBe('Sunday');
});

test.each([
  ['00:05', '12:05 AM'],
  ['11:30', '11:30 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('shows %s as %s', (time, expected) => {
  expect(formatTimeOfDay(time, 'en')).toBe(expected);
});

test("shows an instant on India's clock", () => {
  expect(formatDateTime(Date.parse('2026-12-31T19:00:00Z'), 'en')).toBe('1 Jan 2027, 12:30 AM');
});

test.each([
  ['2027-01-01', 'Today'],
  ['2026-12-31', 'Yesterday'],
  ['2026-12-30', '30 Dec 2026'],
])('shows %s as %s on 1 January 2027', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-01', 'en')).toBe(expected);
});

test.each([
  ['2027-01-10', '10 Jan 2027'],
  ['2027-01-01', '1 Jan – 10 Jan 2027'],
  ['2026-04-01', '1 Apr 2026 – 10 Jan 2027'],
])('shows the range from %s as %s', (startDate, expected) => {
  expect(formatDateRange({ startDate, endDate: '2027-01-10' }, 'en')).toBe(expected);
});

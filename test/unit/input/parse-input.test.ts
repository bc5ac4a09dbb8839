import { allowBlank, amountSchema } from '@/core/input/field-schemas';
import { parseAmountPaise, parseMobileNumber } from '@/core/input/parse-input';

test.each([
  '+91 98765 43210',
  '098765 43210',
  '98765-43210',
  ' 9876543210 ',
  '919876543210',
  '९८७६५४३२१०',
  '\u202a+91 98765 43210\u202c',
])('reads %j as a mobile number', (text) => {
  expect(parseMobileNumber(text)).toBe('9876543210');
});

test.each(['5876543210', '987654321', '98765432101', '+1 98765 43210', ''])(
  'refuses %j as a mobile number',
  (text) => {
    expect(parseMobileNumber(text)).toBeNull();
  },
);

test.each([
  ['1,250.50', 125_050],
  ['1,23,456.5', 12_345_650],
  ['₹40', 4000],
  ['40/-', 4000],
  ['Rs. 80/-', 8000],
  ['.5', 50],
  ['19.99', 1999],
])('reads %j as %d paise', (text, expectedPaise) => {
  expect(parseAmountPaise(text)).toBe(expectedPaise);
});

test.each(['', '.', 'forty', '-5', '1.234', '12,50', '1e3', '4 0'])('refuses %j as an amount', (text) => {
  expect(parseAmountPaise(text)).toBeNull();
});

test('refuses an amount of one crore', () => {
  expect(amountSchema.safeParse('1,00,00,000').error.issues[0].message).toBe(
    'common:validation.amountTooLarge',
  );
});

test('reads a blank optional field as null', () => {
  expect(allowBlank(amountSchema).parse('  ')).toBeNull();
});

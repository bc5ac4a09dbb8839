import { getStateTaxLabel, STATE_CODES } from '@/core/outlet/gst-states';
import { EXAMPLE_GSTIN, findGstinStateCode, validateGstin } from '@/core/outlet/gstin';
import { gstinSchema } from '@/core/outlet/gstin-schema';
import { findTranslation } from '@/locales';

test.each([
  [EXAMPLE_GSTIN, '33', null],
  ['27AAPFU0939F1ZV', '27', null],
  [' 33 aaaaa 0000 a1z9 ', '33', null],
  ['', '33', 'length'],
  ['33AAAAA0000A1Z', '33', 'length'],
  ['33AAAAA0000A1Z99', '33', 'length'],
  ['33AAAA00000A1Z9', '33', 'format'],
  ['33AAAAA0000A0Z9', '33', 'format'],
  ['33AAAAA0000A1Y9', '33', 'format'],
  ['25AAAAA0000A1Z9', '25', 'unknownState'],
  ['33AAAAA0000A1Z5', '33', 'checkCharacter'],
  [EXAMPLE_GSTIN, '29', 'stateMismatch'],
  [EXAMPLE_GSTIN, '', 'stateMismatch'],
])('validateGstin(%p, %p) returns %p', (gstin, stateCode, expected) => {
  expect(validateGstin(gstin, stateCode)).toBe(expected);
});

test('rejects every substitution of a single character', () => {
  const mistypedGstins = [...EXAMPLE_GSTIN].flatMap((original, index) =>
    [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ']
      .filter((character) => character !== original)
      .map((character) => EXAMPLE_GSTIN.slice(0, index) + character + EXAMPLE_GSTIN.slice(index + 1)),
  );

  const acceptedGstins = mistypedGstins.filter((gstin) => validateGstin(gstin, gstin.slice(0, 2)) === null);

  expect(mistypedGstins).toHaveLength(15 * 35);
  expect(acceptedGstins).toEqual([]);
});

test('gstinSchema returns the GSTIN in upper case without spaces', () => {
  expect(gstinSchema.parse('33 aaaaa0000a1z9')).toBe(EXAMPLE_GSTIN);
});

test.each([
  ['3', null],
  ['33', '33'],
  [' 07a', '07'],
  ['28', null],
])('findGstinStateCode(%p) returns %p', (text, expected) => {
  expect(findGstinStateCode(text)).toBe(expected);
});

test('has the 36 state codes from 01 to 38 without 25 and 28', () => {
  const allCodes = Array.from({ length: 38 }, (_, index) => String(index + 1).padStart(2, '0'));

  expect(STATE_CODES).toEqual(allCodes.filter((code) => code !== '25' && code !== '28'));
});

test('labels the state tax UTGST in five union territories', () => {
  expect(STATE_CODES.filter((code) => getStateTaxLabel(code) === 'UTGST')).toEqual([
    '04',
    '26',
    '31',
    '35',
    '38',
  ]);
});

test.each(['en', 'ta', 'hi'] as const)('names every state in %s', (language) => {
  expect(STATE_CODES.filter((code) => !findTranslation(language, `settings:states.${code}`))).toEqual([]);
});

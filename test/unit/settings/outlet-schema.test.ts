import { EXAMPLE_GSTIN } from '@/core/outlet/gstin';
import { type OutletDetailsInput, outletDetailsSchema } from '@/core/outlet/outlet-schema';
import { findTranslation } from '@/locales';
import { createOutletInput } from '@/test/support/settings-factories';

function getErrors(overrides: Partial<OutletDetailsInput>) {
  const issues = outletDetailsSchema.safeParse(createOutletInput(overrides)).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path.join('.'), findTranslation('en', message)]),
  );
}

test.each<[keyof OutletDetailsInput, string, unknown]>([
  ['name', '  Sample Cafe ', 'Sample Cafe'],
  ['addressLines', ' 12 Market Road \n\n Madurai ', ['12 Market Road', 'Madurai']],
  ['contactPhone', '+91 98765 43210', '9876543210'],
  ['contactPhone', '098765 43210', '9876543210'],
  ['contactPhone', '98765-43210', '9876543210'],
  ['fssaiNumber', '1234 5678 9012 34', '12345678901234'],
  ['packingChargePaise', '1,250.50', 125050],
  ['packingChargePaise', '₹40', 4000],
  ['packingChargePaise', '40/-', 4000],
  ['packingChargePaise', '', 0],
  ['billPrefix', 'sb', 'SB'],
  ['billPrefix', '', 'INV'],
  ['upiId', ' sample.cafe-1@okbank ', 'sample.cafe-1@okbank'],
  ['defaultGstRate', '40', 40],
  ['defaultGstRate', '0', 0],
  ['defaultGstRate', '', 5],
])('parses %s %p as %p', (field, text, expected) => {
  expect(outletDetailsSchema.parse(createOutletInput({ [field]: text }))).toHaveProperty(field, expected);
});

test.each<[keyof OutletDetailsInput, string, string]>([
  ['name', '   ', 'Fill this in'],
  ['name', 'x'.repeat(81), 'This is too long. Shorten it'],
  ['addressLines', '1\n2\n3\n4\n5', 'Use at most 4 lines'],
  ['contactPhone', '58765 43210', 'Enter a 10-digit mobile number'],
  ['fssaiNumber', '1234567890123', 'An FSSAI number has 14 digits'],
  ['stateCode', '', 'Choose a state'],
  ['defaultGstRate', '7', 'Choose a GST rate'],
  ['printLanguage', '', 'Choose the language of your bills'],
  ['billPrefix', 'BILL', 'Use 1 to 3 English letters'],
  ['billPrefix', 'A1', 'Use 1 to 3 English letters'],
  ['packingChargePaise', '-5', 'Enter an amount such as 40 or 12.50'],
  ['upiId', 'sample', 'Enter a UPI ID such as shop@okbank'],
  ['upiId', 'sample@upi&am=1', 'Enter a UPI ID such as shop@okbank'],
])('rejects %s %p', (field, text, expected) => {
  expect(getErrors({ [field]: text })).toEqual({ [field]: expected });
});

test('requires the scheme when there is a GSTIN', () => {
  expect(Object.keys(getErrors({ gstin: EXAMPLE_GSTIN }))).toEqual(['gstScheme']);
});

test('requires the rate under the regular scheme', () => {
  expect(Object.keys(getErrors({ gstin: EXAMPLE_GSTIN, gstScheme: 'regular' }))).toEqual(['defaultGstRate']);
});

test('rejects a GSTIN of another state', () => {
  expect(getErrors({ gstin: EXAMPLE_GSTIN, gstScheme: 'composition', stateCode: '29' })).toEqual({
    gstin: 'This GSTIN belongs to another state than the one chosen',
  });
});

test('reports a mistyped GSTIN and the missing scheme together', () => {
  expect(Object.keys(getErrors({ gstin: '33AAAAA0000A1Z5' })).sort()).toEqual(['gstScheme', 'gstin']);
});

test('drops the scheme when the GSTIN is cleared', () => {
  const details = outletDetailsSchema.parse(createOutletInput({ gstin: ' ', gstScheme: 'regular' }));

  expect(details).toMatchObject({ gstin: null, gstScheme: null });
});

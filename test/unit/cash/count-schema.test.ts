import { countSchema, createCountFormValues } from '@/core/cash/cash-schemas';

function parseCount(values) {
  return countSchema.safeParse({ ...createCountFormValues(undefined), ...values });
}

test('sums the denominations and omits blank and zero counts', () => {
  const { data } = parseCount({ pieceCounts: ['3', '0', ' 1 ', '', '१', '', '1', '', '1'] });

  expect(data.countedPaise).toBe(1626_00);
  expect(data.denominations.map(({ denominationPaise }) => denominationPaise / 100)).toEqual([
    500, 100, 20, 5, 1,
  ]);
});

test.each(['1.5', '-1', 'two', '10000'])('refuses %s as a number of notes, beside its field', (text) => {
  const { error } = parseCount({ pieceCounts: ['1', text] });

  expect(error.issues).toMatchObject([{ path: ['pieceCounts', 1], message: 'cash:validation.pieceCount' }]);
});

test('refuses a count in which nothing was typed', () => {
  expect(parseCount({}).error.issues).toMatchObject([{ message: 'cash:validation.emptyCount' }]);
});

test('accepts a typed 0 as an empty drawer', () => {
  expect(parseCount({ pieceCounts: ['0'] }).data).toEqual({ countedPaise: 0, denominations: [], note: null });
});

test('a total ignores what was typed for the denominations', () => {
  const { data } = parseCount({ method: 'total', total: '₹1,626.50', pieceCounts: ['3', 'x'] });

  expect(data).toEqual({ countedPaise: 1626_50, denominations: [], note: null });
});

test.each([
  { countedPaise: 1626_50, denominations: [], note: 'Torn note' },
  { countedPaise: 400_00, denominations: [{ denominationPaise: 200_00, count: 2 }], note: null },
])('a recount of $countedPaise paise starts from the stored count', (count) => {
  expect(countSchema.parse(createCountFormValues(count))).toEqual(count);
});

import { DICTIONARY_ENTRIES } from '@/core/menu/dictionary/dictionary-entries';
import { translateName } from '@/core/menu/dictionary/translate-name';

test.each([
  ['Idly', 'இட்லி', 'इडली'],
  ['MASALA DOSAI', 'மசாலா தோசை', 'मसाला डोसा'],
  ['Chicken 65', 'சிக்கன் 65', 'चिकन 65'],
  ['Idli (2 pcs)', 'இட்லி (2 பீஸ்)', 'इडली (2 पीस)'],
  ['Curd Rice', 'தயிர் சாதம்', 'दही चावल'],
  ['Panipoori', 'பானி பூரி', 'पानी पूरी'],
  ['Soups', 'சூப்', 'सूप'],
  ['பொங்கல்', null, 'पोंगल'],
  ['पनीर टिक्का', 'பனீர் டிக்கா', null],
])('translates %s', (en, ta, hi) => {
  expect(translateName(en)).toEqual({ en, ta, hi });
});

test.each(['House Dosa', 'constructor', '65', ''])('gives %j no translation', (en) => {
  expect(translateName(en)).toEqual({ en, ta: null, hi: null });
});

test("translates every listed spelling to its own entry's names", () => {
  const mistranslatedNames = DICTIONARY_ENTRIES.flatMap(({ en, ta, hi }) =>
    en.filter((name) => translateName(name).ta !== ta || translateName(name).hi !== hi),
  );

  expect(mistranslatedNames).toEqual([]);
});

test('writes each translation in its own script', () => {
  const invalidEntries = DICTIONARY_ENTRIES.filter(
    ({ ta, hi }) => !/^[\u0b80-\u0bff .]+$/.test(ta) || !/^[\u0900-\u097f .]+$/.test(hi),
  );

  expect(invalidEntries).toEqual([]);
});

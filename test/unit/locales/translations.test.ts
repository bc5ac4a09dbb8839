import { findTranslation, getTranslator, resources } from '@/locales';

function listEntries(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getVariablesByKey(node: object) {
  return Object.fromEntries(
    listEntries(node).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]),
  );
}

test.each(['ta', 'hi'] as const)('%s has the keys and interpolation variables of English', (language) => {
  expect(getVariablesByKey(resources[language])).toEqual(getVariablesByKey(resources.en));
});

test('has no blank translation', () => {
  expect(listEntries(resources).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('selects plural forms without Intl.PluralRules, as on Hermes', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const t = getTranslator('ta', 'common');

  const labels = [0, 1, 2].map((count) => t('counts.bills', { count }));
  pluralRules.mockRestore();

  expect(labels).toEqual(['0 பில்கள்', '1 பில்', '2 பில்கள்']);
});

test('inserts typed text verbatim', () => {
  const label = 'Tea & <bun> $t(actions.save) {{value}}';

  expect(getTranslator('en', 'common')('stepper.increase', { label })).toBe(`Increase ${label}`);
});

test('finds no translation for an unknown key', () => {
  expect(findTranslation('ta', 'Invalid input: expected string')).toBeUndefined();
});

import { MAX_NAME_LENGTH } from '@/core/input/field-schemas';
import type { LocalizedName } from '@/core/locale/language';

import { getSpellingKey, splitWords } from '../spelling';
import { DICTIONARY_ENTRIES, type DictionaryEntry } from './dictionary-entries';

const MAX_PHRASE_WORDS = 3;
/** With `split`, the words get the odd indexes and the text between them the even ones. */
const WORD_PATTERN = /([\p{L}\p{M}][\p{L}\p{M}'’\u200c\u200d]*)/u;
const PHRASE_SEPARATOR_PATTERN = /^[\s&-]+$/;
const SCRIPT_PATTERNS = { ta: /[\u0b80-\u0bff]/, hi: /[\u0900-\u097f]/ };

let entriesByKey: Map<string, DictionaryEntry> | undefined;

/** The exact spelling comes first, because Bajji and Bhaji share a spelling key but are different dishes. */
function listLookupKeys(phrase: string): string[] {
  const words = splitWords(phrase);
  return [`exact:${words.join('')}`, `spelling:${words.map(getSpellingKey).join('')}`];
}

function indexEntries(): Map<string, DictionaryEntry> {
  const index = new Map<string, DictionaryEntry>();
  for (const entry of DICTIONARY_ENTRIES) {
    for (const key of [...entry.en, entry.ta, entry.hi].flatMap(listLookupKeys)) {
      if (!index.has(key)) index.set(key, entry);
    }
  }
  return index;
}

export function findDictionaryEntry(phrase: string): DictionaryEntry | undefined {
  const index = (entriesByKey ??= indexEntries());
  const singularKeys = /\w{3}s$/i.test(phrase) ? listLookupKeys(phrase.slice(0, -1)) : [];
  return [...listLookupKeys(phrase), ...singularKeys].map((key) => index.get(key)).find(Boolean);
}

/** The longest known phrase that starts at the word `parts[startIndex]`. `endIndex` is exclusive. */
function findLongestPhrase(
  parts: string[],
  startIndex: number,
): { entry: DictionaryEntry; endIndex: number } | undefined {
  for (let wordCount = MAX_PHRASE_WORDS; wordCount > 0; wordCount -= 1) {
    const endIndex = startIndex + 2 * wordCount - 1;
    const phraseParts = parts.slice(startIndex, endIndex);
    const isPhrase =
      endIndex < parts.length &&
      phraseParts.every((part, index) => index % 2 === 0 || PHRASE_SEPARATOR_PATTERN.test(part));
    const entry = isPhrase ? findDictionaryEntry(phraseParts.join('')) : undefined;
    if (entry) return { entry, endIndex };
  }
  return undefined;
}

/**
 * Translates `name` phrase by phrase and keeps its numbers and punctuation.
 * A translation is null when any word is unknown, or when `name` is already in that language's script.
 */
export function translateName(name: string): LocalizedName {
  const parts = name.split(WORD_PATTERN);
  const translations = { ta: parts[0] ?? '', hi: parts[0] ?? '' };

  for (let index = 1; index < parts.length;) {
    const phrase = findLongestPhrase(parts, index);
    if (!phrase) return { en: name, ta: null, hi: null };
    translations.ta += phrase.entry.ta + parts[phrase.endIndex];
    translations.hi += phrase.entry.hi + parts[phrase.endIndex];
    index = phrase.endIndex + 1;
  }

  const getTranslation = (language: 'ta' | 'hi'): string | null => {
    const text = translations[language];
    const isUseful = text !== name && text.length <= MAX_NAME_LENGTH && !SCRIPT_PATTERNS[language].test(name);
    return isUseful ? text : null;
  };
  return { en: name, ta: getTranslation('ta'), hi: getTranslation('hi') };
}

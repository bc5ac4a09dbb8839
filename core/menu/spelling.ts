import { normalizeDigits } from '@/core/input/parse-input';

/** Splits `text` into lowercase words and numbers, without Latin accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = normalizeDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u200c\u200d'’]/g, '')
    .normalize('NFC');
  return plainText.match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
}

/** Applied in order. Each rule merges spellings that people use for the same sound. */
const SPELLING_RULES: [RegExp, string][] = [
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/zh/g, 'l'],
  [/ph/g, 'f'],
  [/c(?!h)|q/g, 'k'],
  [/([bcdgjkst])h+/g, '$1'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  // Tamil: the three n, three l and two r letters, long and short vowel signs, and the pulli.
  [/[ணந]/g, 'ன'],
  [/[ளழ]/g, 'ல'],
  [/ற/g, 'ர'],
  [/\u0bc0/g, '\u0bbf'],
  [/\u0bc2/g, '\u0bc1'],
  [/\u0bc7/g, '\u0bc6'],
  [/\u0bcb/g, '\u0bca'],
  // Devanagari: long and short vowel signs, nasal marks, the nukta and the virama.
  [/\u0940/g, '\u093f'],
  [/\u0942/g, '\u0941'],
  [/\u0901|[नम]\u094d/g, '\u0902'],
  [/[\u0bcd\u093c\u094d]/g, ''],
  [/(\D)\1+/g, '$1'],
  // Tamil ends many nouns in -ai: dosai, vadai.
  [/(..)ai$/, '$1a'],
];

/** Gives the usual spellings of a word from `splitWords` one key: idli, idly and iddli. */
export function getSpellingKey(word: string): string {
  return SPELLING_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), word);
}

const UNVOICED_CONSONANTS: Record<string, string> = { b: 'p', d: 't', g: 'k', j: 's', c: 's' };

/** Merges the consonants that Tamil writes with one letter: thosai and dosai, barotta and parotta. */
export function getPhoneticKey(spellingKey: string): string {
  return spellingKey.replace(/[bcdgj]/g, (consonant) => UNVOICED_CONSONANTS[consonant] ?? consonant);
}

import { getPrefixEditDistance } from './edit-distance';
import { getPhoneticKey, getSpellingKey } from './spelling';

export interface SearchWord {
  text: string;
  spellingKey: string;
  phoneticKey: string;
}

/** A lower cost is a closer match. */
export const MATCH_COSTS = { exact: 0, sameSpelling: 1, prefix: 2, spellingPrefix: 4, infix: 7, fuzzy: 8 };
const COST_PER_EDIT = 4;
const MIN_INEXACT_LENGTH = 3;

export function createSearchWord(text: string): SearchWord {
  const spellingKey = getSpellingKey(text);
  return { text, spellingKey, phoneticKey: getPhoneticKey(spellingKey) };
}

/** The longer `query` is, the more edits it may have. */
function countEdits(query: string, word: string): number {
  if (query.length < MIN_INEXACT_LENGTH) return Infinity;
  return getPrefixEditDistance(query, word, query.length < 4 ? 0 : query.length < 7 ? 1 : 2);
}

function getFuzzyCost(query: SearchWord, word: SearchWord): number {
  const distance = Math.min(
    countEdits(query.phoneticKey, word.phoneticKey),
    // A typing error can hide a pair of letters from the spelling rules.
    countEdits(query.text, word.text) + 0.25,
  );
  const lengthDifference = Math.abs(word.phoneticKey.length - query.phoneticKey.length);
  const firstLetterCost = word.text[0] === query.text[0] ? 0 : 1;
  return MATCH_COSTS.fuzzy + COST_PER_EDIT * distance + Math.min(lengthDifference, 3) / 2 + firstLetterCost;
}

/** Returns Infinity when `query` does not match `word`. */
export function getWordMatchCost(query: SearchWord, word: SearchWord): number {
  if (word.text === query.text) return MATCH_COSTS.exact;
  if (word.spellingKey === query.spellingKey) return MATCH_COSTS.sameSpelling;
  if (word.text.startsWith(query.text)) return MATCH_COSTS.prefix;
  // Repeated letters collapse, so the key of "zzz" has one letter and would match too much.
  if (query.text.length < MIN_INEXACT_LENGTH || query.spellingKey.length < 2) return Infinity;
  if (word.spellingKey.startsWith(query.spellingKey)) return MATCH_COSTS.spellingPrefix;
  if (word.text.includes(query.text)) return MATCH_COSTS.infix;
  return getFuzzyCost(query, word);
}

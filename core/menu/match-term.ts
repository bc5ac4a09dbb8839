import { getPrefixEditDistance } from './edit-distance';
import { getPhoneticKey, getSpellingKey } from './spelling';

/** A word, or a whole name without its spaces. */
export interface SearchTerm {
  text: string;
  spellingKey: string;
  phoneticKey: string;
}

/** Returns Infinity when `query` does not match `term`. A lower cost is a closer match. */
export type Matcher = (query: SearchTerm, term: SearchTerm) => number;

export const MATCH_COSTS = { exact: 0, sameSpelling: 1, prefix: 2, spellingPrefix: 4, infix: 7, fuzzy: 8 };
const COST_PER_EDIT = 4;
const MIN_INEXACT_LENGTH = 3;

export function createSearchTerm(word: string): SearchTerm {
  const spellingKey = getSpellingKey(word);
  return { text: word, spellingKey, phoneticKey: getPhoneticKey(spellingKey) };
}

export function joinSearchTerms(terms: SearchTerm[]): SearchTerm {
  return {
    text: terms.map((term) => term.text).join(''),
    spellingKey: terms.map((term) => term.spellingKey).join(''),
    phoneticKey: terms.map((term) => term.phoneticKey).join(''),
  };
}

/** Repeated letters collapse, so the key of "zzz" has one letter and would match too much. */
function allowsInexactMatch({ text, spellingKey }: SearchTerm): boolean {
  return text.length >= MIN_INEXACT_LENGTH && spellingKey.length > 1;
}

/** The longer `query` is, the more edits it may have. */
function countEdits(query: string, text: string): number {
  if (query.length < MIN_INEXACT_LENGTH) return Infinity;
  // With one edit, three letters would match the start of too many longer words.
  if (query.length === MIN_INEXACT_LENGTH && text.length > query.length)
    return text.startsWith(query) ? 0 : Infinity;
  return getPrefixEditDistance(query, text, query.length < 7 ? 1 : 2);
}

/** Matches the whole of `term` or its start, in any usual spelling. */
export const getStrictCost: Matcher = (query, term) => {
  if (term.text === query.text) return MATCH_COSTS.exact;
  const isSameSpelling = term.spellingKey === query.spellingKey;
  // Two letters are more likely the start of a word than another spelling: "gi" is Ginger before Ghee.
  if (isSameSpelling && query.text.length >= MIN_INEXACT_LENGTH) return MATCH_COSTS.sameSpelling;
  if (term.text.startsWith(query.text)) return MATCH_COSTS.prefix;
  const isSpellingPrefix = allowsInexactMatch(query) && term.spellingKey.startsWith(query.spellingKey);
  return isSameSpelling || isSpellingPrefix ? MATCH_COSTS.spellingPrefix : Infinity;
};

/** Also matches inside `term`, and across typing errors. */
export const getTolerantCost: Matcher = (query, term) => {
  const strictCost = getStrictCost(query, term);
  if (strictCost < Infinity || !allowsInexactMatch(query)) return strictCost;
  if (term.text.includes(query.text)) return MATCH_COSTS.infix;

  const distance = Math.min(
    countEdits(query.phoneticKey, term.phoneticKey),
    // A typing error can hide a pair of letters from the spelling rules.
    countEdits(query.text, term.text) + 0.25,
  );
  const lengthDifference = Math.abs(term.phoneticKey.length - query.phoneticKey.length);
  const firstLetterCost = term.text[0] === query.text[0] ? 0 : 1;
  return MATCH_COSTS.fuzzy + COST_PER_EDIT * distance + Math.min(lengthDifference, 3) / 2 + firstLetterCost;
};

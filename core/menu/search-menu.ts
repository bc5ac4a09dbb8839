import { LANGUAGES, type LocalizedName } from '@/core/locale/language';

import {
  createSearchTerm,
  getStrictCost,
  getTolerantCost,
  joinSearchTerms,
  MATCH_COSTS,
  type Matcher,
  type SearchTerm,
} from './match-term';
import { splitWords } from './spelling';

/** One occurrence of a term in an item's name. */
interface Posting {
  itemIndex: number;
  /** Ranks short names, and words near the start of a name, first. */
  positionCost: number;
}

interface IndexedTerm extends SearchTerm {
  postings: Posting[];
}

interface MenuSearchIndex<Item> {
  items: readonly Item[];
  words: IndexedTerm[];
  /** Whole names without spaces, so that "masaladosa" and "pani puri" match however the name is spaced. */
  names: IndexedTerm[];
  /** "pbm" for Paneer Butter Masala. */
  itemIndexesByInitials: Map<string, number[]>;
}

type CostByItemIndex = Map<number, number>;

const MAX_QUERY_WORDS = 8;
/** A match that costs this much more than the best one is noise. */
const MAX_COST_SPREAD = 12;

/** With it, a search compares each distinct word once, not once per item. */
export function createMenuSearchIndex<Item extends { names: LocalizedName }>(
  items: readonly Item[],
): MenuSearchIndex<Item> {
  const wordsByText = new Map<string, IndexedTerm>();
  const names: IndexedTerm[] = [];
  const itemIndexesByInitials = new Map<string, number[]>();

  items.forEach((item, itemIndex) => {
    for (const language of LANGUAGES) {
      const texts = splitWords(item.names[language] ?? '');
      if (texts.length === 0) continue;
      const lengthCost = texts.length / 4;
      const words = texts.map((text, position) => {
        const word = wordsByText.get(text) ?? { ...createSearchTerm(text), postings: [] };
        word.postings.push({ itemIndex, positionCost: lengthCost + position / 16 });
        wordsByText.set(text, word);
        return word;
      });
      names.push({ ...joinSearchTerms(words), postings: [{ itemIndex, positionCost: lengthCost }] });

      if (language === 'en' && texts.length > 1) {
        const initials = texts.map((text) => (/^\d/.test(text) ? text : text[0])).join('');
        itemIndexesByInitials.set(initials, [...(itemIndexesByInitials.get(initials) ?? []), itemIndex]);
      }
    }
  });
  return { items, words: [...wordsByText.values()], names, itemIndexesByInitials };
}

const indexesByItems = new WeakMap<readonly unknown[], MenuSearchIndex<unknown>>();

/** Builds the index on the first search of `items`, and reuses it for as long as that array is in use. */
export function getMenuSearchIndex<Item extends { names: LocalizedName }>(
  items: readonly Item[],
): MenuSearchIndex<Item> {
  const index = indexesByItems.get(items) ?? createMenuSearchIndex(items);
  indexesByItems.set(items, index);
  return index as MenuSearchIndex<Item>;
}

function keepLowerCost(costs: CostByItemIndex, itemIndex: number, cost: number): void {
  if (cost < (costs.get(itemIndex) ?? Infinity)) costs.set(itemIndex, cost);
}

/** Adds the items that have a term matching `query` to `costs`, and returns `costs`. */
function addMatches(
  costs: CostByItemIndex,
  terms: IndexedTerm[],
  query: SearchTerm,
  getCost: Matcher,
): CostByItemIndex {
  for (const term of terms) {
    const cost = getCost(query, term);
    if (cost === Infinity) continue;
    for (const { itemIndex, positionCost } of term.postings)
      keepLowerCost(costs, itemIndex, cost + positionCost);
  }
  return costs;
}

/** The items that match every one of `queryWords`, in any order. */
function matchAllWords(words: IndexedTerm[], queryWords: SearchTerm[]): CostByItemIndex {
  return queryWords
    .map((query) => addMatches(new Map(), words, query, getTolerantCost))
    .reduce((costs, wordCosts) => {
      const sums: CostByItemIndex = new Map();
      for (const [itemIndex, cost] of costs) {
        keepLowerCost(sums, itemIndex, cost + (wordCosts.get(itemIndex) ?? Infinity));
      }
      return sums;
    });
}

/** Returns the matching items, closest first. Blank `text` returns every item. */
export function searchMenu<Item>(index: MenuSearchIndex<Item>, text: string): readonly Item[] {
  if (text.trim() === '') return index.items;
  const queryWords = splitWords(text).slice(0, MAX_QUERY_WORDS).map(createSearchTerm);
  if (queryWords.length === 0) return [];
  const queryName = joinSearchTerms(queryWords);

  const costs = addMatches(matchAllWords(index.words, queryWords), index.names, queryName, getStrictCost);
  for (const itemIndex of index.itemIndexesByInitials.get(queryName.text) ?? []) {
    keepLowerCost(costs, itemIndex, MATCH_COSTS.infix);
  }
  // Comparing every whole name across typing errors is the slowest step, so it runs only when it can help.
  if (![...costs.values()].some((cost) => cost < MATCH_COSTS.infix)) {
    addMatches(costs, index.names, queryName, getTolerantCost);
  }

  const matches = [...costs].sort((first, second) => first[1] - second[1] || first[0] - second[0]);
  const maxCost = (matches[0]?.[1] ?? 0) + MAX_COST_SPREAD;
  return matches.filter(([, cost]) => cost < maxCost).map(([itemIndex]) => index.items[itemIndex] as Item);
}

import { LANGUAGES, type LocalizedName } from '@/core/locale/language';

import { createSearchWord, getWordMatchCost, MATCH_COSTS, type SearchWord } from './match-word';
import { splitWords } from './spelling';

/** One occurrence of a word in an item's name. */
interface Posting {
  itemIndex: number;
  /** Ranks short names, and words near the start of a name, first. */
  positionCost: number;
}

interface IndexedWord extends SearchWord {
  postings: Posting[];
}

export interface MenuSearchIndex<Item> {
  items: readonly Item[];
  words: IndexedWord[];
  /** "pbm" for Paneer Butter Masala. */
  itemIndexesByInitials: Map<string, number[]>;
}

type CostByItemIndex = Map<number, number>;

const MAX_QUERY_WORDS = 8;
/** A match that costs this much more than the best one is noise. */
const MAX_COST_SPREAD = 12;

/** Build it once per menu: a search then compares each distinct word once, not each item. */
export function createMenuSearchIndex<Item extends { names: LocalizedName }>(
  items: readonly Item[],
): MenuSearchIndex<Item> {
  const wordsByText = new Map<string, IndexedWord>();
  const itemIndexesByInitials = new Map<string, number[]>();

  items.forEach(({ names }, itemIndex) => {
    for (const language of LANGUAGES) {
      const texts = splitWords(names[language] ?? '');
      texts.forEach((text, position) => {
        const word = wordsByText.get(text) ?? { ...createSearchWord(text), postings: [] };
        word.postings.push({ itemIndex, positionCost: texts.length / 4 + position / 16 });
        wordsByText.set(text, word);
      });
      if (language === 'en' && texts.length > 1) {
        const initials = texts.map((text) => (/^\d/.test(text) ? text : text[0])).join('');
        itemIndexesByInitials.set(initials, [...(itemIndexesByInitials.get(initials) ?? []), itemIndex]);
      }
    }
  });
  return { items, words: [...wordsByText.values()], itemIndexesByInitials };
}

function keepLowerCost(costs: CostByItemIndex, itemIndex: number, cost: number): void {
  if (cost < (costs.get(itemIndex) ?? Infinity)) costs.set(itemIndex, cost);
}

function matchWord(words: IndexedWord[], text: string): CostByItemIndex {
  const query = createSearchWord(text);
  const costs: CostByItemIndex = new Map();
  for (const word of words) {
    const cost = getWordMatchCost(query, word);
    if (cost === Infinity) continue;
    for (const { itemIndex, positionCost } of word.postings)
      keepLowerCost(costs, itemIndex, cost + positionCost);
  }
  return costs;
}

/** The items that match every one of `texts`, in any order. */
function matchAllWords(words: IndexedWord[], texts: string[]): CostByItemIndex {
  return texts
    .map((text) => matchWord(words, text))
    .reduce((costs, wordCosts) => {
      const sums: CostByItemIndex = new Map();
      for (const [itemIndex, cost] of costs) {
        keepLowerCost(sums, itemIndex, cost + (wordCosts.get(itemIndex) ?? Infinity));
      }
      return sums;
    });
}

/** The queries that differ from `texts` by one space: "pani puri" for Panipuri, "masaladosa" for Masala Dosa. */
function listRespacedQueries(words: IndexedWord[], texts: string[]): string[][] {
  return texts.flatMap((text, index) => {
    const [before, after] = [texts.slice(0, index), texts.slice(index + 1)];
    const splitQueries = words
      .filter((word) => word.text.length > 2 && word.text !== text && text.startsWith(word.text))
      .map((word) => [...before, word.text, text.slice(word.text.length), ...after]);
    const joinedQueries = after.length > 0 ? [[...before, text + after[0], ...after.slice(1)]] : [];
    return [...splitQueries, ...joinedQueries];
  });
}

/** Returns the matching items, closest first. Blank `text` returns every item. */
export function searchMenu<Item>(index: MenuSearchIndex<Item>, text: string): readonly Item[] {
  if (text.trim() === '') return index.items;
  const texts = splitWords(text).slice(0, MAX_QUERY_WORDS);
  if (texts.length === 0) return [];

  const costs = matchAllWords(index.words, texts);
  for (const itemIndex of index.itemIndexesByInitials.get(texts.join('')) ?? []) {
    keepLowerCost(costs, itemIndex, MATCH_COSTS.infix);
  }
  if (![...costs.values()].some((cost) => cost < MATCH_COSTS.fuzzy)) {
    for (const query of listRespacedQueries(index.words, texts)) {
      for (const [itemIndex, cost] of matchAllWords(index.words, query)) {
        if (cost < MATCH_COSTS.fuzzy) keepLowerCost(costs, itemIndex, cost + MATCH_COSTS.spellingPrefix);
      }
    }
  }

  const matches = [...costs].sort((first, second) => first[1] - second[1] || first[0] - second[0]);
  const maxCost = (matches[0]?.[1] ?? 0) + MAX_COST_SPREAD;
  return matches.filter(([, cost]) => cost < maxCost).map(([itemIndex]) => index.items[itemIndex] as Item);
}

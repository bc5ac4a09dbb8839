import { translateName } from '../dictionary/translate-name';
import type { Category, MenuItem } from '../menu-tables';
import { getNameKey } from '../name-key';
import { getSpellingKey, splitWords } from '../spelling';
import { getItemKey, type ImportedItem } from './imported-menu';

export interface StoredItem {
  item: MenuItem;
  /** Undefined when the category's record is missing. */
  category: Category | undefined;
}

export function isHidden({ item, category }: StoredItem): boolean {
  return item.isArchived || Boolean(category?.isArchived);
}

type NamedItem = Pick<ImportedItem, 'categoryName' | 'name'>;

interface MatchRule {
  getKey(item: NamedItem): string;
  isSameDish?(firstName: string, secondName: string): boolean;
}

/** Strictest first: the name within its category, the name anywhere, then another spelling of a known dish. */
const MATCH_RULES: MatchRule[] = [
  { getKey: ({ categoryName, name }) => getItemKey(categoryName, name) },
  { getKey: ({ name }) => getNameKey(name) },
  {
    getKey: ({ name }) => splitWords(name).map(getSpellingKey).join(''),
    isSameDish: (firstName, secondName) => {
      const { ta } = translateName(firstName);
      return ta !== null && ta === translateName(secondName).ta;
    },
  },
];

function indexStoredItems(storedItems: Iterable<StoredItem>, rule: MatchRule): Map<string, StoredItem[]> {
  const itemsByKey = new Map<string, StoredItem[]>();
  for (const stored of storedItems) {
    const key = rule.getKey({ categoryName: stored.category?.names.en ?? null, name: stored.item.names.en });
    itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), stored]);
  }
  return itemsByKey;
}

/**
 * Finds the stored item that each imported item updates. Under one rule, an item on the menu comes before an
 * archived one. No stored item is matched twice.
 */
export function matchItems(
  importedItems: ImportedItem[],
  storedItems: StoredItem[],
): (StoredItem | undefined)[] {
  const unmatchedItems = new Set([
    ...storedItems.filter((stored) => !isHidden(stored)),
    ...storedItems.filter(isHidden),
  ]);
  const matches: (StoredItem | undefined)[] = importedItems.map(() => undefined);

  for (const rule of MATCH_RULES) {
    if (unmatchedItems.size === 0 || matches.every(Boolean)) break;
    const candidatesByKey = indexStoredItems(unmatchedItems, rule);
    importedItems.forEach((imported, index) => {
      if (matches[index]) return;
      const match = candidatesByKey
        .get(rule.getKey(imported))
        ?.find(
          (stored) =>
            unmatchedItems.has(stored) && (rule.isSameDish?.(imported.name, stored.item.names.en) ?? true),
        );
      if (match) unmatchedItems.delete(match);
      matches[index] = match;
    });
  }
  return matches;
}

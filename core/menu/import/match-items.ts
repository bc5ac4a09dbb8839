import type { Category, MenuItem } from '../menu-tables';
import { getNameKey } from '../name-key';
import { getItemKey, type ImportedItem } from './imported-menu';

export interface StoredItem {
  item: MenuItem;
  /** Undefined when the category's record is missing. */
  category: Category | undefined;
}

export function isHidden({ item, category }: StoredItem): boolean {
  return item.isArchived || Boolean(category?.isArchived);
}

/**
 * Finds the stored item that each imported item updates: the one with its name in its category, or else
 * one with its name elsewhere. An item on the menu comes before an archived one, and none is matched twice.
 */
export function matchItems(
  importedItems: ImportedItem[],
  storedItems: StoredItem[],
): (StoredItem | undefined)[] {
  const candidatesByKey = new Map<string, StoredItem[]>();
  for (const stored of [...storedItems].sort(
    (first, second) => Number(isHidden(first)) - Number(isHidden(second)),
  )) {
    const name = stored.item.names.en;
    for (const key of [getItemKey(stored.category?.names.en ?? null, name), getNameKey(name)]) {
      candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), stored]);
    }
  }

  const matchedItems = new Set<StoredItem>();
  function takeCandidate(key: string): StoredItem | undefined {
    const candidate = candidatesByKey.get(key)?.find((stored) => !matchedItems.has(stored));
    if (candidate) matchedItems.add(candidate);
    return candidate;
  }

  const categoryMatches = importedItems.map(({ categoryName, name }) =>
    takeCandidate(getItemKey(categoryName, name)),
  );
  return importedItems.map(({ name }, index) => categoryMatches[index] ?? takeCandidate(getNameKey(name)));
}

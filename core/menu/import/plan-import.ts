import type { Database } from '@/core/database/database';

import { translateName } from '../dictionary/translate-name';
import type { MenuItemInput, VariationInput } from '../item-commands';
import { listCategories, listMenuItems } from '../menu-queries';
import type { MenuItem, Variation } from '../menu-tables';
import { getNameKey } from '../name-key';
import type { ImportedItem, ImportedVariation } from './imported-menu';
import { isHidden, matchItems, type StoredItem } from './match-items';

/** Holds new items that came with no category. */
const DEFAULT_CATEGORY_NAME = 'Other';

export type ItemChange = 'price' | 'category' | 'names' | 'tax' | 'mealTimes' | 'stock' | 'restored';

export interface PlannedItem {
  /** Null when a stored item whose category is missing stays where it is. */
  categoryName: string | null;
  fields: Omit<MenuItemInput, 'categoryId'> & { variations: VariationInput[] };
  /** Undefined for a new item. */
  stored: StoredItem | undefined;
  /** Empty for a new or an unchanged item. */
  changes: ItemChange[];
}

/** Updates prices by label and appends new labels. A label that the import leaves out is kept. */
function mergeVariations(stored: Variation[], imported: ImportedVariation[]): VariationInput[] {
  const importedByKey = new Map(imported.map((variation) => [getNameKey(variation.label), variation]));
  const storedKeys = new Set(stored.map(({ names }) => getNameKey(names.en)));
  return [
    ...stored.map((variation) => ({
      ...variation,
      pricePaise: importedByKey.get(getNameKey(variation.names.en))?.pricePaise ?? variation.pricePaise,
    })),
    ...imported
      .filter(({ label }) => !storedKeys.has(getNameKey(label)))
      .map(({ label, pricePaise }) => ({ names: translateName(label), pricePaise })),
  ];
}

/** A spreadsheet cell has single spaces, so a stored name that differs only in spacing is not a change. */
function chooseName(storedName: string | null, importedName: string | undefined): string | null {
  return importedName === undefined || getNameKey(importedName) === getNameKey(storedName ?? '')
    ? storedName
    : importedName;
}

function buildFields(imported: ImportedItem, item: MenuItem | undefined): PlannedItem['fields'] {
  // The dictionary fills in new items only, so that a name that the owner changed or cleared stays that way.
  const names = item?.names ?? translateName(imported.name);
  return {
    id: item?.id,
    names: {
      en: names.en,
      ta: chooseName(names.ta, imported.tamilName),
      hi: chooseName(names.hi, imported.hindiName),
    },
    pricePaise: imported.pricePaise,
    variations:
      imported.pricePaise === null ? mergeVariations(item?.variations ?? [], imported.variations) : [],
    gstRate: imported.gstRate ?? item?.gstRate,
    hsnCode: imported.hsnCode ?? item?.hsnCode,
    mealTimes: imported.mealTimes ?? item?.mealTimes,
    isInStock: imported.isInStock ?? item?.isInStock,
  };
}

function listChanges(
  stored: StoredItem,
  categoryName: string | null,
  fields: PlannedItem['fields'],
): ItemChange[] {
  const { item, category } = stored;
  const joinPrices = ({ variations }: { variations: VariationInput[] }): string =>
    variations.map(({ pricePaise }) => pricePaise).join();
  const isChanged: Record<ItemChange, boolean> = {
    restored: isHidden(stored),
    price: fields.pricePaise !== item.pricePaise || joinPrices(fields) !== joinPrices(item),
    category: getNameKey(categoryName ?? '') !== getNameKey(category?.names.en ?? ''),
    names: fields.names.ta !== item.names.ta || fields.names.hi !== item.names.hi,
    tax: fields.gstRate !== item.gstRate || fields.hsnCode !== item.hsnCode,
    mealTimes: [...(fields.mealTimes ?? [])].sort().join() !== [...item.mealTimes].sort().join(),
    stock: fields.isInStock !== item.isInStock,
  };
  return (Object.keys(isChanged) as ItemChange[]).filter((change) => isChanged[change]);
}

/** Works out what importing `importedItems` would do, and writes nothing. */
export function planMenuImport(database: Database, importedItems: ImportedItem[]): PlannedItem[] {
  const categoriesById = new Map(listCategories(database).map((category) => [category.id, category]));
  const storedItems = listMenuItems(database).map((item) => ({
    item,
    category: categoriesById.get(item.categoryId),
  }));
  const matches = matchItems(importedItems, storedItems);

  return importedItems.map((imported, index) => {
    const stored = matches[index];
    const categoryName =
      imported.categoryName ?? (stored ? (stored.category?.names.en ?? null) : DEFAULT_CATEGORY_NAME);
    const fields = buildFields(imported, stored?.item);
    return { categoryName, fields, stored, changes: stored ? listChanges(stored, categoryName, fields) : [] };
  });
}

export function countPlannedItems(plan: PlannedItem[]): {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
} {
  const addedCount = plan.filter(({ stored }) => !stored).length;
  const updatedCount = plan.filter(({ changes }) => changes.length > 0).length;
  return { addedCount, updatedCount, unchangedCount: plan.length - addedCount - updatedCount };
}

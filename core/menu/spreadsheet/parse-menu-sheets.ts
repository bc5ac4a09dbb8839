import { MAX_NAME_LENGTH } from '@/core/input/field-schemas';
import { sumBy } from '@/core/money/arithmetic';

import { findHeader, type SheetHeader } from './menu-columns';
import { getCell, type InheritedNames, parseMenuRow } from './parse-menu-row';
import type { Sheet, SheetRow } from './sheet';
import { checkLineCount, ImportRefusal } from '../import/import-limits';
import {
  getItemKey,
  hasDuplicateLabel,
  type ImportedItem,
  type ImportedMenu,
  type LineError,
  type LineErrorCode,
} from '../import/imported-menu';

const DETAIL_FIELDS = ['tamilName', 'hindiName', 'gstRate', 'hsnCode', 'mealTimes', 'isInStock'] as const;
const MAX_ERROR_TEXT_LENGTH = 200;

/** The rows of one item's variations combine into one item. */
function mergeRows(earlier: ImportedItem, later: ImportedItem): ImportedItem | LineErrorCode {
  if (earlier.pricePaise !== null || later.pricePaise !== null) return 'duplicateItem';
  const variations = [...earlier.variations, ...later.variations];
  if (hasDuplicateLabel(variations)) return 'duplicateVariation';
  const hasConflict = DETAIL_FIELDS.some(
    (field) => field in earlier && field in later && String(earlier[field]) !== String(later[field]),
  );
  return hasConflict ? 'conflictingDetails' : { ...later, ...earlier, variations };
}

function addItem(itemsByKey: Map<string, ImportedItem>, item: ImportedItem): LineErrorCode | null {
  const key = getItemKey(item.categoryName, item.name);
  const earlier = itemsByKey.get(key);
  const mergedItem = earlier ? mergeRows(earlier, item) : item;
  if (typeof mergedItem === 'string') return mergedItem;
  itemsByKey.set(key, mergedItem);
  return null;
}

/** A row that holds only a category, or that repeats the header. */
function isHeadingRow({ cells }: SheetRow, header: SheetHeader): boolean {
  const isCategoryOnly = cells.every((cell, index) => cell === '' || index === header.columnIndexes.category);
  return isCategoryOnly || cells.join() === header.cells.join();
}

/** Returns the rows that could not be read. */
function addSheetItems(
  itemsByKey: Map<string, ImportedItem>,
  sheet: Sheet,
  header: SheetHeader,
  defaultCategoryName: string | null,
): [SheetRow, LineErrorCode][] {
  const inherited: InheritedNames = { categoryName: defaultCategoryName, itemName: null };
  const failures: [SheetRow, LineErrorCode][] = [];

  for (const row of sheet.rows.slice(header.rowIndex + 1)) {
    const [categoryName, itemName] = [
      getCell(row.cells, header, 'category'),
      getCell(row.cells, header, 'name'),
    ];
    if (categoryName && categoryName !== getCell(header.cells, header, 'category')) {
      inherited.categoryName = categoryName;
    }
    if (isHeadingRow(row, header)) continue;
    if (itemName) inherited.itemName = itemName.length <= MAX_NAME_LENGTH ? itemName : null;

    // In a CSV file, an unquoted "1,250" shifts the row's cells and would be read as the price 1.
    const hasExtraCells = sheet.name === null && row.cells.slice(header.cells.length).some(Boolean);
    const item = hasExtraCells ? 'extraCells' : parseMenuRow(row.cells, header, inherited);
    const errorCode = typeof item === 'string' ? item : addItem(itemsByKey, item);
    if (errorCode) failures.push([row, errorCode]);
  }
  return failures;
}

/** When several sheets hold items and one has no Category column, its name is their category. */
export function parseMenuSheets(sheets: Sheet[]): ImportedMenu {
  checkLineCount(sumBy(sheets, (sheet) => sheet.rows.length));
  const filledSheets = sheets.filter((sheet) => sheet.rows.length > 0);
  const headers = filledSheets.map((sheet) => findHeader(sheet.rows));
  const headerCount = headers.filter(Boolean).length;
  if (headerCount === 0) throw new ImportRefusal('missingHeader', 'no row names an item and a price column');

  const itemsByKey = new Map<string, ImportedItem>();
  const errors = filledSheets.flatMap((sheet, index) => {
    const header = headers[index];
    const isSheetCategory = headerCount > 1 && header?.columnIndexes.category === undefined;
    const failures: [SheetRow, LineErrorCode][] = header
      ? addSheetItems(itemsByKey, sheet, header, isSheetCategory ? sheet.name : null)
      : [[sheet.rows[0] as SheetRow, 'missingHeader']];

    return failures.map(([{ rowNumber, cells }, code]): LineError => {
      const text = cells.filter(Boolean).join(' · ').slice(0, MAX_ERROR_TEXT_LENGTH);
      const sheetName = filledSheets.length > 1 ? (sheet.name ?? undefined) : undefined;
      return { lineNumber: rowNumber, code, text, sheetName };
    });
  });
  return { items: [...itemsByKey.values()], errors };
}

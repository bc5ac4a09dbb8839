import { MENU_COLUMNS, type MenuColumn, type SheetHeader } from './menu-columns';
import { ERROR_CODE_BY_COLUMN, priceCellSchema, rowSchema } from './row-schema';
import type { ImportedItem, ImportedVariation, LineErrorCode } from '../import/imported-menu';

/** What a blank cell inherits from the rows above it, as a merged cell does. */
export interface InheritedNames {
  categoryName: string | null;
  itemName: string | null;
}

export function getCell(cells: string[], { columnIndexes }: SheetHeader, column: MenuColumn): string {
  return cells[columnIndexes[column] ?? -1] ?? '';
}

function parsePortionCells(cells: string[], { portionColumns }: SheetHeader): ImportedVariation[] | null {
  const variations: ImportedVariation[] = [];
  for (const { label, index } of portionColumns) {
    const { data: pricePaise } = priceCellSchema.safeParse(cells[index] ?? '');
    if (pricePaise === undefined) return null;
    if (pricePaise !== null) variations.push({ label, pricePaise });
  }
  return variations;
}

export function parseMenuRow(
  cells: string[],
  header: SheetHeader,
  inherited: InheritedNames,
): ImportedItem | LineErrorCode {
  if (/^(?:grand |sub ?)?total:?$/i.test(getCell(cells, header, 'name'))) return 'totalRow';
  const columns = Object.keys(MENU_COLUMNS) as MenuColumn[];
  const texts = Object.fromEntries(columns.map((column) => [column, getCell(cells, header, column)]));
  const { data: row, error } = rowSchema.safeParse({ ...texts, category: inherited.categoryName ?? '' });
  if (error) return ERROR_CODE_BY_COLUMN[error.issues[0]?.path[0] as MenuColumn];

  const name = row.name ?? (row.variation === null ? null : inherited.itemName);
  if (name === null) return 'missingName';
  const portions = parsePortionCells(cells, header);
  if (portions === null) return 'invalidPrice';
  if (row.price === null && portions.length === 0) return 'missingPrice';
  if (row.price !== null && portions.length > 0) return 'severalPrices';

  const variations =
    row.variation !== null && row.price !== null
      ? [{ label: row.variation, pricePaise: row.price }]
      : portions;
  const { tamilName, hindiName, gstRate, hsnCode, mealTimes, isInStock } = row;
  const details = Object.entries({ tamilName, hindiName, gstRate, hsnCode, mealTimes, isInStock });
  return {
    categoryName: row.category,
    name,
    pricePaise: variations.length > 0 ? null : row.price,
    variations,
    ...Object.fromEntries(details.filter(([, value]) => value !== null)),
  };
}

import type { Database } from '@/core/database/database';
import { Workbook } from '@/core/export/workbook';
import type { CellValue } from '@/core/export/worksheet';

import { listActiveMenu } from '../menu-queries';
import type { MenuItem } from '../menu-tables';
import { MENU_COLUMNS, type MenuColumn } from './menu-columns';

export const MENU_FILE_NAME = 'menu.xlsx';

/** One row per price. An item's details are on its first row only, so that each is edited in one cell. */
function createItemRows(
  item: MenuItem,
  categoryName: string | null,
): Partial<Record<MenuColumn, CellValue>>[] {
  const details = {
    gstRate: item.gstRate,
    hsnCode: item.hsnCode,
    tamilName: item.names.ta,
    hindiName: item.names.hi,
    mealTimes: item.mealTimes.join(', '),
    isInStock: item.isInStock ? 'yes' : 'no',
  };
  const prices =
    item.pricePaise === null
      ? item.variations.map(({ names, pricePaise }) => ({ variation: names.en, price: pricePaise }))
      : [{ price: item.pricePaise }];
  return prices.map((price, index) => ({
    category: categoryName,
    name: item.names.en,
    ...price,
    ...(index === 0 ? details : {}),
  }));
}

/** The unarchived menu as an .xlsx file, in the columns that an import reads. */
export function exportMenuWorkbook(database: Database): Promise<Uint8Array> {
  const { categories, items } = listActiveMenu(database);
  const categoryNamesById = new Map(categories.map(({ id, names }) => [id, names.en]));
  const columns = Object.keys(MENU_COLUMNS) as MenuColumn[];
  const workbook = new Workbook();
  const sheet = workbook.addSheet({ name: 'Menu', columns: Object.values(MENU_COLUMNS) });

  // An import reads a blank category as the one above it, so items without a category come first.
  const hasCategory = (item: MenuItem): boolean => categoryNamesById.has(item.categoryId);
  for (const item of [...items.filter((item) => !hasCategory(item)), ...items.filter(hasCategory)]) {
    for (const row of createItemRows(item, categoryNamesById.get(item.categoryId) ?? null)) {
      sheet.addRow(columns.map((column) => row[column] ?? null));
    }
  }
  return workbook.generateBytes();
}

import type { Column } from '@/core/export/worksheet';

import { splitWords } from '../spelling';
import type { SheetRow } from './sheet';
import { isPortionLabel } from '../text/variation-labels';

/** In the order of an export. `aliases` are other headings, as `getHeadingKey` writes them. */
export const MENU_COLUMNS = {
  category: {
    heading: 'Category',
    type: 'text',
    width: 20,
    aliases: 'categoryname|group|section|வகை|श्रेणी|कैटेगरी',
  },
  name: {
    heading: 'Item',
    type: 'text',
    width: 32,
    aliases:
      'items|itemname|name|dish|dishname|product|productname|menuitem|particulars|englishname|பெயர்|உணவு|नाम|आइटम',
  },
  variation: { heading: 'Variation', type: 'text', width: 14, aliases: 'variant|variationname|size|portion' },
  price: {
    heading: 'Price',
    type: 'amount',
    width: 12,
    aliases: 'rate|amount|mrp|sellingprice|unitprice|itemprice|விலை|दाम|कीमत|मूल्य',
  },
  gstRate: { heading: 'GST %', type: 'number', width: 8, aliases: 'gstrate|tax|taxrate' },
  hsnCode: { heading: 'HSN', type: 'text', width: 12, aliases: 'hsncode|hsnsac|sac' },
  tamilName: { heading: 'Tamil name', type: 'text', width: 32, aliases: 'tamil|nametamil|தமிழ்' },
  hindiName: { heading: 'Hindi name', type: 'text', width: 32, aliases: 'hindi|namehindi|हिंदी' },
  mealTimes: { heading: 'Meal times', type: 'text', width: 22, aliases: 'mealtime' },
  isInStock: { heading: 'In stock', type: 'text', width: 10, aliases: 'available' },
} satisfies Record<string, Column & { aliases: string }>;

export type MenuColumn = keyof typeof MENU_COLUMNS;

export interface SheetHeader {
  rowIndex: number;
  cells: string[];
  columnIndexes: Partial<Record<MenuColumn, number>>;
  /** Columns such as "Half" and "Full", which each hold one variation's price. */
  portionColumns: { label: string; index: number }[];
}

const MAX_ROWS_ABOVE_HEADER = 30;

/** Ignores letter case, punctuation and a currency: "Price (Rs.)" gives "price". */
function getHeadingKey(heading: string): string {
  return splitWords(heading)
    .join(' ')
    .replace(/ (?:in )?(?:rs|inr|rupees)$| in$/, '')
    .replace(/ /g, '');
}

function readHeader({ cells }: SheetRow, rowIndex: number): SheetHeader {
  const keys = cells.map(getHeadingKey);
  const columnIndexes: SheetHeader['columnIndexes'] = {};
  for (const [column, { heading, aliases }] of Object.entries(MENU_COLUMNS)) {
    const key = [getHeadingKey(heading), ...aliases.split('|')].find((candidate) => keys.includes(candidate));
    if (key) columnIndexes[column as MenuColumn] = keys.indexOf(key);
  }
  const portionColumns = cells
    .map((cell, index) => ({ label: cell.replace(/ (?:price|rate)\b.*$| ?\(.*$/i, ''), index }))
    .filter(({ label }) => isPortionLabel(label));
  return { rowIndex, cells, columnIndexes, portionColumns };
}

/** The first row that names an item column and a price column. Rows above it are the sheet's title. */
export function findHeader(rows: SheetRow[]): SheetHeader | undefined {
  return rows
    .slice(0, MAX_ROWS_ABOVE_HEADER + 1)
    .map(readHeader)
    .find(
      ({ columnIndexes, portionColumns }) =>
        columnIndexes.name !== undefined && (columnIndexes.price !== undefined || portionColumns.length > 0),
    );
}

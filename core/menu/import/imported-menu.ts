import type { MealTime } from '@/core/meal-times/meal-time-tables';

import { getNameKey } from '../name-key';

export interface ImportedVariation {
  label: string;
  pricePaise: number;
}

/** An item as a pasted list or a file gave it. An omitted field keeps its stored value or takes its default. */
export interface ImportedItem {
  categoryName: string | null;
  name: string;
  /** Null exactly when `variations` is not empty. */
  pricePaise: number | null;
  variations: ImportedVariation[];
  tamilName?: string;
  hindiName?: string;
  gstRate?: number;
  hsnCode?: string;
  mealTimes?: MealTime[];
  isInStock?: boolean;
}

export type LineErrorCode =
  | 'missingName'
  | 'missingPrice'
  | 'invalidPrice'
  | 'ambiguousPrice'
  | 'severalPrices'
  | 'textAfterPrice'
  | 'nameTooLong'
  | 'duplicateItem'
  | 'duplicateVariation'
  | 'conflictingDetails'
  | 'invalidGstRate'
  | 'invalidHsnCode'
  | 'invalidMealTimes'
  | 'invalidStock'
  | 'extraCells'
  | 'totalRow'
  | 'missingHeader';

export interface LineError {
  /** From 1. A spreadsheet's row number. */
  lineNumber: number;
  code: LineErrorCode;
  text: string;
  /** Set when the workbook has several sheets. */
  sheetName?: string;
}

export interface ImportedMenu {
  items: ImportedItem[];
  errors: LineError[];
}

/** Identifies an item by name within its category. */
export function getItemKey(categoryName: string | null, name: string): string {
  return `${getNameKey(categoryName ?? '')}\n${getNameKey(name)}`;
}

export function hasDuplicateLabel(variations: ImportedVariation[]): boolean {
  return new Set(variations.map(({ label }) => getNameKey(label))).size < variations.length;
}

import { normalizeText } from '../name-key';

export interface SheetRow {
  rowNumber: number;
  /** One line of trimmed text per column. An empty cell is ''. */
  cells: string[];
}

/** A CSV file, or one sheet of a workbook. It holds no blank rows. */
export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  rows: SheetRow[];
}

export function createSheet(name: string | null, rows: SheetRow[]): Sheet {
  return {
    name,
    rows: rows
      .map(({ rowNumber, cells }) => ({
        rowNumber,
        cells: cells.map(normalizeText),
      }))
      .filter(({ cells }) => cells.some(Boolean)),
  };
}

import type { Workbook } from './workbook';
import type { RowStyle } from './workbook-styles';
import type { CellValue, Column, Worksheet } from './worksheet';

export interface TotalledColumn extends Column {
  isTotalled?: boolean;
}

export function defineAmountColumn(heading: string): TotalledColumn {
  return { heading, type: 'amount', width: 16, isTotalled: true };
}

/** A sheet whose last row sums its totalled columns. The first column is text and holds that row's label. */
export class TotalledSheet {
  private readonly sheet: Worksheet;
  private readonly totals: (number | null)[];

  constructor(workbook: Workbook, name: string, columns: TotalledColumn[]) {
    this.sheet = workbook.addSheet({ name, columns });
    this.totals = columns.map((column) => (column.isTotalled ? 0 : null));
  }

  addRow(values: CellValue[], style?: RowStyle): void {
    this.sheet.addRow(values, style);
    this.totals.forEach((total, index) => {
      if (total !== null) this.totals[index] = total + Number(values[index] ?? 0);
    });
  }

  addTotalRow(): void {
    this.sheet.addRow(['Total', ...this.totals.slice(1)], 'total');
  }
}

import { concatenateBytes } from '@/core/bytes/concatenate-bytes';
import { type IsoDate, MINUTES_PER_DAY, parseIsoDate } from '@/core/time/india-time';

import type { SharedStrings } from './shared-strings';
import {
  type CellType,
  getStyleIndex,
  type RowStyle,
  SPREADSHEET_NAMESPACE,
  XML_DECLARATION,
} from './workbook-styles';

/** Null leaves the cell empty. */
export type CellValue = string | number | null;

export interface TypedCell {
  type: CellType;
  value: CellValue;
}

export interface Column {
  heading: string;
  type: CellType;
  /** In characters. */
  width: number;
}

export interface SheetOptions {
  name: string;
  columns: readonly Column[];
  /** Rows above the headings. They are frozen with them. */
  titleRows?: readonly { style: RowStyle; cells: readonly TypedCell[] }[];
}

const MAX_ROW_COUNT = 1_048_576;
const ROWS_PER_CHUNK = 256;
const HEADING_ROW_ATTRIBUTES = ' ht="34" customHeight="1"';
const SERIAL_DATE_ORIGIN = '1899-12-30';

/** 0 is "A" and 26 is "AA". */
function getColumnName(index: number): string {
  const prefix = index < 26 ? '' : getColumnName(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

/** LibreOffice shows a negative number without its sign under the conditional format of "amount". */
function getCellType(columnType: CellType, value: CellValue): CellType {
  return columnType === 'amount' && typeof value === 'number' && value < 0 ? 'plainAmount' : columnType;
}

/** Rows are encoded as they are added, so a large sheet is held as bytes, not as objects. */
export class Worksheet {
  readonly name: string;
  private readonly columns: readonly Column[];
  private readonly columnNames: string[];
  private readonly sharedStrings: SharedStrings;
  private readonly serialByDate = new Map<IsoDate, number>();
  private readonly textEncoder = new TextEncoder();
  private chunks: Uint8Array[] = [];
  private pendingXml = '';
  private rowCount = 0;

  constructor({ name, columns, titleRows = [] }: SheetOptions, sharedStrings: SharedStrings) {
    this.name = name;
    this.columns = columns;
    this.columnNames = columns.map((_, index) => getColumnName(index));
    this.sharedStrings = sharedStrings;

    const frozenRowCount = titleRows.length + 1;
    const widths = columns.map(
      ({ width }, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
    );
    this.pendingXml =
      `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">` +
      '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><sheetViews><sheetView workbookViewId="0">' +
      `<pane ySplit="${frozenRowCount}" topLeftCell="A${frozenRowCount + 1}" activePane="bottomLeft" state="frozen"/>` +
      '</sheetView></sheetViews><sheetFormatPr defaultRowHeight="18" customHeight="1"/>' +
      `<cols>${widths.join('')}</cols><sheetData>`;

    for (const { cells, style } of titleRows) {
      this.writeRow(
        cells.map((cell) => cell.value),
        cells,
        style,
      );
    }
    this.writeRow(
      columns.map((column) => column.heading),
      columns,
      'heading',
    );
  }

  /** `values[i]` has the type of column `i`. */
  addRow(values: readonly CellValue[], style: RowStyle = 'regular'): void {
    this.writeRow(values, this.columns, style);
  }

  /** Returns the sheet's XML and releases its rows. */
  takeBytes(): Uint8Array {
    this.pendingXml +=
      '</sheetData><pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/></worksheet>';
    this.encodePendingXml();
    const bytes = concatenateBytes(this.chunks);
    this.chunks = [];
    return bytes;
  }

  private writeRow(
    values: readonly CellValue[],
    types: readonly { type: CellType }[],
    style: RowStyle,
  ): void {
    if (values.length > this.columns.length) {
      throw new RangeError(`values must have at most ${this.columns.length} cells, got ${values.length}`);
    }
    if (this.rowCount === MAX_ROW_COUNT) {
      throw new RangeError(`sheet ${this.name} must have at most ${MAX_ROW_COUNT} rows`);
    }
    this.rowCount += 1;
    const rowNumber = String(this.rowCount);
    const isTextRow = style === 'heading' || style === 'label';

    let xml = `<row r="${rowNumber}"${style === 'heading' ? HEADING_ROW_ATTRIBUTES : ''}>`;
    for (let index = 0; index < values.length; index += 1) {
      const value = values[index] ?? null;
      if (value === null && style === 'regular') continue;
      const type = getCellType((types[index] as { type: CellType }).type, value);
      const content = this.createCellContent(value, isTextRow ? 'text' : type);
      xml += `<c r="${this.columnNames[index]}${rowNumber}" s="${getStyleIndex(style, type)}"${content}`;
    }
    this.pendingXml += `${xml}</row>`;
    if (this.rowCount % ROWS_PER_CHUNK === 0) this.encodePendingXml();
  }

  /** The rest of a `<c` element, after its reference and style. */
  private createCellContent(value: CellValue, type: CellType): string {
    if (value === null) return '/>';
    if (type === 'text') return ` t="s"><v>${this.sharedStrings.getIndex(String(value))}</v></c>`;
    return `><v>${this.convertToNumber(value, type)}</v></c>`;
  }

  private convertToNumber(value: string | number, type: CellType): number {
    if (type === 'date') return this.getSerialDate(String(value));
    if (typeof value !== 'number' || !Number.isFinite(value)) {
      throw new TypeError(`a cell of type ${type} must hold a finite number, got ${value}`);
    }
    if (type === 'time') return value / MINUTES_PER_DAY;
    return type === 'number' ? value : value / 100;
  }

  private getSerialDate(date: IsoDate): number {
    let serial = this.serialByDate.get(date);
    if (serial === undefined) {
      serial = parseIsoDate(date).diff(parseIsoDate(SERIAL_DATE_ORIGIN), 'day');
      if (Number.isNaN(serial)) throw new TypeError(`a date cell must hold YYYY-MM-DD, got ${date}`);
      this.serialByDate.set(date, serial);
    }
    return serial;
  }

  private encodePendingXml(): void {
    this.chunks.push(this.textEncoder.encode(this.pendingXml));
    this.pendingXml = '';
  }
}

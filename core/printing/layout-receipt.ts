import type {
  ItemColumns,
  ItemTableRow,
  PairRow,
  ReceiptDocument,
  ReceiptEmphasis,
  ReceiptRow,
  TicketItemRow,
} from '@/core/receipts/receipt-document';

import { type Cell, type CellLine, getWidthScale, sanitizePrintText } from './cell-line';
import { isPrintableAscii } from './escpos';
import { COLUMN_WIDTH_DOTS, PAPER_WIDTH_DOTS } from './paper';

export type PrintLine = CellLine | Extract<ReceiptRow, { type: 'logo' | 'qrCode' | 'ruler' }>;

const MIN_LABEL_COLUMNS = 10;
const MIN_ASCII_NAME_COLUMNS = 12;
// Tamil and Hindi names are wider, and their words cannot be split as readably.
const MIN_BITMAP_NAME_COLUMNS = 18;

function createCell(text: string, columnCount: number, align: Cell['align'] = 'left'): Cell {
  return { text: sanitizePrintText(text), columnCount, align };
}

function createLine(cells: Cell[], emphasis: ReceiptEmphasis = 'regular'): CellLine {
  return { type: 'cells', cells, emphasis };
}

/** The printer's font cannot shrink, so a word too long for double width falls back to double height. */
function fitEmphasis(text: string, emphasis: ReceiptEmphasis, availableColumns: number): ReceiptEmphasis {
  const splitsWord = text
    .split(/\s/)
    .some((word) => isPrintableAscii(word) && 2 * word.length > availableColumns);
  return emphasis === 'huge' && splitsWord ? 'large' : emphasis;
}

function layoutText(
  text: string,
  paperColumns: number,
  align?: Cell['align'],
  preferredEmphasis: ReceiptEmphasis = 'regular',
): CellLine[] {
  const emphasis = fitEmphasis(text, preferredEmphasis, paperColumns);
  const columnCount = paperColumns / getWidthScale(emphasis);
  return text
    .split('\n')
    .map((paragraph) => createLine([createCell(paragraph, columnCount, align)], emphasis));
}

function layoutPair(row: PairRow, paperColumns: number): CellLine[] {
  const { label, value, emphasis = 'regular' } = row;
  const columnCount = paperColumns / getWidthScale(emphasis);
  const valueText = sanitizePrintText(value);
  if (emphasis === 'huge' && label.length + valueText.length >= columnCount) {
    return layoutPair({ ...row, emphasis: 'large' }, paperColumns);
  }
  const valueColumns = isPrintableAscii(valueText) ? valueText.length + 1 : columnCount / 2;
  if (columnCount - valueColumns < Math.min(label.length || 1, MIN_LABEL_COLUMNS)) {
    return [
      ...layoutText(label, paperColumns, 'left', emphasis),
      ...layoutText(value, paperColumns, 'right', emphasis),
    ];
  }
  const cells = [createCell(label, columnCount - valueColumns), createCell(value, valueColumns, 'right')];
  return [createLine(cells, emphasis)];
}

function layoutDivider(paperColumns: number, isStrong = false): CellLine[] {
  return layoutText((isStrong ? '=' : '-').repeat(paperColumns), paperColumns);
}

/** When the numbers leave too little room, each name gets a line of its own above its numbers. */
function layoutItemTable({ header, items }: ItemTableRow, paperColumns: number): CellLine[] {
  const gapColumns = paperColumns > PAPER_WIDTH_DOTS[58] / COLUMN_WIDTH_DOTS ? 3 : 1;
  const numberColumns = (['quantity', 'rate', 'amount'] as const).map((key) => {
    const lengths = [header, ...items].map((item) => item[key].length);
    return { key, columnCount: gapColumns + Math.max(...lengths) };
  });
  const nameColumns = numberColumns.reduce((rest, { columnCount }) => rest - columnCount, paperColumns);
  const hasAsciiNames = items.every(({ name }) => isPrintableAscii(sanitizePrintText(name)));
  const isStacked = nameColumns < (hasAsciiNames ? MIN_ASCII_NAME_COLUMNS : MIN_BITMAP_NAME_COLUMNS);

  function layoutColumns(item: ItemColumns, emphasis?: ReceiptEmphasis): CellLine {
    const numberCells = numberColumns.map(({ key, columnCount }) =>
      createCell(item[key], columnCount, 'right'),
    );
    return createLine([createCell(item.name, nameColumns), ...numberCells], emphasis);
  }

  function layoutItem(item: ItemTableRow['items'][number]): CellLine[] {
    const detailLines = item.detail
      ? [createLine([createCell('', 2), createCell(item.detail, paperColumns - 2)])]
      : [];
    if (!isStacked) return [layoutColumns(item), ...detailLines];
    const priceCells = [
      createCell('', 2),
      createCell(`${item.quantity} x ${item.rate}`, paperColumns - 3 - item.amount.length),
    ];
    const priceLine = createLine([...priceCells, createCell(item.amount, item.amount.length + 1, 'right')]);
    return [...layoutText(item.name, paperColumns), priceLine, ...detailLines];
  }

  const headerLines = isStacked
    ? layoutPair({ type: 'pair', label: header.name, value: header.amount, emphasis: 'bold' }, paperColumns)
    : [layoutColumns(header, 'bold')];
  return [...headerLines, ...layoutDivider(paperColumns), ...items.flatMap(layoutItem)];
}

function layoutTicketItem({ quantity, name, details }: TicketItemRow, paperColumns: number): CellLine[] {
  const indentColumns = 2 * (quantity.length + 1);
  const emphasis = fitEmphasis(name, 'huge', paperColumns - indentColumns);
  const scale = getWidthScale(emphasis);
  const cells = [
    createCell(quantity, indentColumns / scale),
    createCell(name, (paperColumns - indentColumns) / scale),
  ];
  return [
    createLine(cells, emphasis),
    ...details.map((detail) =>
      createLine([createCell('', indentColumns), createCell(detail, paperColumns - indentColumns)], 'large'),
    ),
  ];
}

function layoutRow(row: ReceiptRow, paperColumns: number): PrintLine[] {
  switch (row.type) {
    case 'text':
      return layoutText(row.text, paperColumns, row.align, row.emphasis);
    case 'pair':
      return layoutPair(row, paperColumns);
    case 'itemTable':
      return layoutItemTable(row, paperColumns);
    case 'ticketItem':
      return layoutTicketItem(row, paperColumns);
    case 'divider':
      return layoutDivider(paperColumns, row.isStrong);
    case 'signature':
      return layoutText(`\n${row.label}`, paperColumns, 'right');
    case 'qrCode':
      return [row, ...layoutText(row.caption, paperColumns, 'center')];
    case 'ruler':
      return [row, ...layoutText('1234567890'.repeat(5).slice(0, paperColumns), paperColumns)];
    case 'logo':
      return [row];
  }
}

export function layoutReceipt(document: ReceiptDocument, widthDots: number): PrintLine[] {
  return document.rows.flatMap((row) => layoutRow(row, widthDots / COLUMN_WIDTH_DOTS));
}

/**
 * What a cell's value means:
 * - text: a string, never a formula.
 * - number: shown as given.
 * - amount: integer paise, stored as rupees. plainAmount is the same without digit grouping.
 * - date: an `IsoDate`. time: minutes after midnight.
 */
const CELL_TYPES = ['text', 'number', 'amount', 'plainAmount', 'date', 'time'] as const;
export type CellType = (typeof CELL_TYPES)[number];

/** The cells of a heading row or a label row are text, aligned as their type is. */
const ROW_STYLES = ['regular', 'heading', 'label', 'title', 'total', 'excluded'] as const;
export type RowStyle = (typeof ROW_STYLES)[number];

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

// Ids below 164 are built into ECMA-376. 49 keeps a cell text even after the user edits it.
const DATE_FORMAT_ID = 164;
const AMOUNT_FORMAT_ID = 165;
const NUMBER_FORMAT_IDS: Record<CellType, number> = {
  text: 49,
  number: 0,
  amount: AMOUNT_FORMAT_ID,
  plainAmount: 2,
  date: DATE_FORMAT_ID,
  time: 18,
};

// A spreadsheet groups digits by its own locale, so crores and lakhs get literal commas.
const AMOUNT_FORMAT = '[&gt;=10000000]##\\,##\\,##\\,##0.00;[&gt;=100000]##\\,##\\,##0.00;#,##0.00';

const STYLE_ATTRIBUTES: Record<RowStyle, string> = {
  regular: 'fontId="0" fillId="0" borderId="0"',
  heading: 'fontId="1" fillId="2" borderId="0"',
  label: 'fontId="0" fillId="3" borderId="0"',
  title: 'fontId="2" fillId="0" borderId="0"',
  total: 'fontId="2" fillId="3" borderId="1"',
  excluded: 'fontId="3" fillId="0" borderId="0"',
};

function createFont(rgb: string, isBold: boolean): string {
  return `<font>${isBold ? '<b/>' : ''}<sz val="11"/><color rgb="FF${rgb}"/><name val="Calibri"/></font>`;
}

function createSolidFill(rgb: string): string {
  return `<fill><patternFill patternType="solid"><fgColor rgb="FF${rgb}"/></patternFill></fill>`;
}

function createCellFormat(style: RowStyle, type: CellType): string {
  const isLeftAligned = type === 'text' || type === 'date' || type === 'time';
  const horizontal = isLeftAligned ? 'horizontal="left" indent="1"' : 'horizontal="right"';
  const wrapping = style === 'heading' ? ' wrapText="1"' : '';
  return (
    `<xf numFmtId="${NUMBER_FORMAT_IDS[type]}" ${STYLE_ATTRIBUTES[style]} xfId="0" applyNumberFormat="1" ` +
    `applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">` +
    `<alignment ${horizontal} vertical="center"${wrapping}/></xf>`
  );
}

/** The index into `cellXfs`. Index 0 is the format of unwritten cells. */
export function getStyleIndex(style: RowStyle, type: CellType): number {
  return 1 + ROW_STYLES.indexOf(style) * CELL_TYPES.length + CELL_TYPES.indexOf(type);
}

export function createStylesXml(): string {
  const defaultFormat = `<xf numFmtId="0" ${STYLE_ATTRIBUTES.regular}/>`;
  const formats = ROW_STYLES.flatMap((style) => CELL_TYPES.map((type) => createCellFormat(style, type)));
  return [
    `${XML_DECLARATION}<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">`,
    `<numFmts count="2"><numFmt numFmtId="${DATE_FORMAT_ID}" formatCode="dd-mmm-yy"/>`,
    `<numFmt numFmtId="${AMOUNT_FORMAT_ID}" formatCode="${AMOUNT_FORMAT}"/></numFmts>`,
    '<fonts count="4">',
    createFont('000000', false),
    createFont('FFFFFF', true),
    createFont('000000', true),
    createFont('9C2B23', false),
    // Excel reserves the first two fills.
    '</fonts><fills count="4"><fill><patternFill patternType="none"/></fill>',
    '<fill><patternFill patternType="gray125"/></fill>',
    createSolidFill('17543A'),
    createSolidFill('DCEBE1'),
    '</fills><borders count="2"><border/><border><left/><right/><top style="thin"/><bottom/></border></borders>',
    `<cellStyleXfs count="1">${defaultFormat}</cellStyleXfs>`,
    `<cellXfs count="${formats.length + 1}">${defaultFormat}${formats.join('')}</cellXfs>`,
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>',
  ].join('');
}

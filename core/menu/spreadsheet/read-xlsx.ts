import { XMLParser } from 'fast-xml-parser';

import { yieldToEventLoop } from '@/core/time/yield-to-event-loop';

import { openZip, type ReadZipText } from './open-zip';
import { createSheet, type Sheet, type SheetRow } from './sheet';
import { ImportRefusal } from '../import/import-limits';

/** Child elements are arrays under their tag name. Attributes are under "@" and text is under "#text". */
type XmlElement = { '@'?: Record<string, string>; '#text'?: string };

/** Several times the tags of a full-size import. The parsed tree of a larger part would not fit in a phone's memory. */
const MAX_TAG_COUNT = 2_000_000;
const MAX_COLUMN_COUNT = 100;
const EXCEL_SIGNIFICANT_DIGITS = 15;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributesGroupName: '@',
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  alwaysCreateTextNode: true,
  // Also decodes numeric character references, which some writers use for Tamil and Hindi.
  htmlEntities: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** The descendants of `element` along `tagNames`. */
function selectElements(element: XmlElement | undefined, ...tagNames: string[]): XmlElement[] {
  return tagNames.reduce(
    (parents, tagName) =>
      parents.flatMap((parent) => (parent as Record<string, XmlElement[]>)[tagName] ?? []),
    element ? [element] : [],
  );
}

async function readXml(readText: ReadZipText, path: string): Promise<XmlElement | undefined> {
  const xml = await readText(path);
  if (xml === undefined) return undefined;
  if (xml.split('<', MAX_TAG_COUNT + 1).length > MAX_TAG_COUNT) {
    throw new ImportRefusal('tooManyLines', `${path} must have at most ${MAX_TAG_COUNT} tags`);
  }
  await yieldToEventLoop();
  return xmlParser.parse(xml) as XmlElement;
}

/** Joins a string's runs of rich text, and decodes ECMA-376's _xHHHH_ escapes. */
function getStringText(element: XmlElement | undefined): string {
  return [...selectElements(element, 't'), ...selectElements(element, 'r', 't')]
    .map((run) => run['#text'] ?? '')
    .join('')
    .replace(/_x([0-9a-f]{4})_/gi, (_escape, code: string) => String.fromCharCode(parseInt(code, 16)));
}

function getCellText(cell: XmlElement, sharedStrings: string[]): string {
  const type = cell['@']?.t ?? 'n';
  if (type === 'inlineStr') return getStringText(selectElements(cell, 'is')[0]);
  const value = selectElements(cell, 'v')[0]?.['#text'] ?? '';
  if (value === '') return '';
  if (type === 's') return sharedStrings[Number(value)] ?? '';
  if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
  // A cell that shows 40.1 can be stored as 40.099999999999994.
  return type === 'n' ? String(Number(Number(value).toPrecision(EXCEL_SIGNIFICANT_DIGITS))) : value;
}

/** "A7" is 0 and "AA7" is 26. */
function getColumnIndex(cellReference: string): number {
  const letters = [...cellReference.replace(/\d/g, '')];
  return letters.reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

/** A row or a cell without a reference follows the previous one. */
function readRows(worksheet: XmlElement | undefined, sharedStrings: string[]): SheetRow[] {
  let rowNumber = 0;
  return selectElements(worksheet, 'worksheet', 'sheetData', 'row').map((row) => {
    rowNumber = Number(row['@']?.r ?? rowNumber + 1);
    const cells: string[] = [];
    for (const cell of selectElements(row, 'c')) {
      const columnIndex = cell['@']?.r ? getColumnIndex(cell['@'].r) : cells.length;
      if (columnIndex < MAX_COLUMN_COUNT) cells[columnIndex] = getCellText(cell, sharedStrings);
    }
    return { rowNumber, cells: Array.from(cells, (cell) => cell ?? '') };
  });
}

async function readVisibleSheets(readText: ReadZipText): Promise<Sheet[]> {
  const workbook = await readXml(readText, 'xl/workbook.xml');
  if (!workbook) throw new Error('the archive has no xl/workbook.xml');
  const relationships = selectElements(
    await readXml(readText, 'xl/_rels/workbook.xml.rels'),
    'Relationships',
    'Relationship',
  ).map((relationship) => relationship['@'] ?? {});

  async function readPart(
    isPart: (attributes: Record<string, string>) => unknown,
  ): Promise<XmlElement | undefined> {
    const target = relationships.find(isPart)?.Target;
    if (target === undefined) return undefined;
    return readXml(readText, target.startsWith('/') ? target.slice(1) : `xl/${target}`);
  }

  const stringTable = await readPart(({ Type }) => Type?.endsWith('/sharedStrings'));
  const sharedStrings = selectElements(stringTable, 'sst', 'si').map(getStringText);
  const sheets: Sheet[] = [];
  for (const element of selectElements(workbook, 'workbook', 'sheets', 'sheet')) {
    const { name = '', id, state = 'visible' } = element['@'] ?? {};
    if (state !== 'visible') continue;
    sheets.push(createSheet(name, readRows(await readPart(({ Id }) => Id === id), sharedStrings)));
  }
  return sheets;
}

export async function readXlsxSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readVisibleSheets(await openZip(bytes));
  } catch (error) {
    if (error instanceof ImportRefusal) throw error;
    throw new ImportRefusal('unreadableFile', `bytes must be an .xlsx workbook: ${String(error)}`);
  }
}

import { MAX_NAME_LENGTH } from '@/core/input/field-schemas';

import {
  getItemKey,
  hasDuplicateLabel,
  type ImportedItem,
  type ImportedMenu,
  type LineErrorCode,
} from './import/imported-menu';
import { cleanLine, removeBareNumbering, trimPunctuation } from './text/clean-line';
import { hasMarkedHeadings, isHeading, type SourceLine } from './text/detect-heading';
import { type LineItem, parseItemLine } from './text/parse-item-line';
import { isPortionLabel, splitLabelList } from './text/variation-labels';

/** Every non-blank line is in exactly one of `errors` and the three lists of line numbers. */
interface ParsedMenuText extends ImportedMenu {
  itemLineNumbers: number[];
  headingLineNumbers: number[];
  /** Lines with no letter or digit, such as "-----". */
  ruleLineNumbers: number[];
}

/** Bounds the time that the patterns spend on one line. */
const MAX_LINE_LENGTH = 400;

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

function readSourceLines(text: string): { lines: SourceLine[]; ruleLineNumbers: number[] } {
  const sourceTexts = splitLines(text).map((line) => line.trim());
  const cleanLines = removeBareNumbering(
    sourceTexts.map((line) => cleanLine(line.slice(0, MAX_LINE_LENGTH))),
  );
  const lines: SourceLine[] = [];
  const ruleLineNumbers: number[] = [];

  cleanLines.forEach((line, index) => {
    const [lineNumber, sourceText] = [index + 1, sourceTexts[index] as string];
    if (/[\p{L}\p{N}]/u.test(sourceText)) {
      const hasPrice = parseItemLine(line.text, []) !== null;
      const startsParagraph = lines.at(-1)?.lineNumber !== index;
      lines.push({ ...line, lineNumber, sourceText, hasPrice, startsParagraph });
    } else if (sourceText !== '') {
      ruleLineNumbers.push(lineNumber);
    }
  });
  return { lines, ruleLineNumbers };
}

/** Reads an item whose name is on `lines[index]` and whose portions follow, one a line: "Half 120". */
function parsePortionLines(lines: SourceLine[], index: number): LineItem | null {
  const variations: LineItem['variations'] = [];
  for (let line = lines[index + 1]; line?.hasPrice; line = lines[index + 1 + variations.length]) {
    const item = parseItemLine(line.text, []);
    if (typeof item === 'string' || item?.pricePaise == null || !isPortionLabel(item.name)) break;
    variations.push({ label: item.name, pricePaise: item.pricePaise });
  }
  const name = trimPunctuation(lines[index]?.text ?? '');
  return variations.length > 0 ? { name, pricePaise: null, variations } : null;
}

function validateItem(item: ImportedItem, itemKeys: Set<string>): LineErrorCode | null {
  const names = [item.name, ...item.variations.map(({ label }) => label)];
  if (!/\p{L}/u.test(item.name) || isPortionLabel(item.name)) return 'missingName';
  if (names.some((name) => name.length > MAX_NAME_LENGTH)) return 'nameTooLong';
  if (hasDuplicateLabel(item.variations)) return 'duplicateVariation';
  return itemKeys.has(getItemKey(item.categoryName, item.name)) ? 'duplicateItem' : null;
}

/** Reads a price list as people type it in WhatsApp. A line that is unclear becomes an error. Never throws. */
export function parseMenuText(text: string): ParsedMenuText {
  const { lines, ruleLineNumbers } = readSourceLines(text);
  const result: ParsedMenuText = {
    items: [],
    errors: [],
    itemLineNumbers: [],
    headingLineNumbers: [],
    ruleLineNumbers,
  };
  const areHeadingsMarked = hasMarkedHeadings(lines);
  const itemKeys = new Set<string>();
  let heading: { name: string | null; labels: string[] } = { name: null, labels: [] };

  function addError({ lineNumber, sourceText }: SourceLine, code: LineErrorCode): void {
    result.errors.push({ lineNumber, code, text: sourceText.slice(0, MAX_LINE_LENGTH) });
  }

  function addItem(itemLines: SourceLine[], lineItem: LineItem): void {
    const item = { categoryName: heading.name, ...lineItem };
    const errorCode = validateItem(item, itemKeys);
    if (errorCode) return itemLines.forEach((line) => addError(line, errorCode));
    itemKeys.add(getItemKey(item.categoryName, item.name));
    result.items.push(item);
    itemLines.forEach(({ lineNumber }) => result.itemLineNumbers.push(lineNumber));
  }

  function addHeading(line: SourceLine): void {
    const { name, labels } = splitLabelList(trimPunctuation(line.text));
    if (name.length > MAX_NAME_LENGTH) return addError(line, 'nameTooLong');
    heading = { name: name || heading.name, labels };
    result.headingLineNumbers.push(line.lineNumber);
  }

  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index] as SourceLine;
    const item =
      line.sourceText.length > MAX_LINE_LENGTH ? 'nameTooLong' : parseItemLine(line.text, heading.labels);
    const portionItem = item === null || item === 'ambiguousPrice' ? parsePortionLines(lines, index) : null;

    if (portionItem) {
      addItem(lines.slice(index, index + 1 + portionItem.variations.length), portionItem);
      index += portionItem.variations.length;
    } else if (typeof item === 'string') {
      addError(line, item);
    } else if (item) {
      addItem([line], item);
    } else if (isHeading(line, lines[index + 1], { hasCategory: heading.name !== null, areHeadingsMarked })) {
      addHeading(line);
    } else {
      addError(line, 'missingPrice');
    }
  }
  return result;
}

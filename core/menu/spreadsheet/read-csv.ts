import Papa from 'papaparse';

import { findHeader } from './menu-columns';
import { createSheet, type Sheet } from './sheet';
import { ImportRefusal } from '../import/import-limits';

const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_ROW_COUNT = 100;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportRefusal('notUtf8', `bytes must be UTF-8: ${String(error)}`);
  }
}

function createCsvSheet(rows: string[][]): Sheet {
  return createSheet(
    null,
    rows.map((cells, index) => ({ rowNumber: index + 1, cells })),
  );
}

export function readCsvSheet(bytes: Uint8Array): Sheet {
  // Papa Parse takes one kind of line ending per file.
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  // Its own delimiter detection counts cells per row, which a title above the header defeats.
  const delimiter = DELIMITERS.find((candidate) => {
    const { data } = Papa.parse<string[]>(text, { delimiter: candidate, preview: PREVIEW_ROW_COUNT });
    return findHeader(createCsvSheet(data).rows);
  });
  if (!delimiter) throw new ImportRefusal('missingHeader', 'no delimiter gives an item and a price column');

  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  // After a stray quote, the following rows are read as part of one cell.
  if (error) throw new ImportRefusal('unbalancedQuotes', error.message, (error.row ?? 0) + 1);
  return createCsvSheet(data);
}

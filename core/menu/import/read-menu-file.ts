import { XLSX_MIME_TYPE } from '@/core/export/workbook';
import type { PickedFile } from '@/core/platform/file-picker';

import { ImportRefusal, MAX_FILE_BYTES } from './import-limits';
import type { ImportedMenu } from './imported-menu';
import { hasZipSignature } from '../spreadsheet/open-zip';
import { parseMenuSheets } from '../spreadsheet/parse-menu-sheets';
import { readCsvSheet } from '../spreadsheet/read-csv';
import { readXlsxSheets } from '../spreadsheet/read-xlsx';

/** Android's file providers give a CSV file any of these types. */
export const MENU_FILE_MIME_TYPES = [
  XLSX_MIME_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

/** Reads a CSV or .xlsx file. Rejects with an ImportRefusal when the file as a whole cannot be read. */
export async function readMenuFile(file: PickedFile): Promise<ImportedMenu> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new ImportRefusal(
      'fileTooLarge',
      `sizeBytes must be at most ${MAX_FILE_BYTES}, got ${file.sizeBytes}`,
    );
  }
  const bytes = await file.readBytes();
  if (hasZipSignature(bytes)) return parseMenuSheets(await readXlsxSheets(bytes));
  if (/\.xlsx?$/i.test(file.name)) {
    throw new ImportRefusal(
      'unreadableFile',
      `${file.name} is not a zip archive: it is .xls, encrypted or damaged`,
    );
  }
  return parseMenuSheets([readCsvSheet(bytes)]);
}

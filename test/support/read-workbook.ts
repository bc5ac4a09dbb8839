import ExcelJS from 'exceljs';

export async function loadWorkbook(bytes: Uint8Array) {
  return new ExcelJS.Workbook().xlsx.load(bytes.slice().buffer);
}

/** Every cell by sheet name, as exceljs reads it. An empty cell is null. */
export async function readWorkbookCells(bytes: Uint8Array): Promise<Record<string, unknown[][]>> {
  const { worksheets } = await loadWorkbook(bytes);
  return Object.fromEntries(
    worksheets.map((sheet) => [
      sheet.name,
      (sheet.getRows(1, sheet.rowCount) ?? []).map((row) =>
        sheet.columns.map((_, index) => row.getCell(index + 1).value),
      ),
    ]),
  );
}

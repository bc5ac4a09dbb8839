import type { ExportedFile } from '@/core/export/export-file';
import { exportGstReturn } from '@/core/reports/gst-return/export-gst-return';
import { exportSales } from '@/core/reports/sales-export/export-sales';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import type { DateRange } from '@/core/time/india-time';

import { createOutletContext } from './billing-factories';
import { readWorkbookCells } from './read-workbook';
import type { TestContext } from './test-context';

export const OCTOBER = { startDate: '2026-10-01', endDate: '2026-10-31' };

export async function ignoreProgress() {}

/** An outlet whose history is complete, so that it can export. */
export function createReportContext(outletFields = {}, contextOptions = {}): TestContext {
  const context = createOutletContext(outletFields, contextOptions);
  updateSyncProgress(context.database, { restoreStage: 'complete' });
  return context;
}

export function readExportedBytes({ services }: TestContext, file: ExportedFile) {
  return services.exportFiles.readFile(file.uri);
}

export async function readSalesExport(context: TestContext, range: DateRange = OCTOBER) {
  return readWorkbookCells(readExportedBytes(context, await exportSales(context, range, ignoreProgress)));
}

export async function readGstReturn(context: TestContext, range: DateRange = OCTOBER) {
  return readWorkbookCells(readExportedBytes(context, await exportGstReturn(context, range, ignoreProgress)));
}

/** The rows below the headings, as objects keyed by heading. */
export function convertToRecords(rows: unknown[][] = [], headingRowNumber = 1) {
  const headings = rows[headingRowNumber - 1] as string[];
  return rows
    .slice(headingRowNumber)
    .map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]])));
}

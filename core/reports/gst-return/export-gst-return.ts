import type { BillDetail } from '@/core/billing/bill-queries';
import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import type { ExportedFile } from '@/core/export/export-file';
import { scaleProgress } from '@/core/export/export-progress';
import { exportWorkbook, exportWorkbookArchive, type WorkbookJob } from '@/core/export/export-workbooks';
import { Workbook } from '@/core/export/workbook';
import type { ProgressCallback } from '@/core/export/zip-stream';
import { assertHistoryComplete } from '@/core/sync/sync-progress';
import type { DateRange } from '@/core/time/india-time';

import { formatRangeName } from '../export-labels';
import { type ExportErrorCode, visitBills } from '../export-source';
import { CompositionReturn } from './composition-return';
import type { GstReturn } from './gst-return';
import { Gstr1Return } from './gstr1-return';

// The part of the progress that reading takes. The rest is compression.
const READING_SHARE = 0.95;

/**
 * The return for the invoice dates of `range`. A bill belongs to the GSTIN and scheme printed on it, so a
 * period in which either changed gives a zip file of one workbook for each. A bill without a GSTIN is in none.
 */
export async function exportGstReturn(
  { database, services }: AccountContext,
  range: DateRange,
  onProgress: ProgressCallback,
): Promise<ExportedFile> {
  assertHistoryComplete(database);
  const rangeName = formatRangeName(range);
  const returnsByRegistration = new Map<string, { gstin: string; gstReturn: GstReturn }>();

  function addBill(detail: BillDetail): void {
    const { gstin, gstScheme } = detail.bill.outlet;
    if (gstin === null) return;
    const key = `${gstin}:${gstScheme}`;
    const entry = returnsByRegistration.get(key) ?? {
      gstin,
      gstReturn: gstScheme === 'regular' ? new Gstr1Return() : new CompositionReturn(),
    };
    returnsByRegistration.set(key, entry);
    entry.gstReturn.addBill(detail);
  }

  await visitBills(database, 'invoiceDate', range, addBill, scaleProgress(onProgress, 0, READING_SHARE));

  const jobs = [...returnsByRegistration.values()].map(({ gstin, gstReturn }): WorkbookJob => {
    const workbook = new Workbook();
    gstReturn.writeSheets(workbook);
    return {
      name: `${gstReturn.formName}_${gstin}_${rangeName}`,
      weight: 1,
      generateBytes: (onJobProgress) => workbook.generateBytes(onJobProgress),
    };
  });
  const [firstJob] = jobs;
  if (!firstJob) {
    throw new CommandError<ExportErrorCode>('noGstBills', `range ${rangeName} has no bills with a GSTIN`);
  }
  const onWriteProgress = scaleProgress(onProgress, READING_SHARE, 1);
  return jobs.length === 1
    ? exportWorkbook(services, firstJob, onWriteProgress)
    : exportWorkbookArchive(services, `GST_${rangeName}`, jobs, onWriteProgress);
}

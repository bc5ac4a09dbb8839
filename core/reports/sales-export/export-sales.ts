import type { BillDetail } from '@/core/billing/bill-queries';
import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import type { Database } from '@/core/database/database';
import type { ExportedFile } from '@/core/export/export-file';
import { scaleProgress } from '@/core/export/export-progress';
import { exportWorkbook, exportWorkbookArchive, type WorkbookJob } from '@/core/export/export-workbooks';
import { TotalledSheet } from '@/core/export/totalled-sheet';
import { Workbook } from '@/core/export/workbook';
import type { ProgressCallback } from '@/core/export/zip-stream';
import { sumBy } from '@/core/money/arithmetic';
import { assertHistoryComplete } from '@/core/sync/sync-progress';
import { splitByMonth } from '@/core/time/date-ranges';
import type { DateRange } from '@/core/time/india-time';

import { formatRangeName } from '../export-labels';
import { countBillsByDate, type ExportErrorCode, visitBills } from '../export-source';
import { BILL_COLUMNS, createBillRow, createItemRow, ITEM_COLUMNS } from './bill-rows';
import { TaxSummary } from './tax-summary';

const MAX_BILLS_PER_WORKBOOK = 25_000;

// The part of a workbook's progress that reading takes. The rest is compression.
const READING_SHARE = 0.6;

async function generateSalesWorkbook(
  database: Database,
  range: DateRange,
  onProgress: ProgressCallback,
): Promise<Uint8Array> {
  const workbook = new Workbook();
  const billSheet = new TotalledSheet(workbook, 'Bills', BILL_COLUMNS);
  const itemSheet = new TotalledSheet(workbook, 'Items', ITEM_COLUMNS);
  const taxSummary = new TaxSummary();

  function addBill(detail: BillDetail): void {
    const { bill, cancellation } = detail;
    billSheet.addRow(createBillRow(detail), cancellation ? 'excluded' : 'regular');
    if (cancellation) return;
    for (const line of bill.lines) itemSheet.addRow(createItemRow(bill, line));
    taxSummary.addPaidBill(bill);
  }

  await visitBills(database, 'businessDate', range, addBill, scaleProgress(onProgress, 0, READING_SHARE));
  billSheet.addTotalRow();
  itemSheet.addTotalRow();
  taxSummary.writeSheet(workbook);
  return workbook.generateBytes(scaleProgress(onProgress, READING_SHARE, 1));
}

function createSalesJob(database: Database, range: DateRange): WorkbookJob {
  return {
    name: `Sales_${formatRangeName(range)}`,
    weight: sumBy(countBillsByDate(database, 'businessDate', range), (day) => day.billCount),
    generateBytes: (onProgress) => generateSalesWorkbook(database, range, onProgress),
  };
}

/** One workbook for the business dates of `range`, or past `maxBillCount` bills a zip file of one per month. */
export async function exportSales(
  { database, services }: AccountContext,
  range: DateRange,
  onProgress: ProgressCallback,
  maxBillCount = MAX_BILLS_PER_WORKBOOK,
): Promise<ExportedFile> {
  assertHistoryComplete(database);
  const job = createSalesJob(database, range);
  if (job.weight === 0) {
    throw new CommandError<ExportErrorCode>('noBills', `range ${formatRangeName(range)} has no bills`);
  }
  if (job.weight <= maxBillCount) return exportWorkbook(services, job, onProgress);

  const monthJobs = splitByMonth(range)
    .map((month) => createSalesJob(database, month))
    .filter(({ weight }) => weight > 0);
  return exportWorkbookArchive(services, job.name, monthJobs, onProgress);
}

import type { BillDetail } from '@/core/billing/bill-queries';
import type { Workbook } from '@/core/export/workbook';

/** Collects the bills that one GSTIN issued under one scheme. */
export interface GstReturn {
  /** The start of the file's name. */
  readonly formName: string;
  addBill(detail: BillDetail): void;
  writeSheets(workbook: Workbook): void;
}

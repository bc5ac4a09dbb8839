import { findBillDetail } from '@/core/billing/bill-queries';
import type { Database } from '@/core/database/database';
import { getOutlet } from '@/core/outlet/outlet';
import { createBillReceipt, createEstimateReceipt } from '@/core/receipts/bill-receipt';
import { createKotReceipt } from '@/core/receipts/kot-receipt';
import type { ReceiptDocument } from '@/core/receipts/receipt-document';
import { createTestPage } from '@/core/receipts/test-page';

import type { PrintJob } from './print-tables';

/** A bill is read when it prints, so one that was cancelled while it waited prints as cancelled. */
export function createJobDocument(database: Database, { content, createdAt }: PrintJob): ReceiptDocument {
  switch (content.kind) {
    case 'bill': {
      const detail = findBillDetail(database, content.billId);
      if (!detail) throw new Error(`bills has no record with id ${content.billId}`);
      return createBillReceipt(detail, content);
    }
    case 'estimate':
      return createEstimateReceipt(content.draft, createdAt);
    case 'kot':
      return createKotReceipt(content.ticket, getOutlet(database).printLanguage, content);
    case 'testPage':
      return createTestPage(getOutlet(database), createdAt);
    case 'document':
      return content.document;
  }
}

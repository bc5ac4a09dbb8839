import type { BillDraft } from '@/core/billing/bill-draft';
import { type BillDetail, getCurrentPayments } from '@/core/billing/bill-queries';
import { getTranslator } from '@/locales';

import {
  createCustomerRows,
  createItemTable,
  createPaymentRows,
  createStatutoryRows,
  createTotalRows,
  createUpiQrCodeRow,
} from './bill-sections';
import type { ReceiptDocument } from './receipt-document';
import {
  createCenteredRow,
  createDocument,
  createDuplicateRow,
  createOutletRows,
  createPairRow,
  DIVIDER,
  formatReceiptTime,
  getDestinationLabels,
  type OptionalRow,
} from './receipt-rows';

function createBodyRows(draft: BillDraft, timeMs: number): OptionalRow[] {
  const t = getTranslator(draft.outlet.printLanguage, 'receipt');
  const { destination, seats, token } = getDestinationLabels(draft, draft.outlet.printLanguage);
  return [
    createPairRow(t('date'), formatReceiptTime(timeMs)),
    token === null ? createPairRow(destination, seats ?? '') : createPairRow(destination, token, 'huge'),
    ...createCustomerRows(draft),
    DIVIDER,
    createItemTable(draft),
    ...createTotalRows(draft),
  ];
}

export function createBillReceipt(detail: BillDetail, { isDuplicate = false } = {}): ReceiptDocument {
  const { bill, cancellation } = detail;
  const { printLanguage, gstScheme, receiptFooter } = bill.outlet;
  const t = getTranslator(printLanguage, 'receipt');
  // A QR code for the part paid by cash or card would invite a second payment.
  const upiPaise = getCurrentPayments(detail).find(({ mode }) => mode === 'upi')?.amountPaise ?? 0;
  return createDocument(printLanguage, [
    ...createOutletRows(bill.outlet),
    DIVIDER,
    createCenteredRow(t(bill.taxMode === 'none' ? 'billOfSupply' : 'taxInvoice'), 'bold'),
    gstScheme === 'composition' && createCenteredRow(t('compositionNotice')),
    isDuplicate && createDuplicateRow(printLanguage),
    cancellation && createCenteredRow(t('cancelled'), 'huge'),
    cancellation && createCenteredRow(formatReceiptTime(cancellation.cancelledAt)),
    cancellation && createCenteredRow(`${t('reason')}: ${cancellation.reason}`),
    DIVIDER,
    createPairRow(t('billNumber'), bill.billNumber),
    ...createBodyRows(bill, bill.createdAt),
    ...createPaymentRows(detail),
    cancellation === null && createUpiQrCodeRow(bill, upiPaise, bill.billNumber),
    ...createStatutoryRows(bill),
    cancellation === null && DIVIDER,
    cancellation === null && createCenteredRow(receiptFooter ?? t('thankYou')),
  ]);
}

export function createEstimateReceipt(draft: BillDraft, createdAt: number): ReceiptDocument {
  const { printLanguage } = draft.outlet;
  const t = getTranslator(printLanguage, 'receipt');
  return createDocument(printLanguage, [
    ...createOutletRows(draft.outlet),
    DIVIDER,
    createCenteredRow(t('estimate'), 'large'),
    createCenteredRow(t('notTaxInvoice')),
    DIVIDER,
    ...createBodyRows(draft, createdAt),
    createUpiQrCodeRow(draft, draft.totalPaise, getDestinationLabels(draft, 'en').destination),
  ]);
}

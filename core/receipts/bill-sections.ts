import type { BillDraft } from '@/core/billing/bill-draft';
import { type BillDetail, getCurrentPayments } from '@/core/billing/bill-queries';
import { getLineAmountPaise, type PricedLine, type TaxGroup } from '@/core/billing/calculate-bill';
import { RESTAURANT_SERVICE_SAC } from '@/core/billing/gst-rates';
import { createUpiUri, getChangePaise } from '@/core/billing/payments';
import { formatAmount } from '@/core/money/format-money';
import { getLineName } from '@/core/orders/line-name';
import { getStateName, getStateTaxLabel } from '@/core/outlet/gst-states';
import { getTranslator } from '@/locales';

import type { ItemTableRow, ReceiptRow } from './receipt-document';
import {
  createAmountRow,
  createTextRow,
  createTotalRow,
  DIVIDER,
  type OptionalRow,
  STRONG_DIVIDER,
} from './receipt-rows';

export function createCustomerRows(draft: BillDraft): OptionalRow[] {
  const t = getTranslator(draft.outlet.printLanguage, 'receipt');
  const { businessCustomer, customerPhone, placeOfSupply } = draft;
  const name = businessCustomer?.name ?? draft.customerName;
  const lines = [
    name && `${t('customer')}: ${name}`,
    businessCustomer?.address,
    customerPhone && `${t('phone')}: ${customerPhone}`,
    businessCustomer?.gstin && `GSTIN: ${businessCustomer.gstin}`,
    businessCustomer && `${t('placeOfSupply')}: ${getStateName(placeOfSupply)} (${placeOfSupply})`,
  ];
  return lines.map((line) => (line ? createTextRow(line) : null));
}

function findCommonGstRate(lines: PricedLine[]): number | undefined {
  const countLines = (gstRate: number): number => lines.filter((line) => line.gstRate === gstRate).length;
  return [...new Set(lines.map((line) => line.gstRate))].sort((a, b) => countLines(b) - countLines(a))[0];
}

/** A line states its GST rate or HSN code only where it differs from the rest of the bill. */
export function createItemTable({ lines, outlet, taxGroups }: BillDraft): ItemTableRow {
  const t = getTranslator(outlet.printLanguage, 'receipt');
  const commonGstRate = findCommonGstRate(lines);
  const items = lines.map((line) => {
    const details = [
      outlet.gstin !== null && line.hsnCode !== RESTAURANT_SERVICE_SAC && `HSN ${line.hsnCode}`,
      taxGroups.length > 1 && line.gstRate !== commonGstRate && `GST ${line.gstRate}%`,
    ];
    return {
      name: getLineName(line, outlet.printLanguage),
      quantity: String(line.quantity),
      rate: formatAmount(line.unitPricePaise),
      amount: formatAmount(getLineAmountPaise(line)),
      detail: details.filter(Boolean).join(', ') || null,
    };
  });
  const header = { name: t('item'), quantity: t('quantity'), rate: t('rate'), amount: t('amount') };
  return { type: 'itemTable', header, items };
}

function createTaxRows(draft: BillDraft, group: TaxGroup): ReceiptRow[] {
  const { outlet, taxGroups, placeOfSupply } = draft;
  const { gstRate } = group;
  const label = getTranslator(outlet.printLanguage, 'receipt')('taxableValue');
  const taxableRow = createAmountRow(
    taxGroups.length > 1 ? `${label} ${gstRate}%` : label,
    group.taxablePaise,
  );
  if (gstRate === 0) return [taxableRow];
  if (placeOfSupply !== outlet.stateCode)
    return [taxableRow, createAmountRow(`IGST ${gstRate}%`, group.igstPaise)];
  return [
    taxableRow,
    createAmountRow(`CGST ${gstRate / 2}%`, group.cgstPaise),
    createAmountRow(`${getStateTaxLabel(outlet.stateCode)} ${gstRate / 2}%`, group.sgstPaise),
  ];
}

export function createTotalRows(draft: BillDraft): OptionalRow[] {
  const t = getTranslator(draft.outlet.printLanguage, 'receipt');
  const { discount, discountPaise, roundOffPaise } = draft;
  const discountLabel =
    discount?.type === 'percent' ? `${t('discount')} ${discount.percent}%` : t('discount');
  const adjustmentRows = [
    discountPaise > 0 && createAmountRow(discountLabel, -discountPaise),
    draft.taxMode === 'inclusive' && createTextRow(t('pricesIncludeGst')),
    ...draft.taxGroups.flatMap((group) => createTaxRows(draft, group)),
    roundOffPaise !== 0 && createAmountRow(t('roundOff'), roundOffPaise),
  ];
  const subtotalRows = [DIVIDER, createAmountRow(t('subtotal'), draft.subtotalPaise), ...adjustmentRows];
  return [
    ...(adjustmentRows.some(Boolean) ? subtotalRows : []),
    STRONG_DIVIDER,
    createTotalRow(t('total'), draft.totalPaise),
    STRONG_DIVIDER,
  ];
}

export function createPaymentRows(detail: BillDetail): OptionalRow[] {
  const { bill, correction } = detail;
  const t = getTranslator(bill.outlet.printLanguage, 'receipt');
  if (correction === null && bill.cashReceivedPaise !== null && getChangePaise(bill) > 0) {
    return [
      createAmountRow(t('cashReceived'), bill.cashReceivedPaise),
      createAmountRow(t('change'), getChangePaise(bill)),
    ];
  }
  return getCurrentPayments(detail).map(({ mode, amountPaise }) =>
    createAmountRow(t(`paidBy.${mode}`), amountPaise),
  );
}

export function createUpiQrCodeRow({ outlet }: BillDraft, amountPaise: number, note: string): OptionalRow {
  if (outlet.upiId === null || !outlet.printsUpiQrCode || amountPaise === 0) return null;
  return {
    type: 'qrCode',
    content: createUpiUri({ upiId: outlet.upiId, payeeName: outlet.name, amountPaise, note }),
    caption: getTranslator(outlet.printLanguage, 'receipt')('scanToPay', {
      amount: formatAmount(amountPaise),
    }),
  };
}

/** The fields of CGST Rules 46 and 49 that are not elsewhere on the bill of a registered outlet. */
export function createStatutoryRows({ outlet, lines, taxMode }: BillDraft): OptionalRow[] {
  if (outlet.gstin === null) return [];
  const t = getTranslator(outlet.printLanguage, 'receipt');
  return [
    DIVIDER,
    lines.some((line) => line.hsnCode === RESTAURANT_SERVICE_SAC) &&
      createTextRow(`SAC: ${RESTAURANT_SERVICE_SAC}`),
    taxMode !== 'none' && createTextRow(t('reverseCharge')),
    { type: 'signature', label: t('signatory') },
  ];
}

import type { OutletSnapshot } from '@/core/billing/bill-tables';
import type { Language } from '@/core/locale/language';
import { formatAmount } from '@/core/money/format-money';
import type { KotTicket } from '@/core/orders/order-tables';
import { formatSeats } from '@/core/orders/table-status';
import { getIndiaWallClock } from '@/core/time/india-time';
import { getTranslator } from '@/locales';

import type { PairRow, ReceiptDocument, ReceiptEmphasis, ReceiptRow, TextRow } from './receipt-document';

export const DIVIDER: ReceiptRow = { type: 'divider' };
export const STRONG_DIVIDER: ReceiptRow = { type: 'divider', isStrong: true };

export type OptionalRow = ReceiptRow | null | false;

/** Drops the null and false entries of `rows`, so that a builder can list conditional rows inline. */
export function createDocument(language: Language, rows: OptionalRow[]): ReceiptDocument {
  return { language, rows: rows.filter((row) => row !== null && row !== false) };
}

export function createTextRow(text: string, emphasis: ReceiptEmphasis = 'regular'): TextRow {
  return { type: 'text', text, align: 'left', emphasis };
}

export function createCenteredRow(text: string, emphasis: ReceiptEmphasis = 'regular'): TextRow {
  return { type: 'text', text, align: 'center', emphasis };
}

export function createPairRow(label: string, value: string, emphasis: ReceiptEmphasis = 'regular'): PairRow {
  return { type: 'pair', label, value, emphasis };
}

export function createAmountRow(label: string, paise: number, emphasis?: ReceiptEmphasis): PairRow {
  return createPairRow(label, formatAmount(paise), emphasis);
}

export function createTotalRow(label: string, paise: number): PairRow {
  return createPairRow(label, `₹${formatAmount(paise)}`, 'huge');
}

/** "14/10/2026, 1:05 PM": ASCII in every language, so that it prints in text mode. */
export function formatReceiptTime(timeMs: number): string {
  return getIndiaWallClock(timeMs).format('DD/MM/YYYY, h:mm A');
}

export function createOutletRows(outlet: OutletSnapshot): OptionalRow[] {
  const t = getTranslator(outlet.printLanguage, 'receipt');
  const { logoId, contactPhone, gstin, fssaiNumber } = outlet;
  return [
    logoId !== null && { type: 'logo', logoId },
    createCenteredRow(outlet.name, 'huge'),
    ...outlet.addressLines.map((line) => createCenteredRow(line)),
    contactPhone !== null && createCenteredRow(`${t('phone')}: ${contactPhone}`),
    gstin !== null && createCenteredRow(`GSTIN: ${gstin}`),
    fssaiNumber !== null && createCenteredRow(`FSSAI: ${fssaiNumber}`),
  ];
}

export function createDuplicateRow(language: Language): TextRow {
  return createCenteredRow(`(${getTranslator(language, 'receipt')('duplicate')})`, 'bold');
}

type OrderDestination = Pick<KotTicket, 'orderType' | 'tableLabel' | 'seats' | 'tokenNumber'>;

/** The translated labels that say where an order goes. A label that does not apply is null. */
export function getDestinationLabels(
  { orderType, tableLabel, seats, tokenNumber }: OrderDestination,
  language: Language,
): { destination: string; seats: string | null; token: string | null } {
  const t = getTranslator(language, 'receipt');
  return {
    destination: tableLabel === null ? t(`orderTypes.${orderType}`) : `${t('table')} ${tableLabel}`,
    seats: seats.length === 0 ? null : `${t(seats.length === 1 ? 'seat' : 'seats')} ${formatSeats(seats)}`,
    token: tokenNumber === null ? null : `${t('token')} ${tokenNumber}`,
  };
}

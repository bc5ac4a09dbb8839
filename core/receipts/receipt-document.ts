import type { Language } from '@/core/locale/language';

/** On paper, "large" is bold and double height, and "huge" is also double width. */
export type ReceiptEmphasis = 'regular' | 'bold' | 'large' | 'huge';

export interface TextRow {
  type: 'text';
  text: string;
  align?: 'left' | 'center';
  emphasis?: ReceiptEmphasis;
}

/** `label` wraps on the left, and `value` is right-aligned. */
export interface PairRow {
  type: 'pair';
  label: string;
  value: string;
  emphasis?: ReceiptEmphasis;
}

export interface ItemColumns {
  name: string;
  quantity: string;
  rate: string;
  amount: string;
}

export interface ItemTableRow {
  type: 'itemTable';
  header: ItemColumns;
  items: (ItemColumns & { detail: string | null })[];
}

/** One line of a kitchen ticket. */
export interface TicketItemRow {
  type: 'ticketItem';
  quantity: string;
  name: string;
  details: string[];
}

export type ReceiptRow =
  | TextRow
  | PairRow
  | ItemTableRow
  | TicketItemRow
  | { type: 'divider'; isStrong?: boolean }
  | { type: 'logo'; logoId: string }
  | { type: 'qrCode'; content: string; caption: string }
  | { type: 'signature'; label: string }
  | { type: 'ruler' };

/** Feeds the printer, the on-screen receipt and the WhatsApp text. The printer writes "₹" as "Rs.". */
export interface ReceiptDocument {
  language: Language;
  rows: ReceiptRow[];
}

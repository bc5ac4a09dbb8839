import type { ReceiptDocument, ReceiptEmphasis, ReceiptRow } from '@/core/receipts/receipt-document';

const DIVIDER_LINE = '──────────────';

function emphasizeText(text: string, emphasis: ReceiptEmphasis = 'regular'): string {
  return emphasis === 'regular' ? text : `*${text}*`;
}

function formatRow(row: ReceiptRow): string[] {
  switch (row.type) {
    case 'text':
      return [emphasizeText(row.text, row.emphasis)];
    case 'pair':
      return [emphasizeText(row.value ? `${row.label}: ${row.value}` : row.label, row.emphasis)];
    case 'itemTable':
      return row.items.map(
        ({ name, detail, quantity, rate, amount }) =>
          `${detail ? `${name} (${detail})` : name}\n    ${quantity} × ${rate} = ${amount}`,
      );
    case 'ticketItem':
      return [emphasizeText(`${row.quantity} × ${row.name}`, 'bold'), ...row.details];
    case 'divider':
      return [DIVIDER_LINE];
    // Payment apps refuse a upi:// link to a personal UPI ID, so the QR code's content is omitted.
    case 'qrCode':
    case 'logo':
    case 'signature':
    case 'ruler':
      return [];
  }
}

/** `document` in WhatsApp's markup. Chat text is proportional, so values follow their labels unpadded. */
export function formatReceiptText(document: ReceiptDocument): string {
  return document.rows.flatMap(formatRow).join('\n');
}

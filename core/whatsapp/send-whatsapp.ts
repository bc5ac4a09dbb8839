import type { BillDetail } from '@/core/billing/bill-queries';
import type { Services } from '@/core/platform/services';
import { createBillReceipt } from '@/core/receipts/bill-receipt';

import { formatReceiptText } from './receipt-text';

const WHATSAPP_SEND_URL = 'whatsapp://send';

/**
 * Opens the chat of the ten-digit `mobileNumber`, or WhatsApp's contact picker when it is null.
 * Without WhatsApp, opens the share sheet.
 */
export async function sendWhatsAppText(
  { linkOpener, shareSheet }: Services,
  mobileNumber: string | null,
  text: string,
): Promise<void> {
  // An https://wa.me link always opens, in the browser if need be, so it cannot detect a missing WhatsApp.
  if (!(await linkOpener.canOpenUrl(WHATSAPP_SEND_URL))) return shareSheet.shareText(text);

  const baseUrl = mobileNumber === null ? WHATSAPP_SEND_URL : `https://wa.me/91${mobileNumber}`;
  await linkOpener.openUrl(`${baseUrl}?text=${encodeURIComponent(text)}`);
}

export function sendBillOnWhatsApp(services: Services, detail: BillDetail): Promise<void> {
  return sendWhatsAppText(services, detail.bill.customerPhone, formatReceiptText(createBillReceipt(detail)));
}

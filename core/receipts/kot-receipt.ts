import type { Language } from '@/core/locale/language';
import { sumBy } from '@/core/money/arithmetic';
import { getLineName } from '@/core/orders/line-name';
import type { KotTicket, TicketLine } from '@/core/orders/order-tables';
import { getTranslator } from '@/locales';

import type { ReceiptDocument, TicketItemRow } from './receipt-document';
import {
  createCenteredRow,
  createDocument,
  createDuplicateRow,
  createPairRow,
  DIVIDER,
  formatReceiptTime,
  getDestinationLabels,
  STRONG_DIVIDER,
} from './receipt-rows';

export function createKotReceipt(
  ticket: KotTicket,
  language: Language,
  { isDuplicate = false } = {},
): ReceiptDocument {
  const t = getTranslator(language, 'receipt');
  const isCancellation = ticket.kind === 'cancellation';
  const { destination, seats, token } = getDestinationLabels(ticket, language);

  function createItemRow(line: TicketLine): TicketItemRow {
    const details = [line.note && `> ${line.note}`, line.seatNumber && `${t('seat')} ${line.seatNumber}`];
    return {
      type: 'ticketItem',
      quantity: String(isCancellation ? -line.quantity : line.quantity),
      name: getLineName(line, language),
      details: details.filter((detail) => typeof detail === 'string'),
    };
  }

  return createDocument(language, [
    createPairRow(`KOT ${ticket.ticketNumber}`, formatReceiptTime(ticket.createdAt), 'bold'),
    isDuplicate && createDuplicateRow(language),
    STRONG_DIVIDER,
    isCancellation && createCenteredRow(t('cancelItems'), 'huge'),
    isCancellation && createCenteredRow(t('doNotPrepare'), 'bold'),
    isCancellation && STRONG_DIVIDER,
    createCenteredRow(destination, 'huge'),
    token !== null && createCenteredRow(token, 'huge'),
    seats !== null && createCenteredRow(seats, 'bold'),
    STRONG_DIVIDER,
    ...ticket.lines.flatMap((line) => [createItemRow(line), DIVIDER]),
    createPairRow(t('totalItems'), String(sumBy(ticket.lines, (line) => line.quantity)), 'bold'),
  ]);
}

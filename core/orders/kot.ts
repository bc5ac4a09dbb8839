import type { AccountContext } from '@/core/database/account-context';
import { sumBy } from '@/core/money/arithmetic';
import { queueKotTicket } from '@/core/printing/queue-print';

import { allocateDailyNumber } from './daily-number';
import { getEditableOrder } from './order-queries';
import { type KotTicket, kotTickets, type OpenOrder, type OrderLine } from './order-tables';
import { updateOrder } from './store-order';

export function getUnsentQuantity(line: OrderLine): number {
  return line.quantity - line.sentQuantity;
}

export function countUnsentItems(order: OpenOrder): number {
  return sumBy(order.lines, getUnsentQuantity);
}

/** Records a ticket for the lines whose `getQuantity` is positive. Returns null when there are none. */
export function createKotTicket(
  context: AccountContext,
  order: OpenOrder,
  kind: KotTicket['kind'],
  getQuantity: (line: OrderLine) => number,
): KotTicket | null {
  const lines = order.lines
    .map((line) => {
      const { names, variationNames, note, seatNumber } = line;
      return { names, variationNames, note, seatNumber, quantity: getQuantity(line) };
    })
    .filter((line) => line.quantity > 0);
  if (lines.length === 0) return null;

  const { orderType, tableLabel, seats, tokenNumber } = order;
  const ticket: KotTicket = {
    id: context.services.cryptography.createUuid(),
    orderId: order.id,
    kind,
    ticketNumber: allocateDailyNumber(context, 'kot'),
    createdAt: context.services.clock.getTimeMs(),
    orderType,
    tableLabel,
    seats,
    tokenNumber,
    lines,
  };
  context.database.orm.insert(kotTickets).values(ticket).run();
  queueKotTicket(context, ticket);
  return ticket;
}

/** Sends what the kitchen has not seen. Returns null when nothing is new. */
export function sendKot(context: AccountContext, orderId: string): KotTicket | null {
  return context.database.runTransaction(() => {
    const ticket = createKotTicket(context, getEditableOrder(context, orderId), 'order', getUnsentQuantity);
    if (ticket) {
      updateOrder(context, orderId, ({ lines }) => ({
        lines: lines.map((line) => ({ ...line, sentQuantity: line.quantity })),
      }));
    }
    return ticket;
  });
}

import { logActivity } from '@/core/activity/log-activity';
import { createBillDraft } from '@/core/billing/bill-draft';
import { MAX_LINE_QUANTITY } from '@/core/billing/calculate-bill';
import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import { findRecord } from '@/core/database/records';
import { menuItems } from '@/core/menu/menu-tables';
import { getOutlet } from '@/core/outlet/outlet';

import { createKotTicket } from './kot';
import { getLineNames } from './line-name';
import type { OpenOrder, OrderLine } from './order-tables';
import { getOrderReference, updateOrder } from './store-order';

/** The quantity that a KOT or an estimate has shown. Going below it needs the owner PIN. */
export function getProtectedQuantity(line: OrderLine): number {
  return Math.max(line.sentQuantity, line.estimatedQuantity);
}

export function hasProtectedLines(order: OpenOrder): boolean {
  return order.lines.some((line) => getProtectedQuantity(line) > 0);
}

/** The line that the minus button of an item's tile reduces: the latest one that needs no PIN, if there is one. */
export function findLineToReduce(order: OpenOrder, itemId: string): OrderLine | undefined {
  const itemLines = order.lines.filter((line) => line.itemId === itemId).reverse();
  return itemLines.find((line) => line.quantity > getProtectedQuantity(line)) ?? itemLines[0];
}

function getLine(order: OpenOrder, lineId: string): OrderLine {
  const line = order.lines.find(({ id }) => id === lineId);
  if (!line) throw new Error(`order ${order.id} has no line with id ${lineId}`);
  return line;
}

function replaceLine(order: OpenOrder, newLine: OrderLine): OrderLine[] {
  return order.lines
    .map((line) => (line.id === newLine.id ? newLine : line))
    .filter((line) => line.quantity > 0);
}

/** Zero removes the line. Below `getProtectedQuantity`, the caller has verified the owner PIN. */
export function setLineQuantity(
  context: AccountContext,
  orderId: string,
  lineId: string,
  quantity: number,
): OpenOrder {
  if (!Number.isInteger(quantity) || quantity < 0 || quantity > MAX_LINE_QUANTITY) {
    throw new RangeError(`quantity must be an integer from 0 to ${MAX_LINE_QUANTITY}, got ${quantity}`);
  }
  return updateOrder(context, orderId, (order) => {
    const line = getLine(order, lineId);
    if (
      quantity > line.quantity &&
      findRecord(context.database, menuItems, line.itemId)?.isInStock === false
    ) {
      throw new CommandError('itemUnavailable', `item ${line.itemId} is out of stock`);
    }
    const reduction = getProtectedQuantity(line) - quantity;
    if (reduction > 0) {
      createKotTicket(context, order, 'cancellation', ({ id }) =>
        id === lineId ? line.sentQuantity - quantity : 0,
      );
      logActivity(context, {
        kind: 'lineReduction',
        order: getOrderReference(order),
        names: getLineNames(line),
        quantity: reduction,
        amountPaise: reduction * line.unitPricePaise,
      });
    }
    return {
      status: quantity > line.quantity ? 'open' : order.status,
      lines: replaceLine(order, {
        ...line,
        quantity,
        sentQuantity: Math.min(line.sentQuantity, quantity),
        estimatedQuantity: Math.min(line.estimatedQuantity, quantity),
      }),
    };
  });
}

export function setLineDetails(
  context: AccountContext,
  orderId: string,
  lineId: string,
  details: Pick<OrderLine, 'note' | 'seatNumber'>,
): OpenOrder {
  return updateOrder(context, orderId, (order) => ({
    lines: replaceLine(order, { ...getLine(order, lineId), ...details }),
  }));
}

/** Ends the order without a bill. If `hasProtectedLines`, the caller has verified the owner PIN. */
export function voidOrder(context: AccountContext, orderId: string): void {
  updateOrder(context, orderId, (order) => {
    if (hasProtectedLines(order)) {
      createKotTicket(context, order, 'cancellation', (line) => line.sentQuantity);
      const amountPaise = createBillDraft(getOutlet(context.database), order).totalPaise;
      logActivity(context, { kind: 'orderVoid', order: getOrderReference(order), amountPaise });
    }
    return { lines: [] };
  });
}

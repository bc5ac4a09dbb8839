import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';

import { getEditableOrder } from './order-queries';
import type { OpenOrder, OrderLine } from './order-tables';
import { storeOrder, updateOrder } from './store-order';

/** One new order that a split creates. */
export interface SplitPart {
  quantitiesByLineId: Record<string, number>;
  /** The seats that leave with it. When empty, it shares the seats of the original order. */
  seats: number[];
}

/** Returns `[remainder, moved]`. Sent and estimated units move first, so both totals are conserved. */
function splitLine(line: OrderLine, quantity: number): [OrderLine, OrderLine] {
  if (!Number.isInteger(quantity) || quantity < 0 || quantity > line.quantity) {
    throw new RangeError(
      `quantity of line ${line.id} must be an integer from 0 to ${line.quantity}, got ${quantity}`,
    );
  }
  const sentQuantity = Math.min(line.sentQuantity, quantity);
  const estimatedQuantity = Math.min(line.estimatedQuantity, quantity);
  return [
    {
      ...line,
      quantity: line.quantity - quantity,
      sentQuantity: line.sentQuantity - sentQuantity,
      estimatedQuantity: line.estimatedQuantity - estimatedQuantity,
    },
    { ...line, quantity, sentQuantity, estimatedQuantity },
  ];
}

/** Drops emptied lines, and the seat of a line whose guest is not among `seats`. */
function fitLinesToSeats(lines: OrderLine[], seats: number[]): OrderLine[] {
  return lines
    .filter((line) => line.quantity > 0)
    .map((line) =>
      line.seatNumber === null || seats.includes(line.seatNumber) ? line : { ...line, seatNumber: null },
    );
}

/**
 * The two orders that splitting `part` from `order` would give. The packing charge stays with the remainder,
 * a percentage discount applies to both, and an amount discount is removed.
 */
export function divideOrder(order: OpenOrder, part: SplitPart): { remainder: OpenOrder; moved: OpenOrder } {
  const linePairs = order.lines.map((line) => splitLine(line, part.quantitiesByLineId[line.id] ?? 0));
  const discount = order.discount?.type === 'percent' ? order.discount : null;

  function createPart(lines: OrderLine[], ownSeats: number[]): OpenOrder {
    const seats = ownSeats.length > 0 ? ownSeats : order.seats;
    return { ...order, discount, seats, lines: fitLinesToSeats(lines, seats) };
  }

  const remainingSeats = order.seats.filter((seat) => !part.seats.includes(seat));
  return {
    remainder: createPart(
      linePairs.map(([remainingLine]) => remainingLine),
      remainingSeats,
    ),
    moved: {
      ...createPart(
        linePairs.map(([, movedLine]) => movedLine),
        part.seats,
      ),
      packingChargePaise: 0,
      tokenNumber: null,
      customerName: null,
      customerPhone: null,
      businessCustomer: null,
    },
  };
}

/** Moves `part` to a new order and returns that order. No KOT is sent. */
export function splitOrder(context: AccountContext, orderId: string, part: SplitPart): OpenOrder {
  const { cryptography } = context.services;
  return context.database.runTransaction(() => {
    const { remainder, moved } = divideOrder(getEditableOrder(context, orderId), part);
    if (remainder.lines.length === 0 || moved.lines.length === 0) {
      throw new CommandError(
        'splitLeavesEmptyOrder',
        `a split of order ${orderId} must leave lines in both orders`,
      );
    }
    storeOrder(context, remainder);
    const lines = moved.lines.map((line) => ({ ...line, id: cryptography.createUuid() }));
    return storeOrder(context, { ...moved, id: cryptography.createUuid(), lines });
  });
}

/**
 * Moves every line of `sourceOrderId` to `targetOrderId` and ends the source. No KOT is sent.
 * A discount was approved for one order only, so it stays only if both have the same percentage.
 */
export function mergeOrders(
  context: AccountContext,
  targetOrderId: string,
  sourceOrderId: string,
): OpenOrder {
  if (targetOrderId === sourceOrderId)
    throw new Error(`sourceOrderId must differ from targetOrderId, got ${sourceOrderId}`);
  return updateOrder(context, targetOrderId, (target) => {
    const source = getEditableOrder(context, sourceOrderId);
    storeOrder(context, { ...source, lines: [] });

    const sourceSeats = source.tableId === target.tableId ? source.seats : [];
    const hasSamePercentage =
      target.discount?.type === 'percent' &&
      source.discount?.type === 'percent' &&
      target.discount.percent === source.discount.percent;
    return {
      status: source.status === 'awaitingPayment' ? target.status : 'open',
      seats: [...new Set([...target.seats, ...sourceSeats])].sort((a, b) => a - b),
      openedAt: Math.min(target.openedAt, source.openedAt),
      customerName: target.customerName ?? source.customerName,
      customerPhone: target.customerPhone ?? source.customerPhone,
      businessCustomer: target.businessCustomer ?? source.businessCustomer,
      packingChargePaise: target.packingChargePaise + source.packingChargePaise,
      discount: hasSamePercentage ? target.discount : null,
      lines: [...target.lines, ...fitLinesToSeats(source.lines, sourceSeats)],
    };
  });
}

import { createBillDraft } from '@/core/billing/bill-draft';
import { type Discount } from '@/core/billing/calculate-bill';
import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import { getRecord } from '@/core/database/records';
import { getOutlet } from '@/core/outlet/outlet';
import { queueEstimate } from '@/core/printing/queue-print';
import { diningTables } from '@/core/tables/dining-tables';

import { logDiscount } from './log-discount';
import { getOpenOrder, listTableOrders } from './order-queries';
import type { OpenOrder, OrderType } from './order-tables';
import { getPackingChargePaise, storeOrder, updateOrder } from './store-order';
import { listFreeSeats } from './table-status';

export function setCustomer(
  context: AccountContext,
  orderId: string,
  customer: Partial<Pick<OpenOrder, 'customerName' | 'customerPhone' | 'businessCustomer'>>,
): OpenOrder {
  return updateOrder(context, orderId, () => customer);
}

/** Switches a counter order between parcel and "Eat here". */
export function setOrderType(context: AccountContext, orderId: string, orderType: OrderType): OpenOrder {
  return updateOrder(context, orderId, () => ({
    orderType,
    packingChargePaise: getPackingChargePaise(context, orderType),
  }));
}

export function setPackingCharge(context: AccountContext, orderId: string, isCharged: boolean): OpenOrder {
  return updateOrder(context, orderId, ({ orderType }) => ({
    packingChargePaise: isCharged ? getPackingChargePaise(context, orderType) : 0,
  }));
}

/** Null removes the discount. For any other value, the caller has verified the owner PIN. */
export function setDiscount(context: AccountContext, orderId: string, discount: Discount | null): OpenOrder {
  return updateOrder(context, orderId, (order) => ({
    discount,
    loggedDiscountPaise: logDiscount(context, { ...order, discount, loggedDiscountPaise: null }),
  }));
}

export function requestPayment(context: AccountContext, orderId: string): OpenOrder {
  return updateOrder(context, orderId, () => ({ status: 'awaitingPayment' }));
}

/** Prints the amount due without a bill number. The quantities that it shows become protected. */
export function issueEstimate(context: AccountContext, orderId: string): OpenOrder {
  return updateOrder(context, orderId, (order) => {
    queueEstimate(context, createBillDraft(getOutlet(context.database), order));
    return {
      status: 'awaitingPayment',
      lines: order.lines.map((line) => ({ ...line, estimatedQuantity: line.quantity })),
    };
  });
}

export function moveOrder(
  context: AccountContext,
  orderId: string,
  tableId: string,
  seats: number[],
): OpenOrder {
  return updateOrder(context, orderId, (order) => {
    const table = getRecord(context.database, diningTables, tableId);
    const otherOrders = listTableOrders(context.database, tableId).filter(({ id }) => id !== orderId);
    const freeSeats = listFreeSeats(table, otherOrders);
    if (seats.length === 0 || !seats.every((seat) => freeSeats.includes(seat))) {
      throw new CommandError(
        'seatsTaken',
        `seats must be some of the free seats [${freeSeats}], got [${seats}]`,
      );
    }
    // Guests keep their order of seating: the party's first seat becomes the first of `seats`.
    const lines = order.lines.map((line) => ({
      ...line,
      seatNumber: line.seatNumber === null ? null : (seats[order.seats.indexOf(line.seatNumber)] ?? null),
    }));
    return { orderType: 'dine', tableId, tableLabel: table.label, seats, packingChargePaise: 0, lines };
  });
}

/** "Continue on this phone" */
export function claimOrder(context: AccountContext, orderId: string): OpenOrder {
  return context.database.runTransaction(() =>
    storeOrder(context, { ...getOpenOrder(context.database, orderId), deviceId: context.identity.deviceId }),
  );
}

import type { OrderReference } from '@/core/activity/activity-tables';
import { getLineAmountPaise } from '@/core/billing/calculate-bill';
import type { AccountContext } from '@/core/database/account-context';
import { deleteRecord, putRecord } from '@/core/database/records';
import { getMealTime } from '@/core/meal-times/meal-windows';
import { sumBy } from '@/core/money/arithmetic';
import { getOutlet } from '@/core/outlet/outlet';

import { allocateDailyNumber } from './daily-number';
import { getEditableOrder } from './order-queries';
import { type OpenOrder, openOrders } from './order-tables';

/** Where an order is served. A counter order has a null `tableId` and no seats. */
export type OrderLocation = Pick<OpenOrder, 'orderType' | 'tableId' | 'tableLabel' | 'seats'>;

export function getCounterLocation(orderType: OpenOrder['orderType']): OrderLocation {
  return { orderType, tableId: null, tableLabel: null, seats: [] };
}

export function getPackingChargePaise(
  { database }: AccountContext,
  orderType: OpenOrder['orderType'],
): number {
  return orderType === 'parcel' ? getOutlet(database).packingChargePaise : 0;
}

/** An order with no lines, which is not stored yet. */
export function createEmptyOrder(
  context: AccountContext,
  id: string,
  { orderType, tableId, tableLabel, seats }: OrderLocation,
): OpenOrder {
  const openedAt = context.services.clock.getTimeMs();
  return {
    id,
    deviceId: context.identity.deviceId,
    status: 'open',
    orderType,
    tableId,
    tableLabel,
    seats,
    tokenNumber: null,
    customerName: null,
    customerPhone: null,
    businessCustomer: null,
    mealTime: getMealTime(context.database, openedAt),
    openedAt,
    packingChargePaise: getPackingChargePaise(context, orderType),
    discount: null,
    loggedDiscountPaise: null,
    lines: [],
  };
}

export function getSubtotalPaise(order: OpenOrder): number {
  return sumBy(order.lines, getLineAmountPaise) + order.packingChargePaise;
}

export function getOrderReference({ tableLabel, tokenNumber }: OpenOrder): OrderReference {
  return { tableLabel, tokenNumber };
}

/** Stores `order`, with a token number if it has no table. An order with no lines is deleted. */
export function storeOrder(context: AccountContext, order: OpenOrder): OpenOrder {
  if (order.lines.length === 0) {
    deleteRecord(context, openOrders, order.id);
    return order;
  }
  const needsToken = order.tableId === null && order.tokenNumber === null;
  const storedOrder = needsToken ? { ...order, tokenNumber: allocateDailyNumber(context, 'token') } : order;
  putRecord(context, openOrders, storedOrder);
  return storedOrder;
}

/** Applies the fields that `getChanges` returns. A changed subtotal removes an amount discount. */
export function updateOrder(
  context: AccountContext,
  orderId: string,
  getChanges: (order: OpenOrder) => Partial<OpenOrder>,
): OpenOrder {
  return context.database.runTransaction(() => {
    const previousOrder = getEditableOrder(context, orderId);
    const order = { ...previousOrder, ...getChanges(previousOrder) };
    if (order.discount?.type === 'amount' && getSubtotalPaise(order) !== getSubtotalPaise(previousOrder)) {
      order.discount = null;
    }
    return storeOrder(context, order);
  });
}

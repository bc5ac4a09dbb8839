import type { Href } from 'expo-router';

import type { Database } from '@/core/database/database';
import { findRecord } from '@/core/database/records';
import { getCounterLocation, type OrderLocation } from '@/core/orders/store-order';
import { diningTables } from '@/core/tables/dining-tables';

/** An order is stored with its first line, so the route of a new order carries its location. */
export type OrderRouteParams = { id: string; orderType?: string; tableId?: string; seats?: string };

export function getOrderParams(id: string, { orderType, tableId, seats }: OrderLocation): OrderRouteParams {
  return { id, orderType, tableId: tableId ?? '', seats: seats.join(',') };
}

export function findRouteLocation(database: Database, params: OrderRouteParams): OrderLocation {
  const table = params.tableId ? findRecord(database, diningTables, params.tableId) : undefined;
  if (!table) return getCounterLocation(params.orderType === 'dine' ? 'dine' : 'parcel');
  const seats = (params.seats ?? '')
    .split(',')
    .map(Number)
    .filter((seat) => seat >= 1 && seat <= table.seatCount);
  return { orderType: 'dine', tableId: table.id, tableLabel: table.label, seats };
}

/** The ordering screen. An `OpenOrder` is its own location. */
export function getOrderHref(id: string, location: OrderLocation): Href {
  return { pathname: '/order', params: getOrderParams(id, location) };
}

/** `isSplitPart` makes the review return to the order that the part was split from. */
export function getReviewHref(id: string, isSplitPart = false): Href {
  return { pathname: '/order/review', params: isSplitPart ? { id, isSplitPart: 'true' } : { id } };
}

import { and, eq, notExists, type SQL, sql } from 'drizzle-orm';

import { bills } from '@/core/billing/bill-tables';
import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import type { Database } from '@/core/database/database';
import { definePreparedQuery } from '@/core/database/prepared-query';

import { type KotTicket, kotTickets, type OpenOrder, openOrders } from './order-tables';

function defineOpenOrdersQuery(
  condition?: SQL,
): (database: Database, values?: Record<string, string>) => OpenOrder[] {
  const getQuery = definePreparedQuery((orm) => {
    // Another phone's later edit can restore the record of an order that already has a bill.
    const hasNoBill = notExists(
      orm.select({ id: bills.id }).from(bills).where(eq(bills.orderId, openOrders.id)),
    );
    return orm
      .select()
      .from(openOrders)
      .where(and(condition, hasNoBill))
      .orderBy(openOrders.openedAt)
      .prepare();
  });
  return (database, values) => getQuery(database).all(values);
}

const selectAll = defineOpenOrdersQuery();
const selectByTable = defineOpenOrdersQuery(eq(openOrders.tableId, sql.placeholder('tableId')));
const selectById = defineOpenOrdersQuery(eq(openOrders.id, sql.placeholder('orderId')));

/** Oldest first. */
export function listOpenOrders(database: Database): OpenOrder[] {
  return selectAll(database);
}

export function listTableOrders(database: Database, tableId: string): OpenOrder[] {
  return selectByTable(database, { tableId });
}

export function findOpenOrder(database: Database, orderId: string): OpenOrder | undefined {
  return selectById(database, { orderId })[0];
}

export function getOpenOrder(database: Database, orderId: string): OpenOrder {
  const order = findOpenOrder(database, orderId);
  if (!order) throw new CommandError('orderClosed', `order ${orderId} is not open`);
  return order;
}

export function getEditableOrder({ database, identity }: AccountContext, orderId: string): OpenOrder {
  const order = getOpenOrder(database, orderId);
  if (order.deviceId !== identity.deviceId) {
    throw new CommandError('orderOnOtherPhone', `order ${orderId} belongs to device ${order.deviceId}`);
  }
  return order;
}

export function listKotTickets({ orm }: Database, orderId: string): KotTicket[] {
  return orm
    .select()
    .from(kotTickets)
    .where(eq(kotTickets.orderId, orderId))
    .orderBy(kotTickets.createdAt)
    .all();
}

import { createBillDraft } from '@/core/billing/bill-draft';
import type { Database } from '@/core/database/database';
import { sumBy } from '@/core/money/arithmetic';
import { getOutlet } from '@/core/outlet/outlet';
import { type DiningTable, diningTables } from '@/core/tables/dining-tables';

import { listOpenOrders } from './order-queries';
import type { OpenOrder } from './order-tables';

export type TableStatus = 'free' | 'occupied' | 'billed';

export interface TableState {
  table: DiningTable;
  status: TableStatus;
  /** Oldest first. */
  orders: OpenOrder[];
  freeSeats: number[];
  totalPaise: number;
}

function getTableStatus(orders: OpenOrder[]): TableStatus {
  if (orders.length === 0) return 'free';
  return orders.every((order) => order.status === 'awaitingPayment') ? 'billed' : 'occupied';
}

export function listSeats(table: DiningTable): number[] {
  return Array.from({ length: table.seatCount }, (_, index) => index + 1);
}

export function listFreeSeats(table: DiningTable, orders: OpenOrder[]): number[] {
  return listSeats(table).filter((seat) => !orders.some((order) => order.seats.includes(seat)));
}

export function listTableStates(database: Database): TableState[] {
  const outlet = getOutlet(database);
  const allOrders = listOpenOrders(database);
  const tables = database.orm
    .select()
    .from(diningTables)
    .orderBy(diningTables.sortOrder, diningTables.label)
    .all();
  return tables.map((table) => {
    const orders = allOrders.filter((order) => order.tableId === table.id);
    const totalPaise = sumBy(orders, (order) => createBillDraft(outlet, order).totalPaise);
    return {
      table,
      status: getTableStatus(orders),
      orders,
      freeSeats: listFreeSeats(table, orders),
      totalPaise,
    };
  });
}

/** "1-3, 5" for ascending `seats`. */
export function formatSeats(seats: number[]): string {
  return seats
    .filter((seat) => !seats.includes(seat - 1))
    .map((firstSeat) => {
      let lastSeat = firstSeat;
      while (seats.includes(lastSeat + 1)) lastSeat += 1;
      return lastSeat === firstSeat ? `${firstSeat}` : `${firstSeat}-${lastSeat}`;
    })
    .join(', ');
}

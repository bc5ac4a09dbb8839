import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import type { Database } from '@/core/database/database';
import { deleteRecord, getRecord, putRecord } from '@/core/database/records';
import { listTableOrders } from '@/core/orders/order-queries';
import { updateOrder } from '@/core/orders/store-order';

import { type DiningTable, diningTables } from './dining-tables';
import { createTableLabels, isSameLabel } from './table-labels';

export const MAX_SEAT_COUNT = 20;

export interface TableBatch {
  labelPrefix: string;
  tableCount: number;
  seatCount: number;
}

export type TableFields = Pick<DiningTable, 'label' | 'seatCount'>;

export function listTables({ orm }: Database): DiningTable[] {
  return orm.select().from(diningTables).orderBy(diningTables.sortOrder, diningTables.label).all();
}

function assertSeatCount(seatCount: number): void {
  if (!Number.isInteger(seatCount) || seatCount < 1 || seatCount > MAX_SEAT_COUNT) {
    throw new RangeError(`seatCount must be an integer from 1 to ${MAX_SEAT_COUNT}, got ${seatCount}`);
  }
}

/** Appends tables whose numbers continue after the highest one with `labelPrefix`. */
export function createTables(
  context: AccountContext,
  { labelPrefix, tableCount, seatCount }: TableBatch,
): DiningTable[] {
  assertSeatCount(seatCount);
  return context.database.runTransaction(() => {
    const existingTables = listTables(context.database);
    const firstSortOrder = (existingTables.at(-1)?.sortOrder ?? -1) + 1;
    return createTableLabels(existingTables, labelPrefix, tableCount).map((label, index) => {
      const id = context.services.cryptography.createUuid();
      const table = { id, label, seatCount, sortOrder: firstSortOrder + index };
      putRecord(context, diningTables, table);
      return table;
    });
  });
}

export function updateTable(context: AccountContext, tableId: string, fields: TableFields): void {
  const { database } = context;
  const { label, seatCount } = fields;
  assertSeatCount(seatCount);
  database.runTransaction(() => {
    const table = getRecord(database, diningTables, tableId);
    const isRenamed = label !== table.label;
    if (
      isRenamed &&
      listTables(database).some((row) => row.id !== tableId && isSameLabel(row.label, label))
    ) {
      throw new CommandError('tableLabelTaken', `label ${label} belongs to another table`);
    }
    const orders = listTableOrders(database, tableId);
    if (orders.some((order) => order.seats.some((seat) => seat > seatCount))) {
      throw new CommandError('tableSeatsInUse', `table ${tableId} has an order on a seat above ${seatCount}`);
    }

    putRecord(context, diningTables, { ...table, label, seatCount });
    // updateOrder refuses another phone's order, whose newer lines this phone's copy could overwrite.
    if (isRenamed) for (const order of orders) updateOrder(context, order.id, () => ({ tableLabel: label }));
  });
}

export function assertTableIsFree(database: Database, tableId: string): void {
  if (listTableOrders(database, tableId).length > 0) {
    throw new CommandError('tableOccupied', `table ${tableId} has an open order`);
  }
}

export function deleteTable(context: AccountContext, tableId: string): void {
  assertTableIsFree(context.database, tableId);
  deleteRecord(context, diningTables, tableId);
}

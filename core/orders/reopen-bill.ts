import { getItemSnapshot, PACKING_CHARGE_ID } from '@/core/billing/bill-draft';
import type { Bill } from '@/core/billing/bill-tables';
import type { AccountContext } from '@/core/database/account-context';

import { createEmptyOrder, getCounterLocation, type OrderLocation, storeOrder } from './store-order';
import { listTableStates } from './table-status';

/** The bill's table if its seats are still free, and otherwise the counter. */
function getReopenedLocation(
  { database }: AccountContext,
  { orderType, tableLabel, seats }: Bill,
): OrderLocation {
  const state = listTableStates(database).find(({ table }) => table.label === tableLabel);
  if (!state || !seats.every((seat) => state.freeSeats.includes(seat))) return getCounterLocation(orderType);
  return { orderType, tableId: state.table.id, tableLabel, seats };
}

/** Opens a new order with the lines of `bill`, marked as already sent. Returns its id. */
export function reopenBill(context: AccountContext, bill: Bill): string {
  const { cryptography } = context.services;
  const { tokenNumber, customerName, customerPhone, businessCustomer, mealTime, discount } = bill;
  const lines = bill.lines
    .filter((line) => line.itemId !== PACKING_CHARGE_ID)
    .map((line) => ({
      ...getItemSnapshot(line),
      id: cryptography.createUuid(),
      note: null,
      seatNumber: null,
      sentQuantity: line.quantity,
      estimatedQuantity: 0,
    }));

  return storeOrder(context, {
    ...createEmptyOrder(context, cryptography.createUuid(), getReopenedLocation(context, bill)),
    tokenNumber,
    customerName,
    customerPhone,
    businessCustomer,
    mealTime,
    discount,
    packingChargePaise: bill.lines.find((line) => line.itemId === PACKING_CHARGE_ID)?.unitPricePaise ?? 0,
    lines,
  }).id;
}

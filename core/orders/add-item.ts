import { isSameProduct } from '@/core/billing/bill-draft';
import { findBillForOrder } from '@/core/billing/bill-queries';
import { MAX_LINE_QUANTITY } from '@/core/billing/calculate-bill';
import { RESTAURANT_SERVICE_SAC } from '@/core/billing/gst-rates';
import type { AccountContext } from '@/core/database/account-context';
import { CommandError } from '@/core/database/command-error';
import { findRecord } from '@/core/database/records';
import { categories, menuItems } from '@/core/menu/menu-tables';

import { findOpenOrder } from './order-queries';
import type { OpenOrder, OrderLine } from './order-tables';
import { createEmptyOrder, type OrderLocation, storeOrder, updateOrder } from './store-order';

export interface ItemSelection {
  itemId: string;
  variationId?: string | null;
  seatNumber?: number | null;
}

/** Where a new order is served. An order that was emptied passes itself, and so keeps its token and customer. */
export type OrderOrigin = OrderLocation &
  Partial<Pick<OpenOrder, 'tokenNumber' | 'customerName' | 'customerPhone'>>;

function createLine(
  { database, services }: AccountContext,
  { itemId, variationId = null, seatNumber = null }: ItemSelection,
): OrderLine {
  const item = findRecord(database, menuItems, itemId);
  const variation = item?.variations.find(({ id }) => id === variationId);
  const unitPricePaise = variationId === null ? item?.pricePaise : variation?.pricePaise;
  if (!item || item.isArchived || !item.isInStock || typeof unitPricePaise !== 'number') {
    throw new CommandError(
      'itemUnavailable',
      `item ${itemId} with variationId ${variationId} is not available`,
    );
  }
  return {
    id: services.cryptography.createUuid(),
    itemId,
    variationId,
    names: item.names,
    variationNames: variation?.names ?? null,
    categoryId: item.categoryId,
    // Another phone can delete the category while this one adds an item to it.
    categoryNames: findRecord(database, categories, item.categoryId)?.names ?? item.names,
    hsnCode: item.hsnCode ?? RESTAURANT_SERVICE_SAC,
    unitPricePaise,
    gstRate: item.gstRate,
    quantity: 1,
    note: null,
    seatNumber,
    sentQuantity: 0,
    estimatedQuantity: 0,
  };
}

function appendLine(lines: OrderLine[], newLine: OrderLine): OrderLine[] {
  const match = lines.find(
    (line) => isSameProduct(line, newLine) && line.note === null && line.seatNumber === newLine.seatNumber,
  );
  if (!match) return [...lines, newLine];
  if (match.quantity === MAX_LINE_QUANTITY) {
    throw new CommandError(
      'quantityTooLarge',
      `quantity of line ${match.id} is already ${MAX_LINE_QUANTITY}`,
    );
  }
  return lines.map((line) => (line === match ? { ...line, quantity: line.quantity + 1 } : line));
}

/** Adds one of an item. The first line creates the order `orderId` at `origin`. */
export function addItem(
  context: AccountContext,
  orderId: string,
  origin: OrderOrigin,
  selection: ItemSelection,
): OpenOrder {
  const { database } = context;
  return database.runTransaction(() => {
    const line = createLine(context, selection);
    const isNewOrder = !findOpenOrder(database, orderId) && !findBillForOrder(database, orderId);
    if (isNewOrder) {
      const { tokenNumber = null, customerName = null, customerPhone = null } = origin;
      return storeOrder(context, {
        ...createEmptyOrder(context, orderId, origin),
        tokenNumber,
        customerName,
        customerPhone,
        lines: [line],
      });
    }
    return updateOrder(context, orderId, ({ lines }) => ({ status: 'open', lines: appendLine(lines, line) }));
  });
}

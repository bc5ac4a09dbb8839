import { saveBill } from '@/core/billing/save-bill';
import { putRecord } from '@/core/database/records';
import { categories, menuItems } from '@/core/menu/menu-tables';
import { addItem } from '@/core/orders/add-item';
import { setLineQuantity } from '@/core/orders/edit-lines';
import { getCounterLocation } from '@/core/orders/store-order';
import { createOutlet } from '@/core/outlet/outlet';
import { diningTables } from '@/core/tables/dining-tables';

import { createTestContext } from './test-context';

const CATEGORY = {
  id: 'category-tiffin',
  names: { en: 'Tiffin', ta: 'டிபன்', hi: 'नाश्ता' },
  sortOrder: 0,
  isArchived: false,
};

/** An account whose outlet is in Tamil Nadu, with a GSTIN under the regular scheme. */
export function createOutletContext(outletFields = {}, contextOptions = {}) {
  const context = createTestContext(contextOptions);
  createOutlet(context, {
    name: 'Sample Bhavan',
    stateCode: '33',
    gstin: '33AAAAA0000A1Z9',
    gstScheme: 'regular',
    ...outletFields,
  });
  putRecord(context, categories, CATEGORY);
  return context;
}

export function createItem(context, name = 'Idli', pricePaise = 4000, fields = {}) {
  const item = {
    id: context.services.cryptography.createUuid(),
    categoryId: CATEGORY.id,
    names: { en: name, ta: null, hi: null },
    pricePaise,
    variations: [],
    gstRate: 5,
    hsnCode: null,
    mealTimes: ['tiffin', 'lunch', 'dinner'],
    isInStock: true,
    isArchived: false,
    sortOrder: 0,
    ...fields,
  };
  putRecord(context, menuItems, item);
  return item;
}

export function createTable(context, label = 'T1', seatCount = 4) {
  const table = { id: context.services.cryptography.createUuid(), label, seatCount, sortOrder: 0 };
  putRecord(context, diningTables, table);
  return table;
}

export function getTableLocation(table, seats) {
  return { orderType: 'dine', tableId: table.id, tableLabel: table.label, seats };
}

/** `entries` holds `[item, quantity, variationId?]`. The default location is a parcel at the counter. */
export function createOrder(context, entries, location = getCounterLocation('parcel')) {
  const orderId = context.services.cryptography.createUuid();
  let order;
  for (const [item, quantity, variationId] of entries) {
    order = addItem(context, orderId, location, { itemId: item.id, variationId });
    order = setLineQuantity(context, orderId, order.lines.at(-1).id, quantity);
  }
  return order;
}

export function createBill(context, entries, payment = { mode: 'cash' }) {
  return saveBill(context, createOrder(context, entries).id, payment);
}

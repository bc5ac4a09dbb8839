import { cancelBill } from '@/core/billing/amend-bill';
import { createBillDraft } from '@/core/billing/bill-draft';
import type { PaymentInput } from '@/core/billing/payments';
import { saveBill } from '@/core/billing/save-bill';
import type { AccountContext } from '@/core/database/account-context';
import { getMealTime } from '@/core/meal-times/meal-windows';
import type { MenuItem } from '@/core/menu/menu-tables';
import { addItem } from '@/core/orders/add-item';
import { setLineQuantity } from '@/core/orders/edit-lines';
import { requestPayment, setCustomer, setDiscount } from '@/core/orders/edit-order';
import { sendKot } from '@/core/orders/kot';
import { getOpenOrder } from '@/core/orders/order-queries';
import { getCounterLocation, type OrderLocation } from '@/core/orders/store-order';
import { listSeats } from '@/core/orders/table-status';
import { getOutlet } from '@/core/outlet/outlet';
import type { DiningTable } from '@/core/tables/dining-tables';
import { getTimeMsAt, type IsoDate, MINUTE_MS, parseIsoDate } from '@/core/time/india-time';

import { type DemoRandom, pickElement, createContextAt } from './demo-support';

export interface DemoOutlet {
  items: MenuItem[];
  tables: DiningTable[];
  random: DemoRandom;
}

// An hour appears once for each share of the day's bills that it has.
const BILL_HOURS = [7, 8, 8, 8, 9, 9, 10, 12, 13, 13, 13, 14, 14, 16, 17, 18, 19, 19, 20, 20, 20, 21];
const CANCELLATION_REASONS = ['Billed to the wrong table', 'Customer left', 'Wrong item entered'];

function getTableLocation(table: DiningTable, seats = listSeats(table)): OrderLocation {
  return { orderType: 'dine', tableId: table.id, tableLabel: table.label, seats };
}

function createRandomOrder(
  context: AccountContext,
  { items, random }: DemoOutlet,
  location: OrderLocation,
): string {
  const orderId = context.services.cryptography.createUuid();
  const mealTime = getMealTime(context.database, context.services.clock.getTimeMs());
  const servedItems = items.filter((item) => item.mealTimes.includes(mealTime));
  const lineCount = (location.tableId ? 2 : 1) + Math.floor(random() * 3);

  for (let index = 0; index < lineCount; index += 1) {
    const maxSortOrder = random() * 9;
    const item = pickElement(
      random,
      servedItems.filter(({ sortOrder }) => sortOrder <= maxSortOrder),
    );
    const variationId = item.pricePaise === null ? pickElement(random, item.variations).id : null;
    const line = addItem(context, orderId, location, { itemId: item.id, variationId }).lines.at(-1);
    if (line && random() < 0.45) setLineQuantity(context, orderId, line.id, 2 + Math.floor(random() * 2));
  }
  return orderId;
}

function choosePayment(context: AccountContext, random: DemoRandom, orderId: string): PaymentInput {
  const value = random();
  if (value < 0.52) return { mode: 'upi' };
  if (value < 0.9) return { mode: 'cash' };
  if (value < 0.97) return { mode: 'card' };

  const { totalPaise } = createBillDraft(
    getOutlet(context.database),
    getOpenOrder(context.database, orderId),
  );
  const cashPaise = Math.floor(totalPaise / 2000) * 1000;
  return {
    mode: 'split',
    parts: [
      { mode: 'cash', amountPaise: cashPaise },
      { mode: 'upi', amountPaise: totalPaise - cashPaise },
    ],
  };
}

function saveRandomBill(context: AccountContext, outlet: DemoOutlet): void {
  const { random, tables } = outlet;
  const location =
    random() < 0.6 ? getTableLocation(pickElement(random, tables)) : getCounterLocation('parcel');
  const orderId = createRandomOrder(context, outlet, location);
  if (random() < 0.05) setDiscount(context, orderId, { type: 'percent', percent: 10 });
  if (!location.tableId && random() < 0.2) setCustomer(context, orderId, { customerPhone: '9000000003' });

  const bill = saveBill(context, orderId, choosePayment(context, random, orderId));
  if (random() < 0.012)
    cancelBill(context, bill.id, { reason: pickElement(random, CANCELLATION_REASONS), isWasted: false });
}

/** Saves the bills of `date` whose time has passed. Weekends are busier. */
export function seedDemoBills(context: AccountContext, outlet: DemoOutlet, date: IsoDate): void {
  const { random } = outlet;
  const isWeekend = [0, 6].includes(parseIsoDate(date).day());
  const billTimes = Array.from({ length: Math.round((isWeekend ? 36 : 25) + random() * 10) }, () =>
    getTimeMsAt(date, pickElement(random, BILL_HOURS) * 60 + Math.floor(random() * 60)),
  );
  for (const timeMs of billTimes.sort((a, b) => a - b)) {
    if (timeMs <= context.services.clock.getTimeMs())
      saveRandomBill(createContextAt(context, timeMs), outlet);
  }
}

/** Leaves T2, T5 (two parties) and T9 occupied, T7 billed, and one parcel open. */
export function seedDemoOpenOrders(context: AccountContext, outlet: DemoOutlet): void {
  function openOrder(minutesAgo: number, tableLabel?: string, seats?: number[]): string {
    const pastContext = createContextAt(context, context.services.clock.getTimeMs() - minutesAgo * MINUTE_MS);
    const table = outlet.tables.find(({ label }) => label === tableLabel);
    const orderId = createRandomOrder(
      pastContext,
      outlet,
      table ? getTableLocation(table, seats) : getCounterLocation('parcel'),
    );
    sendKot(pastContext, orderId);
    return orderId;
  }

  requestPayment(context, openOrder(41, 'T7'));
  openOrder(24, 'T2');
  openOrder(18, 'T5', [1, 2]);
  openOrder(9, 'T9', [1, 2, 3, 4]);
  openOrder(6, 'T5', [3]);
  openOrder(3);
}

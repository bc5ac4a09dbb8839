import { cancelBill, correctPayment } from '@/core/billing/amend-bill';
import { listBillDetails } from '@/core/billing/bill-queries';
import { saveBill } from '@/core/billing/save-bill';
import { saveRecipe } from '@/core/inventory/recipes';
import { createStockItem } from '@/core/inventory/stock-items';
import { findStockLevel } from '@/core/inventory/stock-levels';
import { sumBy } from '@/core/money/arithmetic';
import { addItem } from '@/core/orders/add-item';
import { sendKot } from '@/core/orders/kot';
import { listOpenOrders } from '@/core/orders/order-queries';
import { getCounterLocation } from '@/core/orders/store-order';
import { listUnprintedJobs } from '@/core/printing/unprinted-jobs';
import { getSalesTotal } from '@/core/sales/sales-queries';
import { createDemoRandom, pickElement } from '@/dev/demo/demo-support';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { pairFakePrinter } from '@/test/support/pair-fake-printer';
import { waitUntilQueueIsIdle } from '@/test/support/printing-factories';
import { ITEMS } from '@/test/support/small-outlet';
import { dumpDatabase, restorePhone, setUpPhone } from '@/test/support/sync-phone';

import { FaultyPhone } from './faulty-phone';

const BILL_COUNT = 600;
const RICE_PER_IDLI_MILLI = 60;
const ALL_DATES = { startDate: '2000-01-01', endDate: '2100-01-01' };

const random = createDemoRandom(600);
const server = new InMemoryServer();
const savedBills = [];
const cancelledBillIds = new Set();
let phone;
let faultyPhone;
let riceId;

async function serveCustomer() {
  const orderId = phone.services.cryptography.createUuid();
  for (let tapCount = 1 + Math.floor(random() * 3); tapCount > 0; tapCount -= 1) {
    const itemId = pickElement(random, [ITEMS.idli, ITEMS.dosa, ITEMS.vada, ITEMS.tea]).id;
    faultyPhone.runCommand((context) => addItem(context, orderId, getCounterLocation('parcel'), { itemId }));
  }
  if (random() < 0.2) faultyPhone.runCommand((context) => sendKot(context, orderId));
  await faultyPhone.injectRandomEvents();

  const payment = { mode: pickElement(random, ['cash', 'upi', 'card']) };
  const bill = faultyPhone.runCommand((context) => saveBill(context, orderId, payment, { isPrinted: true }));
  savedBills.push(bill);
  await faultyPhone.injectRandomEvents();

  if (random() < 0.02) faultyPhone.runCommand((context) => correctPayment(context, bill.id, { mode: 'upi' }));
  if (random() < 0.02) {
    faultyPhone.runCommand((context) => cancelBill(context, bill.id, { reason: 'Mistake', isWasted: false }));
    cancelledBillIds.add(bill.id);
  }
}

beforeAll(async () => {
  phone = await setUpPhone(server);
  // The day starts close to 1 April, so that the clock changes cross into the next financial year and back.
  phone.services.clock.setTime('2027-03-31T16:00:00+05:30');
  riceId = createStockItem(phone.context, { name: 'Rice', unit: 'kg', lowStockMilli: null });
  saveRecipe(phone.context, { itemId: ITEMS.idli.id, variationId: null }, [
    { stockItemId: riceId, quantityMilli: RICE_PER_IDLI_MILLI },
  ]);
  pairFakePrinter(phone.context);
  faultyPhone = new FaultyPhone(phone, random);

  for (let index = 0; index < BILL_COUNT; index += 1) {
    phone.services.clock.advanceTime(90_000);
    await serveCustomer();
  }

  faultyPhone.clearFaults();
  await waitUntilQueueIsIdle(phone.context);
  faultyPhone.retryUnprintedJobs();
  await waitUntilQueueIsIdle(phone.context);
  await phone.runSync();
}, 1_200_000);

afterAll(() => faultyPhone.printQueue.stop());

function listPaidBills() {
  return savedBills.filter(({ id }) => !cancelledBillIds.has(id));
}

test('injects every kind of fault', () => {
  expect(Object.entries(faultyPhone.faultCounts).filter(([, count]) => count === 0)).toEqual([]);
});

test('keeps every saved bill as it was saved, and no other', () => {
  const indexById = (bills) => Object.fromEntries(bills.map((bill) => [bill.id, bill]));

  expect(indexById(listBillDetails(phone.database, undefined).map(({ bill }) => bill))).toEqual(
    indexById(savedBills),
  );
});

test.each([2026, 2027])(
  'numbers the bills of financial year %d without a gap or a repeat',
  (financialYear) => {
    const sequences = savedBills
      .filter((bill) => bill.financialYear === financialYear)
      .map((bill) => bill.sequence);

    expect(sequences.length).toBeGreaterThan(0);
    expect(sequences).toEqual(sequences.map((_, index) => index + 1));
  },
);

test('has daily totals that equal the sum of the paid bills', () => {
  expect(getSalesTotal(phone.database, ALL_DATES)).toMatchObject({
    count: listPaidBills().length,
    amountPaise: sumBy(listPaidBills(), (bill) => bill.totalPaise),
    cgstPaise: sumBy(listPaidBills(), (bill) => bill.cgstPaise),
  });
});

test('deducts the stock of each paid bill once', () => {
  const idliLines = listPaidBills().flatMap((bill) =>
    bill.lines.filter(({ itemId }) => itemId === ITEMS.idli.id),
  );

  expect(findStockLevel(phone.database, riceId).quantityMilli).toBe(
    -RICE_PER_IDLI_MILLI * sumBy(idliLines, (line) => line.quantity),
  );
});

test('leaves no order open', () => {
  expect(listOpenOrders(phone.database)).toEqual([]);
});

test('prints every waiting job once the printer is back', () => {
  expect(listUnprintedJobs(phone.database)).toEqual([]);
});

test('restores the same records and totals on a new phone', async () => {
  const newPhone = await restorePhone(server, 'B');

  expect(dumpDatabase(newPhone.database)).toEqual(dumpDatabase(phone.database));
});

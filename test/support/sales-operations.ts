// Random operations on two phones of one account, for property tests.
import fc from 'fast-check';

import { cancelBill, correctPayment } from '@/core/billing/amend-bill';
import { createBillDraft } from '@/core/billing/bill-draft';
import { listBillDetails } from '@/core/billing/bill-queries';
import { saveBill } from '@/core/billing/save-bill';
import { setCustomer, setDiscount } from '@/core/orders/edit-order';
import { getOpenOrder } from '@/core/orders/order-queries';
import { splitOrder } from '@/core/orders/split-order';
import { getCounterLocation } from '@/core/orders/store-order';
import { getOutlet, updateOutlet } from '@/core/outlet/outlet';
import { MINUTE_MS } from '@/core/time/india-time';

import { createItem, createOrder } from './billing-factories';
import { InMemoryServer } from './in-memory-server';
import { ITEMS } from './small-outlet';
import { restorePhone, setUpPhone } from './sync-phone';

const PRODUCT_COUNT = 6;
const BUSINESS_CUSTOMERS = [
  null,
  null,
  { name: 'Acme', address: null, gstin: '29AAAAA0000A1ZY', placeOfSupply: '33' },
  { name: 'Acme', address: null, gstin: '29AAAAA0000A1ZY', placeOfSupply: '29' },
  { name: 'Visitor', address: null, gstin: null, placeOfSupply: '32' },
];

const phoneIndex = fc.nat(1);
const paymentMode = fc.constantFrom('cash', 'upi', 'card', 'split');

const sale = fc.record({
  kind: fc.constant('sale'),
  phoneIndex,
  lines: fc.uniqueArray(fc.tuple(fc.nat(PRODUCT_COUNT - 1), fc.integer({ min: 1, max: 999 })), {
    minLength: 1,
    maxLength: 4,
    selector: ([productIndex]) => productIndex,
  }),
  orderType: fc.constantFrom('dine', 'parcel'),
  businessCustomer: fc.constantFrom(...BUSINESS_CUSTOMERS),
  discount: fc.option(
    fc.oneof(
      fc
        .integer({ min: 1, max: 10_000 })
        .map((hundredths) => ({ type: 'percent', percent: hundredths / 100 })),
      fc.integer({ min: 1, max: 1000 }).map((amountPaise) => ({ type: 'amount', amountPaise })),
    ),
    { freq: 2 },
  ),
  isSplit: fc.boolean(),
  paymentMode,
});

export const salesOperations = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: sale },
    fc.record({
      kind: fc.constant('cancel'),
      phoneIndex,
      billIndex: fc.nat(),
      reason: fc.constantFrom('Left', 'Mistake'),
    }),
    fc.record({ kind: fc.constant('correct'), phoneIndex, billIndex: fc.nat(), paymentMode }),
    fc.record({ kind: fc.constant('setPricing'), phoneIndex, pricesIncludeGst: fc.boolean() }),
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('sync'), phoneIndex }) },
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('wait'), phoneIndex, minuteCount: fc.nat(900) }) },
  ),
  { minLength: 12, maxLength: 30 },
);

function createPayment(mode, totalPaise) {
  if (mode !== 'split') return { mode };
  const cashPaise = Math.floor(totalPaise / 3);
  return {
    mode,
    parts: [
      { mode: 'cash', amountPaise: cashPaise },
      { mode: 'upi', amountPaise: totalPaise - cashPaise },
    ],
  };
}

function runSale(context, products, { lines, orderType, businessCustomer, discount, isSplit, paymentMode }) {
  const entries = lines.map(([index, quantity]) => [
    products[index].item,
    quantity,
    products[index].variationId,
  ]);
  const order = createOrder(context, entries, getCounterLocation(orderType));
  const orderIds = [order.id];
  if (isSplit && order.lines.length > 1) {
    const [{ id, quantity }] = order.lines;
    orderIds.push(
      splitOrder(context, order.id, { quantitiesByLineId: { [id]: Math.ceil(quantity / 2) }, seats: [] }).id,
    );
  }
  for (const orderId of orderIds) {
    setCustomer(context, orderId, { businessCustomer });
    setDiscount(context, orderId, discount);
    const { totalPaise } = createBillDraft(
      getOutlet(context.database),
      getOpenOrder(context.database, orderId),
    );
    saveBill(context, orderId, createPayment(paymentMode, totalPaise));
  }
}

function runAmendment(context, { kind, billIndex, reason, paymentMode }) {
  const paidBills = listBillDetails(context.database, undefined).filter(({ cancellation }) => !cancellation);
  const bill = paidBills[billIndex % paidBills.length]?.bill;
  if (!bill) return;
  if (kind === 'cancel') cancelBill(context, bill.id, { reason, isWasted: false });
  else correctPayment(context, bill.id, createPayment(paymentMode, bill.totalPaise));
}

/** Returns the two phones after `operations`, which start on 14 October 2026 and stay within that quarter. */
export async function runSalesOperations(operations) {
  const server = new InMemoryServer();
  const firstPhone = await setUpPhone(server);
  const defineProduct = (name, pricePaise, gstRate, hsnCode) => ({
    item: createItem(firstPhone.context, name, pricePaise, { gstRate, hsnCode, categoryId: 'drinks' }),
  });
  const products = [
    { item: ITEMS.idli },
    { item: ITEMS.coffee, variationId: 'small' },
    { item: ITEMS.coffee, variationId: 'large' },
    defineProduct('Milk', 2733, 0, '0401'),
    defineProduct('Cake', 19_999, 18, '1905'),
    defineProduct('Cola', 3751, 40, '2202'),
  ];
  updateOutlet(firstPhone.context, { packingChargePaise: 550, dayEndMinute: 150 });
  await firstPhone.runSync();
  const phones = [firstPhone, await restorePhone(server, 'B')];

  runSale(firstPhone.context, products, {
    lines: [[0, 1]],
    orderType: 'dine',
    businessCustomer: null,
    discount: null,
    isSplit: false,
    paymentMode: 'cash',
  });
  await firstPhone.runSync();
  await phones[1].runSync();

  for (const operation of operations) {
    const phone = phones[operation.phoneIndex];
    if (operation.kind === 'sale') runSale(phone.context, products, operation);
    else if (operation.kind === 'sync') await phone.runSync();
    else if (operation.kind === 'setPricing')
      updateOutlet(phone.context, { pricesIncludeGst: operation.pricesIncludeGst });
    else if (operation.kind === 'wait')
      for (const { services } of phones) services.clock.advanceTime(operation.minuteCount * MINUTE_MS);
    else runAmendment(phone.context, operation);
  }
  for (const phone of phones) await phone.runSync();
  return phones;
}

import fc from 'fast-check';

import { ApiError, isUnauthorized } from '@/core/api/api-error';
import { cancelBill, correctPayment } from '@/core/billing/amend-bill';
import { listBillDetails } from '@/core/billing/bill-queries';
import { saveBill } from '@/core/billing/save-bill';
import { saveMenuItem } from '@/core/menu/item-commands';
import { voidOrder } from '@/core/orders/edit-lines';
import { claimOrder } from '@/core/orders/edit-order';
import { listOpenOrders } from '@/core/orders/order-queries';
import { getSalesTotal } from '@/core/sales/sales-queries';
import { countPendingRecords } from '@/core/sync/pending-records';
import { MINUTE_MS } from '@/core/time/india-time';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { ITEMS } from '@/test/support/small-outlet';
import {
  dumpDatabase,
  openParcelOrder,
  restorePhone,
  saveBills,
  setUpPhone,
  signInPhone,
} from '@/test/support/sync-phone';

const ALL_DATES = { startDate: '2000-01-01', endDate: '2100-01-01' };

function pickByChoice(elements, choice) {
  return elements[choice % elements.length];
}

function pickPaidBill({ database }, choice) {
  return pickByChoice(
    listBillDetails(database).filter(({ cancellation }) => !cancellation),
    choice,
  )?.bill;
}

function claimAnyOrder({ context, database }, choice) {
  const order = pickByChoice(listOpenOrders(database), choice);
  return order && claimOrder(context, order.id);
}

/** The request after the first `successCount` fails with `serverFault`. */
async function syncWithFault(phone, serverFault, successCount) {
  const { network } = phone.services;
  const { server } = network;
  let requestCount = 0;
  network.serverFault = successCount === 0 ? serverFault : 'none';
  network.server = async (config) => {
    const response = await server(config);
    requestCount += 1;
    if (requestCount === successCount) network.serverFault = serverFault;
    return response;
  };
  await phone.runSync().catch((error) => expect(error).toBeInstanceOf(ApiError));
  Object.assign(network, { server, serverFault: 'none' });
}

const ACTIONS = {
  saveBill: ({ phone, savedBills }) => savedBills.push(...saveBills(phone.context, 1)),
  openOrder: ({ phone }) => openParcelOrder(phone.context, ITEMS.dosa.id),
  billOrder({ phone, choice, savedBills }) {
    const order = claimAnyOrder(phone, choice);
    if (order) savedBills.push(saveBill(phone.context, order.id, { mode: 'upi' }));
  },
  editOrder: ({ phone, choice }) => claimAnyOrder(phone, choice),
  voidOrder({ phone, choice }) {
    const order = claimAnyOrder(phone, choice);
    if (order) voidOrder(phone.context, order.id);
  },
  cancelBill({ phone, choice, cancelledIds }) {
    const bill = pickPaidBill(phone, choice);
    if (!bill) return;
    cancelBill(phone.context, bill.id, { reason: `Reason ${choice}`, isWasted: false });
    cancelledIds.add(bill.id);
  },
  correctPayment({ phone, choice }) {
    const bill = pickPaidBill(phone, choice);
    if (bill) correctPayment(phone.context, bill.id, { mode: pickByChoice(['card', 'upi'], choice) });
  },
  editPrice: ({ phone, choice }) =>
    saveMenuItem(phone.context, { ...ITEMS.idli, pricePaise: 100 * (choice + 1) }),
  setWrongClock: ({ phone: { services }, choice }) =>
    services.clock.setTime(services.clock.getTimeMs() + (choice - 50) * 60 * MINUTE_MS),
  sync: ({ phone }) => syncWithFault(phone, 'none', 0),
  loseResponse: ({ phone, choice }) => syncWithFault(phone, 'lost-response', choice % 4),
  return503: ({ phone, choice }) => syncWithFault(phone, 'unavailable', choice % 4),
  repeatOldPush: ({ server, choice, pushes }) =>
    pushes.length > 0 && server.handleRequest(pickByChoice(pushes, choice)).catch(() => {}),
  revokeToken: ({ phone }) =>
    phone.session.api
      .revokeDevice(phone.context.identity.deviceId)
      .catch((error) => expect(isUnauthorized(error)).toBe(true)),
  signInAgain: ({ phone }) => phone.signInAgain(),
  restartApp: ({ phone }) => phone.restartApp(),
  restoreServer: ({ server, backup }) => server.restoreBackup(backup),
};

const WEIGHTED_ACTION_NAMES = [
  ...Object.keys(ACTIONS),
  'saveBill',
  'saveBill',
  'sync',
  'sync',
  'sync',
  'signInAgain',
];

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  actionName: fc.constantFrom(...WEIGHTED_ACTION_NAMES),
  choice: fc.integer({ min: 0, max: 100 }),
});

async function runScenario(steps, maxPageSize) {
  const server = new InMemoryServer();
  const phones = [await setUpPhone(server), await restorePhone(server, 'B')];
  const scenarioState = {
    server,
    backup: server.createBackup(),
    savedBills: [],
    cancelledIds: new Set(),
    pushes: [],
  };
  server.maxPageSize = maxPageSize;
  server.beforeResponse = (config) => config.url === '/sync/push' && scenarioState.pushes.push(config);

  for (const { phoneIndex, actionName, choice } of steps) {
    await ACTIONS[actionName]({ ...scenarioState, phone: phones[phoneIndex], choice });
  }
  for (const phone of phones) await phone.signInAgain();
  for (const phone of [...phones, ...phones, ...phones]) await phone.runSync();

  const newPhone = await signInPhone(server, 'C');
  await newPhone.runSync();
  return { ...scenarioState, phones: [...phones, newPhone] };
}

test('two phones converge through faults, and no bill is lost, duplicated or given a repeated number', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 70, size: 'max' }),
    fc.integer({ min: 2, max: 20 }),
    async (steps, maxPageSize) => {
      const { phones, savedBills, cancelledIds } = await runScenario(steps, maxPageSize);

      const { database } = phones[0];
      const details = listBillDetails(database);
      const compareIds = (a, b) => a.id.localeCompare(b.id);
      expect(details.map(({ bill }) => bill).sort(compareIds)).toEqual(savedBills.sort(compareIds));
      expect(new Set(savedBills.map((bill) => bill.billNumber)).size).toBe(savedBills.length);
      expect(new Set(details.flatMap(({ cancellation }) => cancellation?.billId ?? []))).toEqual(
        cancelledIds,
      );
      expect(getSalesTotal(database, ALL_DATES).count).toBe(savedBills.length - cancelledIds.size);
      for (const phone of phones) {
        expect(dumpDatabase(phone.database)).toEqual(dumpDatabase(database));
        expect(countPendingRecords(phone.database)).toBe(0);
      }
      for (const phone of phones) phone.database.close();
    },
  );

  await fc.assert(property, { seed: 20261014, numRuns: 40 });
}, 300_000);

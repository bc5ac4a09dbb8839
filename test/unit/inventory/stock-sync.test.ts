import { cancelBill } from '@/core/billing/amend-bill';
import { billCancellations, bills } from '@/core/billing/bill-tables';
import { stockAdjustments, stockPurchases } from '@/core/inventory/inventory-tables';
import { markStockStale, rebuildStaleStock } from '@/core/inventory/stale-stock';
import { addAdjustment, addPurchase, deleteStockEntry } from '@/core/inventory/stock-entries';
import { findStockLevel } from '@/core/inventory/stock-levels';
import { addDays, getIndiaDate } from '@/core/time/india-time';
import { createDemoRandom, pickElement } from '@/dev/demo/demo-support';
import { createBill } from '@/test/support/billing-factories';
import { InMemoryServer } from '@/test/support/in-memory-server';
import { createIdliRice, createRecipe, createStock, dumpStockDays } from '@/test/support/inventory-factories';
import { ITEMS, seedSmallOutlet } from '@/test/support/small-outlet';
import { restorePhone, setUpPhone, syncPhones } from '@/test/support/sync-phone';
import { createTestContext } from '@/test/support/test-context';

const HOUR_MS = 3_600_000;

async function setUpTwoPhones(arrange) {
  const server = new InMemoryServer();
  const phoneA = await setUpPhone(server);
  const stockItemId = arrange(phoneA.context);
  await phoneA.runSync();
  const phoneB = await restorePhone(server, 'B');
  return {
    phoneA,
    phoneB,
    stockItemId,
    async syncAndListLevels() {
      await syncPhones([phoneA, phoneB]);
      return [phoneA, phoneB].map(({ database }) => findStockLevel(database, stockItemId));
    },
  };
}

test('15 bottles, sell 3, cancel, sync, and there are 15', async () => {
  const { phoneA, syncAndListLevels } = await setUpTwoPhones((context) => {
    const bottleId = createStock(context, 'Bottle', 15, 12, 'pc');
    createRecipe(context, ITEMS.tea.id, { [bottleId]: 1000 });
    return bottleId;
  });
  const bill = createBill(phoneA.context, [[ITEMS.tea, 3]]);
  await syncAndListLevels();

  cancelBill(phoneA.context, bill.id, { reason: 'Customer left', isWasted: false });

  expect(await syncAndListLevels()).toMatchObject([{ quantityMilli: 15_000 }, { quantityMilli: 15_000 }]);
});

test('a bill that both phones cancel returns its stock once', async () => {
  const { phoneA, phoneB, syncAndListLevels } = await setUpTwoPhones(createIdliRice);
  const bill = createBill(phoneA.context, [[ITEMS.idli, 3]]);
  await syncAndListLevels();
  phoneB.services.clock.advanceTime(24 * HOUR_MS);

  for (const { context } of [phoneA, phoneB])
    cancelBill(context, bill.id, { reason: 'Left', isWasted: false });

  expect(await syncAndListLevels()).toMatchObject([{ quantityMilli: 10_000 }, { quantityMilli: 10_000 }]);
});

test('sales on two phones both reduce the stock', async () => {
  const { phoneA, phoneB, syncAndListLevels } = await setUpTwoPhones(createIdliRice);

  createBill(phoneA.context, [[ITEMS.idli, 2]]);
  createBill(phoneB.context, [[ITEMS.idli, 3]]);

  expect(await syncAndListLevels()).toMatchObject([{ quantityMilli: 9700 }, { quantityMilli: 9700 }]);
});

test("a count absorbs another phone's earlier sale that arrives after it", async () => {
  const { phoneA, phoneB, stockItemId, syncAndListLevels } = await setUpTwoPhones(createIdliRice);
  createBill(phoneB.context, [[ITEMS.idli, 5]]);
  phoneA.services.clock.advanceTime(60_000);
  addAdjustment(phoneA.context, stockItemId, { kind: 'count', quantityMilli: 9000 });
  phoneB.services.clock.advanceTime(120_000);
  createBill(phoneB.context, [[ITEMS.idli, 1]]);

  expect(await syncAndListLevels()).toMatchObject([{ quantityMilli: 8940 }, { quantityMilli: 8940 }]);
});

/** Runs random commands over about two weeks. The clock sometimes stands still or goes back. */
async function createRandomHistory(random) {
  const context = createTestContext();
  await seedSmallOutlet(context);
  const { clock } = context.services;
  const stockItemIds = [createIdliRice(context), createStock(context, 'Oil', 2, 140, 'l')];
  createRecipe(context, ITEMS.dosa.id, { [stockItemIds[0]]: 800, [stockItemIds[1]]: 250 });
  const billIds = [];
  const entryIds = [];

  for (let stepCount = 0; stepCount < 150; stepCount += 1) {
    const timeMs = clock.getTimeMs() + pickElement(random, [0, 1, 2, 3, 9, -3]) * HOUR_MS;
    clock.setTime(new Date(timeMs).toISOString());
    const stockItemId = pickElement(random, stockItemIds);
    const quantityMilli = Math.ceil(random() * 5000);
    const value = random();
    if (value < 0.55) {
      billIds.push(createBill(context, [[pickElement(random, [ITEMS.idli, ITEMS.dosa]), 2]]).id);
    } else if (value < 0.7) {
      const date = addDays(getIndiaDate(timeMs), pickElement(random, [0, 0, -2]));
      entryIds.push(
        addPurchase(context, stockItemId, { quantityMilli, unitCostPaise: random() * 9000, date }),
      );
    } else if (value < 0.85) {
      const kind = pickElement(random, ['wastage', 'count']);
      entryIds.push(addAdjustment(context, stockItemId, { kind, quantityMilli }));
    } else if (value < 0.95 && billIds.length > 0) {
      cancelBill(context, billIds.shift(), { reason: 'Left', isWasted: random() < 0.3 });
    } else if (entryIds.length > 0) {
      deleteStockEntry(context, entryIds.shift());
    }
  }
  return context.database;
}

function listShuffledChanges(database, random) {
  return [bills, billCancellations, stockPurchases, stockAdjustments]
    .flatMap((table) =>
      database.orm
        .select()
        .from(table)
        .all()
        .map((row) => ({ table, row, sortKey: random() })),
    )
    .sort((a, b) => a.sortKey - b.sortKey);
}

function applyChanges(database, changes) {
  for (const { table, row } of changes) database.orm.insert(table).values(row).run();
  markStockStale(database, changes);
}

test.each([11, 222, 3333])('records in any order give what the commands gave (seed %d)', async (seed) => {
  const random = createDemoRandom(seed);
  const original = await createRandomHistory(random);
  const changes = listShuffledChanges(original, random);
  const { database } = createTestContext();

  while (changes.length > 0) {
    applyChanges(database, changes.splice(0, Math.ceil(random() * 6)));
    if (random() < 0.6) await rebuildStaleStock(database);
  }
  await rebuildStaleStock(database);

  expect(dumpStockDays(original).length).toBeGreaterThan(10);
  expect(dumpStockDays(database)).toEqual(dumpStockDays(original));
});

test('an interrupted rebuild resumes', async () => {
  const random = createDemoRandom(5);
  const original = await createRandomHistory(random);
  const { database } = createTestContext();
  applyChanges(database, listShuffledChanges(original, random));
  await expect(rebuildStaleStock(database, AbortSignal.abort())).rejects.toThrow('aborted');

  await rebuildStaleStock(database);

  expect(dumpStockDays(database)).toEqual(dumpStockDays(original));
});

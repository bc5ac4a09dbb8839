import { addAdjustment, addPurchase, deleteStockEntry } from '@/core/inventory/stock-entries';
import { listStockHistory } from '@/core/inventory/stock-history';
import { updateStockItem } from '@/core/inventory/stock-items';
import { countLowStockItems, findStockLevel, getStockStatus } from '@/core/inventory/stock-levels';
import { createBill, createItem, createOutletContext } from '@/test/support/billing-factories';
import { createRecipe, createStock } from '@/test/support/inventory-factories';

const HOUR_MS = 3_600_000;
const TEN_KG_AT_60 = { quantityMilli: 10_000, unitCostPaise: 6000 };

let context;
let riceId;
let meals;

beforeEach(() => {
  context = createOutletContext();
  riceId = createStock(context, 'Rice', 10, 50);
  meals = createItem(context, 'Meals');
  createRecipe(context, meals.id, { [riceId]: 1000 });
});

function getRice() {
  return findStockLevel(context.database, riceId);
}

function sellKilograms(quantity) {
  context.services.clock.advanceTime(HOUR_MS);
  createBill(context, [[meals, quantity]]);
  context.services.clock.advanceTime(HOUR_MS);
}

test('a purchase updates the quantity and the average cost', () => {
  addPurchase(context, riceId, TEN_KG_AT_60);

  expect(getRice()).toMatchObject({ quantityMilli: 20_000, averageCostPaise: 5500 });
});

test.each([
  ['zero', 10, 10_000],
  ['negative', 20, 0],
])('a purchase at %s stock sets the average to its own cost', (_, soldQuantity, expectedMilli) => {
  sellKilograms(soldQuantity);

  addPurchase(context, riceId, TEN_KG_AT_60);

  expect(getRice()).toMatchObject({ quantityMilli: expectedMilli, averageCostPaise: 6000 });
});

test("a purchase is averaged with the quantity at its time, not the day's first or last", () => {
  sellKilograms(5);
  addPurchase(context, riceId, { quantityMilli: 5000, unitCostPaise: 6000 });
  sellKilograms(8);

  expect(getRice()).toMatchObject({ quantityMilli: 2000, averageCostPaise: 5500 });
});

test('a backdated purchase counts from the start of its date', () => {
  context.services.clock.advanceTime(24 * HOUR_MS);
  sellKilograms(10);
  context.services.clock.advanceTime(24 * HOUR_MS);

  addPurchase(context, riceId, { ...TEN_KG_AT_60, date: '2026-10-15' });

  expect(getRice()).toMatchObject({ quantityMilli: 10_000, averageCostPaise: 5500 });
});

test('stock that was counted before any purchase takes the cost of the first one', () => {
  const oilId = createStock(context, 'Oil', 0, 0);
  addAdjustment(context, oilId, { kind: 'count', quantityMilli: 10_000 });

  addPurchase(context, oilId, TEN_KG_AT_60);

  expect(findStockLevel(context.database, oilId)).toMatchObject({
    quantityMilli: 20_000,
    averageCostPaise: 6000,
  });
});

test('wastage reduces the quantity and keeps the average', () => {
  addAdjustment(context, riceId, { kind: 'wastage', quantityMilli: 1500 });

  expect(getRice()).toMatchObject({ quantityMilli: 8500, averageCostPaise: 5000 });
});

test('a count in the middle of the day absorbs the earlier sales only', () => {
  sellKilograms(2);
  addAdjustment(context, riceId, { kind: 'count', quantityMilli: 7000 });
  sellKilograms(3);

  expect(getRice().quantityMilli).toBe(4000);
});

test('a count in the same millisecond as a bill comes after it', () => {
  createBill(context, [[meals, 2]]);

  addAdjustment(context, riceId, { kind: 'count', quantityMilli: 7000 });

  expect(getRice().quantityMilli).toBe(7000);
});

test('removing a wrong purchase recomputes the average through the later ones', () => {
  const wrongId = addPurchase(context, riceId, { quantityMilli: 10_000, unitCostPaise: 600_000 });
  context.services.clock.advanceTime(48 * HOUR_MS);
  addPurchase(context, riceId, TEN_KG_AT_60);

  deleteStockEntry(context, wrongId);

  expect(getRice()).toMatchObject({ quantityMilli: 20_000, averageCostPaise: 5500 });
});

test("removing an item's only purchase leaves it with no stock and no cost", () => {
  const oilId = createStock(context, 'Oil', 0, 0);

  deleteStockEntry(context, addPurchase(context, oilId, TEN_KG_AT_60));

  expect(findStockLevel(context.database, oilId)).toMatchObject({ quantityMilli: 0, averageCostPaise: null });
});

test('the history lists each day newest first, with consecutive sales summed', () => {
  sellKilograms(1);
  sellKilograms(2);
  context.services.clock.advanceTime(24 * HOUR_MS);
  addAdjustment(context, riceId, { kind: 'count', quantityMilli: 6500 });

  expect(listStockHistory(context.database, riceId, 10).days).toMatchObject([
    { date: '2026-10-15', movements: [{ kind: 'count', changeMilli: -500, balanceMilli: 6500 }] },
    {
      date: '2026-10-14',
      movements: [
        { kind: 'sale', changeMilli: -3000, balanceMilli: 7000 },
        { kind: 'opening', changeMilli: 10_000, balanceMilli: 10_000 },
      ],
    },
  ]);
});

test.each([
  [7, 'normal', 0],
  [8, 'low', 1],
  [11, 'negative', 1],
])('selling %d of 10 kg with a low level of 2 kg leaves the stock %s', (quantity, status, lowCount) => {
  updateStockItem(context, riceId, { name: 'Rice', lowStockMilli: 2000 });

  sellKilograms(quantity);

  expect(getStockStatus(getRice())).toBe(status);
  expect(countLowStockItems(context.database)).toBe(lowCount);
});

import { cancelAndRebill, cancelBill } from '@/core/billing/amend-bill';
import { findBillDetail } from '@/core/billing/bill-queries';
import { saveBill } from '@/core/billing/save-bill';
import { calculateMargin, listDishesByMargin, listItemDishes } from '@/core/inventory/dishes';
import { addPurchase } from '@/core/inventory/stock-entries';
import { deleteStockItem } from '@/core/inventory/stock-items';
import { findStockLevel } from '@/core/inventory/stock-levels';
import { updateOutlet } from '@/core/outlet/outlet';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { createBill, createItem, createOrder, createOutletContext } from '@/test/support/billing-factories';
import { createRecipe, createStock } from '@/test/support/inventory-factories';

let context;
let riceId;
let idli;

beforeEach(() => {
  context = createOutletContext();
  riceId = createStock(context, 'Rice', 10, 50);
  idli = createItem(context, 'Idli', 4000);
  createRecipe(context, idli.id, { [riceId]: 60 });
});

function getRiceMilli() {
  return findStockLevel(context.database, riceId).quantityMilli;
}

describe('saving a bill', () => {
  test('records the stock used and its cost, and deducts it', () => {
    const bill = createBill(context, [[idli, 2]]);

    expect(bill.lines[0]).toMatchObject({
      stockUsed: [{ stockItemId: riceId, quantityMilli: 120 }],
      foodCostPaise: 600,
    });
    expect(getRiceMilli()).toBe(9880);
  });

  test('records no food cost for a dish without a recipe', () => {
    const bill = createBill(context, [[createItem(context, 'Tea'), 1]]);

    expect(bill.lines[0]).toMatchObject({ stockUsed: [], foodCostPaise: null });
  });

  test('deducts stock but records no food cost while an ingredient has no purchase', () => {
    createRecipe(context, idli.id, { [riceId]: 60, [createStock(context, 'Dal', 0, 0)]: 20 });

    const bill = createBill(context, [[idli, 1]]);

    expect(bill.lines[0].foodCostPaise).toBeNull();
    expect(getRiceMilli()).toBe(9940);
  });

  test('deducts stock but records no food cost while history is being restored', () => {
    updateSyncProgress(context.database, { restoreStage: 'history' });

    const bill = createBill(context, [[idli, 1]]);

    expect(bill.lines[0].foodCostPaise).toBeNull();
    expect(getRiceMilli()).toBe(9940);
  });

  test('keeps its food cost after a later purchase', () => {
    const { id } = createBill(context, [[idli, 1]]);

    addPurchase(context, riceId, { quantityMilli: 10_000, unitCostPaise: 9000 });

    expect(findBillDetail(context.database, id).bill.lines[0].foodCostPaise).toBe(300);
  });

  test('deducts once, whichever write fails before the retry', () => {
    const order = createOrder(context, [[idli, 1]]);
    const quantitiesAfterFailure = [];

    for (let writeNumber = 1, isSaved = false; !isSaved; writeNumber += 1) {
      context.services.databaseFiles.failWrite(writeNumber);
      try {
        isSaved = Boolean(saveBill(context, order.id, { mode: 'cash' }));
      } catch {
        quantitiesAfterFailure.push(getRiceMilli());
      }
    }

    expect(new Set(quantitiesAfterFailure)).toEqual(new Set([10_000]));
    expect(getRiceMilli()).toBe(9940);
  });

  test("uses a variation's own recipe instead of the item's", () => {
    const variations = ['half', 'full'].map((id) => ({
      id,
      names: { en: id, ta: null, hi: null },
      pricePaise: 9000,
    }));
    const biryani = createItem(context, 'Biryani', null, { variations });
    createRecipe(context, biryani.id, { [riceId]: 200, [createStock(context, 'Ghee', 1, 600)]: 20 });
    createRecipe(context, biryani.id, { [riceId]: 110 }, 'half');

    const bill = createBill(context, [
      [biryani, 1, 'half'],
      [biryani, 1, 'full'],
    ]);

    expect(bill.lines.map(({ foodCostPaise }) => foodCostPaise)).toEqual([550, 2200]);
    expect(getRiceMilli()).toBe(9690);
  });
});

describe('cancelling a bill', () => {
  test.each([
    [false, 10_000],
    [true, 9820],
  ])('with isWasted %s leaves %d g', (isWasted, expectedMilli) => {
    const bill = createBill(context, [[idli, 3]]);

    cancelBill(context, bill.id, { reason: 'Customer left', isWasted });

    expect(getRiceMilli()).toBe(expectedMilli);
  });

  test('returns what the bill used, although the recipe has changed', () => {
    const bill = createBill(context, [[idli, 3]]);
    createRecipe(context, idli.id, { [riceId]: 500 });
    context.services.clock.setTime('2026-10-20T10:00:00+05:30');

    cancelBill(context, bill.id, { reason: 'Customer left', isWasted: false });

    expect(getRiceMilli()).toBe(10_000);
  });

  test('and billing it again uses the stock once', () => {
    const bill = createBill(context, [[idli, 3]]);

    saveBill(context, cancelAndRebill(context, bill.id, 'Wrong table'), { mode: 'cash' });

    expect(getRiceMilli()).toBe(9820);
  });
});

describe('deleting a stock item that a recipe uses', () => {
  test("leaves the recipe's other ingredients", () => {
    const dalId = createStock(context, 'Dal', 5, 100);
    createRecipe(context, idli.id, { [riceId]: 60, [dalId]: 20 });

    deleteStockItem(context, dalId);

    expect(createBill(context, [[idli, 1]]).lines[0]).toMatchObject({
      stockUsed: [{ stockItemId: riceId, quantityMilli: 60 }],
      foodCostPaise: 300,
    });
  });

  test('leaves the dish without a recipe when it was the only ingredient', () => {
    deleteStockItem(context, riceId);

    expect(createBill(context, [[idli, 1]]).lines[0].foodCostPaise).toBeNull();
  });
});

describe('margin', () => {
  test.each([
    [false, 3700],
    [true, 3510],
  ])(
    'of a ₹40 dish that costs ₹3, with pricesIncludeGst %s, is %d paise',
    (pricesIncludeGst, marginPaise) => {
      updateOutlet(context, { pricesIncludeGst });

      const [dish] = listItemDishes(context.database, idli.id);

      expect(calculateMargin(dish)).toMatchObject({ foodCostPaise: 300, marginPaise });
    },
  );

  test('orders the dishes from the lowest, with those that have no recipe last', () => {
    createItem(context, 'Tea');
    createRecipe(context, createItem(context, 'Meals', 4000).id, { [riceId]: 400 });

    expect(listDishesByMargin(context.database).map(({ names }) => names.en)).toEqual([
      'Meals',
      'Idli',
      'Tea',
    ]);
  });
});

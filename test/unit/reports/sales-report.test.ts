import { cancelBill } from '@/core/billing/amend-bill';
import { listFigureBills } from '@/core/reports/figure-bills';
import { getGrossMargin } from '@/core/reports/gross-margin';
import { getChangePercent, getComparison } from '@/core/reports/sales-figures';
import { getSalesReport } from '@/core/reports/sales-report';
import { ZERO_MEASURES } from '@/core/sales/sales-tables';
import { createBill, createItem } from '@/test/support/billing-factories';
import { createRecipe, createStock } from '@/test/support/inventory-factories';
import { createReportContext, OCTOBER } from '@/test/support/report-factories';

const TODAY = { startDate: '2026-10-14', endDate: '2026-10-14' };

/** Saves a bill of ₹42 at each of `times`, which are in India. */
function createSales(times, outletFields = {}) {
  const context = createReportContext(outletFields);
  const idli = createItem(context);
  const bills = times.map((time) => {
    context.services.clock.setTime(`${time}:00+05:30`);
    return createBill(context, [[idli, 1]]);
  });
  return { context, database: context.database, bills };
}

test('charts every day of a month, including days without bills', () => {
  const { database } = createSales(['2026-10-02T09:00', '2026-10-02T10:00']);

  const { unit, points } = getSalesReport(database, OCTOBER).series;

  expect(unit).toBe('day');
  expect(points.map((point) => point.amountPaise)).toEqual([0, 8400, ...Array(29).fill(0)]);
});

test('groups a long range by month', () => {
  const { database } = createSales(['2026-08-19T09:00', '2026-08-31T09:00', '2026-10-01T09:00']);

  const { series } = getSalesReport(database, { startDate: '2026-08-20', endDate: '2026-10-14' });

  expect(series).toMatchObject({
    unit: 'month',
    points: [{ billCount: 1 }, { billCount: 0 }, { billCount: 1 }],
  });
});

test('charts a single day after the six days before it', () => {
  const { database } = createSales(['2026-10-08T09:00', '2026-10-14T09:00']);

  const { series, figures } = getSalesReport(database, TODAY);

  expect(series.points.map((point) => point.billCount)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  expect(figures.billCount).toBe(1);
});

test('puts the hours after midnight at the end of the business day', () => {
  const { database } = createSales(['2026-10-14T19:30', '2026-10-15T01:15'], { dayEndMinute: 120 });

  expect(getSalesReport(database, TODAY).hours.map(({ hour }) => hour)).toEqual([19, 20, 21, 22, 23, 0, 1]);
});

test('groups cancellations by reason', () => {
  const { context, database, bills } = createSales(Array(3).fill('2026-10-14T09:00'));
  ['Mistake', 'Customer left', 'Mistake'].forEach((reason, index) =>
    cancelBill(context, bills[index].id, { reason, isWasted: false }),
  );

  expect(getSalesReport(database, TODAY).cancellations).toEqual([
    { reason: 'Mistake', billCount: 2, amountPaise: 8400 },
    { reason: 'Customer left', billCount: 1, amountPaise: 4200 },
  ]);
});

describe('comparison', () => {
  const NOON_MS = Date.parse('2026-10-14T12:00:00+05:30');

  test('compares today with yesterday up to the same time', () => {
    const { context, database, bills } = createSales([
      '2026-10-13T09:00',
      '2026-10-13T10:00',
      '2026-10-13T20:00',
    ]);
    cancelBill(context, bills[1].id, { reason: 'Mistake', isWasted: false });

    expect(getComparison(database, { preset: 'today' }, '2026-10-14', NOON_MS)).toMatchObject({
      isUpToCurrentTime: true,
      figures: { salesPaise: 4200, billCount: 1, cancelledCount: 1, cancelledPaise: 4200 },
    });
  });

  test('cuts only the last day of a longer running period', () => {
    const { database } = createSales(['2026-10-06T20:00', '2026-10-07T09:00', '2026-10-07T20:00']);

    expect(getComparison(database, { preset: 'last7Days' }, '2026-10-14', NOON_MS).figures.billCount).toBe(2);
  });

  test('compares a finished day with the whole day before it', () => {
    const { database } = createSales(['2026-10-12T09:00', '2026-10-12T20:00']);

    expect(getComparison(database, { preset: 'yesterday' }, '2026-10-14', NOON_MS).figures.billCount).toBe(2);
  });

  test('has no percentage when the previous figure is zero', () => {
    expect([getChangePercent(150, 100), getChangePercent(150, 0)]).toEqual([50, null]);
  });
});

describe('gross margin', () => {
  test('covers only the sales that had a recipe', () => {
    const total = {
      ...ZERO_MEASURES,
      taxablePaise: 1000_00,
      costedTaxablePaise: 400_00,
      foodCostPaise: 100_00,
    };

    expect(getGrossMargin(total)).toEqual({
      costedSalesPaise: 400_00,
      foodCostPaise: 100_00,
      marginPaise: 300_00,
      marginPercent: 75,
      recipeSharePercent: 40,
    });
  });

  test('uses the cost at the time of each bill', () => {
    const context = createReportContext();
    const [idli, tea] = [createItem(context), createItem(context, 'Tea', 1000)];
    createRecipe(context, idli.id, { [createStock(context, 'Rice', 10, 50)]: 60 });
    createBill(context, [
      [idli, 2],
      [tea, 2],
    ]);
    createRecipe(context, idli.id, { [createStock(context, 'Millet', 10, 200)]: 60 });

    const margin = getGrossMargin(getSalesReport(context.database, TODAY).total);

    expect(margin).toMatchObject({ foodCostPaise: 6_00, marginPaise: 74_00, recipeSharePercent: 80 });
  });

  test('is unknown when no sale had a recipe', () => {
    expect(getGrossMargin({ ...ZERO_MEASURES, taxablePaise: 1000_00 })).toBeNull();
  });
});

test('pages the bills behind a figure, newest first', () => {
  const { database, bills } = createSales(['2026-10-01T09:00', '2026-10-02T09:00', '2026-10-02T10:00']);

  const page = listFigureBills(database, { ...OCTOBER, dimension: 'total', key: '' }, 2);

  expect(page).toMatchObject({ bills: [{ id: bills[2].id }, { id: bills[1].id }], hasMore: true });
});

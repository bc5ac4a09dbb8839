import { cancelBill, correctPayment } from '@/core/billing/amend-bill';
import { addCashMovement, removeCashMovement, setOpeningCash } from '@/core/cash/cash-commands';
import { getCashDay, getDifferencePaise, isClosingPending, isPastCashDay } from '@/core/cash/cash-day';
import { getCurrentBusinessDate } from '@/core/outlet/outlet';
import { updateSyncProgress } from '@/core/sync/sync-progress';
import { createBill, createItem } from '@/test/support/billing-factories';
import { closeWithTotal, TODAY, YESTERDAY } from '@/test/support/cash-factories';
import { listLoggedActivities } from '@/test/support/command-assertions';
import { createReportContext } from '@/test/support/report-factories';

const MILK = { kind: 'paidOut', amountPaise: 500_00, note: 'Milk' };
const CHANGE = { kind: 'paidIn', amountPaise: 300_00, note: 'Change' };

let context;
let idli;

beforeEach(() => {
  context = createReportContext({ dayEndMinute: 4 * 60 });
  idli = createItem(context);
});

function getToday() {
  return getCashDay(context.database, TODAY);
}

describe('expected cash', () => {
  test('opening 2,000, cash bills of 84 at 23:50 and 42 at 00:20, and 500 paid out give 1,626', () => {
    setOpeningCash(context, TODAY, 2000_00);
    context.services.clock.setTime('2026-10-14T23:50:00+05:30');
    createBill(context, [[idli, 2]]);
    context.services.clock.setTime('2026-10-15T00:20:00+05:30');
    createBill(context, [[idli, 1]]);
    addCashMovement(context, getCurrentBusinessDate(context), MILK);

    expect(getToday().figures).toMatchObject({ salesPaise: 126_00, expectedPaise: 1626_00 });
  });

  test('needs no opening', () => {
    createBill(context, [[idli, 2]]);

    expect(getToday()).toMatchObject({ hasOpening: false, figures: { expectedPaise: 84_00 } });
  });

  test('includes cash paid in', () => {
    addCashMovement(context, TODAY, CHANGE);

    expect(getToday().figures.expectedPaise).toBe(300_00);
  });

  test('includes only the cash part of a split payment', () => {
    const parts = [
      { mode: 'cash', amountPaise: 60_00 },
      { mode: 'upi', amountPaise: 150_00 },
    ];
    createBill(context, [[idli, 5]], { mode: 'split', parts });

    expect(getToday().figures).toMatchObject({ upiSalesPaise: 150_00, expectedPaise: 60_00 });
  });

  test('excludes the change given to a customer', () => {
    createBill(context, [[idli, 2]], { mode: 'cash', receivedPaise: 500_00 });

    expect(getToday().figures.expectedPaise).toBe(84_00);
  });
});

describe('cash entries', () => {
  test('a first opening and cash paid in are not logged', () => {
    setOpeningCash(context, TODAY, 2000_00);
    setOpeningCash(context, TODAY, 2000_00);
    addCashMovement(context, TODAY, CHANGE);

    expect(listLoggedActivities(context)).toEqual([]);
  });

  test('a changed opening replaces the first and is logged', () => {
    setOpeningCash(context, TODAY, 2000_00);

    setOpeningCash(context, TODAY, 200_00);

    expect(getToday().figures.openingPaise).toBe(200_00);
    expect(listLoggedActivities(context)).toEqual([
      { kind: 'openingCashChange', previousAmountPaise: 2000_00, amountPaise: 200_00 },
    ]);
  });

  test('a removed payout leaves both the payout and its removal in the log', () => {
    removeCashMovement(context, addCashMovement(context, TODAY, MILK));

    expect(getToday().figures.expectedPaise).toBe(0);
    expect(listLoggedActivities(context)).toEqual([
      { ...MILK, kind: 'cashPaidOut' },
      { ...MILK, kind: 'cashOutRemoval' },
    ]);
  });

  test('removing cash paid in twice logs one removal', () => {
    const entryId = addCashMovement(context, TODAY, CHANGE);

    removeCashMovement(context, entryId);
    removeCashMovement(context, entryId);

    expect(listLoggedActivities(context)).toEqual([{ ...CHANGE, kind: 'cashInRemoval' }]);
  });

  test('a payout is rolled back when its log entry cannot be written', () => {
    context.services.databaseFiles.failWrite(3);

    expect(() => addCashMovement(context, TODAY, MILK)).toThrow();
    expect(getToday().movements).toEqual([]);
  });
});

describe('closing', () => {
  test.each([
    [80_00, -4_00],
    [84_00, 0],
    [100_00, 16_00],
  ])('a count of %i paise against 8400 differs by %i', (countedPaise, differencePaise) => {
    createBill(context, [[idli, 2]]);

    expect(getDifferencePaise(closeWithTotal(context, TODAY, countedPaise))).toBe(differencePaise);
  });

  test("closing the next morning excludes the new day's bills", () => {
    createBill(context, [[idli, 2]]);
    context.services.clock.setTime('2026-10-15T08:00:00+05:30');
    createBill(context, [[idli, 1]]);

    expect(closeWithTotal(context, TODAY, 84_00).figures.expectedPaise).toBe(84_00);
  });

  test.each([
    ['a bill', () => createBill(context, [[idli, 1]], { mode: 'upi' })],
    ['a cancellation', (bill) => cancelBill(context, bill.id, { reason: 'Mistake', isWasted: false })],
    ['a payment correction', (bill) => correctPayment(context, bill.id, { mode: 'upi' })],
    ['a payout', () => addCashMovement(context, TODAY, MILK)],
    ['an opening', () => setOpeningCash(context, TODAY, 100_00)],
  ])('%s after the closing marks the day as changed and leaves the closing as it was', (_, changeDay) => {
    const bill = createBill(context, [[idli, 2]]);
    const closing = closeWithTotal(context, TODAY, 84_00);

    changeDay(bill);

    expect(getToday().hasChangedSinceClosing).toBe(true);
    expect(getToday().closing).toEqual(closing);
  });

  test('a recount takes the current figures and keeps the earlier count', () => {
    createBill(context, [[idli, 2]]);
    const { closedAt } = closeWithTotal(context, TODAY, 80_00);
    createBill(context, [[idli, 1]]);

    closeWithTotal(context, TODAY, 126_00);

    expect(getToday()).toMatchObject({
      hasChangedSinceClosing: false,
      closing: {
        figures: { expectedPaise: 126_00 },
        earlierCounts: [{ closedAt, expectedPaise: 84_00, countedPaise: 80_00 }],
      },
    });
  });

  test('saving the same count twice adds no earlier count', () => {
    closeWithTotal(context, TODAY, 80_00);

    expect(closeWithTotal(context, TODAY, 80_00).earlierCounts).toEqual([]);
  });

  test('a day that has not started cannot be closed', () => {
    expect(() => closeWithTotal(context, '2026-10-15', 0)).toThrow(
      expect.objectContaining({ code: 'futureDate' }),
    );
  });

  test('a closing is pending only for an unclosed day with activity', () => {
    createBill(context, [[idli, 1]]);
    addCashMovement(context, YESTERDAY, MILK);
    closeWithTotal(context, YESTERDAY, 0);

    const results = [TODAY, YESTERDAY, '2026-10-12'].map((date) => isClosingPending(context.database, date));

    expect(results).toEqual([true, false, false]);
  });
});

describe('while history is being restored', () => {
  test.each([
    ['a closing', () => closeWithTotal(context, TODAY, 0)],
    ['an opening', () => setOpeningCash(context, TODAY, 0)],
  ])('%s is refused', (_, runCommand) => {
    updateSyncProgress(context.database, { restoreStage: 'history' });

    expect(runCommand).toThrow(expect.objectContaining({ code: 'historyIncomplete' }));
  });

  test('a payout is recorded, and the day is not marked as changed', () => {
    closeWithTotal(context, TODAY, 0);
    updateSyncProgress(context.database, { restoreStage: 'history' });

    addCashMovement(context, TODAY, MILK);

    expect(getToday()).toMatchObject({ figures: { paidOutPaise: 500_00 }, hasChangedSinceClosing: false });
  });
});

describe('isPastCashDay', () => {
  test.each([
    [TODAY, false],
    [YESTERDAY, false],
    ['2026-10-12', true],
  ])('for the unclosed day %s returns %s', (businessDate, expected) => {
    expect(isPastCashDay(context.database, businessDate, TODAY)).toBe(expected);
  });

  test.each([
    ['03:59', true],
    ['04:00', false],
  ])('for a yesterday closed at %s, with the day ending at 04:00, returns %s', (time, expected) => {
    context.services.clock.setTime(`${TODAY}T${time}:00+05:30`);

    closeWithTotal(context, YESTERDAY, 0);

    expect(isPastCashDay(context.database, YESTERDAY, TODAY)).toBe(expected);
  });

  test("stays true after the owner's recount of yesterday", () => {
    context.services.clock.setTime(`${YESTERDAY}T22:00:00+05:30`);
    closeWithTotal(context, YESTERDAY, 0);
    context.services.clock.setTime(`${TODAY}T09:00:00+05:30`);

    closeWithTotal(context, YESTERDAY, 100_00);

    expect(isPastCashDay(context.database, YESTERDAY, TODAY)).toBe(true);
  });
});

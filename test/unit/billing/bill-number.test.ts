import fc from 'fast-check';

import { cancelBill } from '@/core/billing/amend-bill';
import { formatBillNumber } from '@/core/billing/bill-number';
import { listBillDetails } from '@/core/billing/bill-queries';
import { billCounters } from '@/core/billing/bill-tables';
import { confirmClock, getClockWarning, recordServerTime } from '@/core/billing/clock-warning';
import { saveBill } from '@/core/billing/save-bill';
import { putRecord } from '@/core/database/records';
import { createBill, createItem, createOrder, createOutletContext } from '@/test/support/billing-factories';
import { reopenTestContext } from '@/test/support/test-context';

function createBillAt(context, time) {
  context.services.clock.setTime(time);
  return createBill(context, [[createItem(context), 1]]);
}

test('numbers the first bill of the first phone INV2627-0001', () => {
  const context = createOutletContext({}, { billSeries: '' });

  expect(createBillAt(context, '2026-10-14T13:00:00+05:30').billNumber).toBe('INV2627-0001');
});

test('restarts the sequence on 1 April in India, when it is still 31 March in UTC', () => {
  const context = createOutletContext({}, { billSeries: '' });
  createBillAt(context, '2027-03-31T23:59:00+05:30');

  expect(createBillAt(context, '2027-04-01T05:15:00+05:30').billNumber).toBe('INV2728-0001');
});

test("continues another phone's sequence in a new series", () => {
  const context = createOutletContext({}, { billSeries: 'B' });
  putRecord(context, billCounters, {
    id: 'bill-counter:2026:',
    series: '',
    financialYear: 2026,
    lastSequence: 100,
  });

  expect(createBillAt(context, '2026-10-14T13:00:00+05:30').billNumber).toBe('INV2627B-0101');
});

test('keeps a started series consecutive when another phone is ahead', () => {
  const context = createOutletContext({}, { billSeries: 'B' });
  createBillAt(context, '2026-10-14T13:00:00+05:30');
  putRecord(context, billCounters, {
    id: 'bill-counter:2026:',
    series: '',
    financialYear: 2026,
    lastSequence: 100,
  });

  expect(createBillAt(context, '2026-10-14T13:05:00+05:30').sequence).toBe(2);
});

test('fits the longest number in 16 characters', () => {
  expect(formatBillNumber('INV', { series: 'ZZ', financialYear: 2026, sequence: 999_999 })).toHaveLength(16);
});

test('leaves no gap or repeat after failures, cancellations, restarts and clock changes', () => {
  const stepArbitrary = fc.record({
    time: fc.constantFrom(
      '2027-03-30T10:00:00+05:30',
      '2027-03-31T23:59:00+05:30',
      '2027-04-01T00:01:00+05:30',
    ),
    failingWriteNumber: fc.nat(12),
    isCancelled: fc.boolean(),
    isRestarted: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }), (steps) => {
      let context = createOutletContext();
      const item = createItem(context);
      for (const step of steps) {
        context.services.clock.setTime(step.time);
        const order = createOrder(context, [[item, 1]]);
        context.services.databaseFiles.failWrite(step.failingWriteNumber);
        try {
          const bill = saveBill(context, order.id, { mode: 'cash' });
          if (step.isCancelled) cancelBill(context, bill.id, { reason: 'Mistake', isWasted: false });
        } catch {
          // An injected failure must use no number.
        }
        context.services.databaseFiles.failWrite(0);
        if (step.isRestarted) context = reopenTestContext(context);
      }

      const savedBills = listBillDetails(context.database, undefined).map(({ bill }) => bill);
      for (const financialYear of [2026, 2027]) {
        const sequences = savedBills
          .filter((bill) => bill.financialYear === financialYear)
          .map((bill) => bill.sequence);
        expect(sequences.sort((a, b) => a - b)).toEqual(sequences.map((_, index) => index + 1));
      }
    }),
    { seed: 2, numRuns: 25 },
  );
});

describe('the clock warning', () => {
  test("appears when the date is before the last bill's", () => {
    const context = createOutletContext();
    createBillAt(context, '2026-10-14T13:00:00+05:30');

    context.services.clock.setTime('2026-10-13T13:00:00+05:30');

    expect(getClockWarning(context)).toEqual({ kind: 'beforeLastBill', lastBillDate: '2026-10-14' });
  });

  test('does not return after a bill on a future date was followed by one on the right date', () => {
    const context = createOutletContext();
    createBillAt(context, '2027-10-14T13:00:00+05:30');
    createBillAt(context, '2026-10-14T13:00:00+05:30');

    context.services.clock.setTime('2026-10-15T09:00:00+05:30');

    expect(getClockWarning(context)).toBeNull();
  });

  test('does not appear for an earlier time on the same date', () => {
    const context = createOutletContext();
    createBillAt(context, '2026-10-14T13:00:00+05:30');

    context.services.clock.setTime('2026-10-14T12:50:00+05:30');

    expect(getClockWarning(context)).toBeNull();
  });

  test("appears when the clock is far from the server's", () => {
    const context = createOutletContext();
    const serverTimeMs = Date.parse('2026-10-16T13:00:00+05:30');

    recordServerTime(context, serverTimeMs);

    expect(getClockWarning(context)).toEqual({ kind: 'differsFromServer', serverTimeMs });
  });

  test('stops once the cashier has confirmed the clock', () => {
    const context = createOutletContext();
    recordServerTime(context, Date.parse('2026-10-16T13:00:00+05:30'));

    confirmClock(context);

    expect(getClockWarning(context)).toBeNull();
  });
});

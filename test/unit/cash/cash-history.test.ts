import { addCashMovement, setOpeningCash } from '@/core/cash/cash-commands';
import { getClosingReport, listOpeningSuggestions } from '@/core/cash/cash-history';
import { closeWithTotal, TODAY, YESTERDAY } from '@/test/support/cash-factories';
import { createReportContext, OCTOBER } from '@/test/support/report-factories';

/** `countsByDate` maps a date to its counted paise. Each day opens with ₹2,000. */
function createClosedDays(countsByDate) {
  const context = createReportContext();
  for (const [date, countedPaise] of Object.entries(countsByDate)) {
    setOpeningCash(context, date, 2000_00);
    closeWithTotal(context, date, countedPaise);
  }
  return context;
}

test('suggests the last count and the last opening before the date, across a holiday', () => {
  const { database } = createClosedDays({ '2026-10-10': 1_00, '2026-10-11': 2400_00, [TODAY]: 2_00 });

  expect(listOpeningSuggestions(database, TODAY)).toEqual([
    { source: 'lastCount', businessDate: '2026-10-11', amountPaise: 2400_00 },
    { source: 'lastOpening', businessDate: '2026-10-11', amountPaise: 2000_00 },
  ]);
});

test('suggests an amount once', () => {
  const { database } = createClosedDays({ [YESTERDAY]: 2000_00 });

  expect(listOpeningSuggestions(database, TODAY)).toHaveLength(1);
});

test('sums shortages and excesses apart, over the whole range', () => {
  const { database } = createClosedDays({
    '2026-09-30': 0,
    '2026-10-01': 1900_00,
    [YESTERDAY]: 2100_00,
    [TODAY]: 1980_00,
  });

  expect(getClosingReport(database, OCTOBER, 1)).toMatchObject({
    closingCount: 3,
    shortPaise: 120_00,
    overPaise: 100_00,
  });
});

test('lists the newest closings up to the limit, and marks a changed day', () => {
  const context = createClosedDays({ '2026-10-01': 0, [YESTERDAY]: 0, [TODAY]: 0 });
  addCashMovement(context, YESTERDAY, { kind: 'paidIn', amountPaise: 1_00, note: 'Change' });

  expect(getClosingReport(context.database, OCTOBER, 2).rows).toMatchObject([
    { closing: { businessDate: TODAY }, hasChangedSinceClosing: false },
    { closing: { businessDate: YESTERDAY }, hasChangedSinceClosing: true },
  ]);
});

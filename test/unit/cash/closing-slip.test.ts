import { addCashMovement, closeDay, setOpeningCash } from '@/core/cash/cash-commands';
import { createClosingSlip } from '@/core/cash/closing-slip';
import { getOutlet } from '@/core/outlet/outlet';
import { formatReceiptText } from '@/core/whatsapp/receipt-text';
import { createBill, createItem } from '@/test/support/billing-factories';
import { closeWithTotal, TODAY } from '@/test/support/cash-factories';
import { createReportContext } from '@/test/support/report-factories';

function listSlipLines(context, closing, hasChanged = false) {
  return formatReceiptText(createClosingSlip(getOutlet(context.database), closing, hasChanged))
    .split('\n')
    .filter((line) => !line.startsWith('─'));
}

test('shows the sales, the working of the expected cash, the difference and the details', () => {
  const context = createReportContext();
  setOpeningCash(context, TODAY, 2000_00);
  createBill(context, [[createItem(context), 3]]);
  addCashMovement(context, TODAY, { kind: 'paidOut', amountPaise: 500_00, note: 'Milk' });
  const denominations = [{ denominationPaise: 200_00, count: 8 }];

  const closing = closeDay(context, TODAY, {
    countedPaise: 1600_00,
    denominations,
    note: 'Coins not counted',
  });

  expect(listSlipLines(context, closing)).toEqual([
    '*Sample Bhavan*',
    '*Day closing: 14 Oct 2026*',
    'Counted 14/10/2026, 1:00 PM',
    '*Sales (1 bill): 126.00*',
    'Cash: 126.00',
    'UPI: 0.00',
    'Opening cash: 2,000.00',
    'Cash sales: 126.00',
    'Cash in: 0.00',
    'Cash out: -500.00',
    '*Expected cash: 1,626.00*',
    '*Counted cash: 1,600.00*',
    '*Short by: 26.00*',
    'Remark: Coins not counted',
    '*Cash out*',
    'Milk: 500.00',
    '*Notes and coins*',
    '200 x 8: 1,600.00',
  ]);
});

test('shows the difference of a count that a recount replaced', () => {
  const context = createReportContext();
  setOpeningCash(context, TODAY, 2000_00);
  closeWithTotal(context, TODAY, 1500_00);

  const lines = listSlipLines(context, closeWithTotal(context, TODAY, 2000_00));

  expect(lines.slice(-3)).toEqual(['*Earlier counts*', '14/10/2026, 1:00 PM: 1,500.00', 'Short by: 500.00']);
});

test('says when the day changed after the count', () => {
  const context = createReportContext();

  expect(listSlipLines(context, closeWithTotal(context, TODAY, 0), true)).toContain(
    '*(Changed after closing)*',
  );
});

test.each([
  ['ta', '*அதிகம்: 10.00*'],
  ['hi', '*ज़्यादा: 10.00*'],
])('uses the print language %s', (printLanguage, expectedLine) => {
  const context = createReportContext({ printLanguage });

  expect(listSlipLines(context, closeWithTotal(context, TODAY, 10_00))).toContain(expectedLine);
});

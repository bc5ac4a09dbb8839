import type { BillDetail } from '@/core/billing/bill-queries';
import { defineAmountColumn, type TotalledColumn, TotalledSheet } from '@/core/export/totalled-sheet';
import type { Workbook } from '@/core/export/workbook';
import { getMonthOfDate } from '@/core/time/date-ranges';
import { formatMonth } from '@/locales/format-dates';

import type { GstReturn } from './gst-return';

const COLUMNS: TotalledColumn[] = [
  { heading: 'Month', type: 'text', width: 20 },
  { heading: 'Bills issued', type: 'number', width: 14, isTotalled: true },
  { heading: 'Cancelled', type: 'number', width: 14, isTotalled: true },
  ...['Value of supplies', 'Round-off', 'Turnover'].map(defineAmountColumn),
];

const ZERO_MONTH = { issuedCount: 0, cancelledCount: 0, valuePaise: 0, turnoverPaise: 0 };

/** A composition outlet files no GSTR-1. It pays tax on its turnover, which this lists by month. */
export class CompositionReturn implements GstReturn {
  readonly formName = 'Turnover';
  private readonly totalsByMonth = new Map<string, typeof ZERO_MONTH>();

  addBill({ bill, cancellation }: BillDetail): void {
    const month = getMonthOfDate(bill.invoiceDate);
    const totals = this.totalsByMonth.get(month) ?? { ...ZERO_MONTH };
    this.totalsByMonth.set(month, totals);
    totals.issuedCount += 1;
    if (cancellation) {
      totals.cancelledCount += 1;
      return;
    }
    totals.valuePaise += bill.taxablePaise;
    totals.turnoverPaise += bill.totalPaise;
  }

  writeSheets(workbook: Workbook): void {
    const sheet = new TotalledSheet(workbook, 'Turnover', COLUMNS);
    for (const [month, { issuedCount, cancelledCount, valuePaise, turnoverPaise }] of this.totalsByMonth) {
      const amounts = [valuePaise, turnoverPaise - valuePaise, turnoverPaise];
      sheet.addRow([formatMonth(month, 'en'), issuedCount, cancelledCount, ...amounts]);
    }
    sheet.addTotalRow();
  }
}

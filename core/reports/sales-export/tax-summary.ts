import type { Bill } from '@/core/billing/bill-tables';
import { getTaxPaise } from '@/core/billing/calculate-bill';
import { defineAmountColumn, type TotalledColumn, TotalledSheet } from '@/core/export/totalled-sheet';
import type { Workbook } from '@/core/export/workbook';

import { getRateKey, TaxTotals } from '../tax-totals';
import { TAX_COLUMNS } from './bill-rows';

const COLUMNS: TotalledColumn[] = [
  { heading: 'Description', type: 'text', width: 22 },
  { heading: 'GST rate (%)', type: 'number', width: 14 },
  { heading: 'Bills', type: 'number', width: 10 },
  ...TAX_COLUMNS,
  ...['Total tax', 'Amount'].map(defineAmountColumn),
];

function describeRate(gstRate: number | null): string {
  if (gstRate === null) return 'Bills of supply';
  return gstRate === 0 ? 'Nil rated' : `GST ${gstRate}%`;
}

/** One row per rate and one for round-off, so that the total amount equals the total of the Bills sheet. */
export class TaxSummary {
  private readonly rates = new TaxTotals<{ gstRate: number | null }>();
  private roundOffPaise = 0;

  addPaidBill(bill: Bill): void {
    this.roundOffPaise += bill.roundOffPaise;
    if (bill.taxMode === 'none') this.rates.addAmounts('none', { gstRate: null }, bill);
    for (const group of bill.taxGroups) {
      this.rates.addAmounts(getRateKey(group.gstRate), { gstRate: group.gstRate }, group);
    }
  }

  writeSheet(workbook: Workbook): void {
    const sheet = new TotalledSheet(workbook, 'Tax summary', COLUMNS);
    for (const row of this.rates.listRows()) {
      const { gstRate, count, taxablePaise, cgstPaise, sgstPaise, igstPaise } = row;
      const taxPaise = getTaxPaise(row);
      const amounts = [taxablePaise, cgstPaise, sgstPaise, igstPaise, taxPaise, taxablePaise + taxPaise];
      sheet.addRow([describeRate(gstRate), gstRate, count, ...amounts]);
    }
    sheet.addRow(['Round-off', ...COLUMNS.slice(2).map(() => null), this.roundOffPaise]);
    sheet.addTotalRow();
  }
}

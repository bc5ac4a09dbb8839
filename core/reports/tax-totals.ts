import type { TaxAmounts } from '@/core/billing/calculate-bill';

/** Running sums of tax amounts by a string key. `Fields` describes the group and is taken from its first entry. */
export class TaxTotals<Fields extends object> {
  private readonly rowsByKey = new Map<string, Fields & TaxAmounts & { count: number }>();

  addAmounts(key: string, fields: Fields, amounts: TaxAmounts, count = 1): void {
    let row = this.rowsByKey.get(key);
    if (!row) {
      row = { ...fields, count: 0, taxablePaise: 0, cgstPaise: 0, sgstPaise: 0, igstPaise: 0 };
      this.rowsByKey.set(key, row);
    }
    row.count += count;
    row.taxablePaise += amounts.taxablePaise;
    row.cgstPaise += amounts.cgstPaise;
    row.sgstPaise += amounts.sgstPaise;
    row.igstPaise += amounts.igstPaise;
  }

  /** In order of key. */
  listRows(): (Fields & TaxAmounts & { count: number })[] {
    return [...this.rowsByKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, row]) => row);
  }
}

/** A key part that sorts in order of rate. */
export function getRateKey(gstRate: number): string {
  return String(gstRate).padStart(3, '0');
}

import type { BillDetail } from '@/core/billing/bill-queries';
import type { Bill } from '@/core/billing/bill-tables';
import { getTaxPaise, type TaxGroup } from '@/core/billing/calculate-bill';
import { RESTAURANT_SERVICE_SAC } from '@/core/billing/gst-rates';
import type { Workbook } from '@/core/export/workbook';
import type { CellValue } from '@/core/export/worksheet';

import { formatPlaceOfSupply } from '../export-labels';
import { getRateKey, TaxTotals } from '../tax-totals';
import { groupDocumentRanges, type IssuedDocument } from './document-ranges';
import type { GstReturn } from './gst-return';
import { writeGstr1Sheets } from './gstr1-template';

/** An inter-state invoice to an unregistered customer is listed on its own above this value, since August 2024. */
const B2C_LARGE_THRESHOLD_PAISE = 100_000_00;
const SERVICE_CODE_PREFIX = '99';

type HsnTotals = TaxTotals<{ hsnCode: string; gstRate: number }>;

function describeSupply(isInterState: boolean, isRegistered: boolean): string {
  return `${isInterState ? 'Inter' : 'Intra'}-State supplies to ${isRegistered ? '' : 'un'}registered persons`;
}

const SUPPLY_DESCRIPTIONS = [true, false].flatMap((isRegistered) =>
  [true, false].map((isInterState) => describeSupply(isInterState, isRegistered)),
);

function createHsnRows(totals: HsnTotals): CellValue[][] {
  return totals.listRows().map((row) => {
    // A service has no unit, and the portal requires its quantity to be 0.
    const isService = row.hsnCode.startsWith(SERVICE_CODE_PREFIX);
    return [
      row.hsnCode,
      row.hsnCode === RESTAURANT_SERVICE_SAC ? 'Restaurant services' : null,
      isService ? 'NA' : 'NOS-NUMBERS',
      isService ? 0 : row.count,
      row.taxablePaise + getTaxPaise(row),
      row.gstRate,
      row.taxablePaise,
      row.igstPaise,
      row.cgstPaise,
      row.sgstPaise,
      0,
    ];
  });
}

/** The return of a regular-scheme outlet. A cancelled bill counts only as a document issued. */
export class Gstr1Return implements GstReturn {
  readonly formName = 'GSTR1';
  private readonly b2bRows: CellValue[][] = [];
  private readonly b2cLargeRows: CellValue[][] = [];
  private readonly b2cSmallTotals = new TaxTotals<{ placeOfSupply: string; gstRate: number }>();
  private readonly nilRatedPaise = new Map(SUPPLY_DESCRIPTIONS.map((description) => [description, 0]));
  private readonly b2bHsnTotals: HsnTotals = new TaxTotals();
  private readonly b2cHsnTotals: HsnTotals = new TaxTotals();
  private readonly documents: IssuedDocument[] = [];

  addBill({ bill, cancellation }: BillDetail): void {
    const { billNumber, sequence } = bill;
    this.documents.push({ billNumber, sequence, isCancelled: cancellation !== null });
    if (cancellation) return;

    for (const group of bill.taxGroups) this.addTaxGroup(bill, group);
    const hsnTotals = bill.businessCustomer?.gstin ? this.b2bHsnTotals : this.b2cHsnTotals;
    for (const line of bill.lines) {
      const { hsnCode, gstRate } = line;
      hsnTotals.addAmounts(`${hsnCode}:${getRateKey(gstRate)}`, { hsnCode, gstRate }, line, line.quantity);
    }
  }

  writeSheets(workbook: Workbook): void {
    writeGstr1Sheets(workbook, {
      'b2b,sez,de': this.b2bRows,
      b2cl: this.b2cLargeRows,
      b2cs: this.b2cSmallTotals
        .listRows()
        .map((row) => ['OE', row.placeOfSupply, null, row.gstRate, row.taxablePaise, 0]),
      exemp: [...this.nilRatedPaise].map(([description, amountPaise]) => [description, amountPaise, 0, 0]),
      'hsn(b2b)': createHsnRows(this.b2bHsnTotals),
      'hsn(b2c)': createHsnRows(this.b2cHsnTotals),
      docs: groupDocumentRanges(this.documents).map(({ first, last, totalCount, cancelledCount }) => [
        'Invoices for outward supply',
        first.billNumber,
        last.billNumber,
        totalCount,
        cancelledCount,
      ]),
    });
  }

  private addTaxGroup(bill: Bill, group: TaxGroup): void {
    const { gstRate, taxablePaise } = group;
    const customer = bill.businessCustomer;
    const isInterState = bill.placeOfSupply !== bill.outlet.stateCode;
    const placeOfSupply = formatPlaceOfSupply(bill.placeOfSupply);
    const invoice = [bill.billNumber, bill.invoiceDate, bill.totalPaise, placeOfSupply];
    const amounts = [gstRate, taxablePaise, 0];

    if (gstRate === 0) {
      const description = describeSupply(isInterState, Boolean(customer?.gstin));
      this.nilRatedPaise.set(description, (this.nilRatedPaise.get(description) ?? 0) + taxablePaise);
    } else if (customer?.gstin) {
      this.b2bRows.push([
        customer.gstin,
        customer.name,
        ...invoice,
        'N',
        null,
        'Regular B2B',
        null,
        ...amounts,
      ]);
    } else if (isInterState && bill.totalPaise > B2C_LARGE_THRESHOLD_PAISE) {
      this.b2cLargeRows.push([...invoice, null, ...amounts]);
    } else {
      this.b2cSmallTotals.addAmounts(
        `${placeOfSupply}:${getRateKey(gstRate)}`,
        { placeOfSupply, gstRate },
        group,
      );
    }
  }
}

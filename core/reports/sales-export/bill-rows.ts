import { type BillDetail, getCurrentPayments } from '@/core/billing/bill-queries';
import { type Bill, type BillLine, PAYMENT_MODES } from '@/core/billing/bill-tables';
import { getTaxPaise } from '@/core/billing/calculate-bill';
import { defineAmountColumn, type TotalledColumn } from '@/core/export/totalled-sheet';
import type { CellValue } from '@/core/export/worksheet';
import { sumBy } from '@/core/money/arithmetic';
import { getLineName } from '@/core/orders/line-name';
import { getMinuteOfDay } from '@/core/time/india-time';
import { resources } from '@/locales';

import { formatPlaceOfSupply } from '../export-labels';

const { mealTimes, orderTypes, paymentModes } = resources.en.common;

export const TAX_COLUMNS = ['Taxable value', 'CGST', 'SGST/UTGST', 'IGST'].map(defineAmountColumn);

const BILL_IDENTITY_COLUMNS: TotalledColumn[] = [
  { heading: 'Bill number', type: 'text', width: 21 },
  { heading: 'Date', type: 'date', width: 13 },
];

export const BILL_COLUMNS: TotalledColumn[] = [
  ...BILL_IDENTITY_COLUMNS,
  { heading: 'Time', type: 'time', width: 12 },
  { heading: 'Status', type: 'text', width: 12 },
  ...['Subtotal', 'Discount'].map(defineAmountColumn),
  ...TAX_COLUMNS,
  ...['Round-off', 'Total', ...PAYMENT_MODES.map((mode) => paymentModes[mode])].map(defineAmountColumn),
  defineAmountColumn('Cancelled amount'),
  { heading: 'Cancellation reason', type: 'text', width: 28 },
  { heading: 'Business day', type: 'date', width: 14 },
  { heading: 'Meal time', type: 'text', width: 12 },
  { heading: 'Order type', type: 'text', width: 12 },
  { heading: 'Table', type: 'text', width: 12 },
  { heading: 'Customer', type: 'text', width: 28 },
  { heading: 'Customer phone', type: 'text', width: 17 },
  { heading: 'Customer GSTIN', type: 'text', width: 21 },
  { heading: 'Place of supply', type: 'text', width: 22 },
];

export const ITEM_COLUMNS: TotalledColumn[] = [
  ...BILL_IDENTITY_COLUMNS,
  { heading: 'Item', type: 'text', width: 34 },
  { heading: 'Category', type: 'text', width: 22 },
  { heading: 'HSN/SAC', type: 'text', width: 12 },
  { heading: 'Quantity', type: 'number', width: 12, isTotalled: true },
  { heading: 'Price', type: 'amount', width: 12 },
  defineAmountColumn('Discount'),
  { heading: 'GST rate (%)', type: 'number', width: 14 },
  ...TAX_COLUMNS,
  defineAmountColumn('Amount'),
];

/** A cancelled bill's amount cells are empty, so that summing a column in the spreadsheet excludes it too. */
export function createBillRow(detail: BillDetail): CellValue[] {
  const { bill, cancellation } = detail;
  const payments = getCurrentPayments(detail);
  const amounts = [
    bill.subtotalPaise,
    bill.discountPaise,
    bill.taxablePaise,
    bill.cgstPaise,
    bill.sgstPaise,
    bill.igstPaise,
    bill.roundOffPaise,
    bill.totalPaise,
    ...PAYMENT_MODES.map((mode) =>
      sumBy(payments, (payment) => (payment.mode === mode ? payment.amountPaise : 0)),
    ),
  ];
  return [
    bill.billNumber,
    bill.invoiceDate,
    getMinuteOfDay(bill.createdAt),
    cancellation ? 'Cancelled' : 'Paid',
    ...(cancellation ? amounts.map(() => null) : amounts),
    cancellation ? bill.totalPaise : null,
    cancellation?.reason ?? null,
    bill.businessDate,
    mealTimes[bill.mealTime],
    orderTypes[bill.orderType],
    bill.tableLabel,
    bill.businessCustomer?.name ?? bill.customerName,
    bill.customerPhone,
    bill.businessCustomer?.gstin ?? null,
    formatPlaceOfSupply(bill.placeOfSupply),
  ];
}

export function createItemRow(bill: Bill, line: BillLine): CellValue[] {
  return [
    bill.billNumber,
    bill.invoiceDate,
    getLineName(line, 'en'),
    line.categoryNames.en,
    line.hsnCode,
    line.quantity,
    line.unitPricePaise,
    line.discountPaise,
    bill.taxMode === 'none' ? null : line.gstRate,
    line.taxablePaise,
    line.cgstPaise,
    line.sgstPaise,
    line.igstPaise,
    line.taxablePaise + getTaxPaise(line),
  ];
}

import { z } from 'zod';

import { activityEntries } from '@/core/activity/activity-tables';
import { billCancellations, bills, PAYMENT_MODES, paymentCorrections } from '@/core/billing/bill-tables';
import { CASH_ENTRY_KINDS, cashEntries, dayClosings } from '@/core/cash/cash-tables';
import type { RecordTable } from '@/core/database/records';
import {
  recipes,
  STOCK_UNITS,
  stockAdjustments,
  stockItems,
  stockPurchases,
} from '@/core/inventory/inventory-tables';
import { LANGUAGES } from '@/core/locale/language';
import { MEAL_TIMES, mealSchedules } from '@/core/meal-times/meal-time-tables';
import { categories, menuItems } from '@/core/menu/menu-tables';
import { openOrders } from '@/core/orders/order-tables';
import { outlets } from '@/core/outlet/outlet-tables';
import { ATTENDANCE_KINDS, MONEY_KINDS, salaryEntries, staffMembers } from '@/core/staff/staff-tables';

type ColumnSchemas = Partial<Record<string, z.ZodType>>;

const text = z.string();
const nullableText = text.nullable();
const number = z.number();
const date = z.iso.date();
const quantity = z.int().positive();
const amount = z.int().nonnegative();
const names = z.object({ en: text, ta: nullableText, hi: nullableText });
const mealTime = z.enum(MEAL_TIMES);
const language = z.enum(LANGUAGES);
const gstScheme = z.enum(['regular', 'composition']).nullable();
const payments = z.array(z.object({ mode: z.enum(PAYMENT_MODES), amountPaise: number }));
const taxAmounts = { taxablePaise: number, cgstPaise: number, sgstPaise: number, igstPaise: number };

const itemSnapshot = z.object({
  itemId: text,
  variationId: nullableText,
  names,
  variationNames: names.nullable(),
  categoryId: text,
  categoryNames: names,
  hsnCode: text,
  unitPricePaise: amount,
  quantity,
  gstRate: number,
});

const orderColumns = {
  mealTime,
  orderType: z.enum(['dine', 'parcel']),
  seats: z.array(number),
  businessCustomer: z
    .object({ name: text, address: nullableText, gstin: nullableText, placeOfSupply: text })
    .nullable(),
  discount: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('percent'), percent: z.number().min(0).max(100) }),
      z.object({ type: z.literal('amount'), amountPaise: amount }),
    ])
    .nullable(),
};

/** The compiler checks that each schema's output has its column's type. */
function defineSchemas<Table extends RecordTable>(
  table: Table,
  schemas: { [Name in keyof Table['$inferSelect']]?: z.ZodType<Table['$inferSelect'][Name]> },
): [RecordTable, ColumnSchemas] {
  return [table, schemas as ColumnSchemas];
}

/**
 * What billing and the daily totals assume of a pulled column beyond its SQL type. A record that fails is not
 * restored, so a schema must accept every value that a command can write.
 */
export const COLUMN_SCHEMAS = new Map<RecordTable, ColumnSchemas>([
  defineSchemas(outlets, { addressLines: z.array(text), gstScheme, printLanguage: language }),
  defineSchemas(mealSchedules, {
    windows: z.array(z.object({ mealTime, startMinute: number, endMinute: number })),
  }),
  defineSchemas(categories, { names }),
  defineSchemas(menuItems, {
    names,
    pricePaise: amount.nullable(),
    variations: z.array(z.object({ id: text, names, pricePaise: amount })),
    mealTimes: z.array(mealTime),
  }),
  defineSchemas(openOrders, {
    ...orderColumns,
    status: z.enum(['open', 'awaitingPayment']),
    lines: z.array(
      itemSnapshot.extend({
        id: text,
        note: nullableText,
        seatNumber: number.nullable(),
        sentQuantity: number,
        estimatedQuantity: number,
      }),
    ),
  }),
  defineSchemas(bills, {
    ...orderColumns,
    invoiceDate: date,
    businessDate: date,
    taxMode: z.enum(['none', 'exclusive', 'inclusive']),
    payments,
    taxGroups: z.array(z.object({ ...taxAmounts, gstRate: number })),
    outlet: z.object({
      name: text,
      gstin: nullableText,
      gstScheme,
      stateCode: text,
      addressLines: z.array(text),
      contactPhone: nullableText,
      fssaiNumber: nullableText,
      logoId: nullableText,
      printLanguage: language,
      upiId: nullableText,
      printsUpiQrCode: z.boolean(),
      receiptFooter: nullableText,
    }),
    lines: z.array(
      itemSnapshot.extend({
        ...taxAmounts,
        discountPaise: number,
        stockUsed: z.array(z.object({ stockItemId: text, quantityMilli: number })),
        foodCostPaise: number.nullable(),
      }),
    ),
  }),
  defineSchemas(billCancellations, { businessDate: date }),
  defineSchemas(paymentCorrections, { businessDate: date, payments }),
  defineSchemas(stockItems, { unit: z.enum(STOCK_UNITS) }),
  defineSchemas(stockPurchases, {
    kind: z.enum(['opening', 'purchase']),
    quantityMilli: quantity,
    unitCostPaise: number.nonnegative(),
  }),
  defineSchemas(stockAdjustments, { kind: z.enum(['wastage', 'count']), quantityMilli: amount }),
  defineSchemas(recipes, { lines: z.array(z.object({ stockItemId: text, quantityMilli: quantity })) }),
  defineSchemas(cashEntries, { businessDate: date, kind: z.enum(CASH_ENTRY_KINDS) }),
  defineSchemas(dayClosings, {
    businessDate: date,
    figures: z.object({
      billCount: number,
      salesPaise: number,
      cashSalesPaise: number,
      upiSalesPaise: number,
      cardSalesPaise: number,
      cancelledCount: number,
      cancelledPaise: number,
      openingPaise: number,
      paidInPaise: number,
      paidOutPaise: number,
      expectedPaise: number,
    }),
    movements: z.array(
      z.object({ kind: z.enum(['paidIn', 'paidOut']), amountPaise: number, note: nullableText }),
    ),
    denominations: z.array(z.object({ denominationPaise: number, count: number })),
    earlierCounts: z.array(z.object({ closedAt: number, expectedPaise: number, countedPaise: number })),
  }),
  defineSchemas(staffMembers, {
    joinedOn: date,
    salaries: z.array(z.object({ startDate: date, salaryPaise: amount })).min(1),
  }),
  defineSchemas(salaryEntries, {
    date,
    kind: z.enum([...ATTENDANCE_KINDS, ...MONEY_KINDS]),
    amountPaise: amount,
  }),
  [activityEntries, { activity: z.object({ kind: text }) }],
]);

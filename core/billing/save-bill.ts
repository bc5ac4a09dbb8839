import type { AccountContext } from '@/core/database/account-context';
import { deleteRecord, putRecord } from '@/core/database/records';
import { addStockUsage, deductBillStock } from '@/core/inventory/bill-stock';
import { createKotTicket, getUnsentQuantity } from '@/core/orders/kot';
import { logDiscount } from '@/core/orders/log-discount';
import { getEditableOrder } from '@/core/orders/order-queries';
import { openOrders } from '@/core/orders/order-tables';
import { getOutlet } from '@/core/outlet/outlet';
import { getPrintSettings } from '@/core/printing/print-settings';
import { queueBill } from '@/core/printing/queue-print';
import { addBillToDailyTotals } from '@/core/sales/daily-totals';
import { getBusinessDate, getIndiaDate } from '@/core/time/india-time';

import { createBillDraft } from './bill-draft';
import { allocateBillNumber } from './bill-number';
import { findBillForOrder } from './bill-queries';
import { type Bill, bills } from './bill-tables';
import { recordInvoiceDate } from './clock-warning';
import { type PaymentInput, resolvePayments } from './payments';

/** Numbers the order's bill and closes the order. For an order that already has a bill, returns that bill. */
export function saveBill(
  context: AccountContext,
  orderId: string,
  payment: PaymentInput,
  { isPrinted = false } = {},
): Bill {
  const { database, services } = context;
  return database.runTransaction(() => {
    const existingBill = findBillForOrder(database, orderId);
    if (existingBill) return existingBill;

    const outlet = getOutlet(database);
    const order = getEditableOrder(context, orderId);
    const draft = createBillDraft(outlet, order);
    const createdAt = services.clock.getTimeMs();
    const invoiceDate = getIndiaDate(createdAt);
    const bill: Bill = {
      ...draft,
      ...resolvePayments(payment, draft.totalPaise),
      ...allocateBillNumber(context, outlet.billPrefix, invoiceDate),
      id: services.cryptography.createUuid(),
      createdAt,
      invoiceDate,
      businessDate: getBusinessDate(createdAt, outlet.dayEndMinute),
      lines: addStockUsage(database, draft.lines),
    };

    putRecord(context, bills, bill);
    deleteRecord(context, openOrders, orderId);
    addBillToDailyTotals(database, bill);
    deductBillStock(database, bill);
    logDiscount(context, order);
    recordInvoiceDate(context, invoiceDate);
    if (order.tableId === null && getPrintSettings(database).printsKotWithCounterBill) {
      createKotTicket(context, order, 'order', getUnsentQuantity);
    }
    if (isPrinted) queueBill(context, bill);
    return bill;
  });
}

import { createBillDraft } from '@/core/billing/bill-draft';
import { formatBillNumber } from '@/core/billing/bill-number';
import type { BillDetail } from '@/core/billing/bill-queries';
import { RESTAURANT_SERVICE_SAC } from '@/core/billing/gst-rates';
import type { OrderLine } from '@/core/orders/order-tables';
import type { Outlet } from '@/core/outlet/outlet-tables';
import { getFinancialYear, getIndiaDate } from '@/core/time/india-time';

const SAMPLE_ID = 'sample';

type SampleItem = Pick<OrderLine, 'names' | 'unitPricePaise' | 'quantity'>;

const SAMPLE_ITEMS: SampleItem[] = [
  { names: { en: 'Masala Dosa', ta: 'மசால் தோசை', hi: 'मसाला डोसा' }, unitPricePaise: 80_00, quantity: 1 },
  { names: { en: 'Tea', ta: 'டீ', hi: 'चाय' }, unitPricePaise: 15_00, quantity: 2 },
];

function createSampleLines(items: SampleItem[], gstRate: number): OrderLine[] {
  return items.map((item) => ({
    ...item,
    id: item.names.en,
    itemId: item.names.en,
    variationId: null,
    variationNames: null,
    categoryId: SAMPLE_ID,
    categoryNames: item.names,
    hsnCode: RESTAURANT_SERVICE_SAC,
    gstRate,
    note: null,
    seatNumber: null,
    sentQuantity: 0,
    estimatedQuantity: 0,
  }));
}

/** A parcel paid by UPI, for the receipt preview. It is never stored, and no real bill has its sequence 0. */
export function createSampleBill(outlet: Outlet, createdAt: number, items = SAMPLE_ITEMS): BillDetail {
  const draft = createBillDraft(outlet, {
    id: SAMPLE_ID,
    deviceId: SAMPLE_ID,
    status: 'open',
    orderType: 'parcel',
    tableId: null,
    tableLabel: null,
    seats: [],
    tokenNumber: 1,
    customerName: null,
    customerPhone: null,
    businessCustomer: null,
    mealTime: 'tiffin',
    openedAt: createdAt,
    packingChargePaise: outlet.packingChargePaise,
    discount: null,
    loggedDiscountPaise: null,
    lines: createSampleLines(items, outlet.defaultGstRate),
  });
  const invoiceDate = getIndiaDate(createdAt);
  const numberParts = { series: '', financialYear: getFinancialYear(invoiceDate), sequence: 0 };
  return {
    bill: {
      ...draft,
      ...numberParts,
      id: SAMPLE_ID,
      billNumber: formatBillNumber(outlet.billPrefix, numberParts),
      createdAt,
      invoiceDate,
      businessDate: invoiceDate,
      payments: [{ mode: 'upi', amountPaise: draft.totalPaise }],
      cashReceivedPaise: null,
      lines: draft.lines.map((line) => ({ ...line, stockUsed: [], foodCostPaise: null })),
    },
    cancellation: null,
    correction: null,
  };
}

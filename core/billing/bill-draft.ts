import type { ItemSnapshot, OpenOrder, OrderLine } from '@/core/orders/order-tables';
import type { Outlet } from '@/core/outlet/outlet-tables';

import type { Bill, OutletSnapshot } from './bill-tables';
import { type BillCalculation, calculateBill, MAX_LINE_QUANTITY, type TaxMode } from './calculate-bill';
import { RESTAURANT_SERVICE_SAC } from './gst-rates';

/** The `itemId` and `categoryId` of the packing charge's line. */
export const PACKING_CHARGE_ID = 'packing-charge';

const PACKING_CHARGE_NAMES = { en: 'Packing charge', ta: 'பார்சல் கட்டணம்', hi: 'पैकिंग चार्ज' };

/** What Bill review and an estimate show: a bill without its number, time and payments. A `Bill` is one too. */
export type BillDraft = BillCalculation<ItemSnapshot> &
  Pick<
    Bill,
    | 'orderId'
    | 'mealTime'
    | 'orderType'
    | 'tableLabel'
    | 'seats'
    | 'tokenNumber'
    | 'customerName'
    | 'customerPhone'
    | 'businessCustomer'
    | 'taxMode'
    | 'placeOfSupply'
    | 'discount'
    | 'outlet'
  >;

export function getTaxMode({ gstScheme, pricesIncludeGst }: Outlet): TaxMode {
  if (gstScheme !== 'regular') return 'none';
  return pricesIncludeGst ? 'inclusive' : 'exclusive';
}

function createOutletSnapshot(outlet: Outlet): OutletSnapshot {
  const { name, gstin, gstScheme, stateCode, addressLines, contactPhone, fssaiNumber } = outlet;
  const { logoId, printLanguage, upiId, printsUpiQrCode, receiptFooter } = outlet;
  return {
    name,
    gstin,
    gstScheme,
    stateCode,
    addressLines,
    contactPhone,
    fssaiNumber,
    logoId,
    printLanguage,
    upiId,
    printsUpiQrCode,
    receiptFooter,
  };
}

export function getItemSnapshot(line: ItemSnapshot): ItemSnapshot {
  const { itemId, variationId, names, variationNames, categoryId, categoryNames } = line;
  const { hsnCode, unitPricePaise, quantity, gstRate } = line;
  return {
    itemId,
    variationId,
    names,
    variationNames,
    categoryId,
    categoryNames,
    hsnCode,
    unitPricePaise,
    quantity,
    gstRate,
  };
}

function createPackingLine(unitPricePaise: number, gstRate: number): ItemSnapshot {
  return {
    itemId: PACKING_CHARGE_ID,
    variationId: null,
    names: PACKING_CHARGE_NAMES,
    variationNames: null,
    categoryId: PACKING_CHARGE_ID,
    categoryNames: PACKING_CHARGE_NAMES,
    hsnCode: RESTAURANT_SERVICE_SAC,
    unitPricePaise,
    quantity: 1,
    gstRate,
  };
}

export function isSameProduct(a: ItemSnapshot, b: ItemSnapshot): boolean {
  return (
    a.itemId === b.itemId &&
    a.variationId === b.variationId &&
    a.unitPricePaise === b.unitPricePaise &&
    a.gstRate === b.gstRate
  );
}

/** Notes and seats are for the kitchen, so lines that differ only in those are one line of the bill. */
function combineLines(orderLines: OrderLine[]): ItemSnapshot[] {
  const lines: ItemSnapshot[] = [];
  for (const orderLine of orderLines) {
    const line = lines.find(
      (candidate) =>
        isSameProduct(candidate, orderLine) && candidate.quantity + orderLine.quantity <= MAX_LINE_QUANTITY,
    );
    if (line) line.quantity += orderLine.quantity;
    else lines.push(getItemSnapshot(orderLine));
  }
  return lines;
}

export function createBillDraft(outlet: Outlet, order: OpenOrder): BillDraft {
  const lines = combineLines(order.lines);
  if (order.packingChargePaise > 0 && lines.length > 0)
    lines.push(createPackingLine(order.packingChargePaise, outlet.defaultGstRate));

  const { mealTime, orderType, tableLabel, seats, tokenNumber, customerName, customerPhone } = order;
  const { businessCustomer, discount } = order;
  const taxMode = getTaxMode(outlet);
  const placeOfSupply = businessCustomer?.placeOfSupply ?? outlet.stateCode;
  return {
    ...calculateBill({ lines, discount, taxMode, isInterState: placeOfSupply !== outlet.stateCode }),
    orderId: order.id,
    mealTime,
    orderType,
    tableLabel,
    seats,
    tokenNumber,
    customerName,
    customerPhone,
    businessCustomer,
    taxMode,
    placeOfSupply,
    discount,
    outlet: createOutletSnapshot(outlet),
  };
}

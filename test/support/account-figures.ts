import { listBillDetails } from '@/core/billing/bill-queries';
import { getCashDay } from '@/core/cash/cash-day';
import type { Database } from '@/core/database/database';
import { listStockLevels } from '@/core/inventory/stock-levels';
import { listActiveMenu } from '@/core/menu/menu-queries';
import { listTableStates } from '@/core/orders/table-status';
import { findLogoBase64, getOutlet } from '@/core/outlet/outlet';
import { listSales } from '@/core/sales/sales-queries';
import { listStaffSummaries } from '@/core/staff/staff-list';

const DATES = ['2026-10-13', '2026-10-14'] as const;

/** What the owner of a release fixture sees, in a shape that does not depend on how it is stored. */
export function getAccountFigures(database: Database): Record<string, unknown> {
  const outlet = getOutlet(database);
  const range = { startDate: DATES[0], endDate: DATES[1] };
  return {
    outlet: [outlet.name, outlet.gstin, findLogoBase64(database, outlet.logoId)?.length],
    menu: listActiveMenu(database).items.map(
      ({ names, pricePaise }) => `${names.en} ${names.ta} ${pricePaise}`,
    ),
    tables: listTableStates(database).map(
      ({ table, status, totalPaise }) => `${table.label} ${status} ${totalPaise}`,
    ),
    bills: listBillDetails(database, undefined).map(
      ({ bill, cancellation }) =>
        `${bill.billNumber} ${bill.lines.length} ${bill.cgstPaise} ${bill.totalPaise} ${cancellation?.reason ?? 'paid'}`,
    ),
    payments: listSales(database, 'paymentMode', range).map(
      ({ key, amountPaise }) => `${key} ${amountPaise}`,
    ),
    stock: listStockLevels(database).map(
      ({ name, quantityMilli, averageCostPaise }) =>
        `${name} ${quantityMilli} ${averageCostPaise?.toFixed(2)}`,
    ),
    staff: listStaffSummaries(database, DATES[1], DATES[1]).map(
      ({ name, balancePaise }) => `${name} ${balancePaise}`,
    ),
    cash: DATES.map((date) => getCashDay(database, date)).map(
      ({ figures, closing }) => `${figures.expectedPaise} ${closing?.countedPaise}`,
    ),
  };
}

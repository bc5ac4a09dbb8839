import { PACKING_CHARGE_ID } from '@/core/billing/bill-draft';
import type { Database } from '@/core/database/database';
import { getAverageBillPaise } from '@/core/reports/sales-figures';
import type { IsoDate } from '@/core/time/india-time';

import { getSalesTotal, listSales, type SalesRow } from './sales-queries';

const TOP_ITEM_COUNT = 5;

export interface Dashboard {
  salesPaise: number;
  billCount: number;
  averageBillPaise: number;
  dineInPaise: number;
  parcelPaise: number;
  mealTimes: SalesRow[];
  /** By quantity sold. */
  topItems: SalesRow[];
}

export function getDashboard(database: Database, businessDate: IsoDate): Dashboard {
  const range = { startDate: businessDate, endDate: businessDate };
  const { amountPaise: salesPaise, count: billCount } = getSalesTotal(database, range);
  const parcelPaise =
    listSales(database, 'orderType', range).find(({ key }) => key === 'parcel')?.amountPaise ?? 0;
  const items = listSales(database, 'item', range).filter(({ key }) => !key.startsWith(PACKING_CHARGE_ID));
  return {
    salesPaise,
    billCount,
    averageBillPaise: getAverageBillPaise({ salesPaise, billCount }),
    dineInPaise: salesPaise - parcelPaise,
    parcelPaise,
    mealTimes: listSales(database, 'mealTime', range),
    topItems: items
      .sort((a, b) => b.count - a.count || b.amountPaise - a.amountPaise)
      .slice(0, TOP_ITEM_COUNT),
  };
}

import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { activityEntries } from '@/core/activity/activity-tables';
import { billCancellations, billCounters, bills, paymentCorrections } from '@/core/billing/bill-tables';
import { cashEntries, dayClosings } from '@/core/cash/cash-tables';
import { localSettings, recordVersions } from '@/core/database/database-tables';
import type { RecordTable } from '@/core/database/records';
import {
  recipes,
  stockAdjustments,
  stockBalances,
  stockDays,
  stockItems,
  stockPurchases,
} from '@/core/inventory/inventory-tables';
import { mealSchedules } from '@/core/meal-times/meal-time-tables';
import { categories, menuItems } from '@/core/menu/menu-tables';
import { kotTickets, openOrders } from '@/core/orders/order-tables';
import { logos, outlets } from '@/core/outlet/outlet-tables';
import { ownerPins } from '@/core/pin/pin-tables';
import { printedBills, printJobs } from '@/core/printing/print-tables';
import { dailyTotals } from '@/core/sales/sales-tables';
import { salaryEntries, salaryMonths, staffMembers } from '@/core/staff/staff-tables';
import { diningTables } from '@/core/tables/dining-tables';

import { syncProgress } from './sync-tables';

/** Synced, and restored in full before the app opens. Their size must not grow with time. */
export const STATE_TABLES: RecordTable[] = [
  outlets,
  logos,
  ownerPins,
  billCounters,
  mealSchedules,
  categories,
  menuItems,
  diningTables,
  openOrders,
  stockItems,
  recipes,
  staffMembers,
];

/** Synced, and restored newest first while the app is in use. */
export const HISTORY_TABLES: RecordTable[] = [
  bills,
  billCancellations,
  paymentCorrections,
  activityEntries,
  stockPurchases,
  stockAdjustments,
  cashEntries,
  dayClosings,
  salaryEntries,
];

/** Never synced: derived data, and what belongs to one phone. */
export const LOCAL_TABLES: SQLiteTable[] = [
  recordVersions,
  localSettings,
  syncProgress,
  dailyTotals,
  kotTickets,
  printJobs,
  printedBills,
  stockDays,
  stockBalances,
  salaryMonths,
];

export const SYNCED_TABLES: RecordTable[] = [...STATE_TABLES, ...HISTORY_TABLES];

const SYNCED_TABLE_BY_NAME = new Map(SYNCED_TABLES.map((table) => [getTableName(table), table]));

export function findSyncedTable(tableName: string): RecordTable | undefined {
  return SYNCED_TABLE_BY_NAME.get(tableName);
}

export function joinTableNames(tables: RecordTable[]): string {
  return tables.map(getTableName).join(',');
}

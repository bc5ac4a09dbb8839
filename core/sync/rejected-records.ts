import { bills } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import { findRecord } from '@/core/database/records';
import { menuItems } from '@/core/menu/menu-tables';
import { openOrders } from '@/core/orders/order-tables';
import { logos } from '@/core/outlet/outlet-tables';

import { listRejectedVersions, type RecordVersion } from './pending-records';
import { findSyncedTable } from './record-registry';

const MAX_LISTED_COUNT = 20;

interface RecordDescription {
  kind: 'bill' | 'menuItem' | 'logo' | 'order' | 'other';
  name?: string;
}

interface RejectedRecord extends RecordDescription {
  key: string;
  updatedAt: number;
  isTooLarge: boolean;
}

function describeRecord(database: Database, { tableName, recordId }: RecordVersion): RecordDescription {
  switch (findSyncedTable(tableName)) {
    case bills:
      return { kind: 'bill', name: findRecord(database, bills, recordId)?.billNumber };
    case menuItems:
      return { kind: 'menuItem', name: findRecord(database, menuItems, recordId)?.names.en };
    case logos:
      return { kind: 'logo' };
    case openOrders:
      return { kind: 'order' };
    default:
      return { kind: 'other' };
  }
}

/** The oldest rejected records, as the Backup screen names them. */
export function listRejectedRecords(database: Database): RejectedRecord[] {
  return listRejectedVersions(database, MAX_LISTED_COUNT).map((version) => ({
    ...describeRecord(database, version),
    key: `${version.tableName}:${version.recordId}`,
    updatedAt: version.updatedAt,
    isTooLarge: version.rejectionCode === 'record_too_large',
  }));
}

import type { Activity } from '@/core/activity/activity-tables';
import { logActivity } from '@/core/activity/log-activity';
import type { AccountContext } from '@/core/database/account-context';
import { addItem } from '@/core/orders/add-item';
import type { OpenOrder } from '@/core/orders/order-tables';
import type { OutletDetailsInput } from '@/core/outlet/outlet-schema';
import type { DiningTable } from '@/core/tables/dining-tables';
import { deleteTable, listTables } from '@/core/tables/table-commands';

import { ITEMS } from './small-outlet';

/** The least that Outlet details accepts. */
export function createOutletInput(overrides: Partial<OutletDetailsInput> = {}): OutletDetailsInput {
  return {
    name: 'Sample Cafe',
    addressLines: '12 Market Road',
    contactPhone: '',
    fssaiNumber: '',
    logoBase64: null,
    gstin: '',
    stateCode: '33',
    gstScheme: null,
    defaultGstRate: '',
    pricesIncludeGst: false,
    printLanguage: 'en',
    billPrefix: '',
    packingChargePaise: '',
    upiId: '',
    dayEndMinute: 0,
    ...overrides,
  };
}

/** Opens an order for one idli on `seats` of the small outlet's table T1. */
export function occupyFirstTable(
  context: AccountContext,
  seats = [1, 2, 3],
): { table: DiningTable; order: OpenOrder } {
  const [table] = listTables(context.database);
  if (!table) throw new Error('occupyFirstTable requires at least one table');
  const location = { orderType: 'dine', tableId: table.id, tableLabel: table.label, seats } as const;
  const orderId = context.services.cryptography.createUuid();
  return { table, order: addItem(context, orderId, location, { itemId: ITEMS.idli.id }) };
}

export function deleteAllTables(context: AccountContext): void {
  for (const table of listTables(context.database)) deleteTable(context, table.id);
}

const TABLE_ORDER = { tableLabel: 'T4', tokenNumber: null };

const SAMPLE_ACTIVITIES: Activity[] = [
  { kind: 'pinChange' },
  { kind: 'pinReset' },
  { kind: 'deviceSignOut', deviceName: 'Counter phone' },
  { kind: 'cashPaidOut', amountPaise: 1250_00, note: 'Gas cylinder' },
  { kind: 'priceChange', names: ITEMS.idli.names, previousPricePaise: 35_00, pricePaise: 40_00 },
  {
    kind: 'paymentCorrection',
    billNumber: 'INV2627-0040',
    amountPaise: 210_00,
    previousModes: ['cash'],
    modes: ['cash', 'upi'],
  },
  { kind: 'billCancellation', billNumber: 'INV2627-0042', amountPaise: 84_00, reason: 'Wrong table' },
  { kind: 'orderVoid', order: { tableLabel: null, tokenNumber: 17 }, amountPaise: 160_00 },
  { kind: 'lineReduction', order: TABLE_ORDER, amountPaise: 40_00, names: ITEMS.vada.names, quantity: 2 },
  { kind: 'discount', order: TABLE_ORDER, amountPaise: 20_50, percent: 10 },
];

export function logEveryActivityKind(context: AccountContext): void {
  for (const activity of SAMPLE_ACTIVITIES) logActivity(context, activity);
}

/** Logs payouts whose notes are "Payout 1" to "Payout <entryCount>". */
export function logPayouts(context: AccountContext, entryCount: number): void {
  context.database.runTransaction(() => {
    for (let number = 1; number <= entryCount; number += 1) {
      logActivity(context, { kind: 'cashPaidOut', amountPaise: 100, note: `Payout ${number}` });
    }
  });
}

import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { findRecord, getRecord, putRecord } from '@/core/database/records';
import { getBusinessDate, type IsoDate } from '@/core/time/india-time';

import { logos, type Outlet, outlets } from './outlet-tables';

const OUTLET_ID = 'outlet';

export type OutletFields = Omit<Outlet, 'id'>;

const OUTLET_DEFAULTS = {
  gstin: null,
  gstScheme: null,
  addressLines: [],
  contactPhone: null,
  fssaiNumber: null,
  logoId: null,
  printLanguage: 'en',
  defaultGstRate: 5,
  pricesIncludeGst: false,
  packingChargePaise: 0,
  billPrefix: 'INV',
  upiId: null,
  printsUpiQrCode: false,
  receiptFooter: null,
  dayEndMinute: 0,
  isBackOfficeLocked: false,
} satisfies Partial<OutletFields>;

/** Undefined until Setup has finished. */
export function findOutlet(database: Database): Outlet | undefined {
  return findRecord(database, outlets, OUTLET_ID);
}

export function getOutlet(database: Database): Outlet {
  return getRecord(database, outlets, OUTLET_ID);
}

export function createOutlet(
  context: AccountContext,
  fields: Pick<Outlet, 'name' | 'stateCode'> & Partial<OutletFields>,
): void {
  putRecord(context, outlets, { ...OUTLET_DEFAULTS, ...fields, id: OUTLET_ID });
}

export function updateOutlet(context: AccountContext, fields: Partial<OutletFields>): void {
  putRecord(context, outlets, { ...getOutlet(context.database), ...fields });
}

/** Returns the id to store as the outlet's `logoId`. */
export function createLogo(context: AccountContext, pngBase64: string): string {
  const id = context.services.cryptography.createUuid();
  putRecord(context, logos, { id, pngBase64 });
  return id;
}

export function findLogoBase64(database: Database, logoId: string | null): string | null {
  return logoId === null ? null : (findRecord(database, logos, logoId)?.pngBase64 ?? null);
}

export function getCurrentBusinessDate({ database, services }: AccountContext): IsoDate {
  return getBusinessDate(services.clock.getTimeMs(), getOutlet(database).dayEndMinute);
}

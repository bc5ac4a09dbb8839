import { logActivity } from '@/core/activity/log-activity';
import type { AccountContext } from '@/core/database/account-context';
import type { Database } from '@/core/database/database';
import { formatAmountInput } from '@/core/money/format-money';
import { setOwnerPin } from '@/core/pin/owner-pin';

import { createLogo, createOutlet, findLogoBase64, getOutlet, updateOutlet } from './outlet';
import type { OutletBilling, OutletDetails, OutletDetailsInput, OutletProfile } from './outlet-schema';

/** The printed height limit. An incompressible PNG of this size still fits a 256 kB backup record. */
export const MAX_LOGO_SIDE_PIXELS = 200;

function storeLogo(context: AccountContext, logoBase64: string | null): string | null {
  return logoBase64 === null ? null : createLogo(context, logoBase64);
}

/** Writes the outlet, its logo and the PIN in one transaction. */
export function completeSetup(
  context: AccountContext,
  { logoBase64, ...fields }: OutletProfile & OutletBilling,
  pin: string,
): Promise<void> {
  return setOwnerPin(context, pin, {
    writeRelatedRecords: () => createOutlet(context, { ...fields, logoId: storeLogo(context, logoBase64) }),
  });
}

export function saveOutletDetails(context: AccountContext, { logoBase64, ...fields }: OutletDetails): void {
  const { database } = context;
  database.runTransaction(() => {
    const { logoId, upiId, gstin } = getOutlet(database);
    if (fields.upiId !== upiId)
      logActivity(context, { kind: 'upiIdChange', previousValue: upiId, value: fields.upiId });
    if (fields.gstin !== gstin)
      logActivity(context, { kind: 'gstinChange', previousValue: gstin, value: fields.gstin });
    const isLogoUnchanged = logoBase64 === findLogoBase64(database, logoId);
    updateOutlet(context, { ...fields, logoId: isLogoUnchanged ? logoId : storeLogo(context, logoBase64) });
  });
}

/** The caller has verified the owner PIN. */
export function setBackOfficeLock(context: AccountContext, isBackOfficeLocked: boolean): void {
  context.database.runTransaction(() => {
    updateOutlet(context, { isBackOfficeLocked });
    logActivity(context, { kind: isBackOfficeLocked ? 'backOfficeLock' : 'backOfficeUnlock' });
  });
}

/** The stored outlet as the values of the Outlet details form. */
export function getOutletDetailsInput(database: Database): OutletDetailsInput {
  const outlet = getOutlet(database);
  return {
    name: outlet.name,
    addressLines: outlet.addressLines.join('\n'),
    contactPhone: outlet.contactPhone ?? '',
    fssaiNumber: outlet.fssaiNumber ?? '',
    logoBase64: findLogoBase64(database, outlet.logoId),
    gstin: outlet.gstin ?? '',
    stateCode: outlet.stateCode,
    gstScheme: outlet.gstScheme,
    defaultGstRate: String(outlet.defaultGstRate),
    pricesIncludeGst: outlet.pricesIncludeGst,
    printLanguage: outlet.printLanguage,
    billPrefix: outlet.billPrefix,
    packingChargePaise: outlet.packingChargePaise === 0 ? '' : formatAmountInput(outlet.packingChargePaise),
    upiId: outlet.upiId ?? '',
    dayEndMinute: outlet.dayEndMinute,
  };
}

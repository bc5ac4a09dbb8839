import type { AccountContext } from '@/core/database/account-context';
import { defineLocalSetting } from '@/core/database/local-settings';
import { getIndiaDate, type IsoDate, MINUTE_MS } from '@/core/time/india-time';

const MAX_CLOCK_OFFSET_MS = 30 * MINUTE_MS;

export type ClockWarning =
  { kind: 'beforeLastBill'; lastBillDate: IsoDate } | { kind: 'differsFromServer'; serverTimeMs: number };

/** The phone's and the server's time at the last server response. */
const serverTimeSample = defineLocalSetting<{ phoneTimeMs: number; serverTimeMs: number } | null>(
  'serverTimeSample',
  null,
);
/** The phone's date on which the cashier confirmed that its clock is right. */
const confirmedDate = defineLocalSetting<IsoDate | null>('confirmedClockDate', null);
/** The date of this phone's last save. The greatest invoice date could be a mistake that lies a year ahead. */
const lastInvoiceDate = defineLocalSetting<IsoDate | null>('lastInvoiceDate', null);

export function recordInvoiceDate({ database }: AccountContext, invoiceDate: IsoDate): void {
  lastInvoiceDate.setValue(database, invoiceDate);
}

export function recordServerTime({ database, services }: AccountContext, serverTimeMs: number): void {
  serverTimeSample.setValue(database, { phoneTimeMs: services.clock.getTimeMs(), serverTimeMs });
}

/** The reason to ask the cashier about the clock before saving a bill, or null. */
export function getClockWarning({ database, services }: AccountContext): ClockWarning | null {
  const now = services.clock.getTimeMs();
  const today = getIndiaDate(now);
  if (confirmedDate.getValue(database) === today) return null;

  const sample = serverTimeSample.getValue(database);
  const offsetMs = sample ? sample.serverTimeMs - sample.phoneTimeMs : 0;
  if (Math.abs(offsetMs) > MAX_CLOCK_OFFSET_MS)
    return { kind: 'differsFromServer', serverTimeMs: now + offsetMs };

  const lastBillDate = lastInvoiceDate.getValue(database);
  return lastBillDate && today < lastBillDate ? { kind: 'beforeLastBill', lastBillDate } : null;
}

/** Silences the warning until the phone's date changes. */
export function confirmClock({ database, services }: AccountContext): void {
  confirmedDate.setValue(database, getIndiaDate(services.clock.getTimeMs()));
}

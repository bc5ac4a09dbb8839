import { getStateName } from '@/core/outlet/gst-states';
import type { DateRange } from '@/core/time/india-time';

/** "33-Tamil Nadu", as in the GSTR-1 template's list, which spells Lakshadweep without its second "a". */
export function formatPlaceOfSupply(stateCode: string): string {
  return `${stateCode}-${getStateName(stateCode).replace('Lakshadweep', 'Lakshdweep')}`;
}

/** "2026-10-14" or "2026-10-01_to_2026-10-31", for a file name. */
export function formatRangeName({ startDate, endDate }: DateRange): string {
  return startDate === endDate ? startDate : `${startDate}_to_${endDate}`;
}

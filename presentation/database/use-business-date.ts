import { getOutlet } from '@/core/outlet/outlet';
import { getBusinessDate, type IsoDate } from '@/core/time/india-time';

import { useCurrentMinute } from './use-current-minute';
import { useLiveQuery } from './use-live-query';

/** Today's business date. Renders again when the day ends. */
export function useBusinessDate(): IsoDate {
  return getBusinessDate(useCurrentMinute(), useLiveQuery(getOutlet).dayEndMinute);
}

import { isAreaProtected } from '@/core/pin/pin-areas';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useIsUnlocked } from '@/presentation/pin/unlock-store';

/** Whether Reports asks for the PIN now. Other screens then hide the totals of earlier days. */
export function useAreReportsLocked(): boolean {
  const isProtected = useLiveQuery(isAreaProtected, 'reports');
  return !useIsUnlocked() && isProtected;
}

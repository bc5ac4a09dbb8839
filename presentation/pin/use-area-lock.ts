import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isAreaProtected, type PinArea } from '@/core/pin/pin-areas';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { answerConfirmRequest } from '@/presentation/theme/overlays/overlay-store';

import { useIsUnlocked } from './unlock-store';

/**
 * Returns whether `area` is locked, which null never is. When it locks on the focused screen, an open confirmation is declined and
 * `onLock` is called, so that nothing opened during the unlock stays usable.
 */
export function useAreaLock(area: PinArea | null, onLock?: () => void): boolean {
  const isProtected = useLiveQuery(isAreaProtected, area);
  const isLocked = !useIsUnlocked() && isProtected;
  const navigation = useNavigation();
  const handleLock = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    answerConfirmRequest(false);
    onLock?.();
  });

  useEffect(() => {
    if (isLocked) handleLock();
  }, [isLocked]);

  return isLocked;
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from '../overlays/use-confirm';

/**
 * Asks before the back button, a back gesture or other navigation removes a screen with unsaved edits.
 * Call `allowLeave` just before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
  return { allowLeave };
}

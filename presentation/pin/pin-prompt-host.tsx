import type { ReactElement } from 'react';

import { SheetPortalOutlet } from '@/presentation/theme/overlays/sheet-portal';

import { useUnlockTimer } from './unlock-store';
import { usePinLockTimer } from './use-pin-lock';

/** Mount it once inside the AccountProvider. It shows the PIN sheet and times the lock and the unlock. */
export function PinPromptHost(): ReactElement {
  usePinLockTimer();
  useUnlockTimer();
  return <SheetPortalOutlet sheetId={null} />;
}

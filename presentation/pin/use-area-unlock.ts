import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isAreaProtected, type PinArea } from '@/core/pin/pin-areas';
import { useAccountContext } from '@/presentation/database/account-context';

import { refreshUnlock, startUnlock } from './unlock-store';
import { showPinSheet } from './use-pin-prompt';

/** Returns a function that resolves to whether `area` may be used, and asks for the PIN if it is locked. */
export function useAreaUnlock(area: PinArea): () => Promise<boolean> {
  const { t } = useTranslation('pin');
  const { database, services } = useAccountContext();

  return useCallback(async () => {
    if (!isAreaProtected(database, area) || refreshUnlock(services.clock)) return true;
    const isVerified = await showPinSheet(t(`areas.${area}`), t('unlockHint'));
    if (isVerified) startUnlock(services.clock);
    return isVerified;
  }, [area, database, services, t]);
}

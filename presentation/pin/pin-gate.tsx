import { useRouter } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PinArea } from '@/core/pin/pin-areas';
import { useServices } from '@/presentation/database/services-context';
import { Screen, SheetsHiddenContext, useTheme } from '@/presentation/theme';

import { PinChallenge } from './pin-challenge';
import { PinHeading } from './pin-heading';
import { startUnlock } from './unlock-store';
import { useAreaLock } from './use-area-lock';

interface PinGateProps extends PropsWithChildren {
  area: PinArea;
  /** False shows `children` without the PIN. They stay mounted when it changes. */
  isEnabled?: boolean;
  isTab?: boolean;
}

/** Shows a PIN pad in place of `children` while `area` is locked. */
export function PinGate({ area, isEnabled = true, isTab, children }: PinGateProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('pin');
  const router = useRouter();
  const { clock } = useServices();
  const isLocked = useAreaLock(isEnabled ? area : null);
  // Once shown, the children stay mounted, so a form keeps its text when the five minutes end.
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  return (
    <>
      {hasBeenUnlocked && (
        <SheetsHiddenContext value={isLocked}>
          <View style={tw.style('flex-1', isLocked && 'hidden')}>{children}</View>
        </SheetsHiddenContext>
      )}
      {isLocked && (
        <Screen title={t(`areas.${area}`)} isTab={isTab}>
          <PinHeading title={t('enterPin')} />
          <PinChallenge
            hint={t('unlockHint')}
            onVerified={() => startUnlock(clock)}
            onForgotPin={() => router.push('/more/forgot-pin')}
          />
        </Screen>
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { verifyOwnerPin } from '@/core/pin/owner-pin';
import { useAccountContext } from '@/presentation/database/account-context';
import { Button, playErrorHaptic, useTheme } from '@/presentation/theme';

import { PinPad } from './pin-pad';
import { publishPinLock, usePinLockSeconds } from './use-pin-lock';

interface PinChallengeProps {
  hint?: string;
  onVerified: () => void;
  onForgotPin?: () => void;
}

/** Asks for the owner PIN until it is right. */
export function PinChallenge({ hint, onVerified, onForgotPin }: PinChallengeProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('pin');
  const context = useAccountContext();
  const lockSeconds = usePinLockSeconds();
  const [attemptError, setAttemptError] = useState<string>();
  const isLocked = lockSeconds > 0;

  async function verifyPin(pin: string): Promise<void> {
    const result = await verifyOwnerPin(context, pin);
    publishPinLock(context);
    setAttemptError(
      result.status === 'incorrect' ? t('incorrect', { count: result.remainingAttemptCount }) : undefined,
    );
    if (result.status === 'correct') onVerified();
    else playErrorHaptic();
  }

  return (
    <View style={tw`grow gap-1`}>
      <PinPad
        hint={hint}
        error={isLocked ? t('locked', { seconds: lockSeconds }) : attemptError}
        isDisabled={isLocked}
        onComplete={verifyPin}
      />
      {onForgotPin && (
        <Button
          label={t('forgot.link')}
          variant="text"
          size="small"
          onPress={onForgotPin}
          style={tw`-mb-2 self-center`}
        />
      )}
    </View>
  );
}

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { VERIFICATION_TIMEOUT_MS } from '@/core/pin/pin-areas';
import { showToast } from '@/presentation/theme';

/**
 * For a screen that asks for more input after the PIN or a one-time code. While `isVerified`, it calls `onExpire`
 * after `VERIFICATION_TIMEOUT_MS`, or as soon as the app leaves or enters the foreground.
 */
export function useVerificationTimeout(isVerified: boolean, onExpire: () => void): void {
  const { t } = useTranslation('pin');
  const expireVerification = useEffectEvent(() => {
    onExpire();
    showToast(t('verificationExpired'), { tone: 'info' });
  });

  useEffect(() => {
    if (!isVerified) return;
    const timer = setTimeout(() => expireVerification(), VERIFICATION_TIMEOUT_MS);
    const subscription = AppState.addEventListener('change', () => expireVerification());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isVerified]);
}

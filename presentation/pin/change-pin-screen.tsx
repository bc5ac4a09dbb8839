import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeOwnerPin } from '@/core/pin/owner-pin';
import { useAccountContext } from '@/presentation/database/account-context';
import { Screen, showToast, useGoBack } from '@/presentation/theme';

import { NewPinEntry } from './new-pin-entry';
import { PinChallenge } from './pin-challenge';
import { PinHeading } from './pin-heading';
import { useVerificationTimeout } from './use-verification-timeout';

export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation('pin');
  const router = useRouter();
  const goBack = useGoBack();
  const context = useAccountContext();
  const [isVerified, setIsVerified] = useState(false);
  useVerificationTimeout(isVerified, () => setIsVerified(false));

  async function savePin(pin: string): Promise<void> {
    await changeOwnerPin(context, pin);
    showToast(t('changed'), { tone: 'success' });
    goBack();
  }

  return (
    <Screen title={t('actions.pinChange')}>
      {isVerified ? (
        <NewPinEntry onSubmit={savePin} />
      ) : (
        <>
          <PinHeading title={t('currentPin')} />
          <PinChallenge
            onVerified={() => setIsVerified(true)}
            onForgotPin={() => router.replace('/more/forgot-pin')}
          />
        </>
      )}
    </Screen>
  );
}

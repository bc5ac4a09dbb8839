import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resetOwnerPin } from '@/core/pin/pin-reset';
import { CodeEntry } from '@/presentation/auth/code-entry';
import { useAccountContext } from '@/presentation/database/account-context';
import { Screen, showToast, useGoBack } from '@/presentation/theme';

import { ForgotPinRequest } from './forgot-pin-request';
import { NewPinEntry } from './new-pin-entry';
import { publishPinLock } from './use-pin-lock';
import { useVerificationTimeout } from './use-verification-timeout';

export function ForgotPinScreen(): ReactElement {
  const { t } = useTranslation('pin');
  const goBack = useGoBack();
  const context = useAccountContext();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [verifiedAt, setVerifiedAt] = useState<number | null>(null);
  const { phoneNumber } = context.identity;
  useVerificationTimeout(verifiedAt !== null, () => {
    setVerifiedAt(null);
    setIsCodeSent(false);
  });

  async function savePin(pin: string, serverTimeMs: number): Promise<void> {
    await resetOwnerPin(context, pin, serverTimeMs);
    publishPinLock(context);
    showToast(t('forgot.done'), { tone: 'success' });
    goBack();
  }

  if (!isCodeSent) return <ForgotPinRequest onCodeSent={() => setIsCodeSent(true)} />;
  return (
    <Screen title={t('forgot.title')}>
      {verifiedAt === null ? (
        <CodeEntry phoneNumber={phoneNumber} onVerified={setVerifiedAt} />
      ) : (
        <NewPinEntry onSubmit={(pin) => savePin(pin, verifiedAt)} />
      )}
    </Screen>
  );
}

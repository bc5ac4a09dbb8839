import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountNumberText } from '@/presentation/account/use-account-number-text';
import { useRequestCode } from '@/presentation/auth/use-request-code';
import { useAccountContext } from '@/presentation/database/account-context';
import { Banner, Button, EmptyState, Screen } from '@/presentation/theme';

export function ForgotPinRequest({ onCodeSent }: { onCodeSent: () => void }): ReactElement {
  const { t } = useTranslation('pin');
  const { identity, services } = useAccountContext();
  const { requestCode, isRequesting, errorMessage } = useRequestCode();
  const [isOffline, setIsOffline] = useState(false);
  const phoneNumberText = useAccountNumberText();
  const failureMessage = errorMessage && isOffline ? t('forgot.offline') : errorMessage;

  async function sendCode(): Promise<void> {
    setIsOffline(!(await services.connectivity.isOnline()));
    if (await requestCode(identity.phoneNumber)) onCodeSent();
  }

  return (
    <Screen
      title={t('forgot.title')}
      footer={
        <>
          {failureMessage && <Banner tone="error" message={failureMessage} />}
          <Button label={t('forgot.sendCode')} isLoading={isRequesting} onPress={sendCode} />
        </>
      }
    >
      <EmptyState
        icon="message-square-lock"
        title={t('forgot.heading')}
        message={t('forgot.message', { phoneNumber: phoneNumberText })}
      />
      <Banner message={t('forgot.consequence')} />
    </Screen>
  );
}

import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionState } from '@/presentation/session/session-context';
import { Screen, useGoBack } from '@/presentation/theme';

import { CodeEntry } from './code-entry';

export function VerifyCodeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const goBack = useGoBack();
  // Not a route parameter, so that a link cannot sign this phone in to somebody else's number.
  const phoneNumber = useSessionState((state) => state.codePhoneNumber);
  if (!phoneNumber) return <Redirect href="/sign-in" />;

  return (
    <Screen title={t('code.title')}>
      <CodeEntry phoneNumber={phoneNumber} onChangeNumber={goBack} />
    </Screen>
  );
}

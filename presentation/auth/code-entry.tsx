import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';

import { fetchServerTimeMs } from '@/core/api/account-api';
import { ApiError } from '@/core/api/api-error';
import { requestCode } from '@/core/api/auth-api';
import { useServices } from '@/presentation/database/services-context';
import { useSessionState } from '@/presentation/session/session-context';
import { Banner, Button, showToast, Text, useConfirm, useTheme } from '@/presentation/theme';

import { CODE_LENGTH, CodeField } from './code-field';
import { CodeRecipient, type CodeRecipientProps } from './code-recipient';
import { HeadingIcon } from './heading-icon';
import { useAuthRequest } from './use-auth-request';
import { useCountdown } from './use-countdown';

const RESEND_INTERVAL_SECONDS = 30;

interface CodeEntryProps extends CodeRecipientProps {
  onVerified?: (serverTimeMs: number) => void;
}

/** After no response or a 5xx the code may still be valid, so it stays in the field for Retry. */
function isRetryable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

/** Signs in on the sixth digit. For the current account's own number, that only renews the token. */
export function CodeEntry({ phoneNumber, onChangeNumber, onVerified }: CodeEntryProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { tw } = useTheme();
  const services = useServices();
  const confirm = useConfirm();
  const signIn = useSessionState((state) => state.signIn);
  const request = useAuthRequest();
  const countdown = useCountdown(RESEND_INTERVAL_SECONDS);
  const fieldRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const isCodeComplete = code.length === CODE_LENGTH;

  function clearCode(): void {
    fieldRef.current?.clear();
    fieldRef.current?.focus();
    setCode('');
  }

  function confirmErase(): Promise<boolean> {
    return confirm({
      title: t('deletedAccount.title'),
      message: t('deletedAccount.message'),
      confirmLabel: t('deletedAccount.confirm'),
      isDestructive: true,
    });
  }

  function verifyCode(enteredCode: string): void {
    void request.run(async () => {
      try {
        const { api } = await signIn(phoneNumber, enteredCode, confirmErase);
        if (onVerified) onVerified(await fetchServerTimeMs(api));
      } catch (error) {
        if (!isRetryable(error)) clearCode();
        throw error;
      }
    });
  }

  function changeCode(text: string): void {
    setCode(text);
    request.clearError();
    if (text.length === CODE_LENGTH) verifyCode(text);
  }

  async function resendCode(): Promise<void> {
    clearCode();
    if (!(await request.run(() => requestCode(services, phoneNumber)))) return;
    countdown.restart();
    showToast(t('code.resent'), { tone: 'success' });
  }

  return (
    <View style={tw`w-full max-w-100 gap-4 self-center`}>
      <HeadingIcon name="message-square-lock" />
      <CodeRecipient phoneNumber={phoneNumber} onChangeNumber={onChangeNumber} />
      <CodeField
        ref={fieldRef}
        hasError={Boolean(request.errorMessage) && code === ''}
        onChangeText={changeCode}
      />
      {request.errorMessage ? <Banner tone="error" message={request.errorMessage} /> : null}
      {isCodeComplete && (request.isRunning || Boolean(request.errorMessage)) && (
        <Button
          label={request.isRunning ? t('code.verifying') : t('common:actions.retry')}
          isLoading={request.isRunning}
          onPress={() => verifyCode(code)}
        />
      )}
      {countdown.remainingSeconds > 0 ? (
        <Text variant="secondary" color="muted" align="center" style={tw`py-3.5`}>
          {t('code.resendIn', { seconds: countdown.remainingSeconds })}
        </Text>
      ) : (
        <Button
          label={t('code.resend')}
          icon="rotate-cw"
          variant="secondary"
          size="small"
          isLoading={request.isRunning && !isCodeComplete}
          onPress={resendCode}
          style={tw`self-center`}
        />
      )}
    </View>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { signInSchema } from '@/core/session/sign-in-schema';
import { LANGUAGE_OPTIONS, useLanguage, useSetLanguage } from '@/presentation/i18n';
import { useSessionState, useSessionStore } from '@/presentation/session/session-context';
import {
  Banner,
  Button,
  FormTextField,
  Screen,
  SegmentedControl,
  Text,
  useTheme,
  Wordmark,
} from '@/presentation/theme';

import { SignInHighlights } from './sign-in-highlights';
import { useRequestCode } from './use-request-code';

function SignInHeader(): ReactElement {
  const { t } = useTranslation('auth');
  const { tw } = useTheme();
  const language = useLanguage();
  const setLanguage = useSetLanguage();
  return (
    <View style={tw`grow gap-4 pt-2`}>
      <Wordmark size={40} />
      <SegmentedControl
        label={t('signIn.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <SignInHighlights />
      <Text role="heading" variant="title">
        {t('signIn.title')}
      </Text>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const sessionStore = useSessionStore();
  // After a 401 this screen opens over a session that is still usable.
  const currentPhoneNumber = useSessionState((state) => state.session?.context.identity.phoneNumber);
  const isSignedIn = currentPhoneNumber !== undefined;
  const { requestCode, isRequesting, errorMessage } = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { phoneNumber: currentPhoneNumber ?? '' },
  });

  const submit = handleSubmit(async ({ phoneNumber }) => {
    if (!(await requestCode(phoneNumber))) return;
    sessionStore.setState({ codePhoneNumber: phoneNumber });
    router.push('/verify-code');
  });

  return (
    <Screen
      title={isSignedIn ? t('signIn.againTitle') : undefined}
      footer={
        <>
          {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
          <Button label={t('signIn.sendCode')} isLoading={isRequesting} onPress={submit} />
        </>
      }
    >
      {isSignedIn ? (
        <Banner
          tone="primary"
          icon="shield-check"
          title={t('signIn.againSafeTitle')}
          message={t('signIn.againMessage')}
        />
      ) : (
        <SignInHeader />
      )}
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('signIn.mobileNumber')}
        hint={t('signIn.mobileNumberHint')}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel-national"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}

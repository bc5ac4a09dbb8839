import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMobileNumber } from '@/core/input/parse-input';
import { useSessionState } from '@/presentation/session/session-context';
import { Button, Screen, Text, useGoBack, useTheme } from '@/presentation/theme';

import { CodeEntry } from './code-entry';

export function VerifyCodeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { tw } = useTheme();
  const goBack = useGoBack();
  // Not a route parameter, so that a link cannot sign this phone in to somebody else's number.
  const phoneNumber = useSessionState((state) => state.codePhoneNumber);
  if (!phoneNumber) return <Redirect href="/sign-in" />;

  return (
    <Screen title={t('code.title')}>
      <View>
        <Text color="muted" weight="regular">
          {t('code.sentTo')}
        </Text>
        <View style={tw`flex-row flex-wrap items-center justify-between`}>
          <Text variant="subtitle" isNumeric>
            +91 {formatMobileNumber(phoneNumber)}
          </Text>
          <Button label={t('code.changeNumber')} variant="text" size="small" onPress={goBack} />
        </View>
      </View>
      <CodeEntry phoneNumber={phoneNumber} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountNumberText } from '@/presentation/account/use-account-number-text';
import { useSessionState } from '@/presentation/session/session-context';
import { Button, Text, useCommand, useConfirmDiscard, useTheme } from '@/presentation/theme';

/** The way back to Sign-in for an owner whose outlet is under another number. */
export function SignedInNumber(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('setup');
  const phoneNumber = useAccountNumberText();
  const { isDirty } = useFormState();
  const confirmDiscard = useConfirmDiscard();
  const endSession = useSessionState((state) => state.endSession);
  const signOut = useCommand(async () => {
    if (!isDirty || (await confirmDiscard())) await endSession();
  });

  return (
    <View style={tw`mt-auto items-center`}>
      <Text variant="secondary" color="muted" align="center">
        {t('signedInAs', { phoneNumber })}
      </Text>
      <Button label={t('useAnotherNumber')} variant="text" size="small" onPress={signOut.run} />
    </View>
  );
}

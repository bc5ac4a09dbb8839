import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMobileNumber } from '@/core/input/parse-input';
import { Button, Text, useTheme } from '@/presentation/theme';

export interface CodeRecipientProps {
  /** The number to which a code was just sent. */
  phoneNumber: string;
  onChangeNumber?: () => void;
}

export function CodeRecipient({ phoneNumber, onChangeNumber }: CodeRecipientProps): ReactElement {
  const { t } = useTranslation('auth');
  const { tw } = useTheme();
  return (
    <View style={tw`items-center`}>
      <Text color="muted" weight="regular" align="center">
        {t('code.sentTo')}
      </Text>
      <Text variant="title" isNumeric>{`+91 ${formatMobileNumber(phoneNumber)}`}</Text>
      {onChangeNumber && (
        <Button
          label={t('code.changeNumber')}
          variant="text"
          size="small"
          onPress={onChangeNumber}
          style={tw`-mb-2`}
        />
      )}
    </View>
  );
}

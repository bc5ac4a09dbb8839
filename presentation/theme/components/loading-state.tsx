import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../theme-context';
import { Text } from './text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation('common');
  return (
    <View style={tw`grow items-center justify-center gap-4 p-8`}>
      <ActivityIndicator aria-label={message ?? t('states.loading')} size="large" color={colors.primary} />
      {message ? (
        <Text variant="secondary" color="muted" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../components/icon-button';
import { Text } from '../components/text';
import { useGoBack } from '../hooks/use-go-back';
import { useTheme } from '../theme-context';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = false,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  const goBack = useGoBack();
  return (
    <View
      style={tw.style(
        'flex-row items-center gap-1',
        hasBackButton ? 'min-h-14 pl-1' : 'min-h-16 pl-4',
        actions ? 'pr-2' : 'pr-4',
      )}
    >
      {hasBackButton && <IconButton icon="arrow-left" label={t('actions.back')} onPress={onBack ?? goBack} />}
      <View style={tw`flex-1 py-2`}>
        <Text role="heading" aria-level={1} variant={hasBackButton ? 'subtitle' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={tw`flex-row items-center`}>{actions}</View> : null}
    </View>
  );
}

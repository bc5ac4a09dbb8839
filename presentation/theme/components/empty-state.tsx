import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_ROLES } from '../colors';
import { useTheme } from '../theme-context';
import type { Action, IconName } from '../types';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  const { fill, foreground } = TONE_ROLES[tone];
  return (
    <View style={tw`w-full max-w-100 grow items-center justify-center gap-2 self-center px-4 py-8`}>
      <View style={tw.style('mb-2 h-18 w-18 items-center justify-center rounded-3xl', `bg-${fill}`)}>
        <Icon name={icon} size={32} color={foreground} />
      </View>
      <Text role="heading" aria-level={2} variant="subtitle" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={tw`mt-4 max-w-full px-6`} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" size="small" style={tw`max-w-full`} />}
    </View>
  );
}

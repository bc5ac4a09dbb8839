import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type Tone, TONE_ROLES } from '../colors';
import { useTheme } from '../theme-context';
import type { Action, IconName } from '../types';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  primary: 'info',
  success: 'circle-check',
  warning: 'triangle-alert',
  error: 'circle-alert',
  info: 'info',
};

export function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  style,
}: BannerProps): ReactElement {
  const { tw } = useTheme();
  const { fill, foreground } = TONE_ROLES[tone];
  return (
    <View style={[tw.style('flex-row gap-3 rounded-2xl px-4 py-3', `bg-${fill}`), style]}>
      <Icon name={icon} color={foreground} />
      <View style={tw`flex-1`}>
        {title ? (
          <Text variant="secondary" weight="semibold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          weight={title ? 'regular' : 'medium'}
          color={foreground}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={tw`-mb-3 min-h-12 min-w-12 justify-center self-start`}
          >
            <Text variant="secondary" weight="semibold" color={foreground} style={tw`underline`}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

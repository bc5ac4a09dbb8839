import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '../colors';
import { useTheme } from '../theme-context';
import type { IconName } from '../types';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tonal' | 'filled';
  color?: ColorRole;
  isDisabled?: boolean;
}

const VARIANT_STYLES = {
  plain: { container: '', foreground: 'text' },
  tonal: { container: 'bg-selected', foreground: 'primary' },
  filled: { container: 'bg-primary', foreground: 'on-primary' },
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  const { container, foreground } = VARIANT_STYLES[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw.style('h-12 w-12 items-center justify-center', isDisabled && 'opacity-30')}
    >
      <View style={tw.style('h-10 w-10 items-center justify-center rounded-full', container)}>
        <Icon name={icon} size={variant === 'plain' ? 22 : 20} color={color ?? foreground} />
      </View>
    </Touchable>
  );
}

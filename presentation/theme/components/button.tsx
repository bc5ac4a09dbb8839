import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { formatRupees } from '@/core/money/format-money';

import type { ColorRole } from '../colors';
import { useTheme } from '../theme-context';
import type { IconName } from '../types';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'text' | 'destructive';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  amountPaise?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
}

const VARIANT_STYLES: Record<ButtonVariant, { container: string; foreground: ColorRole }> = {
  primary: { container: 'bg-primary', foreground: 'on-primary' },
  secondary: { container: 'bg-selected', foreground: 'primary' },
  outline: { container: 'border border-outline', foreground: 'primary' },
  text: { container: '', foreground: 'primary' },
  destructive: { container: 'bg-error-fill', foreground: 'error' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  amountPaise,
  isLoading = false,
  isDisabled = false,
  style,
  ...identityProps
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { container, foreground } = VARIANT_STYLES[variant];
  const textVariant = size === 'small' ? 'secondary' : 'body';
  const amountText = amountPaise === undefined ? null : formatRupees(amountPaise);
  return (
    <Touchable
      aria-label={amountText ? `${label} ${amountText}` : label}
      aria-busy={isLoading}
      {...identityProps}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2 rounded-2xl px-3 py-1',
          size === 'small' ? 'min-h-12' : 'min-h-14',
          container,
          isDisabled && 'opacity-40',
        ),
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={20} color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={size === 'small' ? 18 : 20} color={foreground} />
      )}
      <Text variant={textVariant} weight="semibold" color={foreground} align="center" style={tw`shrink`}>
        {label}
      </Text>
      {amountText && (
        <Text variant={textVariant} weight="semibold" color={foreground} isNumeric>
          {amountText}
        </Text>
      )}
    </Touchable>
  );
}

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

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Puts the icon or the amount on its own line, for narrow buttons that share a row. */
  isStacked?: boolean;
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
  isStacked = false,
  amountPaise,
  isLoading = false,
  isDisabled = false,
  style,
  ...identityProps
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { container, foreground } = VARIANT_STYLES[variant];
  const textVariant = size === 'small' || isStacked ? 'secondary' : 'body';
  // A label of several words wraps by itself. Otherwise the icon or the amount moves to another line.
  const wrapsContent = amountPaise !== undefined || !label.includes(' ');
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
          'min-w-12 content-center items-center justify-center rounded-2xl py-1',
          isStacked ? 'px-1' : ['flex-row gap-x-2 px-3', wrapsContent ? 'flex-wrap' : 'flex-nowrap'],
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
      <Text
        variant={textVariant}
        weight="semibold"
        color={foreground}
        align="center"
        style={tw`min-w-0 max-w-full shrink`}
      >
        {label}
      </Text>
      {amountText && (
        <Text variant={textVariant} weight="semibold" color={foreground}>
          {amountText}
        </Text>
      )}
    </Touchable>
  );
}

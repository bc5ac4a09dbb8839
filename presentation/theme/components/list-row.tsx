import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme-context';
import type { IconName } from '../types';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'testID' | 'style'
> {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** By default, a pressable row has a chevron unless it has `trailing` content or is destructive. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  description,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { tw } = useTheme();
  const rowStyle = [tw`min-h-14 flex-row items-center gap-3 px-4 py-2`, style];
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'muted'} />}
      {leading}
      <View style={tw`flex-1`}>
        {/* A value that does not fit beside the label wraps below it, so that neither is cut off. */}
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
          <Text color={isDestructive ? 'error' : 'text'} style={tw`shrink`}>
            {label}
          </Text>
          {value ? (
            <Text variant="secondary" color="muted" style={tw`shrink`}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={18} />}
    </>
  );
  if (!onPress)
    return (
      <View testID={accessibilityProps.testID} style={rowStyle}>
        {content}
      </View>
    );
  return (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

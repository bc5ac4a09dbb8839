import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme-context';
import type { Action } from '../types';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps extends Action {
  /** Omitted for a chip that runs an action and has no selected state. */
  isSelected?: boolean;
  'aria-label'?: string;
}

interface ChipRowProps extends PropsWithChildren {
  isWrapped?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const { tw } = useTheme();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      aria-label={accessibleName}
      // Phones announce accessibilityState; in a browser, ARIA allows only aria-pressed on a button.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      onPress={() => onPress()}
      style={tw`min-h-12 min-w-12 max-w-full justify-center py-1`}
    >
      <View
        style={tw.style(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-1',
          isSelected ? 'border-primary bg-selected' : 'border-border',
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondary" weight="medium" color={color} style={tw`shrink`}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap, or scroll sideways to the screen's edges across the parent's 16 dp gutters. */
export function ChipRow({ isWrapped = false, style, children }: ChipRowProps): ReactElement {
  const { tw } = useTheme();
  if (isWrapped) return <View style={[tw`flex-row flex-wrap gap-x-2`, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[tw`-mx-4 shrink-0 grow-0`, style]}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {children}
    </ScrollView>
  );
}

import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme-context';
import type { Option, OptionValue } from '../types';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SegmentedControlProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[tw`flex-row rounded-2xl bg-surface`, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'on-primary' : 'muted';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`min-h-12 shrink grow p-1`}
          >
            {/* Android drops the corner radius of a flattened view when that view gains a background. */}
            <View
              collapsable={false}
              style={tw.style(
                'grow flex-row items-center justify-center gap-1.5 rounded-xl px-2',
                isSelected && 'bg-primary',
              )}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text variant="secondary" weight="semibold" color={color} align="center" style={tw`shrink`}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

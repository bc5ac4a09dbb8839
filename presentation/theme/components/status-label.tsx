import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type Tone, TONE_ROLES } from '../colors';
import { useTheme } from '../theme-context';
import type { IconName } from '../types';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface StatusLabelProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function StatusLabel({
  label,
  tone = 'neutral',
  icon,
  onPress,
  style,
}: StatusLabelProps): ReactElement {
  const { tw } = useTheme();
  const { fill, foreground } = TONE_ROLES[tone];
  const pill = (
    <View style={tw.style('shrink flex-row items-center gap-1 rounded-full px-2.5 py-1', `bg-${fill}`)}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="label" weight="semibold" color={foreground} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
  // The row wrapper keeps the pill at its own width in a column and centred in a row.
  if (!onPress) return <View style={[tw`flex-row items-center`, style]}>{pill}</View>;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[tw`min-h-12 flex-row items-center`, style]}
    >
      {pill}
    </Touchable>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme-context';
import { Touchable } from './touchable';

interface CardProps extends PropsWithChildren {
  variant?: 'filled' | 'outlined';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
}

export function Card({ variant = 'filled', onPress, style, ...viewProps }: CardProps): ReactElement {
  const { tw } = useTheme();
  const cardStyle = [
    tw.style('rounded-2xl p-4', variant === 'filled' ? 'bg-card' : 'border border-border'),
    style,
  ];
  if (onPress) return <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />;
  return <View role={viewProps['aria-label'] ? 'group' : undefined} {...viewProps} style={cardStyle} />;
}

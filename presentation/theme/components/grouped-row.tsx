import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme-context';

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getGroupPosition(index: number, rowCount: number): GroupPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** Gives a row of a virtualized list the look of a ListGroup's row. */
export function GroupedRow({
  isFirst,
  isLast,
  style,
  children,
}: PropsWithChildren<GroupPosition & { style?: StyleProp<ViewStyle> }>): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[tw.style('mx-4 mb-0.5 bg-card', isFirst && 'rounded-t-2xl', isLast && 'rounded-b-2xl'), style]}
    >
      {children}
    </View>
  );
}

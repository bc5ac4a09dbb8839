import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '../colors';
import { useTheme } from '../theme-context';

interface ProgressBarProps {
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorRole;
}

export function ProgressBar({ label, progress, color = 'primary' }: ProgressBarProps): ReactElement {
  const { tw, colors } = useTheme();
  const percent = Number.isNaN(progress) ? 0 : Math.min(Math.max(progress, 0), 1) * 100;
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={tw`h-2 overflow-hidden rounded-full bg-surface`}>
      <View style={[tw`h-2 rounded-full`, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

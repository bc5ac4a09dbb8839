import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../theme-context';
import { Icon } from './icon';
import { Text } from './text';

interface ChangeIndicatorProps {
  changePercent: number;
  /** Swaps the colours, for a figure such as cancellations. */
  isIncreaseAdverse?: boolean;
}

const DIRECTION_STYLES = {
  up: { icon: 'trending-up', color: 'success', swappedColor: 'error' },
  down: { icon: 'trending-down', color: 'error', swappedColor: 'success' },
  unchanged: { icon: 'move-right', color: 'muted', swappedColor: 'muted' },
} as const;

export function ChangeIndicator({
  changePercent,
  isIncreaseAdverse = false,
}: ChangeIndicatorProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  const percent = Math.round(Math.abs(changePercent));
  const direction = percent === 0 ? 'unchanged' : changePercent > 0 ? 'up' : 'down';
  const styles = DIRECTION_STYLES[direction];
  const color = isIncreaseAdverse ? styles.swappedColor : styles.color;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`change.${direction}`, { percent })}
      style={tw`flex-row items-center gap-1`}
    >
      <Icon name={styles.icon} size={14} color={color} />
      <Text variant="label" weight="semibold" color={color} isNumeric>{`${percent}%`}</Text>
    </View>
  );
}

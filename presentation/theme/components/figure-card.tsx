import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme-context';
import type { TextVariant } from '../typography';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface FigureCardProps {
  label: string;
  value: string;
  caption?: string;
  /** The change against the previous period; null when there is nothing to compare with. */
  changePercent?: number | null;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The largest size at which `value` fits a half-width card on a 360 dp phone. */
function getValueVariant(value: string): TextVariant {
  if (value.length <= 9) return 'title';
  return value.length <= 11 ? 'subtitle' : 'body';
}

function ChangeIndicator({ changePercent }: { changePercent: number }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  const percent = Math.round(Math.abs(changePercent));
  const direction = percent === 0 ? 'unchanged' : changePercent > 0 ? 'up' : 'down';
  const { icon, color } = DIRECTION_STYLES[direction];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`change.${direction}`, { percent })}
      style={tw`flex-row items-center gap-1`}
    >
      <Icon name={icon} size={14} color={color} />
      <Text variant="label" weight="semibold" color={color} isNumeric>{`${percent}%`}</Text>
    </View>
  );
}

const DIRECTION_STYLES = {
  up: { icon: 'trending-up', color: 'success' },
  down: { icon: 'trending-down', color: 'error' },
  unchanged: { icon: 'move-right', color: 'muted' },
} as const;

export function FigureCard({
  label,
  value,
  caption,
  changePercent = null,
  style,
  ...cardProps
}: FigureCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card {...cardProps} style={[tw`gap-1`, style]}>
      <Text variant="secondary" color="muted">
        {label}
      </Text>
      <Text
        variant={getValueVariant(value)}
        weight="semibold"
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      {(changePercent !== null || Boolean(caption)) && (
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          {changePercent !== null && <ChangeIndicator changePercent={changePercent} />}
          {caption ? (
            <Text variant="label" color="muted" style={tw`shrink`}>
              {caption}
            </Text>
          ) : null}
        </View>
      )}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme-context';
import type { TextVariant } from '../typography';
import { Card } from './card';
import { ChangeIndicator } from './change-indicator';
import { Text } from './text';

interface FigureCardProps {
  label: string;
  value: string;
  caption?: string;
  /** The change against the previous period; null when there is nothing to compare with. */
  changePercent?: number | null;
  isIncreaseAdverse?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The largest size at which `value` fits a half-width card on a 360 dp phone. */
function getValueVariant(value: string): TextVariant {
  if (value.length <= 9) return 'title';
  return value.length <= 11 ? 'subtitle' : 'body';
}

export function FigureCard({
  label,
  value,
  caption,
  changePercent = null,
  isIncreaseAdverse,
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
          {changePercent !== null && (
            <ChangeIndicator changePercent={changePercent} isIncreaseAdverse={isIncreaseAdverse} />
          )}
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

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme-context';
import { ProgressBar } from './progress-bar';
import { Text } from './text';
import { Touchable } from './touchable';

export interface RankedBarRow {
  key: string;
  label: string;
  value: number;
  valueText: string;
  caption?: string;
  onPress?: () => void;
}

export function RankedBar({ row, progress }: { row: RankedBarRow; progress: number }): ReactElement {
  const { tw } = useTheme();
  const { onPress } = row;
  const content = (
    <>
      <View style={tw`flex-row items-baseline gap-3`}>
        <View style={tw`flex-1 flex-row flex-wrap items-baseline gap-x-2`}>
          <Text variant="secondary" weight="medium" style={tw`shrink`}>
            {row.label}
          </Text>
          {row.caption ? (
            <Text variant="label" color="muted">
              {row.caption}
            </Text>
          ) : null}
        </View>
        <Text variant="secondary" weight="semibold" isNumeric>
          {row.valueText}
        </Text>
      </View>
      <ProgressBar progress={progress} />
    </>
  );
  if (!onPress)
    return (
      <View accessible style={tw`gap-1.5`}>
        {content}
      </View>
    );
  // The negative margin enlarges the touch target without spreading the rows.
  return (
    <Touchable onPress={() => onPress()} style={tw`-my-2 min-h-12 justify-center gap-1.5 py-2`}>
      {content}
    </Touchable>
  );
}

/** Labelled bars in the given order, each scaled against the largest value. */
export function RankedBars({ rows }: { rows: readonly RankedBarRow[] }): ReactElement {
  const { tw } = useTheme();
  const maxValue = Math.max(...rows.map((row) => row.value));
  return (
    <View style={tw`gap-4`}>
      {rows.map((row) => (
        <RankedBar key={row.key} row={row} progress={maxValue > 0 ? row.value / maxValue : 0} />
      ))}
    </View>
  );
}

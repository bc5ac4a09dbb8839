import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { formatRupees } from '@/core/money/format-money';
import { MAX_FONT_SCALE, Text, Touchable, useTheme } from '@/presentation/theme';

import { formatCompactRupees, listAxisTicks } from './chart-scale';

export interface ChartBar {
  title: string;
  axisLabel: string;
  amountPaise: number;
  billCount: number;
}

interface BarPlotProps {
  bars: ChartBar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** The room that one axis label needs at the default font size. Labels are skipped to keep it. */
  labelWidth: number;
}

const PLOT_HEIGHT = 128;
const AXIS_WIDTH = 44;
const MAX_BAR_WIDTH = 28;
const BAR_SLOT_SHARE = 0.68;
const MIN_BAR_HEIGHT = 3;
const MAX_CORNER_RADIUS = 6;
const UNSELECTED_OPACITY = 0.55;

/** A bar on the baseline with rounded top corners. */
function createBarPath(centerX: number, width: number, height: number): string {
  const radius = Math.min(MAX_CORNER_RADIUS, width / 2, height);
  const arc = `a${radius} ${radius} 0 0 1 ${radius}`;
  const side = height - radius;
  return `M${centerX - width / 2} ${PLOT_HEIGHT}v${-side}${arc} ${-radius}h${width - 2 * radius}${arc} ${radius}v${side}z`;
}

/** Labels are native text, not SVG text, so that Tamil and Hindi are shaped and follow the font size. */
export function BarPlot({ bars, selectedIndex, onSelect, labelWidth }: BarPlotProps): ReactElement {
  const { tw, colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const ticks = listAxisTicks(Math.max(...bars.map((bar) => bar.amountPaise)));
  const slotWidth = width / bars.length;
  const scaledLabelWidth = labelWidth * fontScale;
  const labelInterval = Math.ceil(scaledLabelWidth / slotWidth);
  const getHeight = (paise: number): number => (paise / Math.max(...ticks)) * (PLOT_HEIGHT - 1);
  const getCenterX = (index: number): number => (index + 0.5) * slotWidth;

  return (
    <View style={tw`flex-row pt-2`}>
      <View aria-hidden style={{ width: AXIS_WIDTH * fontScale, height: PLOT_HEIGHT }}>
        {ticks.map((tick) => (
          <View
            key={tick}
            style={[tw`absolute inset-x-0 h-8 justify-center`, { bottom: getHeight(tick) - 16 }]}
          >
            <Text variant="label" weight="regular" color="muted" isNumeric numberOfLines={1}>
              {formatCompactRupees(tick)}
            </Text>
          </View>
        ))}
      </View>
      <View style={tw`flex-1`} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg aria-hidden width="100%" height={PLOT_HEIGHT}>
          {ticks.map((tick) => {
            const y = PLOT_HEIGHT - 0.5 - getHeight(tick);
            const dashes = tick === 0 ? undefined : '2 4';
            return (
              <Line key={tick} x2={width} y1={y} y2={y} stroke={colors.border} strokeDasharray={dashes} />
            );
          })}
          {bars.map(
            ({ amountPaise }, index) =>
              amountPaise > 0 && (
                <Path
                  key={index}
                  d={createBarPath(
                    getCenterX(index),
                    Math.min(MAX_BAR_WIDTH, slotWidth * BAR_SLOT_SHARE),
                    Math.max(MIN_BAR_HEIGHT, getHeight(amountPaise)),
                  )}
                  fill={colors.primary}
                  fillOpacity={index === selectedIndex ? 1 : UNSELECTED_OPACITY}
                />
              ),
          )}
        </Svg>
        <View aria-hidden style={{ height: 24 * fontScale }}>
          {bars.map(
            ({ axisLabel }, index) =>
              width > 0 &&
              index % labelInterval === 0 && (
                <Text
                  key={index}
                  variant="label"
                  weight={index === selectedIndex ? 'semibold' : 'regular'}
                  color={index === selectedIndex ? 'text' : 'muted'}
                  align="center"
                  numberOfLines={1}
                  style={[
                    tw`absolute top-1.5`,
                    { left: getCenterX(index) - scaledLabelWidth * 0.75, width: scaledLabelWidth * 1.5 },
                  ]}
                >
                  {axisLabel}
                </Text>
              ),
          )}
        </View>
        <View style={tw`absolute inset-0 flex-row`}>
          {bars.map(({ title, amountPaise }, index) => (
            <Touchable
              key={index}
              aria-label={`${title}, ${formatRupees(amountPaise)}`}
              onPress={() => onSelect(index)}
              style={tw`flex-1`}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

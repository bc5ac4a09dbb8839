import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS, useTheme } from '@/presentation/theme';

const PAPER_PATH =
  'M70 104V12l7.500 6 7.500-6 7.500 6 7.500-6 7.500 6 7.500-6 7.500 6 7.500-6 7.500 6 7.500-6 7.500 6 7.500-6v92Z';
const ITEM_ROWS_PATH = 'M82 50h34M138 50h10M82 61h24M138 61h10M82 72h40M138 72h10';
const HEADING_AND_TOTAL_PATH = 'M99 33h32M82 90h20M130 90h18';
const TUMBLER_PATH = 'M10 112h30l-4 36H14Z';
const STEAM_PATH = 'M20 104c-5-7 5-9 0-16M30 104c-5-7 5-9 0-16';

/** A smaller picture is not recognizable, so it is left out. */
const MIN_HEIGHT = 48;

/** A printer with a receipt, beside a tumbler of tea. It fills the height that the screen has to spare. */
export function ReceiptIllustration(): ReactElement {
  const { tw, colors } = useTheme();
  const [hasRoom, setHasRoom] = useState(true);
  const strokeProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.height >= MIN_HEIGHT)}
      style={tw.style('mb-2 max-h-56 grow', !hasRoom && 'opacity-0')}
    >
      <Svg width="100%" height="100%" viewBox="0 0 230 152" style={tw`absolute`}>
        <Rect x={52} y={96} width={126} height={52} rx={14} fill={colors.primary} />
        <Rect x={63} y={102} width={104} height={6} rx={3} fill={colors['on-primary']} opacity={0.4} />
        <Circle cx={160} cy={130} r={4} fill={colors['on-primary']} />
        <Path d={PAPER_PATH} fill={LIGHT_COLORS.background} />
        <Path d={ITEM_ROWS_PATH} stroke={LIGHT_COLORS.border} strokeWidth={4} {...strokeProps} />
        <Path d={HEADING_AND_TOTAL_PATH} stroke={LIGHT_COLORS.primary} strokeWidth={5} {...strokeProps} />
        <Path d={TUMBLER_PATH} stroke={colors.primary} strokeWidth={3} {...strokeProps} />
        <Path d={STEAM_PATH} stroke={colors.primary} strokeWidth={2.5} opacity={0.5} {...strokeProps} />
        <Circle cx={196} cy={48} r={20} fill={colors.primary} />
        <Path d="m187 48 6 7 12-14" stroke={colors['on-primary']} strokeWidth={4} {...strokeProps} />
      </Svg>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { listSeats, type TableState, type TableStatus } from '@/core/orders/table-status';
import { MINUTE_MS } from '@/core/time/india-time';
import { type ColorRole, Icon, Text, Touchable, useTheme } from '@/presentation/theme';

const STATUS_STYLES: Record<TableStatus, { container: string; color: ColorRole }> = {
  free: { container: 'border-border', color: 'muted' },
  occupied: { container: 'border-selected bg-selected', color: 'primary' },
  billed: { container: 'border-warning-fill bg-warning-fill', color: 'warning' },
};

/** The longest word that fits a tile at the body size, with three columns at 360 dp. */
const MAX_BODY_WORD_LENGTH = 7;

interface TableTileProps {
  state: TableState;
  timeMs: number;
  isLarge: boolean;
  onPress: () => void;
}

export function TableTile({ state, timeMs, isLarge, onPress }: TableTileProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['home', 'common']);
  const { table, status, orders, freeSeats, totalPaise } = state;
  const { container, color } = STATUS_STYLES[status];
  const isLongLabel = !isLarge && table.label.split(' ').some((word) => word.length > MAX_BODY_WORD_LENGTH);
  const statusText = t(`tableStatus.${status}`);
  const amountText = status === 'free' ? null : formatRupees(totalPaise);
  const minuteCount = Math.max(0, Math.floor((timeMs - (orders[0]?.openedAt ?? timeMs)) / MINUTE_MS));
  const elapsedText =
    minuteCount < 100
      ? t('common:counts.minutes', { count: minuteCount })
      : t('hours', { hourCount: Math.round(minuteCount / 60) });

  return (
    <Touchable
      aria-label={[table.label, statusText, amountText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={tw.style(
        'grow justify-between gap-1 rounded-lg border',
        isLarge ? 'min-h-32 p-4' : 'min-h-22 px-2 py-2.5',
        container,
      )}
    >
      <View style={tw`gap-1`}>
        <View style={tw`flex-row items-center justify-between gap-1`}>
          <Text
            variant={isLongLabel ? 'label' : isLarge ? 'subtitle' : 'body'}
            weight="semibold"
            color={status === 'free' ? 'text' : color}
            style={tw`min-w-0 shrink`}
          >
            {table.label}
          </Text>
          {status === 'billed' && !isLongLabel && (
            <Icon name="receipt-indian-rupee" size={16} color={color} />
          )}
        </View>
        <View style={tw`flex-row flex-wrap gap-1`}>
          {listSeats(table).map((seat) => (
            <View
              key={seat}
              style={tw.style(
                'rounded-full border',
                isLarge ? 'h-3 w-3' : 'h-2 w-2',
                `border-${color}`,
                !freeSeats.includes(seat) && `bg-${color}`,
              )}
            />
          ))}
        </View>
      </View>
      <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-1`}>
        {amountText && (
          <Text variant={isLarge ? 'subtitle' : 'secondary'} weight="semibold" color={color} isNumeric>
            {amountText}
          </Text>
        )}
        <Text variant={isLarge ? 'secondary' : 'label'} color={color}>
          {status === 'occupied' ? elapsedText : statusText}
        </Text>
      </View>
    </Touchable>
  );
}

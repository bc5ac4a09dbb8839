import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listSeats, type TableState } from '@/core/orders/table-status';
import { Icon, Text, Touchable, useTheme } from '@/presentation/theme';

export function TableCard({ state, onPress }: { state: TableState; onPress: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('tables');
  const { table, status, freeSeats } = state;
  const isInUse = status !== 'free';
  const seatText = t('seatCount', { count: table.seatCount });
  const caption = isInUse ? `${seatText} · ${t('inUse')}` : seatText;

  return (
    <Touchable
      aria-label={`${table.label}, ${caption}`}
      onPress={onPress}
      style={tw.style(
        'm-1 grow gap-2 rounded-lg border p-3',
        isInUse ? 'border-selected bg-selected' : 'border-border',
      )}
    >
      <View style={tw`flex-row items-center gap-1`}>
        <Text variant="subtitle" numberOfLines={2} style={tw`flex-1`}>
          {table.label}
        </Text>
        <Icon name="pencil" size={16} />
      </View>
      <View style={tw`flex-row flex-wrap gap-1`}>
        {listSeats(table).map((seat) => (
          <View
            key={seat}
            style={tw.style(
              'h-2.5 w-2.5 rounded-full',
              freeSeats.includes(seat) ? 'border border-outline' : 'bg-primary',
            )}
          />
        ))}
      </View>
      <Text variant="label" color={isInUse ? 'primary' : 'muted'}>
        {caption}
      </Text>
    </Touchable>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, showFailure, Text, Touchable, useTheme } from '@/presentation/theme';

interface SeatPickerProps {
  seats: number[];
  /** The other seats are shown as taken. */
  availableSeats: number[];
  selectedSeats: number[];
  onChange: (selectedSeats: number[]) => void;
}

export function SeatPicker({
  seats,
  availableSeats,
  selectedSeats,
  onChange,
}: SeatPickerProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');

  function toggleSeat(seat: number): void {
    if (!availableSeats.includes(seat)) return showFailure(t('seatPicker.taken', { seat }));
    onChange(seats.filter((other) => (other === seat) !== selectedSeats.includes(other)));
  }

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {seats.map((seat) => {
        const isSelected = selectedSeats.includes(seat);
        const isTaken = !availableSeats.includes(seat);
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={seat}
            role="checkbox"
            aria-label={isTaken ? t('seatPicker.taken', { seat }) : t('seats', { count: 1, seats: seat })}
            aria-checked={isSelected}
            onPress={() => toggleSeat(seat)}
            style={tw.style(
              'min-h-16 w-14 items-center justify-center rounded-lg border',
              isSelected ? 'border-primary bg-selected' : 'border-border',
              isTaken && 'border-surface bg-surface',
            )}
          >
            <Icon name={isTaken ? 'user' : 'armchair'} color={color} />
            <Text variant="secondary" weight="semibold" color={color} isNumeric>
              {seat}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

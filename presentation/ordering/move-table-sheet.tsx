import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { moveOrder } from '@/core/orders/edit-order';
import type { OpenOrder } from '@/core/orders/order-tables';
import { listFreeSeats, listSeats, listTableStates } from '@/core/orders/table-status';
import type { DiningTable } from '@/core/tables/dining-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import {
  BottomSheet,
  Button,
  Chip,
  ChipRow,
  type Disclosure,
  EmptyState,
  showFailure,
  showToast,
  useCommand,
  useTheme,
} from '@/presentation/theme';

import { SeatPicker } from './seat-picker';
import { useOrderChange } from './use-order-change';

interface Destination {
  table: DiningTable;
  freeSeats: number[];
  seats: number[];
}

function MoveTableForm({ order, onMoved }: { order: OpenOrder; onMoved: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const context = useAccountContext();
  const changeOrder = useOrderChange();
  const [destination, setDestination] = useState<Destination | null>(null);
  const candidates = useLiveQuery(listTableStates)
    .map(({ table, orders }) => ({
      table,
      freeSeats: listFreeSeats(
        table,
        orders.filter(({ id }) => id !== order.id),
      ),
    }))
    .filter(({ freeSeats }) => freeSeats.length > 0);

  const move = useCommand(() => {
    if (!destination) return showFailure(t('move.chooseTable'));
    if (destination.seats.length === 0) return showFailure(t('seatPicker.noneSelected'));
    changeOrder(order, () => moveOrder(context, order.id, destination.table.id, destination.seats));
    onMoved();
    showToast(t('move.moved', { table: destination.table.label }), { tone: 'success' });
  });

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon="armchair"
        tone="neutral"
        title={t('move.noTablesTitle')}
        message={t('move.noTablesMessage')}
      />
    );
  }
  return (
    <View style={tw`gap-4`}>
      <ChipRow isWrapped>
        {candidates.map(({ table, freeSeats }) => (
          <Chip
            key={table.id}
            label={table.label}
            icon={freeSeats.length < table.seatCount ? 'users' : undefined}
            isSelected={table.id === destination?.table.id}
            onPress={() =>
              setDestination({ table, freeSeats, seats: freeSeats.slice(0, order.seats.length || undefined) })
            }
          />
        ))}
      </ChipRow>
      {destination && (
        <SeatPicker
          seats={listSeats(destination.table)}
          availableSeats={destination.freeSeats}
          selectedSeats={destination.seats}
          onChange={(seats) => setDestination({ ...destination, seats })}
        />
      )}
      <Button
        label={destination ? t('move.moveTo', { table: destination.table.label }) : t('move.title')}
        onPress={move.run}
      />
    </View>
  );
}

export function MoveTableSheet({ order, sheet }: { order: OpenOrder; sheet: Disclosure }): ReactElement {
  const { t } = useTranslation('ordering');
  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('move.title')}
      subtitle={t('move.subtitle')}
    >
      <MoveTableForm order={order} onMoved={sheet.close} />
    </BottomSheet>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpenOrder } from '@/core/orders/order-tables';
import { listSeats, type TableState } from '@/core/orders/table-status';
import {
  BottomSheet,
  Button,
  runAfterSheetsClose,
  SectionTitle,
  showFailure,
  useTheme,
} from '@/presentation/theme';

import { OpenOrderCard } from './open-order-card';
import { SeatPicker } from './seat-picker';
import { useOrderNavigation } from './use-order-navigation';

interface SeatsSheetProps {
  /** The sheet is open while this is defined. */
  tableState: TableState | undefined;
  onClose: () => void;
}

/** A table's open orders, and its free seats for a new one. */
export function SeatsSheet({ tableState, onClose }: SeatsSheetProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const { openOrder, openNewOrder } = useOrderNavigation();
  const [chosenSeats, setChosenSeats] = useState<number[] | null>(null);
  const { table, orders = [], freeSeats = [] } = tableState ?? {};
  const seats = freeSeats.filter((seat) => chosenSeats?.includes(seat) ?? true);

  function resumeOrder(order: OpenOrder): void {
    onClose();
    runAfterSheetsClose(() => openOrder(order));
  }

  function startOrder(): void {
    if (!table || seats.length === 0) return showFailure(t('seatPicker.noneSelected'));
    onClose();
    runAfterSheetsClose(() =>
      openNewOrder({ orderType: 'dine', tableId: table.id, tableLabel: table.label, seats }),
    );
  }

  return (
    <BottomSheet
      isOpen={table !== undefined}
      onClose={onClose}
      onDismissed={() => setChosenSeats(null)}
      title={table?.label ?? ''}
      subtitle={orders.length === 0 ? t('seatPicker.hint') : undefined}
      footer={
        freeSeats.length > 0 && (
          <Button
            variant={orders.length > 0 ? 'secondary' : 'primary'}
            icon="plus"
            label={t('seatPicker.startOrder')}
            onPress={startOrder}
          />
        )
      }
    >
      {orders.length > 0 && (
        <View style={tw`gap-2`}>
          {orders.map((order) => (
            <OpenOrderCard key={order.id} order={order} onPress={() => resumeOrder(order)} />
          ))}
        </View>
      )}
      {table && freeSeats.length > 0 && (
        <View style={tw`gap-2`}>
          {orders.length > 0 && <SectionTitle title={t('seatPicker.freeSeats')} />}
          <SeatPicker
            seats={listSeats(table)}
            availableSeats={freeSeats}
            selectedSeats={seats}
            onChange={setChosenSeats}
          />
        </View>
      )}
    </BottomSheet>
  );
}

import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createBillDraft } from '@/core/billing/bill-draft';
import { formatRupees } from '@/core/money/format-money';
import { requestPayment } from '@/core/orders/edit-order';
import { getLineName } from '@/core/orders/line-name';
import { findOpenOrder } from '@/core/orders/order-queries';
import type { OpenOrder, OrderLine } from '@/core/orders/order-tables';
import { divideOrder, splitOrder, type SplitPart } from '@/core/orders/split-order';
import { getOutlet } from '@/core/outlet/outlet';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { useLanguage } from '@/presentation/i18n';
import {
  AmountRow,
  Button,
  Screen,
  SectionTitle,
  Stepper,
  Text,
  useCommand,
  useTheme,
} from '@/presentation/theme';

import { ClosedOrderScreen } from './closed-order-screen';
import { getReviewHref } from './order-routes';
import { SeatPicker } from './seat-picker';
import { useOrderChange } from './use-order-change';
import { useOrderTitle } from './use-order-title';

interface SplitLineProps {
  line: OrderLine;
  quantity: number;
  onChange: (quantity: number) => void;
}

function SplitLine({ line, quantity, onChange }: SplitLineProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const name = getLineName(line, useLanguage());
  const seatText = line.seatNumber === null ? '' : ` · ${t('seats', { count: 1, seats: line.seatNumber })}`;
  return (
    <View
      style={tw.style(
        'flex-row items-center gap-2 rounded-2xl border bg-card py-2 pl-4 pr-2',
        quantity > 0 ? 'border-primary' : 'border-card',
      )}
    >
      <View style={tw`flex-1`}>
        <Text weight="semibold">{name}</Text>
        <Text
          variant="secondary"
          color="muted"
        >{`${line.quantity} × ${formatRupees(line.unitPricePaise)}${seatText}`}</Text>
      </View>
      <Stepper label={name} value={quantity} max={line.quantity} onChange={onChange} />
    </View>
  );
}

function SplitForm({ order }: { order: OpenOrder }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const context = useAccountContext();
  const router = useRouter();
  const changeOrder = useOrderChange();
  const outlet = useLiveQuery(getOutlet);
  const { fullTitle } = useOrderTitle()(order);
  const [part, setPart] = useState<SplitPart>({ quantitiesByLineId: {}, seats: [] });
  const { remainder, moved } = divideOrder(order, part);

  function selectSeats(seats: number[]): void {
    const seatQuantities = order.lines.flatMap(({ id, seatNumber, quantity }) =>
      seatNumber === null ? [] : [[id, seats.includes(seatNumber) ? quantity : 0]],
    );
    setPart({
      seats,
      quantitiesByLineId: { ...part.quantitiesByLineId, ...Object.fromEntries(seatQuantities) },
    });
  }

  const split = useCommand(() =>
    changeOrder(order, () => {
      const newOrder = splitOrder(context, order.id, part);
      requestPayment(context, newOrder.id);
      router.replace(getReviewHref(newOrder.id, true));
    }),
  );

  return (
    <Screen
      title={t('split.title')}
      subtitle={fullTitle}
      footer={
        <>
          <AmountRow
            emphasis="muted"
            label={t('split.remainder')}
            amountPaise={createBillDraft(outlet, remainder).totalPaise}
          />
          <Button
            label={t('split.action')}
            amountPaise={createBillDraft(outlet, moved).totalPaise}
            onPress={split.run}
          />
        </>
      }
    >
      {order.seats.length > 1 && (
        <View style={tw`gap-2`}>
          <SectionTitle title={t('split.bySeat')} />
          <SeatPicker
            seats={order.seats}
            availableSeats={order.seats}
            selectedSeats={part.seats}
            onChange={selectSeats}
          />
        </View>
      )}
      <View style={tw`gap-2`}>
        <SectionTitle title={t('split.byItem')} />
        {order.lines.map((line) => (
          <SplitLine
            key={line.id}
            line={line}
            quantity={part.quantitiesByLineId[line.id] ?? 0}
            onChange={(quantity) =>
              setPart({ ...part, quantitiesByLineId: { ...part.quantitiesByLineId, [line.id]: quantity } })
            }
          />
        ))}
      </View>
    </Screen>
  );
}

export function SplitScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const order = useLiveQuery(findOpenOrder, id);
  // The selection refers to the order's quantities, so it starts again when they change.
  return order ? (
    <SplitForm key={order.lines.map((line) => line.quantity).join()} order={order} />
  ) : (
    <ClosedOrderScreen />
  );
}

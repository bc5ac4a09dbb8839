import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpenOrder, OrderLine } from '@/core/orders/order-tables';
import { BillBreakdown } from '@/presentation/billing/bill-breakdown';
import { useBillDraft } from '@/presentation/billing/use-bill-draft';
import { AmountRow, useDisclosure, useTheme } from '@/presentation/theme';

import { CartLine } from './cart-line';
import { LineSheet } from './line-sheet';
import { PackingChargeRow } from './packing-charge-row';
import { useLineCommands } from './use-line-commands';

export function CartLines({ order }: { order: OpenOrder }): ReactElement {
  const { tw } = useTheme();
  const draft = useBillDraft(order);
  const { changeQuantity } = useLineCommands();
  const lineSheet = useDisclosure();
  const [editedLine, setEditedLine] = useState<OrderLine | null>(null);

  function editLine(line: OrderLine): void {
    setEditedLine(line);
    lineSheet.open();
  }

  return (
    <View>
      {order.lines.map((line) => (
        <CartLine key={line.id} line={line} onChangeQuantity={changeQuantity} onEdit={editLine} />
      ))}
      <PackingChargeRow order={order} />
      <View style={tw`pt-2`}>
        <BillBreakdown draft={draft} />
      </View>
      {editedLine && (
        <LineSheet order={order} line={editedLine} sheet={lineSheet} onChangeQuantity={changeQuantity} />
      )}
    </View>
  );
}

/** Docked above the order's buttons, so that a long order cannot scroll its amount out of view. */
export function CartTotal({ order }: { order: OpenOrder }): ReactElement {
  const { t } = useTranslation('receipt');
  return <AmountRow emphasis="total" label={t('total')} amountPaise={useBillDraft(order).totalPaise} />;
}

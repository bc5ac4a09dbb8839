import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { OpenOrder, OrderLine } from '@/core/orders/order-tables';
import { BillTotals } from '@/presentation/billing/bill-totals';
import { useBillDraft } from '@/presentation/billing/use-bill-draft';
import { useDisclosure, useTheme } from '@/presentation/theme';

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
        <BillTotals draft={draft} totalEmphasis="strong" />
      </View>
      {editedLine && (
        <LineSheet order={order} line={editedLine} sheet={lineSheet} onChangeQuantity={changeQuantity} />
      )}
    </View>
  );
}

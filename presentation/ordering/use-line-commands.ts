import { addItem } from '@/core/orders/add-item';
import { getProtectedQuantity, setLineQuantity } from '@/core/orders/edit-lines';
import { getLineName } from '@/core/orders/line-name';
import type { OrderLine } from '@/core/orders/order-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLanguage } from '@/presentation/i18n';
import { usePinPrompt } from '@/presentation/pin';
import { playLightHaptic, useCommand } from '@/presentation/theme';

import { useCartStore } from './cart-store';
import { useOrderChange } from './use-order-change';

interface LineCommands {
  addOne: (itemId: string, variationId: string | null) => Promise<boolean>;
  /** Asks for the PIN when `quantity` is below what a KOT or an estimate showed. */
  changeQuantity: (line: OrderLine, quantity: number) => Promise<boolean>;
}

/** Both functions keep their identity, so passing them does not render the tiles again. */
export function useLineCommands(): LineCommands {
  const context = useAccountContext();
  const store = useCartStore();
  const language = useLanguage();
  const requestPin = usePinPrompt();
  const changeOrder = useOrderChange();

  const addCommand = useCommand(
    (itemId: string, variationId: string | null) => {
      const { orderId, order, location } = store.getState();
      changeOrder(order, () => addItem(context, orderId, location, { itemId, variationId }));
      playLightHaptic();
    },
    { isRepeatable: true },
  );

  const quantityCommand = useCommand(
    (line: OrderLine, quantity: number) => {
      const { orderId, order } = store.getState();
      const applyQuantity = (): void =>
        changeOrder(order, () => setLineQuantity(context, orderId, line.id, quantity));
      if (quantity >= getProtectedQuantity(line)) return applyQuantity();

      const detail = `${getLineName(line, language)}: ${line.quantity} → ${quantity}`;
      return requestPin('lineReduction', detail).then((isApproved) => isApproved && applyQuantity());
    },
    { isRepeatable: true },
  );

  return { addOne: addCommand.run, changeQuantity: quantityCommand.run };
}

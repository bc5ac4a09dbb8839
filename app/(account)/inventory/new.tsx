import type { ReactElement } from 'react';

import { NewStockItemScreen } from '@/presentation/inventory/new-stock-item-screen';
import { PinGate } from '@/presentation/pin';

export default function NewStockItemRoute(): ReactElement {
  return (
    <PinGate area="inventory">
      <NewStockItemScreen />
    </PinGate>
  );
}

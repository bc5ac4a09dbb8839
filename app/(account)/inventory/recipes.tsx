import type { ReactElement } from 'react';

import { InventoryScreen } from '@/presentation/inventory/inventory-screen';
import { PinGate } from '@/presentation/pin';

export default function RecipesRoute(): ReactElement {
  return (
    <PinGate area="inventory">
      <InventoryScreen initialTab="dishes" />
    </PinGate>
  );
}

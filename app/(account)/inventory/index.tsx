import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InventoryScreen } from '@/presentation/inventory/inventory-screen';
import { PinGate } from '@/presentation/pin';

export default function InventoryRoute(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return (
    <PinGate area="inventory">
      <InventoryScreen startsWithLowStock={filter === 'low'} />
    </PinGate>
  );
}

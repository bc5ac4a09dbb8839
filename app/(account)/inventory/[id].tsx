import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StockDetailScreen } from '@/presentation/inventory/detail/stock-detail-screen';
import { PinGate } from '@/presentation/pin';

export default function StockItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PinGate area="inventory">
      <StockDetailScreen key={id} stockItemId={id} />
    </PinGate>
  );
}

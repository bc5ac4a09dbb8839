import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReorderScreen } from '@/presentation/menu/reorder-screen';
import { PinGate } from '@/presentation/pin';

export default function MenuReorderRoute(): ReactElement {
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  return (
    <PinGate area="menu">
      <ReorderScreen categoryId={categoryId} />
    </PinGate>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditItemScreen } from '@/presentation/menu/edit-item-screen';
import { PinGate } from '@/presentation/pin';

export default function MenuItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PinGate area="menu">
      <EditItemScreen key={id} itemId={id} />
    </PinGate>
  );
}

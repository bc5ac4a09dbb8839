import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewItemScreen } from '@/presentation/menu/new-item-screen';
import { PinGate } from '@/presentation/pin';

export default function NewMenuItemRoute(): ReactElement {
  const { categoryId, name } = useLocalSearchParams<{ categoryId?: string; name?: string }>();
  return (
    <PinGate area="menu">
      <NewItemScreen categoryId={categoryId} name={name} />
    </PinGate>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecipeScreen } from '@/presentation/inventory/recipe/recipe-screen';
import { PinGate } from '@/presentation/pin';

export default function RecipeRoute(): ReactElement {
  const { itemId = '', variationId } = useLocalSearchParams<{ itemId?: string; variationId?: string }>();
  return (
    <PinGate area="inventory">
      <RecipeScreen key={itemId} itemId={itemId} variationId={variationId ?? null} />
    </PinGate>
  );
}

import { router } from 'expo-router';

import type { DishKey } from '@/core/inventory/recipes';

export function openStockItem(id: string): void {
  router.push({ pathname: '/inventory/[id]', params: { id } });
}

export function openNewStockItem(): void {
  router.push('/inventory/new');
}

export function openRecipe({ itemId, variationId }: DishKey): void {
  router.push({ pathname: '/inventory/recipe', params: variationId ? { itemId, variationId } : { itemId } });
}

import { useRouter } from 'expo-router';

import type { OpenOrder } from '@/core/orders/order-tables';
import type { OrderLocation } from '@/core/orders/store-order';
import { useServices } from '@/presentation/database/services-context';

import { getOrderHref } from './order-routes';

interface OrderNavigation {
  openOrder: (order: OpenOrder) => void;
  openNewOrder: (location: OrderLocation) => void;
}

export function useOrderNavigation(): OrderNavigation {
  const router = useRouter();
  const { cryptography } = useServices();
  // navigate() reuses an ordering screen that is already on top, so a double tap opens only one.
  return {
    openOrder: (order) => router.navigate(getOrderHref(order.id, order)),
    openNewOrder: (location) => router.navigate(getOrderHref(cryptography.createUuid(), location)),
  };
}

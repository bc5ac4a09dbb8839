import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { OrderLocation } from '@/core/orders/store-order';
import { useServices } from '@/presentation/database/services-context';
import { useGoBack } from '@/presentation/theme';

import { getOrderParams } from './order-routes';

/** Leaves a table's order, or readies the counter for the next customer with the same order type. */
export function useFinishOrder(): (location: OrderLocation) => void {
  const router = useRouter();
  const goBack = useGoBack();
  const { cryptography } = useServices();
  return useCallback(
    (location) => {
      if (location.tableLabel === null) router.setParams(getOrderParams(cryptography.createUuid(), location));
      else goBack();
    },
    [cryptography, goBack, router],
  );
}

import { useCallback } from 'react';

import type { Bill } from '@/core/billing/bill-tables';
import { getCounterLocation } from '@/core/orders/store-order';
import { useServices } from '@/presentation/database/services-context';
import { useGoBack } from '@/presentation/theme';

import { useCartStore } from './cart-store';

/** Leaves a table's order, or readies the counter for the next customer with the same order type. */
export function useFinishOrder(): (lastBill?: Bill) => void {
  const store = useCartStore();
  const goBack = useGoBack();
  const { cryptography } = useServices();
  return useCallback(
    (lastBill) => {
      const { tableLabel, orderType } = lastBill ?? store.getState().location;
      if (tableLabel !== null) return goBack();
      store.setState({
        orderId: cryptography.createUuid(),
        location: getCounterLocation(orderType),
        order: undefined,
        lastBill,
      });
    },
    [cryptography, goBack, store],
  );
}

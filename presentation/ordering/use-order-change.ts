import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { findOpenOrder } from '@/core/orders/order-queries';
import { useAccountContext } from '@/presentation/database/account-context';
import { showToast } from '@/presentation/theme';

/** Returns a function that runs `change` on an order and tells the cashier if that removed its discount. */
export function useOrderChange(): (orderId: string, change: () => unknown) => void {
  const { database } = useAccountContext();
  const { t } = useTranslation('ordering');
  return useCallback(
    (orderId, change) => {
      const previousDiscount = findOpenOrder(database, orderId)?.discount;
      change();
      if (previousDiscount && findOpenOrder(database, orderId)?.discount === null) {
        showToast(t('discountRemoved'), { tone: 'warning' });
      }
    },
    [database, t],
  );
}

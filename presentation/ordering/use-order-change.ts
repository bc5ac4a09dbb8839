import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { findOpenOrder } from '@/core/orders/order-queries';
import type { OpenOrder } from '@/core/orders/order-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { showToast } from '@/presentation/theme';

/** Returns a function that runs `change` on `order` and tells the cashier if that removed its discount. */
export function useOrderChange(): (order: OpenOrder | undefined, change: () => unknown) => void {
  const { database } = useAccountContext();
  const { t } = useTranslation('ordering');
  return useCallback(
    (order, change) => {
      change();
      if (order?.discount && findOpenOrder(database, order.id)?.discount === null) {
        showToast(t('discountRemoved'), { tone: 'warning' });
      }
    },
    [database, t],
  );
}

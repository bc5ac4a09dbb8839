import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countLowStockItems } from '@/core/inventory/stock-levels';
import { useIsHistoryIncomplete } from '@/presentation/backup';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { StatusLabel } from '@/presentation/theme';

/** Renders nothing while no stock is low, or while a restore leaves the quantities incomplete. */
export function LowStockBadge(): ReactElement | null {
  const { t } = useTranslation('inventory');
  const count = useLiveQuery(countLowStockItems);
  const isHistoryIncomplete = useIsHistoryIncomplete();
  if (count === 0 || isHistoryIncomplete) return null;
  return (
    <StatusLabel
      tone="warning"
      icon="package"
      label={t('lowStockBadge', { count })}
      onPress={() => router.push({ pathname: '/inventory', params: { filter: 'low' } })}
    />
  );
}

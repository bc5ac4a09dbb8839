import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Database } from '@/core/database/database';
import { listOpenOrders } from '@/core/orders/order-queries';
import { listTables } from '@/core/tables/table-commands';
import { BackupPendingBadge } from '@/presentation/backup';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { LowStockBadge } from '@/presentation/inventory/low-stock-badge';
import { UnprintedBadge } from '@/presentation/printing/unprinted-badge';
import { StatusLabel, useTheme } from '@/presentation/theme';

/** Counts the counter's orders, and those whose table another phone has deleted. */
function countOrdersOutsideGrid(database: Database): number {
  const tableIds = new Set<string | null>(listTables(database).map(({ id }) => id));
  return listOpenOrders(database).filter(({ tableId }) => !tableIds.has(tableId)).length;
}

/** Each badge appears only while it has something to report. */
export function PendingWork(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('home');
  const router = useRouter();
  const orderCount = useLiveQuery(countOrdersOutsideGrid);
  return (
    <View style={tw`flex-row flex-wrap gap-x-2`}>
      <UnprintedBadge />
      {orderCount > 0 && (
        <StatusLabel
          tone="primary"
          icon="shopping-bag"
          label={t('counterOrders', { count: orderCount })}
          onPress={() => router.navigate({ pathname: '/orders', params: { tab: 'open' } })}
        />
      )}
      <LowStockBadge />
      <BackupPendingBadge />
    </View>
  );
}

import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listOpenOrders } from '@/core/orders/order-queries';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { EmptyState, Screen, SearchField, SegmentedControl, useIsWide, useTheme } from '@/presentation/theme';

import { BillDetailView } from './bill-detail';
import { ClosedBillList } from './closed-bill-list';
import { OpenOrderList } from './open-order-list';

export function OrdersScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['orders', 'common']);
  const router = useRouter();
  const isWide = useIsWide();
  const openOrders = useLiveQuery(listOpenOrders);
  const { tab = openOrders.length > 0 ? 'open' : 'closed' } = useLocalSearchParams<{
    tab?: 'open' | 'closed';
  }>();
  const [searchText, setSearchText] = useState('');
  const [selectedBillId, setSelectedBillId] = useState<string | null>(null);
  const hasDetailPane = isWide && tab === 'closed';

  return (
    <View style={tw`flex-1 flex-row bg-background`}>
      <View style={tw.style(hasDetailPane ? 'w-105' : 'flex-1')}>
        <Screen isTab isFullWidth isScrollable={false} isPadded={false} title={t('common:tabs.orders')}>
          <View style={tw.style('gap-2 px-4', isWide && 'w-105')}>
            <SegmentedControl
              label={t('common:tabs.orders')}
              value={tab}
              onChange={(value) => router.setParams({ tab: value })}
              options={[
                { value: 'open', label: t('open', { orderCount: openOrders.length }) },
                { value: 'closed', label: t('closed') },
              ]}
            />
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('searchPlaceholder')}
            />
          </View>
          {tab === 'open' ? (
            <OpenOrderList orders={openOrders} searchText={searchText} />
          ) : (
            <ClosedBillList
              searchText={searchText}
              selectedBillId={isWide ? selectedBillId : undefined}
              onSelectBill={isWide ? setSelectedBillId : (billId) => router.navigate(`/bill/${billId}`)}
            />
          )}
        </Screen>
      </View>
      {hasDetailPane && (
        <View style={tw`flex-1 border-l border-border`}>
          {selectedBillId ? (
            <BillDetailView isPane key={selectedBillId} billId={selectedBillId} />
          ) : (
            <EmptyState icon="receipt-indian-rupee" tone="neutral" title={t('selectBill')} />
          )}
        </View>
      )}
    </View>
  );
}

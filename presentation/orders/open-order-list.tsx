import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { filterOpenOrders } from '@/core/billing/search-bills';
import type { OpenOrder } from '@/core/orders/order-tables';
import { getCounterLocation } from '@/core/orders/store-order';
import { OpenOrderCard } from '@/presentation/ordering/open-order-card';
import { useOrderNavigation } from '@/presentation/ordering/use-order-navigation';
import { EmptyState, useIsWide, useTheme, VirtualList } from '@/presentation/theme';

import { NoSearchResults } from './no-search-results';

export function OpenOrderList({
  orders,
  searchText,
}: {
  orders: OpenOrder[];
  searchText: string;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['orders', 'home']);
  const { openOrder, openNewOrder } = useOrderNavigation();
  const isWide = useIsWide();

  const emptyState = (
    <EmptyState
      icon="clipboard-list"
      title={t('noOpenOrders.title')}
      message={t('noOpenOrders.message')}
      action={{
        label: t('home:newParcel'),
        icon: 'plus',
        onPress: () => openNewOrder(getCounterLocation('parcel')),
      }}
    />
  );
  return (
    <VirtualList
      data={filterOpenOrders(orders, searchText)}
      numColumns={isWide ? 3 : 1}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => (
        <View style={tw`flex-1 p-1`}>
          <OpenOrderCard order={item} onPress={() => openOrder(item)} />
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`p-3 pt-2`}
      ListEmptyComponent={orders.length === 0 ? emptyState : <NoSearchResults />}
    />
  );
}

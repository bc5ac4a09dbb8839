import { Redirect, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { findBillForOrder } from '@/core/billing/bill-queries';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Screen, useIsWide, useTheme } from '@/presentation/theme';

import { CartBar } from './cart-bar';
import { CartPane } from './cart-pane';
import { CartProvider, useCart } from './cart-store';
import { MenuBrowser } from './menu-browser';
import type { OrderRouteParams } from './order-routes';
import { OrderingHeader } from './ordering-header';
import { useFinishOrder } from './use-finish-order';

/** Moves on once the order has a bill, whether it was saved here, on Bill review or on another phone. */
function BilledOrderWatcher(): null {
  const finishOrder = useFinishOrder();
  const bill = useLiveQuery(
    findBillForOrder,
    useCart((state) => state.orderId),
  );
  useFocusEffect(
    useCallback(() => {
      if (bill) finishOrder(bill);
    }, [bill, finishOrder]),
  );
  return null;
}

const OrderingLayout = memo(function OrderingLayout(): ReactElement {
  const { tw } = useTheme();
  const isWide = useIsWide();
  return (
    <Screen isScrollable={false} isPadded={false} isFullWidth footer={!isWide && <CartBar />}>
      <View style={tw`flex-1 flex-row`}>
        <View style={tw`flex-1`}>
          <OrderingHeader />
          <MenuBrowser />
        </View>
        {isWide && <CartPane />}
      </View>
    </Screen>
  );
});

export function OrderingScreen(): ReactElement {
  const params = useLocalSearchParams<OrderRouteParams>();
  if (!params.id) return <Redirect href="/" />;
  return (
    <CartProvider params={params}>
      <BilledOrderWatcher />
      <OrderingLayout />
    </CartProvider>
  );
}

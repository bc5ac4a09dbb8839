import { Redirect, useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { listActiveMenu } from '@/core/menu/menu-queries';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Screen, useIsWide, useTheme } from '@/presentation/theme';

import { CartBar } from './cart-bar';
import { CartPane } from './cart-pane';
import { CartProvider, useCart } from './cart-store';
import { CartSync } from './cart-sync';
import { MenuBrowser } from './menu-browser';
import type { OrderRouteParams } from './order-routes';
import { OrderingHeader } from './ordering-header';

const OrderingLayout = memo(function OrderingLayout(): ReactElement {
  const { tw } = useTheme();
  const isWide = useIsWide();
  const menu = useLiveQuery(listActiveMenu);
  const hasCart = useCart(({ order }) => menu.items.length > 0 || order !== undefined);
  return (
    <Screen isScrollable={false} isPadded={false} isFullWidth footer={hasCart && !isWide && <CartBar />}>
      <View style={tw`flex-1 flex-row`}>
        <View style={tw`flex-1`}>
          <OrderingHeader />
          <MenuBrowser menu={menu} />
        </View>
        {hasCart && isWide && <CartPane />}
      </View>
    </Screen>
  );
});

export function OrderingScreen(): ReactElement {
  const params = useLocalSearchParams<OrderRouteParams>();
  if (!params.id) return <Redirect href="/" />;
  return (
    <CartProvider params={params}>
      <CartSync params={params} />
      <OrderingLayout />
    </CartProvider>
  );
}

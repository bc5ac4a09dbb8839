import { getTableName } from 'drizzle-orm';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { findBillForOrder } from '@/core/billing/bill-queries';
import { findOpenOrder } from '@/core/orders/order-queries';
import { openOrders } from '@/core/orders/order-tables';
import { useAccountContext } from '@/presentation/database/account-context';

import { getRouteCart, useCart, useCartStore } from './cart-store';
import { getOrderParams, type OrderRouteParams } from './order-routes';
import { useFinishOrder } from './use-finish-order';

// Changing the route renders the whole navigator, so it waits until the next customer's screen is showing.
const ROUTE_UPDATE_DELAY_MS = 150;

/**
 * Copies the stored order to the cart within each commit, so that a tap renders once. Moves on when the order
 * has a bill, whether it was saved here, on Bill review or on another phone.
 */
function useStoredOrder(): void {
  const { database } = useAccountContext();
  const store = useCartStore();
  const finishOrder = useFinishOrder();

  useFocusEffect(
    useCallback(() => {
      function readOrder(): void {
        const { orderId } = store.getState();
        const order = findOpenOrder(database, orderId);
        const bill = order ? undefined : findBillForOrder(database, orderId);
        if (bill) finishOrder(bill);
        else store.setState(order ? { order, location: order } : { order });
      }

      readOrder();
      return database.subscribe((tableNames) => tableNames.has(getTableName(openOrders)) && readOrder());
    }, [database, finishOrder, store]),
  );
}

/** The counter moves from order to order on one screen, so the route and the cart each follow the other. */
function useRouteOrder(params: OrderRouteParams): void {
  const { database } = useAccountContext();
  const store = useCartStore();
  const navigation = useNavigation<{ setParams(params: OrderRouteParams): void }>();
  const orderId = useCart((state) => state.orderId);

  const openRouteOrder = useEffectEvent(() => {
    if (params.id !== store.getState().orderId) store.setState(getRouteCart(database, params));
  });
  useEffect(() => openRouteOrder(), [params.id]);

  useEffect(() => {
    if (orderId === params.id) return;
    const timer = setTimeout(
      () => navigation.setParams(getOrderParams(orderId, store.getState().location)),
      ROUTE_UPDATE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, orderId, params.id, store]);
}

export function CartSync({ params }: { params: OrderRouteParams }): null {
  useRouteOrder(params);
  useStoredOrder();
  return null;
}

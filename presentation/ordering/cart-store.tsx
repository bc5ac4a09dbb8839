import { useNavigation } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Bill } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import type { OrderOrigin } from '@/core/orders/add-item';
import { findOpenOrder } from '@/core/orders/order-queries';
import type { OpenOrder } from '@/core/orders/order-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';

import { findRouteLocation, getOrderParams, type OrderRouteParams } from './order-routes';

/** A view of the stored order, from which each tile selects only its own quantity. */
export interface CartState {
  orderId: string;
  /** The order itself once it has a line, and still after its last line is removed. */
  location: OrderOrigin;
  /** Undefined until the first line is added. */
  order: OpenOrder | undefined;
  /** The bill of the previous customer at the counter. */
  lastBill?: Bill;
}

const CartContext = createContext<StoreApi<CartState> | null>(null);

function getRouteCart(database: Database, params: OrderRouteParams): CartState {
  const order = findOpenOrder(database, params.id);
  return { orderId: params.id, order, location: order ?? findRouteLocation(database, params) };
}

// Changing the route renders the whole navigator, so it waits until the next customer's screen is showing.
const ROUTE_UPDATE_DELAY_MS = 150;

/** Starts at the route's order. The counter then moves from order to order, and the route follows. */
export function CartProvider({
  params,
  children,
}: PropsWithChildren<{ params: OrderRouteParams }>): ReactElement {
  const { database } = useAccountContext();
  const navigation = useNavigation<{ setParams(params: OrderRouteParams): void }>();
  const [store] = useState(() => createStore<CartState>(() => getRouteCart(database, params)));
  const orderId = useStore(store, (state) => state.orderId);
  const order = useLiveQuery(findOpenOrder, orderId);

  useLayoutEffect(() => {
    store.setState(order ? { order, location: order } : { order });
  }, [store, order]);

  useLayoutEffect(() => {
    if (params.id !== store.getState().orderId) store.setState(getRouteCart(database, params));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Only another id makes the route name another order.
  }, [params.id]);

  useEffect(() => {
    if (orderId === params.id) return;
    const timer = setTimeout(
      () => navigation.setParams(getOrderParams(orderId, store.getState().location)),
      ROUTE_UPDATE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, orderId, params.id, store]);

  return <CartContext.Provider value={store}>{children}</CartContext.Provider>;
}

export function useCartStore(): StoreApi<CartState> {
  const store = useContext(CartContext);
  if (!store) throw new Error('useCartStore requires a CartProvider ancestor');
  return store;
}

export function useCart<Selection>(select: (state: CartState) => Selection): Selection {
  return useStore(useCartStore(), select);
}

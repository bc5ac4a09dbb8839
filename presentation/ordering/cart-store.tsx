import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Bill } from '@/core/billing/bill-tables';
import { findOpenOrder } from '@/core/orders/order-queries';
import type { OpenOrder } from '@/core/orders/order-tables';
import type { OrderLocation } from '@/core/orders/store-order';
import { useLiveQuery } from '@/presentation/database/use-live-query';

import { findRouteLocation, type OrderRouteParams } from './order-routes';

/** A view of the stored order, from which each tile selects only its own quantity. */
export interface CartState {
  orderId: string;
  location: OrderLocation;
  /** Undefined until the first line is added. */
  order: OpenOrder | undefined;
  /** The bill of the previous customer at the counter. */
  lastBill?: Bill;
}

const CartContext = createContext<StoreApi<CartState> | null>(null);

export function CartProvider({
  params,
  children,
}: PropsWithChildren<{ params: OrderRouteParams }>): ReactElement {
  const orderId = params.id;
  const order = useLiveQuery(findOpenOrder, orderId);
  const routeLocation = useLiveQuery(findRouteLocation, params);
  const [store] = useState(() =>
    createStore<CartState>(() => ({ orderId, order, location: order ?? routeLocation })),
  );

  useLayoutEffect(() => {
    store.setState({ orderId, order, location: order ?? routeLocation });
  }, [store, orderId, order, routeLocation]);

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

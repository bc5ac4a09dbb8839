import { createContext, type PropsWithChildren, type ReactElement, useContext, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Bill } from '@/core/billing/bill-tables';
import type { Database } from '@/core/database/database';
import type { OrderOrigin } from '@/core/orders/add-item';
import { findOpenOrder } from '@/core/orders/order-queries';
import type { OpenOrder } from '@/core/orders/order-tables';
import { useAccountContext } from '@/presentation/database/account-context';

import { findRouteLocation, type OrderRouteParams } from './order-routes';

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

export function getRouteCart(database: Database, params: OrderRouteParams): CartState {
  const order = findOpenOrder(database, params.id);
  return { orderId: params.id, order, location: order ?? findRouteLocation(database, params) };
}

export function CartProvider({
  params,
  children,
}: PropsWithChildren<{ params: OrderRouteParams }>): ReactElement {
  const { database } = useAccountContext();
  const [store] = useState(() => createStore<CartState>(() => getRouteCart(database, params)));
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

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { setOrderType } from '@/core/orders/edit-order';
import { useAccountContext } from '@/presentation/database/account-context';
import {
  Chip,
  type Disclosure,
  IconButton,
  ScreenHeader,
  showToast,
  useCommand,
  useDisclosure,
} from '@/presentation/theme';

import { useCart, useCartStore } from './cart-store';
import { OrderOptions } from './order-options';
import { useOrderChange } from './use-order-change';
import { useOrderTitle } from './use-order-title';

function CartOrderOptions({ sheet }: { sheet: Disclosure }): ReactElement | null {
  const order = useCart((state) => state.order);
  return order ? <OrderOptions order={order} sheet={sheet} /> : null;
}

export function OrderingHeader(): ReactElement {
  const { t } = useTranslation(['ordering', 'common']);
  const context = useAccountContext();
  const store = useCartStore();
  const changeOrder = useOrderChange();
  const getOrderTitle = useOrderTitle();
  const optionsSheet = useDisclosure();
  // The option sheets mount on first use, so that adding items does not render them.
  const [optionsOrderId, setOptionsOrderId] = useState<string | null>(null);
  const { title, detail, orderId, orderType, isCounter } = useCart(
    useShallow(({ orderId, location }) => ({
      ...getOrderTitle(location),
      orderId,
      orderType: location.orderType,
      isCounter: location.tableLabel === null,
    })),
  );
  const otherType = orderType === 'parcel' ? 'dine' : 'parcel';

  const switchType = useCommand(
    () => {
      if (store.getState().order) changeOrder(orderId, () => setOrderType(context, orderId, otherType));
      else store.setState(({ location }) => ({ location: { ...location, orderType: otherType } }));
    },
    { isRepeatable: true },
  );

  function openOptions(): void {
    if (!store.getState().order) return showToast(t('addItemFirst'), { tone: 'info', id: 'addItemFirst' });
    setOptionsOrderId(orderId);
    optionsSheet.open();
  }

  return (
    <>
      <ScreenHeader
        hasBackButton
        title={title}
        subtitle={detail ?? t('newOrder')}
        actions={
          <>
            {isCounter && (
              <Chip icon="arrow-right-left" label={t(`counterTypes.${otherType}`)} onPress={switchType.run} />
            )}
            <IconButton
              icon="ellipsis-vertical"
              label={t('common:actions.moreOptions')}
              onPress={openOptions}
            />
          </>
        }
      />
      {optionsOrderId === orderId && <CartOrderOptions sheet={optionsSheet} />}
    </>
  );
}

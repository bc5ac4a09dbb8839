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

/** Mounts the option sheets only for the order that has used them, so that adding items does not render them. */
function CartOrderOptions({
  orderId,
  sheet,
}: {
  orderId: string | null;
  sheet: Disclosure;
}): ReactElement | null {
  const order = useCart((state) => (state.orderId === orderId ? state.order : undefined));
  return order ? <OrderOptions order={order} sheet={sheet} /> : null;
}

function OrderTypeChip(): ReactElement | null {
  const { t } = useTranslation('ordering');
  const context = useAccountContext();
  const store = useCartStore();
  const changeOrder = useOrderChange();
  const isCounter = useCart(({ location }) => location.tableLabel === null);
  const otherType = useCart(({ location }) => (location.orderType === 'parcel' ? 'dine' : 'parcel'));

  const switchType = useCommand(
    () => {
      const { order, location } = store.getState();
      if (order) changeOrder(order, () => setOrderType(context, order.id, otherType));
      else store.setState({ location: { ...location, orderType: otherType } });
    },
    { isRepeatable: true },
  );

  if (!isCounter) return null;
  return <Chip icon="arrow-right-left" label={t(`counterTypes.${otherType}`)} onPress={switchType.run} />;
}

function OptionsButton(): ReactElement {
  const { t } = useTranslation(['ordering', 'common']);
  const store = useCartStore();
  const sheet = useDisclosure();
  const [optionsOrderId, setOptionsOrderId] = useState<string | null>(null);

  function openOptions(): void {
    const { order } = store.getState();
    if (!order) return showToast(t('addItemFirst'), { tone: 'info', id: 'addItemFirst' });
    setOptionsOrderId(order.id);
    sheet.open();
  }

  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('common:actions.moreOptions')} onPress={openOptions} />
      <CartOrderOptions orderId={optionsOrderId} sheet={sheet} />
    </>
  );
}

// One element for every render, so that a new token number renders only the title.
const HEADER_ACTIONS = (
  <>
    <OrderTypeChip />
    <OptionsButton />
  </>
);

export function OrderingHeader(): ReactElement {
  const { t } = useTranslation('ordering');
  const getOrderTitle = useOrderTitle();
  const { title, detail } = useCart(useShallow(({ location }) => getOrderTitle(location)));
  return (
    <ScreenHeader hasBackButton title={title} subtitle={detail ?? t('newOrder')} actions={HEADER_ACTIONS} />
  );
}

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sumBy } from '@/core/money/arithmetic';
import { formatRupees } from '@/core/money/format-money';
import { countUnsentItems } from '@/core/orders/kot';
import type { OpenOrder } from '@/core/orders/order-tables';
import { useBillDraft } from '@/presentation/billing/use-bill-draft';
import {
  BottomSheet,
  Icon,
  PulsingCount,
  Text,
  Touchable,
  useDisclosure,
  useTheme,
} from '@/presentation/theme';

import { CartLines } from './cart-lines';
import { useCart } from './cart-store';
import { EmptyCartBar } from './empty-cart-bar';
import { OrderActions } from './order-actions';

function CartSummary({ order, onPress }: { order: OpenOrder; onPress: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['ordering', 'common']);
  const totalText = formatRupees(useBillDraft(order).totalPaise);
  const itemCount = sumBy(order.lines, (line) => line.quantity);
  const unsentCount = order.tableId === null ? 0 : countUnsentItems(order);

  return (
    <Touchable
      aria-label={t('cart.summary', {
        items: t('common:counts.items', { count: itemCount }),
        total: totalText,
      })}
      onPress={onPress}
      style={tw`min-h-12 flex-row items-center gap-3`}
    >
      <View style={tw`h-9 min-w-9 justify-center rounded-full bg-selected px-2`}>
        <PulsingCount count={itemCount} color="primary" />
      </View>
      <View style={tw`flex-1`}>
        <View style={tw`flex-row items-center gap-1`}>
          <Text weight="semibold" style={tw`shrink`} numberOfLines={1}>
            {t('cart.view')}
          </Text>
          <Icon name="chevron-up" size={18} />
        </View>
        {unsentCount > 0 && (
          <Text variant="label" color="muted" numberOfLines={1}>
            {t('cart.unsent', { quantity: unsentCount })}
          </Text>
        )}
      </View>
      <Text variant="title" isNumeric>
        {totalText}
      </Text>
    </Touchable>
  );
}

function Cart(): ReactElement {
  const { t } = useTranslation('ordering');
  const order = useCart((state) => state.order);
  const sheet = useDisclosure();
  if (sheet.isOpen && !order) sheet.close();

  return (
    <>
      {order ? <CartSummary order={order} onPress={sheet.open} /> : <EmptyCartBar />}
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('cart.title')}
        footer={<OrderActions onAction={sheet.close} />}
      >
        {order && <CartLines order={order} />}
      </BottomSheet>
    </>
  );
}

/** The phone layout's docked bar. */
export const CartBar = memo(function CartBar(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`-mt-2 gap-1`}>
      <Cart />
      <OrderActions />
    </View>
  );
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState, Text, useTheme } from '@/presentation/theme';

import { CartLines, CartTotal } from './cart-lines';
import { useCart } from './cart-store';
import { EmptyCartBar } from './empty-cart-bar';
import { OrderActions } from './order-actions';

/** The wide layout's right pane. */
export const CartPane = memo(function CartPane(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const order = useCart((state) => state.order);
  const hasLastBill = useCart((state) => state.lastBill !== undefined);
  return (
    <View style={tw`w-96 border-l border-border bg-card`}>
      <Text role="heading" aria-level={2} variant="subtitle" style={tw`px-4 pb-1 pt-4`}>
        {t('cart.title')}
      </Text>
      {order ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`px-4 pb-4`}>
          <CartLines order={order} />
        </ScrollView>
      ) : (
        <EmptyState
          icon="shopping-basket"
          tone="neutral"
          title={t('cart.emptyTitle')}
          message={t('cart.emptyHint')}
        />
      )}
      <View style={tw`gap-2 border-t border-border px-4 py-3`}>
        {order && <CartTotal order={order} />}
        {hasLastBill && <EmptyCartBar />}
        <OrderActions />
      </View>
    </View>
  );
});

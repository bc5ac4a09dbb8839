import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, useDisclosure, useTheme } from '@/presentation/theme';

import { CartLines, CartTotal } from './cart-lines';
import { useCart } from './cart-store';
import { CartSummary } from './cart-summary';
import { EmptyCartBar } from './empty-cart-bar';
import { OrderActions } from './order-actions';

function Cart(): ReactElement {
  const { t } = useTranslation('ordering');
  const sheet = useDisclosure();
  const sheetOrder = useCart(({ order }) => (sheet.isOpen ? order : undefined));
  if (sheet.isOpen && !sheetOrder) sheet.close();

  return (
    <>
      <CartSummary onPress={sheet.open} />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('cart.title')}
        footer={
          <>
            {sheetOrder && <CartTotal order={sheetOrder} />}
            <OrderActions onAction={sheet.close} />
          </>
        }
      >
        {sheetOrder && <CartLines order={sheetOrder} />}
      </BottomSheet>
    </>
  );
}

/** The phone layout's docked bar. Each part reads the cart by itself, so that a tap renders only what it changes. */
export const CartBar = memo(function CartBar(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`-mt-2 gap-1`}>
      <Cart />
      <EmptyCartBar />
      <OrderActions />
    </View>
  );
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createBillDraft } from '@/core/billing/bill-draft';
import { sumBy } from '@/core/money/arithmetic';
import { formatRupees } from '@/core/money/format-money';
import { countUnsentItems } from '@/core/orders/kot';
import { getOutlet } from '@/core/outlet/outlet';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import { Icon, PulsingCount, Text, Touchable, useTheme } from '@/presentation/theme';

import { useCart } from './cart-store';

const CartTitle = memo(function CartTitle(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const unsentCount = useCart(({ order }) => (order?.tableId ? countUnsentItems(order) : 0));
  return (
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
  );
});

/** Stays mounted and hidden while the cart is empty, so that a customer's first item only changes two numbers. */
export function CartSummary({ onPress }: { onPress: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const outlet = useLiveQuery(getOutlet);
  const order = useCart((state) => state.order);
  const totalText = formatRupees(order ? createBillDraft(outlet, order).totalPaise : 0);
  const itemCount = sumBy(order?.lines ?? [], (line) => line.quantity);

  return (
    <Touchable
      aria-label={t('cart.summary', { count: itemCount, total: totalText })}
      onPress={onPress}
      style={tw.style('min-h-12 flex-row items-center gap-3', !order && 'hidden')}
    >
      <PulsingCount
        count={itemCount}
        color="primary"
        containerStyle={tw`h-9 min-w-9 justify-center rounded-full bg-selected px-2`}
      />
      <CartTitle />
      <Text variant="title" isNumeric>
        {totalText}
      </Text>
    </Touchable>
  );
}

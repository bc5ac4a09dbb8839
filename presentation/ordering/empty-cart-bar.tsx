import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bill } from '@/core/billing/bill-tables';
import { formatRupees } from '@/core/money/format-money';
import { UpiSheet } from '@/presentation/billing/upi-sheet';
import { Icon, IconButton, Text, Touchable, useDisclosure, useTheme } from '@/presentation/theme';

import { useCart } from './cart-store';

const LastBill = memo(function LastBill({ bill }: { bill: Bill }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['ordering', 'billing', 'common']);
  const router = useRouter();
  const upiSheet = useDisclosure();
  const upiPaise = bill.payments.find(({ mode }) => mode === 'upi')?.amountPaise ?? 0;
  const hasQrCode = bill.outlet.upiId !== null && upiPaise > 0;
  const title = t('lastBill', { billNumber: bill.billNumber });
  const details = [
    formatRupees(bill.totalPaise),
    ...bill.payments.map(({ mode }) => t(`common:paymentModes.${mode}`)),
    t('token', { tokenNumber: bill.tokenNumber }),
  ];

  return (
    <View style={tw`flex-row items-center`}>
      <Touchable
        aria-label={`${title}, ${details.join(', ')}`}
        onPress={() => router.navigate(`/bill/${bill.id}`)}
        style={tw`min-h-12 flex-1 flex-row items-center gap-3`}
      >
        <View style={tw`h-9 w-9 items-center justify-center rounded-full bg-success-fill`}>
          <Icon name="check" color="success" />
        </View>
        <View aria-live="polite" style={tw`flex-1`}>
          <Text variant="secondary" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="label" color="muted" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        </View>
        {!hasQrCode && <Icon name="chevron-right" size={18} />}
      </Touchable>
      {hasQrCode && (
        <>
          <IconButton
            icon="qr-code"
            variant="tonal"
            label={t('billing:upi.showQrCode')}
            onPress={upiSheet.open}
          />
          {upiSheet.hasOpened && (
            <UpiSheet sheet={upiSheet} outlet={bill.outlet} amountPaise={upiPaise} note={bill.billNumber} />
          )}
        </>
      )}
    </View>
  );
});

function EmptyCartHint(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  return (
    <View style={tw`min-h-12 flex-row items-center gap-3`}>
      <View style={tw`h-9 w-9 items-center justify-center rounded-full bg-surface`}>
        <Icon name="shopping-basket" size={18} />
      </View>
      <Text variant="secondary" color="muted" style={tw`flex-1`}>
        {t('cart.emptyHint')}
      </Text>
    </View>
  );
}

/** The bill that was just saved, or else a hint. It is hidden, and stays mounted, while the cart has an order. */
export function EmptyCartBar(): ReactElement {
  const { tw } = useTheme();
  const lastBill = useCart((state) => state.lastBill);
  const hasOrder = useCart(({ order }) => order !== undefined);
  return (
    <View style={hasOrder && tw`hidden`}>{lastBill ? <LastBill bill={lastBill} /> : <EmptyCartHint />}</View>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { saveBill } from '@/core/billing/save-bill';
import { claimOrder, requestPayment } from '@/core/orders/edit-order';
import { countUnsentItems } from '@/core/orders/kot';
import { getPrintSettings } from '@/core/printing/print-settings';
import { useClockCheck } from '@/presentation/billing/use-clock-check';
import { useAccountContext } from '@/presentation/database/account-context';
import {
  Button,
  playSuccessHaptic,
  runAfterSheetsClose,
  showToast,
  useCommand,
  useTheme,
} from '@/presentation/theme';

import { useCart, useCartStore } from './cart-store';
import { getReviewHref } from './order-routes';
import { useSendKot } from './use-send-kot';

/** The order's main buttons. `onAction` lets the cart sheet close when one of them is pressed. */
export function OrderActions({ onAction }: { onAction?: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['ordering', 'common']);
  const context = useAccountContext();
  const router = useRouter();
  const store = useCartStore();
  const runWithCheckedClock = useClockCheck();
  const sendKot = useSendKot();
  const isCounter = useCart(({ location }) => location.tableLabel === null);
  const hasUnsentItems = useCart(({ order }) => !order?.tableId || countUnsentItems(order) > 0);
  const isOnOtherPhone = useCart(
    ({ order }) => order !== undefined && order.deviceId !== context.identity.deviceId,
  );

  const command = useCommand(
    (action: (orderId: string) => unknown) => {
      const { order, lastBill } = store.getState();
      if (order) return action(order.id);
      // After a payment this is the second tap of a double tap, which needs no message.
      if (!lastBill) showToast(t('addItemFirst'), { tone: 'info', id: 'addItemFirst' });
    },
    { isRepeatable: true },
  );

  function runAction(action: (orderId: string) => unknown): void {
    if (!onAction) return void command.run(action);
    onAction();
    runAfterSheetsClose(() => void command.run(action));
  }

  function openReview(orderId: string): void {
    requestPayment(context, orderId);
    router.navigate(getReviewHref(orderId));
  }

  function payAtCounter(orderId: string, mode: 'cash' | 'upi'): unknown {
    const isPrinted = getPrintSettings(context.database).printsOneTapBills;
    return runWithCheckedClock(() => {
      saveBill(context, orderId, { mode }, { isPrinted });
      playSuccessHaptic();
    });
  }

  if (isOnOtherPhone) {
    return (
      <Button
        icon="smartphone"
        label={t('otherPhone.continueHere')}
        onPress={() => runAction((orderId) => claimOrder(context, orderId))}
      />
    );
  }
  if (isCounter) {
    return (
      <View style={tw`flex-row gap-2`}>
        <Button
          variant="secondary"
          label={t('bill')}
          onPress={() => runAction(openReview)}
          style={tw`grow`}
        />
        {(['upi', 'cash'] as const).map((mode) => (
          <Button
            key={mode}
            icon={mode === 'cash' ? 'banknote' : 'qr-code'}
            label={t(`common:paymentModes.${mode}`)}
            onPress={() => runAction((orderId) => payAtCounter(orderId, mode))}
            style={tw`grow`}
          />
        ))}
      </View>
    );
  }
  return (
    <View style={tw`flex-row gap-2`}>
      <Button
        variant={hasUnsentItems ? 'primary' : 'secondary'}
        icon="chef-hat"
        label={t('kot.send')}
        onPress={() => runAction(sendKot)}
        style={tw`grow`}
      />
      <Button
        variant={hasUnsentItems ? 'secondary' : 'primary'}
        icon="receipt-indian-rupee"
        label={t('bill')}
        onPress={() => runAction(openReview)}
        style={tw`grow`}
      />
    </View>
  );
}

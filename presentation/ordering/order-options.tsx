import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '@/core/money/arithmetic';
import { hasProtectedLines, voidOrder } from '@/core/orders/edit-lines';
import type { OpenOrder } from '@/core/orders/order-tables';
import { useAccountContext } from '@/presentation/database/account-context';
import { usePinPrompt } from '@/presentation/pin';
import {
  ActionSheet,
  type Disclosure,
  type SheetAction,
  showToast,
  useCommand,
  useConfirm,
  useDisclosure,
} from '@/presentation/theme';

import { CustomerSheet } from './customer-sheet';
import { KotHistorySheet } from './kot-history-sheet';
import { MergeSheet } from './merge-sheet';
import { MoveTableSheet } from './move-table-sheet';
import { useFinishOrder } from './use-finish-order';
import { useOrderTitle } from './use-order-title';
import { useSendKot } from './use-send-kot';

/** The order's less frequent actions, and the sheets that they open. */
export function OrderOptions({ order, sheet }: { order: OpenOrder; sheet: Disclosure }): ReactElement {
  const { t } = useTranslation('ordering');
  const context = useAccountContext();
  const router = useRouter();
  const confirm = useConfirm();
  const requestPin = usePinPrompt();
  const sendKot = useSendKot();
  const finishOrder = useFinishOrder();
  const { fullTitle } = useOrderTitle()(order);
  const customerSheet = useDisclosure();
  const moveSheet = useDisclosure();
  const mergeSheet = useDisclosure();
  const kotSheet = useDisclosure();

  const voidCommand = useCommand(async () => {
    const isApproved = hasProtectedLines(order)
      ? await requestPin('orderVoid', fullTitle)
      : await confirm({
          title: t('void.title'),
          message: t('void.message'),
          confirmLabel: t('void.action'),
          isDestructive: true,
        });
    if (!isApproved) return;
    voidOrder(context, order.id);
    showToast(t('void.voided'));
    finishOrder();
  });

  function openSplit(): void {
    if (sumBy(order.lines, (line) => line.quantity) < 2) showToast(t('split.tooFewItems'), { tone: 'info' });
    else router.navigate({ pathname: '/order/split', params: { id: order.id } });
  }

  function holdOrder(): void {
    showToast(t('hold.held', { order: fullTitle }), { tone: 'success' });
    finishOrder();
  }

  const counterActions: SheetAction[] = [
    { icon: 'chef-hat', label: t('kot.send'), onPress: () => sendKot(order.id) },
    { icon: 'circle-pause', label: t('hold.action'), onPress: holdOrder },
  ];
  const actions: SheetAction[] = [
    ...(order.tableId === null ? counterActions : []),
    {
      icon: 'user',
      label: t('customer.title'),
      description: order.customerName ?? order.customerPhone ?? undefined,
      onPress: customerSheet.open,
    },
    {
      icon: 'arrow-right-left',
      label: order.tableId === null ? t('move.toTable') : t('move.title'),
      onPress: moveSheet.open,
    },
    { icon: 'split', label: t('split.title'), onPress: openSplit },
    { icon: 'merge', label: t('merge.title'), onPress: mergeSheet.open },
    { icon: 'history', label: t('kot.history'), onPress: kotSheet.open },
    { icon: 'trash-2', label: t('void.action'), isDestructive: true, onPress: voidCommand.run },
  ];

  return (
    <>
      <ActionSheet isOpen={sheet.isOpen} onClose={sheet.close} title={fullTitle} actions={actions} />
      <CustomerSheet order={order} sheet={customerSheet} />
      <MoveTableSheet order={order} sheet={moveSheet} />
      <MergeSheet order={order} sheet={mergeSheet} />
      <KotHistorySheet orderId={order.id} sheet={kotSheet} />
    </>
  );
}

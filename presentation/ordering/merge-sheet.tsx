import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listOpenOrders } from '@/core/orders/order-queries';
import type { OpenOrder } from '@/core/orders/order-tables';
import { mergeOrders } from '@/core/orders/split-order';
import { useAccountContext } from '@/presentation/database/account-context';
import { useLiveQuery } from '@/presentation/database/use-live-query';
import {
  BottomSheet,
  type Disclosure,
  EmptyState,
  showToast,
  useCommand,
  useConfirm,
  useTheme,
} from '@/presentation/theme';

import { OpenOrderCard } from './open-order-card';
import { useOrderTitle } from './use-order-title';

function MergeCandidates({ order, onMerged }: { order: OpenOrder; onMerged: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const context = useAccountContext();
  const confirm = useConfirm();
  const getOrderTitle = useOrderTitle();
  const otherOrders = useLiveQuery(listOpenOrders).filter(({ id }) => id !== order.id);
  const sameTableFirst = [
    ...otherOrders.filter(({ tableId }) => tableId === order.tableId),
    ...otherOrders.filter(({ tableId }) => tableId !== order.tableId),
  ];

  const merge = useCommand(async (source: OpenOrder) => {
    const titles = { source: getOrderTitle(source).fullTitle, target: getOrderTitle(order).fullTitle };
    if (
      !(await confirm({
        title: t('merge.confirmTitle'),
        message: t('merge.confirmMessage', titles),
        confirmLabel: t('merge.confirm'),
      }))
    )
      return;

    const isDiscountRemoved =
      !mergeOrders(context, order.id, source.id).discount && (order.discount ?? source.discount) !== null;
    onMerged();
    showToast(t('merge.merged'), {
      tone: 'success',
      description: isDiscountRemoved ? t('discountRemoved') : undefined,
    });
  });

  if (otherOrders.length === 0) {
    return (
      <EmptyState
        icon="merge"
        tone="neutral"
        title={t('merge.emptyTitle')}
        message={t('merge.emptyMessage')}
      />
    );
  }
  return (
    <View style={tw`gap-2`}>
      {sameTableFirst.map((source) => (
        <OpenOrderCard key={source.id} order={source} onPress={() => merge.run(source)} />
      ))}
    </View>
  );
}

export function MergeSheet({ order, sheet }: { order: OpenOrder; sheet: Disclosure }): ReactElement {
  const { t } = useTranslation('ordering');
  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('merge.title')}
      subtitle={t('merge.subtitle')}
    >
      <MergeCandidates order={order} onMerged={sheet.close} />
    </BottomSheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRupees } from '@/core/money/format-money';
import { countUnsentItems } from '@/core/orders/kot';
import { getLineName } from '@/core/orders/line-name';
import type { OpenOrder } from '@/core/orders/order-tables';
import { useBillDraft } from '@/presentation/billing/use-bill-draft';
import { useAccountContext } from '@/presentation/database/account-context';
import { useDateFormat, useLanguage } from '@/presentation/i18n';
import { Card, StatusLabel, Text, useTheme } from '@/presentation/theme';

import { useOrderTitle } from './use-order-title';

export function OpenOrderCard({ order, onPress }: { order: OpenOrder; onPress: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('ordering');
  const language = useLanguage();
  const { formatTime } = useDateFormat();
  const { identity } = useAccountContext();
  const draft = useBillDraft(order);
  const { fullTitle } = useOrderTitle()(order);
  const unsentCount = order.tableId !== null && order.status === 'open' ? countUnsentItems(order) : 0;

  return (
    <Card variant="outlined" onPress={onPress} style={tw`grow gap-1 py-3`}>
      <View style={tw`flex-row items-baseline gap-3`}>
        <Text weight="semibold" style={tw`flex-1`}>
          {fullTitle}
        </Text>
        <Text weight="semibold" isNumeric>
          {formatRupees(draft.totalPaise)}
        </Text>
      </View>
      <Text variant="secondary" color="muted" numberOfLines={1}>
        {order.lines.map((line) => `${line.quantity} × ${getLineName(line, language)}`).join(', ')}
      </Text>
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <Text variant="label" color="muted" numberOfLines={1} style={tw`shrink grow`}>
          {[formatTime(order.openedAt), order.customerName].filter(Boolean).join(' · ')}
        </Text>
        {order.deviceId !== identity.deviceId && (
          <StatusLabel tone="info" icon="smartphone" label={t('otherPhone.label')} />
        )}
        {unsentCount > 0 && (
          <StatusLabel tone="warning" icon="chef-hat" label={t('cart.unsent', { quantity: unsentCount })} />
        )}
        {order.status === 'awaitingPayment' && (
          <StatusLabel tone="warning" icon="receipt-indian-rupee" label={t('awaitingPayment')} />
        )}
      </View>
    </Card>
  );
}

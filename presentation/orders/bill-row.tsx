import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillSummary } from '@/core/billing/bill-summaries';
import { getPaymentMode } from '@/core/billing/payments';
import { formatRupees } from '@/core/money/format-money';
import { useDateFormat } from '@/presentation/i18n';
import { Icon, Text, Touchable, useTheme } from '@/presentation/theme';

interface BillRowProps {
  bill: BillSummary;
  onPress: (billId: string) => void;
  /** For a list that spans several days. */
  showsDate?: boolean;
  /** For the list beside a detail pane. */
  isSelected?: boolean;
}

const ORDER_TYPE_ICONS = { dine: 'utensils', parcel: 'shopping-bag' } as const;

export function BillRow({
  bill,
  onPress,
  showsDate = false,
  isSelected = false,
}: BillRowProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['reports', 'common']);
  const { formatDayMonth, formatTime } = useDateFormat();
  const isCancelled = bill.cancellationReason !== null;
  const time = formatTime(bill.createdAt);
  const token = bill.tokenNumber === null ? '' : `\u00A0#${bill.tokenNumber}`;
  const details = [
    showsDate ? `${formatDayMonth(bill.businessDate)}, ${time}` : time,
    bill.tableLabel ?? t(`common:orderTypes.${bill.orderType}`) + token,
    bill.customerName,
  ];

  return (
    <Touchable
      onPress={() => onPress(bill.id)}
      style={tw.style('min-h-16 flex-row items-center gap-3 px-4 py-2.5', isSelected && 'bg-selected')}
    >
      <View
        style={tw.style(
          'h-10 w-10 items-center justify-center rounded-full',
          isCancelled ? 'bg-error-fill' : 'bg-surface',
        )}
      >
        <Icon
          name={isCancelled ? 'ban' : ORDER_TYPE_ICONS[bill.orderType]}
          size={18}
          color={isCancelled ? 'error' : 'muted'}
        />
      </View>
      <View style={tw`flex-1`}>
        <View style={tw`flex-row items-center gap-3`}>
          <Text isNumeric style={tw`flex-1`}>
            {bill.billNumber}
          </Text>
          <Text
            weight="semibold"
            color={isCancelled ? 'muted' : 'text'}
            isNumeric
            style={tw.style(isCancelled && 'line-through')}
          >
            {formatRupees(bill.totalPaise)}
          </Text>
        </View>
        <View style={tw`flex-row gap-3`}>
          <Text variant="secondary" color="muted" numberOfLines={2} style={tw`flex-1`}>
            {details.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="secondary" color="muted">
            {t(`common:paymentModes.${getPaymentMode(bill.payments)}`)}
          </Text>
        </View>
        {isCancelled && (
          <Text variant="label" color="error" numberOfLines={2}>
            {t('billRow.cancelled', { reason: bill.cancellationReason })}
          </Text>
        )}
        {!isCancelled && bill.discountPaise > 0 && (
          <Text variant="label" color="warning">
            {t('billRow.discount', { amount: formatRupees(bill.discountPaise) })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
